import { bankContent } from '../../content/bankContent';
import { createBank } from '../../study/bank';

export const bank = createBank(bankContent);

/** Returns the bank index of the correct option, or of one wrong option. */
export function getOptionIndex({ correctIndex, options }, isCorrect) {
  return isCorrect ? correctIndex : (correctIndex + 1) % options.length;
}

import { questionStrings } from '../../i18n/practice';
import type { SessionItem } from '../../study/session';

const VERDICTS = {
  correct: { label: questionStrings.verdicts.correct, tone: 'right' },
  wrong: { label: questionStrings.verdicts.wrong, tone: 'wrong' },
  blank: { label: questionStrings.verdicts.blank, tone: 'amber' },
} as const;

export function getVerdict({ chosenIndex, isCorrect }: SessionItem) {
  if (chosenIndex === null) return VERDICTS.blank;
  return isCorrect ? VERDICTS.correct : VERDICTS.wrong;
}

export function getCorrectOption({ question }: SessionItem): string {
  return question.options[question.correctIndex] ?? '';
}

/** Returns why the chosen option is wrong, or '' for a correct or blank answer. */
export function getChosenOptionNote({ question, chosenIndex }: SessionItem): string {
  return chosenIndex === null ? '' : (question.optionNotes[chosenIndex] ?? '');
}

/** The explanation as one text, for the screen reader and for reading aloud. */
export function describeExplanation(item: SessionItem): string {
  const note = getChosenOptionNote(item);
  const parts = [questionStrings.correctIs(getCorrectOption(item)), item.question.explanation];
  return [...parts, ...(note ? [`${questionStrings.whyWrong}:`, note] : [])].join(' ');
}

import { questionStrings } from './practice';

export const speechStrings = {
  readQuestion: 'Read the question aloud',
  readExplanation: 'Read the explanation aloud',
  readCard: 'Read the card aloud',
  stop: 'Stop reading',
  question: (stem: string, options: string[]) =>
    [stem, ...options.map((option, index) => `${questionStrings.optionLetters[index]}: ${option}.`)].join(' '),
} as const;

/** Spells out the notation that speech engines misread: "psi" as a word, "4/32" as a date. */
export function toSpokenText(text: string): string {
  return text
    .replace(/\bpsi\b/g, 'P S I')
    .replace(/\bABS\b/g, 'A B S')
    .replace(/\bmph\b/g, 'miles per hour')
    .replace(/\b(\d+)\/32\b/g, '$1 thirty-seconds');
}

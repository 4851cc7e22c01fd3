import { formatCount } from './format';

export const learnStrings = {
  title: 'Study guide',
  caption: 'Primers, trade words, drills and key numbers',
  primers: 'Primers',
  primersCaption: 'The basics of each topic in 3 minutes.',
  primerTitle: 'Primer',
  readingTime: '3-minute read',
  practiceTopic: 'Practice this topic',
  keyNumbers: 'Key numbers',
  keyNumbersCaption: 'For the waiting room',
  testGroup: 'Test',
  testDay: 'Test day',
  testDayCaption: 'What to expect',
  terms: 'Trade words',
  termTitle: 'Trade word',
  termsCaption: (count: number) => `${count} words in plain English`,
  termsHint: 'Tap a word to see what it means. You can also tap underlined words as you study.',
  drills: 'Steps in order',
  drillsCaption: 'Coupling, inspection and more',
} as const;

export const drillStrings = {
  intro: 'The test asks what comes first and what comes next. Tap the steps in the right order.',
  part: (position: number, count: number, title: string) => `Part ${position} of ${count}: ${title}`,
  firstPrompt: 'Which step comes first?',
  nextPrompt: 'Which step comes next?',
  tooEarly: 'Not yet. That step comes later.',
  result: (mistakeCount: number) =>
    mistakeCount === 0
      ? 'All in order, with no mistakes.'
      : `All in order, with ${formatCount(mistakeCount, 'mistake')}.`,
  nextPart: 'Next part',
} as const;

export const searchStrings = {
  label: 'Search',
  placeholder: 'Search a word or number',
  clear: 'Clear search',
  kinds: { term: 'Trade word', primer: 'Primer', question: 'Question', card: 'Flashcard' },
  resultCount: (count: number) => formatCount(count, 'result'),
  practice: (count: number) => `Practice ${formatCount(count, 'question')}`,
  noResults: 'Nothing found',
  noResultsAdvice: 'Try one or two words or a number, such as "kingpin" or "4/32".',
  tooLong: 'That is too long to search',
  tooLongAdvice: (limit: number) => `Use ${limit} characters or fewer. A few words work best.`,
} as const;

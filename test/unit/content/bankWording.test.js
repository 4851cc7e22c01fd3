import { bankContent } from '../../../content/bankContent';
import { countMatches } from '../../../utils/collections';
import { tokenizeQuery } from '../../../utils/searchTokens';
import { computeMedianGrade, listDuplicates, listMatchingIds, MAX_READING_GRADE } from './contentChecks';

const { questions, cards } = bankContent;

const NEAR_DUPLICATE_SIMILARITY = 0.6;
const MAX_NEGATIVE_STEM_SHARE = 0.05;
const NEGATIVE_STEM_PATTERN = /\b(NOT|EXCEPT)\b/;
const CATCH_ALL_PATTERN = /\b(all|none|both|neither|any) of (the above|the below|these|them)\b/i;
const LETTER_REFERENCE_PATTERN = /\b([Oo]ption|[Aa]nswer|[Cc]hoice)s? [A-D1-4]\b|^(Both )?[A-D] (and|or) [A-D]\b/;
const POSITION_REFERENCE_PATTERN = /\b(first|second|third|fourth|last) (option|answer|choice)\b/i;

function computeJaccardIndex(firstTokens, secondTokens) {
  const sharedCount = countMatches([...firstTokens], (token) => secondTokens.has(token));
  return sharedCount / (firstTokens.size + secondTokens.size - sharedCount);
}

function listNearDuplicatePairs(items, getText) {
  const documents = items.map((item) => ({ id: item.id, tokens: new Set(tokenizeQuery(getText(item))) }));
  return documents.flatMap((first, index) =>
    documents
      .slice(index + 1)
      .filter((second) => computeJaccardIndex(first.tokens, second.tokens) >= NEAR_DUPLICATE_SIMILARITY)
      .map((second) => [first.id, second.id]),
  );
}

function joinStemAndAnswer({ stem, options, correctIndex }) {
  return `${stem} ${options[correctIndex]}`;
}

function joinCardSides({ front, back }) {
  return `${front} ${back}`;
}

describe('duplicates', () => {
  test('no two questions are near-duplicates', () => {
    expect(listNearDuplicatePairs(questions, joinStemAndAnswer)).toEqual([]);
  });

  test('a reworded copy of a question counts as a near-duplicate', () => {
    const [original] = questions;
    const copy = { ...original, id: 'copy', stem: `As a driver, ${original.stem}` };

    expect(listNearDuplicatePairs([original, copy], joinStemAndAnswer)).toEqual([[original.id, 'copy']]);
  });

  test('the only similar cards are pairs that contrast two conditions', () => {
    expect(listNearDuplicatePairs(cards, joinCardSides)).toEqual([
      ['SM-C01', 'AU-C13'], // Parts of stopping distance, without and with brake lag.
      ['SM-C05', 'AU-C15'], // Total stopping distance, without and with brake lag.
      ['AU-C05', 'AU-C07'], // Air leak limits, with the brakes released and applied.
    ]);
  });

  test('no question repeats an option', () => {
    expect(listMatchingIds(questions, ({ options }) => listDuplicates(options).length > 0)).toEqual([]);
  });
});

describe('question wording', () => {
  test('no option is an "all of the above" or a "none of the above"', () => {
    const hasCatchAll = ({ options }) => options.some((option) => CATCH_ALL_PATTERN.test(option));

    expect(listMatchingIds(questions, hasCatchAll)).toEqual([]);
  });

  test.each([
    ['letter', LETTER_REFERENCE_PATTERN],
    ['position', POSITION_REFERENCE_PATTERN],
  ])('no text refers to an option by %s, since options are shuffled', (_referenceKind, pattern) => {
    const hasReference = ({ stem, options, explanation, optionNotes }) =>
      [stem, ...options, explanation, ...optionNotes].some((text) => pattern.test(text));

    expect(listMatchingIds(questions, hasReference)).toEqual([]);
  });

  test('at most 5% of stems use NOT or EXCEPT', () => {
    const negativeCount = countMatches(questions, ({ stem }) => NEGATIVE_STEM_PATTERN.test(stem));

    expect(negativeCount / questions.length).toBeLessThanOrEqual(MAX_NEGATIVE_STEM_SHARE);
  });
});

test.each([
  ['stems', questions.map(({ stem }) => stem)],
  ['explanations', questions.map(({ explanation }) => explanation)],
  ['option notes', questions.flatMap(({ optionNotes }) => optionNotes).filter((note) => note !== '')],
  ['cards', cards.map(joinCardSides)],
])(`the median reading grade of %s is at most ${MAX_READING_GRADE}`, (_textKind, texts) => {
  expect(computeMedianGrade(texts)).toBeLessThanOrEqual(MAX_READING_GRADE);
});

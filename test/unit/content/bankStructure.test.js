import * as v from 'valibot';

import { bankContent } from '../../../content/bankContent';
import { TEST_IDS } from '../../../study/bank';
import { countMatches, indexById } from '../../../utils/collections';
import { listDuplicates, listMatchingIds, listSchemaIssues, sourceRefSchema, textSchema } from './contentChecks';

const { tests, topics, questions, cards } = bankContent;

const testIdSchema = v.picklist(TEST_IDS);
const integerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const ITEM_SCHEMAS = {
  tests: v.strictObject({ id: testIdSchema, name: textSchema, order: integerSchema }),
  topics: v.strictObject({ id: textSchema, testId: testIdSchema, name: textSchema, order: integerSchema }),
  questions: v.strictObject({
    id: v.pipe(v.string(), v.regex(/^[A-Z]{2}-\d{3}$/)),
    topicId: textSchema,
    testId: testIdSchema,
    stem: textSchema,
    options: v.pipe(v.array(textSchema), v.minLength(3), v.maxLength(4)),
    correctIndex: integerSchema,
    explanation: textSchema,
    optionNotes: v.array(v.string()),
    sourceRef: textSchema,
    inExamPool: v.boolean(),
  }),
  cards: v.strictObject({
    id: v.pipe(v.string(), v.regex(/^[A-Z]{2}-C\d{2}$/)),
    topicId: textSchema,
    front: textSchema,
    back: textSchema,
    sourceRef: textSchema,
  }),
  badges: v.strictObject({
    id: textSchema,
    name: textSchema,
    description: textSchema,
    ruleType: textSchema,
    threshold: integerSchema,
    testId: v.optional(testIdSchema),
  }),
};
const LIST_NAMES = Object.keys(ITEM_SCHEMAS);

describe('counts', () => {
  test.each([
    [3, 'tests'],
    [11, 'topics'],
    [450, 'questions'],
    [140, 'cards'],
    [21, 'badges'],
  ])('the bank has %i %s', (expectedCount, listName) => {
    expect(bankContent[listName]).toHaveLength(expectedCount);
  });

  describe.each([
    ['vehicle-inspection', 38, 18],
    ['basic-control', 36, 10],
    ['space-management', 40, 14],
    ['hazard-awareness', 38, 10],
    ['weather-emergencies', 62, 14],
    ['cargo', 32, 10],
    ['driver-fitness', 44, 14],
    ['air-brake-parts', 43, 14],
    ['air-brake-use', 42, 16],
    ['driving-combinations', 40, 9],
    ['coupling', 35, 11],
  ])('%s', (topicId, questionCount, cardCount) => {
    test(`has ${questionCount} questions`, () => {
      expect(countMatches(questions, (question) => question.topicId === topicId)).toBe(questionCount);
    });

    test(`has ${cardCount} cards`, () => {
      expect(countMatches(cards, (card) => card.topicId === topicId)).toBe(cardCount);
    });
  });
});

describe('lists', () => {
  test.each(LIST_NAMES)('%s match their schema', (listName) => {
    expect(listSchemaIssues(v.record(v.string(), ITEM_SCHEMAS[listName]), indexById(bankContent[listName]))).toEqual(
      [],
    );
  });

  test.each(LIST_NAMES)('%s have unique ids', (listName) => {
    expect(listDuplicates(bankContent[listName].map(({ id }) => id))).toEqual([]);
  });

  test.each(Object.entries({ tests, topics }))('%s are listed in display order', (_listName, items) => {
    expect(listMatchingIds(items, ({ order }, index) => order !== index + 1)).toEqual([]);
  });
});

describe('questions', () => {
  test('testId is the test of the topic', () => {
    const topicsById = indexById(topics);

    expect(listMatchingIds(questions, ({ topicId, testId }) => topicsById[topicId]?.testId !== testId)).toEqual([]);
  });

  test('optionNotes has one entry for each option', () => {
    expect(listMatchingIds(questions, ({ options, optionNotes }) => optionNotes.length !== options.length)).toEqual([]);
  });

  test('the note of the correct option is empty', () => {
    expect(listMatchingIds(questions, ({ optionNotes, correctIndex }) => optionNotes[correctIndex] !== '')).toEqual([]);
  });

  test('each wrong option has a note', () => {
    const lacksNote = ({ optionNotes, correctIndex }) =>
      optionNotes.some((note, index) => index !== correctIndex && note.trim() === '');

    expect(listMatchingIds(questions, lacksNote)).toEqual([]);
  });

  test('inExamPool is false outside General Knowledge', () => {
    expect(listMatchingIds(questions, ({ testId, inExamPool }) => inExamPool && testId !== 'GK')).toEqual([]);
  });

  test('a General Knowledge question is in the exam pool exactly when it cites the manual', () => {
    const hasWrongFlag = ({ testId, inExamPool, sourceRef }) =>
      testId === 'GK' && inExamPool !== sourceRef.includes('CDL Manual');

    expect(listMatchingIds(questions, hasWrongFlag)).toEqual([]);
  });
});

describe('sourceRef of questions and cards', () => {
  const items = [...questions, ...cards];

  test('lists manual and CFR sections joined by "; "', () => {
    expect(listMatchingIds(items, ({ sourceRef }) => !v.is(sourceRefSchema, sourceRef))).toEqual([]);
  });

  test('omits 49 CFR 383.111, which names subjects and proves no answer', () => {
    expect(listMatchingIds(items, ({ sourceRef }) => sourceRef.includes('383.111'))).toEqual([]);
  });
});

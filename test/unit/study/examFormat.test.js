import * as fc from 'fast-check';

import { apportionByWeight, drawExamQuestions } from '../../../study/examFormat';
import { countMatches, createRange } from '../../../utils/collections';
import { createSeededRandom } from '../../standIns/seededRandom';
import { bank, listIds } from './support/studyDriver';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 50 };

function countTopicQuestions(questions, topic) {
  return countMatches(questions, (question) => question.topicId === topic.id);
}

/** Asserts that each topic's count in `drawn` is its exact share of `pool`, rounded up or down. */
function expectProportionalCounts(drawn, pool) {
  for (const topic of bank.topics) {
    const exactShare = (countTopicQuestions(pool, topic) * drawn.length) / pool.length;
    expect(Math.abs(countTopicQuestions(drawn, topic) - exactShare)).toBeLessThan(1);
  }
}

describe.each([
  { testId: 'GK', questionCount: 50, isInPool: (question) => question.testId === 'GK' && question.inExamPool },
  { testId: 'AB', questionCount: 25, isInPool: (question) => question.testId === 'AB' },
  { testId: 'CV', questionCount: 20, isInPool: (question) => question.testId === 'CV' },
])('the $testId exam', ({ testId, questionCount, isInPool }) => {
  const pool = bank.questions.filter(isInPool);
  const drawQuestions = (seed) => drawExamQuestions(bank, testId, createSeededRandom(seed));

  test(`has ${questionCount} distinct questions`, () => {
    const property = fc.property(fc.integer(), (seed) => {
      const drawnIds = listIds(drawQuestions(seed));
      expect(drawnIds).toHaveLength(questionCount);
      expect(new Set(drawnIds).size).toBe(questionCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('draws from each topic in proportion to the bundled pool', () => {
    const property = fc.property(fc.integer(), (seed) => expectProportionalCounts(drawQuestions(seed), pool));
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('draws from each topic in proportion to any sufficient subset of the pool', () => {
    const property = fc.property(fc.integer(), fc.subarray(pool, { minLength: questionCount }), (seed, questions) => {
      const drawn = drawExamQuestions({ ...bank, questions }, testId, createSeededRandom(seed));
      expect(drawn).toHaveLength(questionCount);
      expectProportionalCounts(drawn, questions);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('draws every question of its pool, and no other, over 100 exams', () => {
    const drawnIds = new Set(createRange(100).flatMap((seed) => listIds(drawQuestions(seed))));
    expect([...drawnIds].sort()).toEqual(listIds(pool).sort());
  });

  test('can start with any of its topics', () => {
    const firstTopicIds = new Set(createRange(100).map((seed) => drawQuestions(seed)[0].topicId));
    expect(firstTopicIds).toEqual(new Set(pool.map((question) => question.topicId)));
  });
});

describe('largest remainder rounding', () => {
  test.each([
    { weights: [10, 30, 60], total: 50, expected: [5, 15, 30] },
    { weights: [43, 42], total: 25, expected: [13, 12] },
    { weights: [35, 40], total: 20, expected: [9, 11] },
    { weights: [53, 14, 33], total: 10, expected: [5, 2, 3] },
    { weights: [55, 17, 28], total: 10, expected: [5, 2, 3] },
    { weights: [1, 1, 1], total: 50, expected: [17, 17, 16] },
    { weights: [0, 3, 4], total: 5, expected: [0, 2, 3] },
  ])('splits $total by $weights into $expected', ({ weights, total, expected }) => {
    expect(apportionByWeight(weights, total)).toEqual(expected);
  });
});

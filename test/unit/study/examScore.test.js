import * as fc from 'fast-check';

import { chooseExamAnswer, goToExamQuestion, listTopicScores, startExam, toggleExamFlag } from '../../../study/exam';
import { listSessionItems } from '../../../study/session';
import { countMatches, sumValues } from '../../../utils/collections';
import { bank, StudyDriver } from './support/studyDriver';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 15 };

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

function chooseOption({ index, question }, chosenIndex) {
  driver.dispatch(goToExamQuestion, index);
  driver.dispatch(chooseExamAnswer, question.id, chosenIndex);
}

describe('the score', () => {
  test.each([
    { testId: 'GK', correctCount: 50, wrongCount: 0, percent: 100, passed: true },
    { testId: 'GK', correctCount: 40, wrongCount: 10, percent: 80, passed: true },
    { testId: 'GK', correctCount: 40, wrongCount: 0, percent: 80, passed: true },
    { testId: 'GK', correctCount: 39, wrongCount: 10, percent: 78, passed: false },
    { testId: 'GK', correctCount: 39, wrongCount: 0, percent: 78, passed: false },
    { testId: 'GK', correctCount: 29, wrongCount: 21, percent: 58, passed: false },
    { testId: 'GK', correctCount: 0, wrongCount: 0, percent: 0, passed: false },
    { testId: 'AB', correctCount: 20, wrongCount: 5, percent: 80, passed: true },
    { testId: 'AB', correctCount: 19, wrongCount: 6, percent: 76, passed: false },
    { testId: 'CV', correctCount: 16, wrongCount: 4, percent: 80, passed: true },
    { testId: 'CV', correctCount: 15, wrongCount: 5, percent: 75, passed: false },
  ])(
    '$testId with $correctCount correct and $wrongCount wrong is $percent percent, passed=$passed',
    ({ testId, correctCount, wrongCount, percent, passed }) => {
      expect(driver.completeExam(testId, { correctCount, wrongCount })).toMatchObject({
        correctCount,
        percent,
        passed,
      });
    },
  );

  test('counts a flagged answer', () => {
    driver.dispatch(startExam, 'GK');
    driver.answerExam({ correctCount: 1 });
    driver.dispatch(toggleExamFlag);
    expect(driver.submitOpenExam().correctCount).toBe(1);
  });

  test.each([
    { testId: 'GK', questionCount: 50, passCount: 40, percentPerAnswer: 2 },
    { testId: 'AB', questionCount: 25, passCount: 20, percentPerAnswer: 4 },
    { testId: 'CV', questionCount: 20, passCount: 16, percentPerAnswer: 5 },
  ])('of $testId is independent of the option order', ({ testId, questionCount, passCount, percentPerAnswer }) => {
    // Four in five responses are correct, so the runs fall on both sides of the pass mark.
    const responseArbitrary = fc.oneof(
      { weight: 4, arbitrary: fc.constant('correct') },
      { weight: 1, arbitrary: fc.constantFrom('wrong', 'blank') },
    );
    const responsesArbitrary = fc.array(responseArbitrary, { minLength: questionCount, maxLength: questionCount });

    const property = fc.property(fc.integer(), responsesArbitrary, (seed, responses) => {
      driver = new StudyDriver(seed);
      driver.dispatch(startExam, testId);
      for (const item of listSessionItems(driver.openExam, bank)) {
        const response = responses[item.index];
        if (response === 'blank') continue;
        const { options, correctIndex } = item.question;
        const displayedOptions = item.optionOrder.map((bankIndex) => options[bankIndex]);
        const correctRow = displayedOptions.indexOf(options[correctIndex]);
        const tappedRow = response === 'correct' ? correctRow : (correctRow + 1) % options.length;
        chooseOption(item, item.optionOrder[tappedRow]);
      }

      const correctCount = countMatches(responses, (response) => response === 'correct');
      const expected = { correctCount, percent: correctCount * percentPerAnswer, passed: correctCount >= passCount };
      expect(driver.submitOpenExam()).toMatchObject(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('Submit', () => {
  test('records its time', () => {
    driver.dispatch(startExam, 'GK');
    driver.setClock('2027-01-09T18:00Z');
    expect(driver.submitOpenExam()).toMatchObject({ status: 'submitted', submittedAt: '2027-01-09T18:00:00.000Z' });
  });

  test('writes one exam attempt per answer and none for a blank', () => {
    const { id, questionIds } = driver.completeExam('GK', { correctCount: 1, wrongCount: 1 });
    expect(Object.values(driver.learner.attempts).flat()).toMatchObject([
      { questionId: questionIds[0], correct: true, context: 'exam', sessionId: id },
      { questionId: questionIds[1], correct: false, context: 'exam', sessionId: id },
    ]);
  });

  test('writes only the final choice of a changed answer', () => {
    driver.dispatch(startExam, 'GK');
    driver.answerExam({ wrongCount: 1 });
    driver.answerExam({ correctCount: 1 });
    const { questionIds } = driver.submitOpenExam();
    expect(driver.learner.attempts[questionIds[0]]).toMatchObject([{ correct: true }]);
  });

  test('adds the answers to the answered count of its own date', () => {
    driver.dispatch(startExam, 'GK');
    driver.answerExam({ correctCount: 8, wrongCount: 4 });
    driver.advanceDay();
    driver.submitOpenExam();
    expect(driver.learner.dayActivity).toMatchObject({
      '2027-01-07': { questionsAnswered: 0 },
      '2027-01-08': { questionsAnswered: 12 },
    });
  });
});

describe('the topic breakdown', () => {
  test('sums to the score', () => {
    const scores = listTopicScores(driver.completeExam('GK', { correctCount: 39, wrongCount: 10 }), bank);
    expect(sumValues(scores.map((score) => score.correctCount))).toBe(39);
    expect(sumValues(scores.map((score) => score.totalCount))).toBe(50);
  });

  test('attributes each answer to its own topic', () => {
    driver.dispatch(startExam, 'CV');
    for (const item of listSessionItems(driver.openExam, bank)) {
      if (item.question.topicId === 'coupling') chooseOption(item, item.question.correctIndex);
    }
    const scores = listTopicScores(driver.submitOpenExam(), bank);
    expect(scores.map(({ topic, correctCount, totalCount }) => [topic.id, correctCount / totalCount])).toEqual([
      ['driving-combinations', 0],
      ['coupling', 1],
    ]);
  });
});

import { listScopeQuestions } from '../../../study/bank';
import { startExam } from '../../../study/exam';
import { advanceSet, answerQuestion, markQuestionAssisted } from '../../../study/practice';
import { getReadiness } from '../../../study/readiness';
import { bank, StudyDriver } from '../study/support/studyDriver';

const airBrakeQuestions = listScopeQuestions(bank, 'AB');

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

const getLevel = () => getReadiness(driver.learner, bank, 'AB', driver.now).level;

describe('after a perfect first pass', () => {
  beforeEach(() => {
    driver.completeSet(airBrakeQuestions);
  });

  test('the level is ready', () => {
    expect(getLevel()).toBe('ready');
  });

  test('an exam failed at once withholds ready', () => {
    driver.completeExam('AB', { correctCount: 15, wrongCount: 10 });
    expect(getLevel()).toBe('close');
  });

  test('a later passed exam restores ready', () => {
    driver.completeExam('AB', { correctCount: 15, wrongCount: 10 });
    driver.completeExam('AB', { correctCount: 25 });
    expect(getLevel()).toBe('ready');
  });

  test('a failed exam of another test does not withhold ready', () => {
    driver.completeExam('CV');
    expect(getLevel()).toBe('ready');
  });

  test('an exam answered at once and submitted the next day is not evidence', () => {
    driver.dispatch(startExam, 'AB');
    driver.answerExam({ correctCount: 25 });
    driver.advanceDay();
    const { questionIds } = driver.submitOpenExam();
    expect(questionIds.filter((id) => driver.learner.attempts[id].at(-1).isEvidence)).toEqual([]);
  });
});

test('a first pass with a lookup on every third question is not ready', () => {
  driver.startOrderedSet(airBrakeQuestions);
  airBrakeQuestions.forEach(({ id, correctIndex }, index) => {
    if (index % 3 === 0) driver.dispatch(markQuestionAssisted, id);
    driver.dispatch(answerQuestion, id, correctIndex);
    driver.dispatch(advanceSet, id);
  });
  expect(getLevel()).toBe('close');
});

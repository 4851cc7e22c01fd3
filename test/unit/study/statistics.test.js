import { ALL_TOPICS, getQuestion, listScopeQuestions } from '../../../study/bank';
import { startExam } from '../../../study/exam';
import { toggleBookmark } from '../../../study/practice';
import { getScopeStatistics, listWeakestTopics, toPercent } from '../../../study/statistics';
import { bank, listIds, StudyDriver } from './support/studyDriver';

const cargoQuestions = listScopeQuestions(bank, 'cargo');
const [cargoQuestion] = cargoQuestions;
const [couplingQuestion] = listScopeQuestions(bank, 'coupling');

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

function getStatistics(scopeId) {
  return getScopeStatistics(driver.learner.attempts, bank, scopeId);
}

describe('the All filter', () => {
  test('includes answered questions', () => {
    driver.completeSet(cargoQuestions.slice(0, 2), { correctCount: 1 });
    expect(driver.listFilteredIds('all')).toHaveLength(450);
  });
});

describe('the Missed filter', () => {
  test('is empty before any answer', () => {
    expect(driver.listFilteredIds('missed')).toEqual([]);
  });

  test('lists exactly the wrongly answered question', () => {
    driver.completeSet([couplingQuestion, cargoQuestion], { correctCount: 1 });
    expect(driver.listFilteredIds('missed')).toEqual([cargoQuestion.id]);
  });

  test('spans topics', () => {
    driver.completeSet([cargoQuestion, couplingQuestion], { correctCount: 0 });
    expect(driver.listFilteredIds('missed')).toEqual([cargoQuestion.id, couplingQuestion.id]);
  });

  test('drops a question after a correct retry', () => {
    driver.completeSet([cargoQuestion], { correctCount: 0 });
    driver.completeSet([cargoQuestion]);
    expect(driver.listFilteredIds('missed')).toEqual([]);
  });

  test('adds a question after a wrong retry', () => {
    driver.completeSet([cargoQuestion]);
    driver.completeSet([cargoQuestion], { correctCount: 0 });
    expect(driver.listFilteredIds('missed')).toEqual([cargoQuestion.id]);
  });

  test('follows the last attempt written, even with an earlier timestamp', () => {
    driver.completeSet([cargoQuestion]);
    driver.setDay('2026-01-07');
    driver.completeSet([cargoQuestion], { correctCount: 0 });
    expect(driver.listFilteredIds('missed')).toEqual([cargoQuestion.id]);
  });

  test('lists a wrong exam answer and no blank', () => {
    const exam = driver.completeExam('GK', { wrongCount: 1 });
    expect(driver.listFilteredIds('missed')).toEqual([exam.questionIds[0]]);
  });

  test('drops a practice miss after a correct exam answer', () => {
    driver.dispatch(startExam, 'GK');
    driver.completeSet([driver.getExamQuestion(0)], { correctCount: 0 });
    driver.answerExam({ correctCount: 1 });
    driver.submitOpenExam();
    expect(driver.listFilteredIds('missed')).toEqual([]);
  });

  test('drops an exam miss after a correct practice answer', () => {
    const exam = driver.completeExam('GK', { wrongCount: 1 });
    driver.completeSet([getQuestion(bank, exam.questionIds[0])]);
    expect(driver.listFilteredIds('missed')).toEqual([]);
  });
});

describe('the Unanswered filter', () => {
  test('drops a question after a correct or wrong practice answer', () => {
    driver.completeSet(cargoQuestions.slice(0, 2), { correctCount: 1 });
    expect(driver.listFilteredIds('unanswered', cargoQuestions)).toEqual(listIds(cargoQuestions.slice(2)));
  });

  test('keeps questions answered only in an exam', () => {
    driver.completeExam('GK', { correctCount: 50 });
    expect(driver.listFilteredIds('unanswered')).toHaveLength(450);
  });

  test('is the complement of the answered count', () => {
    driver.completeSet(cargoQuestions.slice(0, 5));
    driver.completeExam('AB', { correctCount: 25 });
    expect(getStatistics(ALL_TOPICS)).toMatchObject({ practicedCount: 5, totalCount: 450 });
    expect(driver.listFilteredIds('unanswered')).toHaveLength(445);
  });
});

describe('the Bookmarked filter', () => {
  beforeEach(() => {
    driver.dispatch(toggleBookmark, cargoQuestion.id);
    driver.dispatch(toggleBookmark, couplingQuestion.id);
  });

  test('lists the bookmarks of every topic', () => {
    expect(driver.listFilteredIds('bookmarked')).toEqual([cargoQuestion.id, couplingQuestion.id]);
  });

  test('drops only the question that is toggled again', () => {
    driver.dispatch(toggleBookmark, cargoQuestion.id);
    expect(driver.listFilteredIds('bookmarked')).toEqual([couplingQuestion.id]);
  });
});

describe('accuracy', () => {
  test('is null for a topic without answers', () => {
    driver.completeSet([couplingQuestion]);
    expect(getStatistics('cargo').accuracyPercent).toBeNull();
  });

  test('is 0 after only wrong answers', () => {
    driver.completeSet([cargoQuestion], { correctCount: 0 });
    expect(getStatistics('cargo').accuracyPercent).toBe(0);
  });

  test.each(['cargo', 'GK', ALL_TOPICS])('is 75 in scope %s after 3 of 4 correct', (scopeId) => {
    driver.completeSet(cargoQuestions.slice(0, 4), { correctCount: 3 });
    expect(getStatistics(scopeId).accuracyPercent).toBe(75);
  });

  test('uses only the latest attempt of each question', () => {
    driver.completeSet(cargoQuestions.slice(0, 2), { correctCount: 0 });
    driver.completeSet([cargoQuestion]);
    expect(getStatistics('cargo').accuracyPercent).toBe(50);
  });

  test('from exam answers alone has a practicedCount of 0', () => {
    driver.completeExam('AB', { correctCount: 15, wrongCount: 5 });
    expect(getStatistics('AB')).toMatchObject({ accuracyPercent: 75, attemptedCount: 20, practicedCount: 0 });
  });

  test.each([
    [1, 3, 33],
    [2, 3, 67],
    [449, 450, 99],
    [450, 450, 100],
  ])('%i of %i is displayed as %i percent', (count, totalCount, expected) => {
    expect(toPercent(count, totalCount)).toBe(expected);
  });
});

describe('weakest topics', () => {
  function answerTenPerTopic(correctCountsByTopic) {
    for (const [topicId, correctCount] of Object.entries(correctCountsByTopic)) {
      driver.completeSet(listScopeQuestions(bank, topicId).slice(0, 10), { correctCount });
    }
  }

  function listWeakestTopicIds() {
    return listWeakestTopics(driver.learner.attempts, bank).map(({ topic }) => topic.id);
  }

  test('exclude topics without answers', () => {
    expect(listWeakestTopicIds()).toEqual([]);
  });

  test('exclude a topic at 90 percent', () => {
    answerTenPerTopic({ cargo: 9, coupling: 8 });
    expect(listWeakestTopicIds()).toEqual(['coupling']);
  });

  test('are the three with the lowest accuracy, in ascending order', () => {
    answerTenPerTopic({ 'basic-control': 7, cargo: 4, 'air-brake-use': 6, coupling: 0 });
    expect(listWeakestTopicIds()).toEqual(['coupling', 'cargo', 'air-brake-use']);
  });
});

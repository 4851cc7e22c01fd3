import { getBadgeProgress, listUncelebratedBadges, markBadgesCelebrated } from '../../../study/badges';
import { listScopeQuestions } from '../../../study/bank';
import { startExam } from '../../../study/exam';
import { advanceSet, answerQuestion } from '../../../study/practice';
import { bank, listIds, StudyDriver } from './support/studyDriver';

const [firstQuestion] = bank.questions;

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

function listEarnedIds() {
  return Object.keys(driver.learner.badgeAwards);
}

/** Asserts that `badgeId` is locked before `performLastStep` and earned after it. */
function expectAwardOnStep(badgeId, performLastStep) {
  expect(listEarnedIds()).not.toContain(badgeId);
  performLastStep();
  expect(listEarnedIds()).toContain(badgeId);
}

/** Reviews `reviewCount` cards, moving to the next day whenever the queue is empty. */
function reviewAcrossDays(reviewCount) {
  let remainingCount = reviewCount - driver.reviewCards(reviewCount).length;
  while (remainingCount > 0) {
    driver.advanceDay();
    remainingCount -= driver.reviewCards(remainingCount).length;
  }
}

function getProgress(badgeId) {
  const badge = bank.badges.find(({ id }) => id === badgeId);
  return getBadgeProgress(driver.learner, bank, badge);
}

describe('thresholds', () => {
  test('first-set is earned when the first set finishes', () => {
    driver.startOrderedSet([firstQuestion]);
    driver.dispatch(answerQuestion, firstQuestion.id, 0);
    expectAwardOnStep('first-set', () => driver.dispatch(advanceSet, firstQuestion.id));
  });

  test.each([50, 150, 300, 450])('questions-%i is earned by that answer, although all are wrong', (threshold) => {
    driver.completeSet(bank.questions.slice(1, threshold), { correctCount: 0 });
    expectAwardOnStep(`questions-${threshold}`, () => driver.completeSet([firstQuestion], { correctCount: 0 }));
  });

  describe.each(['GK', 'AB', 'CV'])('mastered-%s', (testId) => {
    const questions = listScopeQuestions(bank, testId);

    test('is earned by the last unanswered question', () => {
      driver.completeSet(questions.slice(0, -1));
      expectAwardOnStep(`mastered-${testId}`, () => driver.completeSet(questions.slice(-1), { correctCount: 0 }));
    });

    test('is earned by the retry that reaches 90 percent', () => {
      const requiredCount = Math.ceil((questions.length * 9) / 10);
      driver.completeSet(questions, { correctCount: requiredCount - 1 });
      expectAwardOnStep(`mastered-${testId}`, () => driver.completeSet(questions.slice(-1)));
    });
  });

  test.each([3, 7, 14, 30])('streak-%i is earned on that consecutive day', (threshold) => {
    for (let dayNumber = 1; dayNumber < threshold; dayNumber += 1) {
      driver.answerQuestions(1);
      driver.advanceDay();
    }
    expectAwardOnStep(`streak-${threshold}`, () => driver.reviewCards(1));
  });

  test.each([
    ['GK', 40],
    ['AB', 20],
    ['CV', 16],
  ])('exams-1 is earned by the %s exam with %i correct', (testId, passCount) => {
    driver.completeExam(testId, { correctCount: passCount - 1 });
    expectAwardOnStep('exams-1', () => driver.completeExam(testId, { correctCount: passCount }));
  });

  test('exams-3 is earned by the third pass', () => {
    driver.completeExam('AB', { correctCount: 20 });
    driver.completeExam('CV', { correctCount: 15 });
    driver.completeExam('CV', { correctCount: 16 });
    expectAwardOnStep('exams-3', () => driver.completeExam('CV', { correctCount: 16 }));
  });

  test('all-tests is earned by a pass in the third distinct test', () => {
    driver.completeExam('GK', { correctCount: 40 });
    driver.completeExam('AB', { correctCount: 20 });
    driver.completeExam('AB', { correctCount: 20 });
    driver.completeExam('CV', { correctCount: 15 });
    expectAwardOnStep('all-tests', () => driver.completeExam('CV', { correctCount: 16 }));
  });

  test('perfect-exam is earned by 50 of 50', () => {
    driver.completeExam('GK', { correctCount: 49 });
    expectAwardOnStep('perfect-exam', () => driver.completeExam('GK', { correctCount: 50 }));
  });

  test.each([100, 500])('cards-%i is earned by that review', (threshold) => {
    reviewAcrossDays(threshold - 1);
    expectAwardOnStep(`cards-${threshold}`, () => reviewAcrossDays(1));
  });

  test('all-cards is earned by the 140th distinct card', () => {
    while (Object.keys(driver.learner.cardStates).length < 139) reviewAcrossDays(1);
    expectAwardOnStep('all-cards', () => reviewAcrossDays(1));
  });

  // Each total includes one daily goal bonus of 25 XP.
  test.each([
    { badgeId: 'xp-1000', answerCount: 95, reviewCount: 8, xpTotal: 999, isEarned: false },
    { badgeId: 'xp-1000', answerCount: 96, reviewCount: 5, xpTotal: 1000, isEarned: true },
    { badgeId: 'xp-5000', answerCount: 495, reviewCount: 8, xpTotal: 4999, isEarned: false },
    { badgeId: 'xp-5000', answerCount: 496, reviewCount: 5, xpTotal: 5000, isEarned: true },
  ])('$badgeId at $xpTotal XP has isEarned=$isEarned', ({ badgeId, answerCount, reviewCount, xpTotal, isEarned }) => {
    for (let answerIndex = 0; answerIndex < answerCount; answerIndex += 1) driver.answerQuestions(1);
    driver.reviewCards(reviewCount);
    expect(driver.xpTotal).toBe(xpTotal);
    expect(listEarnedIds().includes(badgeId)).toBe(isEarned);
  });
});

describe('counting', () => {
  test('retries do not count as questions answered', () => {
    driver.answerQuestions(49);
    driver.answerQuestions(5);
    expect(listEarnedIds()).not.toContain('questions-50');
  });

  test('exam answers count as questions answered from Submit', () => {
    driver.dispatch(startExam, 'GK');
    driver.answerExam({ wrongCount: 50 });
    expectAwardOnStep('questions-50', () => driver.submitOpenExam());
  });

  test('an exam blank does not count as a question answered', () => {
    driver.completeExam('GK', { correctCount: 49 });
    expect(listEarnedIds()).not.toContain('questions-50');
  });

  test('mastering one test earns only its own mastery badge', () => {
    driver.completeSet(listScopeQuestions(bank, 'CV'));
    expect(listEarnedIds().filter((id) => id.startsWith('mastered'))).toEqual(['mastered-CV']);
  });

  test('full scores on the shorter exams do not earn perfect-exam', () => {
    driver.completeExam('AB', { correctCount: 25 });
    driver.completeExam('AB', { correctCount: 25 });
    driver.completeExam('CV', { correctCount: 20 });
    expect(listEarnedIds()).not.toContain('perfect-exam');
  });
});

describe('an award', () => {
  test('is made by the answer itself, before the set finishes', () => {
    driver.completeSet(bank.questions.slice(1, 50));
    driver.startOrderedSet(bank.questions.slice(0, 10));
    expectAwardOnStep('questions-50', () => driver.dispatch(answerQuestion, firstQuestion.id, 0));
  });

  test('keeps its first earnedAt', () => {
    driver.setClock('2027-01-07T18:00Z');
    driver.answerQuestions(1);
    driver.advanceDay();
    driver.answerQuestions(1);
    expect(driver.learner.badgeAwards['first-set'].earnedAt).toBe('2027-01-07T18:00:00.000Z');
  });

  test('remains after its criterion stops holding', () => {
    const questions = listScopeQuestions(bank, 'CV');
    driver.completeSet(questions);
    driver.completeSet(questions.slice(0, 20), { correctCount: 0 });
    expect(listEarnedIds()).toContain('mastered-CV');
  });
});

describe('celebration', () => {
  function listUncelebratedIds() {
    return listIds(listUncelebratedBadges(driver.learner, bank));
  }

  beforeEach(() => driver.answerQuestions(1));

  test('an award stays pending across a restart until a summary of any kind', () => {
    driver.reloadLearner();
    driver.completeExam('CV', { correctCount: 16 });
    expect(listUncelebratedIds()).toEqual(['first-set', 'exams-1']);
  });

  test('a celebrated award is not pending on a later summary', () => {
    driver.dispatch(markBadgesCelebrated);
    driver.answerQuestions(1);
    driver.completeExam('CV', { correctCount: 16 });
    expect(listUncelebratedIds()).toEqual(['exams-1']);
  });

  test('a repeated celebration is refused', () => {
    driver.dispatch(markBadgesCelebrated);
    driver.expectRefusal(markBadgesCelebrated);
  });
});

describe('progress', () => {
  test('is 0 for all 21 badges on a fresh install', () => {
    expect(bank.badges.map(({ id }) => getProgress(id).current)).toEqual(Array(21).fill(0));
  });

  test('toward questions-50 is the count of distinct questions', () => {
    driver.answerQuestions(12);
    expect(getProgress('questions-50')).toEqual({ current: 12, target: 50, unit: 'count' });
  });

  test('toward mastery is the answered count while a question is unanswered', () => {
    const questions = listScopeQuestions(bank, 'CV');
    driver.completeSet(questions.slice(0, 12));
    expect(getProgress('mastered-CV')).toEqual({ current: 12, target: questions.length, unit: 'count' });
  });

  test('toward mastery is the accuracy once every question is answered', () => {
    driver.completeSet(listScopeQuestions(bank, 'CV'), { correctCount: 0 });
    expect(getProgress('mastered-CV')).toEqual({ current: 0, target: 90, unit: 'percent' });
  });

  test('toward perfect-exam is the best General Knowledge score', () => {
    driver.completeExam('GK', { correctCount: 12 });
    driver.completeExam('GK', { correctCount: 3 });
    driver.completeExam('AB', { correctCount: 25 });
    expect(getProgress('perfect-exam')).toEqual({ current: 12, target: 50, unit: 'count' });
  });
});

import {
  chooseExamAnswer,
  countUnanswered,
  discardExam,
  goToExamQuestion,
  listSubmittedExams,
  recordExamTime,
  startExam,
  submitExam,
  toggleExamFlag,
} from '../../../study/exam';
import { listSessionItems } from '../../../study/session';
import { bank, listIds, StudyDriver } from './support/studyDriver';

let driver;
beforeEach(() => {
  driver = new StudyDriver();
  driver.dispatch(startExam, 'GK');
});

function listFlaggedIndexes() {
  return driver.openExam.flagged.flatMap((isFlagged, index) => (isFlagged ? [index] : []));
}

describe('starting an exam', () => {
  test('it opens at index 0 with no elapsed time', () => {
    expect(driver.openExam).toMatchObject({ testId: 'GK', currentIndex: 0, elapsedMs: 0, submittedAt: null });
  });

  test('its 50 questions are blank and unflagged', () => {
    expect(driver.openExam).toMatchObject({ answers: Array(50).fill(null), flagged: Array(50).fill(false) });
  });

  test('its options are shuffled', () => {
    const firstOptionIndexes = listSessionItems(driver.openExam, bank).map((item) => item.optionOrder[0]);
    expect(new Set(firstOptionIndexes)).toEqual(new Set([0, 1, 2, 3]));
  });

  test('a second exam replaces the one in progress', () => {
    driver.dispatch(startExam, 'AB');
    expect(Object.values(driver.learner.examSessions)).toMatchObject([{ testId: 'AB', status: 'in_progress' }]);
  });

  test('the active practice set is kept', () => {
    driver.startOrderedSet(bank.questions.slice(0, 10));
    driver.dispatch(startExam, 'AB');
    expect(driver.activeSet.questionIds).toHaveLength(10);
  });
});

describe('choosing an answer', () => {
  test('it does not advance', () => {
    driver.dispatch(chooseExamAnswer, driver.getExamQuestion(0).id, 1);
    expect(driver.openExam.currentIndex).toBe(0);
  });

  test('it can be changed after visiting another question', () => {
    driver.dispatch(chooseExamAnswer, driver.getExamQuestion(0).id, 1);
    driver.dispatch(goToExamQuestion, 7);
    driver.dispatch(goToExamQuestion, 0);
    driver.dispatch(chooseExamAnswer, driver.getExamQuestion(0).id, 2);
    expect(driver.openExam.answers[0]).toBe(2);
  });

  test('option index 0 counts as answered', () => {
    driver.dispatch(chooseExamAnswer, driver.getExamQuestion(0).id, 0);
    expect(countUnanswered(driver.openExam)).toBe(49);
  });

  test('it writes no attempt before Submit', () => {
    driver.answerExam({ correctCount: 5, wrongCount: 5 });
    expect(driver.learner.attempts).toEqual({});
  });

  test('it adds no XP or answered count before Submit', () => {
    driver.answerExam({ correctCount: 25 });
    expect(driver.todayActivity).toMatchObject({ questionsAnswered: 0, xp: 0 });
  });

  test('a stale answer to the previous question is refused', () => {
    driver.dispatch(goToExamQuestion, 1);
    driver.expectRefusal(chooseExamAnswer, driver.getExamQuestion(0).id, 0);
  });

  test.each([-1, 4, 0.5, NaN])('chosenIndex %p is refused', (chosenIndex) => {
    driver.expectRefusal(chooseExamAnswer, driver.getExamQuestion(0).id, chosenIndex);
  });
});

describe('navigation and flags', () => {
  test('unanswered questions can be skipped', () => {
    driver.dispatch(goToExamQuestion, 49);
    expect(driver.openExam.currentIndex).toBe(49);
  });

  test.each([-1, 50, 0.5, NaN])('question index %p is refused', (index) => {
    driver.expectRefusal(goToExamQuestion, index);
  });

  test('a flag applies to the current question only', () => {
    driver.dispatch(goToExamQuestion, 3);
    driver.dispatch(toggleExamFlag);
    expect(listFlaggedIndexes()).toEqual([3]);
  });

  test('a second toggle clears the flag', () => {
    driver.dispatch(toggleExamFlag);
    driver.dispatch(toggleExamFlag);
    expect(listFlaggedIndexes()).toEqual([]);
  });
});

describe('a restart after 12 answers', () => {
  beforeEach(() => driver.answerExam({ correctCount: 8, wrongCount: 4 }));

  test('resumes at question 12', () => {
    driver.reloadLearner();
    expect(driver.openExam.currentIndex).toBe(11);
  });

  test('keeps the option orders and chosen answers', () => {
    const originalItems = listSessionItems(driver.openExam, bank);
    driver.reloadLearner();
    expect(listSessionItems(driver.openExam, bank)).toEqual(originalItems);
  });
});

describe('the elapsed time', () => {
  beforeEach(() => driver.dispatch(recordExamTime, driver.openExam.id, 5000));

  test('is stored as an integer', () => {
    driver.dispatch(recordExamTime, driver.openExam.id, 6000.6);
    expect(driver.openExam.elapsedMs).toBe(6001);
  });

  test('excludes the time during which the exam was left', () => {
    driver.advanceDay();
    expect(driver.submitOpenExam().elapsedMs).toBe(5000);
  });

  test('does not submit the exam after 24 hours', () => {
    driver.dispatch(recordExamTime, driver.openExam.id, 86_400_000);
    expect(driver.openExam).toMatchObject({ status: 'in_progress', elapsedMs: 86_400_000 });
  });

  test.each([5000, 4999, -1, NaN, Infinity])('refuses %p after 5000', (elapsedMs) => {
    driver.expectRefusal(recordExamTime, driver.openExam.id, elapsedMs);
  });

  test('of a discarded exam is not applied to its replacement', () => {
    const discardedId = driver.openExam.id;
    driver.dispatch(startExam, 'GK');
    driver.expectRefusal(recordExamTime, discardedId, 9000);
  });
});

describe('discarding an exam', () => {
  test('leaves no session, attempt or XP', () => {
    driver.answerExam({ correctCount: 45 });
    driver.dispatch(discardExam);
    expect(driver.learner.examSessions).toEqual({});
    expect(driver.learner.attempts).toEqual({});
    expect(driver.xpTotal).toBe(0);
  });

  test('keeps the submitted exams', () => {
    const submitted = driver.submitOpenExam();
    driver.dispatch(startExam, 'CV');
    driver.dispatch(discardExam);
    expect(Object.values(driver.learner.examSessions)).toEqual([submitted]);
  });
});

describe('a submitted exam', () => {
  let exam;
  beforeEach(() => {
    driver.answerExam({ wrongCount: 1 });
    exam = driver.submitOpenExam();
  });

  test('refuses a repeated Submit', () => driver.expectRefusal(submitExam));
  test('refuses an answer', () => driver.expectRefusal(chooseExamAnswer, exam.questionIds[0], 0));
  test('refuses a flag', () => driver.expectRefusal(toggleExamFlag));
  test('refuses navigation', () => driver.expectRefusal(goToExamQuestion, 1));
  test('refuses elapsed time', () => driver.expectRefusal(recordExamTime, exam.id, 9000));
  test('refuses a discard', () => driver.expectRefusal(discardExam));
});

describe('exam history', () => {
  test('excludes the exam in progress', () => {
    expect(listSubmittedExams(driver.learner)).toEqual([]);
  });

  test('lists the last submitted exam first, even with an earlier timestamp', () => {
    const firstExam = driver.submitOpenExam();
    driver.setDay('2026-01-07');
    const secondExam = driver.completeExam('CV');
    expect(listIds(listSubmittedExams(driver.learner))).toEqual([secondExam.id, firstExam.id]);
  });
});

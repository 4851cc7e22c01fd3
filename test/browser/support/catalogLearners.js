import { getQuestion } from '../../../study/bank';
import { generateStudyHistory } from '../../support/studyHistory';
import { bank, START_TIME } from './AppDriver';
import { createStudyDriver, seedLearner } from './studySeeds';

/** Each stem has the trade word "fifth wheel", and each explanation has a diagram. */
export const SHORT_SET_QUESTIONS = ['CI-001', 'CI-013'].map((questionId) => getQuestion(bank, questionId));

/** Six days into the course, with a set and an exam left open. */
export function createMidCourseLearner() {
  return generateStudyHistory({
    bank,
    seed: 1,
    endDate: START_TIME,
    dayCount: 6,
    answerCount: 320,
    examCount: 4,
    openSetAnswerCount: 6,
    openExamAnswerCount: 22,
    settings: { testDate: '2027-01-13' },
  });
}

export function createShortSetLearner() {
  return seedLearner((study) => study.startOrderedSet(SHORT_SET_QUESTIONS));
}

export function createCardReviewer(cardCount) {
  return seedLearner((study) => study.reviewCards(cardCount));
}

/** Has a perfect exam whose result, and so whose badge, they have not seen. */
export function createExamPasser() {
  const study = createStudyDriver();
  study.completeExam('CV', { correctCount: 20 });
  return study.learner;
}

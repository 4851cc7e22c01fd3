import { awardBadges } from '../../../study/badges';
import { getQuestion } from '../../../study/bank';
import { rateCard } from '../../../study/deck';
import {
  chooseExamAnswer,
  findOpenExam,
  goToExamQuestion,
  recordExamTime,
  startExam,
  submitExam,
} from '../../../study/exam';
import { startSet } from '../../../study/practice';
import { createSeededRandom } from '../../standIns/seededRandom';
import { generateStudyHistory } from '../../support/studyHistory';
import { bank, createAcknowledgedLearner, START_TIME } from './AppDriver';

/** Each stem has the trade word "fifth wheel", and each explanation has a diagram. */
export const SHORT_SET_QUESTION_IDS = ['CI-001', 'CI-013'];

const EXAM_DURATION_MS = 754_000;

function applyRule(learner, rule, ...args) {
  const context = { bank, now: START_TIME, random: createSeededRandom('catalog') };
  return awardBadges(rule(learner, context, ...args), context);
}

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
  return applyRule(createAcknowledgedLearner(), startSet, { questionIds: SHORT_SET_QUESTION_IDS, isShuffled: false });
}

export function createCardReviewer(cardCount) {
  const cards = bank.cards.slice(0, cardCount);
  return cards.reduce((learner, { id }) => applyRule(learner, rateCard, id, 'good'), createAcknowledgedLearner());
}

/** Has submitted one Combination Vehicles exam, of 20 questions, and has not seen the result. */
export function createExamTaker(correctCount) {
  let learner = applyRule(createAcknowledgedLearner(), startExam, 'CV');
  const { id, questionIds } = findOpenExam(learner);
  for (const [index, questionId] of questionIds.slice(0, correctCount).entries()) {
    learner = applyRule(learner, goToExamQuestion, index);
    learner = applyRule(learner, chooseExamAnswer, questionId, getQuestion(bank, questionId).correctIndex);
  }
  return applyRule(applyRule(learner, recordExamTime, id, EXAM_DURATION_MS), submitExam);
}

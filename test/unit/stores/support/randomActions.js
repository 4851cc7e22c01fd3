import { decodeBackup, encodeBackup } from '../../../../stores/backup';
import { markBadgesCelebrated } from '../../../../study/badges';
import { getQuestion, TEST_IDS } from '../../../../study/bank';
import { rateCard } from '../../../../study/deck';
import {
  chooseExamAnswer,
  discardExam,
  findOpenExam,
  goToExamQuestion,
  startExam,
  submitExam,
  toggleExamFlag,
} from '../../../../study/exam';
import { CARD_RATINGS, DAILY_GOALS } from '../../../../study/learner';
import { advanceSet, answerQuestion, findActiveSet, startSet, toggleBookmark } from '../../../../study/practice';
import { restoreLearner } from '../../../../study/restore';
import { resetProgress, updateSettings } from '../../../../study/settings';
import { countMatches } from '../../../../utils/collections';
import { pickItem } from '../../../support/studyHistory';
import { bank, getCurrentQuestion } from './appProcess';

// Small pools make the same records change, vanish and return while earlier changes are still in the journal.
const QUESTION_IDS = bank.questions.slice(0, 30).map(({ id }) => id);
const CARD_IDS = bank.cards.slice(0, 20).map(({ id }) => id);
const SET_SIZE = 5;
const CORRECT_PROBABILITY = 0.85;

/** A ledger lists each XP award under the id of what earned it, so repeating an action cannot add to it. */
function addAward(ledger, award) {
  return ledger.some(({ id }) => id === award.id) ? ledger : [...ledger, award];
}

function addGoalAward(ledger, today, dailyGoal) {
  const isGoalMet = countMatches(ledger, ({ practiceDate }) => practiceDate === today) >= dailyGoal;
  return isGoalMet ? addAward(ledger, { id: `goal ${today}`, xp: 25 }) : ledger;
}

function chooseOption({ correctIndex, options }, random) {
  return random.nextFloat() < CORRECT_PROBABILITY ? correctIndex : (correctIndex + 1) % options.length;
}

function planPracticeStep({ learner, today, random }) {
  const set = findActiveSet(learner);
  if (!set) return { call: [startSet, { questionIds: QUESTION_IDS, size: SET_SIZE, isShuffled: true }] };
  const question = getCurrentQuestion(set);
  if (set.answers[set.currentIndex] !== null) return { call: [advanceSet, question.id] };

  const chosenIndex = chooseOption(question, random);
  const xp = chosenIndex === question.correctIndex ? 10 : 2;
  const award = { id: `answer ${set.id} ${question.id}`, xp, practiceDate: today };
  return {
    call: [answerQuestion, question.id, chosenIndex],
    updateLedger: (ledger) => addGoalAward(addAward(ledger, award), today, learner.settings.dailyGoal),
  };
}

function planExamSubmission({ learner }) {
  const exam = findOpenExam(learner);
  if (!exam) return { call: [submitExam] };
  const correctIds = exam.questionIds.filter((id, index) => getQuestion(bank, id).correctIndex === exam.answers[index]);
  const xp = correctIds.length / exam.questionIds.length >= 0.8 ? 150 : 50;
  return { call: [submitExam], updateLedger: (ledger) => addAward(ledger, { id: `exam ${exam.id}`, xp }) };
}

function planExamStep({ learner, random }) {
  const exam = findOpenExam(learner);
  if (!exam) return { call: [startExam, pickItem(TEST_IDS, random)] };
  const blankIndex = exam.answers.indexOf(null);
  if (blankIndex === -1) return planExamSubmission({ learner });
  if (blankIndex !== exam.currentIndex) return { call: [goToExamQuestion, blankIndex] };
  const question = getCurrentQuestion(exam);
  return { call: [chooseExamAnswer, question.id, chooseOption(question, random)] };
}

function planCardRating({ learner, today, random }) {
  const cardId = pickItem(CARD_IDS, random);
  const isDue = (learner.cardStates[cardId]?.dueDate ?? today) <= today;
  return {
    call: [rateCard, cardId, pickItem(CARD_RATINGS, random)],
    updateLedger: (ledger) => (isDue ? addAward(ledger, { id: `card ${cardId} ${today}`, xp: 3 }) : ledger),
  };
}

function planGoalChange({ today, random }) {
  const dailyGoal = pickItem(DAILY_GOALS, random);
  return { call: [updateSettings, { dailyGoal }], updateLedger: (ledger) => addGoalAward(ledger, today, dailyGoal) };
}

function planRestore({ earlierState, today }) {
  const { backup } = decodeBackup(encodeBackup(earlierState.learner, today).text);
  return { call: [restoreLearner, backup.learner], updateLedger: () => earlierState.ledger, replacesProgress: true };
}

const PLANNER_WEIGHTS = [
  [planPracticeStep, 160],
  [planExamStep, 160],
  [planCardRating, 50],
  [({ random }) => ({ call: [toggleBookmark, pickItem(QUESTION_IDS.slice(0, 3), random)] }), 40],
  [() => ({ call: [toggleExamFlag] }), 5],
  [() => ({ call: [markBadgesCelebrated] }), 5],
  [planGoalChange, 5],
  [planExamSubmission, 1],
  [() => ({ call: [discardExam] }), 1],
  [planRestore, 2],
  [() => ({ call: [resetProgress], updateLedger: () => [], replacesProgress: true }), 1],
];
const PLANNERS = PLANNER_WEIGHTS.flatMap(([planAction, weight]) => Array(weight).fill(planAction));

/**
 * Returns a random action: `call` is the argument list for `dispatch`, and `updateLedger`, if present, applies the
 * specified XP awards without using the app's rules.
 */
export function planRandomAction(actionContext) {
  return pickItem(PLANNERS, actionContext.random)(actionContext);
}

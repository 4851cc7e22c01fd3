import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { awardBadges, markBadgesCelebrated } from '../../study/badges';
import { ALL_TOPICS, getQuestion, listScopeQuestions } from '../../study/bank';
import { toDay } from '../../study/day';
import { getDeckStatus, rateCard } from '../../study/deck';
import {
  chooseExamAnswer,
  findOpenExam,
  goToExamQuestion,
  recordExamTime,
  startExam,
  submitExam,
  toggleExamFlag,
} from '../../study/exam';
import { EXAM_LENGTHS } from '../../study/examFormat';
import { createEmptyLearner } from '../../study/learner';
import { advanceSet, answerQuestion, findActiveSet, startSet, toggleBookmark } from '../../study/practice';
import { updateSettings } from '../../study/settings';
import { filterQuestions } from '../../study/statistics';
import { createRange, mapValues } from '../../utils/collections';
import { createClockStandIn } from '../standIns/clock';
import { createSeededRandom } from '../standIns/seededRandom';

const SET_SIZE = 20;
const STEP_DURATION_MS = 35_000;
const EXAM_ROTATION = ['GK', 'AB', 'GK', 'CV'];

/** The share of the gap to `finalAccuracy` that remains after each answer to a question. */
const GAP_DECAY = 0.45;
const MISSED_SET_PROBABILITY = 0.2;
const BOOKMARK_PROBABILITY = 0.08;
const FLAG_PROBABILITY = 0.05;
const BLANK_PROBABILITY = 0.01;
const RATING_DISTRIBUTION = ['again', 'hard', 'good', 'good', 'good', 'good', 'good', 'easy'];

export function pickItem(items, random) {
  return items[Math.floor(random.nextFloat() * items.length)];
}

function pickRecords(collection, ids) {
  return Object.fromEntries(ids.filter((id) => id in collection).map((id) => [id, collection[id]]));
}

/**
 * A rule made of the rules that `play` applies. They see only the listed records of each collection in `recordIds`.
 * Every rule copies the collections that it changes, and on whole collections that dominates a long history's time.
 */
function applyRuleBatch(learner, context, clock, recordIds, play) {
  const subsets = mapValues(recordIds, (ids, name) => pickRecords(learner[name], ids));
  let played = { ...learner, ...subsets };
  play((rule, ...args) => {
    played = rule(played, { ...context, now: clock.getNow() }, ...args);
  });
  const mergeSubset = (subset, name) =>
    played[name] === subset ? learner[name] : { ...learner[name], ...played[name] };
  return { ...played, ...mapValues(subsets, mergeSubset) };
}

/** Returns the study actions of a learner whose accuracy on a question rises each time they answer it. */
function createLearnerActions({ dispatch, getLearner, clock }, options) {
  const { bank, seed, initialAccuracy = 0.62, finalAccuracy = 0.96, onEvent } = options;
  const random = createSeededRandom(`choices-${seed}`);
  const answerCounts = new Map();
  const getToday = () => toDay(clock.getNow());
  let stepMs = STEP_DURATION_MS;
  let todayExamIds = [];

  /** Sets the clock so that `stepCount` answers and reviews fit between midnight and `endTime`. */
  function beginDay(endTime, stepCount) {
    stepMs = Math.min(STEP_DURATION_MS, Math.floor((endTime - startOfDay(endTime)) / Math.max(1, stepCount)));
    clock.setNow(endTime - stepCount * stepMs);
    todayExamIds = [];
  }

  function chooseOption({ id, options, correctIndex }) {
    const answerCount = answerCounts.get(id) ?? 0;
    answerCounts.set(id, answerCount + 1);
    clock.advanceTime(stepMs);
    const accuracy = finalAccuracy - (finalAccuracy - initialAccuracy) * GAP_DECAY ** answerCount;
    if (random.nextFloat() < accuracy) return correctIndex;
    const wrongIndexes = createRange(options.length).filter((index) => index !== correctIndex);
    return pickItem(wrongIndexes, random);
  }

  /** Returns a request for `size` questions: missed or unanswered ones where there are enough, else any. */
  function chooseSetRequest(size) {
    const topicId = pickItem(bank.topics, random).id;
    const preferences = [
      random.nextFloat() < MISSED_SET_PROBABILITY ? { filter: 'missed' } : { filter: 'unanswered', topicId },
      { filter: 'unanswered' },
      { filter: 'all', topicId },
    ];
    for (const preference of preferences) {
      const scopeQuestions = listScopeQuestions(bank, preference.topicId ?? ALL_TOPICS);
      const questionIds = filterQuestions(getLearner(), scopeQuestions, preference.filter).map(({ id }) => id);
      if (questionIds.length >= size) return { ...preference, questionIds, size, isShuffled: true };
    }
    return { questionIds: bank.questions.map(({ id }) => id), size, isShuffled: true };
  }

  /** The set stays open when `answerCount` is less than `size`. */
  function practiceSet(size, answerCount = size) {
    const { questionIds } = findActiveSet(dispatch(startSet, chooseSetRequest(size)));
    // An answer depends only on the exams of the last few hours.
    const recordIds = { attempts: questionIds, dayActivity: [getToday()], examSessions: todayExamIds };
    dispatch(applyRuleBatch, clock, recordIds, (applyRule) => {
      for (const questionId of questionIds.slice(0, answerCount)) {
        const question = getQuestion(bank, questionId);
        const chosenIndex = chooseOption(question);
        applyRule(answerQuestion, questionId, chosenIndex);
        onEvent?.({ type: 'answer', time: clock.getNow(), questionId, chosenIndex });
        if (chosenIndex !== question.correctIndex && random.nextFloat() < BOOKMARK_PROBABILITY) {
          applyRule(toggleBookmark, questionId);
          onEvent?.({ type: 'bookmarkToggle', time: clock.getNow(), questionId });
        }
        applyRule(advanceSet, questionId);
      }
    });
  }

  /** Starts an exam, leaves it open at question number `questionCount` and returns the choices made. */
  function answerExam(testId, questionCount, blankProbability = 0) {
    const { id, questionIds } = findOpenExam(dispatch(startExam, testId));
    const choices = [];
    todayExamIds.push(id);
    dispatch(applyRuleBatch, clock, { examSessions: [id], dayActivity: [getToday()] }, (applyRule) => {
      for (const [index, questionId] of questionIds.slice(0, questionCount).entries()) {
        const chosenIndex = random.nextFloat() < blankProbability ? null : chooseOption(getQuestion(bank, questionId));
        applyRule(goToExamQuestion, index);
        if (random.nextFloat() < FLAG_PROBABILITY) applyRule(toggleExamFlag);
        if (chosenIndex !== null) applyRule(chooseExamAnswer, questionId, chosenIndex);
        choices.push({ questionId, chosenIndex });
      }
      applyRule(recordExamTime, id, questionCount * STEP_DURATION_MS);
    });
    return choices;
  }

  function takeExam(testId) {
    const choices = answerExam(testId, EXAM_LENGTHS[testId], BLANK_PROBABILITY);
    dispatch(submitExam);
    onEvent?.({ type: 'exam', time: clock.getNow(), testId, choices });
  }

  function reviewCards(maxCount) {
    for (let reviewCount = 0; reviewCount < maxCount; reviewCount += 1) {
      const { nextCard } = getDeckStatus(getLearner(), bank, ALL_TOPICS, getToday());
      if (!nextCard) return;
      const rating = pickItem(RATING_DISTRIBUTION, random);
      clock.advanceTime(stepMs);
      dispatch(rateCard, nextCard.id, rating);
      onEvent?.({ type: 'cardReview', time: clock.getNow(), cardId: nextCard.id, rating });
    }
  }

  return { beginDay, practiceSet, answerExam, takeExam, reviewCards };
}

/**
 * Plays the history of `generateStudyHistory` through `app`, which has `dispatch`, `getLearner` and a stand-in
 * `clock`. Yields after each day, so that the caller can save or restart.
 */
export function* playStudyHistory(app, options) {
  const { bank, endDate, dayCount, answerCount, examCount = 0, examDelayMs = 0, cardsPerDay = 30 } = options;
  const { openSetAnswerCount = 0, openExamAnswerCount = 0, settings = {} } = options;
  const learnerActions = createLearnerActions(app, options);
  const countBeforeDay = (total, dayIndex) => Math.floor((total * dayIndex) / dayCount);
  app.dispatch(updateSettings, { disclaimerAck: true, contentVersion: bank.version, ...settings });

  for (const dayIndex of createRange(dayCount)) {
    const dayAnswerCount = countBeforeDay(answerCount, dayIndex + 1) - countBeforeDay(answerCount, dayIndex);
    const examIndexes = createRange(countBeforeDay(examCount, dayIndex + 1)).slice(countBeforeDay(examCount, dayIndex));
    const maxStepCount =
      cardsPerDay + dayAnswerCount + examIndexes.length * EXAM_LENGTHS.GK + openSetAnswerCount + openExamAnswerCount;
    const remainingDayCount = dayCount - 1 - dayIndex;

    learnerActions.beginDay(subDays(endDate, remainingDayCount) - examDelayMs, maxStepCount);
    learnerActions.reviewCards(cardsPerDay);
    for (let remainingCount = dayAnswerCount; remainingCount > 0; remainingCount -= SET_SIZE) {
      learnerActions.practiceSet(Math.min(SET_SIZE, remainingCount));
    }
    app.clock.advanceTime(examDelayMs);
    for (const examIndex of examIndexes) learnerActions.takeExam(EXAM_ROTATION[examIndex % EXAM_ROTATION.length]);
    app.dispatch(markBadgesCelebrated);

    if (remainingDayCount === 0 && openSetAnswerCount > 0) learnerActions.practiceSet(SET_SIZE, openSetAnswerCount);
    if (remainingDayCount === 0 && openExamAnswerCount > 0) learnerActions.answerExam('GK', openExamAnswerCount);
    yield dayIndex;
  }
}

/**
 * Returns the Learner that the real rules produce for an improving learner who studies every day.
 *
 * @param options.bank The validated Bank.
 * @param options.seed Equal options give equal learners.
 * @param options.endDate A Date. The last study day is its local date, and no activity is later than it.
 * @param options.dayCount Consecutive study days.
 * @param options.answerCount Answers in finished practice sets, spread evenly over the days.
 * @param [options.examCount] Submitted exams, spread likewise. Their answers are in addition to `answerCount`.
 * @param [options.examDelayMs] The break before each day's exams. It must fit between midnight and `endDate`.
 * @param [options.cardsPerDay] The most card reviews in a day.
 * @param [options.initialAccuracy] The probability of a correct first answer to a question.
 * @param [options.finalAccuracy] The probability that repeated answers approach.
 * @param [options.openSetAnswerCount] Leaves a set of 20 open after this many more answers.
 * @param [options.openExamAnswerCount] Leaves a General Knowledge exam open with this many answers.
 * @param [options.settings] Settings that differ from the defaults.
 * @param [options.onEvent] Receives each answer, bookmark toggle, card review and submitted exam.
 */
export function generateStudyHistory(options) {
  const clock = createClockStandIn(options.endDate);
  const random = createSeededRandom(`history-${options.seed}`);
  let learner = createEmptyLearner();

  function dispatch(rule, ...args) {
    const context = { bank: options.bank, now: clock.getNow(), random };
    learner = awardBadges(rule(learner, context, ...args), context);
    return learner;
  }

  Array.from(playStudyHistory({ dispatch, getLearner: () => learner, clock }, options));
  return learner;
}

/** A trial follows one seeded learner and returns its outcome as plain data. */
import { millisecondsInDay } from 'date-fns/constants';

import { drawExamQuestions, getPassCount, listExamPool } from '../../study/examFormat';
import { getReadiness } from '../../study/readiness';
import { countMatches, createRange } from '../../utils/collections';
import { createSeededRandom } from '../standIns/seededRandom';
import { bank } from '../support/bank';
import { SimulationDriver } from './simulationDriver';
import { createMemory, sortByFamiliarity } from './learnerMemory';
import { drawTraits } from './learnerTraits';
import { runSchedule } from './schedule';

/** Fresh tests per learner. Their pass rate estimates the learner's probability of passing one. */
const FRESH_TEST_COUNT = 40;
const GOAL_TRUE_SCORE = 0.9;
/** Bounds the trials that run until a condition holds. */
export const MAX_DAY_COUNT = 90;

/** Adds facts until the true score is as near to `trueScore` as whole facts allow. */
function addKnowledgeUpTo(memory, questions, { trueScore, slipRate }) {
  const { testId } = questions[0];
  const pool = new Set(listExamPool(bank, testId));
  let score = memory.getTrueScore(testId, 0);
  for (const question of questions) {
    const gain = pool.has(question) ? (1 - slipRate - memory.getFreshProbability(question, 0)) / pool.size : 0;
    if (score + gain / 2 > trueScore) return;
    memory.addPriorKnowledge(question);
    score += gain;
  }
}

/** `traitRanges` sets the starting knowledge by either `knownShare` or, for a single test, `trueScore`. */
function createSubject({ seed, traitRanges, testIds }) {
  const random = createSeededRandom(seed);
  const traits = drawTraits(traitRanges, random);
  // Slips cause at most half of the errors, which keeps every `trueScore` attainable.
  if (traits.trueScore) traits.slipRate = Math.min(traits.slipRate, (1 - traits.trueScore) / 2);

  const memory = createMemory(bank, traits, random);
  const driver = new SimulationDriver({ bank, testIds, memory, random });
  const questions = sortByFamiliarity(bank, driver.questions, traits, random);
  if (traits.trueScore) addKnowledgeUpTo(memory, questions, traits);
  else questions.slice(0, Math.round(traits.knownShare * questions.length)).forEach(memory.addPriorKnowledge);
  // A separate generator gives one seed the same sessions under every study method.
  return { driver, traits, scheduleRandom: createSeededRandom(`${seed}-schedule`) };
}

function readReadiness({ learner, testIds, context }) {
  return getReadiness(learner, bank, testIds[0], context.now);
}

function measureNextDayPassRate({ memory, testIds, time, random }) {
  const isCorrect = (question) => random.nextFloat() < memory.getFreshProbability(question, time + millisecondsInDay);
  const passCount = countMatches(createRange(FRESH_TEST_COUNT), () => {
    const questions = drawExamQuestions(bank, testIds[0], random);
    return countMatches(questions, isCorrect) >= getPassCount(questions.length);
  });
  return passCount / FRESH_TEST_COUNT;
}

/** The learner stops studying when first shown Ready, and takes the test a day later. */
export function studyUntilReady(setup) {
  const subject = createSubject(setup);
  const { driver } = subject;
  for (const day of runSchedule(subject, setup.studyMethod, setup.dayCount)) {
    if (readReadiness(driver).level === 'ready') {
      const trueScore = driver.memory.getTrueScore(setup.testIds[0], driver.time);
      return { isReady: true, day, trueScore, passRate: measureNextDayPassRate(driver) };
    }
  }
  return { isReady: false };
}

/** Reads readiness once, when every question of the test has been answered. */
export function studyUntilAllSeen(setup) {
  const subject = createSubject(setup);
  const { driver } = subject;
  const steps = runSchedule(subject, setup.studyMethod, MAX_DAY_COUNT);
  while (driver.questions.some(({ id }) => !(id in driver.learner.attempts))) {
    if (steps.next().done) return { isReady: false };
  }
  return { isReady: readReadiness(driver).level === 'ready' };
}

/** Pairs the true score with the range at every step that shows one. */
export function recordScoreRanges(setup) {
  const subject = createSubject(setup);
  const { driver } = subject;
  return Array.from(runSchedule(subject, setup.studyMethod, setup.dayCount), () => ({
    scoreRange: readReadiness(driver).scoreRange,
    truePercent: Math.round(100 * driver.memory.getTrueScore(setup.testIds[0], driver.time)),
  })).filter(({ scoreRange }) => scoreRange !== null);
}

/** Counts the answers until every chosen test is at GOAL_TRUE_SCORE, or until MAX_DAY_COUNT days have passed. */
export function studyUntilGoal(setup) {
  const subject = createSubject(setup);
  const { driver } = subject;
  const isBelowGoal = (testId) => driver.memory.getTrueScore(testId, driver.time) < GOAL_TRUE_SCORE;
  const steps = runSchedule(subject, setup.studyMethod, MAX_DAY_COUNT);
  while (setup.testIds.some(isBelowGoal)) {
    if (steps.next().done) return { isFinished: false, answerCount: driver.answerCount };
  }
  return { isFinished: true, answerCount: driver.answerCount };
}

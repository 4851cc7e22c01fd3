import { addHours } from 'date-fns/addHours';

import { listScopeQuestions } from '../../../../study/bank';
import { recordAttempts } from '../../../../study/attempts';
import { createEmptyLearner } from '../../../../study/learner';
import { createSeededRandom } from '../../../standIns/seededRandom';
import { bank, getWrongIndex } from '../../study/support/studyDriver';

export const HOURS_PER_DAY = 24;
export const HOURS_PER_YEAR = 365 * HOURS_PER_DAY;

const START = new Date('2027-01-07T00:00');
const random = createSeededRandom('coach');

/** Returns the instant `hour` hours after a fixed local midnight. */
export function getInstant(hour) {
  return addHours(START, hour);
}

export function listQuestions(scopeId) {
  return listScopeQuestions(bank, scopeId);
}

/** Returns `count` evenly spaced elements of `questions`, so that every topic has its share. */
export function sampleEvenly(questions, count) {
  return Array.from({ length: count }, (_, index) => questions[Math.floor((index * questions.length) / count)]);
}

/** Answers `questions` through the real rule at `hour`: wrongly for those in `missed`, otherwise correctly. */
export function recordRound(attempts, { questions, hour = 0, missed = [], context = 'practice', wasAssisted }) {
  const answers = questions.map((question) => ({
    question,
    chosenIndex: missed.includes(question) ? getWrongIndex(question) : question.correctIndex,
    wasAssisted,
  }));
  const learner = { ...createEmptyLearner(), attempts };
  const origin = { context, sessionId: random.createId() };
  return recordAttempts(learner, { bank, now: getInstant(hour), random }, origin, answers).attempts;
}

export function recordRounds(...rounds) {
  return rounds.reduce(recordRound, {});
}

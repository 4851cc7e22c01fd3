import * as fc from 'fast-check';

import { getLatestAttempt } from '../../../study/attempts';
import { getQuestion, TEST_IDS } from '../../../study/bank';
import { createRecheckRequest, estimateReadiness } from '../../../study/readiness';
import { filterQuestions } from '../../../study/statistics';
import { selectStudyNext } from '../../../study/studyNext';
import { createSeededRandom } from '../../standIns/seededRandom';
import { bank } from '../study/support/studyDriver';
import {
  getInstant,
  HOURS_PER_DAY,
  HOURS_PER_YEAR,
  listQuestions,
  recordRound,
  recordRounds,
} from './support/attemptHistories';

const MAX_COLLECTION_BYTES = 1_000_000;

/** Negative steps and steps of years are a wrong clock. */
const hourStepArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(0, 1, 3, 4, 9, 24, 100) },
  { weight: 1, arbitrary: fc.constantFrom(-2, -30, HOURS_PER_YEAR, -HOURS_PER_YEAR, -57 * HOURS_PER_YEAR) },
);

const roundArbitrary = fc.record({
  hourStep: hourStepArbitrary,
  answeredShare: fc.constantFrom(0.05, 0.4, 0.9),
  missedShare: fc.constantFrom(0, 0.05, 0.4, 1),
  context: fc.constantFrom('practice', 'exam'),
  wasAssisted: fc.constantFrom(false, false, false, true),
});

/** Records `rounds` through the real rule, which prunes, and keeps a copy of every attempt in `full`. */
function createScenario({ rounds, testIds, finalHourStep }, seed) {
  const random = createSeededRandom(seed);
  const full = {};
  let pruned = {};
  let hour = 0;
  for (const { hourStep, answeredShare, missedShare, ...round } of rounds) {
    hour += hourStep;
    const questions = bank.questions.filter(() => random.nextFloat() < answeredShare);
    const missed = questions.filter(() => random.nextFloat() < missedShare);
    pruned = recordRound(pruned, { ...round, questions, missed, hour });
    for (const { id } of questions) full[id] = [...(full[id] ?? []), getLatestAttempt(pruned, id)];
  }
  return { full, pruned, testIds, now: getInstant(hour + finalHourStep) };
}

const scenarioArbitrary = fc.record({
  rounds: fc.array(roundArbitrary, { minLength: 8, maxLength: 20, size: 'max' }),
  testIds: fc.shuffledSubarray([...TEST_IDS], { minLength: 1 }),
  finalHourStep: hourStepArbitrary,
});

describe('generated histories with wrong clocks', () => {
  const scenarios = fc.sample(scenarioArbitrary, { seed: 1, numRuns: 20 }).map(createScenario);
  const listReadiness = (attempts, now) => TEST_IDS.map((testId) => estimateReadiness(attempts, bank, testId, now));

  test('pruning drops evidence in most scenarios', () => {
    const countEvidence = (attempts) =>
      Object.values(attempts)
        .flat()
        .filter(({ isEvidence }) => isEvidence).length;
    const affected = scenarios.filter(({ full, pruned }) => countEvidence(pruned) < countEvidence(full));
    expect(affected.length).toBeGreaterThan(scenarios.length / 2);
  });

  test('pruning does not change readiness', () => {
    for (const { full, pruned, now } of scenarios) expect(listReadiness(pruned, now)).toEqual(listReadiness(full, now));
  });

  test('pruning does not change Study next', () => {
    for (const { full, pruned, testIds, now } of scenarios) {
      expect(selectStudyNext(pruned, bank, testIds, now)).toEqual(selectStudyNext(full, bank, testIds, now));
    }
  });

  test('Study next has ten distinct questions of the chosen tests', () => {
    for (const { pruned, testIds, now } of scenarios) {
      const { questionIds } = selectStudyNext(pruned, bank, testIds, now);
      const validIds = new Set(questionIds.filter((id) => testIds.includes(getQuestion(bank, id).testId)));
      expect([questionIds.length, validIds.size]).toEqual([10, 10]);
    }
  });

  test('every score range is an ascending pair of whole percents below 100', () => {
    const ranges = scenarios.flatMap(({ pruned, now }) =>
      listReadiness(pruned, now).flatMap(({ scoreRange }) => scoreRange ?? []),
    );
    const isValid = ({ low, high }) => [low, high].every(Number.isInteger) && low >= 0 && low < high && high < 100;
    expect(ranges).not.toEqual([]);
    expect(ranges.filter((range) => !isValid(range))).toEqual([]);
  });

  test('fixMisses names a topic whose Missed filter is not empty', () => {
    const missedCounts = scenarios.flatMap(({ pruned, now }) =>
      listReadiness(pruned, now)
        .filter(({ advice }) => advice.kind === 'fixMisses')
        .map(({ advice }) => filterQuestions({ attempts: pruned }, listQuestions(advice.topicId), 'missed').length),
    );
    expect(missedCounts).not.toEqual([]);
    expect(missedCounts).not.toContain(0);
  });

  test('recheck names a topic whose recheck set is not empty', () => {
    const setSizes = scenarios.flatMap(({ pruned, now }) =>
      listReadiness(pruned, now)
        .filter(({ advice }) => advice.kind === 'recheck')
        .map(
          ({ testId, advice: { topicId } }) =>
            createRecheckRequest(pruned, bank, { testId, topicId }, now).questionIds.length,
        ),
    );
    expect(setSizes).not.toEqual([]);
    expect(setSizes).not.toContain(0);
  });
});

describe('a history in which every retention rule keeps different attempts', () => {
  const { questions } = bank;
  const attempts = recordRounds(
    { questions, missed: questions },
    { questions, missed: questions, hour: 1, context: 'exam' },
    ...[5, 10, 15, 20].map((hour) => ({ questions, missed: questions, hour })),
    ...[1, 2, 3, 4, 4.1].map((day) => ({ questions, missed: questions, hour: day * HOURS_PER_DAY, wasAssisted: true })),
  );

  test('has nine attempts per question', () => {
    expect(new Set(Object.values(attempts).map((history) => history.length))).toEqual(new Set([9]));
  });

  test('is under 1 MB of JSON', () => {
    expect(Buffer.byteLength(JSON.stringify(attempts))).toBeLessThan(MAX_COLLECTION_BYTES);
  });
});

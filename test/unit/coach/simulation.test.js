import { millisecondsInDay, millisecondsInMinute, millisecondsInYear } from 'date-fns/constants';

import { createMemory } from '../../simulation/learnerMemory';
import { drawTraits, TRAIT_PROFILES } from '../../simulation/learnerTraits';
import { followStudyNext, practiceUnanswered } from '../../simulation/studyMethods';
import { studyUntilReady } from '../../simulation/trials';
import { createSeededRandom } from '../../standIns/seededRandom';
import { bank } from '../study/support/studyDriver';
import { listQuestions } from './support/attemptHistories';

const questions = listQuestions('CV');

/** Returns a memory that has read every Combination Vehicles explanation at time 0. */
function createMemoryAfterPass(traitOverrides) {
  const random = createSeededRandom(1);
  const memory = createMemory(
    bank,
    { ...drawTraits(TRAIT_PROFILES.tuning, random), slipRate: 0, ...traitOverrides },
    random,
  );
  const initialScore = memory.getTrueScore('CV', 0);
  for (const question of questions) memory.readExplanation(question, 0);
  return { memory, initialScore };
}

function runTrial(population, studyMethod) {
  const traitRanges = { ...TRAIT_PROFILES.tuning, ...population };
  return studyUntilReady({ seed: 1, testIds: ['CV'], dayCount: 30, traitRanges, studyMethod });
}

describe('simulated memory', () => {
  test('learned facts raise the true score', () => {
    expect(createMemoryAfterPass({ learningRate: 1 }).memory.getTrueScore('CV', 0)).toBe(1);
  });

  test('learned facts are forgotten without review', () => {
    const { memory, initialScore } = createMemoryAfterPass({ learningRate: 1 });
    expect(memory.getTrueScore('CV', millisecondsInYear)).toBe(initialScore);
  });

  test('recall of wording leaves the true score unchanged', () => {
    const { memory, initialScore } = createMemoryAfterPass({ learningRate: 0, wordingRate: 1 });
    expect(memory.getTrueScore('CV', millisecondsInDay)).toBe(initialScore);
  });

  test('an immediate retry is almost always correct, even with nothing learned', () => {
    const { memory } = createMemoryAfterPass({ learningRate: 0, wordingRate: 0 });
    expect(memory.getBankProbability(questions[0], millisecondsInMinute)).toBeGreaterThan(0.95);
  });
});

describe('trial', () => {
  test('a learner who does not learn keeps the requested true score', () => {
    const { trueScore } = runTrial({ trueScore: [0.97, 0.97], learningRate: [0, 0] }, practiceUnanswered);
    expect(Math.abs(trueScore - 0.97)).toBeLessThan(0.5 / questions.length);
  });

  test('one seed gives one outcome', () => {
    const outcome = runTrial({ knownShare: [0.3, 0.7] }, followStudyNext);
    expect(runTrial({ knownShare: [0.3, 0.7] }, followStudyNext)).toEqual({ ...outcome, isReady: true });
  });
});

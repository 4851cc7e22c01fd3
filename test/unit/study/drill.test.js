import * as fc from 'fast-check';

import { chooseDrillStep, startDrillRound } from '../../../study/drill';
import { createRange } from '../../../utils/collections';
import { createSeededRandom } from '../../standIns/seededRandom';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 200 };
const stepCountArbitrary = fc.integer({ min: 2, max: 8 });

/** Starts a round of four steps and chooses each of `stepIndexes`. */
function playRound(stepIndexes) {
  return stepIndexes.reduce(chooseDrillStep, startDrillRound(4, createSeededRandom(1)));
}

describe('a new round', () => {
  test('has no ordered step and no mistake', () => {
    expect(playRound([])).toMatchObject({ orderedCount: 0, mistakeCount: 0, wrongIndex: null });
  });

  test('displays each step once', () => {
    const property = fc.property(stepCountArbitrary, fc.integer(), (stepCount, seed) => {
      const { remainingIndexes } = startDrillRound(stepCount, createSeededRandom(seed));
      expect([...remainingIndexes].sort()).toEqual(createRange(stepCount));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never displays the steps in the correct order', () => {
    const property = fc.property(stepCountArbitrary, fc.integer(), (stepCount, seed) => {
      expect(startDrillRound(stepCount, createSeededRandom(seed)).remainingIndexes).not.toEqual(createRange(stepCount));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('choosing the correct step', () => {
  test('removes it and keeps the display order of the others', () => {
    const round = { ...playRound([]), remainingIndexes: [2, 0, 3, 1] };
    expect(chooseDrillStep(round, 0)).toMatchObject({ remainingIndexes: [2, 3, 1], orderedCount: 1 });
  });

  test('clears wrongIndex and keeps the mistake count', () => {
    expect(playRound([2, 0])).toMatchObject({ orderedCount: 1, mistakeCount: 1, wrongIndex: null });
  });

  test('a second time is ignored', () => {
    expect(playRound([0, 0])).toMatchObject({ orderedCount: 1, mistakeCount: 0 });
  });

  test('four times completes the round', () => {
    expect(playRound([0, 1, 2, 3])).toEqual({
      remainingIndexes: [],
      orderedCount: 4,
      mistakeCount: 0,
      wrongIndex: null,
    });
  });
});

describe('choosing a wrong step', () => {
  test('counts a mistake and marks the step', () => {
    expect(playRound([2])).toMatchObject({ orderedCount: 0, mistakeCount: 1, wrongIndex: 2 });
  });

  test('keeps the step available for its turn', () => {
    expect(playRound([2, 0, 1, 2, 3])).toMatchObject({ remainingIndexes: [], orderedCount: 4 });
  });

  test.each([
    ['twice in a row', [2, 2], 1],
    ['and then another', [2, 3], 2],
    ['again for the next position', [2, 0, 2], 2],
  ])('%s, as in %j, gives mistakeCount %i', (_description, stepIndexes, expected) => {
    expect(playRound(stepIndexes).mistakeCount).toBe(expected);
  });
});

test.each([-1, 3, 4])('a completed round ignores stepIndex %i', (stepIndex) => {
  const round = playRound([0, 1, 2, 3]);
  expect(chooseDrillStep(round, stepIndex)).toBe(round);
});

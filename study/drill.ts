import { createRange } from '../utils/collections';
import { type RandomSource, shuffleItems } from '../utils/random';

/** Progress through one part of a drill. Steps are identified by their index in the correct order. */
export type DrillRound = {
  /** The steps still to order, as displayed. */
  remainingIndexes: number[];
  orderedCount: number;
  mistakeCount: number;
  /** The step last chosen out of order, until the correct one is chosen. */
  wrongIndex: number | null;
};

export function startDrillRound(stepCount: number, random: RandomSource): DrillRound {
  const shuffled = shuffleItems(createRange(stepCount), random);
  const isAlreadyOrdered = shuffled.every((stepIndex, position) => stepIndex === position);
  return {
    remainingIndexes: isAlreadyOrdered ? shuffled.reverse() : shuffled,
    orderedCount: 0,
    mistakeCount: 0,
    wrongIndex: null,
  };
}

export function chooseDrillStep(round: DrillRound, stepIndex: number): DrillRound {
  if (!round.remainingIndexes.includes(stepIndex) || stepIndex === round.wrongIndex) return round;
  if (stepIndex !== round.orderedCount)
    return { ...round, mistakeCount: round.mistakeCount + 1, wrongIndex: stepIndex };
  return {
    ...round,
    remainingIndexes: round.remainingIndexes.filter((index) => index !== stepIndex),
    orderedCount: round.orderedCount + 1,
    wrongIndex: null,
  };
}

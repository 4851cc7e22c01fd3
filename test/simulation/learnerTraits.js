import { mapValues } from '../../utils/collections';

/**
 * Uniform ranges that each simulated learner's traits are drawn from. The name of a profile is also part of every
 * seed. Calibrate the coach against `tuning` only, so that `heldOut` stays an independent measurement.
 */
export const TRAIT_PROFILES = {
  tuning: {
    /** Probability that one explanation teaches an unknown fact. */
    learningRate: [0.38, 0.47],
    /** Half-life of a newly learned fact. */
    factHalfLifeDays: [12, 25],
    /** Factor by which a review after days multiplies that half-life. */
    reviewGain: [2, 3],
    /** Probability of a wrong answer on a known fact. */
    slipRate: [0.01, 0.025],
    /** Share of unknown facts on which the learner believes a wrong option. */
    misconceptionShare: [0.15, 0.25],
    /** Share of unknown facts on which the learner can rule out one wrong option. */
    eliminationShare: [0.2, 0.3],
    /** Largest offset of a topic's or a test's familiarity, in logits. */
    topicSpread: [0.5, 1],
    /** Half-life of the recall of an answer that was just shown. */
    shortTermHalfLifeMinutes: [40, 70],
    /** Probability that one showing links the answer to the bank's wording, whether or not it teaches the fact. */
    wordingRate: [0.12, 0.2],
    wordingHalfLifeDays: [1.5, 3],
    sessionsPerDay: [2.5, 3.5],
    answersPerSession: [10, 25],
    skippedDayShare: [0.05, 0.15],
  },
  heldOut: {
    learningRate: [0.35, 0.5],
    factHalfLifeDays: [8, 30],
    reviewGain: [1.8, 3.2],
    slipRate: [0.005, 0.03],
    misconceptionShare: [0.1, 0.3],
    eliminationShare: [0.15, 0.4],
    topicSpread: [0.3, 1.2],
    shortTermHalfLifeMinutes: [30, 90],
    wordingRate: [0.08, 0.25],
    wordingHalfLifeDays: [1, 4],
    sessionsPerDay: [2, 4],
    answersPerSession: [5, 30],
    skippedDayShare: [0, 0.25],
  },
};

export function drawUniform([minimum, maximum], random) {
  return minimum + (maximum - minimum) * random.nextFloat();
}

export function drawTraits(ranges, random) {
  return mapValues(ranges, (range) => drawUniform(range, random));
}

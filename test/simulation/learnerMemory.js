/**
 * The simulated learner's memory. It shares no code or constant with study/knowledge.ts: each fact is either known
 * or unknown at a given instant, and is forgotten at a sampled time.
 */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { listExamPool } from '../../study/examFormat';
import { sumValues } from '../../utils/collections';
import { drawUniform } from './learnerTraits';

const MISCONCEPTION_GUESS_PROBABILITY = 0.1;

function drawGuessProbability({ options }, traits, random) {
  const draw = random.nextFloat();
  if (draw < traits.misconceptionShare) return MISCONCEPTION_GUESS_PROBABILITY;
  if (draw < traits.misconceptionShare + traits.eliminationShare) return 1 / (options.length - 1);
  return 1 / options.length;
}

/** Samples an exponential distribution with the median `halfLifeMs`. */
function drawLifetimeMs(halfLifeMs, random) {
  return -halfLifeMs * Math.log2(1 - random.nextFloat());
}

/** Returns `questions`, most familiar first. Familiarity is a test offset, a topic offset and logistic noise. */
export function sortByFamiliarity(bank, questions, { topicSpread }, random) {
  const offsets = new Map(
    [...bank.tests, ...bank.topics].map(({ id }) => [id, drawUniform([-topicSpread, topicSpread], random)]),
  );
  return questions
    .map((question) => {
      const quantile = random.nextFloat();
      const noise = Math.log(quantile / (1 - quantile));
      return { question, familiarity: offsets.get(question.testId) + offsets.get(question.topicId) + noise };
    })
    .sort((first, second) => second.familiarity - first.familiarity)
    .map(({ question }) => question);
}

/** Returns a memory in which no fact is known. Every `time` is in epoch milliseconds. */
export function createMemory(bank, traits, random) {
  const facts = new Map(
    bank.questions.map((question) => [
      question,
      {
        guessProbability: drawGuessProbability(question, traits, random),
        knownUntil: -Infinity,
        wordingKnownUntil: -Infinity,
        shownAt: -Infinity,
      },
    ]),
  );

  /** Probability of a correct answer to a question on the same fact in unfamiliar wording. */
  function getFreshProbability(question, time) {
    const { knownUntil, guessProbability } = facts.get(question);
    return time < knownUntil ? 1 - traits.slipRate : guessProbability;
  }

  /** Probability of a correct answer to the bank's own question, which recall of its wording also yields. */
  function getBankProbability(question, time) {
    const { wordingKnownUntil, shownAt } = facts.get(question);
    const shortTermRecall = 0.5 ** ((time - shownAt) / (traits.shortTermHalfLifeMinutes * millisecondsInMinute));
    const recall = time < wordingKnownUntil ? 1 : shortTermRecall;
    return recall * (1 - traits.slipRate) + (1 - recall) * getFreshProbability(question, time);
  }

  /** The expected score on fresh questions, guessing included. */
  function getTrueScore(testId, time) {
    const pool = listExamPool(bank, testId);
    return sumValues(pool.map((question) => getFreshProbability(question, time))) / pool.length;
  }

  /** Knowledge from before the study period is never forgotten. */
  function addPriorKnowledge(question) {
    facts.get(question).knownUntil = Infinity;
  }

  function readExplanation(question, time) {
    const fact = facts.get(question);
    if (time < fact.knownUntil) {
      // The spacing effect: a review after minutes adds almost nothing.
      const spacing = 1 - Math.exp(-(time - fact.shownAt) / millisecondsInDay);
      const gain = 1 + (traits.reviewGain - 1) * spacing;
      fact.knownUntil = time + (fact.knownUntil - time) * gain;
    } else if (random.nextFloat() < traits.learningRate) {
      fact.knownUntil = time + drawLifetimeMs(traits.factHalfLifeDays * millisecondsInDay, random);
    }
    if (random.nextFloat() < traits.wordingRate) {
      const lifetimeMs = drawLifetimeMs(traits.wordingHalfLifeDays * millisecondsInDay, random);
      fact.wordingKnownUntil = Math.max(fact.wordingKnownUntil, time + lifetimeMs);
    }
    fact.shownAt = time;
  }

  return { getFreshProbability, getBankProbability, getTrueScore, addPriorKnowledge, readExplanation };
}

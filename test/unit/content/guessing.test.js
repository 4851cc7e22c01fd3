import { listScopeQuestions, TEST_IDS } from '../../../study/bank';
import { sumValues } from '../../../utils/collections';
import { bank } from '../../support/bank';

const MAX_POINTS_FROM_CHANCE = 5;
const ABSOLUTE_WORD_PATTERN = /\b(always|never|only)\b/i;

function selectAllOptions(options) {
  return options;
}

function selectLongestOptions(options) {
  return options.filter((option) => options.every((other) => other.length <= option.length));
}

function selectShortestOptions(options) {
  return options.filter((option) => options.every((other) => other.length >= option.length));
}

function selectOptionsWithoutAbsolutes(options) {
  const candidates = options.filter((option) => !ABSOLUTE_WORD_PATTERN.test(option));
  return candidates.length > 0 ? candidates : options;
}

/** Returns the expected score, in percent, of a uniform random choice among the options from `selectCandidates`. */
function computeExpectedScore(questions, selectCandidates) {
  const probabilities = questions.map(({ options, correctIndex }) => {
    const candidates = selectCandidates(options);
    return candidates.includes(options[correctIndex]) ? 1 / candidates.length : 0;
  });
  return (100 * sumValues(probabilities)) / questions.length;
}

describe.each(TEST_IDS)('guessing in test %s', (testId) => {
  const questions = listScopeQuestions(bank, testId);
  const chanceScore = computeExpectedScore(questions, selectAllOptions);

  test.each([
    ['the longest option', selectLongestOptions],
    ['the shortest option', selectShortestOptions],
    ['an option without always, never or only', selectOptionsWithoutAbsolutes],
  ])(`choosing %s scores within ${MAX_POINTS_FROM_CHANCE} points of chance`, (_strategyName, selectCandidates) => {
    const strategyScore = computeExpectedScore(questions, selectCandidates);

    expect(Math.abs(strategyScore - chanceScore)).toBeLessThanOrEqual(MAX_POINTS_FROM_CHANCE);
  });
});

/** Each summary formats one table cell from trial outcomes. A figure that misses its target is marked MISSED. */
import { countMatches, sumValues } from '../../utils/collections';

const MIN_PASS_RATE = 0.95;
const MAX_FALSE_READY_RATE = 0.05;
const MIN_TRUE_READY_RATE = 0.9;
const MIN_SPEEDUP_OVER_SHUFFLED = 2;

const formatPercent = (share) => `${(100 * share).toFixed(1)}%`;
const markTarget = (text, isMet) => (isMet ? text : `${text} MISSED`);
const getMean = (outcomes, field) => sumValues(outcomes.map((outcome) => Number(outcome[field]))) / outcomes.length;
const listReady = (outcomes) => outcomes.filter(({ isReady }) => isReady);

export function summarizePassRate(outcomes) {
  const ready = listReady(outcomes);
  const passRate = getMean(ready, 'passRate');
  return markTarget(`${formatPercent(passRate)} (${ready.length} of ${outcomes.length})`, passRate >= MIN_PASS_RATE);
}

export function summarizeReadyRate(outcomes) {
  return `${formatPercent(getMean(outcomes, 'isReady'))} of ${outcomes.length}`;
}

export function summarizeFalseReadyRate(outcomes) {
  return markTarget(summarizeReadyRate(outcomes), getMean(outcomes, 'isReady') < MAX_FALSE_READY_RATE);
}

export function summarizeTrueReadyRate(outcomes) {
  return markTarget(summarizeReadyRate(outcomes), getMean(outcomes, 'isReady') >= MIN_TRUE_READY_RATE);
}

export function summarizeFirstReady(outcomes) {
  const ready = listReady(outcomes);
  const day = getMean(ready, 'day').toFixed(1);
  return `${summarizeReadyRate(outcomes)}, day ${day}, true ${formatPercent(getMean(ready, 'trueScore'))}`;
}

export function summarizeRangeErrors(outcomes) {
  const readings = outcomes.flat();
  const belowCount = countMatches(readings, ({ truePercent, scoreRange }) => truePercent < scoreRange.low);
  const aboveCount = countMatches(readings, ({ truePercent, scoreRange }) => truePercent > scoreRange.high);
  return `${formatPercent(belowCount / readings.length)} / ${formatPercent(aboveCount / readings.length)}`;
}

/** An unfinished learner counts with the answers given so far, which understates the mean. */
export function summarizeAnswerCount(outcomes) {
  const unfinishedCount = countMatches(outcomes, ({ isFinished }) => !isFinished);
  const note = unfinishedCount > 0 ? `, ${unfinishedCount} unfinished` : '';
  return `${Math.round(getMean(outcomes, 'answerCount'))} (n=${outcomes.length}${note})`;
}

function summarizeSpeedup(baselineOutcomes, studyNextOutcomes, meetsTarget) {
  const speedup = getMean(baselineOutcomes, 'answerCount') / getMean(studyNextOutcomes, 'answerCount');
  return markTarget(speedup.toFixed(2), meetsTarget(speedup));
}

export function summarizeSpeedupOverShuffled(baselineOutcomes, studyNextOutcomes) {
  return summarizeSpeedup(baselineOutcomes, studyNextOutcomes, (speedup) => speedup >= MIN_SPEEDUP_OVER_SHUFFLED);
}

export function summarizeSpeedupOverFilters(baselineOutcomes, studyNextOutcomes) {
  return summarizeSpeedup(baselineOutcomes, studyNextOutcomes, (speedup) => speedup > 1);
}

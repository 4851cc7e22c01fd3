/** A cohort is a trial, a population and a study method. A table row summarizes cohorts, one column per scope. */
import { TEST_IDS } from '../../study/bank';
import {
  followAdvice,
  followStudyNext,
  practiceShuffled,
  practiceUnanswered,
  practiceUnansweredThenMissed,
  repeatFirstMisses,
  retryMissesAtOnce,
  retryMissesHoursLater,
  takeExams,
} from './studyMethods';
import * as summaries from './summaries';
import { MAX_DAY_COUNT, recordScoreRanges, studyUntilAllSeen, studyUntilGoal, studyUntilReady } from './trials';

const STUDY_DAY_COUNT = 12;

/** A population overrides trait ranges. A `learningRate` of 0 fixes the true score, but wording is still recalled. */
const FIXED_SPREAD = { trueScore: [0.6, 0.99], learningRate: [0, 0] };
const FIXED_AT_75 = { trueScore: [0.75, 0.75], learningRate: [0, 0] };
const FIXED_AT_95 = { trueScore: [0.95, 0.95], learningRate: [0, 0] };
const LEARNING_SPREAD = { trueScore: [0.6, 0.99] };
const BEGINNERS = { knownShare: [0.3, 0.7] };
const LONG_SESSIONS = { answersPerSession: [50, 70] };
const STRONG_WORDING_RECALL = { wordingRate: [0.35, 0.5], wordingHalfLifeDays: [8, 30] };

/** Learners per test. General Knowledge has fewer, because its trials take longer to run. */
const LARGE_SAMPLE = { GK: 80, AB: 300, CV: 300 };
const MEDIUM_SAMPLE = { GK: 50, AB: 120, CV: 120 };
const SMALL_SAMPLE = { GK: 12, AB: 25, CV: 25 };
const STRESS_SAMPLE = { GK: 25, AB: 120, CV: 120 };
const EFFICIENCY_SAMPLE = { 'GK+AB+CV': 40, GK: 80, AB: 200, CV: 200 };

const ONE_PASS = { studyMethod: practiceUnanswered, dayCount: MAX_DAY_COUNT, sampleSizes: LARGE_SAMPLE };
const RETRY_AT_ONCE = { ...ONE_PASS, studyMethod: retryMissesAtOnce };
const RETRY_LATER = { ...ONE_PASS, studyMethod: retryMissesHoursLater, sampleSizes: MEDIUM_SAMPLE };
const STUDY_NEXT = { studyMethod: followStudyNext, dayCount: STUDY_DAY_COUNT, sampleSizes: MEDIUM_SAMPLE };
const EXAMS = { ...STUDY_NEXT, studyMethod: takeExams };
const ADVICE = { ...STUDY_NEXT, studyMethod: followAdvice };
const UNTIL_READY = { dayCount: MAX_DAY_COUNT, sampleSizes: SMALL_SAMPLE };

/** Returns one row per `[label, population, settings]` entry of `cases`. */
function createRows(trial, summarize, cases) {
  return cases.map(([label, population, settings]) => ({
    label,
    summarize,
    cohorts: [{ trial, population, ...settings }],
  }));
}

function createEfficiencyRows() {
  const [studyNext, shuffled, filters] = [followStudyNext, practiceShuffled, practiceUnansweredThenMissed].map(
    (studyMethod) => ({ trial: studyUntilGoal, population: BEGINNERS, studyMethod, sampleSizes: EFFICIENCY_SAMPLE }),
  );
  return [
    { label: 'Study next', summarize: summaries.summarizeAnswerCount, cohorts: [studyNext] },
    { label: 'Shuffled', summarize: summaries.summarizeAnswerCount, cohorts: [shuffled] },
    { label: 'Unanswered, then Missed', summarize: summaries.summarizeAnswerCount, cohorts: [filters] },
    {
      label: 'Shuffled / Study next (target: 2 or more)',
      summarize: summaries.summarizeSpeedupOverShuffled,
      cohorts: [shuffled, studyNext],
    },
    {
      label: 'Unanswered, then Missed / Study next (target: over 1)',
      summarize: summaries.summarizeSpeedupOverFilters,
      cohorts: [filters, studyNext],
    },
  ];
}

export const EXPERIMENTS = [
  {
    title: 'True 60% to 99%: pass rate a day after first shown Ready (learners ever shown Ready). Target: 95% or more',
    scopes: TEST_IDS,
    rows: createRows(studyUntilReady, summaries.summarizePassRate, [
      ['One pass', FIXED_SPREAD, ONE_PASS],
      ['Misses retried at once', FIXED_SPREAD, RETRY_AT_ONCE],
      ['Misses retried hours later', FIXED_SPREAD, RETRY_LATER],
      ['Exams for 12 days', FIXED_SPREAD, EXAMS],
      ['Study next for 12 days', FIXED_SPREAD, STUDY_NEXT],
      ['Study next for 12 days, learning', LEARNING_SPREAD, STUDY_NEXT],
      [
        'Study next for 12 days, long sessions',
        { ...FIXED_SPREAD, ...LONG_SESSIONS },
        { ...STUDY_NEXT, sampleSizes: STRESS_SAMPLE },
      ],
    ]),
  },
  {
    title: 'True 75%: ever shown Ready. Target: under 5%',
    scopes: TEST_IDS,
    rows: createRows(studyUntilReady, summaries.summarizeFalseReadyRate, [
      ['One pass', FIXED_AT_75, ONE_PASS],
      ['Misses retried at once', FIXED_AT_75, RETRY_AT_ONCE],
      ['Misses retried hours later', FIXED_AT_75, RETRY_LATER],
      ['Exams for 12 days', FIXED_AT_75, EXAMS],
      ['Study next for 12 days', FIXED_AT_75, STUDY_NEXT],
    ]),
  },
  {
    title: 'True 95%: Ready at the moment that every question has been answered. Target: 90% or more',
    scopes: TEST_IDS,
    rows: createRows(studyUntilAllSeen, summaries.summarizeTrueReadyRate, [
      ['One pass', FIXED_AT_95, ONE_PASS],
      ['Misses retried at once', FIXED_AT_95, RETRY_AT_ONCE],
      ['Study next', FIXED_AT_95, STUDY_NEXT],
    ]),
  },
  {
    title: 'Beginners: mean answers to a true 90% in each chosen test',
    scopes: ['GK+AB+CV', ...TEST_IDS],
    rows: createEfficiencyRows(),
  },
  {
    title: 'Beginners: share that reach Ready, with the mean day and true score',
    scopes: TEST_IDS,
    rows: createRows(studyUntilReady, summaries.summarizeFirstReady, [
      ['Study next, short sessions', BEGINNERS, { ...STUDY_NEXT, ...UNTIL_READY }],
      ['Study next, long sessions', { ...BEGINNERS, ...LONG_SESSIONS }, { ...STUDY_NEXT, ...UNTIL_READY }],
      ['Advice, short sessions', BEGINNERS, { ...ADVICE, ...UNTIL_READY }],
      ['Advice, long sessions', { ...BEGINNERS, ...LONG_SESSIONS }, { ...ADVICE, ...UNTIL_READY }],
    ]),
  },
  {
    title: 'Study next for 12 days: readings with the true score below / above the range',
    scopes: TEST_IDS,
    rows: createRows(recordScoreRanges, summaries.summarizeRangeErrors, [
      ['Beginners', BEGINNERS, { ...STUDY_NEXT, sampleSizes: SMALL_SAMPLE }],
      ['True 60% to 99%', FIXED_SPREAD, { ...STUDY_NEXT, sampleSizes: SMALL_SAMPLE }],
    ]),
  },
  {
    title: 'Stress cases, true 75% for 12 days: ever shown Ready',
    scopes: TEST_IDS,
    rows: createRows(studyUntilReady, summaries.summarizeFalseReadyRate, [
      ['Study next, long sessions', { ...FIXED_AT_75, ...LONG_SESSIONS }, STUDY_NEXT],
      ['Advice, long sessions', { ...FIXED_AT_75, ...LONG_SESSIONS }, { ...ADVICE, sampleSizes: STRESS_SAMPLE }],
      [
        'First misses repeated, long sessions',
        { ...FIXED_AT_75, ...LONG_SESSIONS },
        { ...STUDY_NEXT, studyMethod: repeatFirstMisses, sampleSizes: STRESS_SAMPLE },
      ],
      [
        'Study next, wording retained like facts',
        { ...FIXED_AT_75, ...STRONG_WORDING_RECALL },
        { ...STUDY_NEXT, sampleSizes: STRESS_SAMPLE },
      ],
    ]),
  },
];

/** Returns each distinct pair of cohort and scope, in the same order in every process. */
export function listJobs() {
  return EXPERIMENTS.flatMap(({ rows, scopes }) => {
    const cohorts = new Set(rows.flatMap((row) => row.cohorts));
    return [...cohorts].flatMap((cohort) => scopes.map((scope) => ({ cohort, scope })));
  });
}

import * as v from 'valibot';

import { countMatches } from '../utils/collections';
import type { RandomSource } from '../utils/random';
import { type Bank, TEST_IDS } from './bank';
import { daySchema } from './day';

export const QUESTION_FILTERS = ['all', 'unanswered', 'missed', 'bookmarked'] as const;
export const CARD_RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export const DAILY_GOALS = [10, 20, 50] as const;
const DEFAULT_DAILY_GOAL = 20;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestampSchema = v.pipe(
  v.string(),
  // Engines agree only on the ISO form, and a backup moves between them.
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const testIdSchema = v.picklist(TEST_IDS);

const attemptSchema = v.object({
  id: v.string(),
  questionId: v.string(),
  /** Index into the bank's options, whatever order they were displayed in. */
  chosenIndex: countSchema,
  correct: v.boolean(),
  context: v.picklist(['practice', 'exam']),
  sessionId: v.string(),
  answeredAt: timestampSchema,
  /** True when the answer was given unassisted and hours after the previous one. Only these can raise readiness. */
  isEvidence: v.boolean(),
});

/** Fields shared by practice sets and exams. The three arrays are parallel. */
const sessionEntries = {
  id: v.string(),
  /** Creation order, independent of the device clock. */
  sequence: countSchema,
  questionIds: v.array(v.string()),
  /** Bank option indexes in display order, one digit each: "201". */
  optionOrders: v.array(v.string()),
  /** The bank index of each chosen option. */
  answers: v.array(v.nullable(countSchema)),
  currentIndex: countSchema,
  startedAt: timestampSchema,
};

export type QuestionSession = v.InferOutput<v.ObjectSchema<typeof sessionEntries, undefined>>;

function hasParallelArrays({ questionIds, optionOrders, answers, currentIndex }: QuestionSession): boolean {
  const { length } = questionIds;
  return optionOrders.length === length && answers.length === length && currentIndex < length;
}

const studyNextReasonSchema = v.object({
  /** The test that supplies the most questions. */
  testId: testIdSchema,
  unseenCount: countSchema,
  missedCount: countSchema,
  recheckCount: countSchema,
});

const practiceSetSchema = v.pipe(
  v.object({
    ...sessionEntries,
    topicId: v.nullable(v.string()),
    filter: v.picklist(QUESTION_FILTERS),
    studyNextReason: v.nullable(studyNextReasonSchema),
    /** Questions whose answer the learner may have seen first, in a definition or a search result. */
    assistedQuestionIds: v.array(v.string()),
    status: v.picklist(['active', 'done']),
    xpEarned: countSchema,
    finishedAt: v.nullable(timestampSchema),
  }),
  v.check((set) => hasParallelArrays(set)),
);

const examSessionSchema = v.pipe(
  v.object({
    ...sessionEntries,
    testId: testIdSchema,
    flagged: v.array(v.boolean()),
    elapsedMs: countSchema,
    status: v.picklist(['in_progress', 'submitted']),
    correctCount: countSchema,
    percent: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
    passed: v.boolean(),
    submittedAt: v.nullable(timestampSchema),
  }),
  v.check((exam) => hasParallelArrays(exam) && exam.flagged.length === exam.questionIds.length),
);

const bookmarkSchema = v.object({ questionId: v.string(), createdAt: timestampSchema });

/** About 100 years. The bound keeps every due date a valid calendar date. */
export const MAX_INTERVAL_DAYS = 36_500;

const cardStateSchema = v.object({
  cardId: v.string(),
  ease: v.pipe(v.number(), v.finite(), v.minValue(1)),
  intervalDays: v.pipe(countSchema, v.maxValue(MAX_INTERVAL_DAYS)),
  repetitions: countSchema,
  dueDate: daySchema,
  lapses: countSchema,
  lastReviewedAt: v.nullable(timestampSchema),
  lastRating: v.nullable(v.picklist(CARD_RATINGS)),
  isNew: v.boolean(),
});

const dayActivitySchema = v.object({
  date: daySchema,
  /** Practice answers plus the answers of exams submitted on this date. */
  questionsAnswered: countSchema,
  practiceAnswered: countSchema,
  cardsReviewed: countSchema,
  xp: countSchema,
  /** False on a date whose only XP came from submitting a blank exam. */
  isActive: v.boolean(),
  goalBonusPaid: v.boolean(),
});

const profileSchema = v.object({
  xpTotal: countSchema,
  currentStreak: countSchema,
  bestStreak: countSchema,
  lastActiveDate: v.nullable(daySchema),
  newCardsToday: countSchema,
  newCardsDate: v.nullable(daySchema),
});

const badgeAwardSchema = v.object({ badgeId: v.string(), earnedAt: timestampSchema, celebrated: v.boolean() });

const settingsSchema = v.object({
  disclaimerAck: v.boolean(),
  dailyGoal: v.picklist(DAILY_GOALS),
  sound: v.boolean(),
  contentVersion: v.string(),
  testIds: v.pipe(v.array(testIdSchema), v.minLength(1), v.maxLength(TEST_IDS.length)),
  testDate: v.nullable(daySchema),
  installHintDismissed: v.boolean(),
});

/** Rules look a record up by its key and save it under its `idField`, so the two must agree. */
function createCollectionSchema<Schema extends v.GenericSchema>(
  recordSchema: Schema,
  idField: keyof v.InferOutput<Schema>,
) {
  return v.pipe(
    v.record(v.string(), recordSchema),
    v.check((records) => Object.entries(records).every(([id, record]) => record[idField] === id)),
  );
}

function hasAtMostOneWithStatus(sessions: Record<string, { status: string }>, status: string): boolean {
  return countMatches(Object.values(sessions), (session) => session.status === status) <= 1;
}

/** One entry per stored collection. Each collection is a plain object, so one shallow diff serves them all. */
export const learnerSchema = v.object({
  profile: profileSchema,
  settings: settingsSchema,
  /** By question id, in write order. */
  attempts: v.record(v.string(), v.pipe(v.array(attemptSchema), v.minLength(1))),
  practiceSets: v.pipe(
    createCollectionSchema(practiceSetSchema, 'id'),
    v.check((sets) => hasAtMostOneWithStatus(sets, 'active')),
  ),
  bookmarks: createCollectionSchema(bookmarkSchema, 'questionId'),
  /** A card without an entry is new. */
  cardStates: createCollectionSchema(cardStateSchema, 'cardId'),
  examSessions: v.pipe(
    createCollectionSchema(examSessionSchema, 'id'),
    v.check((exams) => hasAtMostOneWithStatus(exams, 'in_progress')),
  ),
  dayActivity: createCollectionSchema(dayActivitySchema, 'date'),
  badgeAwards: createCollectionSchema(badgeAwardSchema, 'badgeId'),
});

export type Learner = v.InferOutput<typeof learnerSchema>;
export type Attempt = v.InferOutput<typeof attemptSchema>;
export type AttemptsByQuestion = Learner['attempts'];
export type PracticeSet = v.InferOutput<typeof practiceSetSchema>;
export type StudyNextReason = v.InferOutput<typeof studyNextReasonSchema>;
export type ExamSession = v.InferOutput<typeof examSessionSchema>;
export type CardState = v.InferOutput<typeof cardStateSchema>;
export type DayActivity = v.InferOutput<typeof dayActivitySchema>;
export type Profile = v.InferOutput<typeof profileSchema>;
export type BadgeAward = v.InferOutput<typeof badgeAwardSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type QuestionFilter = (typeof QUESTION_FILTERS)[number];
export type CardRating = (typeof CARD_RATINGS)[number];

/** The inputs of a rule other than the learner. Rules read no clock or random generator themselves. */
export type RuleContext = { bank: Bank; now: Date; random: RandomSource };

export function createEmptyLearner(): Learner {
  return {
    profile: {
      xpTotal: 0,
      currentStreak: 0,
      bestStreak: 0,
      lastActiveDate: null,
      newCardsToday: 0,
      newCardsDate: null,
    },
    settings: {
      disclaimerAck: false,
      dailyGoal: DEFAULT_DAILY_GOAL,
      sound: true,
      contentVersion: '',
      testIds: [...TEST_IDS],
      testDate: null,
      installHintDismissed: false,
    },
    attempts: {},
    practiceSets: {},
    bookmarks: {},
    cardStates: {},
    examSessions: {},
    dayActivity: {},
    badgeAwards: {},
  };
}

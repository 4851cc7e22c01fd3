import { type Day, shiftDay, toDay } from './day';
import { type CardRating, type CardState, MAX_INTERVAL_DAYS } from './learner';

const RATING_QUALITY: Record<CardRating, number> = { again: 1, hard: 3, good: 4, easy: 5 };
const PASSING_QUALITY = 3;
const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 6;
const EASY_MULTIPLIER = 1.3;

export function createCardState(cardId: string, today: Day): CardState {
  return {
    cardId,
    ease: INITIAL_EASE,
    intervalDays: 0,
    repetitions: 0,
    dueDate: today,
    lapses: 0,
    lastReviewedAt: null,
    lastRating: null,
    isNew: true,
  };
}

function isLapse(rating: CardRating): boolean {
  return RATING_QUALITY[rating] < PASSING_QUALITY;
}

/** Multiplies in hundredths: as floats, 25 * 2.3 is 57.4999... and would round down. */
function scaleInterval(intervalDays: number, factor: number): number {
  return Math.min(MAX_INTERVAL_DAYS, Math.round((intervalDays * Math.round(factor * 100)) / 100));
}

function getStepDays({ repetitions, intervalDays, ease }: CardState): number {
  if (repetitions === 0) return FIRST_INTERVAL_DAYS;
  if (repetitions === 1) return SECOND_INTERVAL_DAYS;
  return scaleInterval(intervalDays, ease);
}

/** Returns the interval that `rating` gives. The rating buttons and `applyRating` both use it. */
export function getNextIntervalDays(state: CardState, rating: CardRating): number {
  if (isLapse(rating)) return FIRST_INTERVAL_DAYS;
  const stepDays = getStepDays(state);
  return rating === 'easy' ? scaleInterval(stepDays, EASY_MULTIPLIER) : stepDays;
}

/** The SM-2 ease formula. Every step is a multiple of 0.02, so rounding removes only float error. */
function getNextEase(ease: number, rating: CardRating): number {
  const qualityGap = 5 - RATING_QUALITY[rating];
  const nextEase = ease + 0.1 - qualityGap * (0.08 + qualityGap * 0.02);
  return Math.max(MIN_EASE, Math.round(nextEase * 100) / 100);
}

export function applyRating(state: CardState, rating: CardRating, now: Date): CardState {
  const intervalDays = getNextIntervalDays(state, rating);
  return {
    cardId: state.cardId,
    ease: getNextEase(state.ease, rating),
    intervalDays,
    repetitions: isLapse(rating) ? 0 : state.repetitions + 1,
    dueDate: shiftDay(toDay(now), intervalDays),
    lapses: isLapse(rating) ? state.lapses + 1 : state.lapses,
    lastReviewedAt: now.toISOString(),
    lastRating: rating,
    isNew: false,
  };
}

/** Pulls back a due date that a wrong future clock produced. One day of tolerance allows for time zone changes. */
export function repairDueDate(state: CardState, today: Day): CardState {
  if (state.dueDate <= today || state.dueDate <= shiftDay(today, state.intervalDays + 1)) return state;
  return { ...state, dueDate: shiftDay(today, state.intervalDays) };
}

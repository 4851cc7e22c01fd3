import { mapValues } from '../utils/collections';
import { pruneAttemptHistory } from './attempts';
import { applyContentUpdate } from './contentUpdate';
import { repairDueDates } from './deck';
import { findOpenExam, RETAINED_EXAM_COUNT } from './exam';
import type { Learner, RuleContext } from './learner';
import { RETAINED_SET_COUNT } from './practice';
import { keepNewestSessions } from './session';

/** Aligns a learner read from storage or a backup with the bundled content and the current date. */
export function reconcileLearner(learner: Learner, context: RuleContext): Learner {
  return repairDueDates(applyContentUpdate(learner, context), context);
}

/** Replaces all progress and settings with `backup`, within the retention limits that bound the stored size. */
export function restoreLearner(_current: Learner, context: RuleContext, backup: Learner): Learner {
  const openExamCount = findOpenExam(backup) ? 1 : 0;
  const bounded: Learner = {
    ...backup,
    settings: { ...backup.settings, disclaimerAck: true },
    attempts: mapValues(backup.attempts, pruneAttemptHistory),
    practiceSets: keepNewestSessions(Object.values(backup.practiceSets), RETAINED_SET_COUNT),
    examSessions: keepNewestSessions(Object.values(backup.examSessions), RETAINED_EXAM_COUNT + openExamCount),
  };
  return reconcileLearner(bounded, context);
}

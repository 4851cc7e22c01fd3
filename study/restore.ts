import { applyContentUpdate } from './contentUpdate';
import { repairDueDates } from './deck';
import type { Learner, RuleContext } from './learner';

/** Aligns a learner read from storage or a backup with the bundled content and the current date. */
export function reconcileLearner(learner: Learner, context: RuleContext): Learner {
  return repairDueDates(applyContentUpdate(learner, context), context);
}

/** Replaces all progress and settings with `backup`, except the install hint, which is about this device's storage. */
export function restoreLearner(current: Learner, context: RuleContext, backup: Learner): Learner {
  const settings = { ...backup.settings, installHintDismissed: current.settings.installHintDismissed };
  return reconcileLearner({ ...backup, settings }, context);
}

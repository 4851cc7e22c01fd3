import { useEffect, useState } from 'react';

import { listUncelebratedBadges, markBadgesCelebrated } from '../study/badges';
import type { BadgeDef } from '../study/bank';
import { useAppContext } from './useAppContext';

/** Returns the badges that were uncelebrated on mount, and marks them celebrated. */
export function useNewBadges(): BadgeDef[] {
  const { bank, learnerStore } = useAppContext();
  const [badges] = useState(() => listUncelebratedBadges(learnerStore.getState().learner, bank));

  useEffect(() => {
    learnerStore.getState().dispatch(markBadgesCelebrated);
  }, [learnerStore]);

  return badges;
}

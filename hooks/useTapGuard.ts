import { useLayoutEffect, useRef } from 'react';

import { TAP_GUARD_MS } from '../constants/tokens';
import { useServices } from './useAppContext';

/**
 * Returns a predicate that is true for TAP_GUARD_MS after mount and after each change of `contentKey`.
 * Handlers check it so that the second tap of a double tap does not act on content the learner has not seen.
 */
export function useTapGuard(contentKey: unknown): () => boolean {
  const { clock } = useServices();
  const shownAtMs = useRef(0);

  useLayoutEffect(() => {
    shownAtMs.current = clock.getMonotonicMs();
  }, [clock, contentKey]);

  return () => clock.getMonotonicMs() - shownAtMs.current < TAP_GUARD_MS;
}

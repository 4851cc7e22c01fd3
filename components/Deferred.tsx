import { type ReactNode, useDeferredValue } from 'react';

/** Mounts content that starts below the fold in a later, interruptible render, so that the visible part paints first. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}

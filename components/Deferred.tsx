import { type ReactNode, useDeferredValue } from 'react';

/** Mounts secondary content in a later, interruptible render, so that the top of the screen paints first. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}

type DeferredTailProps = { firstPaintCount: number; children: ReactNode[] };

/** Renders the first `firstPaintCount` children at once and defers the rest. */
export function DeferredTail({ firstPaintCount, children }: DeferredTailProps) {
  return (
    <>
      {children.slice(0, firstPaintCount)}
      <Deferred>{children.slice(firstPaintCount)}</Deferred>
    </>
  );
}

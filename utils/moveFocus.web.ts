import type { Text, View } from 'react-native';

/** Moves keyboard and screen reader focus to `target`. */
export function moveFocus(target: View | Text | null): void {
  if (!(target instanceof HTMLElement)) return;
  if (!target.hasAttribute('tabindex')) {
    // Text is not a control: it takes focus from code only, and shows no focus ring.
    target.tabIndex = -1;
    target.style.outline = 'none';
  }
  target.focus({ preventScroll: true });
}

/** Moves focus to `target` only if the focused control has been disabled or removed. */
export function recoverFocus(target: View | Text | null): void {
  if (document.activeElement?.matches('body, :disabled')) moveFocus(target);
}

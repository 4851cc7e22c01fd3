import { AccessibilityInfo, type Text, type View } from 'react-native';

/** Moves screen reader focus to `target`. */
export function moveFocus(target: View | Text | null): void {
  if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

/** Does nothing on a phone, where screen readers stay on a disabled control and recover from a removed one. */
export function recoverFocus(_target: View | Text | null): void {}

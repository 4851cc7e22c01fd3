import { AccessibilityInfo, type Text, type View } from 'react-native';

/** Moves screen reader focus to `target`. */
export function moveFocus(target: View | Text | null): void {
  if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

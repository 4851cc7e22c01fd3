import { AccessibilityInfo } from 'react-native';

let isReduced = true;

/** Call once at start-up. The setting can only be read asynchronously, and an animation needs it in its first frame. */
export function watchReducedMotion(): void {
  const setReduced = (value: boolean) => {
    isReduced = value;
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
}

export function isMotionReduced(): boolean {
  return isReduced;
}

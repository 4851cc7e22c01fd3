import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, Text } from 'react-native';

import { SPACE } from '../constants/tokens';
import { moveFocus } from '../utils/moveFocus';
import { isMotionReduced } from '../utils/reducedMotion';

/** The largest share of the viewport that stays with the marked options when the explanation scrolls in. */
const MAX_OPTIONS_VIEWPORT_SHARE = 0.68;

/** Returns to the top and focuses the stem for each new `questionId`, and scrolls the explanation into view. */
export function useQuestionScroll(questionId: string) {
  const scrollRef = useRef<ScrollView>(null);
  const stemRef = useRef<Text>(null);
  const viewportHeight = useRef(0);
  const optionsHeight = useRef(0);
  const explanationLayout = useRef<LayoutRectangle>(null);

  useEffect(() => {
    explanationLayout.current = null;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    moveFocus(stemRef.current);
  }, [questionId]);

  /** Runs after each measurement, because a resumed question reports its three layouts in no fixed order. */
  function scrollToExplanation(): void {
    if (!explanationLayout.current) return;
    const { y: top, height } = explanationLayout.current;
    const y = Math.min(
      top - Math.min(optionsHeight.current, viewportHeight.current * MAX_OPTIONS_VIEWPORT_SHARE),
      top + height + SPACE.md - viewportHeight.current,
    );
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced() });
  }

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
    scrollToExplanation();
  }

  function measureOptions({ nativeEvent }: LayoutChangeEvent): void {
    optionsHeight.current = nativeEvent.layout.height + 2 * SPACE.md;
    scrollToExplanation();
  }

  function revealExplanation({ nativeEvent }: LayoutChangeEvent): void {
    explanationLayout.current = nativeEvent.layout;
    scrollToExplanation();
  }

  return { scrollRef, stemRef, measureViewport, measureOptions, revealExplanation };
}

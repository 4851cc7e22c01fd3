import { useEffect, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, type Text } from 'react-native';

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

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    moveFocus(stemRef.current);
  }, [questionId]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
  }

  function measureOptions({ nativeEvent }: LayoutChangeEvent): void {
    optionsHeight.current = nativeEvent.layout.height + 2 * SPACE.md;
  }

  function revealExplanation({ nativeEvent }: LayoutChangeEvent): void {
    const { y: top, height } = nativeEvent.layout;
    const y = Math.min(
      top - Math.min(optionsHeight.current, viewportHeight.current * MAX_OPTIONS_VIEWPORT_SHARE),
      top + height + SPACE.md - viewportHeight.current,
    );
    if (y > 0) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced() });
  }

  return { scrollRef, stemRef, measureViewport, measureOptions, revealExplanation };
}

import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const MIN_WIDE_WIDTH = 560;
const MIN_REGULAR_HEIGHT = 480;
const MIN_TALL_HEIGHT = 760;

/** The window width, divided by the font scale, below which a long word no longer fits beside an icon. */
const MIN_REGULAR_TEXT_WIDTH = 240;

export type WindowLayout = {
  /** A tablet, a desktop or a phone in landscape. */
  isWide: boolean;
  isTall: boolean;
  isPhoneLandscape: boolean;
  /** The text is large for the window's width, so decoration gives up its space. */
  hasLargeText: boolean;
};

export const WindowLayoutContext = createContext<WindowLayout>({
  isWide: false,
  isTall: false,
  isPhoneLandscape: false,
  hasLargeText: false,
});

/** Subscribes to the window's size and font scale. Inside a PageFrame, use the cheaper `useWindowLayout`. */
export function useMeasuredWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  const isTall = height >= MIN_TALL_HEIGHT;
  const isPhoneLandscape = isWide && height < MIN_REGULAR_HEIGHT;
  const hasLargeText = width / useFontScale() < MIN_REGULAR_TEXT_WIDTH;
  return useMemo(
    () => ({ isWide, isTall, isPhoneLandscape, hasLargeText }),
    [isWide, isTall, isPhoneLandscape, hasLargeText],
  );
}

/** Returns the layout that the enclosing PageFrame measured. */
export function useWindowLayout(): WindowLayout {
  return useContext(WindowLayoutContext);
}

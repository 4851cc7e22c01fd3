import type { ReactNode, Ref } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, type Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOCUS_RING_OFFSET, RADIUS, SIZE, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { BottomFooter, SideFooter } from './PageFooter';
import { Typography } from './Typography';
import { useMeasuredWindowLayout, WindowLayoutContext } from './windowLayout';

export type PageFrameProps = {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pinned between the band and the scrolling content. */
  alert?: ReactNode;
  /** Continues the band at full width, in place of the sheet's rounded corners. */
  banner?: { color: string; content: ReactNode };
  /** Pinned within thumb reach: under the content, or beside it on a phone in landscape. */
  footer?: ReactNode;
  /** Takes the page out of a browser's tab order while the drawer is open over it. */
  isCovered?: boolean;
  titleRef?: Ref<Text>;
  scrollRef?: Ref<ScrollView>;
  onScrollLayout?: (event: LayoutChangeEvent) => void;
  children?: ReactNode;
};

export function PageFrame({
  title,
  leading,
  trailing,
  alert,
  banner,
  footer,
  isCovered,
  titleRef,
  scrollRef,
  onScrollLayout,
  children,
}: PageFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layout = useMeasuredWindowLayout();
  const { isPhoneLandscape, hasLargeText } = layout;
  const hasSideFooter = isPhoneLandscape && Boolean(footer);
  const hasBottomFooter = !isPhoneLandscape && Boolean(footer);
  const contentInsets = {
    paddingLeft: insets.left,
    paddingRight: hasSideFooter ? 0 : insets.right,
    paddingBottom: hasBottomFooter ? 0 : insets.bottom,
  };
  const contentStyle = [
    styles.column,
    styles.content,
    hasLargeText && styles.largeTextContent,
    hasSideFooter && styles.contentBesideFooter,
  ];

  return (
    <WindowLayoutContext value={layout}>
      <View
        role="main"
        style={[styles.page, banner && { backgroundColor: banner.color }, { paddingTop: insets.top }]}
        {...(Platform.OS === 'web' && { inert: isCovered })}
      >
        <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
          <View style={[styles.band, !isPhoneLandscape && [styles.column, styles.paddedBand]]}>
            <View style={[styles.leading, !hasLargeText && styles.equalSide]}>{leading}</View>
            <Typography ref={titleRef} variant="title" tone="onFill" headingLevel={1} isCentered={!hasLargeText}>
              {title}
            </Typography>
            <View style={[styles.trailing, !hasLargeText && styles.equalSide]}>{trailing}</View>
          </View>
        </View>
        <View style={[styles.sheet, !banner && styles.roundedSheet, hasSideFooter && styles.splitSheet]}>
          {!hasSideFooter && alert}
          <ScrollView
            ref={scrollRef}
            onLayout={onScrollLayout}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            // Edge-to-edge Android does not resize for the keyboard, which would cover the end of the content.
            keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
            style={styles.scroll}
            contentContainerStyle={styles.scrollContent}
          >
            {banner?.content}
            <View style={[styles.scrollContent, contentInsets]}>
              <View style={contentStyle}>{children}</View>
            </View>
          </ScrollView>
          {hasBottomFooter && <BottomFooter>{footer}</BottomFooter>}
          {hasSideFooter && (
            <SideFooter>
              {alert}
              {footer}
            </SideFooter>
          )}
        </View>
      </View>
    </WindowLayoutContext>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.band },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  band: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  paddedBand: { paddingVertical: SPACE.sm },
  leading: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, alignItems: 'flex-start' },
  trailing: { flexGrow: 1, alignItems: 'flex-end' },
  equalSide: { flexGrow: 1, flexBasis: 0, minWidth: SIZE.touchTarget },
  sheet: { flex: 1, backgroundColor: palette.sheet },
  roundedSheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, overflow: 'hidden' },
  splitSheet: { flexDirection: 'row' },
  scroll: { flex: 1, outlineOffset: -FOCUS_RING_OFFSET },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gutter, gap: SPACE.md },
  largeTextContent: { paddingHorizontal: SPACE.md },
  contentBesideFooter: { paddingRight: SPACE.md, paddingVertical: SPACE.md, gap: SPACE.sm },
}));

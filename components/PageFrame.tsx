import type { ReactNode, Ref } from 'react';
import { type LayoutChangeEvent, ScrollView, type Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Typography } from './Typography';

/** Below this window height, as in landscape, the band and footer give up padding to the content. */
const SHORT_WINDOW_HEIGHT = 480;

export type PageFrameProps = {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pinned between the band and the scrolling content. */
  alert?: ReactNode;
  /** Continues the band at full width, in place of the sheet's rounded corners. */
  banner?: { color: string; content: ReactNode };
  /** Pinned to the bottom, within thumb reach. */
  footer?: ReactNode;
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
  titleRef,
  scrollRef,
  onScrollLayout,
  children,
}: PageFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const verticalPadding = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? SPACE.xs : SPACE.md;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="main" style={[styles.page, banner && { backgroundColor: banner.color }, { paddingTop: insets.top }]}>
      <View style={sideInsets}>
        <View style={[styles.column, styles.band, { paddingVertical: verticalPadding - SPACE.xs }]}>
          <View style={styles.leading}>{leading}</View>
          <Typography ref={titleRef} variant="title" tone="onFill" headingLevel={1} isCentered>
            {title}
          </Typography>
          <View style={styles.trailing}>{trailing}</View>
        </View>
      </View>
      <View style={[styles.sheet, !banner && styles.roundedSheet]}>
        {alert}
        <ScrollView
          ref={scrollRef}
          onLayout={onScrollLayout}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={styles.scrollContent}
        >
          {banner?.content}
          <View style={[styles.scrollContent, sideInsets, !footer && { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.content]}>{children}</View>
          </View>
        </ScrollView>
        {footer && (
          <View style={[styles.footerBar, sideInsets, { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.footer, { paddingVertical: verticalPadding }]}>{footer}</View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.band },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  band: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  leading: { flex: 1, minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, alignItems: 'flex-start' },
  trailing: { flex: 1, minWidth: SIZE.touchTarget, alignItems: 'flex-end' },
  sheet: { flex: 1, backgroundColor: palette.sheet },
  roundedSheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: SPACE.gutter, gap: SPACE.md },
  footerBar: { borderTopWidth: 1, borderColor: palette.hairline },
  footer: { paddingHorizontal: SPACE.gutter, gap: SPACE.sm },
}));

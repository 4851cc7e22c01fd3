import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { useFontScale } from './useFontScale';
import { useWindowLayout } from './windowLayout';

const SIDE_FOOTER_WIDTH = 184;

export function BottomFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.bar, { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom }]}>
      <View style={[styles.barContent, hasLargeText && styles.compactBarContent]}>{children}</View>
    </View>
  );
}

/** Lies under the right thumb in landscape, and leaves the window's whole height to the content. */
export function SideFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = SIDE_FOOTER_WIDTH * Math.max(1, useFontScale());
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.side, { width, marginRight: insets.right, marginBottom: insets.bottom }]}
      contentContainerStyle={styles.sideContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline },
  barContent: {
    width: '100%',
    maxWidth: SIZE.maxButtonWidth + 2 * SPACE.gutter,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
  compactBarContent: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.xs },
  side: { flexGrow: 0, flexShrink: 0, maxWidth: '36%' },
  sideContent: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.gutter,
  },
}));

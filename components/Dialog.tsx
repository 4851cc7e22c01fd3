import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOCUS_RING_OFFSET, RADIUS, SIZE, SPACE, TAP_GUARD_MS } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { commonStrings } from '../i18n/common';
import { IconButton } from './IconButton';
import { Typography } from './Typography';
import { useHasElapsed } from './useHasElapsed';
import { useWindowLayout } from './windowLayout';

/** Absorbs the second tap of a double tap on the dialog's opener, which would otherwise confirm or dismiss it. */
function TapGuardOverlay() {
  const isGuarding = !useHasElapsed(TAP_GUARD_MS);
  return isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

type DialogProps = { title: string; message?: string; onClose: () => void; children?: ReactNode };

/** Open while mounted. The close button, the scrim, Escape and Android's Back all call `onClose`. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useWindowLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.centered}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { marginTop: insets.top + SPACE.md, marginBottom: insets.bottom + SPACE.md }]}
        >
          <View style={[styles.header, hasLargeText && styles.largeTextHeader]}>
            <Typography variant="section" headingLevel={2}>
              {title}
            </Typography>
            <IconButton icon="close" label={commonStrings.close} tone="secondary" onPress={onClose} />
          </View>
          <ScrollView
            // A message comes with buttons. Other content may have no control, and needs a tab stop to scroll by keyboard.
            tabIndex={message === undefined ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[styles.content, hasLargeText && styles.largeTextContent]}
          >
            {message !== undefined && <Typography>{message}</Typography>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapGuardOverlay />
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: SIZE.dialog,
    flexShrink: 1,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.sm,
  },
  largeTextHeader: { alignItems: 'flex-start', paddingLeft: SPACE.md },
  scroll: { outlineOffset: -FOCUS_RING_OFFSET },
  content: { padding: SPACE.gutter, paddingTop: SPACE.xs, gap: SPACE.md },
  largeTextContent: { paddingHorizontal: SPACE.md },
}));

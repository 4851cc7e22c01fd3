import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { memo, useEffect, useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '../components/Glyph';
import { Column, Row } from '../components/Layout';
import { Logo } from '../components/Logo';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { useFontScale } from '../components/useFontScale';
import type { GlyphName } from '../constants/iconNames';
import { RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { commonStrings } from '../i18n/common';
import { moveFocus } from '../utils/moveFocus';
import type { DrawerRoutes } from './routes';

/** Above this font scale the app's name needs the drawer's whole width. */
const MAX_LOGO_FONT_SCALE = 1.7;

const ENTRY_ICONS: Record<keyof DrawerRoutes, GlyphName> = {
  Home: 'home-outline',
  Practice: 'list-outline',
  Flashcards: 'albums-outline',
  Exam: 'document-text-outline',
  Progress: 'stats-chart-outline',
  Badges: 'ribbon-outline',
  Settings: 'settings-outline',
};

/** The native drawer is hidden from screen readers until it has almost finished opening. */
const FOCUS_DELAY_MS = Platform.OS === 'web' ? 0 : 400;

export const DrawerMenu = memo(function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const hasLogo = useFontScale() <= MAX_LOGO_FONT_SCALE;
  const currentEntryRef = useRef<View>(null);

  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => moveFocus(currentEntryRef.current), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  function openEntry(name: string): void {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  // A closed drawer stays mounted, so it is taken out of the reading and tab orders.
  return (
    <ScrollView role="navigation" aria-label={commonStrings.menu} aria-hidden={!isOpen} tabIndex={-1} bounces={false}>
      <Row style={[styles.brand, { paddingTop: insets.top + SPACE.xl, paddingLeft: insets.left + SPACE.gutter }]}>
        {hasLogo && <Logo size={52} />}
        <Column gap="none" isFlexible>
          <Typography variant="title" tone="onFill">
            {commonStrings.appName}
          </Typography>
          <Typography variant="caption" tone="onFill">
            {commonStrings.tagline}
          </Typography>
        </Column>
      </Row>
      <View style={[styles.entries, { marginLeft: insets.left, marginBottom: insets.bottom }]}>
        {(state.routeNames as (keyof DrawerRoutes)[]).map((name, index) => {
          const isCurrent = index === state.index;
          return (
            <Touchable
              key={name}
              ref={isCurrent ? currentEntryRef : undefined}
              aria-label={commonStrings.drawer[name]}
              aria-current={isCurrent ? 'page' : undefined}
              aria-selected={Platform.OS === 'web' ? undefined : isCurrent}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => openEntry(name)}
              style={[styles.entry, isCurrent && styles.currentEntry]}
            >
              <Glyph name={ENTRY_ICONS[name]} tone={isCurrent ? 'accent' : 'secondary'} size={22} />
              <Typography variant="stem" tone={isCurrent ? 'accent' : 'ink'}>
                {commonStrings.drawer[name]}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
});

const useStyles = createStyleHook((palette) => ({
  brand: { paddingBottom: SPACE.xl, paddingRight: SPACE.md, backgroundColor: palette.band },
  entries: { padding: SPACE.md, gap: SPACE.xs },
  entry: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.sheet,
  },
  currentEntry: { backgroundColor: palette.accentTint },
}));

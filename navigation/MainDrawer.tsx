import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import { createContext, type ReactNode, useContext } from 'react';
import { Platform } from 'react-native';

import { Deferred } from '../components/Deferred';
import { commonStrings } from '../i18n/common';
import { HomeScreen } from '../screens/HomeScreen';
import { deferScreen } from './deferScreen';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const DRAWER_SCREENS = [
  ['Home', HomeScreen],
  ['Practice', deferScreen('TopicListScreen')],
  ['Flashcards', deferScreen('DeckScreen')],
  ['Exam', deferScreen('ExamIntroScreen')],
  ['Progress', deferScreen('ProgressScreen')],
  ['Badges', deferScreen('BadgesScreen')],
  ['Settings', deferScreen('SettingsScreen')],
] as const;

const DRAWER_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: { width: 272, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  overlayAccessibilityLabel: commonStrings.closeMenu,
};

/** Android's Back returns to Home and then leaves the app. A browser's Back retraces every step. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

/** `useNavigationState` reports the selection one commit late, which would render the old screen once more. */
const SelectedEntryContext = createContext<string | undefined>(undefined);

/** Unmounts a drawer screen while another is selected, which frees its views on a low-memory phone. */
function SelectedEntryOnly({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isSelected = useContext(SelectedEntryContext) === routeName;
  return isSelected ? <ScreenBoundary screenName={routeName}>{children}</ScreenBoundary> : null;
}

export function MainDrawer() {
  return (
    <Drawer.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenOptions={DRAWER_OPTIONS}
      drawerContent={(contentProps) => (
        <Deferred>
          <DrawerMenu {...contentProps} />
        </Deferred>
      )}
      layout={({ state, children }) => (
        <SelectedEntryContext value={state.routeNames[state.index]}>{children}</SelectedEntryContext>
      )}
      screenLayout={({ route, children }) => <SelectedEntryOnly routeName={route.name}>{children}</SelectedEntryOnly>}
    >
      {DRAWER_SCREENS.map(([name, component]) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}

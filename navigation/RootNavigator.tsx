import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';

import { useAppContext } from '../hooks/useAppContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { usePalette } from '../hooks/usePalette';
import { deferredScreensResource, deferScreen } from './deferScreen';
import { linking } from './linking';
import { MainDrawer } from './MainDrawer';
import type { StackRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

/** Lets the first screen paint before the other screens, the lessons and the voice load. */
const PRELOAD_DELAY_MS = 150;

const RootStack = createNativeStackNavigator<StackRoutes>();

const STACK_SCREENS = [
  ['SetSetup', deferScreen('SetSetupScreen')],
  ['PracticeSet', deferScreen('PracticeSetScreen')],
  ['Explanation', deferScreen('ExplanationScreen')],
  ['CardReview', deferScreen('CardReviewScreen')],
  ['CardBrowse', deferScreen('CardBrowseScreen')],
  ['ExamSession', deferScreen('ExamSessionScreen')],
  ['StudyGuide', deferScreen('StudyGuideScreen')],
  ['Primer', deferScreen('PrimerScreen')],
  ['KeyNumbers', deferScreen('KeyNumbersScreen')],
  ['TestDay', deferScreen('TestDayScreen')],
  ['TermList', deferScreen('TermListScreen')],
  ['Term', deferScreen('TermScreen')],
  ['DrillList', deferScreen('DrillListScreen')],
  ['Drill', deferScreen('DrillScreen')],
  ['StudyPlan', deferScreen('StudyPlanScreen')],
  ['Disclaimer', deferScreen('DisclaimerScreen')],
  ['Sources', deferScreen('SourcesScreen')],
] as const;

export function RootNavigator() {
  const { lessonsResource, voiceResource } = useAppContext();
  const palette = usePalette();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.sheet, card: palette.surface } }),
    [palette],
  );

  useAppLifecycle();

  useEffect(() => {
    const timer = setTimeout(() => {
      deferredScreensResource.getState().load();
      lessonsResource.getState().load();
      voiceResource.getState().load();
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lessonsResource, voiceResource]);

  return (
    <NavigationContainer linking={linking} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <ScreenBoundary screenName={route.name}>{children}</ScreenBoundary>}
      >
        <RootStack.Screen name="Main" component={MainDrawer} />
        {STACK_SCREENS.map(([name, component]) => (
          <RootStack.Screen key={name} name={name} component={component} />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

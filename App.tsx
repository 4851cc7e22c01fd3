import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FONT_FILES } from './constants/fontFiles';
import { darkPalette, lightPalette } from './constants/palette';
import { AppContext, type AppContextValue } from './hooks/useAppContext';
import { useIsDisclaimerAcknowledged } from './hooks/useLearner';
import { PaletteContext } from './hooks/usePalette';
import { RootNavigator } from './navigation/RootNavigator';
import { ContentFailureScreen } from './screens/ContentFailureScreen';
import { FirstLaunchScreen } from './screens/FirstLaunchScreen';
import { LoadingScreen } from './screens/LoadingScreen';
import { OpenElsewhereScreen } from './screens/OpenElsewhereScreen';
import { ProgressFailureScreen } from './screens/ProgressFailureScreen';
import type { Services } from './services/interfaces';
import { createStartupStore, type StartupState } from './stores/startupStore';
import { type ContentLoaders, createLessons } from './study/lessons';
import { ignoreError } from './utils/ignoreError';
import { createLazyResource } from './utils/lazyResource';
import { watchReducedMotion } from './utils/reducedMotion';

type Dependencies = Omit<AppContextValue, 'bank' | 'learnerStore'>;

function DisclaimerGate() {
  return useIsDisclaimerAcknowledged() ? <RootNavigator /> : <FirstLaunchScreen />;
}

function StudyApp(initialContext: AppContextValue) {
  const [context] = useState(initialContext);

  useEffect(() => {
    context.services.installation.prepareOfflineUse().catch(ignoreError);
  }, [context]);

  return (
    <AppContext value={context}>
      <DisclaimerGate />
    </AppContext>
  );
}

function StartGate({ startup, dependencies }: { startup: StartupState; dependencies: Dependencies }) {
  const { status, start, startOver } = startup;

  useEffect(() => {
    if (status.phase !== 'loading') hide();
  }, [status.phase]);

  switch (status.phase) {
    case 'loading':
      return <LoadingScreen />;
    case 'openElsewhere':
      return <OpenElsewhereScreen />;
    case 'contentInvalid':
      return <ContentFailureScreen onRetry={start} />;
    case 'progressUnreadable':
      return <ProgressFailureScreen failure={status.failure} onRetry={start} onStartOver={startOver} />;
    case 'ready':
      return <StudyApp {...dependencies} bank={status.bank} learnerStore={status.learnerStore} />;
  }
}

/** Starts loading the fonts, content and saved progress, and returns the root component. */
export function createApp(services: Services, contentLoaders: ContentLoaders): ComponentType {
  void preventAutoHideAsync();
  watchReducedMotion();

  const startupStore = createStartupStore(services, contentLoaders.loadBankContent);
  void startupStore.getState().start();

  // Without the bundled fonts the app is still usable in the system font.
  const fontsResource = createLazyResource(() => loadAsync(FONT_FILES).catch(ignoreError));
  fontsResource.getState().load();

  const dependencies: Dependencies = {
    services,
    lessonsResource: createLazyResource(() => contentLoaders.loadLessons().then(createLessons)),
    voiceResource: createLazyResource(services.speech.findVoice),
  };

  return function GladhandApp() {
    const startup = useStore(startupStore);
    const areFontsReady = useStore(fontsResource, (fonts) => fonts.status === 'ready');
    return (
      <PaletteContext value={useColorScheme() === 'dark' ? darkPalette : lightPalette}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          {areFontsReady ? <StartGate startup={startup} dependencies={dependencies} /> : <LoadingScreen />}
        </SafeAreaProvider>
      </PaletteContext>
    );
  };
}

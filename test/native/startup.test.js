import { act, render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { contentLoaders } from '../../content/contentLoaders';
import { commonStrings } from '../../i18n/common';
import { disclaimerStrings } from '../../i18n/disclaimer';
import { failureStrings } from '../../i18n/failure';
import { LoadingScreen } from '../../screens/LoadingScreen';
import { getStorageKey } from '../../stores/storageFormat';
import { createStorageStandIn } from '../standIns/storage';
import { expectCleanRender } from './support/cleanRender';
import { launchApp } from './support/nativeApp';

jest.mock('expo-splash-screen');

test('the splash screen stays while the content loads', async () => {
  await launchApp({ loaders: { ...contentLoaders, loadBankContent: () => new Promise(() => {}) } });

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('the loading screen shows its spinner only after 500 ms', () => {
  render(<LoadingScreen />);

  act(() => jest.advanceTimersByTime(499));
  expect(screen.queryByLabelText(commonStrings.loading)).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByLabelText(commonStrings.loading)).toBeOnTheScreen();
});

test('the voice is looked up on Home, before a question needs it', async () => {
  const findVoice = jest.fn(async () => null);

  await launchApp({ speech: { findVoice } });

  expect(findVoice).toHaveBeenCalledTimes(1);
});

test.each([
  {
    outcome: 'a first launch',
    options: { storage: createStorageStandIn() },
    expectedText: disclaimerStrings.acknowledge,
  },
  {
    outcome: 'damaged progress',
    options: { storage: createStorageStandIn({ entries: { [getStorageKey('profile')]: '{' } }) },
    expectedText: failureStrings.readCauses.damaged,
  },
  {
    outcome: 'invalid content',
    options: { loaders: { ...contentLoaders, loadBankContent: async () => ({}) } },
    expectedText: failureStrings.contentMessage,
  },
])('the screen for $outcome replaces the splash screen', async ({ options, expectedText }) => {
  await launchApp(options);

  expect(hideSplashScreen).toHaveBeenCalled();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expectCleanRender();
});

import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { questionStrings } from '../../i18n/practice';
import {
  chooseAnswer,
  getCurrentQuestion,
  getDrawerStatus,
  getRouteName,
  launchApp,
  openDrawer,
  openDrawerEntry,
  pressAndroidBack,
  pressTestId,
  queryDialog,
} from './support/nativeApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => launchApp());

test('Back on Home exits the app', async () => {
  await pressAndroidBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back closes the drawer and keeps the screen', async () => {
  await openDrawerEntry('Settings');
  await openDrawer();
  expect(getDrawerStatus()).toBe('open');

  await pressAndroidBack();

  expect(getDrawerStatus()).toBe('closed');
  expect(getRouteName()).toBe('Settings');
});

test('Back returns to Home after several drawer screens, and then exits', async () => {
  await openDrawerEntry('Exam');
  await openDrawerEntry('Settings');

  await pressAndroidBack();
  expect(getRouteName()).toBe('Home');
  expect(exitApp).not.toHaveBeenCalled();

  await pressAndroidBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back closes the submit dialog without submitting the exam', async () => {
  await pressTestId('resume-exam');
  const question = getCurrentQuestion();
  await pressTestId('submit');

  await pressAndroidBack();

  expect(queryDialog()).toBeNull();
  expect(getCurrentQuestion()).toBe(question);
});

test('Back leaves a set resumable with its answer', async () => {
  await pressTestId('continue-practice');
  const question = getCurrentQuestion();
  await chooseAnswer({ isCorrect: false });

  await pressAndroidBack();
  await pressTestId('continue-practice');

  expect(getCurrentQuestion()).toBe(question);
  expect(screen.getByText(questionStrings.chosenWrong)).toBeOnTheScreen();
});

test('Back leaves an exam resumable with its answer', async () => {
  await pressTestId('resume-exam');
  await pressTestId('next');
  const { options, correctIndex } = getCurrentQuestion();
  await chooseAnswer({ isCorrect: true });

  await pressAndroidBack();
  await pressTestId('resume-exam');

  expect(screen.getByRole('radio', { name: options[correctIndex] })).toBeChecked();
});

test('Back from a new set skips its setup screen', async () => {
  await openDrawerEntry('Practice');
  await pressTestId('topic-cargo');
  await pressTestId('start');
  await pressTestId('confirm');

  await pressAndroidBack();

  expect(getRouteName()).toBe('Practice');
});

import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

import { createApp } from '../../../App';
import { contentLoaders } from '../../../content/contentLoaders';
import { commonStrings } from '../../../i18n/common';
import { DrawerMenu } from '../../../navigation/DrawerMenu';
import { ScreenBoundary } from '../../../navigation/ScreenBoundary';
import { createClockStandIn } from '../../standIns/clock';
import { createStandInServices } from '../../standIns/services';
import { createStorageStandIn } from '../../standIns/storage';
import { createStoredEntries } from '../../support/storedEntries';
import { generateStudyHistory } from '../../support/studyHistory';
import { bank, getOptionIndex } from '../../support/bank';

/** Longer than the tap guard and the preload delay. */
const ACTION_INTERVAL_MS = 500;

/** Has a submitted exam, a set open on its last question and an open exam. */
export const activeLearner = generateStudyHistory({
  bank,
  seed: 1,
  endDate: createClockStandIn().getNow(),
  dayCount: 2,
  answerCount: 40,
  examCount: 1,
  cardsPerDay: 2,
  openSetAnswerCount: 19,
  openExamAnswerCount: 3,
});

let clock;

/** Runs `action`, then lets ACTION_INTERVAL_MS pass on Jest's timers and on the app's clock. */
async function performAction(action) {
  await act(async () => action());
  clock.advanceTime(ACTION_INTERVAL_MS);
  await act(() => jest.advanceTimersByTimeAsync(ACTION_INTERVAL_MS));
}

/** Renders the whole app on stand-in services, and returns them. `overrides` replaces single services. */
export async function launchApp({ learner = activeLearner, loaders = contentLoaders, ...overrides } = {}) {
  const storage = createStorageStandIn({ platform: 'android', entries: await createStoredEntries(learner) });
  const services = createStandInServices({ storage, ...overrides });
  const App = createApp(services, loaders);
  clock = services.clock;
  render(<App />);
  await performAction(() => jest.advanceTimersByTimeAsync(0));
  return services;
}

function pressElement(element) {
  return performAction(() => fireEvent.press(element));
}

export function pressText(text) {
  return pressElement(screen.getAllByText(text)[0]);
}

export function pressTestId(testId) {
  return pressElement(screen.getAllByTestId(testId)[0]);
}

export function enterText(testId, text) {
  return performAction(() => fireEvent.changeText(screen.getByTestId(testId), text));
}

export function openDrawer() {
  return pressElement(screen.getByLabelText(commonStrings.openMenu));
}

export async function openDrawerEntry(routeName) {
  await openDrawer();
  await pressElement(screen.getByLabelText(commonStrings.drawer[routeName]));
}

export function getDrawerStatus() {
  return getDrawerStatusFromState(screen.UNSAFE_getByType(DrawerMenu.type).props.state);
}

export function queryDialog() {
  return screen.UNSAFE_queryByType(Modal);
}

/** Android delivers Back to an open Modal, and otherwise emits the event that BackHandler listens to. */
export function pressAndroidBack() {
  const dialog = queryDialog();
  return performAction(() => (dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

export function getRouteName() {
  return screen.UNSAFE_getAllByType(ScreenBoundary).at(-1).props.screenName;
}

export function getCurrentQuestion() {
  const stemElement = screen.getByTestId('stem');
  const stem = stemElement.children.map((child) => child.props?.children ?? child).join('');
  const question = bank.questions.find((candidate) => candidate.stem === stem);
  if (!question) throw new Error(`The bank has no question with stem "${stem}"`);
  return question;
}

/** Answers the practice or exam question on screen. */
export function chooseAnswer({ isCorrect }) {
  const { options, correctIndex } = getCurrentQuestion();
  const text = options[getOptionIndex({ correctIndex, options }, isCorrect)];
  // A trade word in the stem, which precedes the options, can have the same text.
  return pressElement(screen.getAllByText(text).at(-1));
}

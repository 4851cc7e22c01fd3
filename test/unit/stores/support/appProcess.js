import { bankContent } from '../../../../content/bankContent';
import { createStartupStore } from '../../../../stores/startupStore';
import { getQuestion } from '../../../../study/bank';
import { answerQuestion, findActiveSet, toggleBookmark } from '../../../../study/practice';
import { createClockStandIn } from '../../../standIns/clock';
import { createStandInServices } from '../../../standIns/services';
import { createStorageStandIn } from '../../../standIns/storage';
import { createStoredEntries } from '../../../support/storedEntries';
import { generateStudyHistory } from '../../../support/studyHistory';
import { bank } from '../../../support/bank';

export { bank };

function createSampleLearner() {
  const now = createClockStandIn().getNow();
  const history = { dayCount: 2, answerCount: 6, examCount: 1, cardsPerDay: 3 };
  const openSessions = { openSetAnswerCount: 3, openExamAnswerCount: 12 };
  const learner = generateStudyHistory({ bank, seed: 'sample', endDate: now, ...history, ...openSessions });
  return toggleBookmark(learner, { now }, bank.questions.find(({ id }) => !(id in learner.bookmarks)).id);
}

/** A small learner with a record in every collection, a set open at question 4 and an exam open at question 12. */
export const sampleLearner = createSampleLearner();

/** One run of the app: the real startup and learner stores on stand-in services. `start` has not been called. */
export function createApp({ content = bankContent, ...serviceOverrides } = {}) {
  const services = createStandInServices(serviceOverrides);
  const startupStore = createStartupStore(services, async () => content);
  const getStatus = () => startupStore.getState().status;
  const getState = () => getStatus().learnerStore.getState();
  const waitForSave = () => getStatus().learnerStore?.getState().waitForSave();
  return {
    ...services,
    getStatus,
    getState,
    waitForSave,
    getLearner: () => getState().learner,
    dispatch: (rule, ...args) => getState().dispatch(rule, ...args),
    start: () => startupStore.getState().start().then(waitForSave),
    startOver: () => startupStore.getState().startOver().then(waitForSave),
  };
}

/** Resolves once start-up, and any save that it began, has ended. */
export async function launchApp(options) {
  const app = createApp(options);
  await app.start();
  return app;
}

/** Kills `app` and launches a new process on what it left in storage. */
export function restartApp(app, options) {
  return launchApp({ storage: app.storage.restartProcess(), clock: app.clock, ...options });
}

export async function createStorageWithLearner(learner = sampleLearner, platform = 'web') {
  return createStorageStandIn({ platform, entries: await createStoredEntries(learner) });
}

export async function launchSampleApp(options) {
  return launchApp({ storage: await createStorageWithLearner(), ...options });
}

export function getCurrentQuestion(session) {
  return getQuestion(bank, session.questionIds[session.currentIndex]);
}

/** Answers the open set's current question correctly and returns the new learner. */
export function answerCurrentQuestion(app) {
  const { id, correctIndex } = getCurrentQuestion(findActiveSet(app.getLearner()));
  return app.dispatch(answerQuestion, id, correctIndex);
}

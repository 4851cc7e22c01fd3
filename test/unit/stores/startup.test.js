import { setImmediate as flushPromises } from 'node:timers/promises';

import { getStorageKey } from '../../../stores/storageFormat';
import { rateCard } from '../../../study/deck';
import { createEmptyLearner } from '../../../study/learner';
import { resetProgress } from '../../../study/settings';
import { mapValues } from '../../../utils/collections';
import { createClockStandIn } from '../../standIns/clock';
import { createDiagnosticsStandIn } from '../../standIns/diagnostics';
import { createStorageStandIn } from '../../standIns/storage';
import { createStoredEntries } from '../../support/storedEntries';
import {
  answerCurrentQuestion,
  bank,
  createApp,
  launchApp,
  launchSampleApp,
  restartApp,
  sampleLearner,
} from './support/appProcess';

const emptyLearner = createEmptyLearner();
const newLearner = { ...emptyLearner, settings: { ...emptyLearner.settings, contentVersion: bank.version } };

async function launchWithEntry(key, text) {
  const entries = { ...(await createStoredEntries(sampleLearner)), [key]: text };
  return launchApp({ storage: createStorageStandIn({ entries }) });
}

describe('start', () => {
  test('gives a first launch an empty learner with the content version', async () => {
    expect((await launchApp()).getLearner()).toEqual(newLearner);
  });

  test('writes nothing when the last run saved everything', async () => {
    const app = await launchSampleApp();
    answerCurrentQuestion(app);
    await app.waitForSave();

    expect((await restartApp(app)).storage.writes).toEqual([]);
  });

  test('saves the repair of a due date set under a wrong clock', async () => {
    const cardId = bank.cards[0].id;
    const app = await launchApp();
    app.clock.setNow('2028-01-07T12:00');
    app.dispatch(rateCard, cardId, 'good');
    await app.waitForSave();
    app.clock.setNow('2027-01-07T12:00');
    const repairingApp = await restartApp(app);
    app.clock.setNow('2027-01-20T12:00');

    expect((await restartApp(repairingApp)).getLearner().cardStates[cardId].dueDate).toBe('2027-01-08');
  });

  test('under a clock set far back changes only the due dates', async () => {
    const app = await launchSampleApp({ clock: createClockStandIn('2001-01-01T12:00') });
    const dueDate = expect.stringMatching(/^2001-01-/);
    const cardStates = mapValues(sampleLearner.cardStates, (state) => ({ ...state, dueDate }));

    expect(app.getLearner()).toEqual({ ...sampleLearner, cardStates });
  });

  test('blocks study on invalid content and writes nothing', async () => {
    const app = await launchSampleApp({ content: { ...bank, questions: bank.questions.slice(1) } });

    expect(app.getStatus()).toEqual({ phase: 'contentInvalid' });
    expect(app.storage.writes).toEqual([]);
  });

  test('called twice at once takes the instance lock once', async () => {
    const instanceLock = { acquire: jest.fn(async () => {}) };
    const app = createApp({ instanceLock });
    await Promise.all([app.start(), app.start()]);

    expect(instanceLock.acquire).toHaveBeenCalledTimes(1);
  });

  test('called again when ready keeps progress that is only in memory', async () => {
    const app = await launchSampleApp();
    app.storage.failWrites();
    const learner = answerCurrentQuestion(app);
    await app.start();

    expect(app.getLearner()).toBe(learner);
  });
});

describe('a second instance', () => {
  let firstApp;
  let secondApp;
  let releaseLock;

  beforeEach(async () => {
    firstApp = await launchSampleApp();
    function acquire(onBlocked) {
      onBlocked();
      return new Promise((resolve) => {
        releaseLock = resolve;
      });
    }
    secondApp = createApp({ storage: firstApp.storage, instanceLock: { acquire } });
    void secondApp.start();
    await flushPromises();
  });

  test('says that the app is open elsewhere', () => {
    expect(secondApp.getStatus()).toEqual({ phase: 'openElsewhere' });
  });

  test('takes over with what the first saved while it waited', async () => {
    const learner = answerCurrentQuestion(firstApp);
    await firstApp.waitForSave();
    releaseLock();
    await flushPromises();

    expect(secondApp.getLearner()).toEqual(learner);
  });
});

describe('startOver', () => {
  test('is saved at once, with the settings kept', async () => {
    const app = await launchWithEntry(getStorageKey('attempts'), '{');
    await app.startOver();

    expect((await restartApp(app)).getLearner()).toEqual({ ...emptyLearner, settings: sampleLearner.settings });
  });

  test('uses the default settings when the stored ones are damaged', async () => {
    const app = await launchWithEntry(getStorageKey('settings'), '{');
    await app.startOver();

    expect(app.getLearner()).toEqual(newLearner);
  });

  test('does nothing to progress that loaded', async () => {
    const app = await launchSampleApp();
    await app.startOver();

    expect(app.getLearner()).toEqual(sampleLearner);
  });
});

test('a reset leaves the keys of other apps alone', async () => {
  const app = await launchWithEntry('other-app:notes', 'kept');
  app.dispatch(resetProgress);
  await app.waitForSave();

  expect(app.storage.getEntries()['other-app:notes']).toBe('kept');
});

describe('diagnostics', () => {
  afterEach(() => jest.useRealTimers());

  test('invalid content is reported after start-up', async () => {
    const app = await launchApp({ content: { ...bank, cards: [] } });

    expect(app.diagnostics.sentEvents).toEqual([{ type: 'contentInvalid', detail: 'bank' }]);
  });

  test('damaged progress is reported without any of its data', async () => {
    const app = await launchWithEntry(getStorageKey('attempts'), '{');

    expect(app.diagnostics.sentEvents).toEqual([{ type: 'readFailed', detail: 'damaged' }]);
  });

  test.each(['succeed', 'timeout', 'refuse'])('study and saving never wait for a sink set to %s', async (outcome) => {
    // Timers never advance here, so a flush that times out stays pending for the whole test.
    jest.useFakeTimers();
    const app = await launchSampleApp({ diagnostics: createDiagnosticsStandIn({ outcome }) });
    const learner = answerCurrentQuestion(app);
    await app.waitForSave();

    expect((await restartApp(app)).getLearner()).toEqual(learner);
  });
});

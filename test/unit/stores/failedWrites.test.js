import { setImmediate as flushPromises } from 'node:timers/promises';

import { getStorageKey, MAX_VALUE_LENGTH } from '../../../stores/storageFormat';
import { toggleBookmark } from '../../../study/practice';
import { updateSettings } from '../../../study/settings';
import {
  answerCurrentQuestion,
  bank,
  createStorageWithLearner,
  launchApp,
  launchSampleApp,
  restartApp,
  sampleLearner,
} from './support/appProcess';

const QUESTION_ID = bank.questions.at(-1).id;

let app;

beforeEach(async () => {
  app = await launchSampleApp();
});

async function loadAfterRestart() {
  await app.waitForSave();
  return (await restartApp(app)).getLearner();
}

describe.each(['profile', 'attempts', 'dayActivity'])('a write of %s', (name) => {
  const key = getStorageKey(name);

  async function answerWithFailures(count) {
    app.storage.failWrites({ key, count });
    const learner = answerCurrentQuestion(app);
    await app.waitForSave();
    return learner;
  }

  test('that fails once is saved by the retry, with no banner', async () => {
    const learner = await answerWithFailures(1);

    expect(app.getState().isSaveFailing).toBe(false);
    expect(await loadAfterRestart()).toEqual(learner);
  });

  test('is retried only once', async () => {
    await answerWithFailures(Infinity);

    expect(app.storage.writes.filter((write) => write.key === key)).toHaveLength(2);
  });

  test('that fails twice stays in memory under the banner', async () => {
    const learner = await answerWithFailures(2);

    expect(app.getState()).toMatchObject({ learner, isSaveFailing: true });
  });

  test('that fails twice goes out with the next save, which removes the banner', async () => {
    await answerWithFailures(2);
    const learner = app.dispatch(toggleBookmark, QUESTION_ID);

    expect(await loadAfterRestart()).toEqual(learner);
    expect(app.getState().isSaveFailing).toBe(false);
  });

  test('that fails twice is tried again on refreshTime', async () => {
    const learner = await answerWithFailures(2);
    app.getState().refreshTime();

    expect(await loadAfterRestart()).toEqual(learner);
    expect(app.getState().isSaveFailing).toBe(false);
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    app.storage.failWrites();
    answerCurrentQuestion(app);
    await app.waitForSave();
    app.dispatch(toggleBookmark, QUESTION_ID);
    await app.waitForSave();
  });

  test('leaves the last saved learner intact', async () => {
    expect(await loadAfterRestart()).toEqual(sampleLearner);
  });

  test('queues one diagnostic, however many saves fail', () => {
    expect(app.diagnostics.events).toEqual([{ type: 'writeFailed', detail: 'learner' }]);
  });
});

test('undoing a change whose failed write reached the disk survives a kill', async () => {
  app.storage.failWrites({ key: getStorageKey('bookmarks'), count: 2, isPersisted: true });
  app.dispatch(toggleBookmark, QUESTION_ID);
  await app.waitForSave();
  app.storage.killAtWrite(1);
  app.dispatch(toggleBookmark, QUESTION_ID);

  expect(await loadAfterRestart()).toEqual(sampleLearner);
});

describe('a stalled write', () => {
  const STALL_MS = 60_000;

  beforeEach(() => {
    jest.useFakeTimers();
    app.storage.delayWrites(STALL_MS);
    answerCurrentQuestion(app);
  });

  afterEach(() => jest.useRealTimers());

  test('shows the banner after 10 seconds', async () => {
    await jest.advanceTimersByTimeAsync(9999);
    expect(app.getState().isSaveFailing).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.getState().isSaveFailing).toBe(true);
  });

  test('is followed by a save of the actions taken meanwhile', async () => {
    await jest.advanceTimersByTimeAsync(STALL_MS / 2);
    const learner = app.dispatch(toggleBookmark, QUESTION_ID);
    app.storage.clearFaults();
    await jest.advanceTimersByTimeAsync(STALL_MS / 2);

    expect(app.getState().isSaveFailing).toBe(false);
    expect(await loadAfterRestart()).toEqual(learner);
  });
});

describe('a change that could not be loaded again', () => {
  const setXp = (learner, _context, xpTotal) => ({ ...learner, profile: { ...learner.profile, xpTotal } });

  test.each([
    ['no selected test', [updateSettings, { testIds: [] }]],
    ['an undefined field', [updateSettings, { testDate: undefined }]],
    ['a NaN total', [setXp, NaN]],
    ['a record without an id', [toggleBookmark, undefined]],
  ])('is refused: %s', async (_name, call) => {
    expect(app.dispatch(...call)).toEqual(sampleLearner);
    expect(await loadAfterRestart()).toEqual(sampleLearner);
  });

  test('queues a diagnostic', () => {
    app.dispatch(setXp, NaN);

    expect(app.diagnostics.events).toEqual([{ type: 'writeFailed', detail: 'invalidChange' }]);
  });

  test('fails to save when it is too long for Android to read', async () => {
    app = await launchApp({ storage: await createStorageWithLearner(sampleLearner, 'android') });
    app.dispatch(toggleBookmark, 'x'.repeat(MAX_VALUE_LENGTH));

    expect(await loadAfterRestart()).toEqual(sampleLearner);
    expect(app.getState().isSaveFailing).toBe(true);
  });
});

test('an action is saved even if a subscriber throws', async () => {
  app.getStatus().learnerStore.subscribe(() => {
    throw new Error('subscriber failed');
  });

  expect(() => answerCurrentQuestion(app)).toThrow('subscriber failed');
  expect((await loadAfterRestart()).profile.xpTotal).toBe(sampleLearner.profile.xpTotal + 10);
});

describe('refreshTime', () => {
  test('writes everything again when the site data was cleared under the running app', async () => {
    app.storage.clearEntries();
    app.getState().refreshTime();
    await flushPromises();
    const learner = answerCurrentQuestion(app);

    expect(await loadAfterRestart()).toEqual(learner);
  });

  test('notices cleared site data even if an action was saved in between', async () => {
    app.storage.clearEntries();
    const learner = answerCurrentQuestion(app);
    await app.waitForSave();
    app.getState().refreshTime();
    await flushPromises();

    expect(await loadAfterRestart()).toEqual(learner);
  });

  test('writes nothing when all is saved', async () => {
    app.getState().refreshTime();
    await flushPromises();

    expect(app.storage.writes).toEqual([]);
  });
});

import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDiagnosticsSink } from '../../../services/diagnosticsSink';
import { FORMAT_VERSION, getStorageKey, JOURNALED_COLLECTIONS } from '../../../stores/storageFormat';
import { toggleBookmark } from '../../../study/practice';
import { createStorageStandIn, PLATFORMS } from '../../standIns/storage';
import { createStoredEntries } from '../../support/storedEntries';
import {
  answerCurrentQuestion,
  bank,
  createApp,
  createStorageWithLearner,
  launchApp,
  launchSampleApp,
  restartApp,
  sampleLearner,
} from './support/appProcess';

const KEYS = ['profile', ...JOURNALED_COLLECTIONS].map(getStorageKey);

const replaceFields = (fields) => (text) => JSON.stringify({ ...JSON.parse(text), ...fields });

const CORRUPTIONS = [
  { name: 'truncated', failure: 'damaged', corrupt: (text) => text.slice(0, text.trimEnd().length / 2) },
  { name: 'empty', failure: 'damaged', corrupt: () => '' },
  { name: 'absent', failure: 'damaged', corrupt: () => undefined },
  { name: 'JSON null', failure: 'damaged', corrupt: () => 'null' },
  { name: 'without its envelope', failure: 'damaged', corrupt: (text) => JSON.stringify(JSON.parse(text).data) },
  { name: 'an array', failure: 'damaged', corrupt: replaceFields({ data: [] }) },
  { name: 'wrongly shaped', failure: 'damaged', corrupt: replaceFields({ data: { record: { field: 1 } } }) },
  { name: 'from a newer version', failure: 'newerVersion', corrupt: replaceFields({ version: FORMAT_VERSION + 1 }) },
];

/** The real sink shares the learner's storage, so its writes count too. */
async function launchWithRealSink(storage, options) {
  const app = await launchApp({ storage, diagnostics: createDiagnosticsSink(storage, undefined), ...options });
  await flushPromises();
  return app;
}

describe.each(KEYS)('%s', (key) => {
  test.each(CORRUPTIONS)('$name: blocks study and writes nothing', async ({ failure, corrupt }) => {
    const entries = await createStoredEntries(sampleLearner);
    const storage = createStorageStandIn({ entries: { ...entries, [key]: corrupt(entries[key]) } });
    const app = await launchWithRealSink(storage);

    expect(app.getStatus()).toEqual({ phase: 'progressUnreadable', failure });
    expect(storage.writes).toEqual([]);
  });

  describe.each(PLATFORMS)('a failed read on %s', (platform) => {
    let app;

    beforeEach(async () => {
      const storage = await createStorageWithLearner(sampleLearner, platform);
      storage.failReads({ key, count: 1 });
      app = await launchWithRealSink(storage);
    });

    test('blocks study and writes nothing', () => {
      expect(app.getStatus()).toEqual({ phase: 'progressUnreadable', failure: 'unreadable' });
      expect(app.storage.writes).toEqual([]);
    });

    test('leaves all progress for the next launch', async () => {
      expect((await restartApp(app)).getLearner()).toEqual(sampleLearner);
    });
  });

  test('is still unreadable, not new or damaged, when iOS answers the retry with null', async () => {
    const storage = await createStorageWithLearner(sampleLearner, 'ios');
    storage.failReads({ key, count: 1 });
    const app = await launchApp({ storage });
    await app.start();

    expect(app.getStatus()).toEqual({ phase: 'progressUnreadable', failure: 'unreadable' });
  });
});

describe('a retry after every read failed', () => {
  async function retryAfterFailure(platform) {
    const storage = await createStorageWithLearner(sampleLearner, platform);
    storage.failReads();
    const app = await launchApp({ storage });
    storage.clearFaults();
    await app.start();
    return app;
  }

  test.each(['android', 'web'])('loads the learner on %s', async (platform) => {
    expect((await retryAfterFailure(platform)).getLearner()).toEqual(sampleLearner);
  });

  test('does not take the nulls of iOS for a new learner', async () => {
    expect((await retryAfterFailure('ios')).getStatus()).toEqual({
      phase: 'progressUnreadable',
      failure: 'unreadable',
    });
  });
});

test('a failed read on iOS loses nothing when the content is invalid too', async () => {
  const storage = await createStorageWithLearner(sampleLearner, 'ios');
  storage.failReads({ count: 1 });
  const app = await launchWithRealSink(storage, { content: { ...bank, questions: [] } });

  expect((await restartApp(app)).getLearner()).toEqual(sampleLearner);
});

test.each(['profile', 'attempts'])('a stale %s key that the journal cannot bridge is damaged', async (name) => {
  const key = getStorageKey(name);
  const app = await launchSampleApp();
  const staleText = app.storage.getEntries()[key];
  answerCurrentQuestion(app);
  await app.waitForSave();
  app.dispatch(toggleBookmark, bank.questions[0].id);
  await app.waitForSave();
  const storage = createStorageStandIn({ entries: { ...app.storage.getEntries(), [key]: staleText } });

  expect((await launchApp({ storage })).getStatus()).toEqual({ phase: 'progressUnreadable', failure: 'damaged' });
});

describe('a read that takes 3 seconds', () => {
  const savedLearner = { ...sampleLearner, profile: { ...sampleLearner.profile, xpTotal: 500 } };
  let app;

  beforeEach(async () => {
    app = createApp({ storage: await createStorageWithLearner(savedLearner) });
    jest.useFakeTimers();
    app.storage.delayReads(3000);
    void app.start();
  });

  afterEach(() => jest.useRealTimers());

  test('keeps loading and writes nothing meanwhile', async () => {
    await jest.advanceTimersByTimeAsync(2999);

    expect(app.getStatus()).toEqual({ phase: 'loading' });
    expect(app.storage.writes).toEqual([]);
  });

  test('ends with the saved 500 XP', async () => {
    await jest.advanceTimersByTimeAsync(3000);

    expect(app.getLearner().profile.xpTotal).toBe(500);
  });
});

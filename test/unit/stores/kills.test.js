import { isDeepStrictEqual } from 'node:util';

import { getStorageKey } from '../../../stores/storageFormat';
import { markBadgesCelebrated } from '../../../study/badges';
import { rateCard } from '../../../study/deck';
import {
  chooseExamAnswer,
  discardExam,
  findOpenExam,
  goToExamQuestion,
  recordExamTime,
  startExam,
  submitExam,
  toggleExamFlag,
} from '../../../study/exam';
import { advanceSet, findActiveSet, startSet, toggleBookmark } from '../../../study/practice';
import { restoreLearner } from '../../../study/restore';
import { resetProgress, updateSettings } from '../../../study/settings';
import { mapValues } from '../../../utils/collections';
import { createSeededRandom } from '../../standIns/seededRandom';
import { createStorageStandIn, PLATFORMS } from '../../standIns/storage';
import { createStoredEntries } from '../../support/storedEntries';
import { generateStudyHistory } from '../../support/studyHistory';
import { answerCurrentQuestion, bank, getCurrentQuestion, launchApp, sampleLearner } from './support/appProcess';

const backupLearner = generateStudyHistory({
  bank,
  seed: 'backup',
  endDate: new Date('2027-01-02T12:00'),
  dayCount: 1,
  answerCount: 5,
  cardsPerDay: 2,
  settings: { dailyGoal: 50 },
});

function changeExamAnswer(app) {
  const exam = findOpenExam(app.getLearner());
  app.dispatch(chooseExamAnswer, getCurrentQuestion(exam).id, exam.answers[exam.currentIndex] === 0 ? 1 : 0);
}

function markBadgesUncelebrated(learner) {
  return { ...learner, badgeAwards: mapValues(learner.badgeAwards, (award) => ({ ...award, celebrated: false })) };
}

/** `prepare` is saved in full before `act` runs. */
const ACTIONS = [
  { name: 'starting a set', act: (app) => app.dispatch(startSet, { questionIds: [bank.questions[0].id] }) },
  { name: 'an answer', act: answerCurrentQuestion },
  {
    name: 'advancing a set',
    prepare: answerCurrentQuestion,
    act: (app) => app.dispatch(advanceSet, getCurrentQuestion(findActiveSet(app.getLearner())).id),
  },
  { name: 'a card rating', act: (app) => app.dispatch(rateCard, bank.cards.at(-1).id, 'good') },
  { name: 'adding a bookmark', act: (app) => app.dispatch(toggleBookmark, bank.questions.at(-1).id) },
  { name: 'removing a bookmark', act: (app) => app.dispatch(toggleBookmark, Object.keys(sampleLearner.bookmarks)[0]) },
  { name: 'starting an exam', act: (app) => app.dispatch(startExam, 'CV') },
  { name: 'an exam answer', act: changeExamAnswer },
  { name: 'an exam flag', act: (app) => app.dispatch(toggleExamFlag) },
  { name: 'exam navigation', act: (app) => app.dispatch(goToExamQuestion, 30) },
  {
    name: 'saving the exam clock',
    act: (app) => app.dispatch(recordExamTime, findOpenExam(sampleLearner).id, 900_000),
  },
  { name: 'submitting an exam', act: (app) => app.dispatch(submitExam) },
  { name: 'discarding an exam', act: (app) => app.dispatch(discardExam) },
  {
    name: 'celebrating badges',
    prepare: (app) => app.dispatch(markBadgesUncelebrated),
    act: (app) => app.dispatch(markBadgesCelebrated),
  },
  { name: 'a settings change', act: (app) => app.dispatch(updateSettings, { sound: false }) },
  { name: 'a reset', act: (app) => app.dispatch(resetProgress) },
  { name: 'a restore', act: (app) => app.dispatch(restoreLearner, backupLearner) },
];

/** Returns the loaded learner, or the status that blocks study. */
function getOutcome(app) {
  return app.getStatus().phase === 'ready' ? app.getLearner() : app.getStatus();
}

/** Returns what `run` leaves in storage when killed at its first write, at its second, and so on, and when not killed. */
async function listKilledEntries(platform, entries, run) {
  const results = [];
  let storage;
  do {
    storage = createStorageStandIn({ platform, entries });
    storage.killAtWrite(results.length);
    await run(storage);
    results.push(storage.getEntries());
  } while (storage.isKilled);
  return results;
}

/**
 * Kills `act` at each write, kills the next launch at each of its writes, and classifies what a third launch loads.
 * Returns the class after a kill at the first write, and the distinct classes after all later kills.
 */
async function classifyKills(platform, entries, act) {
  const launchOn = (storage) => launchApp({ storage, random: createSeededRandom('kills') });
  const loadOutcome = async (stored) => getOutcome(await launchOn(createStorageStandIn({ platform, entries: stored })));
  async function runAction(storage) {
    const app = await launchOn(storage);
    await act(app);
    await app.waitForSave();
    return getOutcome(app);
  }
  const before = await loadOutcome(entries);
  const after = await runAction(createStorageStandIn({ platform, entries }));

  const outcomes = [];
  for (const killedEntries of await listKilledEntries(platform, entries, runAction)) {
    for (const recoveryEntries of await listKilledEntries(platform, killedEntries, launchOn)) {
      const outcome = await loadOutcome(recoveryEntries);
      if (isDeepStrictEqual(outcome, before)) outcomes.push('before');
      else outcomes.push(isDeepStrictEqual(outcome, after) ? 'after' : 'partial');
    }
  }
  return { firstWrite: outcomes[0], laterWrites: [...new Set(outcomes.slice(1))] };
}

/** The first write is the commit point. */
const ATOMIC_OUTCOMES = { firstWrite: 'before', laterWrites: ['after'] };

describe.each(PLATFORMS)('a kill at every write, and again at every write of recovery, on %s', (platform) => {
  test.each(ACTIONS)('leaves $name whole or undone', async ({ prepare, act }) => {
    const storage = createStorageStandIn({ platform, entries: await createStoredEntries(sampleLearner) });
    const app = await launchApp({ storage });
    prepare?.(app);
    await app.waitForSave();

    expect(await classifyKills(platform, storage.getEntries(), act)).toEqual(ATOMIC_OUTCOMES);
  });

  test('leaves starting over whole or undone', async () => {
    // The old keys are at revision 1, as the replacement will be, so none of them may be taken for its own.
    const entries = { ...(await createStoredEntries(sampleLearner)), [getStorageKey('cardStates')]: '{"version":' };

    expect(await classifyKills(platform, entries, (app) => app.startOver())).toEqual(ATOMIC_OUTCOMES);
  });

  test('leaves a first launch with the same new learner', async () => {
    expect(await classifyKills(platform, {}, () => {})).toEqual({ firstWrite: 'before', laterWrites: ['before'] });
  });
});

test('an interrupted start-over does not need the key that Android cannot read', async () => {
  const entries = { ...(await createStoredEntries(sampleLearner)), [getStorageKey('attempts')]: 'x'.repeat(3_000_000) };
  const storage = createStorageStandIn({ platform: 'android', entries });
  const app = await launchApp({ storage });
  storage.killAtWrite(1);
  await app.startOver();

  expect(getOutcome(await launchApp({ storage: storage.restartProcess() }))).toEqual(app.getLearner());
});

import { isDeepStrictEqual } from 'node:util';

import { toDay } from '../../../study/day';
import { countMatches, sumValues } from '../../../utils/collections';
import { createSeededRandom } from '../../standIns/seededRandom';
import { createStorageStandIn, PLATFORMS } from '../../standIns/storage';
import { launchApp } from './support/appProcess';
import { planRandomAction } from './support/randomActions';

/** Per platform. Refused actions are not counted. */
const ACTION_COUNT = 3400;
const DAY_MS = 24 * 60 * 60 * 1000;
const PROBABILITIES = { kill: 0.04, writeFailure: 0.08, doubleTap: 0.2, wait: 0.8, backup: 0.01, newDay: 0.01 };
const MAX_WRITES_BEFORE_FAULT = 6;
const MAX_FAILED_WRITE_COUNT = 12;
const MAX_PROMISE_TURN_COUNT = 15;
const RUN_TIMEOUT_MS = 120_000;

function hasKeptBadges(previous, next) {
  return Object.values(previous.badgeAwards).every(
    ({ badgeId, earnedAt }) => next.badgeAwards[badgeId]?.earnedAt === earnedAt,
  );
}

/** Runs random actions under random faults, and returns what it observed after each action and each restart. */
async function runRandomActions(platform) {
  const random = createSeededRandom(`actions-${platform}`);
  const isDrawn = (name) => random.nextFloat() < PROBABILITIES[name];
  const drawInteger = (maximum) => Math.floor(random.nextFloat() * (maximum + 1));
  const actions = [];
  const restarts = [];

  let app = await launchApp({ storage: createStorageStandIn({ platform }), random });
  /** The last state that the app reported as saved, followed by every later one. */
  let states = [{ learner: app.getLearner(), ledger: [] }];
  let earlierState = states[0];

  function injectFaults(storage) {
    if (isDrawn('kill')) storage.killAtWrite(drawInteger(MAX_WRITES_BEFORE_FAULT));
    if (!isDrawn('writeFailure')) return;
    const skipCount = drawInteger(MAX_WRITES_BEFORE_FAULT);
    storage.failWrites({ skipCount, count: drawInteger(MAX_FAILED_WRITE_COUNT), isPersisted: drawInteger(1) === 1 });
  }

  function performAction() {
    const previous = states.at(-1);
    const today = toDay(app.clock.getNow());
    const action = planRandomAction({ learner: previous.learner, earlierState, today, random });
    if (isDrawn('doubleTap')) app.dispatch(...action.call);
    const learner = app.dispatch(...action.call);
    const ledger = action.updateLedger?.(previous.ledger) ?? previous.ledger;
    states.push({ learner, ledger });
    if (learner === previous.learner) return;
    actions.push({
      index: actions.length,
      xpTotal: learner.profile.xpTotal,
      dayXp: sumValues(Object.values(learner.dayActivity).map(({ xp }) => xp)),
      ledgerXp: sumValues(ledger.map(({ xp }) => xp)),
      hasKeptBadges: action.replacesProgress || hasKeptBadges(previous.learner, learner),
    });
  }

  async function restartProcess() {
    const storage = app.storage.restartProcess();
    injectFaults(storage);
    app = await launchApp({ storage, clock: app.clock, random });
    const { phase, failure } = app.getStatus();
    if (phase !== 'ready') throw new Error(`progress is ${failure} after action ${actions.length}`);
    const learner = app.getLearner();
    const match = states.findLast((state) => isDeepStrictEqual(state.learner, learner));
    restarts.push({
      actionIndex: actions.length,
      isKnownState: match !== undefined,
      isLatest: match === states.at(-1),
    });
    states = [{ learner, ledger: (match ?? states[0]).ledger }];
  }

  let failedSaveCount = 0;
  while (actions.length < ACTION_COUNT) {
    if (isDrawn('newDay')) app.clock.advanceTime((1 + drawInteger(1)) * DAY_MS);
    if (isDrawn('backup')) earlierState = states.at(-1);
    injectFaults(app.storage);
    performAction();
    if (isDrawn('wait')) {
      await app.waitForSave();
      if (!app.getState().isSaveFailing) states = states.slice(-1);
      else if (!app.storage.isKilled) failedSaveCount += 1;
    } else {
      // A few promise turns put the next action in the middle of this action's commit.
      for (let turnCount = drawInteger(MAX_PROMISE_TURN_COUNT); turnCount > 0; turnCount -= 1) await null;
    }
    while (app.storage.isKilled) await restartProcess();
  }
  return { actions, restarts, failedSaveCount };
}

describe.each(PLATFORMS)(`${ACTION_COUNT} random actions with kills and failed writes on %s`, (platform) => {
  let run;

  beforeAll(async () => {
    run = await runRandomActions(platform);
  }, RUN_TIMEOUT_MS);

  test('every restart loads the last saved learner or a later one', () => {
    expect(run.restarts.find(({ isKnownState }) => !isKnownState)).toBeUndefined();
  });

  test('XP always equals the sum of the days', () => {
    expect(run.actions.find(({ xpTotal, dayXp }) => xpTotal !== dayXp)).toBeUndefined();
  });

  test('each answer, review, exam and daily goal earns its XP exactly once', () => {
    expect(run.actions.find(({ xpTotal, ledgerXp }) => xpTotal !== ledgerXp)).toBeUndefined();
  });

  test('no badge is removed or awarded again', () => {
    expect(run.actions.find((action) => !action.hasKeptBadges)).toBeUndefined();
  });

  test('the run includes failed saves, and kills on both sides of the commit point', () => {
    expect(run.failedSaveCount).toBeGreaterThan(100);
    expect(countMatches(run.restarts, ({ isLatest }) => isLatest)).toBeGreaterThan(20);
    expect(countMatches(run.restarts, ({ isLatest }) => !isLatest)).toBeGreaterThan(20);
  });
});

import { isDeepStrictEqual } from 'node:util';

import { encodeBackup, readBackupFile } from '../../../stores/backup';
import { getStorageKey } from '../../../stores/storageFormat';
import { listRecentActivity } from '../../../study/activity';
import { getBadgeProgress } from '../../../study/badges';
import { ALL_TOPICS, listScopeQuestions, TEST_IDS } from '../../../study/bank';
import { getDeckStatus } from '../../../study/deck';
import { listSubmittedExams, listTopicScores } from '../../../study/exam';
import { estimateReadiness } from '../../../study/readiness';
import { restoreLearner } from '../../../study/restore';
import { filterQuestions, getScopeStatistics, listWeakestTopics } from '../../../study/statistics';
import { getCurrentStreak } from '../../../study/streak';
import { selectStudyNext } from '../../../study/studyNext';
import { countMatches, mapValues, sumValues } from '../../../utils/collections';
import { createSeededRandom } from '../../standIns/seededRandom';
import { createPickedFile } from '../../standIns/services';
import { createStorageStandIn } from '../../standIns/storage';
import { playStudyHistory } from '../../support/studyHistory';
import { bank, launchApp, restartApp } from './support/appProcess';
import { replayEvents } from './support/fullHistory';

const TODAY = '2027-11-20';
const NOW = new Date(`${TODAY}T20:00`);
const MAX_KEY_LENGTH = 1_000_000;
const RUN_TIMEOUT_MS = 180_000;

const HISTORY = {
  bank,
  seed: 'long',
  endDate: NOW,
  dayCount: 300,
  answerCount: 30_000,
  examCount: 300,
  // Longer than the evidence gap, so that one day can hold two evidence attempts of a question.
  examDelayMs: 5 * 60 * 60 * 1000,
  // Near the pass mark, which keeps a mix of passes and failures, and of missed and correct questions.
  finalAccuracy: 0.84,
};
const DAYS_PER_SAVE = 5;
const DAYS_PER_RESTART = 60;

const launchOnAndroid = (options) => launchApp({ storage: createStorageStandIn({ platform: 'android' }), ...options });

/** The learner as loaded after the last day. */
let learner;
/** The same learner, recomputed from every event. */
let history;
const writeLengths = [];

beforeAll(async () => {
  const events = [];
  const random = createSeededRandom('long');
  let app = await launchOnAndroid({ random });
  const { clock } = app;
  const currentApp = { clock, dispatch: (...call) => app.dispatch(...call), getLearner: () => app.getLearner() };

  for (const dayIndex of playStudyHistory(currentApp, { ...HISTORY, onEvent: (event) => events.push(event) })) {
    if ((dayIndex + 1) % DAYS_PER_SAVE === 0) await app.waitForSave();
    if ((dayIndex + 1) % DAYS_PER_RESTART === 0) {
      writeLengths.push(...app.storage.writes.map(({ length }) => length));
      app = await restartApp(app, { random });
    }
  }
  learner = app.getLearner();
  history = replayEvents(events, bank);
}, RUN_TIMEOUT_MS);

const listHistoryDays = () => Object.values(history.days);
const sumDayField = (field) => sumValues(listHistoryDays().map((day) => day[field]));
const isLatestCorrect = ({ id }) => history.attempts[id].at(-1).correct;

describe('after 30,000 answers and 300 exams', () => {
  test('the log holds all of them', () => {
    expect([sumDayField('practiceAnswered'), history.exams.length]).toEqual([30_000, 300]);
  });

  test('no write was over 1 MB', () => {
    expect(Math.max(...writeLengths)).toBeLessThan(MAX_KEY_LENGTH);
  });
});

describe('the full history gives the same', () => {
  test('XP', () => {
    expect(learner.profile.xpTotal).toBe(sumDayField('xp'));
  });

  test('current and best streak', () => {
    expect([getCurrentStreak(learner.profile, TODAY), learner.profile.bestStreak]).toEqual([300, 300]);
  });

  test('activity on each day', () => {
    expect(listRecentActivity(learner, TODAY, HISTORY.dayCount)).toMatchObject(listHistoryDays());
  });

  test.each([ALL_TOPICS, ...TEST_IDS, ...bank.topics.map(({ id }) => id)])(
    'completion and accuracy of %s',
    (scopeId) => {
      const questions = listScopeQuestions(bank, scopeId);
      const correctCount = countMatches(questions, isLatestCorrect);
      const isPracticed = ({ id }) => history.attempts[id].some(({ context }) => context === 'practice');

      expect(getScopeStatistics(learner.attempts, bank, scopeId)).toMatchObject({
        practicedCount: countMatches(questions, isPracticed),
        attemptedCount: questions.length,
        correctCount,
        accuracyPercent: Math.round((correctCount * 100) / questions.length),
      });
    },
  );

  test('missed questions', () => {
    const expected = bank.questions.filter((question) => !isLatestCorrect(question));

    expect(filterQuestions(learner, bank.questions, 'missed')).toEqual(expected);
  });

  test('bookmarked questions', () => {
    const expected = bank.questions.filter(({ id }) => history.bookmarkedIds.has(id));

    expect(filterQuestions(learner, bank.questions, 'bookmarked')).toEqual(expected);
  });

  test('exam results', () => {
    expect(listSubmittedExams(learner).reverse()).toMatchObject(history.exams.map(({ result }) => result));
  });

  test('topic breakdown of each exam', () => {
    const countTopicChoices = (choices, topic) =>
      countMatches(choices, ({ questionId }) => bank.questionsById.get(questionId).topicId === topic.id);
    const expected = history.exams.map(({ choices, correctChoices }) =>
      bank.topics
        .map((topic) => ({
          topic,
          correctCount: countTopicChoices(correctChoices, topic),
          totalCount: countTopicChoices(choices, topic),
        }))
        .filter(({ totalCount }) => totalCount > 0),
    );

    expect(listSubmittedExams(learner).map((exam) => listTopicScores(exam, bank))).toEqual(expected.reverse());
  });

  test('card schedules', () => {
    expect(learner.cardStates).toMatchObject(mapValues(history.cards, (card) => ({ ...card, ease: card.ease / 100 })));
  });

  test('count of cards due in a month', () => {
    const laterDay = '2027-12-20';
    const expected = countMatches(Object.values(history.cards), ({ dueDate }) => dueDate <= laterDay);

    expect(getDeckStatus(learner, bank, ALL_TOPICS, laterDay).dueCount).toBe(expected);
  });

  test.each([
    ['questionsAnswered', () => Object.keys(history.attempts).length],
    ['examsPassed', () => countMatches(history.exams, ({ result }) => result.passed)],
    ['perfectExam', () => Math.max(...history.exams.map(({ result }) => result.correctCount))],
    ['cardsReviewed', () => sumDayField('cardsReviewed')],
    ['cardsSeen', () => Object.keys(history.cards).length],
  ])('badge progress for %s', (ruleType, getExpected) => {
    const badge = bank.badges.find((candidate) => candidate.ruleType === ruleType);

    expect(getBadgeProgress(learner, bank, badge).current).toBe(getExpected());
  });

  // These three have no simpler definition, so the app's own functions run on the unpruned attempts.
  test.each(TEST_IDS)('readiness for %s', (testId) => {
    const expected = estimateReadiness(history.attempts, bank, testId, NOW);

    expect(estimateReadiness(learner.attempts, bank, testId, NOW)).toEqual(expected);
  });

  test('Study next', () => {
    const expected = selectStudyNext(history.attempts, bank, TEST_IDS, NOW);

    expect(selectStudyNext(learner.attempts, bank, TEST_IDS, NOW)).toEqual(expected);
  });

  test('weakest topics', () => {
    expect(listWeakestTopics(learner.attempts, bank)).toEqual(listWeakestTopics(history.attempts, bank));
  });
});

describe('its backup, re-indented and restored on Android', () => {
  let app;

  beforeAll(async () => {
    const fileText = JSON.stringify(JSON.parse(encodeBackup(learner, TODAY).text), null, 4).replaceAll('\n', '\r\n');
    app = await launchOnAndroid();
    app.clock.setNow(NOW);
    app.dispatch(restoreLearner, (await readBackupFile(createPickedFile(fileText))).backup.learner);
    await app.waitForSave();
  }, RUN_TIMEOUT_MS);

  test('loads as the same learner', async () => {
    expect(isDeepStrictEqual((await restartApp(app)).getLearner(), learner)).toBe(true);
  });

  test('leaves no second copy in the profile key', () => {
    expect(app.storage.getEntries()[getStorageKey('profile')]).not.toContain('questionId');
  });
});

import { bankContent } from '../content/bankContent';
import { createBank } from '../study/bank';
import { shiftDay, toDay } from '../study/day';
import { createStorageStandIn } from '../test/standIns/storage';
import { createStoredEntries } from '../test/support/storedEntries';
import { generateStudyHistory } from '../test/support/studyHistory';

async function createSeededStorage(historyOptions) {
  const learner = generateStudyHistory({
    bank: createBank(bankContent),
    seed: 1,
    endDate: new Date(),
    ...historyOptions,
  });
  return createStorageStandIn({ entries: await createStoredEntries(learner) });
}

function createMidCourseStorage() {
  const settings = { testDate: shiftDay(toDay(new Date()), 6) };
  return createSeededStorage({ dayCount: 6, answerCount: 320, examCount: 4, openSetAnswerCount: 6, settings });
}

async function createFailingStorage() {
  const storage = await createMidCourseStorage();
  storage.failWrites();
  return storage;
}

async function createUnreadableStorage() {
  const storage = await createMidCourseStorage();
  storage.failReads({ count: 1 });
  return storage;
}

/** Factories of in-memory storage, by scenario name. A scenario never touches the browser's saved progress. */
export const SCENARIOS = {
  'new-learner': createStorageStandIn,
  'mid-course': createMidCourseStorage,
  'long-history': () => createSeededStorage({ dayCount: 365, answerCount: 30_000, examCount: 300 }),
  'failing-storage': createFailingStorage,
  'unreadable-storage': createUnreadableStorage,
};

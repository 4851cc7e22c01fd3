import { createSnapshotJournal } from '../../stores/journal';
import { createLearnerWriter } from '../../stores/learnerWriter';
import { createStorageStandIn } from '../standIns/storage';

/** Returns the keys and values that the app stores for `learner`, for the `entries` option of the storage stand-in. */
export async function createStoredEntries(learner) {
  const storage = createStorageStandIn();
  const writer = createLearnerWriter(storage, { learner, revision: 0, journal: createSnapshotJournal(learner) });
  await writer.saveLearner(learner);
  return storage.getEntries();
}

import { createRecheckRequest } from '../../../study/readiness';
import { bank, listIds } from '../study/support/studyDriver';
import { getInstant, listQuestions, recordRounds } from './support/attemptHistories';

const questions = listQuestions('CV');
const couplingQuestions = listQuestions('coupling');
const missed = couplingQuestions.slice(-3);
const firstPass = { questions, missed };

function listRecheckIds(attempts, hour) {
  return createRecheckRequest(attempts, bank, { testId: 'CV', topicId: 'coupling' }, getInstant(hour)).questionIds;
}

const filterMissedIds = (questionIds) => questionIds.filter((id) => listIds(missed).includes(id));

describe('the recheck set', () => {
  test('has ten questions of the topic', () => {
    const questionIds = listRecheckIds(recordRounds(firstPass), 5);
    expect(questionIds).toHaveLength(10);
    expect(listIds(couplingQuestions)).toEqual(expect.arrayContaining(questionIds));
  });

  test('prefers corrected misses to questions never missed', () => {
    const attempts = recordRounds(firstPass, { questions: missed, hour: 5 });
    expect(filterMissedIds(listRecheckIds(attempts, 10))).toHaveLength(3);
  });

  test('omits questions whose answer would not be evidence', () => {
    const attempts = recordRounds(firstPass, { questions: couplingQuestions.slice(2), hour: 5 });
    expect(listRecheckIds(attempts, 6).sort()).toEqual(listIds(couplingQuestions.slice(0, 2)).sort());
  });

  test('omits questions in cooldown', () => {
    const attempts = recordRounds(firstPass, { questions, hour: 5 }, { questions, hour: 10 });
    expect(filterMissedIds(listRecheckIds(attempts, 15))).toEqual([]);
  });

  test('omits uncorrected misses', () => {
    expect(filterMissedIds(listRecheckIds(recordRounds(firstPass), 5))).toEqual([]);
  });
});

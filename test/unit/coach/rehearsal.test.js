import { estimateReadiness } from '../../../study/readiness';
import { selectStudyNext } from '../../../study/studyNext';
import { bank, listIds } from '../study/support/studyDriver';
import { getInstant, listQuestions, recordRound, recordRounds, sampleEvenly } from './support/attemptHistories';

const questions = listQuestions('CV');
const missed = sampleEvenly(questions, 19);
const others = questions.filter((question) => !missed.includes(question));
const firstPass = { questions, missed };

const getReadiness = (attempts, hour) => estimateReadiness(attempts, bank, 'CV', getInstant(hour));

/** Returns how many questions of Study next at `hour` were missed in the first pass. */
function countSelectedMisses(attempts, hour) {
  const { questionIds } = selectStudyNext(attempts, bank, ['CV'], getInstant(hour));
  return questionIds.filter((id) => listIds(missed).includes(id)).length;
}

describe('misses corrected at hour 5', () => {
  const attempts = recordRounds(firstPass, { questions: others, hour: 4 }, { questions: missed, hour: 5 });

  test('Study next does not repeat them in the same session', () => {
    expect(countSelectedMisses(attempts, 6)).toBe(0);
  });

  test('Study next rechecks them in the next session', () => {
    expect(countSelectedMisses(attempts, 10)).toBe(10);
  });
});

describe('misses corrected at hours 5 and 10', () => {
  const attempts = recordRounds(firstPass, { questions, hour: 5 }, { questions, hour: 10 });
  const afterOthers = recordRound(attempts, { questions: others, hour: 15 });

  test('Study next withholds them 19 hours later', () => {
    expect(countSelectedMisses(attempts, 29)).toBe(0);
  });

  test('Study next rechecks them 20 hours later', () => {
    expect(countSelectedMisses(attempts, 30)).toBe(10);
  });

  test('Study next withholds them when every other question is recent', () => {
    expect(countSelectedMisses(afterOthers, 16)).toBe(0);
  });

  test('a miss that is not evidence ends the cooldown', () => {
    expect(countSelectedMisses(recordRound(attempts, { questions: missed, missed, hour: 11 }), 15)).toBe(10);
  });

  test('the advice is returnLater when only they are in doubt', () => {
    expect(getReadiness(afterOthers, 20).advice).toEqual({ kind: 'returnLater' });
  });

  test('the advice is recheck after the cooldown', () => {
    expect(getReadiness(afterOthers, 30).advice.kind).toBe('recheck');
  });

  test('a correct answer on each of the next two days gives ready', () => {
    const confirmed = [30, 54].map((hour) => ({ questions: missed, hour })).reduce(recordRound, attempts);
    expect(getReadiness(confirmed, 54).level).toBe('ready');
  });
});

describe('three days after the misses', () => {
  const getLevel = (...correctionHours) =>
    getReadiness(
      recordRounds(firstPass, { questions: others, hour: 5 }, ...correctionHours.map((hour) => ({ questions, hour }))),
      72,
    ).level;

  test('one correct answer each does not give ready', () => {
    expect(getLevel(72)).toBe('close');
  });

  test('two correct answers each give ready', () => {
    expect(getLevel(24, 72)).toBe('ready');
  });
});

test('consecutive sets share no question when every question is in cooldown', () => {
  const attempts = recordRounds({ questions, missed: questions }, { questions, hour: 5 }, { questions, hour: 10 });
  const firstIds = selectStudyNext(attempts, bank, ['CV'], getInstant(15)).questionIds;
  const afterSet = recordRound(attempts, { questions: questions.filter(({ id }) => firstIds.includes(id)), hour: 15 });
  const secondIds = selectStudyNext(afterSet, bank, ['CV'], getInstant(16)).questionIds;
  expect(secondIds.filter((id) => firstIds.includes(id))).toEqual([]);
});

import { TEST_IDS } from '../../../study/bank';
import { estimateReadiness, MIN_EVIDENCE_COUNT } from '../../../study/readiness';
import { createRange } from '../../../utils/collections';
import { bank } from '../study/support/studyDriver';
import {
  getInstant,
  HOURS_PER_DAY,
  HOURS_PER_YEAR,
  listQuestions,
  recordRound,
  recordRounds,
  sampleEvenly,
} from './support/attemptHistories';

const questions = listQuestions('CV');
const quarter = sampleEvenly(questions, 19);

const getReadiness = (attempts, hour = 0, testId = 'CV') => estimateReadiness(attempts, bank, testId, getInstant(hour));
const getWidth = ({ scoreRange }) => scoreRange.high - scoreRange.low;
const createDailyRounds = (dayCount) =>
  createRange(dayCount).map((index) => ({ questions, hour: (index + 1) * HOURS_PER_DAY }));

describe('level', () => {
  test.each(TEST_IDS)('a new learner has no %s score', (testId) => {
    expect(getReadiness({}, 0, testId)).toMatchObject({ testId, level: 'insufficient', scoreRange: null });
  });

  test('a score appears at MIN_EVIDENCE_COUNT answered questions', () => {
    const hasScore = (count) =>
      getReadiness(recordRounds({ questions: sampleEvenly(questions, count) })).scoreRange !== null;
    expect([hasScore(MIN_EVIDENCE_COUNT - 1), hasScore(MIN_EVIDENCE_COUNT)]).toEqual([false, true]);
  });

  test.each([
    [0, 'ready'],
    [5, 'ready'],
    [10, 'close'],
    [19, 'notYet'],
    [75, 'notYet'],
  ])('one pass with %i of 75 missed is %s', (missedCount, expectedLevel) => {
    const attempts = recordRounds({ questions, missed: sampleEvenly(questions, missedCount) });
    expect(getReadiness(attempts).level).toBe(expectedLevel);
  });

  test('one untouched topic prevents ready, however good the others are', () => {
    const otherQuestions = listQuestions('GK').filter(({ topicId }) => topicId !== 'cargo');
    expect(getReadiness(recordRounds({ questions: otherQuestions }), 0, 'GK').level).toBe('close');
  });

  test('answers in one test do not affect another', () => {
    expect(getReadiness(recordRounds({ questions }), 0, 'AB')).toEqual(getReadiness({}, 0, 'AB'));
  });
});

describe('score range', () => {
  test('contains the first-try score', () => {
    const { low, high } = getReadiness(recordRounds({ questions, missed: quarter })).scoreRange;
    expect(low).toBeLessThan(75);
    expect(high).toBeGreaterThan(75);
  });

  test('stays below 100 for a perfect record', () => {
    expect(getReadiness(recordRounds({ questions }, ...createDailyRounds(3)), 72).scoreRange.high).toBe(99);
  });

  test('narrows with more answers', () => {
    const partial = getReadiness(recordRounds({ questions: quarter }));
    expect(getWidth(getReadiness(recordRounds({ questions })))).toBeLessThan(getWidth(partial));
  });
});

describe('evidence', () => {
  const firstPass = recordRounds({ questions, missed: quarter });

  test('an immediate retry of every miss changes nothing', () => {
    expect(getReadiness(recordRound(firstPass, { questions: quarter, hour: 1 }), 1)).toEqual(
      getReadiness(firstPass, 1),
    );
  });

  test('misses corrected hours later raise the range', () => {
    const corrected = getReadiness(recordRound(firstPass, { questions: quarter, hour: 5 }), 5);
    expect(corrected.scoreRange.high).toBeGreaterThan(getReadiness(firstPass, 5).scoreRange.high);
  });

  test('retrying misses every few hours until each guess is correct does not give ready', () => {
    const remainingCounts = [19, 13, 9, 6, 4, 2, 1, 0];
    const retries = remainingCounts.slice(1).map((remainingCount, index) => ({
      questions: quarter.slice(0, remainingCounts[index]),
      missed: quarter.slice(0, remainingCount),
      hour: 5 * (index + 1),
    }));
    expect(getReadiness(retries.reduce(recordRound, firstPass), retries.at(-1).hour).level).not.toBe('ready');
  });

  test('three correct rounds on the day of the misses do not give ready', () => {
    const attempts = [5, 10, 15].map((hour) => ({ questions, hour })).reduce(recordRound, firstPass);
    expect(getReadiness(attempts, 15).level).toBe('close');
  });

  test('correct rounds on three later days give ready, whatever the number of first misses', () => {
    const failingMissedCounts = createRange(questions.length + 1).filter((missedCount) => {
      const attempts = recordRounds(
        { questions, missed: sampleEvenly(questions, missedCount) },
        ...createDailyRounds(3),
      );
      return getReadiness(attempts, 3 * HOURS_PER_DAY).level !== 'ready';
    });
    expect(failingMissedCounts).toEqual([]);
  });

  test('later misses remove ready', () => {
    const attempts = recordRounds({ questions }, { questions, missed: quarter, hour: HOURS_PER_DAY });
    expect(getReadiness(attempts, HOURS_PER_DAY).level).not.toBe('ready');
  });

  test('exam answers count like practice answers', () => {
    expect(getReadiness(recordRounds({ questions, missed: quarter, context: 'exam' }))).toEqual(
      getReadiness(firstPass),
    );
  });

  test('correct answers after a definition lookup give no score', () => {
    expect(getReadiness(recordRounds({ questions, wasAssisted: true })).level).toBe('insufficient');
  });

  test('a definition lookup does not hide a first miss', () => {
    const attempts = recordRounds(
      { questions: quarter, missed: quarter, wasAssisted: true },
      { questions: questions.filter((question) => !quarter.includes(question)) },
    );
    expect(getReadiness(attempts).level).not.toBe('ready');
  });
});

describe('age of evidence', () => {
  const attempts = recordRounds({ questions, missed: sampleEvenly(questions, 3) });

  test('ready lasts a week without study', () => {
    expect(getReadiness(attempts, 7 * HOURS_PER_DAY).level).toBe('ready');
  });

  test('ready becomes close after four weeks without study', () => {
    expect(getReadiness(attempts, 28 * HOURS_PER_DAY).level).toBe('close');
  });

  test('the range widens as evidence ages', () => {
    expect(getWidth(getReadiness(attempts, 28 * HOURS_PER_DAY))).toBeGreaterThan(getWidth(getReadiness(attempts)));
  });

  test('answers dated a year ahead count as a year old', () => {
    expect(getReadiness(attempts, -HOURS_PER_YEAR)).toEqual(getReadiness(attempts, HOURS_PER_YEAR));
  });

  test('one pass under a corrected clock restores ready', () => {
    const repeated = recordRound(attempts, { questions, hour: -HOURS_PER_YEAR });
    expect(getReadiness(repeated, -HOURS_PER_YEAR).level).toBe('ready');
  });
});

describe('advice', () => {
  const couplingMisses = listQuestions('coupling').slice(0, 15);
  const firstPass = recordRounds({ questions, missed: couplingMisses });

  test('a new learner starts with the first topic', () => {
    expect(getReadiness({}, 0, 'GK').advice).toEqual({ kind: 'answerUnseen', topicId: 'vehicle-inspection' });
  });

  test('an untouched topic comes before misses', () => {
    const attempts = recordRounds({ questions: listQuestions('coupling'), missed: couplingMisses });
    expect(getReadiness(attempts, 5).advice).toEqual({ kind: 'answerUnseen', topicId: 'driving-combinations' });
  });

  test('is returnLater while no answer would be evidence', () => {
    expect(getReadiness(firstPass, 3).advice).toEqual({ kind: 'returnLater' });
  });

  test('is not returnLater while one question is unseen', () => {
    const attempts = recordRounds({ questions: questions.slice(1), missed: couplingMisses });
    expect(getReadiness(attempts).advice).toEqual({ kind: 'answerUnseen', topicId: questions[0].topicId });
  });

  test('names the topic of the misses once they can be evidence', () => {
    expect(getReadiness(firstPass, 4).advice).toEqual({ kind: 'fixMisses', topicId: 'coupling' });
  });

  test('is recheck when immediate retries emptied the Missed filter', () => {
    const attempts = recordRound(firstPass, { questions: couplingMisses });
    expect(getReadiness(attempts, 4).advice).toEqual({ kind: 'recheck', topicId: 'coupling' });
  });

  test('is takeExam when ready', () => {
    expect(getReadiness(recordRounds({ questions })).advice).toEqual({ kind: 'takeExam' });
  });
});

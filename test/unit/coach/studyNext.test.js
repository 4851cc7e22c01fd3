import { getQuestion, TEST_IDS } from '../../../study/bank';
import { selectStudyNext } from '../../../study/studyNext';
import { bank, listIds } from '../study/support/studyDriver';
import {
  getInstant,
  HOURS_PER_DAY,
  HOURS_PER_YEAR,
  listQuestions,
  recordRound,
  recordRounds,
  sampleEvenly,
} from './support/attemptHistories';

const questions = listQuestions('AB');
const sample = sampleEvenly(questions, 4).map((question) => questions[questions.indexOf(question) + 15]);
const others = questions.filter((question) => !sample.includes(question));

function selectSet(attempts, hour = 0, testIds = ['AB']) {
  const { questionIds, reason } = selectStudyNext(attempts, bank, testIds, getInstant(hour));
  return { questionIds, reason, questions: questionIds.map((id) => getQuestion(bank, id)) };
}

function expectSampleFirst({ questionIds }) {
  expect(questionIds.slice(0, sample.length).sort()).toEqual(listIds(sample).sort());
}

describe('a new learner', () => {
  test('gets ten different topics', () => {
    expect(new Set(selectSet({}, 0, TEST_IDS).questions.map(({ topicId }) => topicId)).size).toBe(10);
  });

  test('gets unseen questions, with General Knowledge leading', () => {
    expect(selectSet({}, 0, TEST_IDS).reason).toEqual({
      testId: 'GK',
      unseenCount: 10,
      missedCount: 0,
      recheckCount: 0,
    });
  });

  test('gets the questions of a topic in bank order', () => {
    const selected = selectSet({}).questions.filter(({ topicId }) => topicId === 'air-brake-parts');
    expect(listIds(selected)).toEqual(listIds(listQuestions('air-brake-parts').slice(0, 5)));
  });

  test('gets the same set whatever the order of testIds', () => {
    expect(selectSet({}, 0, ['CV', 'AB', 'GK'])).toEqual(selectSet({}, 0, TEST_IDS));
  });
});

describe('ranking', () => {
  test('misses come first once they can be evidence', () => {
    expectSampleFirst(selectSet(recordRounds({ questions, missed: sample }), 4));
  });

  test('a recent miss waits while other questions are unseen', () => {
    expect(selectSet(recordRounds({ questions: sample, missed: sample }), 1).reason.unseenCount).toBe(10);
  });

  test('a miss that was retried at once still comes first', () => {
    expectSampleFirst(selectSet(recordRounds({ questions, missed: sample }, { questions: sample }), 5));
  });

  test('a miss on an immediate repeat comes first', () => {
    expectSampleFirst(selectSet(recordRounds({ questions }, { questions: sample, missed: sample }), 5));
  });

  test('unseen questions come before correctly answered ones', () => {
    expectSampleFirst(selectSet(recordRounds({ questions: others }), 5));
  });

  test('questions correct once come before questions correct twice', () => {
    expectSampleFirst(selectSet(recordRounds({ questions: others }, { questions, hour: 5 }), 10));
  });

  test('questions not seen for weeks come before those seen yesterday', () => {
    const attempts = recordRounds({ questions: sample }, { questions: others, hour: 20 * HOURS_PER_DAY });
    expectSampleFirst(selectSet(attempts, 21 * HOURS_PER_DAY));
  });

  test('questions answered under a clock a year ahead are rechecked first', () => {
    expectSampleFirst(selectSet(recordRounds({ questions: sample, hour: HOURS_PER_YEAR }, { questions: others }), 5));
  });

  test('an exam-pool miss comes before a regulation-only miss', () => {
    const topicQuestions = listQuestions('driver-fitness');
    const missed = [
      topicQuestions.findLast(({ inExamPool }) => inExamPool),
      topicQuestions.find(({ inExamPool }) => !inExamPool),
    ];
    const { questionIds } = selectSet(recordRounds({ questions: listQuestions('GK'), missed }), 5, ['GK']);
    expect(questionIds.slice(0, 2)).toEqual(listIds(missed));
  });

  test('a strong learner gets unseen regulation-only questions before rechecks', () => {
    const attempts = recordRounds({ questions: listQuestions('GK').filter(({ inExamPool }) => inExamPool) });
    expect(selectSet(attempts, 7 * HOURS_PER_DAY, ['GK']).reason.unseenCount).toBe(10);
  });

  test('the weakest test supplies the most questions', () => {
    const missed = TEST_IDS.flatMap((testId) => sampleEvenly(listQuestions(testId), testId === 'CV' ? 30 : 15));
    expect(selectSet(recordRounds({ questions: bank.questions, missed }), 5, TEST_IDS).reason.testId).toBe('CV');
  });

  test('consecutive sets share no question when every question is recent', () => {
    const attempts = recordRounds({ questions, missed: sample });
    const firstSet = selectSet(attempts, 1);
    const secondSet = selectSet(recordRound(attempts, { questions: firstSet.questions, hour: 1 }), 1);
    expect(secondSet.questionIds.filter((id) => firstSet.questionIds.includes(id))).toEqual([]);
  });
});

test('the reason counts unseen, missed and rechecked questions', () => {
  const attempts = recordRounds({ questions: others, missed: others.slice(0, 1) });
  expect(selectSet(attempts, 5).reason).toEqual({ testId: 'AB', unseenCount: 4, missedCount: 1, recheckCount: 5 });
});

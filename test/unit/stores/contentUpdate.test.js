import { ALL_TOPICS, getQuestion } from '../../../study/bank';
import { chooseExamAnswer, findOpenExam, listSubmittedExams, listTopicScores, submitExam } from '../../../study/exam';
import { answerQuestion, findActiveSet } from '../../../study/practice';
import { restoreLearner } from '../../../study/restore';
import { filterQuestions, getScopeStatistics } from '../../../study/statistics';
import { replaceItem, sumValues } from '../../../utils/collections';
import { bank, getCurrentQuestion, launchApp, launchSampleApp, restartApp, sampleLearner } from './support/appProcess';

const NEXT_VERSION = 'next';
const openSet = findActiveSet(sampleLearner);
const openExam = findOpenExam(sampleLearner);
const [pastExam] = listSubmittedExams(sampleLearner);

function changeQuestions(questionIds, getChanges) {
  const questions = bank.questions.map((question) =>
    questionIds.includes(question.id) ? { ...question, ...getChanges(question) } : question,
  );
  return { ...bank, version: NEXT_VERSION, questions };
}

/** The bank must keep its size, so each removed question is replaced by one with a new id. */
function removeQuestions(questionIds) {
  return changeQuestions(questionIds, ({ id }) => ({ id: `${id}-replacement` }));
}

async function loadWithContent(content) {
  return (await launchSampleApp({ content })).getLearner();
}

test('reordering the cards and questions changes only the content version', async () => {
  const reordered = { cards: [...bank.cards].reverse(), questions: [...bank.questions].reverse() };

  expect(await loadWithContent({ ...bank, ...reordered, version: NEXT_VERSION })).toEqual({
    ...sampleLearner,
    settings: { ...sampleLearner.settings, contentVersion: NEXT_VERSION },
  });
});

describe('removing questions', () => {
  const removedIds = [openSet, openExam, pastExam].map(({ questionIds }) => questionIds[0]);

  test('keeps all progress outside the open set and exam', async () => {
    const { profile, attempts, bookmarks, cardStates, dayActivity, badgeAwards } = sampleLearner;
    const expected = { profile, attempts, bookmarks, cardStates, dayActivity, badgeAwards };

    expect(await loadWithContent(removeQuestions(removedIds))).toMatchObject(expected);
  });

  test('stops counting their attempts', async () => {
    const app = await launchSampleApp({ content: removeQuestions([openSet.questionIds[0]]) });
    const { attemptedCount } = getScopeStatistics(app.getLearner().attempts, app.getStatus().bank, ALL_TOPICS);

    expect(attemptedCount).toBe(Object.keys(sampleLearner.attempts).length - 1);
  });

  test('is saved, so the same substitute returns after a restart', async () => {
    const content = removeQuestions(removedIds);
    const app = await launchSampleApp({ content });

    expect((await restartApp(app, { content })).getLearner()).toEqual(app.getLearner());
  });

  test('applies to a restored backup as well', async () => {
    const app = await launchApp({ content: removeQuestions([openSet.questionIds[0]]) });

    expect(findActiveSet(app.dispatch(restoreLearner, sampleLearner)).questionIds).toEqual(
      openSet.questionIds.slice(1),
    );
  });
});

describe('an open set', () => {
  const loadSetWithout = async (questionIds) => findActiveSet(await loadWithContent(removeQuestions(questionIds)));

  test('stays on its question when an earlier one is removed', async () => {
    expect(await loadSetWithout([openSet.questionIds[0]])).toEqual({
      ...openSet,
      questionIds: openSet.questionIds.slice(1),
      optionOrders: openSet.optionOrders.slice(1),
      answers: openSet.answers.slice(1),
      currentIndex: 2,
    });
  });

  test('moves on when its current question is removed', async () => {
    const set = await loadSetWithout([openSet.questionIds[3]]);

    expect(set.questionIds[set.currentIndex]).toBe(openSet.questionIds[4]);
  });

  test('returns to its last answer when every unanswered question is removed', async () => {
    expect(await loadSetWithout(openSet.questionIds.slice(3))).toMatchObject({
      answers: openSet.answers.slice(0, 3),
      currentIndex: 2,
    });
  });

  test('is dropped when all its questions are removed', async () => {
    expect(await loadSetWithout(openSet.questionIds)).toBeUndefined();
  });
});

describe('an open exam', () => {
  const content = removeQuestions([openExam.questionIds[0]]);

  test('gets an unanswered substitute for a removed question and keeps the rest', async () => {
    expect(findOpenExam(await loadWithContent(content))).toEqual({
      ...openExam,
      questionIds: replaceItem(openExam.questionIds, 0, expect.any(String)),
      optionOrders: replaceItem(openExam.optionOrders, 0, expect.any(String)),
      answers: replaceItem(openExam.answers, 0, null),
      flagged: replaceItem(openExam.flagged, 0, false),
    });
  });

  test('is still scored out of 50 distinct questions', async () => {
    const app = await launchSampleApp({ content });
    const exam = app.dispatch(submitExam).examSessions[openExam.id];

    expect(new Set(exam.questionIds.filter((id) => app.getStatus().bank.questionsById.has(id))).size).toBe(50);
    expect(exam.percent).toBe(exam.correctCount * 2);
  });

  test('loses an answer whose option was removed', async () => {
    const { id, options } = getCurrentQuestion(openExam);
    const app = await launchSampleApp();
    app.dispatch(chooseExamAnswer, id, options.length - 1);
    await app.waitForSave();
    const shortened = changeQuestions([id], () => ({ options: options.slice(0, -1), correctIndex: 0 }));
    const learner = (await restartApp(app, { content: shortened })).getLearner();

    expect(findOpenExam(learner).answers).toEqual(replaceItem(openExam.answers, openExam.currentIndex, null));
  });
});

describe('a past result', () => {
  const content = removeQuestions([pastExam.questionIds[0]]);

  test('keeps its score when a question is removed', async () => {
    expect(listSubmittedExams(await loadWithContent(content))).toEqual([pastExam]);
  });

  test('breaks down the questions that remain', async () => {
    const updatedBank = (await launchSampleApp({ content })).getStatus().bank;

    expect(sumValues(listTopicScores(pastExam, updatedBank).map(({ totalCount }) => totalCount))).toBe(49);
  });
});

describe('a corrected answer key', () => {
  const { id, options, correctIndex: oldKey } = getCurrentQuestion(openSet);
  const newKey = (oldKey + 1) % options.length;

  test.each([
    ['chose the old key', oldKey],
    ['chose the new key and was told that it was wrong', newKey],
  ])('puts the question under Missed for a learner who %s', async (_name, chosenIndex) => {
    const app = await launchSampleApp();
    app.dispatch(answerQuestion, id, chosenIndex);
    await app.waitForSave();
    const content = changeQuestions([id], () => ({ correctIndex: newKey }));
    const learner = (await restartApp(app, { content })).getLearner();

    expect(filterQuestions(learner, [getQuestion(bank, id)], 'missed')).toHaveLength(1);
  });
});

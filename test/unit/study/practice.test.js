import { advanceSet, answerQuestion, DEFAULT_SET_SIZE, startSet } from '../../../study/practice';
import { getSessionItem, listSessionItems } from '../../../study/session';
import { bank, getWrongIndex, listIds, StudyDriver } from './support/studyDriver';

const questions = bank.questions.slice(0, 30);
const questionIds = listIds(questions);
const [firstQuestion, secondQuestion] = questions;

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

function listOptionOrders() {
  return listSessionItems(driver.activeSet, bank).map((item) => item.optionOrder);
}

describe('starting a set', () => {
  test('the default size is 10', () => {
    expect(DEFAULT_SET_SIZE).toBe(10);
  });

  test.each([10, 20])('an ordered set of %i takes the first matching questions', (size) => {
    driver.dispatch(startSet, { questionIds, size, isShuffled: false });
    expect(driver.activeSet.questionIds).toEqual(questionIds.slice(0, size));
  });

  test('a set without a size takes each matching question once', () => {
    driver.dispatch(startSet, { questionIds, isShuffled: true });
    expect([...driver.activeSet.questionIds].sort()).toEqual([...questionIds].sort());
  });

  test('a set is not padded to its requested size', () => {
    driver.dispatch(startSet, { questionIds: questionIds.slice(0, 3), size: 10, isShuffled: true });
    expect(driver.activeSet.questionIds).toHaveLength(3);
  });

  test('shuffled sets of 10 draw from all 30 matching questions', () => {
    const drawnIds = new Set();
    for (let setIndex = 0; setIndex < 40; setIndex += 1) {
      driver.dispatch(startSet, { questionIds, size: 10, isShuffled: true });
      driver.activeSet.questionIds.forEach((id) => drawnIds.add(id));
    }
    expect(drawnIds.size).toBe(30);
  });

  test('a set records its topic and filter and starts at index 0', () => {
    driver.dispatch(startSet, { questionIds, isShuffled: false, topicId: 'vehicle-inspection', filter: 'missed' });
    expect(driver.activeSet).toMatchObject({ topicId: 'vehicle-inspection', filter: 'missed', currentIndex: 0 });
  });

  test('a request with no questions is refused and keeps the active set', () => {
    driver.startOrderedSet(questions);
    driver.expectRefusal(startSet, { questionIds: [], size: 10, isShuffled: true });
  });

  test('a new set replaces the active one', () => {
    driver.startOrderedSet([firstQuestion]);
    driver.startOrderedSet([secondQuestion]);
    expect(Object.values(driver.learner.practiceSets)).toMatchObject([{ questionIds: [secondQuestion.id] }]);
  });

  test('replacing a set keeps its attempts and XP', () => {
    driver.startOrderedSet(questions);
    driver.dispatch(answerQuestion, firstQuestion.id, firstQuestion.correctIndex);
    driver.startOrderedSet([secondQuestion]);
    expect(driver.learner.attempts[firstQuestion.id]).toHaveLength(1);
    expect(driver.xpTotal).toBe(10);
  });

  test('a set started with the clock set back survives the pruning of older sets', () => {
    for (const question of questions) driver.completeSet([question]);
    driver.setDay('2020-01-01');
    driver.startOrderedSet([secondQuestion]);
    expect(driver.activeSet.questionIds).toEqual([secondQuestion.id]);
  });
});

describe('option order', () => {
  test('each option is displayed exactly once', () => {
    driver.startOrderedSet(bank.questions);
    const sortedOrders = listOptionOrders().map((order) => [...order].sort());
    expect(sortedOrders).toEqual(bank.questions.map((question) => [...question.options.keys()]));
  });

  test('all 24 permutations of four options occur', () => {
    driver.startOrderedSet(bank.questions.filter((question) => question.options.length === 4));
    expect(new Set(listOptionOrders().map(String)).size).toBe(24);
  });

  test('the order is the same after a restart', () => {
    driver.startOrderedSet(questions);
    const originalOrders = listOptionOrders();
    driver.dispatch(answerQuestion, firstQuestion.id, firstQuestion.correctIndex);
    driver.reloadLearner();
    expect(listOptionOrders()).toEqual(originalOrders);
  });

  test('chosenIndex is the bank index, not the display index', () => {
    driver.completeSet(questions);
    const chosenIndexes = questionIds.map((id) => driver.learner.attempts[id][0].chosenIndex);
    expect(chosenIndexes).toEqual(questions.map((question) => question.correctIndex));
  });
});

describe('an unanswered question', () => {
  beforeEach(() => driver.startOrderedSet(questions));

  test.each([
    [true, firstQuestion.correctIndex],
    [false, getWrongIndex(firstQuestion)],
  ])('an answer writes one attempt with correct=%p', (correct, chosenIndex) => {
    driver.setClock('2027-01-07T18:00Z');
    driver.dispatch(answerQuestion, firstQuestion.id, chosenIndex);
    expect(Object.values(driver.learner.attempts).flat()).toMatchObject([
      {
        questionId: firstQuestion.id,
        chosenIndex,
        correct,
        context: 'practice',
        sessionId: driver.activeSet.id,
        answeredAt: '2027-01-07T18:00:00.000Z',
      },
    ]);
  });

  test('advancing is refused', () => {
    driver.expectRefusal(advanceSet, firstQuestion.id);
  });

  test('an answer to a later question is refused', () => {
    driver.expectRefusal(answerQuestion, secondQuestion.id, 0);
  });

  test.each([-1, 4, 0.5, NaN])('chosenIndex %p is refused', (chosenIndex) => {
    driver.expectRefusal(answerQuestion, firstQuestion.id, chosenIndex);
  });
});

describe('an answered question', () => {
  const wrongIndex = getWrongIndex(firstQuestion);

  beforeEach(() => {
    driver.startOrderedSet(questions);
    driver.dispatch(answerQuestion, firstQuestion.id, wrongIndex);
  });

  test('a different answer is refused', () => {
    driver.expectRefusal(answerQuestion, firstQuestion.id, firstQuestion.correctIndex);
  });

  test('a repeated answer is refused', () => {
    driver.expectRefusal(answerQuestion, firstQuestion.id, wrongIndex);
  });

  test('a restart before Next returns to the locked answer', () => {
    driver.reloadLearner();
    const item = getSessionItem(driver.activeSet, bank, driver.activeSet.currentIndex);
    expect(item).toMatchObject({ index: 0, chosenIndex: wrongIndex, isCorrect: false });
  });

  test('a second answer after a restart is refused', () => {
    driver.reloadLearner();
    driver.expectRefusal(answerQuestion, firstQuestion.id, firstQuestion.correctIndex);
  });

  test('a retry in a new set writes a second attempt', () => {
    driver.completeSet([firstQuestion]);
    expect(driver.learner.attempts[firstQuestion.id]).toMatchObject([{ correct: false }, { correct: true }]);
  });

  describe('after Next', () => {
    beforeEach(() => driver.dispatch(advanceSet, firstQuestion.id));

    test('the following question is current', () => {
      expect(driver.activeSet.currentIndex).toBe(1);
    });

    test('the earlier answer can still be read', () => {
      expect(getSessionItem(driver.activeSet, bank, 0)).toMatchObject({ chosenIndex: wrongIndex, isCorrect: false });
    });

    test('a stale answer to the earlier question is refused', () => {
      driver.expectRefusal(answerQuestion, firstQuestion.id, firstQuestion.correctIndex);
    });

    test('a stale Next does not skip the explanation of the following question', () => {
      driver.dispatch(answerQuestion, secondQuestion.id, secondQuestion.correctIndex);
      driver.expectRefusal(advanceSet, firstQuestion.id);
    });
  });
});

describe('finishing a set', () => {
  test('the set stays active between its last answer and Next', () => {
    driver.startOrderedSet([firstQuestion]);
    driver.dispatch(answerQuestion, firstQuestion.id, firstQuestion.correctIndex);
    expect(driver.activeSet).toMatchObject({ status: 'active', finishedAt: null });
  });

  test('Next on the last question finishes the set', () => {
    driver.setClock('2027-01-07T18:00Z');
    const set = driver.completeSet([firstQuestion, secondQuestion]);
    expect(set).toMatchObject({ status: 'done', finishedAt: '2027-01-07T18:00:00.000Z' });
  });

  test('a repeated Next on the last question is refused', () => {
    driver.completeSet([firstQuestion]);
    driver.expectRefusal(advanceSet, firstQuestion.id);
  });

  test('an answer without an active set is refused', () => {
    driver.completeSet([firstQuestion]);
    driver.expectRefusal(answerQuestion, firstQuestion.id, firstQuestion.correctIndex);
  });

  test('a finished set keeps its own results after its misses are retried', () => {
    const { id } = driver.completeSet(questions.slice(0, 3), { correctCount: 1 });
    driver.completeSet(questions.slice(1, 3));
    const items = listSessionItems(driver.learner.practiceSets[id], bank);
    expect(items.map((item) => item.isCorrect)).toEqual([true, false, false]);
  });
});

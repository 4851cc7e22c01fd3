/** @jest-environment ./test/unit/study/support/timeZoneEnvironment.js */
import { listCardsRatedAgain, rateCard } from '../../../study/deck';
import { updateSettings } from '../../../study/settings';
import { bank, listIds, StudyDriver } from './support/studyDriver';
import { describeInEachZone } from './support/timeZones';

const firstCard = bank.cards[0];
const lastCard = bank.cards.at(-1);

let driver;
beforeEach(() => {
  driver = new StudyDriver();
  driver.setDay('2027-01-07');
});

function listTopicIds(cards) {
  return [...new Set(cards.map((card) => card.topicId))];
}

describe('decks', () => {
  test('a fresh install has 140 new cards, 20 available and none due', () => {
    expect(driver.getDeckStatus()).toMatchObject({ newCount: 140, availableNewCount: 20, dueCount: 0 });
  });

  test('the first 11 new cards come from 11 topics', () => {
    expect(listTopicIds(driver.reviewCards(11))).toHaveLength(11);
  });

  test('a topic deck has only cards of that topic', () => {
    expect(listTopicIds(driver.reviewCards(20, { deckId: 'cargo' }))).toEqual(['cargo']);
  });

  test('the main deck has only cards of the selected tests', () => {
    driver.dispatch(updateSettings, { testIds: ['AB'] });
    expect(listTopicIds(driver.reviewCards(20))).toEqual(['air-brake-parts', 'air-brake-use']);
  });

  test('the topic deck of an unselected test can still be reviewed', () => {
    driver.dispatch(updateSettings, { testIds: ['AB'] });
    expect(driver.reviewCards(1, { deckId: 'cargo' })).toMatchObject([{ topicId: 'cargo' }]);
  });

  test.each(['again', 'hard', 'good', 'easy'])('a second %s rating 100 ms after the first is refused', (rating) => {
    driver.dispatch(rateCard, firstCard.id, rating);
    driver.setClock('2027-01-07T12:00:00.100');
    driver.expectRefusal(rateCard, firstCard.id, rating);
  });

  test('a rating of an unknown cardId is refused', () => {
    driver.expectRefusal(rateCard, 'unknown', 'good');
  });
});

describeInEachZone(() => {
  describe('the daily limit of new cards', () => {
    test('ends a session of 25 after 20', () => {
      expect(driver.reviewCards(25)).toHaveLength(20);
    });

    test('refuses a 21st new card at 23:59', () => {
      driver.reviewCards(20);
      driver.setClock('2027-01-07T23:59');
      driver.expectRefusal(rateCard, lastCard.id, 'good');
    });

    test('is shared by all decks', () => {
      driver.reviewCards(9, { deckId: 'vehicle-inspection' });
      driver.reviewCards(9, { deckId: 'air-brake-use' });
      expect(driver.reviewCards(9, { deckId: 'cargo' })).toHaveLength(2);
    });

    test('resets at local midnight', () => {
      driver.setClock('2027-01-07T23:59');
      driver.reviewCards(20);
      driver.setClock('2027-01-08T00:00');
      expect(driver.getDeckStatus()).toMatchObject({ newCount: 120, availableNewCount: 20 });
    });

    test('does not count due cards', () => {
      driver.reviewCards(5);
      driver.advanceDay();
      expect(driver.reviewCards(30)).toHaveLength(25);
    });

    test('does not hide a due card once it is reached', () => {
      driver.dispatch(rateCard, lastCard.id, 'good');
      driver.advanceDay();
      for (const card of bank.cards.slice(0, 20)) driver.dispatch(rateCard, card.id, 'good');
      expect(listIds(driver.reviewCards(5))).toEqual([lastCard.id]);
    });
  });

  describe('due cards', () => {
    test.each([
      ['2027-01-07T23:59:59', 0],
      ['2027-01-08T00:00:00', 3],
      ['2027-02-01T12:00:00', 3],
    ])('three cards due on January 8 give at %s a due count of %i', (dateTime, expected) => {
      driver.reviewCards(3);
      driver.setClock(dateTime);
      expect(driver.getDeckStatus().dueCount).toBe(expected);
    });

    test('a due card precedes the new cards', () => {
      driver.dispatch(rateCard, lastCard.id, 'good');
      driver.advanceDay();
      expect(driver.getDeckStatus().nextCard).toBe(lastCard);
    });

    test('the most overdue card is first', () => {
      driver.dispatch(rateCard, lastCard.id, 'good');
      driver.advanceDay();
      driver.dispatch(rateCard, firstCard.id, 'good');
      driver.advanceDay();
      expect(driver.getDeckStatus().nextCard).toBe(lastCard);
    });
  });

  describe('an empty queue', () => {
    test('reports the earliest due date of a deck without new cards', () => {
      driver.reviewCards(20, { deckId: 'cargo' });
      driver.advanceDay();
      driver.reviewCards(1, { deckId: 'cargo', rating: 'easy' });
      driver.reviewCards(20, { deckId: 'cargo' });
      expect(driver.getDeckStatus('cargo')).toMatchObject({ nextCard: undefined, nextDueDate: '2027-01-14' });
    });

    test('reports tomorrow for a deck whose new cards exceed the limit', () => {
      for (const card of bank.cards.slice(0, 20)) driver.dispatch(rateCard, card.id, 'good');
      expect(driver.getDeckStatus('coupling')).toMatchObject({ nextCard: undefined, nextDueDate: '2027-01-08' });
    });
  });

  describe('a card rated Again', () => {
    beforeEach(() => {
      driver.setClock('2027-01-07T23:00');
      driver.dispatch(rateCard, firstCard.id, 'again');
      driver.dispatch(rateCard, lastCard.id, 'hard');
    });

    test('is due tomorrow', () => {
      expect(driver.learner.cardStates[firstCard.id].dueDate).toBe('2027-01-08');
    });

    test('is offered for an unscheduled review on the same day', () => {
      expect(listCardsRatedAgain(driver.learner, bank, '2027-01-07')).toEqual([firstCard]);
    });

    test('is not offered for an unscheduled review on the next day', () => {
      expect(listCardsRatedAgain(driver.learner, bank, '2027-01-08')).toEqual([]);
    });
  });
});

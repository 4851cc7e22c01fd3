import { createRange, mapValues } from '../utils/collections';
import { addDayCounts, markDayActive, XP_REWARDS } from './activity';
import { ALL_TOPICS, type Bank, type Flashcard, type TestId } from './bank';
import { applyRating, createCardState, repairDueDate } from './cardSchedule';
import { type Day, shiftDay, toDay } from './day';
import type { CardRating, CardState, Learner, Profile, RuleContext } from './learner';

export const NEW_CARDS_PER_DAY = 20;

/** A topic id, or `ALL_TOPICS` for every topic of the learner's tests. */
export type DeckId = string;

export type DeckStatus = {
  totalCount: number;
  dueCount: number;
  newCount: number;
  /** New cards that today's limit still admits. */
  availableNewCount: number;
  /** The head of the review queue: due cards, oldest first, then new cards. */
  nextCard: Flashcard | undefined;
  /** The first date after today on which the queue has a card. */
  nextDueDate: Day | undefined;
};

export function listDeckCards(bank: Bank, deckId: DeckId, testIds: TestId[]): Flashcard[] {
  const topicIds = bank.topics
    .filter((topic) => (deckId === ALL_TOPICS ? testIds.includes(topic.testId) : topic.id === deckId))
    .map((topic) => topic.id);
  return bank.cards.filter((card) => topicIds.includes(card.topicId));
}

/** Orders `cards` round-robin by topic, so that each day's new cards span the topics. */
function interleaveTopics(cards: Flashcard[]): Flashcard[] {
  const topicIds = [...new Set(cards.map((card) => card.topicId))];
  const cardsByTopic = topicIds.map((topicId) => cards.filter((card) => card.topicId === topicId));
  const roundCount = Math.max(0, ...cardsByTopic.map((topicCards) => topicCards.length));
  return createRange(roundCount).flatMap((round) => cardsByTopic.flatMap((topicCards) => topicCards[round] ?? []));
}

function countNewCardsToday(profile: Profile, today: Day): number {
  return profile.newCardsDate === today ? profile.newCardsToday : 0;
}

export function getCardState(learner: Learner, cardId: string, today: Day): CardState {
  return learner.cardStates[cardId] ?? createCardState(cardId, today);
}

export function getDeckStatus(learner: Learner, bank: Bank, deckId: DeckId, today: Day): DeckStatus {
  const cards = interleaveTopics(listDeckCards(bank, deckId, learner.settings.testIds));
  const states = cards.map((card) => getCardState(learner, card.id, today));
  const newStates = states.filter((state) => state.isNew);
  const dueStates = states.filter((state) => !state.isNew && state.dueDate <= today);
  const remainingLimit = Math.max(0, NEW_CARDS_PER_DAY - countNewCardsToday(learner.profile, today));
  const availableNewStates = newStates.slice(0, remainingLimit);

  const oldestDueDate = dueStates.map((state) => state.dueDate).sort()[0];
  const nextState = dueStates.find((state) => state.dueDate === oldestDueDate) ?? availableNewStates[0];
  const tomorrow = shiftDay(today, 1);
  const futureDates = states.map((state) => (state.isNew ? tomorrow : state.dueDate)).filter((date) => date > today);
  return {
    totalCount: cards.length,
    dueCount: dueStates.length,
    newCount: newStates.length,
    availableNewCount: availableNewStates.length,
    nextCard: nextState && bank.cardsById.get(nextState.cardId),
    nextDueDate: futureDates.sort()[0],
  };
}

export function listCardsRatedAgain(learner: Learner, bank: Bank, today: Day): Flashcard[] {
  return bank.cards.filter((card) => {
    const { lastRating, lastReviewedAt } = getCardState(learner, card.id, today);
    return lastRating === 'again' && lastReviewedAt !== null && toDay(new Date(lastReviewedAt)) === today;
  });
}

/** Reviews a card. A card that is not due, or is new beyond today's limit, is refused. */
export function rateCard(learner: Learner, { bank, now }: RuleContext, cardId: string, rating: CardRating): Learner {
  const today = toDay(now);
  const state = getCardState(learner, cardId, today);
  const newCardsToday = countNewCardsToday(learner.profile, today);
  const isInQueue = state.isNew ? newCardsToday < NEW_CARDS_PER_DAY : state.dueDate <= today;
  if (!bank.cardsById.has(cardId) || !isInQueue) return learner;

  const rated: Learner = {
    ...learner,
    cardStates: { ...learner.cardStates, [cardId]: applyRating(state, rating, now) },
    profile: state.isNew
      ? { ...learner.profile, newCardsToday: newCardsToday + 1, newCardsDate: today }
      : learner.profile,
  };
  return addDayCounts(markDayActive(rated, today), today, { cardsReviewed: 1, xp: XP_REWARDS.cardReview });
}

export function repairDueDates(learner: Learner, { now }: RuleContext): Learner {
  const today = toDay(now);
  const cardStates = mapValues(learner.cardStates, (state) => repairDueDate(state, today));
  const hasRepairs = Object.entries(cardStates).some(([cardId, state]) => state !== learner.cardStates[cardId]);
  return hasRepairs ? { ...learner, cardStates } : learner;
}

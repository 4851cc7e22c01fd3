import { formatCount } from './format';

export const cardStrings = {
  due: 'Due now',
  newCards: 'New cards',
  availableToday: 'New for today',
  startReview: 'Start review',
  howItWorks: (limit: number) => `Cards come back just before you forget them. You get up to ${limit} new ones a day.`,
  caughtUp: (date: string) => `All caught up — next card due ${date}.`,
  limitReached: (limit: number) => `You have had your ${limit} new cards for today. More come tomorrow.`,
  reviewOtherDecks: 'Review the other topics',
  browseAll: 'Flip through all cards',
  browseCaption: 'Any time. It does not change your schedule.',
  browseTopic: (topicName: string) => `Flip through ${topicName}`,
  browseDeck: 'Flip through this deck',
  topicDecks: 'Decks by topic',
  deckCounts: (dueCount: number, newCount: number) => `${dueCount} due · ${newCount} new`,

  reviewTitle: 'Review',
  browseTitle: 'Flip through',
  position: (position: number, count: number) => `Card ${position} of ${count}`,
  flipHint: 'Think of the answer, then tap to flip',
  showAnswer: 'Show answer',
  ratingPrompt: 'How well did you know it?',
  ratings: { again: 'Again', hard: 'Hard', good: 'Good', easy: 'Easy' },
  interval: (dayCount: number) => formatCount(dayCount, 'day'),
  reviewed: 'Cards reviewed',
  redoAgainCards: (count: number) => `Go over ${formatCount(count, 'missed card')}`,
} as const;

import { createRange, indexById } from '../utils/collections';
import { type RandomSource, shuffleItems } from '../utils/random';
import type { Bank, Question } from './bank';
import type { QuestionSession, RuleContext } from './learner';

/** One question of a practice set or exam, joined with the bank. */
export type SessionItem = {
  index: number;
  question: Question;
  /** Bank option indexes in display order. */
  optionOrder: number[];
  chosenIndex: number | null;
  isCorrect: boolean;
};

export function createOptionOrder(question: Question, random: RandomSource): string {
  return shuffleItems(createRange(question.options.length), random).join('');
}

/** Returns the bank's order when a content update changed the question's option count. */
function parseOptionOrder(encodedOrder: string, question: Question): number[] {
  const bankOrder = createRange(question.options.length);
  const order = [...encodedOrder].map(Number);
  const isPermutation = order.length === bankOrder.length && bankOrder.every((index) => order.includes(index));
  return isPermutation ? order : bankOrder;
}

export function sortNewestFirst<Session extends QuestionSession>(sessions: Session[]): Session[] {
  return [...sessions].sort((first, second) => second.sequence - first.sequence);
}

export function keepNewestSessions<Session extends QuestionSession>(
  sessions: Session[],
  limit: number,
): Record<string, Session> {
  return indexById(sortNewestFirst(sessions).slice(0, limit));
}

export function createSession(
  { now, random }: RuleContext,
  questions: Question[],
  earlierSessions: QuestionSession[],
): QuestionSession {
  return {
    id: random.createId(),
    sequence: Math.max(0, ...earlierSessions.map((session) => session.sequence)) + 1,
    questionIds: questions.map((question) => question.id),
    optionOrders: questions.map((question) => createOptionOrder(question, random)),
    answers: questions.map(() => null),
    currentIndex: 0,
    startedAt: now.toISOString(),
  };
}

/** Returns undefined when `index` is out of range or its question has left the bank. */
export function getSessionItem(session: QuestionSession, bank: Bank, index: number): SessionItem | undefined {
  const question = bank.questionsById.get(session.questionIds[index] ?? '');
  if (!question) return undefined;
  const chosenIndex = session.answers[index] ?? null;
  return {
    index,
    question,
    optionOrder: parseOptionOrder(session.optionOrders[index] ?? '', question),
    chosenIndex,
    isCorrect: chosenIndex === question.correctIndex,
  };
}

/** For an open set or exam, whose questions `applyContentUpdate` keeps in the bank. */
export function requireSessionItem(session: QuestionSession, bank: Bank, index: number): SessionItem {
  const item = getSessionItem(session, bank, index);
  if (!item) throw new Error(`session ${session.id} has no bank question at index ${index}`);
  return item;
}

export function listSessionItems(session: QuestionSession, bank: Bank): SessionItem[] {
  return session.questionIds.flatMap((_, index) => getSessionItem(session, bank, index) ?? []);
}

import { replaceItem } from '../utils/collections';
import { shuffleItems } from '../utils/random';
import { addDayCounts, markDayActive, payGoalBonus, XP_REWARDS } from './activity';
import { recordAttempts } from './attempts';
import { getQuestion } from './bank';
import { toDay } from './day';
import type { Learner, PracticeSet, QuestionFilter, RuleContext, StudyNextReason } from './learner';
import { createSession, keepNewestSessions } from './session';

export const DEFAULT_SET_SIZE = 10;
const RETAINED_SET_COUNT = 10;

export type SetRequest = {
  /** The candidates. The set takes the first `size` of them, after shuffling if requested. */
  questionIds: string[];
  /** Defaults to every candidate. */
  size?: number;
  isShuffled: boolean;
  topicId?: string;
  filter?: QuestionFilter;
  studyNextReason?: StudyNextReason;
  assistedQuestionIds?: string[];
};

export function findActiveSet(learner: Learner): PracticeSet | undefined {
  return Object.values(learner.practiceSets).find((set) => set.status === 'active');
}

/** Returns the active set only while `questionId` is its current question, so that stale taps are refused. */
function findSetAtQuestion(learner: Learner, questionId: string): PracticeSet | undefined {
  const set = findActiveSet(learner);
  return set?.questionIds[set.currentIndex] === questionId ? set : undefined;
}

function saveSet(learner: Learner, set: PracticeSet): Learner {
  return { ...learner, practiceSets: { ...learner.practiceSets, [set.id]: set } };
}

/** Starts a set, replacing the active one. The replaced set's attempts and XP stay. */
export function startSet(learner: Learner, context: RuleContext, request: SetRequest): Learner {
  const candidateIds = request.isShuffled ? shuffleItems(request.questionIds, context.random) : request.questionIds;
  const questions = candidateIds.slice(0, request.size).map((id) => getQuestion(context.bank, id));
  if (questions.length === 0) return learner;

  const finishedSets = Object.values(learner.practiceSets).filter((set) => set.status === 'done');
  const set: PracticeSet = {
    ...createSession(context, questions, finishedSets),
    topicId: request.topicId ?? null,
    filter: request.filter ?? 'all',
    studyNextReason: request.studyNextReason ?? null,
    assistedQuestionIds: request.assistedQuestionIds ?? [],
    status: 'active',
    xpEarned: 0,
    finishedAt: null,
  };
  return { ...learner, practiceSets: keepNewestSessions([...finishedSets, set], RETAINED_SET_COUNT) };
}

/** Records that the learner looked something up for the current question, so that its answer is not evidence. */
export function markQuestionAssisted(learner: Learner, _context: RuleContext, questionId: string): Learner {
  const set = findSetAtQuestion(learner, questionId);
  if (!set || set.assistedQuestionIds.includes(questionId)) return learner;
  return saveSet(learner, { ...set, assistedQuestionIds: [...set.assistedQuestionIds, questionId] });
}

/** Locks the answer to the current question. `chosenIndex` is the bank's option index. */
export function answerQuestion(
  learner: Learner,
  context: RuleContext,
  questionId: string,
  chosenIndex: number,
): Learner {
  const set = findSetAtQuestion(learner, questionId);
  if (!set || set.answers[set.currentIndex] !== null) return learner;
  const question = getQuestion(context.bank, questionId);
  if (question.options[chosenIndex] === undefined) return learner;

  const today = toDay(context.now);
  const xp = chosenIndex === question.correctIndex ? XP_REWARDS.correctAnswer : XP_REWARDS.wrongAnswer;
  const answer = { question, chosenIndex, wasAssisted: set.assistedQuestionIds.includes(questionId) };
  let next = recordAttempts(learner, context, { context: 'practice', sessionId: set.id }, [answer]);
  next = markDayActive(next, today);
  next = addDayCounts(next, today, { questionsAnswered: 1, practiceAnswered: 1, xp });
  next = payGoalBonus(next, today);
  return saveSet(next, {
    ...set,
    answers: replaceItem(set.answers, set.currentIndex, chosenIndex),
    xpEarned: set.xpEarned + next.profile.xpTotal - learner.profile.xpTotal,
  });
}

/** Moves past the answered question `questionId`, finishing the set after its last question. */
export function advanceSet(learner: Learner, { now }: RuleContext, questionId: string): Learner {
  const set = findSetAtQuestion(learner, questionId);
  if (!set || set.answers[set.currentIndex] === null) return learner;
  if (set.currentIndex === set.questionIds.length - 1) {
    return saveSet(learner, { ...set, status: 'done', finishedAt: now.toISOString() });
  }
  return saveSet(learner, { ...set, currentIndex: set.currentIndex + 1 });
}

export function toggleBookmark(learner: Learner, { now }: RuleContext, questionId: string): Learner {
  const { [questionId]: existing, ...otherBookmarks } = learner.bookmarks;
  if (existing) return { ...learner, bookmarks: otherBookmarks };
  return { ...learner, bookmarks: { ...otherBookmarks, [questionId]: { questionId, createdAt: now.toISOString() } } };
}

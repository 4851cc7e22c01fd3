import { countMatches, indexById, replaceItem } from '../utils/collections';
import { addDayCounts, markDayActive, XP_REWARDS } from './activity';
import { recordAttempts, wasAnsweredNearOrAfter } from './attempts';
import { type Bank, listTestTopics, type TestId, type Topic } from './bank';
import { toDay } from './day';
import { drawExamQuestions, getPassCount } from './examFormat';
import type { ExamSession, Learner, RuleContext } from './learner';
import { createSession, getSessionItem, keepNewestSessions, listSessionItems, sortNewestFirst } from './session';

/** Bounds the collection at about 650 kB, a third of Android's limit for one stored value. */
const RETAINED_EXAM_COUNT = 400;

export function findOpenExam(learner: Learner): ExamSession | undefined {
  return Object.values(learner.examSessions).find((exam) => exam.status === 'in_progress');
}

/** Returns the submitted exams, newest first. */
export function listSubmittedExams(learner: Learner): ExamSession[] {
  return sortNewestFirst(Object.values(learner.examSessions).filter((exam) => exam.status === 'submitted'));
}

export function countUnanswered(exam: ExamSession): number {
  return countMatches(exam.answers, (answer) => answer === null);
}

export function getExamXp(passed: boolean): number {
  return XP_REWARDS.examSubmitted + (passed ? XP_REWARDS.examPassed : 0);
}

function saveExam(learner: Learner, exam: ExamSession): Learner {
  return { ...learner, examSessions: { ...learner.examSessions, [exam.id]: exam } };
}

export function discardExam(learner: Learner): Learner {
  return findOpenExam(learner) ? { ...learner, examSessions: indexById(listSubmittedExams(learner)) } : learner;
}

/** Starts an exam, discarding the one in progress. */
export function startExam(learner: Learner, context: RuleContext, testId: TestId): Learner {
  const questions = drawExamQuestions(context.bank, testId, context.random);
  return saveExam(discardExam(learner), {
    ...createSession(context, questions, listSubmittedExams(learner)),
    testId,
    flagged: questions.map(() => false),
    elapsedMs: 0,
    status: 'in_progress',
    correctCount: 0,
    percent: 0,
    passed: false,
    submittedAt: null,
  });
}

/** Sets or changes the answer to the current question. A stale `questionId` is refused. */
export function chooseExamAnswer(
  learner: Learner,
  { bank, now }: RuleContext,
  questionId: string,
  chosenIndex: number,
): Learner {
  const exam = findOpenExam(learner);
  const question = exam && getSessionItem(exam, bank, exam.currentIndex)?.question;
  if (!exam || question?.id !== questionId || question.options[chosenIndex] === undefined) return learner;
  const answers = replaceItem(exam.answers, exam.currentIndex, chosenIndex);
  return markDayActive(saveExam(learner, { ...exam, answers }), toDay(now));
}

export function toggleExamFlag(learner: Learner): Learner {
  const exam = findOpenExam(learner);
  if (!exam) return learner;
  const { flagged, currentIndex } = exam;
  return saveExam(learner, { ...exam, flagged: replaceItem(flagged, currentIndex, !flagged[currentIndex]) });
}

export function goToExamQuestion(learner: Learner, _context: RuleContext, index: number): Learner {
  const exam = findOpenExam(learner);
  if (exam?.questionIds[index] === undefined) return learner;
  return saveExam(learner, { ...exam, currentIndex: index });
}

/** A non-finite `elapsedMs` is refused: JSON stores it as null, which fails validation on the next load. */
export function recordExamTime(learner: Learner, _context: RuleContext, examId: string, elapsedMs: number): Learner {
  const exam = findOpenExam(learner);
  if (exam?.id !== examId || !Number.isFinite(elapsedMs) || elapsedMs <= exam.elapsedMs) return learner;
  return saveExam(learner, { ...exam, elapsedMs: Math.round(elapsedMs) });
}

/** Scores the open exam and writes one attempt per answered question. Blanks count as wrong. */
export function submitExam(learner: Learner, context: RuleContext): Learner {
  const exam = findOpenExam(learner);
  if (!exam) return learner;

  const items = listSessionItems(exam, context.bank);
  const correctCount = countMatches(items, (item) => item.isCorrect);
  const submitted: ExamSession = {
    ...exam,
    status: 'submitted',
    correctCount,
    percent: (correctCount * 100) / items.length,
    passed: correctCount >= getPassCount(items.length),
    submittedAt: context.now.toISOString(),
  };

  const today = toDay(context.now);
  const answers = items.flatMap(({ question, chosenIndex }) => {
    if (chosenIndex === null) return [];
    // The answer may have been chosen at any time since the exam started, however late it is submitted.
    return {
      question,
      chosenIndex,
      wasAssisted: wasAnsweredNearOrAfter(learner.attempts, question.id, exam.startedAt),
    };
  });
  let next = recordAttempts(learner, context, { context: 'exam', sessionId: exam.id }, answers);
  if (answers.length > 0) next = markDayActive(next, today);
  next = addDayCounts(next, today, { questionsAnswered: answers.length, xp: getExamXp(submitted.passed) });
  return {
    ...next,
    examSessions: keepNewestSessions([...listSubmittedExams(learner), submitted], RETAINED_EXAM_COUNT),
  };
}

export type TopicScore = { topic: Topic; correctCount: number; totalCount: number };

export function listTopicScores(exam: ExamSession, bank: Bank): TopicScore[] {
  const items = listSessionItems(exam, bank);
  return listTestTopics(bank, exam.testId)
    .map((topic) => {
      const topicItems = items.filter((item) => item.question.topicId === topic.id);
      return { topic, correctCount: countMatches(topicItems, (item) => item.isCorrect), totalCount: topicItems.length };
    })
    .filter((score) => score.totalCount > 0);
}

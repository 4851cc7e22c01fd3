import { formatCount } from './format';

function describeBasis(isExamOnly: boolean): string {
  return isExamOnly ? ' (exams only)' : '';
}

export const progressStrings = {
  empty: 'No activity yet.',
  emptyAdvice: 'Answer a few questions. Your scores and weak topics will show here.',
  goPractice: 'Choose a topic',
  overall: 'Overall accuracy',
  overallCaption: (correctCount: number, attemptedCount: number, isExamOnly: boolean) =>
    `Your latest answer is right on ${correctCount} of ${formatCount(attemptedCount, 'question')}${describeBasis(isExamOnly)}.`,
  noAnswers: 'Answer a question to see it.',
  practiced: 'Practiced',
  currentStreak: 'Current streak',
  bestStreak: 'Best streak',
  weakest: 'Weakest topics',
  weakTopic: (percent: string, missedCount: number, isExamOnly: boolean) =>
    `Accuracy ${percent}${describeBasis(isExamOnly)} · ${missedCount}\u00A0missed`,
  byTest: 'By test and topic',
  activity: (dayCount: number) => `Last ${dayCount} days`,
  activitySummary: (questionCount: number, cardCount: number, dayCount: number) =>
    `${formatCount(questionCount, 'answer')} and ${formatCount(cardCount, 'card')} on ${formatCount(dayCount, 'day')}`,
  answers: 'Answers',
  cards: 'Cards',
  today: 'Today',
  examHistory: 'Exam history',
  noExams: 'No exams yet',
  noExamsAdvice: 'Take a practice exam to see your result here.',
} as const;

export const badgeStrings = {
  earnedCount: (count: number, totalCount: number) => `${count} of ${totalCount} earned`,
  earnedOn: (date: string) => `Earned ${date}`,
  locked: (progress: string) => `Locked · ${progress}`,
  percentProgress: (current: number, target: number) => `${current}% of ${target}%`,
  celebration: (count: number) => (count === 1 ? 'New badge' : `${count} new badges`),
} as const;

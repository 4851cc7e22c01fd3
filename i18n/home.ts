import { formatCount } from './format';

export const homeStrings = {
  firstGreeting: 'Welcome',
  greeting: 'Welcome back',
  streakUnit: 'day streak',
  xp: 'Total XP',
  cardsDue: 'Cards due',
  answeredToday: 'Answered today',
  goal: (count: number, goal: number) =>
    count >= goal ? `Daily goal met: ${goal} practice answers` : `Daily goal: ${count} of ${goal} practice answers`,
  studyNext: 'Study next',
  firstSet: 'Start your first practice set',
  pickedSet: (count: number) => `${count} questions picked for you`,
  continuePractice: 'Continue practice',
  noActiveSet: 'Start a new set',
  reviewCards: (dueCount: number) => `Review cards (${dueCount}\u00A0due)`,
  newCards: (count: number) => formatCount(count, 'new card'),
  availableToday: (count: number) => `${count} available today`,
  takeExam: 'Take exam',
  resumeExam: 'Resume exam',
  examPosition: (testName: string, position: number, count: number) => `${testName}, question ${position} of ${count}`,
  lastResult: 'Last exam',
  installTitle: 'Keep your progress safe',
  installMessage:
    'Your browser erases saved progress after 7 days without a visit. Tap Share, then Add to Home Screen, and study there. To bring your progress along, save a copy in Settings first.',
  installDismiss: 'Got it',
} as const;

export const replaceSetStrings = {
  title: 'You have an unfinished set',
  message: (position: number, count: number) =>
    `You are on question ${position} of ${count}. A new set replaces it. The answers you gave still count.`,
  replace: 'Start the new set',
  resume: 'Continue my set',
} as const;

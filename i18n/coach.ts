import { formatCount } from './format';

type SetMix = { unseenCount: number; missedCount: number; recheckCount: number };

function describeMix({ unseenCount, missedCount, recheckCount }: SetMix): string {
  const parts = [
    unseenCount > 0 && formatCount(unseenCount, 'new question'),
    missedCount > 0 && `${missedCount} you missed`,
    recheckCount > 0 && `${recheckCount} to check again`,
  ];
  return parts.filter(Boolean).join(', ');
}

export const coachStrings = {
  studyNextReason: (mix: SetMix, testName: string) => `${describeMix(mix)}. Focus: ${testName}.`,
  readinessTitle: 'Am I ready?',
  readinessNote: (passMark: number) =>
    `You need ${passMark}% to pass. This is an estimate, not a promise. It counts first tries and answers given hours later, not quick retries or answers after you look up a word.`,
  levels: { insufficient: 'Not enough answers yet', notYet: 'Not yet', close: 'Close', ready: 'Ready' },
  scoreRange: (low: number, high: number) => `Expect ${low}–${high}%`,
  topicAdvice: {
    answerUnseen: (topicName: string) => `Answer new questions in ${topicName}`,
    fixMisses: (topicName: string) => `Work on your misses in ${topicName}`,
    recheck: (topicName: string) => `Check what you remember in ${topicName}`,
  },
  returnLater: 'Answer again in a few hours or tomorrow',
  takeExam: 'Take a practice exam',
} as const;

export const planStrings = {
  title: 'My tests and date',
  noDateSet: 'No date set',
  allTests: 'All three tests',
  joinTests: (testNames: string[]) => testNames.join(' and '),
  noDate: 'Got a test date, or just one test? Set it below.',
  datePassed: 'Your test date has passed.',
  chooseNewDate: 'Choose a new date',
  testDay: 'Your test is today. Read the key numbers while you wait.',
  openKeyNumbers: 'Open key numbers',
  allAnswered: (daysLeft: number) =>
    `${formatCount(daysLeft, 'day')} left. You have seen every question. Now fix misses and take exams.`,
  onPace: (daysLeft: number, questionsPerDay: number, examDayCount: number, answeredToday: number) =>
    `${formatCount(daysLeft, 'day')} left. Do ${formatCount(questionsPerDay, 'new question')} a day to keep ${examDayCount} days for exams. New today: ${answeredToday}.`,
  finalDays: (daysLeft: number, unseenCount: number) =>
    `${formatCount(daysLeft, 'day')} left. Finish your last ${formatCount(unseenCount, 'new question')}, then take exams.`,
  answerNew: 'Answer new questions',
  tooShort: (daysLeft: number, unseenCount: number) =>
    `${formatCount(daysLeft, 'day')} left. That is too short for ${formatCount(unseenCount, 'new question')} and practice exams. Move your test if you can. If not, use Study next.`,
  testsHeading: 'Which tests will you take?',
  testsHint: 'Uncheck any test you have already passed. Study next, your cards and Take exam follow your choice.',
  dateHeading: 'When is your test?',
  dateHint: 'Optional. Tap a day, and Home shows how much to do each day.',
  chosenDate: (date: string) => `Your test: ${date}`,
  clearDate: 'Remove the date',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
} as const;

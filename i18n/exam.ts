import { formatCount } from './format';

export const examStrings = {
  chooseTest: 'Choose your exam',
  format: (length: number, passCount: number) => `${length} questions, ${passCount} to pass`,
  facts: { questions: 'Questions', passMark: 'Pass mark', timeLimit: 'Time limit', feedback: 'Feedback' },
  passMark: (percent: number, passCount: number) => `${percent}% (${passCount} correct)`,
  noTimeLimit: 'None',
  feedbackAtEnd: 'At the end',
  rulesTitle: 'How it works',
  rules: (length: number, testName: string) => [
    `You get ${length} ${testName} questions, picked at random.`,
    'You see no feedback until the end. You can change any answer before you submit.',
    'Flag a question to come back to it. An unanswered question counts as wrong.',
    'You can leave and resume later. The clock stops while you are away.',
  ],
  start: 'Start exam',
  inProgressTitle: 'An exam is in progress',
  inProgressMessage: (testName: string, answeredCount: number, length: number) =>
    `You answered ${answeredCount} of ${length} in ${testName}. If you discard it, those answers are not scored.`,
  resume: 'Resume',
  discard: 'Discard and start new',

  elapsed: (time: string) => `Time used: ${time}`,
  flag: 'Flag',
  flagged: 'Flagged',
  navigator: 'Questions',
  legend: { current: 'Current', answered: 'Answered', unanswered: 'Unanswered', flagged: 'Flagged' },
  cell: (position: number, isAnswered: boolean, isFlagged: boolean, isCurrent: boolean) =>
    [`Question ${position}`, isAnswered ? 'answered' : 'unanswered', isFlagged && 'flagged', isCurrent && 'current']
      .filter(Boolean)
      .join(', '),
  finish: 'Finish',
  submit: 'Submit',
  submitTitle: 'Submit your exam?',
  unansweredMessage: (count: number) =>
    count === 0
      ? '0 unanswered. You answered every question.'
      : `${formatCount(count, 'unanswered question')} will count as wrong.`,
  flaggedMessage: (count: number) => `You flagged ${formatCount(count, 'question')}.`,
  submitConfirm: 'Submit exam',
  keepWorking: 'Keep working',

  resultTitle: 'Result',
  pass: 'Pass',
  notYet: 'Not yet',
  resultCaption: (testName: string, passCount: number, length: number) =>
    `${testName} · ${passCount} of ${length} to pass`,
  time: 'Time',
  historyCaption: (date: string, time: string) => `${date} · took ${time}`,
  byTopic: 'By topic',
  review: 'Review',
  reviewMissed: (count: number) => `Missed (${count})`,
  reviewAll: (count: number) => `All (${count})`,
  wrongAnswer: (option: string) => `Wrong. You chose: ${option}`,
  correctAnswer: (option: string) => `Correct answer: ${option}`,
} as const;

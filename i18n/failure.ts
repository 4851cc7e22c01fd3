export const failureStrings = {
  contentMessage: 'Study content could not be loaded; reinstall the app',
  progressUntouched: 'Your saved progress is untouched. Reinstalling would erase it, so try again first.',
  readCauses: {
    unreadable:
      'Your saved progress could not be read. If this keeps happening, close the app fully and open it again.',
    damaged: 'Part of your saved progress is damaged. If you saved a copy, start over and restore it in Settings.',
    newerVersion: 'Your progress was saved by a newer version of Gladhand. Update the app to open it.',
  },
  startOver: 'Start over',
  openElsewhereTitle: 'Gladhand is open elsewhere',
  openElsewhereMessage:
    'It is open in another tab or window. Keep studying there, or close it and this one will take over with all your progress.',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen stopped working. Your progress is safe.',
  missingTitle: 'This page is not here',
  missingMessage: 'The link may be old, or the set or exam was replaced.',
  notSaving: 'Progress is not being saved. Keep the app open and free some space.',
} as const;

export const resetStrings = {
  title: 'Reset all progress?',
  intro: 'This cannot be undone. It erases:',
  erasedItems: [
    'Answers, sets and bookmarks',
    'Flashcard schedules',
    'Exams and results',
    'XP, streaks, activity and badges',
  ],
  kept: 'Your settings stay.',
  fieldLabel: 'Type RESET to confirm',
  wrongWord: 'That is not the word RESET.',
  confirm: 'Reset',
} as const;

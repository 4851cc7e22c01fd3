export const settingsStrings = {
  study: 'Study',
  dailyGoal: 'Daily goal',
  dailyGoalCaption: (bonusXp: number) => `Practice answers each day. Meeting it earns ${bonusXp} XP.`,
  sound: 'Sound and vibration',
  soundCaption: 'Vibrates when you answer. After a question is read aloud, says if you were right.',
  progress: 'Your progress',
  progressCaption: 'It is stored only on this device. Save a copy before you change phones or clear your browser.',
  about: 'About',
  disclaimerCaption: 'What this app is and is not',
  sources: 'Content sources',
  sourcesCaption: 'What the questions are based on',
  contentVersion: 'Content version',
  reset: 'Reset all progress',
  resetCaption: 'Erase everything and start over',
  resetDone: 'Your progress was reset.',
} as const;

export const backupStrings = {
  save: 'Save a copy',
  saveCaption: 'All your progress in one file',
  saveFailed: 'The copy could not be saved. Free some space and try again.',
  saved: (fileName: string) => `If you saved or sent ${fileName}, keep it somewhere safe, such as your email.`,
  restore: 'Restore from a copy',
  restoreCaption: 'Open a file you saved before',
  previewTitle: 'Restore this copy?',
  previewMessage: (date: string) =>
    `It was saved on ${date}. It will replace all the progress and settings on this device.`,
  columns: { item: 'Progress', file: 'In the file', device: 'Here now' },
  rows: { questions: 'Questions', cards: 'Cards', exams: 'Exams', badges: 'Badges', xp: 'XP' },
  confirm: 'Replace my progress',
  restored: 'Your progress was restored.',
  failureTitle: 'That file cannot be restored',
  nothingChanged: 'Nothing was changed.',
  failures: {
    fileTooLarge: 'The file is over 10 MB, which is too large to be a Gladhand copy.',
    unreadable: 'The file could not be read. Download it to this device and try again.',
    notBackup: 'This is not a Gladhand copy. Look for a file whose name starts with "gladhand-progress".',
    damaged: 'The file is damaged or incomplete. Try another copy.',
    newerVersion: 'The file comes from a newer version of Gladhand. Update the app, then try again.',
    learnerTooLarge: 'The file holds more progress than Gladhand can store.',
  },
} as const;

export const sourceStrings = {
  intro: 'Each question, card and primer names the section it is based on.',
  groups: [
    {
      title: 'CDL manual',
      items: [
        'Section 1: Introduction',
        'Section 2: Driving Safely',
        'Section 3: Transporting Cargo Safely',
        'Section 5: Air Brakes',
        'Section 6: Combination Vehicles',
      ],
    },
    {
      title: 'Federal regulations (49 CFR)',
      items: [
        'Part 380: Special Training Requirements (entry-level driver training)',
        'Part 382: Controlled Substances and Alcohol Use and Testing',
        "Part 383: Commercial Driver's License Standards",
        'Part 390: Federal Motor Carrier Safety Regulations, General',
        'Part 391: Qualifications of Drivers',
        'Part 392: Driving of Commercial Motor Vehicles',
        'Part 393: Parts and Accessories Necessary for Safe Operation',
        'Part 395: Hours of Service of Drivers',
        'Part 396: Inspection, Repair, and Maintenance',
        'Part 571: Federal Motor Vehicle Safety Standards',
      ],
    },
  ],
  authorship:
    'The content was written and checked by AI models from these sources. These are not the questions on the real test. Where your state manual differs, follow your manual.',
} as const;

import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  // The phone app registers no URL scheme.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Home: '',
          Practice: 'practice',
          Flashcards: 'flashcards',
          Exam: 'exam',
          Progress: 'progress',
          Badges: 'badges',
          Settings: 'settings',
        },
      },
      SetSetup: 'practice/new/:scopeId',
      PracticeSet: 'practice/sets/:setId',
      Explanation: 'questions/:questionId',
      CardReview: 'flashcards/review/:deckId',
      CardBrowse: 'flashcards/browse/:source',
      ExamSession: 'exam/:examId',
      StudyGuide: 'guide',
      Primer: 'guide/primers/:topicId',
      KeyNumbers: 'guide/numbers',
      TestDay: 'guide/test-day',
      TermList: 'guide/words',
      Term: 'guide/words/:termId',
      DrillList: 'guide/steps',
      Drill: 'guide/steps/:drillId',
      StudyPlan: 'settings/plan',
      Disclaimer: 'settings/disclaimer',
      Sources: 'settings/sources',
    },
  },
};

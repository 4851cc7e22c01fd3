import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type DrawerRoutes = {
  Home: undefined;
  Practice: undefined;
  Flashcards: undefined;
  Exam: { testId?: string } | undefined;
  Progress: undefined;
  Badges: undefined;
  Settings: undefined;
};

/** Params are plain strings because a URL can hold anything. Each screen resolves and checks its own. */
export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes>;
  SetSetup: { scopeId: string; filter?: string };
  PracticeSet: { setId: string };
  Explanation: { questionId: string; sessionId?: string };
  CardReview: { deckId: string };
  /** `source` is a deck id, a card id or `AGAIN_CARDS`. */
  CardBrowse: { source: string };
  ExamSession: { examId: string };
  StudyGuide: undefined;
  Primer: { topicId: string };
  KeyNumbers: undefined;
  TestDay: undefined;
  TermList: undefined;
  Term: { termId: string };
  DrillList: undefined;
  Drill: { drillId: string };
  StudyPlan: undefined;
  Disclaimer: undefined;
  Sources: undefined;
};

/** The cards rated Again today. */
export const AGAIN_CARDS = 'again';

export type RouteProps<Name extends keyof StackRoutes> = { route: RouteProp<StackRoutes, Name> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's hook for typing useNavigation.
    interface RootParamList extends StackRoutes {}
  }
}

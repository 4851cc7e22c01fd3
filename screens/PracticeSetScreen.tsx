import { useLearner } from '../hooks/useLearner';
import type { RouteProps } from '../navigation/routes';
import { NotFoundScreen } from './NotFoundScreen';
import { QuestionScreen } from './QuestionScreen';
import { SetSummaryScreen } from './SetSummaryScreen';

/** One route for a set's whole life, so that its URL and the Back button stay valid when it finishes. */
export function PracticeSetScreen({ route }: RouteProps<'PracticeSet'>) {
  const set = Object.values(useLearner().learner.practiceSets).find(({ id }) => id === route.params.setId);
  if (!set) return <NotFoundScreen />;
  return set.status === 'active' ? (
    <QuestionScreen key={set.id} set={set} />
  ) : (
    <SetSummaryScreen key={set.id} set={set} />
  );
}

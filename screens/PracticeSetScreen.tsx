import { useLearner } from '../hooks/useLearner';
import type { RouteProps } from '../navigation/routes';
import { findOwnValue } from '../utils/collections';
import { NotFoundScreen } from './NotFoundScreen';
import { QuestionScreen } from './QuestionScreen';
import { SetSummaryScreen } from './SetSummaryScreen';

/** One route for a set's lifecycle, so that its URL and the Back button stay valid when it finishes. */
export function PracticeSetScreen({ route }: RouteProps<'PracticeSet'>) {
  const set = findOwnValue(useLearner().learner.practiceSets, route.params.setId);
  if (!set) return <NotFoundScreen />;
  return set.status === 'active' ? (
    <QuestionScreen key={set.id} set={set} />
  ) : (
    <SetSummaryScreen key={set.id} set={set} />
  );
}

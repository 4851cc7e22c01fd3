import { useLearner } from '../hooks/useLearner';
import type { RouteProps } from '../navigation/routes';
import { findOwnValue } from '../utils/collections';
import { ExamQuestionScreen } from './ExamQuestionScreen';
import { ExamResultScreen } from './ExamResultScreen';
import { NotFoundScreen } from './NotFoundScreen';

/** One route for an exam's lifecycle, so that its URL and the Back button stay valid when it is submitted. */
export function ExamSessionScreen({ route }: RouteProps<'ExamSession'>) {
  const exam = findOwnValue(useLearner().learner.examSessions, route.params.examId);
  if (!exam) return <NotFoundScreen />;
  return exam.status === 'in_progress' ? (
    <ExamQuestionScreen key={exam.id} exam={exam} />
  ) : (
    <ExamResultScreen key={exam.id} exam={exam} />
  );
}

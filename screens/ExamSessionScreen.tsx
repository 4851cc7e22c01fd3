import { useLearner } from '../hooks/useLearner';
import type { RouteProps } from '../navigation/routes';
import { ExamQuestionScreen } from './ExamQuestionScreen';
import { ExamResultScreen } from './ExamResultScreen';
import { NotFoundScreen } from './NotFoundScreen';

/** One route for an exam's whole life, so that its URL and the Back button stay valid when it is submitted. */
export function ExamSessionScreen({ route }: RouteProps<'ExamSession'>) {
  const exam = Object.values(useLearner().learner.examSessions).find(({ id }) => id === route.params.examId);
  if (!exam) return <NotFoundScreen />;
  return exam.status === 'in_progress' ? (
    <ExamQuestionScreen key={exam.id} exam={exam} />
  ) : (
    <ExamResultScreen key={exam.id} exam={exam} />
  );
}

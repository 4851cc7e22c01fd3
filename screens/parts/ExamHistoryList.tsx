import { ListCard } from '../../components/Card';
import { ExamHistoryRow } from '../../components/ExamHistoryRow';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getScopeName } from '../../study/bank';
import type { ExamSession } from '../../study/learner';

export function ExamHistoryList({ exams }: { exams: ExamSession[] }) {
  const navigation = useAppNavigation();
  const bank = useBank();
  return (
    <ListCard>
      {exams.map((exam) => (
        <ExamHistoryRow
          key={exam.id}
          exam={exam}
          testName={getScopeName(bank, exam.testId)}
          onPress={() => navigation.navigate('ExamSession', { examId: exam.id })}
        />
      ))}
    </ListCard>
  );
}

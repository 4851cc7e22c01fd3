import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useBank } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { homeStrings } from '../../i18n/home';
import { getScopeName } from '../../study/bank';
import type { ExamSession } from '../../study/learner';

export function ResumeExamRow({ exam }: { exam: ExamSession }) {
  const navigation = useAppNavigation();
  const testName = getScopeName(useBank(), exam.testId);
  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        tone="amber"
        title={homeStrings.resumeExam}
        caption={homeStrings.examPosition(testName, exam.currentIndex + 1, exam.questionIds.length)}
        onPress={() => navigation.navigate('ExamSession', { examId: exam.id })}
        testID="resume-exam"
      />
    </ListCard>
  );
}

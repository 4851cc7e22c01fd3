import { commonStrings } from '../i18n/common';
import { examStrings } from '../i18n/exam';
import { formatElapsed, formatPercent, formatShortDate } from '../i18n/format';
import type { ExamSession } from '../study/learner';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { StatusChip } from './StatusChip';
import { Typography } from './Typography';

type ExamHistoryRowProps = { exam: ExamSession; testName: string; onPress: () => void };

export function ExamHistoryRow({ exam, testName, onPress }: ExamHistoryRowProps) {
  const tone = exam.passed ? 'right' : 'amber';
  const date = formatShortDate(new Date(exam.submittedAt ?? exam.startedAt));
  return (
    <ListRow
      icon={exam.passed ? 'checkmark-circle' : 'refresh'}
      tone={tone}
      title={testName}
      caption={examStrings.historyCaption(date, formatElapsed(exam.elapsedMs))}
      onPress={onPress}
    >
      <Row alignment="wrap" gap="sm">
        <StatusChip tone={tone}>{exam.passed ? examStrings.pass : examStrings.notYet}</StatusChip>
        <Typography variant="chip">
          {`${formatPercent(exam.percent)} · ${commonStrings.fraction(exam.correctCount, exam.questionIds.length)}`}
        </Typography>
      </Row>
    </ListRow>
  );
}

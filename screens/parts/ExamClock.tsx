import { StyleSheet } from 'react-native';

import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Typography } from '../../components/Typography';
import { SPACE } from '../../constants/tokens';
import { useExamClock } from '../../hooks/useExamClock';
import { examStrings } from '../../i18n/exam';
import { formatElapsed } from '../../i18n/format';

type ExamClockProps = { examId: string; isPaused: boolean };

export function ExamClock({ examId, isPaused }: ExamClockProps) {
  const time = formatElapsed(useExamClock(examId, isPaused));
  return (
    <Row accessible role="timer" aria-label={examStrings.elapsed(time)} alignment="wrap" gap="xs" style={styles.clock}>
      <Glyph name="time-outline" tone="onFill" size={18} />
      <Typography variant="label" tone="onFill" style={styles.digits}>
        {time}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { maxWidth: '100%', justifyContent: 'flex-end', paddingRight: SPACE.sm },
  digits: { fontVariant: ['tabular-nums'] },
});

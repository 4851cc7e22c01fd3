import { StyleSheet } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { Column, Row } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { Typography } from '../../components/Typography';
import { useWindowLayout } from '../../components/windowLayout';
import { useLearner } from '../../hooks/useLearner';
import { commonStrings } from '../../i18n/common';
import { formatShortDate } from '../../i18n/format';
import { backupStrings } from '../../i18n/settings';
import { type Day, toLocalDate } from '../../study/day';
import { listSubmittedExams } from '../../study/exam';
import type { Learner } from '../../study/learner';

const COMPARED_COUNTS: { label: string; getCount: (learner: Learner) => number }[] = [
  { label: backupStrings.rows.questions, getCount: (learner) => Object.keys(learner.attempts).length },
  { label: backupStrings.rows.cards, getCount: (learner) => Object.keys(learner.cardStates).length },
  { label: backupStrings.rows.exams, getCount: (learner) => listSubmittedExams(learner).length },
  { label: backupStrings.rows.badges, getCount: (learner) => Object.keys(learner.badgeAwards).length },
  { label: backupStrings.rows.xp, getCount: (learner) => learner.profile.xpTotal },
];

type RestoreDialogProps = { backup: { savedOn: Day; learner: Learner }; onConfirm: () => void; onClose: () => void };

export function RestoreDialog({ backup, onConfirm, onClose }: RestoreDialogProps) {
  const { learner } = useLearner();
  const labelStyle = useWindowLayout().hasLargeText ? styles.fullWidthLabel : styles.label;
  const { file, device } = backupStrings.columns;
  return (
    <Dialog
      title={backupStrings.previewTitle}
      message={backupStrings.previewMessage(formatShortDate(toLocalDate(backup.savedOn)))}
      onClose={onClose}
    >
      <Column role="table" gap="xs">
        <Row role="row" gap="xs">
          {[backupStrings.columns.item, file, device].map((heading, index) => (
            <Typography
              key={heading}
              role="columnheader"
              variant="tag"
              tone="secondary"
              style={index === 0 ? labelStyle : styles.count}
            >
              {heading}
            </Typography>
          ))}
        </Row>
        {COMPARED_COUNTS.map(({ label, getCount }) => (
          <Row key={label} accessible role="row" gap="xs">
            <Typography role="rowheader" style={labelStyle}>
              {label}
            </Typography>
            <Typography role="cell" variant="label" style={styles.count}>
              {getCount(backup.learner)}
            </Typography>
            <Typography role="cell" tone="secondary" style={styles.count}>
              {getCount(learner)}
            </Typography>
          </Row>
        ))}
      </Column>
      <PillButton variant="destructive" label={backupStrings.confirm} onPress={onConfirm} testID="confirm" />
      <PillButton variant="outlined" label={commonStrings.cancel} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  label: { flex: 4 },
  fullWidthLabel: { width: '100%' },
  count: { flex: 3, textAlign: 'right' },
});

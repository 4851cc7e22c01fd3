import { memo } from 'react';

import { ChipButton } from '../../components/ChipButton';
import { Row } from '../../components/Layout';
import { useDispatch } from '../../hooks/useAppContext';
import { examStrings } from '../../i18n/exam';
import { toggleExamFlag } from '../../study/exam';

export type ExamDialog = 'navigator' | 'submit';

type ExamToolbarProps = { isFlagged: boolean; onOpenDialog: (dialog: ExamDialog) => void };

export const ExamToolbar = memo(function ExamToolbar({ isFlagged, onOpenDialog }: ExamToolbarProps) {
  const dispatch = useDispatch();
  return (
    <Row alignment="wrap" gap="sm">
      <ChipButton icon="grid-outline" label={examStrings.navigator} onPress={() => onOpenDialog('navigator')} />
      <ChipButton
        icon={isFlagged ? 'flag' : 'flag-outline'}
        label={isFlagged ? examStrings.flagged : examStrings.flag}
        appearance={isFlagged ? 'flagged' : 'action'}
        onPress={() => dispatch(toggleExamFlag)}
      />
      <ChipButton icon="checkmark" label={examStrings.submit} onPress={() => onOpenDialog('submit')} testID="submit" />
    </Row>
  );
});

import { useState } from 'react';

import { ListCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { LiveRegion } from '../../components/LiveRegion';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { useDispatch } from '../../hooks/useAppContext';
import { type BackupResult, useBackup } from '../../hooks/useBackup';
import { useDialogState } from '../../hooks/useDialogState';
import { commonStrings } from '../../i18n/common';
import { backupStrings, settingsStrings } from '../../i18n/settings';
import type { Learner } from '../../study/learner';
import { restoreLearner } from '../../study/restore';
import { resetProgress } from '../../study/settings';
import { ResetDialog } from './ResetDialog';
import { RestoreDialog } from './RestoreDialog';

type Outcome = { message: string; isFailure?: boolean };

/** The settings that act on all progress: save a copy, restore one, reset. */
export function ProgressSettings() {
  const dispatch = useDispatch();
  const { saveBackup, pickBackup } = useBackup();
  const [picked, setPicked] = useDialogState<BackupResult | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useDialogState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const closeRestore = () => setPicked(null);

  function saveCopy(): void {
    saveBackup().then(
      (fileName) => setOutcome({ message: backupStrings.saved(fileName) }),
      () => setOutcome({ message: backupStrings.saveFailed, isFailure: true }),
    );
  }

  function confirmRestore(backupLearner: Learner): void {
    dispatch(restoreLearner, backupLearner);
    closeRestore();
    setOutcome({ message: backupStrings.restored });
  }

  function confirmReset(): void {
    dispatch(resetProgress);
    setIsConfirmingReset(false);
    setOutcome({ message: settingsStrings.resetDone });
  }

  return (
    <>
      <SectionTitle title={settingsStrings.progress} caption={settingsStrings.progressCaption} />
      {outcome && (
        <Notice
          tone={outcome.isFailure ? 'wrong' : 'right'}
          icon="information-circle-outline"
          message={outcome.message}
        />
      )}
      <LiveRegion message={outcome?.message ?? ''} />
      <ListCard>
        <ListRow
          icon="download-outline"
          title={backupStrings.save}
          caption={backupStrings.saveCaption}
          onPress={saveCopy}
        />
        <ListRow
          icon="folder-open-outline"
          title={backupStrings.restore}
          caption={backupStrings.restoreCaption}
          onPress={() => pickBackup().then(setPicked)}
        />
        <ListRow
          icon="trash-outline"
          tone="wrong"
          title={settingsStrings.reset}
          caption={settingsStrings.resetCaption}
          onPress={() => setIsConfirmingReset(true)}
          testID="reset"
        />
      </ListCard>

      {isConfirmingReset && <ResetDialog onConfirm={confirmReset} onClose={() => setIsConfirmingReset(false)} />}
      {picked && 'backup' in picked && (
        <RestoreDialog
          backup={picked.backup}
          onConfirm={() => confirmRestore(picked.backup.learner)}
          onClose={closeRestore}
        />
      )}
      {picked && 'failure' in picked && (
        <Dialog
          title={backupStrings.failureTitle}
          message={backupStrings.failures[picked.failure]}
          onClose={closeRestore}
        >
          <Typography tone="secondary">{backupStrings.nothingChanged}</Typography>
          <PillButton label={commonStrings.ok} onPress={closeRestore} />
        </Dialog>
      )}
    </>
  );
}

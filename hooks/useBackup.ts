import { type BackupResult, encodeBackup, readBackupFile } from '../stores/backup';
import { toDay } from '../study/day';
import { useAppContext } from './useAppContext';

export type { BackupResult };

type BackupActions = {
  /** Resolves to the file's name. */
  saveBackup: () => Promise<string>;
  /** Resolves to null when the picker is cancelled. It validates the file and changes nothing. */
  pickBackup: () => Promise<BackupResult | null>;
};

export function useBackup(): BackupActions {
  const { services, learnerStore } = useAppContext();

  return {
    async saveBackup() {
      const { fileName, text } = encodeBackup(learnerStore.getState().learner, toDay(services.clock.getNow()));
      await services.backupFiles.saveFile(fileName, text);
      return fileName;
    },

    async pickBackup() {
      try {
        const file = await services.backupFiles.pickFile();
        return file && (await readBackupFile(file));
      } catch {
        return { failure: 'unreadable' };
      }
    },
  };
}

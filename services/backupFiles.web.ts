import type { BackupFiles } from './interfaces';

/** Safari reads the blob only after the learner confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const backupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      const finishPicking = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.type = 'file';
      input.hidden = true;
      input.addEventListener('change', finishPicking);
      input.addEventListener('cancel', finishPicking);
      // iOS Safari fires no change event on a detached input.
      document.body.append(input);
      input.click();
    }),
};

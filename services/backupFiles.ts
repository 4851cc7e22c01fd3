import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from './interfaces';

export const backupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No MIME filter: mail and chat apps often store a JSON attachment under a generic type.
    const { result: file } = await File.pickFileAsync();
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};

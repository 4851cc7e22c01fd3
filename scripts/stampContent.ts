// Updates content/version.json. Saved attempts are regraded only when `version` changes, so every edit needs a stamp.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'date-fns/format';

export const CONTENT_DIRECTORY = path.join(__dirname, '../content');
const STAMP_FILE_NAME = 'version.json';
const VERSION_PATTERN = /^(\d{4}\.\d{2})\.(\d+)$/;
const FIRST_REVISION = 1;
const JSON_INDENT = 2;

type ContentStamp = { version: string; checksum: string };

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function readStamp(contentDirectory: string): ContentStamp {
  return readJson(path.join(contentDirectory, STAMP_FILE_NAME)) as ContentStamp;
}

/** Hashes parsed JSON under POSIX paths, so that indentation, line endings and the platform have no effect. */
export function computeChecksum(contentDirectory: string): string {
  const files = readdirSync(contentDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.json') && relativePath !== STAMP_FILE_NAME)
    .map((relativePath) => relativePath.replaceAll(path.sep, path.posix.sep))
    .sort()
    .map((relativePath) => [relativePath, readJson(path.join(contentDirectory, relativePath))]);
  return createHash('sha256').update(JSON.stringify(files)).digest('hex');
}

/** Returns the next YYYY.MM.n. It keeps the month of `version` when `now` is earlier, so no version repeats. */
export function incrementVersion(version: string, now: Date): string {
  const [, versionMonth, revision] = VERSION_PATTERN.exec(version) ?? [];
  if (!versionMonth) throw new Error(`version "${version}" does not match YYYY.MM.n`);
  const currentMonth = format(now, 'yyyy.MM');
  if (currentMonth > versionMonth) return `${currentMonth}.${FIRST_REVISION}`;
  return `${versionMonth}.${Number(revision) + 1}`;
}

/** Returns the current stamp, after writing a new one if the checksum changed. */
export function stampContent(contentDirectory: string, now: Date): ContentStamp {
  const previousStamp = readStamp(contentDirectory);
  const checksum = computeChecksum(contentDirectory);
  if (checksum === previousStamp.checksum) return previousStamp;
  const stamp = { version: incrementVersion(previousStamp.version, now), checksum };
  writeFileSync(path.join(contentDirectory, STAMP_FILE_NAME), `${JSON.stringify(stamp, null, JSON_INDENT)}\n`);
  return stamp;
}

if (require.main === module) {
  console.log(`Content version: ${stampContent(CONTENT_DIRECTORY, new Date()).version}`);
}

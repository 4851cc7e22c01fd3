import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  computeChecksum,
  CONTENT_DIRECTORY,
  incrementVersion,
  readStamp,
  stampContent,
} from '../../../scripts/stampContent';

const NOW = new Date('2027-03-15T12:00:00');

test('content/version.json has the checksum of the bundled content', () => {
  assert.equal(
    readStamp(CONTENT_DIRECTORY).checksum,
    computeChecksum(CONTENT_DIRECTORY),
    'The checksum in content/version.json is stale. Run `npm run content:stamp` and commit that file.',
  );
});

describe('incrementVersion', () => {
  test('increments the revision within a month', () => {
    expect(incrementVersion('2027.03.9', NOW)).toBe('2027.03.10');
  });

  test('restarts the revision in a later month', () => {
    expect(incrementVersion('2026.12.4', NOW)).toBe('2027.03.1');
  });

  test('keeps the month of the version when the clock is earlier', () => {
    expect(incrementVersion('2027.05.1', NOW)).toBe('2027.05.2');
  });

  test('rejects a malformed version', () => {
    expect(() => incrementVersion('1.0.0', NOW)).toThrow('version "1.0.0" does not match YYYY.MM.n');
  });
});

describe('stampContent', () => {
  let contentDirectory;
  let initialStamp;

  function writeContentFile(relativePath, text) {
    writeFileSync(path.join(contentDirectory, relativePath), text);
  }

  beforeEach(() => {
    contentDirectory = mkdtempSync(path.join(tmpdir(), 'content-'));
    mkdirSync(path.join(contentDirectory, 'questions'));
    writeContentFile('questions/cargo.json', '[{"correctIndex":0}]');
    initialStamp = { version: '2027.03.1', checksum: computeChecksum(contentDirectory) };
    writeContentFile('version.json', JSON.stringify(initialStamp));
  });

  afterEach(() => rmSync(contentDirectory, { recursive: true }));

  test.each([
    ['a changed value', 'questions/cargo.json', '[{"correctIndex":1}]'],
    ['a new JSON file', 'terms.json', '[]'],
  ])('writes a new stamp after %s', (_change, relativePath, text) => {
    writeContentFile(relativePath, text);

    stampContent(contentDirectory, NOW);

    expect(readStamp(contentDirectory)).toEqual({ version: '2027.03.2', checksum: computeChecksum(contentDirectory) });
  });

  test.each([
    ['a whitespace change', 'questions/cargo.json', '[\r\n  { "correctIndex": 0 }\r\n]'],
    ['a new TypeScript file', 'loaders.ts', 'export {};'],
  ])('keeps the stamp after %s', (_change, relativePath, text) => {
    writeContentFile(relativePath, text);

    stampContent(contentDirectory, NOW);

    expect(readStamp(contentDirectory)).toEqual(initialStamp);
  });
});

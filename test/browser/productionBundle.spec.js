import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

/** Exports the web build with source maps. Resolves to the `chunkName` and project-relative `path` of each module. */
async function listBundledModules(outputDirectory) {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--source-maps', '--output-dir', outputDirectory],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const mapPaths = (await readdir(outputDirectory, { recursive: true })).filter((path) => path.endsWith('.js.map'));
  const modules = [];
  for (const mapPath of mapPaths) {
    const { sources } = JSON.parse(await readFile(join(outputDirectory, mapPath), 'utf8'));
    modules.push(...sources.map((path) => ({ chunkName: basename(mapPath).split('-')[0], path })));
  }
  return modules;
}

// One worker runs the whole file, so that the export runs once.
test.describe.configure({ mode: 'default' });

let modules;

test.beforeAll(async () => {
  modules = await listBundledModules('build/source-maps');
});

test('the production bundle holds no module from dev/ or test/', () => {
  const paths = modules.map(({ path }) => path);

  expect(paths).toContain('/services/deviceServices.ts');
  expect(paths.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
});

test('the first script holds no lesson or diagram', () => {
  const lessonModules = modules.filter(({ path }) => /^\/(content\/lesson|components\/diagrams\/)/.test(path));

  expect(modules).toContainEqual({ chunkName: 'index', path: '/App.tsx' });
  expect(lessonModules).not.toHaveLength(0);
  expect(lessonModules.filter(({ chunkName }) => chunkName === 'index')).toEqual([]);
});

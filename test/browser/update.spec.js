import { execFile } from 'node:child_process';
import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { countUnanswered, findOpenExam } from '../../study/exam';
import { startStaticServer, WEB_BUILD_DIRECTORY } from '../support/staticServer';
import { test as baseTest, expect } from './support/fixtures';
import { waitForServiceWorker } from './support/serviceWorker';
import { seedOpenExam } from './support/studySeeds';

const SCRIPT_DIRECTORY = '_expo/static/js/web';
const UPDATED_SCRIPT_DIRECTORY = '_expo/static/js/updated';
const UPDATED_FLAG_LABEL = 'Flag (updated)';

const test = baseTest.extend({
  /** Serves a copy of the build from `server.directory`, so that a test can change it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, provide, testInfo) {
    const directory = testInfo.outputPath('build');
    await cp(WEB_BUILD_DIRECTORY, directory, { recursive: true });
    const server = await startStaticServer(directory);
    await provide({ ...server, directory });
    server.stop();
  },
});

/** Changes one label and, as a real release does, the URL of every script. */
async function deployUpdate(buildDirectory) {
  const scriptDirectory = join(buildDirectory, UPDATED_SCRIPT_DIRECTORY);
  await rename(join(buildDirectory, SCRIPT_DIRECTORY), scriptDirectory);
  const scriptPaths = (await readdir(scriptDirectory)).map((fileName) => join(scriptDirectory, fileName));
  for (const path of [join(buildDirectory, 'index.html'), ...scriptPaths]) {
    const text = await readFile(path, 'utf8');
    await writeFile(
      path,
      text.replaceAll(SCRIPT_DIRECTORY, UPDATED_SCRIPT_DIRECTORY).replace(/['"]Flag['"]/, `"${UPDATED_FLAG_LABEL}"`),
    );
  }
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/generateServiceWorker.ts', buildDirectory]);
}

/** Opens an exam, deploys an update and resolves to its service worker once that has installed. */
async function installUpdateDuringExam(app, server) {
  await app.openApp(seedOpenExam('GK', { correctCount: 12 }));
  await waitForServiceWorker(app.page);
  await deployUpdate(server.directory);
  const workerEvent = app.page.context().waitForEvent('serviceworker');
  await app.page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
  const worker = await workerEvent;
  await expectWorkerState(worker, 'installed');
  return worker;
}

function expectWorkerState(worker, state) {
  return expect.poll(() => worker.evaluate(() => self.serviceWorker?.state)).toBe(state);
}

test.use({ serviceWorkers: 'allow' });

test('an exam continues on the old version after an update, even across a reload', async ({ app, page, server }) => {
  const loadedUrls = [];
  page.on('load', () => loadedUrls.push(page.url()));
  await installUpdateDuringExam(app, server);
  await app.goToNext();
  await app.chooseAnswer({ isCorrect: true });
  await app.waitForStoredLearner((learner) => countUnanswered(findOpenExam(learner)) === 37);
  expect(loadedUrls.filter((url) => url.includes('/exam/'))).toHaveLength(1);
  await page.reload();

  await app.expectPosition('Question 13 of 50');
  await expect(app.getText('Flag')).toBeVisible();
});

test('the update applies after the app closes, and the exam resumes in it', async ({ app, page, context, server }) => {
  const worker = await installUpdateDuringExam(app, server);
  await page.close();
  await expectWorkerState(worker, 'activated');
  server.stop();

  app.page = await context.newPage();
  await app.page.goto('/');
  await app.page.getByTestId('resume-exam').click();
  await app.expectPosition('Question 12 of 50');
  await expect(app.getText(UPDATED_FLAG_LABEL)).toBeVisible();
});

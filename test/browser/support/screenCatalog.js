import { devices, expect } from '@playwright/test';

import { lessonContent } from '../../../content/lessonContent';
import { encodeBackup } from '../../../stores/backup';
import { getStorageKey } from '../../../stores/storageFormat';
import { NEW_CARDS_PER_DAY } from '../../../study/deck';
import { writeBrowserEntries } from '../../support/browserStorage';
import { createAcknowledgedLearner } from './AppDriver';
import { createCardReviewer, createExamPasser, createMidCourseLearner, createShortSetLearner } from './catalogLearners';
import { installStorageFaults, setStorageFaults } from './storageFaults';

const DRILL = lessonContent.drills.find(({ id }) => id === 'uncoupling');
const DRILL_STEPS = DRILL.parts[0].steps.map(({ text }) => text);

// Each of these returns a step: an async function of the AppDriver.
const openApp = (createLearner, path) => (app) => app.openApp({ learner: createLearner(), path });
const openWithSettings = (settings) => openApp(() => createAcknowledgedLearner(settings));
const openPath = (path) => (app) => app.page.goto(path);
const openEntry = (name) => (app) => app.openDrawerEntry(name);
const fillField = (testId, text) => (app) => app.page.getByTestId(testId).fill(text);
const chooseAnswer = (isCorrect) => (app) => app.chooseAnswer({ isCorrect });
const tapLocator = (getLocator) => async (app) => {
  const target = getLocator(app.page).filter({ visible: true }).first();
  await target.waitFor();
  await app.passTapGuard();
  await target.click();
};
const tapButton = (name) => tapLocator((page) => page.getByRole('button', { name }));
const tapTestId = (testId) => tapLocator((page) => page.getByTestId(testId));
const tapRadio = (name) => tapLocator((page) => page.getByRole('radio', { name }));
const restoreFile = (createText) => async (app) => {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), tapButton('Restore from a copy')(app)]);
  await chooser.setFiles({ name: 'copy.json', mimeType: 'application/json', buffer: Buffer.from(createText()) });
};
const openWithRoute = (path, chunkName, handleRoute) => async (app) => {
  const chunkUrl = `**/${chunkName}-*.js`;
  await removeRoutes(app);
  await app.page.route(chunkUrl, handleRoute);
  await Promise.all([app.page.waitForRequest(chunkUrl), app.page.goto(path, { waitUntil: 'commit' })]);
};

const goBack = tapButton(/^Back$/);
const closeDialog = tapButton(/^Close$/);
const closeDrawer = (app) => app.page.keyboard.press('Escape');
const rateAgain = (app) => app.reviewCard('again');
const createCaughtUpLearner = () => createCardReviewer(NEW_CARDS_PER_DAY);
const createLastCardLearner = () => createCardReviewer(NEW_CARDS_PER_DAY - 1);
const createBackupText = () => encodeBackup(createMidCourseLearner(), '2027-01-06').text;

async function reloadAsIPhone({ page }) {
  const { userAgent } = devices['iPhone SE'];
  await page.addInitScript((value) => Object.defineProperty(navigator, 'userAgent', { value }), userAgent);
  await page.reload();
}

/** Opens the app in another tab first, so that `page` is the second one. */
async function openSecondTab({ page }) {
  await page.goto('about:blank');
  const firstTab = await page.context().newPage();
  await firstTab.goto('/');
  await firstTab.getByRole('heading', { level: 1 }).waitFor();
  await page.goto('/');
}

function closeOtherTabs({ page }) {
  const tabs = page.context().pages();
  return Promise.all(tabs.filter((tab) => tab !== page).map((tab) => tab.close()));
}

async function openWithFailingWrites(app) {
  await installStorageFaults(app.page);
  await app.openApp({ learner: createShortSetLearner() });
  await setStorageFaults(app.page, { failsWrites: true });
}

async function removeKeyNumbers(route) {
  const script = await (await route.fetch()).text();
  await route.fulfill({ contentType: 'text/javascript', body: script.replaceAll('keyNumbers', 'removed') });
}

const removeRoutes = (app) => app.page.unrouteAll();
const holdRequest = () => {};
const abortRequest = (route) => route.abort();
const corruptProfile = (app) => writeBrowserEntries(app.page, app.baseUrl, { [getStorageKey('profile')]: '{' });

// A row is [name, text that shows once the state is reached, ...steps from the state of the row above].
const FAULT_FREE_ROWS = {
  'new learner': [
    ['first launch', 'Before you start', openWithSettings({ disclaimerAck: false })],
    ['Home, empty', 'Start your first practice set', tapButton('I understand')],
    ['drawer', 'Class A Permit Study', tapButton('Open menu')],
    ['Progress, empty', 'No activity yet', closeDrawer, openEntry('Progress')],
    ['Badges, none earned', '0 of 21 earned', openEntry('Badges')],
    ['exam intro', 'Choose your exam', openEntry('Exam')],
    ['Practice, empty', 'Whole test', openEntry('Practice')],
    ['set setup, no match', 'No questions match', tapTestId('filter-missed'), tapTestId('topic-cargo')],
    ['set setup', 'All remaining', tapButton('Show all questions')],
    ['question from Study next', 'Focus:', goBack, openEntry('Home'), tapTestId('study-next')],
  ],
  'practice set': [
    ['question', '1/2', openApp(createShortSetLearner), tapTestId('continue-practice')],
    ['question, wrong', 'Your answer: wrong', chooseAnswer(false), tapButton('Bookmark this question')],
    ['trade word dialog', 'Source:', tapButton(/^fifth wheel$/)],
    ['question, correct', 'Your answer: correct', closeDialog, tapTestId('next'), chooseAnswer(true)],
    ['set summary with a new badge', 'Missed questions', tapTestId('next')],
    ['explanation of a miss', 'Why your answer is wrong', tapTestId('review-item')],
    ['Progress, no exams', 'No exams yet', goBack, goBack, openEntry('Progress')],
  ],
  flashcards: [
    ['deck', 'Start review', openApp(createAcknowledgedLearner, '/flashcards')],
    ['card front', 'Show answer', tapTestId('start')],
    ['card back', 'How well did you know it?', tapTestId('card')],
    ['flip through, front', 'Previous', goBack, tapButton('Flip through all cards'), tapTestId('next')],
    ['flip through, longest back', 'Source:', openPath('/flashcards/browse/AU-C06'), tapTestId('card')],
    ['deck, caught up', 'All caught up', openApp(createCaughtUpLearner, '/flashcards')],
    ['review finished', 'Cards reviewed', openApp(createLastCardLearner, '/flashcards'), tapTestId('start'), rateAgain],
  ],
  exam: [
    ['exam intro, one open', 'Resume exam', openApp(createMidCourseLearner, '/exam')],
    ['discard exam dialog', 'An exam is in progress', tapTestId('start')],
    ['exam question, answered and flagged', 'Flagged', tapButton(/^Resume$/), tapButton(/^Flag$/)],
    ['exam question', '23/50', tapTestId('next')],
    ['exam navigator', 'Unanswered', tapButton(/^Questions$/)],
    ['submit dialog', 'Submit your exam?', tapButton('Question 50,'), tapButton('Finish')],
    ['result, not yet', 'By topic', tapTestId('confirm')],
    ['result, pass with a new badge', 'By topic', openApp(createExamPasser), tapButton(/Pass 100%/)],
  ],
  'mid-course': [
    ['Home, mid-course', 'Last exam', openApp(createMidCourseLearner)],
    ['replace set dialog', 'You have an unfinished set', tapTestId('study-next')],
    ['study plan', 'Remove the date', closeDialog, tapButton('My tests and date')],
    ['Progress', 'By test and topic', goBack, openEntry('Progress')],
    ['Badges', 'Earned Jan', openEntry('Badges')],
    ['Practice, missed filter', 'All topics', openEntry('Practice'), tapTestId('filter-missed')],
  ],
  search: [
    ['search results', /\d+ results/, openApp(createAcknowledgedLearner, '/practice'), fillField('search', 'kingpin')],
    ['explanation from search', 'Correct answer', tapButton(/ Question$/)],
    ['search, nothing found', 'Nothing found', goBack, fillField('search', 'zzzzqq')],
    ['search, too long', 'too long to search', fillField('search', 'brake '.repeat(60))],
  ],
  'study guide': [
    ['study guide', 'Primers', openApp(createAcknowledgedLearner, '/guide')],
    ['key numbers', 'Source:', tapButton('Key numbers')],
    ['test day', 'Source:', goBack, tapButton('Test day')],
    ['trade words', 'kingpin', goBack, tapButton('Trade words')],
    ['trade word', 'Read the primer', tapButton(/^air compressor$/i)],
    ['primer', 'Practice this topic', tapButton('Read the primer')],
    ['drill list', 'Tap the steps', goBack, goBack, goBack, tapButton('Steps in order')],
    ['drill', 'Which step comes first?', tapButton(DRILL.summary)],
    ['drill, wrong step', 'That step comes later', tapButton(DRILL_STEPS[0]), tapButton(DRILL_STEPS[2])],
    ['drill, part complete', 'All in order', ...DRILL_STEPS.slice(1).map(tapButton)],
  ],
  settings: [
    ['Settings', 'Content version', openApp(createAcknowledgedLearner, '/settings')],
    ['disclaimer', 'No guarantee', tapButton('Disclaimer')],
    ['content sources', 'Federal regulations', goBack, tapButton('Content sources')],
    ['reset dialog', 'Reset all progress?', goBack, tapTestId('reset')],
    ['reset dialog, mistyped', 'That is not the word', fillField('reset-word', 'RESTE')],
    ['restore refused dialog', 'cannot be restored', closeDialog, restoreFile(() => '{}')],
    ['restore dialog', 'Restore this copy?', closeDialog, restoreFile(createBackupText)],
    ['Settings, restored', 'Your progress was restored', tapTestId('confirm')],
  ],
  notices: [
    ['Home, test today', 'Your test is today', openWithSettings({ testDate: '2027-01-07' })],
    ['Home, too few days', 'too short', tapButton('My tests and date'), tapRadio('January 8'), goBack],
    ['Home, date passed', 'Your test date has passed', openWithSettings({ testDate: '2027-01-04' })],
    ['not found', 'This page is not here', openPath('/practice/sets/unknown')],
    ['second tab', 'Gladhand is open elsewhere', openSecondTab],
    ['Home, iPhone install hint', 'Add to Home Screen', closeOtherTabs, reloadAsIPhone],
  ],
};

const FAULT_ROWS = {
  failures: [
    ['save warning', 'not being saved', openWithFailingWrites, tapTestId('continue-practice'), chooseAnswer(true)],
    ['crashed screen', 'Something went wrong', openWithRoute('/guide/numbers', 'lessonContent', removeKeyNumbers)],
    ['loading', 'Loading', openWithRoute('/guide', 'lessonContent', holdRequest)],
    ['content failure', 'could not be loaded', openWithRoute('/', 'bankContent', abortRequest)],
    ['progress failure', 'progress is damaged', removeRoutes, corruptProfile, openPath('/')],
    ['start over dialog', 'Reset all progress?', tapTestId('reset')],
  ],
};

function createEntry([name, expectedText, ...steps], isFaultFree) {
  async function open(app) {
    for (const runStep of steps) await runStep(app);
    const marker = app.page.getByText(expectedText).or(app.page.getByLabel(expectedText));
    await expect(marker.filter({ visible: true }).first(), `catalog entry "${name}"`).toBeVisible();
  }
  return { name, isFaultFree, open };
}

function createTours(rowsByTourName, isFaultFree) {
  return Object.entries(rowsByTourName).map(([name, rows]) => ({
    name,
    isFaultFree,
    entries: rows.map((row) => createEntry(row, isFaultFree)),
  }));
}

/**
 * Groups of entries that can run in parallel. The first entry of a tour seeds and loads the app, and each later one
 * continues from the one before, so open them in order.
 */
export const SCREEN_TOURS = [...createTours(FAULT_FREE_ROWS, true), ...createTours(FAULT_ROWS, false)];

/** Every screen, state and dialog as `{ name, isFaultFree, open(app) }`, in an order that one page can follow. */
export const SCREEN_CATALOG = SCREEN_TOURS.flatMap((tour) => tour.entries);

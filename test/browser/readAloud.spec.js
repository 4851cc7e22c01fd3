import { toSpokenText } from '../../i18n/speech';
import { getQuestion } from '../../study/bank';
import { installSpeechSynthesisStandIn } from '../standIns/speechSynthesis';
import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openOrderedSet } from './support/orderedSet';

const createVoice = (name, lang, localService) => ({ name, voiceURI: name, lang, localService });
const REMOTE_ENGLISH = createVoice('Remote English', 'en-US', false);
const LOCAL_SPANISH = createVoice('Local Spanish', 'es-US', true);
const LOCAL_BRITISH = createVoice('Local British', 'en-GB', true);
const LOCAL_AMERICAN = createVoice('Local American', 'en-US', true);

const READ_QUESTION = 'Read the question aloud';
const questions = ['CI-014', 'AP-012'].map((questionId) => getQuestion(bank, questionId));
const [question, pressureQuestion] = questions;

const listSpokenUtterances = (page) => page.evaluate(() => window.speechStandIn.history);

function expectQueuedTexts(page, texts) {
  return expect.poll(() => page.evaluate(() => window.speechStandIn.listQueuedTexts())).toEqual(texts);
}

for (const { name, voices } of [
  { name: 'no voice', voices: [] },
  { name: 'only remote or non-English voices', voices: [REMOTE_ENGLISH, LOCAL_SPANISH] },
]) {
  test(`with ${name} there is no read-aloud button`, async ({ app, page }) => {
    await page.addInitScript(installSpeechSynthesisStandIn, voices);
    await openOrderedSet(app, questions);
    await expect.poll(() => page.evaluate(() => window.speechStandIn.voiceListCount)).toBeGreaterThan(0);
    await app.chooseAnswer({ isCorrect: true });

    await expect(page.getByTestId('explanation')).toBeVisible();
    await expect(page.getByRole('button', { name: 'aloud' })).toHaveCount(0);
  });
}

test.describe('with a local English voice', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(installSpeechSynthesisStandIn, [REMOTE_ENGLISH, LOCAL_SPANISH, LOCAL_BRITISH, LOCAL_AMERICAN]),
  );

  async function startReadingQuestion(app, settings) {
    await openOrderedSet(app, questions, settings);
    await app.getButton(READ_QUESTION).click();
    await expectQueuedTexts(app.page, [expect.stringContaining(question.stem)]);
  }

  test('the local US voice reads the stem and the options in display order', async ({ app, page }) => {
    await startReadingQuestion(app);

    // An option's inner text is its letter and its text on two lines.
    const options = await page.getByTestId('option').allInnerTexts();
    const text = [question.stem, ...options.map((option) => `${option.replace('\n', ': ')}.`)].join(' ');
    expect(await listSpokenUtterances(page)).toEqual([{ text, voiceName: LOCAL_AMERICAN.name }]);
  });

  test('"psi" is spelled out', async ({ app, page }) => {
    await openOrderedSet(app, [pressureQuestion]);
    await app.getButton(READ_QUESTION).click();

    await expectQueuedTexts(page, [expect.stringContaining('150 P S I')]);
  });

  test('reading the explanation replaces the question being read', async ({ app, page }) => {
    await app.openApp({ path: `/questions/${question.id}` });
    await app.getButton(READ_QUESTION).click();
    await app.getButton('Read the explanation aloud').click();

    await expectQueuedTexts(page, [expect.stringContaining(question.explanation)]);
    await expect(page.getByTestId('explanation').getByRole('button', { name: 'Stop reading' })).toBeVisible();
  });

  test('only the visible face of a card is read', async ({ app, page }) => {
    const [card] = bank.cards;
    await app.openApp({ path: '/flashcards/review/all' });
    await app.getButton('Read the card aloud').click();
    await expectQueuedTexts(page, [toSpokenText(card.front)]);
    await app.passTapGuard();
    await page.getByTestId('card').click();
    await expectQueuedTexts(page, []);
    await app.getButton('Read the card aloud').click();

    await expectQueuedTexts(page, [toSpokenText(card.back)]);
  });

  test('the button offers to read again when the utterance ends', async ({ app, page }) => {
    await startReadingQuestion(app);
    await expect(app.getButton(READ_QUESTION)).toBeHidden();
    await page.evaluate(() => window.speechStandIn.finishUtterance());

    await expect(app.getButton(READ_QUESTION)).toBeVisible();
  });

  for (const buttonName of ['Stop reading', 'Back', 'Next', 'Read the primer']) {
    test(`"${buttonName}" stops the speech`, async ({ app, page }) => {
      await openOrderedSet(app, questions);
      await app.chooseAnswer({ isCorrect: true });
      await app.getButton('Read the explanation aloud').click();
      await expectQueuedTexts(page, [expect.stringContaining(question.explanation)]);
      await app.passTapGuard();
      await app.getButton(buttonName).click();

      await expectQueuedTexts(page, []);
    });
  }

  test('moving to the background stops the speech', async ({ app, page }) => {
    await startReadingQuestion(app);
    await app.setVisibility('hidden');

    await expectQueuedTexts(page, []);
  });

  for (const { isCorrect, verdict } of [
    { isCorrect: true, verdict: 'Correct' },
    { isCorrect: false, verdict: 'Wrong' },
  ]) {
    test(`"${verdict}" is spoken after a question that was read aloud`, async ({ app, page }) => {
      await startReadingQuestion(app);
      await app.chooseAnswer({ isCorrect });

      await expectQueuedTexts(page, [verdict]);
    });
  }

  test('with sound switched off, a question is read and no verdict follows', async ({ app, page }) => {
    await app.openApp({ path: '/settings' });
    await page.getByRole('switch', { name: 'Sound' }).uncheck();
    await app.startTopicSet('cargo');
    await app.getButton(READ_QUESTION).click();
    await app.chooseAnswer({ isCorrect: true });

    await expectQueuedTexts(page, []);
    expect(await listSpokenUtterances(page)).toHaveLength(1);
  });

  test('no verdict follows a question that was not read aloud', async ({ app, page }) => {
    await startReadingQuestion(app);
    await app.chooseAnswer({ isCorrect: true });
    await app.goToNext();
    await app.chooseAnswer({ isCorrect: false });

    await expect(page.getByTestId('explanation')).toContainText(pressureQuestion.explanation);
    expect((await listSpokenUtterances(page)).at(-1).text).toBe('Correct');
  });

  test('an exam question is read and no verdict follows', async ({ app, page }) => {
    await app.openApp();
    await app.startExam('CV');
    await app.getButton(READ_QUESTION).click();
    const { question: examQuestion } = await app.chooseAnswer({ isCorrect: true });

    await expect(page.getByRole('radio', { checked: true })).toBeVisible();
    expect(await listSpokenUtterances(page)).toMatchObject([
      { text: expect.stringContaining(toSpokenText(examQuestion.stem)) },
    ]);
  });
});

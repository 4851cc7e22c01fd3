import { expect } from '@playwright/test';
import { addHours } from 'date-fns/addHours';

import { TAP_GUARD_MS } from '../../../constants/tokens';
import { createLearnerReader } from '../../../stores/learnerReader';
import { createEmptyLearner } from '../../../study/learner';
import { readBrowserEntries, writeBrowserEntries } from '../../support/browserStorage';
import { createStoredEntries } from '../../support/storedEntries';
import { bank, getOptionIndex } from '../../support/bank';

export { bank };

/** Thursday noon in the suite's time zone. */
export const START_TIME = new Date('2027-01-07T12:00:00-06:00');

export function createAcknowledgedLearner(settings = {}) {
  const learner = createEmptyLearner();
  return { ...learner, settings: { ...learner.settings, disclaimerAck: true, ...settings } };
}

/** Drives the production web build through the controls that a learner uses. */
export class AppDriver {
  constructor(page, baseUrl) {
    this.page = page;
    this.baseUrl = baseUrl;
  }

  /** Opens `path` on a device that holds `learner`. */
  async openApp({ path = '/', learner = createAcknowledgedLearner() } = {}) {
    await writeBrowserEntries(this.page, this.baseUrl, await createStoredEntries(learner));
    await this.page.goto(path);
    await expect(this.getTitle()).toBeVisible();
  }

  /** Closes the page and opens / in a new one, which becomes `this.page`. */
  async forceQuitAndReopen() {
    const context = this.page.context();
    await this.page.close();
    this.page = await context.newPage();
    await this.page.goto('/');
    await expect(this.getTitle()).toBeVisible();
  }

  /** Resolves to the learner that a restart would load. */
  async readStoredLearner() {
    const entries = await readBrowserEntries(this.page);
    const { stored } = await createLearnerReader({ getItem: async (key) => entries[key] ?? null }).readLearner();
    return stored.learner;
  }

  /** Resolves to the stored learner once it satisfies `predicate`. */
  async waitForStoredLearner(predicate) {
    await expect.poll(async () => predicate(await this.readStoredLearner()), String(predicate)).toBeTruthy();
    return this.readStoredLearner();
  }

  /** Sends the app to the background (`hidden`) or the foreground (`visible`). */
  setVisibility(visibilityState) {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  /** The top screen. Covered screens stay in the document, hidden. */
  getScreen() {
    return this.page.getByRole('main');
  }

  /** A string must be the element's whole text. */
  getText(text) {
    return this.getScreen().getByText(text, { exact: true });
  }

  /** A row or card of the top screen whose accessible name contains `name`. */
  getRow(name) {
    return this.getScreen().getByRole('button', { name });
  }

  getRadio(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getDialog() {
    return this.page.getByRole('dialog');
  }

  getTitle() {
    return this.page.getByRole('heading', { level: 1 });
  }

  /** A string must be the whole accessible name. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  passTapGuard() {
    return this.page.clock.fastForward(TAP_GUARD_MS);
  }

  /** Taps the same point twice, `intervalMs` apart on the page's clock, which must be paused. */
  async tapTwice(locator, { intervalMs, widthFraction = 0.5 }) {
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    const tapPoint = () => this.page.mouse.click(x + width * widthFraction, y + height / 2);
    await tapPoint();
    await this.page.clock.runFor(intervalMs);
    await tapPoint();
  }

  /** Stops the clock. The pause time is later than any test's running clock can reach. */
  pauseClock() {
    return this.page.clock.pauseAt(addHours(START_TIME, 1));
  }

  /** `label` is the progress bar's name, such as "Question 7 of 20". */
  async expectPosition(label) {
    await expect(this.getScreen().getByRole('progressbar')).toHaveAccessibleName(label);
  }

  /** `figures` maps each label of a figure strip to its expected value. */
  async expectFigures(figures) {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.getText(label).first().locator('..')).toHaveText(`${value}${label}`);
    }
  }

  /** `figures` holds any of `streak`, `xp`, `due` and `answered`. */
  async expectHomeFigures(figures) {
    for (const [name, value] of Object.entries(figures)) {
      await expect(this.getScreen().getByTestId(`home-${name}`)).toHaveText(String(value));
    }
  }

  /** Opens Home from a screen directly above the drawer. */
  async leaveToHome() {
    await this.getButton('Back').click();
    await this.openDrawerEntry('Home');
  }

  async openDrawerEntry(name) {
    await this.getButton('Open menu').click();
    await this.page.getByRole('navigation').getByRole('button', { name }).click();
    await expect(this.getTitle()).toHaveText(name);
  }

  /** Starts the default set of a topic from any drawer screen. */
  async startTopicSet(topicId) {
    await this.openDrawerEntry('Practice');
    await this.page.getByTestId(`topic-${topicId}`).click();
    await this.page.getByTestId('start').click();
  }

  async startExam(testId = 'GK') {
    await this.openDrawerEntry('Exam');
    await this.page.getByTestId(`exam-${testId}`).click();
    await this.page.getByTestId('start').click();
  }

  async getCurrentQuestion() {
    const stem = await this.page.getByTestId('stem').filter({ visible: true }).textContent();
    return bank.questions.find((question) => question.stem === stem);
  }

  getOption(text) {
    return this.page.getByTestId('option').filter({ has: this.page.getByText(text, { exact: true }), visible: true });
  }

  /** Resolves to the option texts in display order. */
  async getOptionOrder() {
    const { options } = await this.getCurrentQuestion();
    const cardTexts = await this.getScreen().getByTestId('option').allInnerTexts();
    return cardTexts.map((cardText) => options.find((option) => cardText.split('\n').includes(option)));
  }

  /** Answers the practice or exam question on screen. */
  async chooseAnswer({ isCorrect }) {
    const question = await this.getCurrentQuestion();
    const chosenIndex = getOptionIndex(question, isCorrect);
    await this.passTapGuard();
    await this.getOption(question.options[chosenIndex]).click();
    return { question, chosenIndex };
  }

  async goToNext() {
    await expect(this.page.getByTestId('next')).toBeEnabled();
    await this.passTapGuard();
    await this.page.getByTestId('next').click();
  }

  async goToPrevious() {
    await this.tapGuardedButton('Previous');
  }

  /** Taps a button that ignores taps just after its screen appears. */
  async tapGuardedButton(name) {
    await expect(this.getButton(name)).toBeVisible();
    await this.passTapGuard();
    await this.getButton(name).click();
  }

  /** Answers and advances past `correctCount` questions, then `wrongCount`. Resolves to the questions in order. */
  async answerQuestions({ correctCount = 0, wrongCount = 0 }) {
    const questions = [];
    for (let index = 0; index < correctCount + wrongCount; index += 1) {
      const { question } = await this.chooseAnswer({ isCorrect: index < correctCount });
      await this.goToNext();
      questions.push(question);
    }
    return questions;
  }

  async submitExam() {
    await this.page.getByTestId('submit').click();
    await this.passTapGuard();
    await this.page.getByTestId('confirm').click();
  }

  /** Resets from any drawer screen, typing `confirmationWord`. */
  async resetProgress(confirmationWord = 'RESET') {
    await this.openDrawerEntry('Settings');
    await this.page.getByTestId('reset').click();
    await this.page.getByTestId('reset-word').pressSequentially(confirmationWord);
    await this.page.getByTestId('confirm').click();
  }

  async reviewCard(rating) {
    await this.page.getByTestId('card').click();
    await this.passTapGuard();
    await this.page.getByTestId(`rate-${rating}`).click();
  }
}

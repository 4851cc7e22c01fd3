import { expect } from '@playwright/test';

import { bankContent } from '../../../content/bankContent';
import { createBank } from '../../../study/bank';
import { createEmptyLearner } from '../../../study/learner';
import { writeBrowserEntries } from '../../support/browserStorage';
import { createStoredEntries } from '../../support/storedEntries';

export const bank = createBank(bankContent);

/** Thursday noon in the suite's time zone. */
export const START_TIME = new Date('2027-01-07T12:00:00-06:00');

const TAP_GUARD_MS = 300;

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

  /** Answers the practice or exam question on screen. */
  async chooseAnswer({ isCorrect }) {
    const question = await this.getCurrentQuestion();
    const chosenIndex = isCorrect ? question.correctIndex : (question.correctIndex + 1) % question.options.length;
    await this.passTapGuard();
    await this.getOption(question.options[chosenIndex]).click();
    return { question, chosenIndex };
  }

  async goToNext() {
    await expect(this.page.getByTestId('next')).toBeEnabled();
    await this.passTapGuard();
    await this.page.getByTestId('next').click();
  }

  async reviewCard(rating) {
    await this.page.getByTestId('card').click();
    await this.passTapGuard();
    await this.page.getByTestId(`rate-${rating}`).click();
  }
}

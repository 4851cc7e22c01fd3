import { AccessibilityInfo } from 'react-native';

import { questionStrings } from '../../i18n/practice';
import { activeLearner, chooseAnswer, getCurrentQuestion, launchApp, pressTestId } from './support/nativeApp';

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
}

describe.each([
  { verdict: 'correct', isCorrect: true },
  { verdict: 'wrong', isCorrect: false },
])('a $verdict practice answer', ({ verdict, isCorrect }) => {
  test('announces the verdict and the explanation once', async () => {
    await launchApp();
    await pressTestId('continue-practice');

    await chooseAnswer({ isCorrect });

    expect(listAnnouncements()).toEqual([expect.stringMatching(`^${questionStrings.verdicts[verdict]}`)]);
    expect(listAnnouncements()[0]).toContain(getCurrentQuestion().explanation);
  });

  test('sends one haptic signal', async () => {
    const { haptics } = await launchApp();
    await pressTestId('continue-practice');

    await chooseAnswer({ isCorrect });

    expect(haptics.signals).toEqual([isCorrect]);
  });
});

test('with sound off, an answer is announced without a haptic signal', async () => {
  const learner = { ...activeLearner, settings: { ...activeLearner.settings, sound: false } };
  const { haptics } = await launchApp({ learner });
  await pressTestId('continue-practice');

  await chooseAnswer({ isCorrect: true });

  expect(listAnnouncements()).toHaveLength(1);
  expect(haptics.signals).toEqual([]);
});

test('an exam answer gives no feedback', async () => {
  const { haptics } = await launchApp();
  await pressTestId('resume-exam');

  await chooseAnswer({ isCorrect: false });

  expect(listAnnouncements()).toEqual([]);
  expect(haptics.signals).toEqual([]);
});

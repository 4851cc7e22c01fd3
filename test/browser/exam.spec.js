import { getQuestion, listTestTopics } from '../../study/bank';
import { findOpenExam } from '../../study/exam';
import { findActiveSet } from '../../study/practice';
import { countMatches } from '../../utils/collections';
import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { seedExamResult, seedOpenExam } from './support/studySeeds';

const EXAM_FORMATS = [
  { testId: 'GK', name: 'General Knowledge', length: 50, passCount: 40 },
  { testId: 'AB', name: 'Air Brakes', length: 25, passCount: 20 },
  { testId: 'CV', name: 'Combination Vehicles', length: 20, passCount: 16 },
];

test.describe('intro', () => {
  test('defaults to General Knowledge and says that feedback comes at the end', async ({ app, page }) => {
    await app.openApp({ path: '/exam' });

    await expect(page.getByTestId('exam-GK')).toBeChecked();
    await expect(app.getText(/no feedback until the end/)).toBeVisible();
  });

  for (const { testId, name, length, passCount } of EXAM_FORMATS) {
    test(`${name} has ${length} of its own questions and passes at ${passCount}`, async ({ app, page }) => {
      await app.openApp({ path: '/exam' });

      await page.getByTestId(`exam-${testId}`).click();
      await expect(app.getText(`80% (${passCount} correct)`)).toBeVisible();
      await page.getByTestId('start').click();

      await app.expectPosition(`Question 1 of ${length}`);
      const { questionIds } = findOpenExam(await app.waitForStoredLearner(findOpenExam));
      expect(questionIds.map((id) => getQuestion(bank, id).testId)).toEqual(Array(length).fill(testId));
    });
  }
});

test.describe('starting an exam while another is in progress', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openApp({ ...seedOpenExam('AB', { correctCount: 3 }), path: '/exam' });
    await page.getByTestId('start').click();
    await expect(app.getDialog()).toContainText('You answered 3 of 25 in Air Brakes.');
  });

  test('can resume it', async ({ app }) => {
    await app.getButton('Resume').click();

    await app.expectPosition('Question 3 of 25');
  });

  test('can discard it, which writes no attempts and earns no XP', async ({ app }) => {
    await app.getButton('Discard and start new').click();

    await app.expectPosition('Question 1 of 50');
    const learner = await app.waitForStoredLearner((stored) => findOpenExam(stored).testId === 'GK');
    expect(Object.keys(learner.examSessions)).toHaveLength(1);
    expect(learner.attempts).toEqual({});
    expect(learner.profile.xpTotal).toBe(0);
  });
});

test.describe('question', () => {
  test('an answer gives no feedback, does not advance and can be changed', async ({ app, page }) => {
    await app.openApp(seedOpenExam('CV'));

    const { question, chosenIndex } = await app.chooseAnswer({ isCorrect: false });
    await expect(app.getOption(question.options[chosenIndex])).toBeChecked();
    await expect(page.getByTestId('explanation')).toBeHidden();
    await expect(app.getText('Correct answer')).toBeHidden();
    await app.chooseAnswer({ isCorrect: true });

    await expect(page.getByRole('radio', { checked: true })).toContainText(question.options[question.correctIndex]);
    await app.expectPosition('Question 1 of 20');
  });

  test('an answer makes the day active but counts for nothing else before Submit', async ({ app }) => {
    await app.openApp(seedOpenExam('CV'));

    await app.chooseAnswer({ isCorrect: true });
    await app.getButton('Back').click();

    await app.expectHomeFigures({ streak: 1, xp: 0, answered: 0 });
  });

  test('the navigator shows the answered, unanswered, flagged and current questions', async ({ app }) => {
    await app.openApp(seedOpenExam('CV', { correctCount: 1 }));
    await app.getButton('Flag').click();
    await app.getButton('Flagged').click();
    await app.goToNext();
    await app.getButton('Flag').click();
    await app.goToNext();

    await app.getButton('Questions').click();

    await expect(app.getButton(/^Question \d+,/)).toHaveCount(20);
    await expect(app.getButton('Question 1, answered')).toBeVisible();
    await expect(app.getButton('Question 2, unanswered, flagged')).toBeVisible();
    await expect(app.getButton('Question 3, unanswered, current')).toBeVisible();
  });

  test('the navigator opens any question', async ({ app }) => {
    await app.openApp(seedOpenExam('GK'));

    await app.getButton('Questions').click();
    await app.getButton('Question 50, unanswered').click();

    await app.expectPosition('Question 50 of 50');
    await expect(app.getDialog()).toBeHidden();
  });

  test('Submit asks first, with the unanswered and flagged counts', async ({ app, page }) => {
    await app.openApp(seedOpenExam('CV', { correctCount: 3 }));
    await app.getButton('Flag').click();

    await page.getByTestId('submit').click();
    await expect(app.getDialog()).toContainText('17 unanswered questions will count as wrong.');
    await expect(app.getDialog()).toContainText('You flagged 1 question.');
    await app.getButton('Keep working').click();

    await app.expectPosition('Question 3 of 20');
  });

  test('a restart at question 12 keeps the option order, the answer and the flag', async ({ app }) => {
    await app.openApp(seedOpenExam('GK', { correctCount: 11 }));
    await app.goToNext();
    const { question, chosenIndex } = await app.chooseAnswer({ isCorrect: false });
    await app.getButton('Flag').click();
    const optionOrder = await app.getOptionOrder();
    await app.waitForStoredLearner((learner) => findOpenExam(learner).flagged[11]);

    await app.forceQuitAndReopen();
    await app.getRow('Resume exam General Knowledge, question 12 of 50').click();

    await expect(app.getOption(question.options[chosenIndex])).toBeChecked();
    await expect(app.getButton('Flagged')).toBeVisible();
    expect(await app.getOptionOrder()).toEqual(optionOrder);
  });
});

test.describe('clock', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openApp({ path: '/exam' });
    await app.pauseClock();
    await page.getByTestId('start').click();
    await expect(page.getByRole('timer')).toHaveAccessibleName('Time used: 0:00');
    await page.clock.fastForward('01:05');
    await expect(page.getByRole('timer')).toHaveAccessibleName('Time used: 1:05');
  });

  test('stops while the exam is left', async ({ app, page }) => {
    await app.getButton('Back').click();
    await expect(app.getRow('Resume exam')).toBeVisible();
    await page.clock.fastForward('10:00');
    await app.getRow('Resume exam').click();
    await expect(page.getByRole('timer')).toBeVisible();
    await page.clock.fastForward('00:02');

    await expect(page.getByRole('timer')).toHaveAccessibleName('Time used: 1:07');
  });

  test('stops while the app is in the background', async ({ app, page }) => {
    await app.setVisibility('hidden');
    await page.clock.fastForward('10:00');
    await app.setVisibility('visible');
    await page.clock.fastForward('00:02');

    await expect(page.getByRole('timer')).toHaveAccessibleName('Time used: 1:07');
  });

  test('survives a restart', async ({ app }) => {
    await app.waitForStoredLearner((learner) => findOpenExam(learner).elapsedMs > 0);

    await app.forceQuitAndReopen();
    await app.getRow('Resume exam').click();

    await expect(app.page.getByRole('timer')).toHaveAccessibleName('Time used: 1:05');
  });

  test('never submits', async ({ app, page }) => {
    await page.clock.fastForward('05:00:00');

    await expect(page.getByRole('timer')).toHaveAccessibleName('Time used: 301:05');
    await app.expectPosition('Question 1 of 50');
  });

  test('gives the result its time', async ({ app, page }) => {
    await page.clock.fastForward('00:02');
    await app.submitExam();

    await app.expectFigures({ Time: '1:07' });
  });
});

test.describe('submitting', () => {
  const OUTCOMES = [
    { testId: 'AB', correctCount: 20, score: '80%', banner: 'Pass', xp: '+150' },
    { testId: 'AB', correctCount: 19, score: '76%', banner: 'Not yet', xp: '+50' },
    { testId: 'CV', correctCount: 16, score: '80%', banner: 'Pass', xp: '+150' },
    { testId: 'CV', correctCount: 15, score: '75%', banner: 'Not yet', xp: '+50' },
  ];

  for (const { testId, correctCount, score, banner, xp } of OUTCOMES) {
    test(`${testId} with ${correctCount} correct shows ${score} and ${banner}`, async ({ app, page }) => {
      await app.openApp(seedOpenExam(testId, { correctCount }));

      await app.submitExam();

      await expect(page.getByTestId('score')).toHaveText(score);
      await expect(page.getByRole('heading', { name: banner, exact: true })).toBeVisible();
      await app.expectFigures({ 'XP earned': xp });
    });
  }

  test("answers count toward Missed and today's total, and blanks do not", async ({ app, page }) => {
    await app.openApp(seedOpenExam('CV', { correctCount: 5, wrongCount: 2 }));

    await app.submitExam();

    await app.tapGuardedButton('Go to Home');
    await app.expectHomeFigures({ answered: 7, xp: 50 });
    await app.openDrawerEntry('Practice');
    await page.getByTestId('filter-missed').click();
    await expect(app.getRow('All topics')).toContainText('2 missed');
  });
});

test.describe('result with 17 correct answers, 2 wrong and 1 blank', () => {
  const result = seedExamResult('CV', { correctCount: 17, wrongCount: 2 });
  const questions = result.exam.questionIds.map((id) => getQuestion(bank, id));
  const missedQuestions = questions.slice(17);

  test.beforeEach(({ app }) => app.openApp(result));

  test('breaks the score down by topic', async ({ app }) => {
    await app.expectFigures({ Correct: '17/20' });
    for (const topic of listTestTopics(bank, 'CV')) {
      const isInTopic = (question) => question.topicId === topic.id;
      const score = `${countMatches(questions.slice(0, 17), isInTopic)}/${countMatches(questions, isInTopic)}`;
      await expect(app.getText(`${topic.name}${score}`)).toBeVisible();
    }
  });

  test('reviews the misses with the chosen answers and the explanations', async ({ page }) => {
    const reviewItems = page.getByTestId('review-item');

    await expect(reviewItems).toHaveText([/Wrong/, /Wrong/, /Not answered/]);
    await expect(reviewItems.first()).toContainText(`You chose: ${questions[17].options[result.exam.answers[17]]}`);
    await expect(reviewItems).toContainText(missedQuestions.map(({ explanation }) => explanation));
  });

  test('reviews every question on request', async ({ app, page }) => {
    await app.getRadio('All (20)').click();
    await app.getButton('Show more (10 left)').click();

    await expect(page.getByTestId('review-item')).toContainText(questions.map(({ stem }) => stem));
  });

  test('opens a miss with the chosen answer and why it is wrong', async ({ page }) => {
    await page.getByTestId('review-item').first().click();

    await expect(page.getByTestId('explanation')).toContainText(questions[17].optionNotes[result.exam.answers[17]]);
  });

  test('starts a practice set of the wrong and blank questions', async ({ app }) => {
    await app.tapGuardedButton('Practice my misses');

    await app.expectPosition('Question 1 of 3');
    const { questionIds } = findActiveSet(await app.waitForStoredLearner(findActiveSet));
    expect(new Set(questionIds)).toEqual(new Set(missedQuestions.map(({ id }) => id)));
  });
});

import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { seedLearner } from './support/studySeeds';

const REVIEW_PATH = '/flashcards/review/all';
const cargoCards = bank.cards.filter((card) => card.topicId === 'cargo');

/** Rates the first `cardCount` Cargo cards yesterday, which makes them due today. */
function addDueCargoCards(study, cardCount) {
  study.setDay('2027-01-06');
  study.reviewCards(cardCount, { deckId: 'cargo' });
  study.advanceDay();
}

test.describe('deck', () => {
  test('shows the due and new counts, overall and by topic', async ({ app }) => {
    await app.openApp({ path: '/flashcards', learner: seedLearner((study) => addDueCargoCards(study, 3)) });

    await app.expectFigures({ 'Due now': 3, 'New cards': 137, 'New for today': 20 });
    await expect(app.getRow(/\d+ due · \d+ new/)).toHaveCount(11);
    await expect(app.getRow('Cargo 3 due · 7 new')).toBeVisible();
  });

  test('names the next due date when nothing is left today', async ({ app, page }) => {
    await app.openApp({ path: '/flashcards', learner: seedLearner((study) => study.reviewCards(20)) });

    await expect(app.getText('All caught up — next card due Jan 8, 2027.')).toBeVisible();
    await expect(page.getByTestId('start')).toBeHidden();
  });

  test('the daily limit of new cards is shared by the topic decks', async ({ app }) => {
    const learner = seedLearner((study) => study.reviewCards(18, { deckId: 'vehicle-inspection' }));
    await app.openApp({ path: '/flashcards', learner });

    await app.getRow('Cargo 0 due · 10 new').click();

    await app.expectPosition('Card 1 of 2');
  });

  test('a deck with unseen cards says that the daily limit holds them back', async ({ app }) => {
    await app.openApp({ path: '/flashcards', learner: seedLearner((study) => study.reviewCards(20)) });

    await app.getRow('Cargo 0 due · 8 new').click();

    await expect(app.getText('You have had your 20 new cards for today. More come tomorrow.')).toBeVisible();
  });
});

test.describe('review', () => {
  test('hides the back and the ratings until the card is tapped', async ({ app, page }) => {
    await app.openApp({ path: '/flashcards/review/cargo' });
    await expect(page.getByTestId('card')).toContainText(cargoCards[0].front);
    await expect(page.getByTestId('card')).not.toContainText(cargoCards[0].back);
    await expect(page.getByTestId(/^rate-/)).toHaveCount(0);

    await page.getByTestId('card').click();

    await expect(page.getByTestId('card')).toContainText(cargoCards[0].back);
    await expect(page.getByTestId(/^rate-/)).toContainText(['Again', 'Hard', 'Good', 'Easy']);
  });

  test('each rating shows the interval that it applies', async ({ app, page }) => {
    await app.openApp({ path: REVIEW_PATH, learner: seedLearner((study) => addDueCargoCards(study, 1)) });

    await app.tapGuardedButton('Show answer');
    await expect(page.getByTestId(/^rate-/)).toContainText(['1 day', '6 days', '6 days', '8 days']);
    await app.tapGuardedButton('Easy 8 days');

    const { cardStates } = await app.waitForStoredLearner((learner) => learner.profile.xpTotal === 6);
    expect(cardStates[cargoCards[0].id]).toMatchObject({ intervalDays: 8, dueDate: '2027-01-15' });
  });

  test('due cards come before the 20 new ones', async ({ app, page }) => {
    await app.openApp({ path: REVIEW_PATH, learner: seedLearner((study) => addDueCargoCards(study, 1)) });

    await app.expectPosition('Card 1 of 21');
    await expect(page.getByTestId('card')).toContainText(cargoCards[0].front);
  });

  test('a review earns 3 XP and starts the streak, but is not an answer', async ({ app }) => {
    await app.openApp({ path: REVIEW_PATH });

    await app.reviewCard('hard');
    await app.expectPosition('Card 2 of 20');
    await app.getButton('Back').click();

    await app.expectHomeFigures({ xp: 3, streak: 1, answered: 0 });
  });

  test('a finished topic deck leads on to the other topics', async ({ app }) => {
    const learner = seedLearner((study) => study.reviewCards(9, { deckId: 'cargo' }));
    await app.openApp({ path: '/flashcards/review/cargo', learner });
    await app.reviewCard('good');
    await app.expectFigures({ 'Cards reviewed': 1, 'XP earned': '+3' });

    await app.tapGuardedButton('Review the other topics');

    await app.expectPosition('Card 2 of 11');
  });
});

test.describe('outside the schedule', () => {
  test('going over the Again cards changes no schedule and earns no XP', async ({ app, page }) => {
    await app.openApp({ path: REVIEW_PATH, learner: seedLearner((study) => study.reviewCards(19)) });
    await app.reviewCard('again');
    const learner = await app.waitForStoredLearner(({ profile }) => profile.xpTotal === 60);
    const againState = Object.values(learner.cardStates).find(({ lastRating }) => lastRating === 'again');
    expect(againState.dueDate).toBe('2027-01-08');

    await app.tapGuardedButton('Go over 1 missed card');
    await page.getByTestId('card').click();
    await expect(page.getByTestId('card')).toContainText(bank.cardsById.get(againState.cardId).back);
    await app.tapGuardedButton('Done');
    await app.tapGuardedButton('Go to Home');

    await app.expectHomeFigures({ xp: 60, due: 0 });
    expect(await app.readStoredLearner()).toEqual(learner);
  });

  test('flipping through a deck changes no schedule and earns no XP', async ({ app, page }) => {
    const learner = seedLearner((study) => addDueCargoCards(study, 1));
    await app.openApp({ path: '/flashcards', learner });

    await app.getButton('Flip through Cargo').click();
    for (const card of cargoCards) {
      await page.getByTestId('card').click();
      await expect(page.getByTestId('card')).toContainText(card.back);
      await app.goToNext();
    }

    await expect(app.getRow('Cargo 1 due · 9 new')).toBeVisible();
    expect(await app.readStoredLearner()).toEqual(learner);
  });

  test('all 140 cards can be flipped through after the daily limit', async ({ app }) => {
    await app.openApp({ path: '/flashcards', learner: seedLearner((study) => study.reviewCards(20)) });

    await app.getRow('Flip through all cards').click();

    await app.expectPosition('Card 1 of 140');
  });
});

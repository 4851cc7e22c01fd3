import { finishAnimations } from './support/auditTour';
import { SHORT_SET_QUESTIONS } from './support/catalogLearners';
import { expect, test } from './support/fixtures';
import { openOrderedSet } from './support/orderedSet';

/** Runs in the page: collects in `window.motionKinds` each kind of motion that starts from now on. */
function recordMotion() {
  const FRAME_SECONDS = 1 / 60;
  const motionKinds = new Set();
  window.motionKinds = motionKinds;

  const readTransform = (styleText) => styleText?.match(/transform: [^;]*(rotate|scale)[^;]*/)?.[0];
  new MutationObserver((records) => {
    for (const { target, oldValue } of records) {
      if (readTransform(oldValue) !== readTransform(target.getAttribute('style'))) motionKinds.add('animation');
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['style'], attributeOldValue: true });

  document.addEventListener('transitionrun', ({ target }) => {
    if (parseFloat(getComputedStyle(target).transitionDuration) > FRAME_SECONDS) motionKinds.add('transition');
  });

  const { scroll } = Element.prototype;
  Element.prototype.scroll = function (options) {
    if (options.behavior === 'smooth') motionKinds.add('smooth scroll');
    scroll.call(this, options);
  };
}

const MOTIONS = [
  {
    name: 'a card flip',
    kind: 'animation',
    openScreen: (app) => app.openApp({ path: '/flashcards/review/cargo' }),
    async triggerMotion({ page }) {
      await page.getByTestId('card').click();
      await expect(page.getByTestId('rate-good')).toBeVisible();
    },
  },
  {
    name: 'a new badge',
    kind: 'animation',
    async openScreen(app) {
      await openOrderedSet(app, SHORT_SET_QUESTIONS.slice(0, 1));
      await revealVerdict(app);
    },
    async triggerMotion(app) {
      await app.goToNext();
      await expect(app.page.getByTestId('new-badges')).toBeVisible();
    },
  },
  {
    name: 'the drawer',
    kind: 'transition',
    openScreen: (app) => app.openApp(),
    async triggerMotion(app) {
      await app.getButton('Open menu').click();
      await expect(app.page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
    },
  },
  {
    name: 'the scroll to an explanation',
    kind: 'smooth scroll',
    openScreen: (app) => openOrderedSet(app, SHORT_SET_QUESTIONS),
    triggerMotion: revealVerdict,
  },
];

async function revealVerdict(app) {
  await app.chooseAnswer({ isCorrect: true });
  await expect(app.page.getByRole('heading', { name: 'Correct' })).toBeInViewport({ ratio: 1 });
}

async function listMotionKinds(app, { openScreen, triggerMotion }, reducedMotion) {
  await app.page.emulateMedia({ reducedMotion });
  await openScreen(app);
  await app.page.evaluate(recordMotion);
  await triggerMotion(app);
  await finishAnimations(app.page);
  return app.page.evaluate(() => [...window.motionKinds]);
}

for (const motion of MOTIONS) {
  test(`${motion.name} is animated by default`, async ({ app }) => {
    expect(await listMotionKinds(app, motion, 'no-preference')).toEqual([motion.kind]);
  });

  test(`${motion.name} is not animated under reduced motion`, async ({ app }) => {
    expect(await listMotionKinds(app, motion, 'reduce')).toEqual([]);
  });
}

import { installSpeechSynthesisStandIn } from '../../standIns/speechSynthesis';

/** The read-aloud buttons show only on a device that has a voice. */
const VOICES = [{ name: 'English', voiceURI: 'English', lang: 'en-US', localService: true }];

/** Longer than the longest animation and its delay. */
const ANIMATION_TIMEOUT_MS = 1000;

export async function finishAnimations(page) {
  await page.clock.runFor(ANIMATION_TIMEOUT_MS);
  await page.waitForFunction(() => !document.getAnimations().some((animation) => animation instanceof CSSTransition));
}

/** Opens each entry of `tour` and resolves to all that `listDefects(page)` reported, prefixed with the entry's name. */
export async function auditTour(app, tour, listDefects) {
  await app.page.addInitScript(installSpeechSynthesisStandIn, VOICES);
  const defects = [];
  for (const { name, open } of tour.entries) {
    await open(app);
    await finishAnimations(app.page);
    defects.push(...(await listDefects(app.page)).map((defect) => `${name}: ${defect}`));
  }
  return defects;
}

import { create } from 'zustand';

const PROBE_FONT_SIZE = 16;

/**
 * Returns the factor by which the browser enlarges text alone. react-native-web always reports a fontScale of 1,
 * so this measures a hidden line of text.
 */
export const useFontScale = create<number>((setFontScale) => {
  const probe = document.createElement('div');
  probe.textContent = '\u00A0';
  probe.style.cssText = `position: fixed; top: 0; visibility: hidden; font-size: ${PROBE_FONT_SIZE}px; line-height: 1`;
  document.body.append(probe);
  new ResizeObserver(() => setFontScale(probe.offsetHeight / PROBE_FONT_SIZE)).observe(probe);
  return 1;
});

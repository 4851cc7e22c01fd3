const ICON_FONT_FAMILY = 'Ionicons';

/** Runs in the page before the app. */
function scaleTextContinuously({ scale, iconFontFamily }) {
  const PROPERTIES = ['fontSize', 'lineHeight'];
  const originalStyles = new Map();
  const hasOwnText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const pickSizes = (style) => Object.fromEntries(PROPERTIES.map((property) => [property, style[property]]));

  function scaleText() {
    // React reuses elements for other text styles, so every pass starts from the unscaled sizes.
    for (const [element, sizes] of originalStyles) Object.assign(element.style, sizes);
    originalStyles.clear();

    const texts = [...document.querySelectorAll('body :not(svg *, script, noscript)')]
      .filter((element) => element.matches('input') || hasOwnText(element))
      .filter((element) => !getComputedStyle(element).fontFamily.includes(iconFontFamily))
      .map((element) => ({ element, sizes: pickSizes(getComputedStyle(element)) }));
    for (const { element, sizes } of texts) {
      originalStyles.set(element, pickSizes(element.style));
      for (const property of PROPERTIES.filter((name) => sizes[name] !== 'normal')) {
        element.style[property] = `${parseFloat(sizes[property]) * scale}px`;
      }
    }
  }

  new MutationObserver(scaleText).observe(document, { subtree: true, childList: true, attributeFilter: ['class'] });
}

/**
 * From the next navigation, multiplies the font size and line height of all text by `scale`, as a phone's text size
 * setting does. Icons and the text inside drawings keep their size, as they do on a phone.
 */
export function installTextScale(page, scale) {
  return page.addInitScript(scaleTextContinuously, { scale, iconFontFamily: ICON_FONT_FAMILY });
}

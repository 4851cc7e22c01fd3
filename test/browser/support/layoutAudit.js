// Every export runs in the page, through `page.evaluate`.

/** Lists the text that is clipped, overlaps other text or breaks inside a word, and whatever scrolls sideways. */
export function listLayoutDefects() {
  const TOLERANCE = 1.5;
  const MIN_SCROLL_AREA_SHARE = 1 / 3;
  const defects = new Set();

  const layerSelectors = ['[role=dialog]', 'nav:not([aria-hidden=true])', 'main'];
  const topLayer = layerSelectors
    .flatMap((selector) => [...document.querySelectorAll(selector)])
    .find((layer) => layer.checkVisibility());
  const elements = [topLayer, ...topLayer.querySelectorAll(':not(svg *, input)')].filter((element) =>
    element.checkVisibility({ opacityProperty: true }),
  );

  const isScrollArea = (element) => getComputedStyle(element).overflowY === 'auto';
  const listAncestors = (element) =>
    element === topLayer ? [element] : [element, ...listAncestors(element.parentElement)];

  function hasVisibleEdge(element) {
    const { backgroundColor, overflowX } = getComputedStyle(element);
    return backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX !== 'visible';
  }

  /** A word ends where a line may break: at a space, a hyphen, a dash or an opening parenthesis. */
  function listWords(element) {
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[^\s\-–—(]+/g)].map(({ 0: text, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        // The range's box includes the font's line gap, which neighbouring lines share.
        const { left, right, top, height } = range.getBoundingClientRect();
        const fontSize = parseFloat(getComputedStyle(element).fontSize);
        const box = { left, right, top: top + (height - fontSize) / 2, bottom: top + (height + fontSize) / 2 };
        const lineCount = [...range.getClientRects()].filter(({ width }) => width > 0).length;
        return { text, box, lineCount };
      }),
    );
  }

  const fitsWidth = (box, bounds) => box.left > bounds.left - TOLERANCE && box.right < bounds.right + TOLERANCE;
  const fitsHeight = (box, bounds) => box.top > bounds.top - TOLERANCE && box.bottom < bounds.bottom + TOLERANCE;
  const hasOverlap = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE;

  const windowBounds = new DOMRect(0, 0, innerWidth, innerHeight);
  const checkedWords = [];
  for (const element of elements) {
    const words = listWords(element);
    if (words.length === 0) continue;
    const ancestors = listAncestors(element);
    const scrollArea = ancestors.find(isScrollArea);
    const containers = ancestors
      .slice(0, scrollArea && ancestors.indexOf(scrollArea))
      .filter((ancestor) => ancestor === element || ancestor === element.parentElement || hasVisibleEdge(ancestor))
      .map((ancestor) => ancestor.getBoundingClientRect());
    if (!scrollArea) containers.push(windowBounds);

    for (const { text, box, lineCount } of words) {
      if (lineCount > 1) {
        defects.add(`"${text}" breaks across lines`);
        continue;
      }
      const isContained = containers.every((bounds) => fitsWidth(box, bounds) && fitsHeight(box, bounds));
      if (!isContained || !fitsWidth(box, windowBounds)) defects.add(`"${text}" overflows its container`);
      const overlapped = checkedWords.find((other) => other.scrollArea === scrollArea && hasOverlap(other.box, box));
      if (overlapped) defects.add(`"${text}" overlaps "${overlapped.text}"`);
      checkedWords.push({ text, box, scrollArea });
    }
  }

  for (const element of [document.body, ...elements]) {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    if (getComputedStyle(element).overflowX !== 'visible' && scrollWidth > clientWidth + TOLERANCE) {
      defects.add(`content ${scrollWidth} wide overflows a view ${clientWidth} wide`);
    }
    if (!isScrollArea(element)) continue;
    if (!fitsHeight(element.getBoundingClientRect(), windowBounds)) defects.add('a scroll area overflows the window');
    if (scrollHeight > clientHeight && clientHeight < innerHeight * MIN_SCROLL_AREA_SHARE) {
      defects.add(`the pinned parts leave a scroll area only ${clientHeight} high`);
    }
  }
  return [...defects];
}

/** Lists the name and size of every control but the trade words, which are set in running text. */
export function listControlSizes() {
  return [...document.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=switch]')]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => !getComputedStyle(control).display.startsWith('inline'))
    .map((control) => {
      const { width, height } = control.getBoundingClientRect();
      return { name: control.ariaLabel ?? control.textContent, width, height };
    });
}

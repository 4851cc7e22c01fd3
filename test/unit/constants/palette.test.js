import { darkPalette, lightPalette } from '../../../constants/palette';
import { getContrastRatio, parseHexColor } from '../../support/contrast';

const MIN_TEXT_CONTRAST = 4.5;

const tokens = Object.keys(lightPalette);
const tints = tokens.filter((token) => token.endsWith('Tint'));
const tones = tints.map((tint) => tint.replace('Tint', ''));
const fills = tokens.filter((token) => /^(band|(?!on)\w+Fill)(Deep)?$/.test(token));

function listPairs(textTokens, backgroundTokens) {
  return textTokens.flatMap((text) => backgroundTokens.map((background) => [text, background]));
}

const TOKEN_PAIRS = [
  ...listPairs(['ink', ...tones], ['sheet', 'surface']),
  ...listPairs(['ink'], tints),
  ...tones.map((tone) => [tone, `${tone}Tint`]),
  ...listPairs(['onFill'], fills),
  // A disabled button.
  ['secondary', 'hairline'],
];

function getHexContrast(...hexColors) {
  return getContrastRatio(...hexColors.map(parseHexColor));
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#FF0000', 4],
])('the formula gives %s on white its published ratio of %d', (hexColor, expectedRatio) => {
  expect(getHexContrast(hexColor, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each(TOKEN_PAIRS)(`%s on %s has a contrast of at least ${MIN_TEXT_CONTRAST}`, (text, background) => {
    expect(getHexContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

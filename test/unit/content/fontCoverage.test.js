import { readFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONT_FAMILY } from '../../../constants/tokens';
import { bankContent } from '../../../content/bankContent';
import { lessonContent } from '../../../content/lessonContent';

// scripts/subsetFonts.ts writes this directory during `npm ci`.
const FONT_DIRECTORY = path.join(__dirname, '../../../assets/fonts');
const SUBSET_OPTIONS = { targetFormat: 'truetype' };

/** A font lacks a character when its subset to that character equals its empty subset. */
async function listMissingCharacters(fontFamily, text) {
  const font = await readFile(path.join(FONT_DIRECTORY, `${fontFamily}.ttf`));
  const emptySubset = await subsetFont(font, '', SUBSET_OPTIONS);
  const missingCharacters = [];
  for (const character of new Set(text)) {
    const subset = await subsetFont(font, character, SUBSET_OPTIONS);
    if (subset.equals(emptySubset)) missingCharacters.push(character);
  }
  return missingCharacters;
}

describe.each(Object.values(FONT_FAMILY))('the trimmed font %s', (fontFamily) => {
  test('has every character of the bank and the lessons', async () => {
    expect(await listMissingCharacters(fontFamily, JSON.stringify([bankContent, lessonContent]))).toEqual([]);
  });

  test('lacks a character outside the subset', async () => {
    expect(await listMissingCharacters(fontFamily, '≥ 4/32')).toEqual(['≥']);
  });
});

// Writes assets/fonts/: Plus Jakarta Sans trimmed to Latin text, and Ionicons trimmed to ICON_NAMES.
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

import { ICON_NAMES } from '../constants/iconNames';
import { FONT_FAMILY } from '../constants/tokens';
import { createRange } from '../utils/collections';

const OUTPUT_DIRECTORY = 'assets/fonts';
const TEXT_CHARACTERS = `${String.fromCodePoint(...createRange(0x100))}–—‘’“”•…`;
const TEXT_FONT_WEIGHTS = {
  [FONT_FAMILY.medium]: '500Medium',
  [FONT_FAMILY.bold]: '700Bold',
  [FONT_FAMILY.extraBold]: '800ExtraBold',
};
const ICON_FONT_MODULE = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

async function writeSubset(sourceModule: string, characters: string, outputName: string): Promise<void> {
  const source = await readFile(require.resolve(sourceModule));
  const subset = await subsetFont(source, characters, { targetFormat: 'truetype' });
  await writeFile(`${OUTPUT_DIRECTORY}/${outputName}.ttf`, subset);
}

async function writeFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [family, weight] of Object.entries(TEXT_FONT_WEIGHTS)) {
    await writeSubset(
      `@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`,
      TEXT_CHARACTERS,
      family,
    );
  }
  const glyphMap = Object.fromEntries(ICON_NAMES.map((name) => [name, Ionicons[name]]));
  await writeSubset(ICON_FONT_MODULE, String.fromCodePoint(...Object.values(glyphMap)), 'Ionicons');
  await writeFile(`${OUTPUT_DIRECTORY}/glyphMap.json`, JSON.stringify(glyphMap));
}

void writeFonts();

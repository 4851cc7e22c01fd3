import { COMPOUND_WORDS, FILLER_WORDS, NUMBER_NAMES, STOP_WORDS, SYNONYMS, UNSTEMMED_WORDS } from './searchVocabulary';

/** A number with its fraction or decimal part ("4/32", "0.04", a partly typed "4/"), or a word. */
const WORD_PATTERN = /\d+(?:[./]\d+|\/$)?|[a-z]+/g;
const INFLECTED_WORD_PATTERN = /^(.*[aeiouy].*?)(?:ing|ed|e)$/;
const SHORT_SYLLABLE_PATTERN = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

const STOP_WORD_SET = new Set(STOP_WORDS);
const FILLER_TOKEN_SET = new Set(FILLER_WORDS.map(stripPlural));
const PARTS_BY_COMPOUND_STEM = new Map(
  COMPOUND_WORDS.map((compound) => [stemToken(compound.replace(' ', '')), compound.split(' ')]),
);
const COMPOUND_FIRST_PARTS = new Set([...PARTS_BY_COMPOUND_STEM.values()].map(([firstPart]) => firstPart));
const SYNONYMS_BY_WORD = new Map([
  ...Object.entries(SYNONYMS),
  ...NUMBER_NAMES.flatMap((name, value): [string, string[]][] => [
    [name, [String(value)]],
    [String(value), [name]],
  ]),
]);

/** Returns the lower-case words and numbers of `text`, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const normalized = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’\u0300-\u036f]/g, '')
    .replace(/\b5t(h|$)/g, 'fifth ')
    .replace(/(\d),(?=\d{3}|\d+$)/g, '$1')
    .replace(/(\d) ?\/ ?(?=\d)/g, '$1/')
    .replace(/(^|\s)\.(?=\d)/g, ' 0.');
  return normalized.match(WORD_PATTERN) ?? [];
}

function stripPlural(word: string): string {
  if (!/^.{2,}[^s]s$/.test(word) || UNSTEMMED_WORDS.includes(word)) return word;
  if (/..ies$/.test(word)) return word.replace(/ies$/, 'y');
  return word.replace(/(ch|sh|ss|x)es$|s$/, '$1');
}

/** Maps "brake", "braked" and "braking" to one stem, after steps 1b and 5a of the Porter stemmer. */
export function stemToken(token: string): string {
  const base = INFLECTED_WORD_PATTERN.exec(token)?.[1];
  if (base === undefined || token.endsWith('eed') || UNSTEMMED_WORDS.includes(token)) return token;
  if (SHORT_SYLLABLE_PATTERN.test(base)) return `${base}e`;
  return base.replace(/(..)([bdgmnprt])\2$/, '$1$2').replace(/(..)i$/, '$1y');
}

function splitCompound(word: string): string[] {
  return PARTS_BY_COMPOUND_STEM.get(stemToken(word)) ?? [word];
}

/** Returns the joined form of the compound that ends at `words[index]`, if there is one. */
function findCompound(words: string[], index: number): string | undefined {
  if (!COMPOUND_FIRST_PARTS.has(words[index - 1])) return undefined;
  const joined = stripPlural(`${words[index - 1]}${words[index]}`);
  return PARTS_BY_COMPOUND_STEM.has(stemToken(joined)) ? joined : undefined;
}

function listKeywords(words: string[]): string[] {
  return words.filter((word, index) => !STOP_WORD_SET.has(word) || findCompound(words, index)).map(stripPlural);
}

/** Returns the same tokens for every case, spacing, hyphenation and plural of `text`. */
export function tokenizeQuery(text: string): string[] {
  return listKeywords(splitWords(text)).flatMap(splitCompound);
}

/** Returns `tokens` itself when all of them are filler words. */
export function removeFillerWords(tokens: string[]): string[] {
  const remainingTokens = tokens.filter((token) => !FILLER_TOKEN_SET.has(token));
  return remainingTokens.length > 0 ? remainingTokens : tokens;
}

/** Keeps each compound's joined form, which a partly typed or misspelled joined query can then match. */
export function tokenizeDocument(text: string): string[] {
  const words = splitWords(text);
  return [...listKeywords(words), ...words.flatMap((_, index) => findCompound(words, index) ?? [])];
}

/**
 * Returns the index terms of a document token: itself, its compound parts, its synonyms, and the stem of each.
 * Stems serve whole-word matches; the unstemmed forms serve prefix and fuzzy matches.
 */
export function listIndexTerms(token: string): string[] {
  const forms = [token, ...splitCompound(token), ...(SYNONYMS_BY_WORD.get(token) ?? [])];
  return [...new Set([...forms, ...forms.map(stemToken)])];
}

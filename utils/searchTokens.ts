/** A number with its fraction or decimal part ("4/32", "0.04"), or a word. */
const TOKEN_PATTERN = /\d+(?:[./]\d+)?|[a-z]+/g;

const STOP_WORDS = new Set(
  'a an and are do does for how i in is it my of on or the to what when why you your'.split(' '),
);

/** Trade words that people write joined, spaced or hyphenated. */
const COMPOUND_WORDS = [
  'air brake',
  'anti lock',
  'blow out',
  'bob tail',
  'down grade',
  'down shift',
  'fifth wheel',
  'glad hand',
  'haz mat',
  'head light',
  'jack knife',
  'king pin',
  'off tracking',
  'pre trip',
  'push rod',
  'rail road',
  'roll over',
  's cam',
  'semi trailer',
  'tie down',
  'walk around',
  'wig wag',
];
const PARTS_BY_COMPOUND = new Map(COMPOUND_WORDS.map((compound) => [compound.replace(' ', ''), compound.split(' ')]));

function stripPlural(word: string): string {
  return word.length > 3 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
}

/** Returns the same tokens for every case, spacing, hyphenation and plural of `text`. */
export function tokenizeQuery(text: string): string[] {
  const normalized = text
    .toLowerCase()
    .replace(/\b5th/g, 'fifth ')
    .replace(/['’]/g, '')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(^|\s)\.(?=\d)/g, ' 0.');
  return (normalized.match(TOKEN_PATTERN) ?? [])
    .filter((word) => !STOP_WORDS.has(word))
    .map(stripPlural)
    .flatMap((word) => PARTS_BY_COMPOUND.get(word) ?? word);
}

/** Adds each compound's joined form, which a partly typed or misspelled joined query can then match. */
export function tokenizeDocument(text: string): string[] {
  const tokens = tokenizeQuery(text);
  const joinedPairs = tokens.slice(1).map((token, index) => `${tokens[index]}${token}`);
  return [...tokens, ...joinedPairs.filter((pair) => PARTS_BY_COMPOUND.has(pair))];
}

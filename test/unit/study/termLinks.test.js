import bundledTerms from '../../../content/lessons/terms.json';
import { createTermLinker } from '../../../study/termLinks';
import { bank } from './support/studyDriver';

const TERMS = [
  { id: 'rig', name: 'Rig', aliases: [] },
  { id: 'fifth-wheel', name: 'Fifth wheel', aliases: ['5th wheel'] },
  { id: 'glad-hands', name: 'Glad hands', aliases: ['gladhand'] },
  { id: 'compressor', name: 'Air compressor', aliases: ['compressor'] },
  { id: 'governor', name: 'Governor', aliases: ['air compressor governor'] },
  { id: 'clutch', name: 'Clutch', aliases: [] },
  { id: 'tie-down', name: 'Tie-down', aliases: [] },
  { id: 'permit', name: "Learner's permit", aliases: [] },
];
const linkTerms = createTermLinker(TERMS);

/** Returns `text` with each link written as [text](term id). */
function formatLinks(text) {
  const segments = linkTerms(text);
  return segments.map((segment) => (segment.term ? `[${segment.text}](${segment.term.id})` : segment.text)).join('');
}

describe('term linking', () => {
  test.each([
    ['links a name in running text', 'Grease the fifth wheel.', 'Grease the [fifth wheel](fifth-wheel).'],
    ['links an alias', 'the 5th wheel', 'the [5th wheel](fifth-wheel)'],
    ['keeps the letter case', 'FIFTH Wheel', '[FIFTH Wheel](fifth-wheel)'],
    ['links a plural in -s', 'two rigs', 'two [rigs](rig)'],
    ['links a plural in -es', 'two clutches', 'two [clutches](clutch)'],
    ['links a possessive', "the rig's mirrors", "the [rig](rig)'s mirrors"],
    ['accepts a hyphen for a space', 'glad-hands', '[glad-hands](glad-hands)'],
    ['accepts a space for a hyphen', 'one tie down', 'one [tie down](tie-down)'],
    ['links a name with an apostrophe', "a learner's permit", "a [learner's permit](permit)"],
    ['links a quoted name', '"rig"', '"[rig](rig)"'],
    ['links adjacent terms', 'rig clutch', '[rig](rig) [clutch](clutch)'],
    ['ignores a name inside a word', 'a bright, rigid sprig', 'a bright, rigid sprig'],
    ['ignores a phrase split by punctuation', 'Shift to fifth. Wheel spin stops.', 'Shift to fifth. Wheel spin stops.'],
    ['prefers the longest phrase', 'the air compressor governor', 'the [air compressor governor](governor)'],
    ['links only the first mention', 'glad hands, or gladhands', '[glad hands](glad-hands), or gladhands'],
    [
      'links no shorter term inside a repeated mention',
      'governor, or air compressor governor',
      '[governor](governor), or air compressor governor',
    ],
  ])('%s', (_description, text, expected) => {
    expect(formatLinks(text)).toBe(expected);
  });

  test('links a term again in the next text', () => {
    expect(['a rig', 'a rig'].map(formatLinks)).toEqual(['a [rig](rig)', 'a [rig](rig)']);
  });

  test('emits no empty segment around a link', () => {
    expect(linkTerms('Rig')).toEqual([{ text: 'Rig', term: TERMS[0] }]);
  });

  test('returns no segment for an empty text', () => {
    expect(linkTerms('')).toEqual([]);
  });

  test('returns one plain segment when there are no terms', () => {
    expect(createTermLinker([])('a rig')).toEqual([{ text: 'a rig' }]);
  });
});

describe('the bundled terms', () => {
  const linkBundledTerms = createTermLinker(bundledTerms);

  test('each name and alias links, as a whole, to its own term', () => {
    for (const term of bundledTerms) {
      for (const name of [term.name, ...term.aliases]) expect(linkBundledTerms(name)).toEqual([{ text: name, term }]);
    }
  });

  test('linking changes no character of any stem or explanation', () => {
    const texts = bank.questions.flatMap((question) => [question.stem, question.explanation]);
    const joinSegments = (segments) => segments.map((segment) => segment.text).join('');
    expect(texts.map((text) => joinSegments(linkBundledTerms(text)))).toEqual(texts);
  });
});

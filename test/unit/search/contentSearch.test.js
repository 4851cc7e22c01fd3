import * as fc from 'fast-check';

import { lessonContent } from '../../../content/lessonContent';
import { listSearchDocuments } from '../../../study/searchDocuments';
import { createRange } from '../../../utils/collections';
import { createTextSearch } from '../../../utils/textSearch';
import { bank, listIds } from '../study/support/studyDriver';

const documents = listSearchDocuments(bank, lessonContent);

let searchDocuments;
beforeAll(async () => {
  searchDocuments = await createTextSearch(documents);
});

function searchIds(query) {
  return listIds(searchDocuments(query));
}

function listTopTitles(query, count) {
  const results = searchDocuments(query).slice(0, count);
  return results.map((document) => document.title);
}

function getDocumentText({ title, aliases, body }) {
  return [title, ...aliases, body].join(' ').toLowerCase();
}

function listPrefixes(query) {
  return createRange(query.length).map((index) => query.slice(0, index + 1));
}

describe('indexed content', () => {
  test('one query finds questions, cards, terms and primers', () => {
    const kinds = new Set(searchDocuments('fifth wheel').map((document) => document.kind));
    expect(kinds).toEqual(new Set(['question', 'card', 'term', 'primer']));
  });

  test('each term is the first result for its name and for each alias', () => {
    const failedNames = lessonContent.terms.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].filter((query) => searchIds(query)[0] !== `term:${id}`),
    );
    expect(failedNames).toEqual([]);
  });

  test.each(bank.topics)('the primer of $id is the first result for its topic name', ({ id, name }) => {
    expect(searchDocuments(name)[0]).toMatchObject({ kind: 'primer', itemId: id });
  });

  test('a question is indexed without its wrong options', () => {
    const question = { id: 'Q', stem: 'Stem', options: ['Wrong', 'Correct'], correctIndex: 1, explanation: 'Reason' };
    const questionDocuments = listSearchDocuments({ questions: [question], cards: [] }, { terms: [], primers: [] });
    expect(questionDocuments.map(getDocumentText)).toEqual(['stem correct reason']);
  });
});

describe.each([
  ['Glad hands', ['Glad-hands', 'gladhand', ' GLAD HANDS ', 'gladhands', 'what are glad hands?']],
  ['Fifth wheel', ['fifth wheel', '5th wheel', '5TH-WHEEL', 'fifthwheel']],
  ['Kingpin', ['king pin', 'King-pins', '"kingpin"', '(kingpin']],
])('spellings of %s', (title, spellings) => {
  test('the term is the first result', () => {
    expect(searchDocuments(title)[0]).toMatchObject({ kind: 'term', title });
  });

  test.each(spellings)('%p gives the same results in the same order', (spelling) => {
    expect(searchIds(spelling)).toEqual(searchIds(title));
  });
});

describe('"4/32"', () => {
  test('finds exactly the documents that contain it', () => {
    const expectedIds = listIds(documents.filter((document) => getDocumentText(document).includes('4/32')));
    expect(expectedIds).not.toEqual([]);
    expect(searchIds('4/32').sort()).toEqual(expectedIds.sort());
  });
});

describe('one-letter errors', () => {
  test.each([
    ['kingpn', 'Kingpin'],
    ['king pen', 'Kingpin'],
    ['gladhnd', 'Glad hands'],
    ['gald hands', 'Glad hands'],
    ['glad hards', 'Glad hands'],
    ['fith wheel', 'Fifth wheel'],
    ['5th weel', 'Fifth wheel'],
    ['slack ajuster', 'Slack adjuster'],
    ['governer', 'Governor'],
    ['jacknife', 'Jackknife'],
    ['hidroplaning', 'Hydroplaning'],
    ['air tak', 'Air tank'],
    ['controled braking', 'Controlled braking'],
  ])('%p finds %p first', (query, title) => {
    expect(listTopTitles(query, 1)).toEqual([title]);
  });
});

describe.each([
  { query: 'glad hands', distinctPrefix: 'gla', title: 'Glad hands' },
  { query: 'gladhands', distinctPrefix: 'gla', title: 'Glad hands' },
  { query: 'fifth wheel', distinctPrefix: 'fif', title: 'Fifth wheel' },
  { query: '5th wheel', distinctPrefix: '5t', title: 'Fifth wheel' },
  { query: '4/32', distinctPrefix: '4/', title: 'Tread' },
  { query: '0.04', distinctPrefix: '0.0', title: 'Blood alcohol concentration' },
  { query: 'antilock brakes', distinctPrefix: 'an', title: 'Antilock brakes' },
  { query: 'off-tracking', distinctPrefix: 'off-t', title: 'Off-tracking' },
  { query: 'downgrade', distinctPrefix: 'downg', title: 'Downgrade' },
  { query: 'hydroplaning', distinctPrefix: 'hydro', title: 'Hydroplaning' },
  { query: 'low air pressure', distinctPrefix: 'low ai', title: 'Low air pressure warning' },
  { query: 'what is a slack adjuster', distinctPrefix: 'what is a sla', title: 'Slack adjuster' },
])('typing "$query"', ({ query, distinctPrefix, title }) => {
  test('gives results at every keystroke', () => {
    expect(listPrefixes(query).filter((prefix) => searchIds(prefix).length === 0)).toEqual([]);
  });

  test(`keeps "${title}" in the first three results from "${distinctPrefix}" on`, () => {
    const prefixes = listPrefixes(query).slice(distinctPrefix.length - 1);
    expect(prefixes.filter((prefix) => !listTopTitles(prefix, 3).includes(title))).toEqual([]);
  });
});

describe('queries in second-language English', () => {
  test.each([
    ['air breaks', /air.*brake/],
    ['spring break', /spring brake/],
    ['parking break test', /parking brake/],
    ['what mean jackknife', /^jackknife$/],
    ['meaning of bobtail', /^bobtail$/],
    ['what is goverrnor', /^governor$/],
    ['how much alcohol is allowed', /alcohol/],
    ['how many tiedowns need', /tie-down/],
    ['how many psi for low air warning', /low air/],
    ['can i use phone when driving', /phone/],
    ['3 triangles where put', /triangle/],
    ['7 step inspection', /inspection/],
    ['accident what to do', /crash/],
    ['how unhook trailer', /uncoupl/],
    ['driving in the fog', /fog/],
    ['raining', /\brain/],
    ['tyre tread', /tread/],
    ['stoping distanse', /^stopping distance$/],
    ['emergancy brake', /^emergency brakes$/],
    ['lending gear', /^landing gear$/],
    ['dubble clutch', /^double clutching$/],
    ['compresor cut out psi', /cut-out/],
    ['cut in', /cut-in/],
    ['slackadjuster', /^slack adjuster$/],
    ['hydro planing', /^hydroplaning$/],
    ['jake brake', /^retarder$/],
    ['blinker', /signal/],
    ['DUI', /blood alcohol|drunk/],
    ['medical card', /medical certificate/],
    ['train crossing', /crossing/],
    ['hi beam', /high beam/],
  ])('the title of the first result for %p matches %p', (query, pattern) => {
    expect(searchDocuments(query)[0].title.toLowerCase()).toMatch(pattern);
  });
});

describe('unusual input', () => {
  test.each(['', '   ', '(', ')', '[', '*', '\\', '.*', '/', '?', '🚚', 'xyzzy', 'constructor', '__proto__'])(
    '%p finds nothing',
    (query) => expect(searchIds(query)).toEqual([]),
  );

  test.each(['x', '(', '9', 'lorem ipsum dolor '])('200 characters of %p find nothing', (text) => {
    expect(searchIds(''.padEnd(200, text))).toEqual([]);
  });

  test('a paste of 200 characters from a question finds that question first', () => {
    const { id, stem, explanation } = bank.questions.find((item) => item.stem.length + item.explanation.length > 200);
    expect(searchDocuments(`${stem}\n${explanation}`.slice(0, 200))[0]).toMatchObject({ kind: 'question', itemId: id });
  });

  test('a paste of a whole primer finds that primer first', () => {
    const primer = documents.find((document) => document.kind === 'primer');
    expect(searchDocuments(primer.body)[0]).toBe(primer);
  });

  test('any text gives a list of distinct documents', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));
    const property = fc.property(textArbitrary, (query) => {
      const ids = searchIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, { seed: 20270107, numRuns: 100 });
  });
});

import { createTextSearch, PASSAGE_SEPARATOR } from '../../../utils/textSearch';

/** Indexes `entries`, each a title or a partial document. Returns the titles that `query` finds, best first. */
async function searchTitles(entries, query) {
  const documents = entries
    .map((entry) => (typeof entry === 'string' ? { title: entry } : entry))
    .map((entry, index) => ({ id: String(index), aliases: [], body: '', boost: 1, ...entry }));
  const searchDocuments = await createTextSearch(documents);
  return searchDocuments(query).map((document) => document.title);
}

describe('word forms', () => {
  // The second title matches the query literally, so spelling correction cannot be what finds the first.
  test.each([
    ['inch', 'inches'],
    ['emergency', 'emergencies'],
    ['brake', 'braking'],
    ['braking', 'brakes'],
    ['skid', 'skidding'],
    ['apply', 'applied'],
    ['speed', 'speeding'],
    ['driver’s', "driver's"],
    ['area', 'área'],
    ['three', '3'],
    ['10', 'ten'],
    ['26,001', '26001'],
    ['0.04%', '.04'],
    ['4/32', '4 / 32'],
    ['55 mph', '55mph'],
    ['jackknife', 'jack knifing'],
    ['off-tracking', 'offtrack'],
    ['pounds', 'lbs'],
  ])('%p is found by %p', async (title, query) => {
    expect(await searchTitles([title, query], query)).toContain(title);
  });

  test.each([
    ['tire', 'tired'],
    ['line', 'lining'],
    ['train', 'training'],
    ['car', 'care'],
    ['hard', 'hand'],
    ['cut-out', 'cut in'],
    ['100', '10'],
    ['2/32', '4/32'],
    ['drum', 'drug'],
  ])('%p is not found by %p when that has a match of its own', async (title, query) => {
    expect(await searchTitles([title, query], query)).toEqual([query]);
  });
});

describe('spelling correction', () => {
  test.each([
    ['a missing letter', 'vlve'],
    ['an extra letter', 'vallve'],
    ['a wrong letter', 'balve'],
    ['swapped letters', 'vlave'],
    ['a missing space', 'protectionvalve'],
    ['two errors in a long word', 'protecshon'],
  ])('accepts %s', async (_description, query) => {
    expect(await searchTitles(['Tractor protection valve'], query)).toEqual(['Tractor protection valve']);
  });

  test('applies only to the misspelled word', async () => {
    expect(await searchTitles(['hand valve', 'hard valve'], 'hand valfe')).toEqual(['hand valve']);
  });

  test('applies to an indexed word when no document has all the words', async () => {
    expect(await searchTitles(['Use the hand valve', 'hard stop'], 'hard valve')).toEqual(['Use the hand valve']);
  });

  test('ranks a name one letter away before a literal match', async () => {
    const entries = ['Ice at the back', 'Black ice'];
    expect(await searchTitles(entries, 'back ice')).toEqual(['Black ice', 'Ice at the back']);
  });

  test.each(['4/33', '126'])('does not apply to the number %s', async (query) => {
    expect(await searchTitles(['4/32 inch', '125 psi'], query)).toEqual([]);
  });
});

describe('several words', () => {
  const entries = ['air tank', 'air hose', 'fuel tank'];

  test('find only the documents with all of them, in any order', async () => {
    expect(await searchTitles(entries, 'tank air')).toEqual(['air tank']);
  });

  test('can be phrased as a question', async () => {
    expect(await searchTitles(['air hose', 'meaning of a sign'], 'what is the meaning of hose?')).toEqual(['air hose']);
  });

  test('are searched literally when all are filler words', async () => {
    expect(await searchTitles([{ title: 'Placard', body: 'what it must mean' }], 'must mean')).toEqual(['Placard']);
  });

  test('find the documents with the most of them when none has all', async () => {
    expect(await searchTitles(entries, 'biggest air tank')).toEqual(['air tank']);
  });

  test('find nothing when fewer than half match', async () => {
    expect(await searchTitles(entries, 'tropical fish tank')).toEqual([]);
  });

  test('do not match across passages', async () => {
    const primer = { title: 'Primer', body: ['air', 'tank'].join(PASSAGE_SEPARATOR) };
    expect(await searchTitles([primer, 'air tank'], 'air tank')).toEqual(['air tank']);
  });

  test('are ignored after 200 characters', async () => {
    expect(await searchTitles(['hose', 'hose tank'], `${'hose'.padEnd(200)}tank`)).toEqual(['hose', 'hose tank']);
  });
});

describe('ranking', () => {
  test('a title match precedes a body match', async () => {
    const entries = [
      { title: 'red knob', body: 'relay valve' },
      { title: 'relay valve', body: 'red knob' },
    ];
    expect(await searchTitles(entries, 'valve')).toEqual(['relay valve', 'red knob']);
  });

  test('an exact alias precedes a title match', async () => {
    const entries = ['ABS lamp', { title: 'Antilock brakes', aliases: ['ABS'] }];
    expect(await searchTitles(entries, 'abs')).toEqual(['Antilock brakes', 'ABS lamp']);
  });

  test('a higher boost precedes an equal match', async () => {
    const entries = ['relay valve', { title: 'drain valve', boost: 2 }];
    expect(await searchTitles(entries, 'valve')).toEqual(['drain valve', 'relay valve']);
  });

  test('a document with two matching passages is listed once', async () => {
    const primer = { title: 'Primer', body: ['valve', 'valve'].join(PASSAGE_SEPARATOR) };
    expect(await searchTitles([primer], 'valve')).toEqual(['Primer']);
  });

  test('a stop word alone finds first the titles that start with it', async () => {
    const entries = ['Blocking and bracing', 'Shank', 'Antilock brakes'];
    expect(await searchTitles(entries, 'an')).toEqual(['Antilock brakes', 'Blocking and bracing']);
  });
});

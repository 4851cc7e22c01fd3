import { bankContent } from '../../../content/bankContent';
import { createBank } from '../../../study/bank';
import { replaceItem } from '../../../utils/collections';

function patchFirstItem(listName, fields) {
  const items = bankContent[listName];
  return { ...bankContent, [listName]: replaceItem(items, 0, { ...items[0], ...fields }) };
}

describe('createBank', () => {
  test('indexes the bundled questions by id', () => {
    const expectedEntries = bankContent.questions.map((question) => [question.id, question]);

    expect([...createBank(bankContent).questionsById]).toEqual(expectedEntries);
  });

  test('indexes the bundled cards by id', () => {
    const expectedEntries = bankContent.cards.map((card) => [card.id, card]);

    expect([...createBank(bankContent).cardsById]).toEqual(expectedEntries);
  });

  describe.each(['tests', 'topics', 'questions', 'cards', 'badges'])('in %s', (listName) => {
    const items = bankContent[listName];
    const expectedPrefix = `${listName}: expected ${items.length} items`;

    test('rejects a missing item', () => {
      const content = { ...bankContent, [listName]: items.slice(1) };

      expect(() => createBank(content)).toThrow(`${expectedPrefix}, got ${items.length - 1}`);
    });

    test('rejects an extra item', () => {
      const content = { ...bankContent, [listName]: [...items, { ...items[0], id: 'extra' }] };

      expect(() => createBank(content)).toThrow(`${expectedPrefix}, got ${items.length + 1}`);
    });

    test('rejects a duplicate id', () => {
      const content = patchFirstItem(listName, { id: items[1].id });

      expect(() => createBank(content)).toThrow(`got ${items.length} with ${items.length - 1} distinct ids`);
    });
  });

  test.each([
    ['negative', -1],
    ['past the last option', bankContent.questions[0].options.length],
    ['fractional', 0.5],
    ['a string', '1'],
    ['missing', undefined],
  ])('rejects a correctIndex that is %s', (_description, correctIndex) => {
    const content = patchFirstItem('questions', { correctIndex });

    expect(() => createBank(content)).toThrow(`correctIndex ${correctIndex} is outside`);
  });

  test.each(['questions', 'cards'])('rejects an unknown topicId in %s', (listName) => {
    const content = patchFirstItem(listName, { topicId: 'school-bus' });

    expect(() => createBank(content)).toThrow('unknown topicId school-bus');
  });
});

import { bankContent } from '../../../content/bankContent';
import { ALL_TOPICS, createBank, listScopeQuestions } from '../../../study/bank';
import { replaceItem } from '../../../utils/collections';
import { bank } from './support/studyDriver';

function changeFirstItem(listName, changes) {
  const items = bankContent[listName];
  return { ...bankContent, [listName]: replaceItem(items, 0, { ...items[0], ...changes }) };
}

function listScopeTopicIds(scopeId) {
  return [...new Set(listScopeQuestions(bank, scopeId).map((question) => question.topicId))];
}

describe('content validation', () => {
  describe.each([
    ['questions', 450],
    ['cards', 140],
    ['topics', 11],
    ['tests', 3],
    ['badges', 21],
  ])('%s', (listName, expectedCount) => {
    const items = bankContent[listName];

    test(`accepts the bundled ${expectedCount}`, () => {
      expect(createBank(bankContent)[listName]).toHaveLength(expectedCount);
    });

    test('rejects a missing item', () => {
      expect(() => createBank({ ...bankContent, [listName]: items.slice(1) })).toThrow(listName);
    });

    test('rejects an extra item', () => {
      const content = { ...bankContent, [listName]: [...items, { ...items[0], id: 'extra' }] };
      expect(() => createBank(content)).toThrow(listName);
    });

    test('rejects a duplicate id', () => {
      expect(() => createBank(changeFirstItem(listName, { id: items[1].id }))).toThrow(listName);
    });
  });

  test.each([0, 2])('accepts correctIndex %p with three options', (correctIndex) => {
    expect(() => createBank(changeFirstItem('questions', { options: ['a', 'b', 'c'], correctIndex }))).not.toThrow();
  });

  test.each([-1, 3, 1.5, '1', null, undefined])('rejects correctIndex %p with three options', (correctIndex) => {
    const content = changeFirstItem('questions', { options: ['a', 'b', 'c'], correctIndex });
    expect(() => createBank(content)).toThrow('correctIndex');
  });

  test.each(['questions', 'cards'])('rejects an unknown topicId in %s', (listName) => {
    expect(() => createBank(changeFirstItem(listName, { topicId: 'unknown' }))).toThrow('unknown topicId');
  });
});

describe('question scopes', () => {
  test('a topic id selects only that topic', () => {
    expect(listScopeTopicIds('cargo')).toEqual(['cargo']);
  });

  test('a test id selects every topic of that test', () => {
    expect(listScopeTopicIds('AB')).toEqual(['air-brake-parts', 'air-brake-use']);
  });

  test('an unknown id selects nothing', () => {
    expect(listScopeQuestions(bank, 'unknown')).toEqual([]);
  });

  test('ALL_TOPICS selects all 450 questions', () => {
    expect(listScopeQuestions(bank, ALL_TOPICS)).toHaveLength(450);
  });
});

import { PASSAGE_SEPARATOR, type SearchDocument } from '../utils/textSearch';
import { type Bank, getScopeName } from './bank';
import type { Lessons } from './lessons';

export type SearchKind = 'term' | 'primer' | 'question' | 'card';

/** `itemId` is a term, topic, question or card id, according to `kind`. */
export type StudyDocument = SearchDocument & { kind: SearchKind; itemId: string };

/** A definition is the likeliest aim of a short query, so terms rank first. */
const KIND_BOOSTS: Record<SearchKind, number> = { term: 2, primer: 1.5, question: 1, card: 1 };

function createDocument(kind: SearchKind, itemId: string, title: string, body: string): StudyDocument {
  return { id: `${kind}:${itemId}`, kind, itemId, title, aliases: [], body, boost: KIND_BOOSTS[kind] };
}

export function listSearchDocuments(bank: Bank, lessons: Lessons): StudyDocument[] {
  return [
    ...lessons.terms.map(({ id, name, aliases, definition }) => ({
      ...createDocument('term', id, name, definition),
      aliases,
    })),
    ...lessons.primers.map(({ topicId, sections }) => {
      const passages = sections.map(({ heading, paragraphs, points }) => [heading, ...paragraphs, ...points].join(' '));
      return createDocument('primer', topicId, getScopeName(bank, topicId), passages.join(PASSAGE_SEPARATOR));
    }),
    // Wrong options are not indexed: they name parts that the question is not about.
    ...bank.questions.map(({ id, stem, options, correctIndex, explanation }) =>
      createDocument('question', id, stem, `${options[correctIndex]} ${explanation}`),
    ),
    ...bank.cards.map((card) => createDocument('card', card.id, card.front, card.back)),
  ];
}

import MiniSearch from 'minisearch';

import { indexById } from './collections';
import { tokenizeDocument, tokenizeQuery } from './searchTokens';

export const MAX_QUERY_LENGTH = 200;

/** Tried in order until one has results, so that "hand" does not also find "hard". Two edits cover swapped letters. */
const EDIT_DISTANCES = [0, 1, 2];
const TITLE_BOOST = 3;

export type SearchDocument = { id: string; title: string; body: string; boost: number };

/** Returns the documents that match every word of `query`, best first. */
export type TextSearch<Document> = (query: string) => Document[];

function isNumeric(token: string): boolean {
  return /^\d/.test(token);
}

/** Builds the index in small batches, so that it does not block input. */
export async function createTextSearch<Document extends SearchDocument>(
  documents: Document[],
): Promise<TextSearch<Document>> {
  const documentsById = indexById(documents);
  const miniSearch = new MiniSearch<Document>({
    fields: ['title', 'body'],
    tokenize: tokenizeDocument,
    searchOptions: {
      tokenize: tokenizeQuery,
      combineWith: 'AND',
      prefix: (token, index, tokens) => index === tokens.length - 1 && !/^\d+$/.test(token),
      boost: { title: TITLE_BOOST },
      boostDocument: (id: string) => documentsById[id]?.boost ?? 1,
    },
  });
  await miniSearch.addAllAsync(documents);

  return (query) => {
    for (const editDistance of EDIT_DISTANCES) {
      const fuzzy = (token: string) => (isNumeric(token) || token.length <= 2 * editDistance ? false : editDistance);
      const results = miniSearch.search(query, { fuzzy });
      if (results.length > 0) return results.flatMap(({ id }) => documentsById[id] ?? []);
    }
    return [];
  };
}

import MiniSearch, { type SearchResult } from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';

import { listIndexTerms, removeFillerWords, splitWords, tokenizeDocument, tokenizeQuery } from './searchTokens';
import { createTokenQuery, EDIT_DISTANCES, type EditDistance } from './tokenQuery';

export const MAX_QUERY_LENGTH = 200;
export const PASSAGE_SEPARATOR = '\n\n';

const INDEX_BATCH_SIZE = 30;
const NAME_FIELD_BOOST = 3;
const NAME_PREFIX_BOOST = 2;
const EXACT_NAME_BOOST = 10;

/** The share of a query's tokens that a result must match when no passage matches them all. */
const MIN_MATCHED_SHARE = 0.5;

export type SearchDocument = {
  id: string;
  title: string;
  /** Other names, which rank like `title`. */
  aliases: string[];
  /** Passages joined by `PASSAGE_SEPARATOR`. Query tokens match together only within one passage and the names. */
  body: string;
  boost: number;
};

/** Returns the documents that match the most words of `query`, best first. */
export type TextSearch<Document> = (query: string) => Document[];

/** An index entry. Each of `nameKeys` is one name of `document`, as its query tokens joined by spaces. */
type Passage<Document> = { id: number; document: Document; names: string; text: string; nameKeys: string[] };

type PassageMatch = { passageId: number; score: number; tokenCount: number };

function listPassages<Document extends SearchDocument>(documents: Document[]): Passage<Document>[] {
  return documents
    .flatMap((document) => {
      const names = [document.title, ...document.aliases];
      const nameKeys = names.map((name) => removeFillerWords(tokenizeQuery(name)).join(' '));
      return document.body
        .split(PASSAGE_SEPARATOR)
        .map((text) => ({ document, names: names.join(' '), text, nameKeys }));
    })
    .map((passage, id) => ({ ...passage, id }));
}

/** Searches each token at the first of `editDistances` that has results, so that "hand" does not also find "hard". */
function searchTokens(index: MiniSearch, tokens: string[], editDistances: readonly EditDistance[]): SearchResult[] {
  return tokens.flatMap((token, tokenIndex) => {
    for (const editDistance of editDistances) {
      const results = index.search(createTokenQuery(token, tokenIndex === tokens.length - 1, editDistance));
      if (results.length > 0) return results;
    }
    return [];
  });
}

/** Sums `tokenResults` by passage, and keeps the passages with the most tokens if they have `minTokenCount`. */
function selectBestMatches(tokenResults: SearchResult[], minTokenCount: number): PassageMatch[] {
  const matchesById = new Map<number, PassageMatch>();
  for (const { id, score } of tokenResults) {
    const previous = matchesById.get(id) ?? { score: 0, tokenCount: 0 };
    matchesById.set(id, { passageId: id, score: previous.score + score, tokenCount: previous.tokenCount + 1 });
  }
  const matches = [...matchesById.values()];
  const requiredCount = Math.max(minTokenCount, ...matches.map((match) => match.tokenCount));
  return matches.filter((match) => match.tokenCount === requiredCount);
}

function findMatches(index: MiniSearch, tokens: string[]): PassageMatch[] {
  const tokenResults = searchTokens(index, tokens, EDIT_DISTANCES);
  const completeMatches = selectBestMatches(tokenResults, tokens.length);
  if (completeMatches.length > 0) return completeMatches;

  // A typing error can produce another indexed word, as in "glad hard".
  const correctedMatches = selectBestMatches(searchTokens(index, tokens, [1]), tokens.length);
  if (correctedMatches.length > 0) return correctedMatches;

  return selectBestMatches(tokenResults, Math.ceil(tokens.length * MIN_MATCHED_SHARE));
}

function getNameBoost(nameKeys: string[], queryKey: string): number {
  if (nameKeys.includes(queryKey)) return EXACT_NAME_BOOST;
  return nameKeys.some((nameKey) => nameKey.startsWith(queryKey)) ? NAME_PREFIX_BOOST : 1;
}

/** A document occurs once per matching passage. */
function rankDocuments<Document extends SearchDocument>(
  passages: Passage<Document>[],
  matches: PassageMatch[],
  queryKey: string,
): Document[] {
  return matches
    .map(({ passageId, score }) => {
      const { document, nameKeys } = passages[passageId]!;
      return { document, score: score * document.boost * getNameBoost(nameKeys, queryKey) };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ document }) => document);
}

/** Finds "black ice" for "back ice", which has matches of its own. One token is too ambiguous: "drug" and "drum". */
function findByMisspelledName<Document>(documentsByName: SearchableMap<Document>, tokens: string[]): Document[] {
  const queryKey = tokens.join(' ');
  if (tokens.length <= 1 || documentsByName.has(queryKey)) return [];
  return [...documentsByName.fuzzyGet(queryKey, 1).values()].map(([document]) => document);
}

/** Stop words are not indexed, but a query passes through them as it is typed: "an" of "antilock", or "what is". */
function filterByTitle<Document extends SearchDocument>(documents: Document[], query: string): Document[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const matches = documents.filter(({ title }) =>
    words.every((word) => ` ${title.toLowerCase()}`.includes(` ${word}`)),
  );
  const leadingMatches = matches.filter(({ title }) => title.toLowerCase().startsWith(words.join(' ')));
  return [...new Set([...leadingMatches, ...matches])];
}

/** Most tokens repeat, and stemming each occurrence would be a large share of the indexing time. */
function createCachedTermLister(): (token: string) => string[] {
  const termsByToken = new Map<string, string[]>();
  return (token) => {
    const terms = termsByToken.get(token) ?? listIndexTerms(token);
    termsByToken.set(token, terms);
    return terms;
  };
}

/** Builds the index in small batches, so that it does not block input. */
export async function createTextSearch<Document extends SearchDocument>(
  documents: Document[],
): Promise<TextSearch<Document>> {
  const passages = listPassages(documents);
  const index = new MiniSearch<Passage<Document>>({
    fields: ['names', 'text'],
    tokenize: tokenizeDocument,
    processTerm: createCachedTermLister(),
    // `createTokenQuery` supplies finished terms.
    searchOptions: { tokenize: (term) => [term], processTerm: (term) => term, boost: { names: NAME_FIELD_BOOST } },
  });
  await index.addAllAsync(passages, { chunkSize: INDEX_BATCH_SIZE });
  const documentsByName = SearchableMap.from(
    passages.flatMap(({ document, nameKeys }) => nameKeys.map((nameKey): [string, Document] => [nameKey, document])),
  );

  return (input) => {
    const query = input.trim().slice(0, MAX_QUERY_LENGTH);
    const tokens = removeFillerWords(tokenizeQuery(query));
    const rankedDocuments = rankDocuments(passages, findMatches(index, tokens), tokens.join(' '));
    const results = new Set([...findByMisspelledName(documentsByName, tokens), ...rankedDocuments]);
    return results.size > 0 ? [...results] : filterByTitle(documents, query);
  };
}

import type { Query } from 'minisearch';

import { createRange } from './collections';
import { stemToken } from './searchTokens';

export const EDIT_DISTANCES = [0, 1, 2] as const;
export type EditDistance = (typeof EDIT_DISTANCES)[number];

/** A shorter token is within that edit distance of too many unrelated words. */
const MIN_TOKEN_LENGTHS: Record<EditDistance, number> = { 0: 1, 1: 3, 2: 7 };
const MIN_SPLIT_WORD_LENGTH = 3;

/** Levenshtein distance counts two swapped letters as two edits, although they are one typing error. */
function listTranspositionQueries(token: string): Query[] {
  return createRange(token.length - 1).map((index) =>
    stemToken(token.slice(0, index) + token.charAt(index + 1) + token.charAt(index) + token.slice(index + 2)),
  );
}

/** Matches two words typed without the space between them. */
function listSplitQueries(token: string): Query[] {
  return createRange(token.length)
    .map((index) => [token.slice(0, index), token.slice(index)])
    .filter((words) => words.every((word) => word.length >= MIN_SPLIT_WORD_LENGTH))
    .map((words) => ({ combineWith: 'AND', queries: words.map(stemToken) }));
}

/** Returns the index query for one query token. `isLast` marks the token that may be partly typed. */
export function createTokenQuery(token: string, isLast: boolean, editDistance: EditDistance): Query {
  // A similar number is a different fact, so a number is never corrected, and is completed only as a fallback.
  if (/^\d/.test(token)) return { queries: [token], prefix: isLast && editDistance > 0 };

  const queries: Query[] = [stemToken(token), { queries: [token], prefix: isLast }];
  if (editDistance > 0 && token.length >= MIN_TOKEN_LENGTHS[editDistance]) {
    queries.push(
      { queries: [token], fuzzy: editDistance },
      ...listTranspositionQueries(token),
      ...listSplitQueries(token),
    );
  }
  return { combineWith: 'OR', queries };
}

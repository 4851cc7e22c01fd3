import type { Bank } from '../study/bank';
import type { Lessons } from '../study/lessons';
import { listSearchDocuments, type StudyDocument } from '../study/searchDocuments';
import { createLazyResource } from '../utils/lazyResource';
import { memoizeByObject } from '../utils/memoizeByObject';
import { createTextSearch, type TextSearch } from '../utils/textSearch';
import { useBank } from './useAppContext';
import { useLessons } from './useLessons';
import { useResource } from './useResource';

const getSearchResource = memoizeByObject((bank: Bank, lessons: Lessons) =>
  createLazyResource(() => createTextSearch(listSearchDocuments(bank, lessons))),
);

/** Builds the search index on first use. Returns undefined until it is ready. */
export function useSearch(): TextSearch<StudyDocument> | undefined {
  return useResource(getSearchResource(useBank(), useLessons())).value;
}

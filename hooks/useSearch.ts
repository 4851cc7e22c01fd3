import { useStore } from 'zustand';

import type { Bank } from '../study/bank';
import type { Lessons } from '../study/lessons';
import { listSearchDocuments, type StudyDocument } from '../study/searchDocuments';
import { createLazyResource, type ResourceState } from '../utils/lazyResource';
import { memoizeByObject } from '../utils/memoizeByObject';
import { createTextSearch, type TextSearch } from '../utils/textSearch';
import { useBank } from './useAppContext';
import { useLessons } from './useLessons';

const getSearchResource = memoizeByObject((bank: Bank, lessons: Lessons) =>
  createLazyResource(() => createTextSearch(listSearchDocuments(bank, lessons))),
);

/** The index is built when `load` is first called. `value` is undefined until then. */
export function useSearch(): ResourceState<TextSearch<StudyDocument>> {
  return useStore(getSearchResource(useBank(), useLessons()));
}

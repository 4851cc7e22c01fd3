import type { Lessons } from '../study/lessons';
import { createTermLinker, type TermLinker } from '../study/termLinks';
import { memoizeByObject } from '../utils/memoizeByObject';
import { useAppContext } from './useAppContext';

const getTermLinker = memoizeByObject(createTermLinker);

/** For deferred screens only: the navigator renders those once the lessons have loaded. */
export function useLessons(): Lessons {
  const lessons = useAppContext().lessonsResource.getState().value;
  if (!lessons) throw new Error('useLessons was called before lessonsResource loaded');
  return lessons;
}

export function useTermLinker(): TermLinker {
  return getTermLinker(useLessons().terms);
}

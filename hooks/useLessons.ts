import type { Lessons } from '../study/lessons';
import { useAppContext } from './useAppContext';

/** For deferred screens only: the navigator renders those once the lessons have loaded. */
export function useLessons(): Lessons {
  const lessons = useAppContext().lessonsResource.getState().value;
  if (!lessons) throw new Error('useLessons was called before lessonsResource loaded');
  return lessons;
}

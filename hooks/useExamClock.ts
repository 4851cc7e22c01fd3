import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LearnerStore } from '../stores/learnerStore';
import { recordExamTime } from '../study/exam';
import { useAppContext } from './useAppContext';
import { useIsForeground } from './useIsForeground';

const TICK_INTERVAL_MS = 1000;

/** The most clock time that killing the app can lose. */
const SAVE_INTERVAL_MS = 5000;

function getSavedElapsedMs(learnerStore: LearnerStore, examId: string): number {
  return learnerStore.getState().learner.examSessions[examId]?.elapsedMs ?? 0;
}

/** Returns the exam's elapsed time. The clock runs while the exam is on screen and saves whenever it stops. */
export function useExamClock(examId: string, isPaused: boolean): number {
  const { services, learnerStore } = useAppContext();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isRunning = isFocused && isForeground && !isPaused;
  const [elapsedMs, setElapsedMs] = useState(() => getSavedElapsedMs(learnerStore, examId));

  useEffect(() => {
    if (!isRunning) return;
    const originMs = services.clock.getMonotonicMs() - getSavedElapsedMs(learnerStore, examId);
    const readElapsedMs = () => services.clock.getMonotonicMs() - originMs;
    const saveElapsedMs = () => learnerStore.getState().dispatch(recordExamTime, examId, readElapsedMs());
    const tickTimer = setInterval(() => setElapsedMs(readElapsedMs()), TICK_INTERVAL_MS);
    const saveTimer = setInterval(saveElapsedMs, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(tickTimer);
      clearInterval(saveTimer);
      saveElapsedMs();
    };
  }, [isRunning, examId, services, learnerStore]);

  return elapsedMs;
}

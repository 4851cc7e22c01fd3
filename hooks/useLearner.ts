import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { type Day, toDay } from '../study/day';
import type { Learner } from '../study/learner';
import { useAppContext } from './useAppContext';

/** Re-renders only while the calling screen is focused, so that covered screens cost nothing per tap. */
export function useLearner(): { learner: Learner; now: Date; today: Day } {
  const { learnerStore } = useAppContext();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (notify: () => void) => {
      const removeFocusListener = navigation.addListener('focus', notify);
      const unsubscribe = learnerStore.subscribe(() => {
        // Checked after the tap's handler ends, so that a screen that commits and then navigates away skips a render.
        queueMicrotask(() => {
          if (navigation.isFocused()) notify();
        });
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [learnerStore, navigation],
  );

  const { learner, now } = useSyncExternalStore(subscribe, learnerStore.getState);
  return { learner, now, today: toDay(now) };
}

export function useIsBookmarked(questionId: string): boolean {
  return useStore(useAppContext().learnerStore, (state) => questionId in state.learner.bookmarks);
}

export function useIsSaveFailing(): boolean {
  return useStore(useAppContext().learnerStore, (state) => state.isSaveFailing);
}

export function useIsDisclaimerAcknowledged(): boolean {
  return useStore(useAppContext().learnerStore, (state) => state.learner.settings.disclaimerAck);
}

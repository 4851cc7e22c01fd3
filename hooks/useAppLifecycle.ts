import { useEffect } from 'react';
import { AppState } from 'react-native';

import { shiftDay, toDay, toLocalDate } from '../study/day';
import { useAppContext } from './useAppContext';

/** Bounds how long a change of the device's clock or time zone goes unnoticed in the foreground. */
const MAX_REFRESH_DELAY_MS = 60_000;

/** Refreshes the date at midnight and on return to the foreground, which also flushes diagnostics. */
export function useAppLifecycle(): void {
  const { services, learnerStore } = useAppContext();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      const now = services.clock.getNow();
      const msUntilMidnight = toLocalDate(shiftDay(toDay(now), 1)).getTime() - now.getTime();
      timer = setTimeout(refreshTime, Math.min(msUntilMidnight, MAX_REFRESH_DELAY_MS));
    }

    function refreshTime(): void {
      clearTimeout(timer);
      learnerStore.getState().refreshTime();
      scheduleRefresh();
    }

    scheduleRefresh();
    // Refreshing on the way to the background gives a failed save one more try before the system may end the app.
    const subscription = AppState.addEventListener('change', (appState) => {
      refreshTime();
      if (appState === 'active') void services.diagnostics.flush();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [services, learnerStore]);
}

import { localDay } from '@pleat/core/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const watchClock = (notify: () => void): (() => void) => {
  const timer = setInterval(notify, 30_000);
  const listener = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    listener.remove();
  };
};

/** The phone's own day, which turns over at midnight while the app is open. */
export const useToday = (): string => useSyncExternalStore(watchClock, () => localDay(new Date()));

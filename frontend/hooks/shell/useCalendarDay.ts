import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { currentDay } from '@/utils/currentDay';

/** Polled rather than timed for midnight, so that a changed time zone or clock is noticed too. */
const CHECK_EVERY_MS = 30_000;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const listener = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    listener.remove();
  };
}

/** Today as `YYYY-MM-DD`. It moves on at midnight. */
export function useCalendarDay(): string {
  return useSyncExternalStore(subscribe, currentDay);
}

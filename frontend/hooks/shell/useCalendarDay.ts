import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { currentDay } from '@/utils/currentDay';
import { instantAt, readTimeZone } from '@/utils/wallClock';

/** Polled rather than timed for midnight, so that a changed time zone or clock is noticed too. */
const CHECK_EVERY_MS = 30_000;

const listeners = new Set<() => void>();
let stopChecking: (() => void) | undefined;

function check(): void {
  readTimeZone();
  listeners.forEach((listener) => listener());
}

function startChecking(): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopChecking = startChecking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopChecking?.();
  };
}

/** Today as `YYYY-MM-DD`. It moves on at midnight. */
export function useCalendarDay(): string {
  return useSyncExternalStore(subscribe, currentDay);
}

/** The instant at which today began. It moves on at midnight, and with the time zone. */
export function useMidnightMs(): number {
  return useSyncExternalStore(subscribe, () => instantAt(currentDay(), 0));
}

import { useEffect, useState } from 'react';

/** Longer than the gap between two keys or two taps on a stepper. */
const PAUSE_MS = 400;

/**
 * The last value that stood for a pause, for work too slow to do on every key: a deferred value
 * cannot break off a plan's layout once it has begun. Undefined leaves the last one standing.
 */
export function useSettled<T>(value: T | undefined): T | undefined {
  const [settled, setSettled] = useState<{ value: T }>();
  useEffect(() => {
    if (value === undefined) return undefined;
    const timer = setTimeout(() => setSettled({ value }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled?.value;
}

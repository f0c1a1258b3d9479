/* eslint-disable @typescript-eslint/no-require-imports -- an import would wait for its first use */
import { useEffect } from 'react';
import { useRecords } from '@/store/records';

/** Metro runs a module at its first use. These are slow to run, and a tap would be their first use. */
const SLOW_MODULES: readonly (() => unknown)[] = [
  () => require('@hyrox/domain/figures/figures'),
  () => require('@hyrox/domain/model/records'),
];

/** Apart, so that a tap in between waits for one at most. */
const GAP_MS = 400;

/** Runs them once the start-up's own work is done. */
export function useModulesAhead(): void {
  const isStarted = useRecords((records) => records.historyLoaded);
  useEffect(() => {
    if (!isStarted) return;
    const timers = SLOW_MODULES.map((run, index) => setTimeout(run, (index + 1) * GAP_MS));
    return () => timers.forEach(clearTimeout);
  }, [isStarted]);
}

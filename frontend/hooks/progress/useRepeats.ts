import { type WorkoutLog } from '@hyrox/domain/model/log';
import { repeatsOf, type SplitSeries, splitSeries } from '@hyrox/domain/progress/splitSeries';
import { useMemo } from 'react';
import { useRecords } from '@/store/records';
import { useWholeLogs } from './useWholeLogs';

export interface Repeats {
  /** Undefined while it is being read. */
  log?: WorkoutLog;
  series: SplitSeries[];
  error?: string;
}

/** A whole log, and its splits set beside those of the same workout's earlier repeats. */
export function useRepeats(logId: string | undefined): Repeats {
  const summaries = useRecords((records) => records.logs);
  const repeats = useMemo(() => (logId ? repeatsOf(summaries, logId) : []), [summaries, logId]);
  const { logs, error } = useWholeLogs(repeats);
  return useMemo(
    () =>
      logs && logs[0]?.id === logId
        ? { log: logs[0], series: splitSeries(logs) }
        : { series: [], error },
    [logs, logId, error],
  );
}

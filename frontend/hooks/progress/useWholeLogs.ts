import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { withWorkFilledIn } from '@hyrox/domain/progress/splitWork';
import { startTransition, useEffect, useState } from 'react';
import { loadLogs, useRecords } from '@/store/records';
import { messageOf } from '@/utils/feedback';

interface WholeLogs {
  /** Undefined until the first read ends. While a later one runs, the last logs stay. */
  logs?: WorkoutLog[];
  error?: string;
}

/** Reads these logs with their splits from the device. Pass a memoised list. */
export function useWholeLogs(summaries: readonly LogSummary[]): WholeLogs {
  const [read, setRead] = useState<WholeLogs>({});
  const historyLoaded = useRecords((records) => records.historyLoaded);

  useEffect(() => {
    let wanted = true;
    const filledIn = (log: WorkoutLog): WorkoutLog =>
      withWorkFilledIn(log, useRecords.getState().workout[log.workoutId]);
    void loadLogs(summaries.map(({ id }) => id))
      .then((logs): WholeLogs => ({ logs: logs.map(filledIn) }))
      .catch((error: unknown) => ({ error: messageOf(error) }))
      .then((result) => wanted && startTransition(() => setRead(result)));
    return () => {
      wanted = false;
    };
  }, [summaries, historyLoaded]);

  return read;
}

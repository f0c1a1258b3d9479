import { type LogSummary } from '@hyrox/domain/progress/logSummary';
import { logTitle } from '@hyrox/domain/progress/logTitle';
import { useCallback } from 'react';
import { useRecords } from '@/store/records';

/** Names a log, as "(deleted workout)" once its workout is gone. */
export function useLogTitle(): (log: LogSummary) => string {
  const workouts = useRecords((records) => records.workout);
  const loaded = useRecords((records) => records.historyLoaded);
  return useCallback((log) => logTitle(log, workouts[log.workoutId], loaded), [workouts, loaded]);
}

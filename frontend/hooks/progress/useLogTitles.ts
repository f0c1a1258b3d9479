import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { logTitle } from '@hyrox/domain/progress/logTitle';
import { useShallow } from 'zustand/react/shallow';
import { useRecords } from '@/store/records';

/** Each log's name, or "(deleted workout)". Changes to other workouts draw nothing again. */
export function useLogTitles(logs: readonly LogSummary[]): string[] {
  return useRecords(
    useShallow(({ workout, historyLoaded }) =>
      logs.map((log) => logTitle(log, workout[log.workoutId], historyLoaded)),
    ),
  );
}

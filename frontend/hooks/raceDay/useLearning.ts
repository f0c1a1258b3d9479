import { type WorkoutLog } from '@hyrox/domain/model/log';

export function useLearning(): (log: WorkoutLog) => Promise<void> {
  return () => Promise.resolve();
}

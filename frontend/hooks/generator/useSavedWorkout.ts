import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import type { Workout } from '@hyrox/domain/model/workout';
import { useMemo } from 'react';
import { useTrainee } from '@/hooks/profile/useTrainee';
import { useRecords } from '@/store/records';
import { useWorkoutActions, type WorkoutActions } from './useMyWorkouts';

interface SavedWorkout extends WorkoutActions {
  loaded: boolean;
  trainee: Trainee;
  workout?: Workout;
  /** Newest first. */
  results: LogSummary[];
}

export function useSavedWorkout(id: string): SavedWorkout {
  const workout = useRecords((records) => records.workout[id]);
  const logs = useRecords((records) => records.logs);
  const loaded = useRecords((records) => records.historyLoaded);
  const results = useMemo(() => logs.filter(({ workoutId }) => workoutId === id), [logs, id]);
  return { ...useWorkoutActions(), loaded, trainee: useTrainee(), workout, results };
}

import type { Profile } from '@hyrox/domain/model/profile';
import type { Workout } from '@hyrox/domain/model/workout';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { copyOf, lastResults, ownWorkouts, searchWorkouts } from '@hyrox/domain/workout/myWorkouts';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { saveRecords, useRecords } from '@/store/records';
import { askToDestroy, attempt, toast } from '@/utils/feedback';
import { useProfile } from '@/hooks/profile/useProfile';
import { useStartWorkout } from '@/hooks/player/useStartWorkout';

export interface WorkoutActions {
  start: (workout: Workout) => unknown;
  duplicate: (workout: Workout) => unknown;
  /** Resolves with whether it was deleted. */
  remove: (workout: Workout) => Promise<boolean>;
}

async function duplicate(workout: Workout): Promise<void> {
  const record = copyOf(workout, currentOrigin());
  await saveRecords([{ type: 'workout', record }]);
  toast('Copy added to My Workouts', {
    action: { label: 'Open', onPress: () => router.push(`/workout/${record.id}`) },
  });
}

async function remove(workout: Workout): Promise<boolean> {
  const sure = await askToDestroy(
    `Delete “${workout.title}”?`,
    'Its past results stay in your history.',
    'Delete workout',
  );
  return (
    sure && attempt(() => saveRecords([{ type: 'workout', record: { ...workout, deleted: true } }]))
  );
}

function useWorkoutActions(): WorkoutActions {
  const start = useStartWorkout();
  return {
    start: (workout) => start(workout),
    duplicate: (workout) => attempt(() => duplicate(workout)),
    remove,
  };
}

interface MyWorkouts extends WorkoutActions {
  loaded: boolean;
  count: number;
  shown: readonly Workout[];
  lastResultOf: (workout: Workout) => string | undefined;
  query: string;
  setQuery: (query: string) => void;
}

export function useMyWorkouts(): MyWorkouts {
  const workouts = useRecords((records) => records.workout);
  const logs = useRecords((records) => records.logs);
  const loaded = useRecords((records) => records.historyLoaded);
  const [query, setQuery] = useState('');
  const own = useMemo(() => ownWorkouts(workouts), [workouts]);
  const shown = useMemo(() => searchWorkouts(own, query), [own, query]);
  const results = useMemo(() => lastResults(logs), [logs]);
  return {
    ...useWorkoutActions(),
    loaded,
    count: own.length,
    shown,
    lastResultOf: ({ id }) => results.get(id),
    query,
    setQuery,
  };
}

interface WorkoutDetail extends WorkoutActions {
  loaded: boolean;
  profile: Profile;
  workout?: Workout;
  /** Newest first. */
  results: LogSummary[];
}

export function useWorkoutDetail(id: string): WorkoutDetail {
  const workout = useRecords((records) => records.workout[id]);
  const logs = useRecords((records) => records.logs);
  const loaded = useRecords((records) => records.historyLoaded);
  const results = useMemo(() => logs.filter(({ workoutId }) => workoutId === id), [logs, id]);
  return { ...useWorkoutActions(), loaded, profile: useProfile(), workout, results };
}

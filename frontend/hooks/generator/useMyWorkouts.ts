import type { Workout } from '@hyrox/domain/model/workout';
import { copyOf, lastResults, ownWorkouts, searchWorkouts } from '@hyrox/domain/workout/myWorkouts';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { saveRecords, useRecords } from '@/store/records';
import { askToDestroy, attempt, toast } from '@/utils/feedback';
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
  const record = { ...(useRecords.getState().workout[workout.id] ?? workout), deleted: true };
  return sure && attempt(() => saveRecords([{ type: 'workout', record }]));
}

export function useWorkoutActions(): WorkoutActions {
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

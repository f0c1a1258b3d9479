import { useLocalSearchParams } from 'expo-router';
import { useRecords } from '@/store/records';
import type { Logged } from './useLogTraining';

/** What the link names. `logged` is undefined while that is being read, or when it is gone. */
export function useLogged(): { logged?: Logged; loaded: boolean } {
  const { sessionId, workoutId } = useLocalSearchParams<{
    sessionId?: string;
    workoutId?: string;
  }>();
  const session = useRecords((records) => records.planSession[sessionId ?? '']);
  const workout = useRecords((records) => records.workout[session?.workoutId ?? workoutId ?? '']);
  const loaded = useRecords((records) => records.historyLoaded);
  const isFound = workout !== undefined || (!sessionId && !workoutId);
  return { logged: isFound ? { session, workout } : undefined, loaded };
}

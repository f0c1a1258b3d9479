import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { usePlanSession } from '@/hooks/plan/usePlanSession';
import { useRecords } from '@/store/records';
import type { Logged } from './useLogTraining';

/** What the link names, as it first was, since saving changes it. Undefined while that is being read, or when it is gone. */
export function useLogged(): { logged?: Logged; loaded: boolean } {
  const { sessionId, workoutId } = useLocalSearchParams<{
    sessionId?: string;
    workoutId?: string;
  }>();
  const planned = usePlanSession(sessionId);
  const workout = useRecords((records) => records.workout[workoutId ?? '']);
  const loaded = useRecords((records) => records.historyLoaded);
  const [logged, setLogged] = useState<Logged | undefined>(sessionId || workoutId ? undefined : {});
  if (!logged && (planned || workout)) setLogged(planned ?? { workout });
  return { logged, loaded };
}

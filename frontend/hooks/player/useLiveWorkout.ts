import type { TimerStatus } from '@hyrox/domain/timer/timer';
import { router } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';
import { usePlayer } from '@/store/player';

export interface LiveSummary {
  title: string;
  workoutId: string;
  sessionId?: string;
  /** An ended workout is waiting to be saved. */
  status: TimerStatus;
}

/** The workout in progress, if any. It does not change with the seconds. */
export function useLiveWorkout(): LiveSummary | undefined {
  return usePlayer(
    useShallow(({ live, moment }) => {
      if (!live || !moment) return undefined;
      const { title, workoutId, sessionId } = live.logFields;
      return { title, workoutId, sessionId, status: moment.position.status };
    }),
  );
}

function resume(): void {
  router.navigate(usePlayer.getState().live?.timer.end ? '/finish' : '/player');
}

/** Opens the player, or the finish screen once the workout has ended. */
export function useResumeWorkout(): () => void {
  return resume;
}

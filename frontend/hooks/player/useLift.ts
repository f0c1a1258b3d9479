import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { isMainWork } from '@hyrox/domain/log/splits';
import type { Split } from '@hyrox/domain/model/log';
import {
  type LiftSet,
  liftSetsOf,
  weightsAtHandKg,
  withSetChanged,
} from '@hyrox/domain/timer/liftSets';
import type { LiveWorkout, SetFigures } from '@hyrox/domain/timer/liveWorkout';
import { liftToLog, type Step } from '@hyrox/domain/timer/steps';
import { useMemo } from 'react';
import { useWholeLogs } from '@/hooks/progress/useWholeLogs';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { changeLiveWorkout, usePlayer } from '@/store/player';
import { useRecords } from '@/store/records';

export interface Lift {
  sets: LiftSet[];
  /** The sets of this lift's last outing, in order. */
  lastSets: Split[];
  weightsKg: number[];
}

/** Changes a set of the lift in view: the open one, unless `round` names another. */
export function changeSet(figures: SetFigures, round?: number): void {
  const step = usePlayer.getState().moment?.position.step;
  changeLiveWorkout((live) => {
    const lift = step && liftToLog(live.blocks, step);
    return lift ? { sets: withSetChanged(live, lift, round ?? lift.set.round, figures) } : {};
  });
}

function useLastSets(exerciseId: string): Split[] {
  const logs = useRecords((records) => records.logs);
  const last = useMemo(() => {
    const found = logs.find(({ evidence }) =>
      evidence?.lifts?.some((lift) => lift.exerciseId === exerciseId),
    );
    return found ? [found] : [];
  }, [logs, exerciseId]);
  const [log] = useWholeLogs(last).logs ?? [];
  return (log?.splits ?? []).filter(
    (split) => split.exerciseId === exerciseId && isMainWork(split) && split.reps !== undefined,
  );
}

export function useLift(live: LiveWorkout, lift: Step, trainee: Trainee): Lift {
  const { item } = lift.set;
  // Read here and not by the screen, so that a stepper redraws the lift alone.
  const sets = usePlayer((player) => player.live?.sets);
  const today = useCalendarDay();
  return {
    sets: liftSetsOf({ ...live, sets }, lift),
    lastSets: useLastSets(item.exerciseId),
    weightsKg: useMemo(() => weightsAtHandKg(item, trainee, today), [item, trainee, today]),
  };
}

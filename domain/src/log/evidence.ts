import { type WorkoutLog } from '../model/log';
import { STATION_IDS } from '../model/vocabulary';
import { type LiftOuting, liftOutings } from './liftOutings';
import { isTimedWork } from './splits';
import {
  bestRun,
  type TimedLaps,
  timedLaps,
  type TimedRun,
  type TimedStation,
  timedStations,
} from './timedWork';

/** What one log shows of the athlete. It is read from the log alone, so it can be kept beside it. */
export interface Evidence {
  lifts?: LiftOuting[];
  run?: TimedRun;
  laps?: TimedLaps;
  /** From a test or a simulation. */
  stations?: TimedStation[];
  /** A race's 16 segments without the roxzone, `null` where unknown. */
  raceSplitsSec?: (number | null)[];
}

const orNone = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined);

function raceSplitsSec({ splits }: WorkoutLog): Evidence['raceSplitsSec'] {
  if (splits.length !== 2 * STATION_IDS.length) return undefined;
  return splits.map((split) => (isTimedWork(split) ? Math.round(split.elapsedSec) : null));
}

export function evidenceOf(log: WorkoutLog): Evidence | undefined {
  const { asPlanned, activity = 'run', kind, splits } = log;
  if (asPlanned) return undefined;
  if (kind === 'race') return { raceSplitsSec: raceSplitsSec(log) };
  const isTest = kind === 'benchmark' || kind === 'simulation';
  const evidence: Evidence = {
    lifts: orNone(liftOutings(splits)),
    stations: isTest ? orNone(timedStations(splits)) : undefined,
    ...(activity === 'run' && { run: bestRun(log), laps: timedLaps(splits) }),
  };
  return Object.values(evidence).some(Boolean) ? evidence : undefined;
}

import { openDivision, raceLoadKg } from '../catalog/raceStandards';
import { type Exercise } from '../model/exercise';
import { type Level, type PaceZone, type Sex, type StationId } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { zonesOf } from './paces';
import { type Trainee } from './trainee';

type SlowMiddleFast = readonly [number, number, number];

/**
 * Seconds a metre or rep of Open finishers at race load. Derived from the pace table of
 * bbdyno/HyroxSim-iOS (Apache-2.0), which summarises public results.
 */
const STATION_SEC: Record<StationId, Record<Sex, SlowMiddleFast>> = {
  ski: { women: [0.332, 0.312, 0.3], men: [0.286, 0.272, 0.258] },
  sled_push: { women: [4, 3.4, 3.1], men: [4.2, 3.7, 3.1] },
  sled_pull: { women: [8.7, 6.9, 6.1], men: [7.3, 6.1, 4.9] },
  burpee_broad_jump: { women: [6.4, 4.8, 4.1], men: [5.1, 4.2, 3.2] },
  row: { women: [0.352, 0.326, 0.312], men: [0.314, 0.294, 0.272] },
  farmers_carry: { women: [0.81, 0.69, 0.64], men: [0.78, 0.67, 0.56] },
  sandbag_lunge: { women: [3.9, 3, 2.6], men: [3.9, 3.2, 2.6] },
  wall_ball: { women: [5, 3.7, 3.1], men: [5.3, 4.2, 3.3] },
};
const FINISHER = { beginner: 0, intermediate: 1, advanced: 2 } as const;

/** Even a slow finisher has trained, so a beginner is allowed a little more. */
const BEGINNER_ALLOWANCE = 1.05;

/** Time grows as load to this power: the gap between Pro and Open athletes of one finish time. */
const LOAD_SENSITIVITY: Partial<Record<StationId, number>> = {
  sled_push: 0.8,
  sled_pull: 0.6,
  farmers_carry: 0.25,
  sandbag_lunge: 0.15,
  wall_ball: 0.3,
};

/** However light the load, the movement itself takes this share of the time. */
const MIN_LOAD_FACTOR = 0.7;

/** A machine's time in each zone, against its time in a race. */
const MACHINE_ZONE_FACTOR: Record<PaceZone, number> = {
  easy: 1.15,
  race: 1,
  threshold: 0.98,
  interval: 0.94,
};

/** For exercises without race data, against the catalog's intermediate speed. */
const LEVEL_TIME_FACTOR: Record<Level, number> = { beginner: 1.15, intermediate: 1, advanced: 0.9 };

/** What changes the speed of an exercise. */
export type Intensity = Pick<Item, 'loadKg' | 'paceZone' | 'paceSecPerKm'>;

/** Running that is prescribed by pace, unlike drills and sprints. */
export const isPacedRun = ({ id }: Exercise): boolean => id === 'run' || id === 'treadmill_run';

export const isErg = ({ station }: Exercise): boolean => station === 'ski' || station === 'row';

function loadFactor(station: StationId, sex: Sex, loadKg: number | undefined): number {
  const openKg = raceLoadKg(station, openDivision(sex));
  if (!openKg || !loadKg) return 1;
  return Math.max(MIN_LOAD_FACTOR, (loadKg / openKg) ** (LOAD_SENSITIVITY[station] ?? 0));
}

/** Seconds a rep or metre for an athlete of this level and 5 km time, before what their logs taught. */
export function usualSecPerUnit(
  exercise: Exercise,
  trainee: Trainee,
  item: Intensity = {},
): number {
  const { sex, level } = trainee;
  if (isPacedRun(exercise))
    return (item.paceSecPerKm ?? zonesOf(trainee)[item.paceZone ?? 'race']) / 1000;
  const { station } = exercise;
  if (!station)
    return (
      exercise.secPerUnit * (exercise.measure === 'durationSec' ? 1 : LEVEL_TIME_FACTOR[level])
    );
  const raceSec =
    STATION_SEC[station][sex][FINISHER[level]] * (level === 'beginner' ? BEGINNER_ALLOWANCE : 1);
  return isErg(exercise)
    ? raceSec * MACHINE_ZONE_FACTOR[item.paceZone ?? 'race']
    : raceSec * loadFactor(station, sex, item.loadKg);
}

/** Seconds a rep or metre for this athlete. */
export function secPerUnit(exercise: Exercise, trainee: Trainee, item: Intensity = {}): number {
  return usualSecPerUnit(exercise, trainee, item) * (trainee.timeFactors?.[exercise.id] ?? 1);
}

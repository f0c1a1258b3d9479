import { type Division } from '../model/plan';
import { type Sex, type StationId } from '../model/vocabulary';

/** The figures agree across several secondary sources; they were not checked against the rulebook. */
export const RACE_SEASON = '2026/27';

/** One comes before each station. */
export const RACE_RUN_M = 1000;

interface StationStandard {
  measure: 'distanceM' | 'reps';
  amount: number;
  /** One implement; a sled's includes the sled. `middle` is Open men, Pro women and mixed doubles. */
  loadKg?: { light: number; middle: number; heavy: number };
}

export const STATION_STANDARDS: Record<StationId, StationStandard> = {
  ski: { measure: 'distanceM', amount: 1000 },
  sled_push: { measure: 'distanceM', amount: 50, loadKg: { light: 102, middle: 152, heavy: 202 } },
  sled_pull: { measure: 'distanceM', amount: 50, loadKg: { light: 78, middle: 103, heavy: 153 } },
  burpee_broad_jump: { measure: 'distanceM', amount: 80 },
  row: { measure: 'distanceM', amount: 1000 },
  farmers_carry: {
    measure: 'distanceM',
    amount: 200,
    loadKg: { light: 16, middle: 24, heavy: 32 },
  },
  sandbag_lunge: {
    measure: 'distanceM',
    amount: 100,
    loadKg: { light: 10, middle: 20, heavy: 30 },
  },
  wall_ball: { measure: 'reps', amount: 100, loadKg: { light: 4, middle: 6, heavy: 9 } },
};

export const WALL_BALL_TARGET_M: Record<Sex, number> = { women: 2.7, men: 3 };

export const openDivision = (sex: Sex): Division => ({ raceCategory: 'open', sex });

/** The division whose loads this athlete moves: in a mixed relay, each member has their own. */
export function ownDivision(division: Division, sex: Sex): Division {
  return division.raceCategory === 'relay' && division.sex === 'mixed'
    ? { ...division, sex }
    : division;
}

/** Undefined for a station without a load. For a mixed relay, pass `ownDivision`. */
export function raceLoadKg(station: StationId, division: Division): number | undefined {
  const loads = STATION_STANDARDS[station].loadKg;
  const { raceCategory, sex, proLoads } = division;
  const pro = raceCategory === 'pro' || (raceCategory === 'doubles' && proLoads);
  if (sex === 'mixed') return loads?.middle;
  if (sex === 'women') return pro ? loads?.middle : loads?.light;
  return pro ? loads?.heavy : loads?.middle;
}

/** A station's work in the race, as an Item's target. */
export function raceWork(station: StationId): { distanceM?: number; reps?: number } {
  const { measure, amount } = STATION_STANDARDS[station];
  return { [measure]: amount };
}

import { raceLoadKg, openDivision } from '../catalog/raceStandards';
import { oneRepMaxOf, repsPerSide } from '../log/liftOutings';
import { type Exercise } from '../model/exercise';
import { type Level, type Sex, type StationId } from '../model/vocabulary';
import { type Answers } from './answers';

// What is assumed of an athlete until their answers or logs say more.

type Person = Pick<Answers, 'level' | 'sex'>;

/** The spec's scaling of reps and load. */
export const LEVEL_SCALE: Record<Level, number> = { beginner: 0.6, intermediate: 1, advanced: 1.2 };

/** An exercise's base load is one set of its usual dose with this many reps left. */
const BASE_REPS_LEFT = 3;
/** Carries and holds have no reps, and count as a set of this many. */
const UNCOUNTED_REPS = 10;

export function usualOneRepMaxKg(exercise: Exercise, { level, sex }: Person): number | undefined {
  const { baseKg, measure, dose } = exercise;
  const reps = measure === 'reps' ? repsPerSide(exercise, dose) : UNCOUNTED_REPS;
  return baseKg && oneRepMaxOf(baseKg[sex] * LEVEL_SCALE[level], reps, BASE_REPS_LEFT);
}

/** Chosen so that race pace comes near that of slow, middle and fast Open finishers. */
const FIVE_KM_MIN: Record<Sex, Record<Level, number>> = {
  women: { beginner: 33, intermediate: 26, advanced: 22.5 },
  men: { beginner: 29, intermediate: 23.5, advanced: 20 },
};
/** Run and walk in turns. */
const NON_RUNNER_FIVE_KM_MIN = 40;

export function usualFiveKmSec(person: Person & Pick<Answers, 'longestRunMin'>): number {
  const { level, sex, longestRunMin } = person;
  return 60 * (longestRunMin === 0 ? NON_RUNNER_FIVE_KM_MIN : FIVE_KM_MIN[sex][level]);
}

export const USUAL_RUNNING: Record<Level, { weeklyKm: number; longestRunMin: number }> = {
  beginner: { weeklyKm: 10, longestRunMin: 25 },
  intermediate: { weeklyKm: 20, longestRunMin: 45 },
  advanced: { weeklyKm: 35, longestRunMin: 60 },
};

export const USUAL_UNBROKEN_WALL_BALLS: Record<Level, number> = {
  beginner: 20,
  intermediate: 30,
  advanced: 50,
};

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

/** Seconds a metre or rep, in a race at Open loads. */
export function usualStationSec(station: StationId, { level, sex }: Person): number {
  const allowance = level === 'beginner' ? BEGINNER_ALLOWANCE : 1;
  return STATION_SEC[station][sex][FINISHER[level]] * allowance;
}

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

/** A station's time at this load, against its time at the Open load. */
export function loadFactor(station: StationId, sex: Sex, loadKg: number | undefined): number {
  const openKg = raceLoadKg(station, openDivision(sex));
  if (!openKg || !loadKg) return 1;
  return Math.max(MIN_LOAD_FACTOR, (loadKg / openKg) ** (LOAD_SENSITIVITY[station] ?? 0));
}

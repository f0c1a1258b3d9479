import { loadText, totalDistanceText } from '../athlete/units';
import { findExercise } from '../catalog/exercises';
import { racePartOf } from '../log/splits';
import { isPossible } from '../log/timedWork';
import type { Split, WorkoutLog } from '../model/log';
import type { Units } from '../model/vocabulary';
import { clockText } from '../text/time';
import { doseText } from '../workout/describe';
import { totalSec } from './splits';

/** Past a world-record kilometre, on foot or on a rower. */
const FASTEST_METRES_PER_SEC = 8;
/** Nobody holds that for long, but a sprinter passes it. */
const SPRINT_UP_TO_M = 400;
const FASTEST_RIDE_METRES_PER_SEC = 20;
/** Slower than a stroll, for a log that is one run. */
const SLOWEST_RUN_METRES_PER_SEC = 0.5;
/** A set this much heavier than planned, and by this many kilograms, is more often a slip of the thumb. */
const SURPRISING_LOAD = { factor: 1.5, kg: 20 };
/** Splits are rounded to tenths, and a duration to seconds. */
const ROUNDING_SEC = 5;

export interface Doubt {
  message: string;
  /** The duration that "1:15" was probably meant as. */
  likelySec?: number;
}

function isTooFast(metres: number, sec: number, isRide: boolean): boolean {
  const limit = isRide ? FASTEST_RIDE_METRES_PER_SEC : FASTEST_METRES_PER_SEC;
  return metres > SPRINT_UP_TO_M && metres > limit * sec;
}

const isRidden = ({ exerciseId = '' }: Split): boolean =>
  findExercise(exerciseId)?.equipment === 'bike';

const nameOf = ({ exerciseId = '' }: Split): string => findExercise(exerciseId)?.name ?? 'A split';

function speedDoubt(log: WorkoutLog, units: Units): Doubt | undefined {
  const { activeSec, totalDistanceM, activity, splits } = log;
  const isRide = activity === 'ride' || splits.some(isRidden);
  const covered = `${totalDistanceText(totalDistanceM, units)} in ${clockText(activeSec)}`;
  if (isTooFast(totalDistanceM, activeSec, isRide)) {
    const hoursSec = activeSec * 60;
    const isLikely = !isTooFast(totalDistanceM, hoursSec, isRide) && totalDistanceM > hoursSec;
    return {
      message: `${covered} is faster than anyone.`,
      likelySec: isLikely ? hoursSec : undefined,
    };
  }
  const isCrawl = totalDistanceM > 0 && totalDistanceM < SLOWEST_RUN_METRES_PER_SEC * activeSec;
  return activity === 'run' && isCrawl
    ? { message: `${covered} is slower than a walk.` }
    : undefined;
}

function splitDoubt(split: Split, units: Units): string | undefined {
  const {
    exerciseId = '',
    reps,
    distanceM,
    elapsedSec,
    loadKg = 0,
    plannedLoadKg = Infinity,
  } = split;
  const part = racePartOf(split);
  if (part && !isPossible(split, part))
    return `${nameOf(split)}: ${doseText({ exerciseId, reps, distanceM })} in ${clockText(elapsedSec)} is faster than anyone.`;
  if (
    loadKg > plannedLoadKg * SURPRISING_LOAD.factor &&
    loadKg > plannedLoadKg + SURPRISING_LOAD.kg
  )
    return `${nameOf(split)} at ${loadText(loadKg, units)} is far above the ${loadText(plannedLoadKg, units)} planned.`;
  return undefined;
}

/** The first figure that is allowed, but more likely a slip than true. It gets a question. */
export function doubtOf(log: WorkoutLog, units: Units): Doubt | undefined {
  if (log.asPlanned) return undefined;
  const lappedSec = totalSec(log.splits.filter((split) => !split.byClock));
  const durationSec = log.activeSec;
  const overrun =
    lappedSec > durationSec + ROUNDING_SEC
      ? `The splits add up to ${clockText(lappedSec)}, more than the duration of ${clockText(durationSec)}. Tap a split to correct it.`
      : undefined;
  const message = log.splits.map((split) => splitDoubt(split, units)).find(Boolean) ?? overrun;
  return speedDoubt(log, units) ?? (message ? { message } : undefined);
}

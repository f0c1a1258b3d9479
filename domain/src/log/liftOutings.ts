import { findExercise } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Split } from '../model/log';
import { isMainWork } from './splits';

/** One lift on one day, told by its middle set, so that a single mistyped set says nothing. */
export interface LiftOuting {
  exerciseId: string;
  loadKg: number;
  reps: number;
  sets: number;
  /** From the last set that gave it, which is the hardest. */
  repsLeft?: number;
  /** Short of the target, over all sets. */
  missedReps: number;
  plannedLoadKg?: number;
  /** The lightest and heaviest working sets. */
  leastKg: number;
  mostKg: number;
}

/** Epley's rule: each rep that could be done adds a thirtieth to the load. */
const REPS_PER_LOAD = 30;

export const oneRepMaxOf = (loadKg: number, reps: number, repsLeft = 0): number =>
  loadKg * (1 + (reps + repsLeft) / REPS_PER_LOAD);

/** Reps count both sides together, and each side does its own set. */
export const repsPerSide = ({ perSide }: Exercise, reps: number): number =>
  perSide ? reps / 2 : reps;

export const loadForReps = (oneRepMaxKg: number, reps: number, repsLeft: number): number =>
  oneRepMaxKg / oneRepMaxOf(1, reps, repsLeft);

function isLiftSet(split: Split): boolean {
  const exercise = findExercise(split.exerciseId ?? '');
  const isLift = !!exercise?.uses.includes('lift') && !exercise.station;
  return isLift && isMainWork(split) && !!split.loadKg && split.reps !== undefined;
}

const strengthShown = ({ loadKg = 0, reps = 0 }: Split): number => oneRepMaxOf(loadKg, reps);

function outingOf(exerciseId: string, sets: readonly Split[]): LiftOuting {
  const middle = [...sets].sort((a, b) => strengthShown(a) - strengthShown(b))[
    Math.floor((sets.length - 1) / 2)
  ];
  const loadsKg = sets.map(({ loadKg = 0 }) => loadKg);
  return {
    exerciseId,
    loadKg: middle?.loadKg ?? 0,
    reps: middle?.reps ?? 0,
    sets: sets.length,
    repsLeft: sets.filter(({ repsLeft }) => repsLeft !== undefined).at(-1)?.repsLeft,
    missedReps: sets.reduce(
      (missed, { reps = 0, plannedReps = 0 }) => missed + Math.max(0, plannedReps - reps),
      0,
    ),
    plannedLoadKg: middle?.plannedLoadKg,
    leastKg: Math.min(...loadsKg),
    mostKg: Math.max(...loadsKg),
  };
}

export function liftOutings(splits: readonly Split[]): LiftOuting[] {
  const sets = splits.filter(isLiftSet);
  return [...new Set(sets.map(({ exerciseId = '' }) => exerciseId))].map((id) =>
    outingOf(
      id,
      sets.filter(({ exerciseId }) => exerciseId === id),
    ),
  );
}

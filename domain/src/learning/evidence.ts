import { isPacedRun, usualSecPerUnit } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { findExercise } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Split } from '../model/log';
import { type RacePart } from '../model/vocabulary';
import { isTimedWork } from '../log/logSummary';

/** Outside these multiples of the usual time, a Lap was missed or pressed twice. */
const BELIEVABLE = { min: 0.5, max: 2 } as const;

/** In anything shorter, reaching for the phone is much of the time. */
const MIN_SPLIT_SEC = 10;

/** Riegel's rule: the time of an all-out effort grows as its distance to this power. */
export const FATIGUE_EXPONENT = 1.06;

/** The nearest weight in pounds counts as the race load: 16 kg is sold as 35 lb. */
export const SAME_LOAD = 0.96;

/** A split that can be trusted to show the athlete's speed. */
export interface Sample {
  split: Split;
  exercise: Exercise;
  /** Reps or metres. */
  amount: number;
  /** Its time as a multiple of the usual time for this level, load and pace zone. */
  ratio: number;
}

/** The part of the race that a split really rehearses. A treadmill is still running. */
export function racePartOf({ exerciseId = '' }: Split): RacePart | undefined {
  const exercise = findExercise(exerciseId);
  return exercise && isPacedRun(exercise) ? 'run' : exercise?.station;
}

/** A stand-in matches effort, not distance, so its time is never compared with anything. */
export function samplesOf(splits: readonly Split[], trainee: Trainee): Sample[] {
  return splits.flatMap((split) => {
    const exercise = findExercise(split.exerciseId ?? '');
    if (!exercise || exercise.measure === 'durationSec' || !isTimedWork(split)) return [];
    if (split.standsInFor && split.standsInFor !== racePartOf(split)) return [];
    const amount = split[exercise.measure] ?? 0;
    const ratio = split.elapsedSec / (amount * usualSecPerUnit(exercise, trainee, split));
    const believable = ratio >= BELIEVABLE.min && ratio <= BELIEVABLE.max;
    return believable && split.elapsedSec >= MIN_SPLIT_SEC
      ? [{ split, exercise, amount, ratio }]
      : [];
  });
}

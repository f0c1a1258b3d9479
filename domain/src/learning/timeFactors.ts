import { isErg, isPacedRun } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { type Split, type WorkoutLog } from '../model/log';
import { type Division } from '../model/plan';
import { findExercise } from '../catalog/exercises';
import { type Sample, samplesOf } from './evidence';

/** How far one session moves a factor: three agreeing sessions cover three quarters of the way. */
const SESSION_WEIGHT = 0.4;
/** A test is done fresh and to be measured, so it counts for more. */
const BENCHMARK_WEIGHT = 0.7;

/** Runs are prescribed by pace, so a wider gap calls for a new 5 km time, not a factor. */
const RUN_FACTOR = { min: 0.85, max: 1.25 } as const;

/** A longer run without a zone is as likely a jog as a race-pace effort. */
const MAX_UNZONED_RUN_M = 2000;

/** In doubles, a station's Lap in these sessions also holds the partner's turns, or the wait for them. */
const IN_TURNS: readonly WorkoutLog['kind'][] = ['station_run', 'simulation', 'race'];

function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 1) + (sorted[Math.ceil(middle)] ?? 1)) / 2;
}

/** A fresh, all-out piece on a machine is held against the fastest zone, unless it was set a slower one. */
function asAllOut(split: Split): Split {
  const exercise = findExercise(split.exerciseId ?? '');
  return exercise && isErg(exercise) && !split.paceZone
    ? { ...split, paceZone: 'interval' }
    : split;
}

function showsOwnSpeed(
  { split, exercise, amount }: Sample,
  log: WorkoutLog,
  division?: Division,
): boolean {
  // Easy work is slow by choice, and a time trial sets the paces themselves.
  if (split.paceZone === 'easy') return false;
  if (isPacedRun(exercise))
    return log.kind !== 'benchmark' && (!!split.paceZone || amount <= MAX_UNZONED_RUN_M);
  return !(division?.raceCategory === 'doubles' && IN_TURNS.includes(log.kind));
}

/**
 * The athlete's time factors after a log. `division` is that of the log's plan, if it had one:
 * stations shared with a partner say nothing of one athlete's speed.
 */
export function tunedTimeFactors(
  trainee: Trainee,
  log: WorkoutLog,
  division?: Division,
): Record<string, number> {
  const splits = log.kind === 'benchmark' ? log.splits.map(asAllOut) : log.splits;
  const samples = samplesOf(splits, trainee).filter((one) => showsOwnSpeed(one, log, division));
  if (samples.length === 0) return trainee.timeFactors ?? {};
  const weight = log.kind === 'benchmark' ? BENCHMARK_WEIGHT : SESSION_WEIGHT;
  const factors = { ...trainee.timeFactors };
  for (const exercise of new Set(samples.map((sample) => sample.exercise))) {
    const seen = median(samples.filter((one) => one.exercise === exercise).map((one) => one.ratio));
    const known = factors[exercise.id] ?? 1;
    const moved = known + weight * (seen - known);
    const factor = isPacedRun(exercise)
      ? Math.min(RUN_FACTOR.max, Math.max(RUN_FACTOR.min, moved))
      : moved;
    factors[exercise.id] = Math.round(factor * 100) / 100;
  }
  return factors;
}

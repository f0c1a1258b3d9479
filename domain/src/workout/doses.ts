import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { MAX_REPS } from '../model/limits';
import { type Item } from '../model/workout';
import { itemSec } from './estimate';

type Measure = Exercise['measure'];
type Rounding = (steps: number) => number;

/** Below each amount, the step that reads as a round number. */
type Steps = readonly (readonly [below: number, step: number])[];

// prettier-ignore
const STEPS = {
  reps:      [[12, 1], [20, 2], [100, 5], [Infinity, 10]],
  sidedReps: [[24, 2], [40, 4], [Infinity, 10]],
  lane:      [[10, 2], [60, 5], [Infinity, 10]],
  track:     [[200, 10], [400, 25], [1500, 50], [Infinity, 100]],
  seconds:   [[60, 5], [180, 15], [600, 30], [Infinity, 60]],
} as const satisfies Record<string, Steps>;

/** Running and machines cover a metre in less than this; sleds, lunges and carries take longer. */
const TRACK_SEC_PER_METRE = 0.5;

function stepsOf(exercise: Exercise, measure: Measure): Steps {
  if (measure === 'durationSec') return STEPS.seconds;
  if (measure === 'reps') return exercise.perSide ? STEPS.sidedReps : STEPS.reps;
  return exercise.secPerUnit < TRACK_SEC_PER_METRE ? STEPS.track : STEPS.lane;
}

/** An amount that a coach would write down: never zero, and even for work done on each side. */
export function roundDose(
  exercise: Exercise,
  measure: Measure,
  amount: number,
  round: Rounding = Math.round,
): number {
  const step = stepsOf(exercise, measure).find(([below]) => amount < below)?.[1] ?? 1;
  const rounded = Math.max(1, round(amount / step)) * step;
  return measure === 'reps' ? Math.min(rounded, MAX_REPS) : rounded;
}

export function hasDose({ reps, distanceM, durationSec }: Item): boolean {
  return (reps ?? distanceM ?? durationSec) !== undefined;
}

/** The same item with more or less work. */
export function scaleDose(item: Item, factor: number, round: Rounding = Math.round): Item {
  const exercise = exerciseOf(item.exerciseId);
  const scaled = { ...item };
  for (const measure of ['reps', 'distanceM', 'durationSec'] as const) {
    const amount = item[measure];
    if (!amount) continue;
    const rounded = roundDose(exercise, measure, amount * factor, round);
    scaled[measure] = factor < 1 ? Math.min(amount, rounded) : rounded;
  }
  return scaled;
}

/** An item without a dose, given as much as takes this athlete about `sec`. */
export function withDoseForSec(item: Item, sec: number, trainee: Trainee): Item {
  const exercise = exerciseOf(item.exerciseId);
  const { measure } = exercise;
  const unitSec = itemSec({ ...item, [measure]: 1 }, trainee);
  return { ...item, [measure]: roundDose(exercise, measure, sec / unitSec) };
}

/** What is left of each minute is the rest that makes an EMOM repeatable. */
export const EMOM_WORK_SEC = 50;

/** The item, cut if need be so that this athlete finishes it with rest left in the minute. */
export function withinEmomMinute(item: Item, trainee: Trainee): Item {
  const sec = itemSec(item, trainee);
  return sec > EMOM_WORK_SEC ? scaleDose(item, EMOM_WORK_SEC / sec, Math.floor) : item;
}

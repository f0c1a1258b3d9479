import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { MAX_REPS } from '../model/limits';
import { type Item } from '../model/workout';
import { RACE_SLED_LANE_M } from '../race/stationPlan';
import { itemSec } from './estimate';

type Measure = Exercise['measure'];
type Lane = Pick<Trainee, 'sledLaneM'>;
type Rounding = (steps: number) => number;

/** Below each amount, the steps whose multiples a coach would write. */
type Steps = readonly (readonly [below: number, ...steps: number[]])[];

// prettier-ignore
const STEPS = {
  reps:      [[6, 1], [12, 2], [20, 4, 5], [100, 5], [Infinity, 10]],
  sidedReps: [[12, 2], [26, 4, 10], [Infinity, 10]],
  lane:      [[30, 5], [Infinity, 10, 25]],
  track:     [[100, 10], [200, 50], [Infinity, 100, 250]],
  seconds:   [[51, 5], [180, 15], [Infinity, 60]],
} as const satisfies Record<string, Steps>;

/** Running and machines cover a metre in less than this; lunges and carries take longer. */
const TRACK_SEC_PER_METRE = 0.5;

function toSteps(table: Steps, amount: number, round: Rounding): number {
  const steps = table.find((row) => amount < row[0])?.slice(1) ?? [];
  return steps.reduce((best, step) => {
    const rounded = Math.max(1, round(amount / step)) * step;
    return Math.abs(rounded - amount) < Math.abs(best - amount) ? rounded : best;
  }, Infinity);
}

export const roundSec = (sec: number, round: Rounding = Math.round): number =>
  toSteps(STEPS.seconds, sec, round);

/** Distances are whole metres, so a lane of 12.5 m goes there and back. */
function sledSteps({ sledLaneM = RACE_SLED_LANE_M }: Lane): Steps {
  return [[Infinity, Number.isInteger(sledLaneM) ? sledLaneM : 2 * sledLaneM]];
}

/** An amount that a coach would write down: never zero, and even for work done on each side. */
export function roundDose(
  exercise: Exercise,
  measure: Measure,
  amount: number,
  lane: Lane,
  round: Rounding = Math.round,
): number {
  if (measure === 'durationSec') return roundSec(amount, round);
  if (measure === 'reps')
    return Math.min(
      MAX_REPS,
      toSteps(exercise.perSide ? STEPS.sidedReps : STEPS.reps, amount, round),
    );
  if (exercise.equipment === 'sled') return Math.round(toSteps(sledSteps(lane), amount, round));
  return toSteps(
    exercise.secPerUnit < TRACK_SEC_PER_METRE ? STEPS.track : STEPS.lane,
    amount,
    round,
  );
}

export function hasDose({ reps, distanceM, durationSec }: Item): boolean {
  return (reps ?? distanceM ?? durationSec) !== undefined;
}

/** The same item with more or less work. */
export function scaleDose<T extends Item>(
  item: T,
  factor: number,
  lane: Lane = {},
  round: Rounding = Math.round,
): T {
  const exercise = exerciseOf(item.exerciseId);
  const scaled: T = { ...item };
  for (const measure of ['reps', 'distanceM', 'durationSec'] as const) {
    const amount = item[measure];
    if (!amount) continue;
    const rounded = roundDose(exercise, measure, amount * factor, lane, round);
    (scaled as Item)[measure] = factor < 1 ? Math.min(amount, rounded) : rounded;
  }
  // Its sets added up to the old amount.
  if (item.breaks && factor !== 1) delete scaled.breaks;
  return scaled;
}

/** An item without a dose, given as much as takes this athlete about `sec`. */
export function withDoseForSec(item: Item, sec: number, trainee: Trainee): Item {
  const exercise = exerciseOf(item.exerciseId);
  const { measure } = exercise;
  const unitSec = itemSec({ ...item, [measure]: 1 }, trainee);
  return { ...item, [measure]: roundDose(exercise, measure, sec / unitSec, trainee) };
}

/** What is left of each minute is the rest that makes an EMOM repeatable. */
export const EMOM_WORK_SEC = 50;
const EMOM_TIMED_SEC = 40;

/** The item, cut if need be so that this athlete finishes it with rest left in the minute. */
export function withinEmomMinute(item: Item, trainee: Trainee): Item {
  const sec = itemSec(item, trainee);
  if (sec <= EMOM_WORK_SEC) return item;
  const cut = scaleDose(item, EMOM_WORK_SEC / sec, trainee, Math.floor);
  if (itemSec(cut, trainee) <= EMOM_WORK_SEC) return cut;
  // Even the least amount, such as a sled's lane, takes too long.
  const { reps: _reps, distanceM: _distanceM, ...open } = item;
  return { ...open, durationSec: EMOM_TIMED_SEC };
}

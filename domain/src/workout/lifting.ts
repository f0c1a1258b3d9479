import { liftOf } from '../athlete/lifts';
import { nearestKg, weightsFor } from '../athlete/loads';
import { type Trainee } from '../athlete/trainee';
import { loadText } from '../athlete/units';
import { exerciseOf } from '../catalog/exercises';
import { type LiftOuting, loadForReps } from '../log/liftOutings';
import { type Exercise } from '../model/exercise';
import { type Item } from '../model/workout';
import { countOf } from '../text/words';
import { type Setting } from './setting';

/** A usual set ends with this many reps left. */
const USUAL_REPS_LEFT = 3;
/** Carries and holds have no reps, and count as a set of this many. */
const UNCOUNTED_REPS = 10;

export const sidesOf = ({ perSide }: Exercise): number => (perSide ? 2 : 1);

/** Epley's rule, turned round: the reps that a load allows. */
export const repsToFailure = (oneRepMaxKg: number, loadKg: number): number =>
  30 * (oneRepMaxKg / loadKg - 1);

/** This athlete's load for a set of `reps`, or for the exercise's usual set. Undefined for unloaded work. */
export function usualLoadKg(
  exercise: Exercise,
  trainee: Trainee,
  reps?: number,
): number | undefined {
  const lift = exercise.baseKg && liftOf(exercise, trainee);
  const setReps =
    exercise.measure === 'reps' ? (reps ?? exercise.dose) / sidesOf(exercise) : UNCOUNTED_REPS;
  return lift && loadForReps(lift.oneRepMaxKg, setReps, USUAL_REPS_LEFT);
}

/** Each is a share of the working load. The first is the empty bar. */
// prettier-ignore
const BARBELL_RAMP = [{ share: 0, reps: 8 }, { share: 0.5, reps: 5 }, { share: 0.7, reps: 3 }, { share: 0.85, reps: 2 }];
const HAND_WEIGHT_RAMP = [{ share: 0.6, reps: 5 }];
/** A smaller step is not worth a set. */
const LEAST_RAMP_STEP_KG = { barbell: 12, hand: 4 };
const FULL_BAR_KG = 20;

/** Rising sets up to a lift's working load, in the weights at hand. */
export function rampSetsFor(
  { exerciseId, loadKg: workKg = 0, anchor }: Item,
  setting: Setting,
): Item['rampSets'] {
  const exercise = exerciseOf(exerciseId);
  const isBar = exercise.equipment === 'barbell';
  const stepKg = LEAST_RAMP_STEP_KG[isBar ? 'barbell' : 'hand'];
  const weightsKg = weightsFor(exercise, setting);
  const sets: { loadKg: number; reps: number }[] = [];
  for (const { share, reps } of isBar ? BARBELL_RAMP : HAND_WEIGHT_RAMP) {
    const loadKg =
      nearestKg(Math.max(workKg * share, isBar ? FULL_BAR_KG : 0), weightsKg) ?? workKg;
    const isStep = loadKg - (sets.at(-1)?.loadKg ?? 0) >= stepKg;
    const leavesStep = workKg - loadKg >= (sets.length === 0 ? LEAST_RAMP_STEP_KG.hand : stepKg);
    if (isStep && leavesStep) sets.push({ loadKg, reps: reps * sidesOf(exercise) });
  }
  // A second lift finds the athlete already warm.
  return sets.length > 0 ? sets.slice(anchor ? 0 : -2) : undefined;
}

/** Loads that differ by less are one weight, rounded in two units. */
const SAME_KG = 0.3;

function causeOfRise(
  { repsLeft = 0, leastKg, plannedLoadKg = Infinity, reps }: LiftOuting,
  item: Item,
): string {
  if (leastKg > plannedLoadKg + SAME_KG) return 'you lifted more than planned last time';
  if (repsLeft >= USUAL_REPS_LEFT) return `you had ${repsLeft} reps left`;
  return (item.reps ?? reps) < reps ? 'heavier, for fewer reps' : 'the next step';
}

function causeOfFall(
  { missedReps, repsLeft = USUAL_REPS_LEFT, reps }: LiftOuting,
  item: Item,
): string {
  if (missedReps > 0) return `you missed ${countOf(missedReps, 'rep')} last time`;
  if (repsLeft <= 1) return 'last time was near your limit';
  return (item.reps ?? reps) > reps ? 'lighter, for more reps' : 'a lighter day';
}

/** Why a lift's load differs from the last time it was logged: "Up 2.5 kg: you had 3 reps left". */
export function loadReason(item: Item, trainee: Trainee): string | undefined {
  const last = liftOf(exerciseOf(item.exerciseId), trainee)?.last;
  if (!last || !item.loadKg) return undefined;
  const changeKg = item.loadKg - last.loadKg;
  const change = loadText(Math.abs(changeKg), trainee.units);
  if (changeKg > SAME_KG) return `Up ${change}: ${causeOfRise(last, item)}`;
  if (changeKg < -SAME_KG) return `Down ${change}: ${causeOfFall(last, item)}`;
  return (item.reps ?? 0) > last.reps ? 'The same weight, for more reps' : undefined;
}

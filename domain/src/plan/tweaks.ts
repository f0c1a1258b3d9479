import { kitOn, kitsOf } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { ownDivision } from '../catalog/raceStandards';
import { type Exercise } from '../model/exercise';
import { Refusal } from '../model/origin';
import { type PlanSession } from '../model/plan';
import { type Kit } from '../model/profile';
import { type Item, type WorkoutBody } from '../model/workout';
import { type Tweaks } from '../model/workoutSpec';
import { BARE_KITS, sessionKit } from '../program/fitSession';
import { easedText } from '../workout/easier';
import { mainBlocksOf } from '../workout/items';
import { swapOptions } from '../workout/swapOptions';
import { type DerivedPlan } from './derivePlan';
import { refitted, settingOf } from './layOutPlan';
import { exercisesIn } from './planChanges';
import { plannedMinOf } from './sessionStatus';

const contentsOf = ({ equipment, weightsKg }: Kit): string =>
  JSON.stringify([[...equipment].sort(), weightsKg]);

/** Where else the session could be done: the athlete's other kits, then the places that need none. */
export function otherPlaces(session: PlanSession, trainee: Trainee): Kit[] {
  const own = kitsOf(trainee);
  const planned = kitOn(trainee, session.scheduledDate);
  const bare = BARE_KITS.filter((kit) =>
    own.every((other) => contentsOf(other) !== contentsOf(kit)),
  );
  return [...own.filter((kit) => kit.id !== planned.id), ...bare];
}

const TIME_LIMITS_MIN = [10, 15, 20, 30, 40, 45, 60, 75];
const LIMITS_OFFERED = 5;
/** The first to give way when a long session has more than a row holds, so that the rest stay spread out. */
const SPARE_LIMITS_MIN = [10, 40, 15];
/** A limit that saves less than this is not worth a tap. */
const MIN_SAVED_MIN = 3;

/** Shorter lengths to offer for a session, shortest first. */
export function timeLimits(plan: DerivedPlan, session: PlanSession): number[] {
  const { maxMin, ...others } = session.tweaks ?? {};
  const uncut = { session: { ...session, tweaks: others }, workout: undefined };
  const fullMin = maxMin
    ? (refitted(uncut, settingOf(plan.enrollment, plan.inputs)).workout?.estDurationMin ?? 0)
    : plannedMinOf(plan, session);
  const possible = TIME_LIMITS_MIN.filter((min) => min <= fullMin - MIN_SAVED_MIN);
  const spare = SPARE_LIMITS_MIN.slice(0, Math.max(0, possible.length - LIMITS_OFFERED));
  const shorter = possible.filter((min) => !spare.includes(min));
  return maxMin && !shorter.includes(maxMin) ? [...shorter, maxMin].sort((a, b) => a - b) : shorter;
}

export interface SwapChoices {
  /** What the session held before any swap. */
  planned: Exercise;
  options: Exercise[];
}

export function swapChoices(plan: DerivedPlan, session: PlanSession, item: Item): SwapChoices {
  const { trainee } = plan.inputs;
  const earlier = session.tweaks?.swaps?.find(
    ({ toExerciseId }) => toExerciseId === item.exerciseId,
  );
  const planned = exerciseOf(item.replaces && earlier ? earlier.fromExerciseId : item.exerciseId);
  const workout = plan.workouts[session.workoutId];
  const main = workout ? mainBlocksOf(workout) : [];
  const inUse = new Set(main.flatMap((block) => block.items.map(({ exerciseId }) => exerciseId)));
  for (const { fromExerciseId } of session.tweaks?.swaps ?? []) inUse.add(fromExerciseId);
  inUse.delete(item.exerciseId);
  const division = ownDivision(plan.enrollment.division, trainee.sex);
  const setting = { trainee, kit: sessionKit(session, trainee), division };
  return { planned, options: swapOptions(item, planned, inUse, setting) };
}

/** What one more tap on an item's swap button gives: each option in turn, then the planned exercise again. */
export function nextSwap({ planned, options }: SwapChoices, item: Item): Exercise {
  const next = options[options.findIndex(({ id }) => id === item.exerciseId) + 1] ?? planned;
  if (next.id === item.exerciseId)
    throw new Refusal(`Nothing else in this kit can replace ${planned.name}.`);
  return next;
}

/** The tweak that puts `to` where `planned` was; with the two the same, it undoes that swap. */
export function swapTweak(session: PlanSession, planned: Exercise, to: Exercise): Tweaks {
  const swaps = (session.tweaks?.swaps ?? []).filter(
    ({ fromExerciseId }) => fromExerciseId !== planned.id,
  );
  if (to.id !== planned.id) swaps.push({ fromExerciseId: planned.id, toExerciseId: to.id });
  return { swaps: swaps.length > 0 ? swaps : undefined };
}

/** What a one-tap change did, from the workout before and after it. */
export function tweakText(before?: WorkoutBody, after?: WorkoutBody): string {
  if (!before || !after || JSON.stringify(before.blocks) === JSON.stringify(after.blocks))
    return 'That leaves this session as it was.';
  const [was, is] = [before.estDurationMin, after.estDurationMin];
  const length = was === is ? `${is} min` : `${is} min in place of ${was}`;
  if (exercisesIn(before) !== exercisesIn(after)) return `Other exercises: ${length}.`;
  return `${easedText(before, after) ?? 'New targets'}: ${length}.`;
}

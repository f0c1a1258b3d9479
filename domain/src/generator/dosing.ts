import { isPacedRun, secPerUnit } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import type { Exercise } from '../model/exercise';
import type { PaceZone } from '../model/vocabulary';
import type { Item } from '../model/workout';
import { EMOM_WORK_SEC } from '../workout/doses';
import { itemSec } from '../workout/estimate';
const isBarOrSled = ({ equipment }: { equipment?: string }): boolean =>
  equipment === 'barbell' || equipment === 'sled';
import { withPace } from '../workout/targets';
import { type Candidate, isPiece } from './pool';
import { type Effort, type Recipe } from './recipes/recipe';
import { rpeOf } from './recipes/recipes';
import { LEVEL_SCALE } from './request';

export interface Dosing {
  recipe: Recipe;
  effort: Effort;
  trainee: Trainee;
  /** Of the whole workout. */
  durationMin: number;
  pieceSec?: number;
  /** Set when the block's clock times every item. */
  workSec?: number;
}

/** Numbers that are easy to hold in the head when tired. */
const ROUND = {
  reps: [3, 4, 5, 6, 8, 9, 10, 12, 15, 18, 20, 25, 30, 35, 40, 50, 60, 75],
  sidedReps: [2, 4, 6, 8, 10, 12, 14, 16, 20, 24, 30, 40, 50, 60],
  lane: [10, 15, 20, 25, 30, 40, 50, 60, 80, 100, 120, 150, 200, 240],
  // Anything shorter is all setting off and stopping.
  run: [200, 300, 400, 500, 600, 800, 1000, 1200, 1500, 2000],
  erg: [150, 200, 250, 300, 400, 500, 600, 750, 1000, 1250, 1500, 2000],
  seconds: [15, 20, 30, 40, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 420, 480, 600, 720],
  sidedSeconds: [20, 30, 40, 50, 60, 80, 100],
};

/** An intermediate's set in an EMOM takes at most this, which leaves an advanced set some rest too. */
const EMOM_BASE_SEC = 40;
/** A set that is over sooner than this wastes its minute. */
const EMOM_MIN_SEC = 12;
const DEFAULT_PIECE_SEC = 60;
/** A heavy weight cuts a set, but not so far that it is over before it starts. */
const MIN_REPS_FACTOR = 0.7;
/** A step with fewer is not worth getting set for. */
const MIN_LADDER_REPS = 5;
/** Speed is gone after this many reps. */
const MAX_POWER_REPS = { barbell: 5, bothSides: 10, other: 8 };
/** Below this share of its usual load, a lift needs a slower tempo to be strength work. */
const LIGHT_LOAD_FIT = 0.75;
const TEMPO_NOTE = 'Light for you: lower slowly and drive up fast.';
const BAND_NOTE = 'Shorten the band until the last reps are hard.';
/** Up to this length, a workout has no time to build up to a heavy load before its first set. */
const BRIEF_WARM_UP_MIN = 15;
const RAMP_NOTE = 'The warm-up is short, so go lighter for the first set.';
const SIDES_NOTE = 'Change sides halfway.';
/** A mobility drill is a breather, however hard its block is. */
const MOBILITY_RPE = 3;
/** With more of a round than this on a fixed time, pacing hardly changes an AMRAP's score. */
const MAX_FIXED_SHARE = 0.5;

function nearest(amount: number, options: readonly number[]): number {
  return options.reduce((best, option) =>
    Math.abs(option - amount) < Math.abs(best - amount) ? option : best,
  );
}

function roundNumbersFor({ measure, perSide }: Exercise): number[] {
  if (measure === 'distanceM') return ROUND.lane;
  if (measure === 'reps') return perSide ? ROUND.sidedReps : ROUND.reps;
  return perSide ? ROUND.sidedSeconds : ROUND.seconds;
}

/** Runs and machines go by distance, as in the race, except when easy or against a clock. */
function withPiece(
  item: Item,
  exercise: Exercise,
  share: number,
  { recipe, effort, trainee, pieceSec = DEFAULT_PIECE_SEC }: Dosing,
): Item {
  const sec = pieceSec * share;
  if (exercise.measure !== 'distanceM' || effort === 'easy' || recipe.format === 'emom')
    return { ...item, durationSec: nearest(sec, ROUND.seconds) };
  const metres = nearest(
    sec / secPerUnit(exercise, trainee, item),
    isPacedRun(exercise) ? ROUND.run : ROUND.erg,
  );
  return { ...item, distanceM: metres };
}

/** Intervals rehearse race pace unless they name another. In other formats, harder is also faster. */
function zoneFor({ zone, kind }: Recipe, effort: Effort): PaceZone {
  if (effort === 'easy') return 'easy';
  return zone ?? (effort === 'hard' && kind !== 'intervals' ? 'threshold' : 'race');
}

/** In straight sets it is there for speed, not for strength. */
export const isForPower = ({ uses }: Exercise): boolean =>
  uses.includes('power') && !uses.includes('lift');

function maxPowerReps({ equipment, perSide }: Exercise): number {
  if (equipment === 'barbell') return MAX_POWER_REPS.barbell;
  return perSide ? MAX_POWER_REPS.bothSides : MAX_POWER_REPS.other;
}

function baseDose(exercise: Exercise, { format, kind }: Recipe): number {
  const { dose, secPerUnit: unitSec, measure, uses } = exercise;
  if (format === 'emom') return Math.min(dose, EMOM_BASE_SEC / unitSec);
  const isFast =
    kind === 'power' ? uses.includes('power') : kind === 'lift' && isForPower(exercise);
  return isFast && measure === 'reps' ? Math.min(dose, maxPowerReps(exercise)) : dose;
}

/** `share` is of the usual dose, for a ladder's steps. The level scales it once, and only then is it rounded. */
export function itemFor(candidate: Candidate, dosing: Dosing, share = 1): Item {
  const { exercise, group, loadFit } = candidate;
  const { recipe, effort, trainee, workSec } = dosing;
  const isLift = recipe.kind === 'lift' && exercise.uses.includes('lift');
  const isLight = effort === 'easy' && recipe.format !== 'straight';
  const load = isLift ? candidate.heavyLoad : isLight ? candidate.lightLoad : candidate.load;
  const item: Item = {
    exerciseId: exercise.id,
    rpe: group === 'mobility' ? MOBILITY_RPE : rpeOf(recipe, effort),
  };
  if (load) item.loadKg = load.loadKg;
  if (isLift && effort !== 'easy' && loadFit < LIGHT_LOAD_FIT && exercise.measure === 'reps')
    item.note = load ? TEMPO_NOTE : BAND_NOTE;
  if (isLift && isBarOrSled(exercise) && dosing.durationMin <= BRIEF_WARM_UP_MIN)
    item.note ??= RAMP_NOTE;
  if (workSec && exercise.grip === 'one_hand') item.note = SIDES_NOTE;

  if (isPiece(candidate)) {
    item.paceZone = zoneFor(recipe, effort);
    return withPace(workSec ? item : withPiece(item, exercise, share, dosing), trainee);
  }
  if (workSec) return item;
  // A beginner marches or skips more gently, not for less time, and needs no less mobility.
  const isTimedCardio = exercise.measure === 'durationSec' && exercise.pattern === 'cardio';
  const scale = Math.max(LEVEL_SCALE[trainee.level], isTimedCardio || group === 'mobility' ? 1 : 0);
  const amount =
    baseDose(exercise, recipe) * scale * share * Math.max(MIN_REPS_FACTOR, load?.repsFactor ?? 1);
  item[exercise.measure] = nearest(amount, roundNumbersFor(exercise));
  return item;
}

export function fitsMinute(item: Item, trainee: Trainee): boolean {
  const sec = itemSec(item, trainee);
  return EMOM_MIN_SEC <= sec && sec <= EMOM_WORK_SEC;
}

const doseOf = ({ reps, distanceM, durationSec }: Item): number | undefined =>
  reps ?? distanceM ?? durationSec;

const isEngine = ({ exerciseId }: Item): boolean => exerciseOf(exerciseId).uses.includes('engine');
const isFixedTime = ({ durationSec }: Item): boolean => durationSec !== undefined;

function timeShare(
  items: readonly Item[],
  counts: (item: Item) => boolean,
  trainee: Trainee,
): number {
  const secOf = (some: readonly Item[]): number =>
    some.reduce((sec, item) => sec + itemSec(item, trainee), 0);
  return secOf(items.filter(counts)) / secOf(items);
}

/** Undefined when the doses do not work in this format, such as a set that overruns its minute. */
export function itemsFor(cast: readonly Candidate[], dosing: Dosing): Item[] | undefined {
  const { recipe, effort, trainee } = dosing;
  const items = (recipe.ladder ?? [1]).flatMap((share) =>
    cast.map((candidate) => itemFor(candidate, dosing, share)),
  );
  if (recipe.format === 'emom' && !items.every((item) => fitsMinute(item, trainee)))
    return undefined;
  if (recipe.minEngineShare && timeShare(items, isEngine, trainee) < recipe.minEngineShare)
    return undefined;
  const isScored = recipe.format === 'amrap' && effort !== 'easy';
  if (isScored && timeShare(items, isFixedTime, trainee) > MAX_FIXED_SHARE) return undefined;
  if (recipe.ladder && items.some(({ reps = Infinity }) => reps < MIN_LADDER_REPS))
    return undefined;
  // Rounding can give two steps of a ladder the same dose.
  const hasFlatStep = items
    .slice(cast.length)
    .some((item, index) => doseOf(item) === doseOf(items[index] ?? item));
  return hasFlatStep ? undefined : items;
}

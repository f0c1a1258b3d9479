import { LEVEL_SCALE } from '../athlete/levels';
import { liftOf } from '../athlete/lifts';
import { LIGHT_SHARE } from '../athlete/loads';
import { loadForReps } from '../log/liftOutings';
import { type Exercise } from '../model/exercise';
import { type Item } from '../model/workout';
import { type ItemSpec } from '../model/workoutSpec';
import { roundDose } from '../workout/doses';
import { sidesOf } from '../workout/lifting';
import { idealItem, prescribe } from '../workout/prescribe';
import { type Setting } from '../workout/setting';
import { type BlockDesign } from './designs/design';
import { type GeneratorRequest } from './request';

/** What of a block decides its loads. */
export type Use = Pick<BlockDesign, 'format'>;

/** The intermediate base of a sled or sandbag, as a share of the Open load. The ball and the bells are the race's. */
const HEAVY_STATION_SHARE = 0.8;
/** In rested sets, an intermediate's stations go a little over race load, and nobody's go past `most`. A shorter workout has no time to warm up for that. */
const STATION_SETS_SHARE = { base: 1.1, most: 1.3, fromMin: 20 };
/** A beginner woman's share would round down to a 2 kg ball, which is no load. */
const LEAST_BALL_SHARE = 0.67;
const PRO_BALL_SHARE = 1.5;
const EASED_LOAD_SHARE = 0.8;
/** The shortest workouts have a two-minute warm-up, which is too little for full loads. */
const BRIEF_WARM_UP = { underMin: 15, loadShare: 0.85 };

/** The base of a hand weight is a load for tired reps. Rested sets take more, and most where two legs lift one weight. */
const OVER_BASE_LOAD = { least: 1.1, circuit: 1.25, oneWeight: 1.4 };
const HEAVY_CARRY_SHARE = { pair: 1.15, single: 1.35 };
/** Fewer reps are for heavy loads, which a beginner has not got to. */
const BEGINNER_LEAST_REPS = { both: 5, lunges: 12 };
const REPS_LEFT = { strength: 2, usual: 3 };
/** From 12 to 16 kg, or from the 4 kg ball to the 6. */
const NEXT_WEIGHT_UP = 4 / 3;
const NEXT_WEIGHT_AMOUNT = 0.75;
const NEARLY_RIGHT_SHARE = 0.88;
const LIGHT_AMOUNT = { reps: 1.25, beginnersSet: 1.65, carry: 2 };

export const isEngine = ({ uses }: Exercise): boolean => uses.includes('engine');

const isLift = ({ station, measure }: Exercise, { format }: Use): boolean =>
  format === 'straight' && !station && measure === 'reps';

/** A squat or hinge on two legs with one bell or dumbbell, which legs soon outgrow. */
export const isOnOneWeight = ({ pattern, grip, perSide, equipment, movement }: Exercise): boolean =>
  (pattern === 'squat' || movement === 'deadlift') &&
  grip === 'two_hands' &&
  !perSide &&
  (equipment === 'kettlebell' || equipment === 'dumbbell');

/** A station's load as a share of the race's. */
export function stationShare(
  { station, equipment }: Exercise,
  { format }: Use,
  { trainee }: Setting,
  { style, ease, durationMin }: GeneratorRequest,
): number {
  const scale = Math.max(
    LEVEL_SCALE[trainee.level],
    station === 'wall_ball' ? LEAST_BALL_SHARE : 0,
  );
  // The race's ball is light enough for any day.
  if (ease) return Math.min(1, scale) * (station === 'wall_ball' ? 1 : EASED_LOAD_SHARE);
  const isHeavy = format === 'straight' && durationMin >= STATION_SETS_SHARE.fromMin;
  if (isHeavy && station === 'wall_ball') return PRO_BALL_SHARE * Math.min(1, scale);
  if (isHeavy) return Math.min(STATION_SETS_SHARE.most, STATION_SETS_SHARE.base * scale);
  if (style === 'race' && format !== 'straight') return Math.min(1, scale);
  return scale * (equipment === 'sled' || equipment === 'sandbag' ? HEAVY_STATION_SHARE : 1);
}

/** The load that leaves two of an intermediate's `reps`, against that of the exercise's usual set. */
function liftShare(exercise: Exercise, reps: number, isKnown: boolean): number {
  const { dose, uses, pattern, equipment } = exercise;
  const sides = sidesOf(exercise);
  const share =
    loadForReps(1, reps / sides, REPS_LEFT.strength) /
    loadForReps(1, dose / sides, REPS_LEFT.usual);
  if (isKnown || equipment === 'barbell') return share;
  if (isOnOneWeight(exercise)) return Math.max(share, OVER_BASE_LOAD.oneWeight);
  const isTiredBase = uses.includes('circuit') && pattern !== 'push';
  return Math.max(share, OVER_BASE_LOAD[isTiredBase ? 'circuit' : 'least']);
}

/** A beginner goes as far as anyone with a lighter load, or at a slower pace. */
const scalesByLevel = (exercise: Exercise): boolean =>
  !isEngine(exercise) &&
  exercise.pattern !== 'carry' &&
  exercise.equipment !== 'sled' &&
  exercise.category !== 'run' &&
  exercise.movement !== 'walk';

/** A light weight is made up for with more work. A beginner's sets are short, so they have most room to grow. */
function moreForLight(
  { pattern, perSide }: Exercise,
  loadShare: number,
  isBeginnersSet: boolean,
): number {
  if (pattern === 'carry') return loadShare < LIGHT_SHARE ? LIGHT_AMOUNT.carry : 1;
  if (isBeginnersSet && loadShare < NEARLY_RIGHT_SHARE)
    return LIGHT_AMOUNT[perSide ? 'reps' : 'beginnersSet'];
  return loadShare < LIGHT_SHARE && !perSide && pattern !== 'lunge' ? LIGHT_AMOUNT.reps : 1;
}

/** One person's set of an exercise. */
export interface Work {
  item: Item;
  /** Its amount before rounding, for a variant to multiply. */
  amount: number;
  /** The load at hand as a share of the load wanted; 1 without a load. */
  loadShare: number;
}

/** An intermediate's `base` amount, for this athlete and kit. Undefined when every weight at hand is too heavy. */
export function workFor(
  exercise: Exercise,
  base: number,
  use: Use,
  setting: Setting,
  request: GeneratorRequest,
): Work | undefined {
  const { id: exerciseId, measure, baseKg, station, pattern } = exercise;
  const { trainee } = setting;
  const isKnown = !!baseKg && !!liftOf(exercise, trainee)?.known;
  const isSet = isLift(exercise, use);
  const isScaled = scalesByLevel(exercise) && !(isKnown && isSet);
  const scaled = base * (isScaled ? LEVEL_SCALE[trainee.level] : 1);
  const amount =
    trainee.level === 'beginner' && isSet
      ? Math.max(
          BEGINNER_LEAST_REPS[pattern === 'lunge' && exercise.perSide ? 'lunges' : 'both'],
          scaled,
        )
      : scaled;
  const spec: ItemSpec = { exerciseId, [measure]: roundDose(exercise, measure, amount, trainee) };
  if (!baseKg) return { item: spec, amount, loadShare: 1 };

  const isHeavyCarry = use.format === 'straight' && pattern === 'carry';
  const carryShare = isHeavyCarry
    ? HEAVY_CARRY_SHARE[exercise.grip === 'pair' ? 'pair' : 'single']
    : 1;
  const usualShare = isSet ? liftShare(exercise, base, isKnown) : carryShare;
  const warmShare = request.durationMin < BRIEF_WARM_UP.underMin ? BRIEF_WARM_UP.loadShare : 1;
  const share = station
    ? stationShare(exercise, use, setting, request)
    : request.ease
      ? EASED_LOAD_SHARE
      : usualShare * warmShare;
  const idealAt = (part: number): Item =>
    idealItem(
      { ...spec, [station ? 'raceLoadShare' : 'baseLoadShare']: part },
      use.format,
      setting,
    );
  const ideal = idealAt(share);
  // A beginner's sets are short already, so a guessed load may give way to the only weight there is.
  const isNew = trainee.level === 'beginner' && !isKnown;
  const mayGoUp =
    pattern !== 'push' && !request.ease && (isNew || !isSet || (pattern === 'lunge' && !isKnown));
  const exact = prescribe(ideal, use.format, setting);
  const shareOf = (item?: Item): number => (item?.loadKg ?? 0) / (ideal.loadKg ?? 1);
  // Hips and grip take a step up more easily than a step down.
  const wantsMore =
    isNew && (pattern === 'hinge' || pattern === 'carry') && shareOf(exact) < NEARLY_RIGHT_SHARE;
  const heavier =
    mayGoUp &&
    (!exact || wantsMore) &&
    prescribe(idealAt(share * NEXT_WEIGHT_UP), use.format, setting);
  const item = heavier || exact;
  if (!item) return undefined;
  const loadShare = shareOf(item);
  const cut = exact ? Math.min(1, (item[measure] ?? 1) / (spec[measure] ?? 1)) : NEXT_WEIGHT_AMOUNT;
  const times = moreForLight(exercise, loadShare, isNew && isSet) * (isNew ? 1 : cut);
  return { item, amount: amount * times, loadShare };
}

import { isPacedRun } from '../athlete/speeds';
import type { Exercise } from '../model/exercise';
import type { Kit } from '../model/profile';
import { type EquipmentId } from '../model/vocabulary';
import { type Candidate, groupOf } from './pool';
import { type Role, ROLES } from './roles';
import { type Casting } from './slotNeeds';
import { isItself, wishWeight } from './wishes';

/** Multipliers of an exercise's chance of being chosen. */
const ODDS = {
  kit: 4,
  firstKit: 5,
  narrowKit: 0.7,
  kitInBlock: 2.5,
  weightInBlock: 2,
  kitInWorkout: 1.5,
  loadedLift: 8,
  barbellInIntervals: 0.15,
  bigLift: 2.5,
  lightLift: 0.15,
  bagBesideIron: 0.25,
  wishedEngine: 25,
  rowAsStation: 0.3,
  barbellFirst: 6,
  machinePower: 0.2,
  raceStation: 2.5,
  loadedStation: 4,
  bridgeAsLeadLift: 0.02,
  floorStation: 1.5,
  runningInRaceRounds: 3,
  outgrown: 0.02,
  tooGentle: 0.2,
  easyWhenHard: 0.4,
  tooSedate: 0.1,
  sameExercise: 0.01,
  sameEngine: 0.4,
  sameMovement: 0.15,
  samePattern: 0.6,
};

const BIG_LIFTS = ['squat', 'deadlift'];
/** Below this share of its usual load, a lift is no better than a hard bodyweight version. */
const MIN_LIFT_LOAD_FIT = 0.6;

const IRON: readonly EquipmentId[] = ['barbell', 'dumbbell', 'kettlebell'];

function liftOdds(
  { exercise: { equipment, movement }, load, loadFit }: Candidate,
  kit: Kit,
): number {
  if (!load) return equipment === 'pull_up_bar' ? ODDS.loadedLift : 1;
  if (loadFit < MIN_LIFT_LOAD_FIT) return ODDS.lightLift;
  if (equipment === 'barbell' && BIG_LIFTS.includes(movement))
    return ODDS.loadedLift * ODDS.bigLift;
  // A sandbag's loads are made for carrying far, so it is the lighter choice.
  if (equipment === 'sandbag' && kit.equipment.some((id) => IRON.includes(id)))
    return ODDS.loadedLift * ODDS.bagBesideIron;
  return ODDS.loadedLift;
}

function kitOdds(
  candidate: Candidate,
  role: Role,
  { tally, blockCount, recipe, request }: Casting,
): number {
  const { exercise, group, load, loadFit } = candidate;
  const { equipment, station, movement } = exercise;
  if (!equipment) return station ? ODDS.floorStation : 1;
  let odds = ODDS.kit * (loadFit * (load?.repsFactor ?? 1)) ** 2;
  // A sled or a machine is only an exercise or two. Favoured as a station, it would make every one-block workout alike.
  if (blockCount === 1 && (equipment === 'sled' || (group === 'engine' && role === 'station')))
    return odds * ODDS.narrowKit;
  // One turn on a run or machine that was asked for is too little.
  if (group === 'engine' && request.stations?.some((part) => isItself(exercise, part)))
    odds *= ODDS.wishedEngine;
  if (tally.equipment.includes(equipment)) odds *= ODDS.kitInWorkout;
  if (station || isPacedRun(exercise)) odds *= ODDS.raceStation;
  if (station && load && ROLES[role].use === undefined && blockCount > 1)
    odds *= ODDS.loadedStation;
  if (role === 'run' && isPacedRun(exercise)) odds *= ODDS.runningInRaceRounds;
  if (role === 'power' && group === 'burst') odds *= ODDS.machinePower;
  if (ROLES[role].use === 'lift') odds *= liftOdds(candidate, request.kit);
  if (equipment === 'barbell' && recipe.kind === 'intervals' && request.kit.equipment.length > 1)
    odds *= ODDS.barbellInIntervals;
  if (role === 'station' && movement === 'row') odds *= ODDS.rowAsStation;
  return odds;
}

function freshnessOdds({ exercise, group }: Candidate, { tally }: Casting): number {
  let odds = 1;
  for (const used of tally.exercises) {
    if (used.id === exercise.id) odds *= group === 'engine' ? ODDS.sameEngine : ODDS.sameExercise;
    else if (used.movement === exercise.movement) odds *= ODDS.sameMovement;
    else if (used.pattern === exercise.pattern && group !== 'engine') odds *= ODDS.samePattern;
  }
  return odds;
}

function effortOdds({ exercise }: Candidate, { request, recipe, effort }: Casting): number {
  const { gentle, pattern, quiet, equipment, uses } = exercise;
  const isTrained = request.trainee.level !== 'beginner';
  const isOutgrown = gentle && isTrained;
  if (effort === 'easy' && recipe.kind !== 'lift')
    return isOutgrown && quiet && pattern === 'cardio' ? ODDS.tooSedate : 1;
  let odds = isOutgrown ? ODDS.outgrown : 1;
  if (isTrained && effort === 'hard' && !equipment && uses.includes('easy'))
    odds *= ODDS.easyWhenHard;
  if (gentle && pattern === 'cardio' && effort === 'hard') odds *= ODDS.tooGentle;
  return odds;
}

/** The part of an exercise's chance that does not depend on the rest of its block. */
export function oddsInRole(candidate: Candidate, role: Role, casting: Casting): number {
  return (
    kitOdds(candidate, role, casting) *
    freshnessOdds(candidate, casting) *
    effortOdds(candidate, casting)
  );
}

const isLegLift = (exercise: Exercise): boolean =>
  exercise.uses[0] === 'lift' && ['legs', 'hinge'].includes(groupOf(exercise));

const hasLiftedLegs = ({ exercises }: Casting['tally'], cast: readonly Candidate[]): boolean =>
  exercises.some(isLegLift) || cast.some(({ exercise }) => isLegLift(exercise));

/** The part that does. */
export function oddsBeside(
  { exercise, heavyLoad }: Candidate,
  cast: readonly Candidate[],
  { tally, recipe, wishes, blockCount }: Casting,
): number {
  const { equipment } = exercise;
  let odds = wishWeight(exercise, wishes, cast);
  if (exercise.movement === 'bridge' && recipe.kind === 'lift' && !hasLiftedLegs(tally, cast))
    odds *= ODDS.bridgeAsLeadLift;
  if (!equipment) return odds;
  if (cast.some((other) => other.exercise.equipment === equipment)) odds *= ODDS.kitInBlock;
  else if (
    blockCount > 1 &&
    tally.equipment.length === 0 &&
    !cast.some((other) => other.exercise.equipment)
  )
    odds *= ODDS.firstKit;
  if (
    recipe.format === 'straight' &&
    cast.some(
      (other) =>
        other.exercise.equipment === equipment && other.heavyLoad?.loadKg === heavyLoad?.loadKg,
    )
  )
    odds *= ODDS.weightInBlock;
  if (equipment === 'barbell' && recipe.kind === 'lift' && cast.length === 0)
    odds *= ODDS.barbellFirst;
  return odds;
}

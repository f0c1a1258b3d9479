import { isPacedRun } from '../athlete/speeds';
import type { Exercise } from '../model/exercise';
import { type Candidate } from './pool';
import { type Role, ROLES } from './roles';
import { type Casting } from './slotNeeds';
import { wishWeight } from './wishes';

/** Multipliers of an exercise's chance of being chosen. */
const ODDS = {
  kit: 4,
  firstKit: 5,
  narrowKit: 0.7,
  kitInBlock: 2.5,
  kitInWorkout: 1.5,
  loadedLift: 8,
  barbellInIntervals: 0.15,
  bigLift: 2.5,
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

function kitOdds(
  { exercise, group, load, loadFit }: Candidate,
  role: Role,
  { tally, blockCount, recipe, request }: Casting,
): number {
  const { equipment, station, movement } = exercise;
  if (!equipment) return station ? ODDS.floorStation : 1;
  let odds = ODDS.kit * (loadFit * (load?.repsFactor ?? 1)) ** 2;
  // A sled or a machine is only an exercise or two. Favoured as a station, it would make every one-block workout alike.
  if (blockCount === 1 && (equipment === 'sled' || (group === 'engine' && role === 'station')))
    return odds * ODDS.narrowKit;
  if (tally.equipment.includes(equipment)) odds *= ODDS.kitInWorkout;
  if (station || isPacedRun(exercise)) odds *= ODDS.raceStation;
  if (station && load && ROLES[role].use === undefined && blockCount > 1)
    odds *= ODDS.loadedStation;
  if (role === 'run' && isPacedRun(exercise)) odds *= ODDS.runningInRaceRounds;
  if (role === 'power' && group === 'burst') odds *= ODDS.machinePower;
  const isLoaded = load ? loadFit >= MIN_LIFT_LOAD_FIT : equipment === 'pull_up_bar';
  if (isLoaded && ROLES[role].use === 'lift') odds *= ODDS.loadedLift;
  if (equipment === 'barbell' && recipe.kind === 'intervals' && request.kit.equipment.length > 1)
    odds *= ODDS.barbellInIntervals;
  if (equipment === 'barbell' && BIG_LIFTS.includes(movement)) odds *= ODDS.bigLift;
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

const isMainLift = ({ uses }: Exercise): boolean =>
  uses.includes('lift') && !uses.includes('accessory');

function effortOdds({ exercise }: Candidate, { request, recipe, effort, tally }: Casting): number {
  const { gentle, movement, pattern, quiet, equipment, uses } = exercise;
  const isTrained = request.trainee.level !== 'beginner';
  const isOutgrown = gentle && isTrained;
  if (effort === 'easy' && recipe.kind !== 'lift')
    return isOutgrown && quiet && pattern === 'cardio' ? ODDS.tooSedate : 1;
  let odds = isOutgrown ? ODDS.outgrown : 1;
  if (movement === 'bridge' && recipe.kind === 'lift' && !tally.exercises.some(isMainLift))
    odds *= ODDS.bridgeAsLeadLift;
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

/** The part that does. */
export function oddsBeside(
  { exercise }: Candidate,
  cast: readonly Candidate[],
  { tally, recipe, wishes, blockCount }: Casting,
): number {
  const { equipment } = exercise;
  let odds = wishWeight(exercise, wishes, cast);
  if (!equipment) return odds;
  if (cast.some((other) => other.exercise.equipment === equipment)) odds *= ODDS.kitInBlock;
  else if (
    blockCount > 1 &&
    tally.equipment.length === 0 &&
    !cast.some((other) => other.exercise.equipment)
  )
    odds *= ODDS.firstKit;
  if (equipment === 'barbell' && recipe.kind === 'lift' && cast.length === 0)
    odds *= ODDS.barbellFirst;
  return odds;
}

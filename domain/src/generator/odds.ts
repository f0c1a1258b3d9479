import { isPacedRun } from '../athlete/speeds';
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
  loadedLift: 5,
  barbellFirst: 6,
  machinePower: 0.2,
  raceStation: 2.5,
  loadedStation: 4,
  bridgeAsLeadLift: 0.1,
  floorStation: 1.5,
  runningInRaceRounds: 3,
  outgrown: 0.02,
  tooGentle: 0.2,
  tooRestful: 0.04,
  sameExercise: 0.01,
  sameEngine: 0.4,
  sameMovement: 0.3,
  samePattern: 0.6,
};

/** Good support work, but it lets the heart rate drop in a block that is meant to raise it. */
const RESTFUL_MOVEMENTS = ['bridge', 'dead_bug', 'extension', 'prone', 'walk', 'wall_sit'];

function kitOdds(
  { exercise, group, load, loadFit }: Candidate,
  role: Role,
  { tally, blockCount }: Casting,
): number {
  const { equipment, station } = exercise;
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
  if (load && ROLES[role].use === 'lift') odds *= ODDS.loadedLift;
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

function effortOdds({ exercise }: Candidate, { request, recipe, effort, tally }: Casting): number {
  if (effort === 'easy' && recipe.kind !== 'lift') return 1;
  const { gentle, movement, pattern } = exercise;
  let odds = 1;
  if (gentle && request.trainee.level !== 'beginner' && recipe.kind !== 'support')
    odds *= ODDS.outgrown;
  if (movement === 'bridge' && recipe.kind === 'lift' && tally.titles.length === 0)
    odds *= ODDS.bridgeAsLeadLift;
  if (gentle && pattern === 'cardio' && effort === 'hard') odds *= ODDS.tooGentle;
  if (recipe.format !== 'straight' && RESTFUL_MOVEMENTS.includes(movement)) odds *= ODDS.tooRestful;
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

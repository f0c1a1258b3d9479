import { isPacedRun } from '../athlete/speeds';
import type { Exercise } from '../model/exercise';
import { type RacePart } from '../model/vocabulary';
import { fitsBeside, fitsRecipe } from './pairing';
import { type Candidate, type Group, groupOf } from './pool';
import { pickWeighted, type Random } from './random';
import { type Effort, type Recipe } from './recipes/recipe';
import { type GeneratorRequest } from './request';
import { isRaceLike, type Role, ROLES } from './roles';
import { type Tally } from './tally';
import { capUsed } from './volume';
import { wishWeight } from './wishes';

/** Everything that bears on choosing the exercises of one block. */
export interface Casting {
  request: GeneratorRequest;
  pool: readonly Candidate[];
  recipe: Recipe;
  effort: Effort;
  tally: Tally;
  /** The parts of the race that were asked for and are still missing. */
  wishes: readonly RacePart[];
  /** The exercises just before and after this block. */
  before?: Exercise;
  after?: Exercise;
  /** In the second half of the workout, when the athlete is too tired for skill or heavy work. */
  late: boolean;
}

/** A movement this close to its cap cannot fill another block. */
const NEARLY_CAPPED = 0.75;

/** Multipliers of an exercise's chance. */
const ODDS = {
  kit: 4,
  firstKit: 5,
  kitInBlock: 2.5,
  kitInWorkout: 1.5,
  loadedLift: 5,
  barbellFirst: 2.5,
  raceStation: 2.5,
  running: 3,
  outgrown: 0.04,
  tooRestful: 0.08,
  sameExercise: 0.01,
  sameEngine: 0.4,
  sameMovement: 0.3,
  sameGroup: 0.6,
};

/** Good support work, but it lets the heart rate drop in a block that is meant to raise it. */
const RESTFUL_MOVEMENTS = ['bridge', 'dead_bug', 'extension', 'prone', 'walk'];

const isDemanding = ({ equipment, minLevel, uses }: Exercise): boolean =>
  equipment === 'barbell' ||
  equipment === 'sled' ||
  minLevel === 'advanced' ||
  (uses.includes('power') && minLevel !== 'beginner');

/** Two pieces of kit for a short workout, and one more for each further quarter of an hour. */
const maxEquipment = (durationMin: number): number => 2 + Math.floor(durationMin / 15);

function kitOdds(
  { exercise, loadFit }: Candidate,
  role: Role,
  cast: readonly Candidate[],
  { tally, recipe }: Casting,
): number {
  const { equipment, station, baseKg } = exercise;
  if (!equipment) return station ? ODDS.raceStation : 1;
  let odds = ODDS.kit * loadFit ** 2;
  if (cast.some((other) => other.exercise.equipment === equipment)) odds *= ODDS.kitInBlock;
  else if (tally.equipment.includes(equipment)) odds *= ODDS.kitInWorkout;
  if (tally.equipment.length === 0 && !cast.some((other) => other.exercise.equipment))
    odds *= ODDS.firstKit;
  if (station) odds *= ODDS.raceStation;
  if (isPacedRun(exercise)) odds *= ODDS.raceStation * (role === 'run' ? ODDS.running : 1);
  if (baseKg && ROLES[role].use === 'lift') odds *= ODDS.loadedLift;
  if (equipment === 'barbell' && recipe.kind === 'lift' && cast.length === 0)
    odds *= ODDS.barbellFirst;
  return odds;
}

function freshnessOdds({ exercise, group }: Candidate, { tally }: Casting): number {
  let odds = 1;
  for (const used of tally.exercises) {
    if (used.id === exercise.id) odds *= group === 'engine' ? ODDS.sameEngine : ODDS.sameExercise;
    else if (used.movement === exercise.movement) odds *= ODDS.sameMovement;
    else if (used.pattern === exercise.pattern && group !== 'engine') odds *= ODDS.sameGroup;
  }
  return odds;
}

function effortOdds({ exercise }: Candidate, { request, recipe, effort }: Casting): number {
  if (effort === 'easy' && recipe.kind !== 'lift') return 1;
  const outgrown =
    exercise.gentle && request.trainee.level !== 'beginner' && recipe.kind !== 'support';
  const tooRestful = recipe.format !== 'straight' && RESTFUL_MOVEMENTS.includes(exercise.movement);
  return (outgrown ? ODDS.outgrown : 1) * (tooRestful ? ODDS.tooRestful : 1);
}

function canPlay({ exercise }: Candidate, role: Role, casting: Casting): boolean {
  const { use = casting.effort === 'easy' ? 'easy' : 'circuit', raceLike } = ROLES[role];
  return (
    exercise.uses.includes(use) &&
    (!raceLike || isRaceLike(exercise)) &&
    fitsRecipe(exercise, casting.recipe) &&
    !(casting.late && casting.recipe.kind !== 'lift' && isDemanding(exercise)) &&
    capUsed(exercise, casting.tally.volume) < NEARLY_CAPPED
  );
}

function withinKitLimit(
  { exercise: { equipment } }: Candidate,
  cast: readonly Candidate[],
  { tally, request }: Casting,
): boolean {
  if (!equipment || tally.equipment.includes(equipment)) return true;
  const inUse = new Set([
    ...tally.equipment,
    ...cast.flatMap((other) => other.exercise.equipment ?? []),
    equipment,
  ]);
  return inUse.size <= maxEquipment(request.durationMin);
}

function ofLeastUsedGroup(
  options: Candidate[],
  cast: readonly Candidate[],
  { tally }: Casting,
): Candidate[] {
  const usedGroups = [
    ...tally.exercises.filter(({ uses }) => uses.includes('lift')).map(groupOf),
    ...cast.map(({ group }) => group),
  ];
  const timesUsed = (group: Group): number => usedGroups.filter((used) => used === group).length;
  const least = Math.min(...options.map(({ group }) => timesUsed(group)));
  return options.filter(({ group }) => timesUsed(group) === least);
}

function optionsFor(
  role: Role,
  cast: readonly Candidate[],
  isLast: boolean,
  casting: Casting,
): Candidate[] {
  const { tiers, balanced } = ROLES[role];
  const previous = cast.at(-1)?.exercise ?? casting.before;
  // The last exercise is followed by the first of the next round, and in the end by the next block.
  const neighbours = isLast ? [previous, cast[0]?.exercise, casting.after] : [previous];
  for (const groups of tiers) {
    const options = casting.pool.filter(
      (candidate) =>
        groups.includes(candidate.group) &&
        canPlay(candidate, role, casting) &&
        fitsBeside(candidate, cast, neighbours, casting.recipe) &&
        withinKitLimit(candidate, cast, casting),
    );
    if (options.length > 0) return balanced ? ofLeastUsedGroup(options, cast, casting) : options;
  }
  return [];
}

/** Chooses an exercise for each role. A role that nothing fits is left out, while two exercises remain. */
export function castLineUp(
  roles: readonly Role[],
  casting: Casting,
  random: Random,
): Candidate[] | undefined {
  const cast: Candidate[] = [];
  for (const [index, role] of roles.entries()) {
    const chosen = pickWeighted(
      optionsFor(role, cast, index === roles.length - 1, casting),
      (candidate) =>
        kitOdds(candidate, role, cast, casting) *
        freshnessOdds(candidate, casting) *
        effortOdds(candidate, casting) *
        wishWeight(candidate.exercise, casting.wishes, cast),
      random,
    );
    if (chosen) cast.push(chosen);
    else if (ROLES[role].essential) return undefined;
  }
  return cast.length >= Math.min(roles.length, 2) ? cast : undefined;
}

import { isPacedRun } from '../athlete/speeds';
import { exerciseOf, EXERCISES } from '../catalog/exercises';
import type { Exercise } from '../model/exercise';
import { type RacePart } from '../model/vocabulary';
import { RACE_PART_LABELS } from '../text/labels';
import { listOf } from '../text/words';
import { standInsFor } from '../workout/standIns';
import { type Candidate, type Group, groupOf, isAllowed } from './pool';
import { type BlockKind, type Effort } from './recipes/recipe';
import { type GeneratorRequest } from './request';

/** Multipliers of an exercise's chance: the station itself, its usual stand-in, work aimed at it, and work that also helps it. */
const WISH_ODDS = { itself: 1000, standIn: 200, aimed: 30, helps: 10 };

/** Below this a strength workout has no room for a conditioning block. */
const STRENGTH_FINISHER_FROM_MIN = 25;
/** From this length an endurance workout runs if it can, since half the race is running. */
const ALWAYS_RUN_FROM_MIN = 25;

export const isItself = (exercise: Exercise, part: RacePart): boolean =>
  part === 'run' ? isPacedRun(exercise) : exercise.station === part;

/** The work that can stand in for each part. A floor press helps the sled push a little, but is no stand-in for it. */
// prettier-ignore
const STAND_IN_GROUPS: Record<RacePart, readonly Group[]> = {
  run:               ['engine', 'walk', 'burst', 'legs', 'hinge'],
  ski:               ['engine', 'burst', 'pull', 'hinge'],
  sled_push:         ['burst', 'legs'],
  sled_pull:         ['pull', 'hinge', 'legs'],
  burpee_broad_jump: ['burst', 'legs', 'hinge', 'push'],
  row:               ['engine', 'burst', 'pull', 'hinge'],
  farmers_carry:     ['carry', 'core'],
  sandbag_lunge:     ['legs'],
  wall_ball:         ['legs', 'push'],
};

const isSimilarWork = (exercise: Exercise, part: RacePart): boolean =>
  exercise.serves.includes(part) && STAND_IN_GROUPS[part].includes(groupOf(exercise));

const standInIds = new Map<RacePart, Set<string>>();

/** The stand-ins that plans use, up to the first without kit, less those that only fill out another's time. */
function usualStandInIds(part: RacePart): Set<string> {
  const standIns = standInsFor(exerciseOf(part), false, 0).map((ids) => ids.map(exerciseOf));
  const firstWithoutKit = standIns.findIndex(([lead]) => !lead?.equipment);
  return new Set(
    standIns
      .slice(0, firstWithoutKit + 1)
      .flat()
      .filter((exercise) => isSimilarWork(exercise, part) || exercise.uses.includes('engine'))
      .map(({ id }) => id),
  );
}

function isUsualStandIn({ id }: Exercise, part: RacePart): boolean {
  const ids = standInIds.get(part) ?? usualStandInIds(part);
  standInIds.set(part, ids);
  return ids.has(id);
}

export const trains = (exercise: Exercise, part: RacePart): boolean =>
  isSimilarWork(exercise, part) || isUsualStandIn(exercise, part);

function nearnessTo(part: RacePart, exercise: Exercise): keyof typeof WISH_ODDS {
  if (isUsualStandIn(exercise, part)) return 'standIn';
  return exercise.serves[0] === part ? 'aimed' : 'helps';
}

export function wishWeight(
  exercise: Exercise,
  wishes: readonly RacePart[],
  cast: readonly Candidate[],
): number {
  let odds = 1;
  for (const part of wishes) {
    if (!trains(exercise, part) || cast.some((other) => isItself(other.exercise, part))) continue;
    if (isItself(exercise, part)) return WISH_ODDS.itself;
    if (cast.some((other) => trains(other.exercise, part))) continue;
    odds = Math.max(odds, WISH_ODDS[nearnessTo(part, exercise)]);
  }
  return odds;
}

export function suitsKind({ uses }: Exercise, kind: BlockKind, effort: Effort): boolean {
  if (kind === 'power') return uses.includes('power');
  if (kind === 'support') return uses.includes('accessory');
  if (kind === 'lift')
    return uses.some((use) => use === 'lift' || use === 'power' || use === 'accessory');
  return uses.includes(effort === 'easy' ? 'easy' : 'circuit');
}

function suitsFocus(exercise: Exercise, { focus, durationMin }: GeneratorRequest): boolean {
  const hasConditioning = focus !== 'strength' || durationMin >= STRENGTH_FINISHER_FROM_MIN;
  return (
    (focus === 'strength' && suitsKind(exercise, 'lift', 'hard')) ||
    (hasConditioning && suitsKind(exercise, 'mixed', 'hard'))
  );
}

/** What would grant a wish: the station itself, else one of its usual stand-ins, else anything that trains it. */
function granterOf(
  part: RacePart,
  { focus }: GeneratorRequest,
  pool: readonly Candidate[],
): (exercise: Exercise) => boolean {
  const use = focus === 'strength' ? 'lift' : 'circuit';
  const bestFirst = [
    (exercise: Exercise) => isItself(exercise, part),
    (exercise: Exercise) => isUsualStandIn(exercise, part),
  ];
  return (
    bestFirst.find((grants) =>
      pool.some(({ exercise }) => exercise.uses.includes(use) && grants(exercise)),
    ) ?? ((exercise) => trains(exercise, part))
  );
}

/** The parts asked for that `exercises` do not yet train as well as this kit allows. */
export function openWishes(
  exercises: readonly Exercise[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): RacePart[] {
  return (request.stations ?? []).filter((part) => {
    const grants = granterOf(part, request, pool);
    return !exercises.some((exercise) => isItself(exercise, part) || grants(exercise));
  });
}

function leavesKitIdle(
  exercises: readonly Exercise[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): boolean {
  if (!exercises.some(({ equipment }) => equipment))
    return pool.some(({ exercise }) => exercise.equipment && suitsFocus(exercise, request));
  if (request.focus !== 'endurance') return false;
  const engines = pool.filter(({ group }) => group === 'engine').map(({ exercise }) => exercise);
  const wanted =
    request.durationMin >= ALWAYS_RUN_FROM_MIN && engines.some(isPacedRun)
      ? engines.filter(isPacedRun)
      : engines;
  return wanted.length > 0 && !exercises.some((exercise) => wanted.includes(exercise));
}

/** 0 for a workout that grants every wish. Using the kit outranks the stations asked for. */
export function shortfall(
  exercises: readonly Exercise[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): number {
  const wishCount = request.stations?.length ?? 0;
  const open = openWishes(exercises, request, pool);
  const halfMet = open.filter((part) => exercises.some((exercise) => trains(exercise, part)));
  return (
    open.length - halfMet.length / 2 + (leavesKitIdle(exercises, request, pool) ? wishCount + 1 : 0)
  );
}

function whyKitIsIdle(request: GeneratorRequest, pool: readonly Candidate[]): string {
  if (pool.some(({ exercise }) => exercise.equipment))
    return `Your kit does not suit this ${request.focus} workout`;
  return EXERCISES.some((exercise) => exercise.baseKg && isAllowed(exercise, request))
    ? 'Your weights are too heavy for this level'
    : 'Today’s limits rule out your kit';
}

const namesOf = (exercises: readonly Exercise[]): string =>
  listOf(exercises.slice(0, 2).map(({ name }) => name));

/** What gave way, in the athlete's words. */
export function wishNotices(
  exercises: readonly Exercise[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): string[] {
  const notices: string[] = [];
  if (request.kit.equipment.length > 0 && !exercises.some(({ equipment }) => equipment))
    notices.push(`${whyKitIsIdle(request, pool)}, so this is bodyweight only.`);
  const missing: string[] = [];
  for (const part of request.stations ?? []) {
    if (exercises.some((exercise) => isItself(exercise, part))) continue;
    const helpers = [...new Set(exercises)].filter((exercise) => trains(exercise, part));
    const standIns = helpers.filter((exercise) => isUsualStandIn(exercise, part));
    const label = RACE_PART_LABELS[part];
    if (standIns.length > 0) notices.push(`In place of ${label}: ${namesOf(standIns)}.`);
    else if (helpers.length > 0) notices.push(`To help with ${label}: ${namesOf(helpers)}.`);
    else missing.push(label);
  }
  if (missing.length > 0)
    notices.push(`Nothing for ${listOf(missing)} fits this length, kit and limits.`);
  return notices;
}

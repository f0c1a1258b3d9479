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

export const trains = (exercise: Exercise, part: RacePart): boolean =>
  exercise.serves.includes(part) && STAND_IN_GROUPS[part].includes(groupOf(exercise));

function nearnessTo(part: RacePart, { id, serves }: Exercise): keyof typeof WISH_ODDS {
  if (standInsFor(exerciseOf(part), false, 0).some((ids) => ids.includes(id))) return 'standIn';
  return serves[0] === part ? 'aimed' : 'helps';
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

/** The parts asked for that `exercises` do not train. A stand-in counts only where the station itself cannot be done. */
export function openWishes(
  exercises: readonly Exercise[],
  request: GeneratorRequest,
  pool: readonly Candidate[],
): RacePart[] {
  return (request.stations ?? []).filter((part) => {
    const canDoItself = pool.some(
      ({ exercise }) =>
        isItself(exercise, part) &&
        (request.focus !== 'strength' || exercise.uses.includes('lift')),
    );
    return !exercises.some((exercise) =>
      canDoItself ? isItself(exercise, part) : trains(exercise, part),
    );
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
  return (
    openWishes(exercises, request, pool).length +
    (leavesKitIdle(exercises, request, pool) ? wishCount + 1 : 0)
  );
}

function whyKitIsIdle(request: GeneratorRequest, pool: readonly Candidate[]): string {
  if (pool.some(({ exercise }) => exercise.equipment))
    return `Your kit does not suit this ${request.focus} workout`;
  return EXERCISES.some((exercise) => exercise.baseKg && isAllowed(exercise, request))
    ? 'Your weights are too heavy for this level'
    : 'Today’s limits rule out your kit';
}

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
    const helpers = new Set(
      exercises
        .filter((exercise) => trains(exercise, part))
        .sort((a, b) => WISH_ODDS[nearnessTo(part, b)] - WISH_ODDS[nearnessTo(part, a)])
        .map(({ name }) => name),
    );
    if (helpers.size === 0) missing.push(RACE_PART_LABELS[part]);
    else
      notices.push(`In place of ${RACE_PART_LABELS[part]}: ${listOf([...helpers].slice(0, 2))}.`);
  }
  if (missing.length > 0)
    notices.push(`Nothing for ${listOf(missing)} fits this length, kit and limits.`);
  return notices;
}

import type { Exercise, Use } from '../model/exercise';
import { type Level } from '../model/vocabulary';
import { type Candidate, inGroup } from './pool';
import { type Effort, type Recipe } from './recipes/recipe';
import { type GeneratorRequest } from './request';

/** Where an exercise would go. */
export interface Post {
  request: GeneratorRequest;
  pool: readonly Candidate[];
  recipe: Recipe;
  effort: Effort;
}

/** The chance of a makeshift, where one is allowed at all, against 1. */
export const MAKESHIFT_ODDS = 0.02;

/** Good support work, but it lets the heart rate drop in a block that is meant to raise it. */
const RESTFUL_MOVEMENTS = ['bridge', 'dead_bug', 'extension', 'wall_sit'];

/** Whether the athlete has ruled out so much that a makeshift may be the best that is left. */
export function hasLimits(request: GeneratorRequest): boolean {
  const { quiet, ease, sparedJoints = [], excludedExerciseIds = [] } = request;
  return Boolean(quiet || ease) || sparedJoints.length + excludedExerciseIds.length > 0;
}

/** With nothing to pull on, these are only a squeeze of the upper back. */
const isFloorPull = ({ pattern, equipment }: Exercise): boolean => pattern === 'pull' && !equipment;

/** Without load, only a slow or hard version builds strength; one that can be done when tired does not. */
function isTooLightToLift({ equipment, uses, minLevel }: Exercise, level: Level): boolean {
  if (equipment && (equipment !== 'box' || level === 'beginner')) return false;
  if (uses.includes('circuit')) return true;
  return level === 'advanced'
    ? minLevel === 'beginner'
    : level !== 'beginner' && uses.includes('easy');
}

/** A slow or one-sided version has no lighter load, and leaves an eased athlete sore. */
const isHardVersion = ({ equipment, uses, minLevel }: Exercise): boolean =>
  !equipment && !uses.includes('circuit') && minLevel !== 'beginner';

function isMakeshiftLift(exercise: Exercise, { request, pool }: Post): boolean {
  return (
    (request.ease ? isHardVersion(exercise) : isTooLightToLift(exercise, request.trainee.level)) ||
    (isFloorPull(exercise) &&
      inGroup(pool, 'pull').some(
        ({ exercise: { equipment, uses } }) => equipment && uses.includes('lift'),
      ))
  );
}

/** A sprint is power work only for an athlete with nothing to lift. */
const isMakeshiftPower = ({ group }: Candidate, { pool }: Post): boolean =>
  group === 'burst' && pool.some(({ exercise, load }) => load && exercise.uses.includes('lift'));

function isOutgrown({ gentle, uses, equipment, pattern }: Exercise, post: Post): boolean {
  const { request, recipe, effort } = post;
  const { level } = request.trainee;
  if (level === 'beginner' || request.ease) return false;
  const isForStrength = recipe.format === 'straight' && level === 'advanced';
  if (effort === 'easy') return isForStrength && gentle === true;
  const isEasyTrunkWork = pattern === 'core' && !equipment && uses.includes('easy');
  return gentle === true || (isEasyTrunkWork && level === 'advanced');
}

function isRestful(exercise: Exercise, { recipe }: Post): boolean {
  // In an EMOM a plank is a fair minute's work; anywhere else it stops the flow.
  const isHold = exercise.movement === 'plank' && exercise.measure === 'durationSec';
  return (
    RESTFUL_MOVEMENTS.includes(exercise.movement) ||
    isFloorPull(exercise) ||
    (isHold && recipe.format !== 'emom')
  );
}

/** An exercise that could do this job, but that a coach would give only when limits leave nothing better. */
export function isMakeshift(candidate: Candidate, use: Use, post: Post): boolean {
  const { exercise, group } = candidate;
  if (group === 'mobility') return false;
  if (isOutgrown(exercise, post)) return true;
  if (use === 'lift') return isMakeshiftLift(exercise, post);
  if (use === 'power') return isMakeshiftPower(candidate, post);
  return use === 'circuit' && isRestful(exercise, post);
}

import { isPacedRun } from '../athlete/speeds';
import type { Exercise } from '../model/exercise';
import { type Candidate, groupOf } from './pool';
import { type Recipe } from './recipes/recipe';

/** Movements that tire the same muscles under different names. */
const CLASHES: readonly (readonly string[])[] = [
  ['burpee', 'push_up'],
  ['burpee', 'jump'],
  ['burpee', 'climber', 'plank', 'crawl'],
  ['thruster', 'press'],
  ['thruster', 'squat', 'wall_sit'],
  ['swing', 'deadlift', 'clean', 'high_pull', 'extension'],
  ['ski', 'ski_pull'],
  ['swing', 'ski_pull'],
  ['carry', 'hang'],
  ['march', 'knee_drive'],
];

/** The most pieces of kit in one block, so that it can be set out in a corner of a busy gym. */
const MAX_BLOCK_EQUIPMENT = 2;
const HAND_WEIGHTS = ['kettlebell', 'dumbbell'];

/** Whether two exercises back to back would load the same pattern twice running. */
export function loadsSameAs(exercise: Exercise, other: Exercise | undefined): boolean {
  if (!other || exercise.pattern === 'cardio' || exercise.pattern === 'mobility') return false;
  return exercise.pattern === other.pattern || groupOf(exercise) === groupOf(other);
}

/** A run needs longer than a minute to be worth leaving the kit for, and heavy or skilled work is never raced against a clock. */
export function fitsRecipe(exercise: Exercise, { format, timings }: Recipe): boolean {
  const timed = timings[0]?.workSec !== undefined;
  if (format !== 'emom' && !timed) return true;
  if (isPacedRun(exercise) || exercise.equipment === 'treadmill') return false;
  return !timed || !['barbell', 'sled', 'pull_up_bar'].includes(exercise.equipment ?? '');
}

function clashes({ movement }: Exercise, other: Exercise): boolean {
  return (
    movement === other.movement ||
    CLASHES.some((family) => family.includes(movement) && family.includes(other.movement))
  );
}

function sharesKitWell(
  candidate: Candidate,
  cast: readonly Candidate[],
  { format }: Recipe,
): boolean {
  const { equipment } = candidate.exercise;
  if (!equipment || equipment === 'running_space') return true;
  const sameKit = cast.filter((other) => other.exercise.equipment === equipment);
  if (sameKit.length > 0) {
    // Bells can be swapped in a rest, but nobody reloads a bar or sled, or changes bells, mid-round.
    if (format === 'straight') return equipment !== 'barbell' && equipment !== 'sled';
    return sameKit.every((other) => other.load?.loadKg === candidate.load?.loadKg);
  }
  const others = new Set(cast.flatMap((other) => other.exercise.equipment ?? []));
  others.delete('running_space');
  const secondHandWeight =
    HAND_WEIGHTS.includes(equipment) && [...others].some((id) => HAND_WEIGHTS.includes(id));
  return others.size < MAX_BLOCK_EQUIPMENT && !secondHandWeight;
}

/** Whether an exercise belongs in a block with `cast`, directly next to `neighbours`. */
export function fitsBeside(
  candidate: Candidate,
  cast: readonly Candidate[],
  neighbours: readonly (Exercise | undefined)[],
  recipe: Recipe,
): boolean {
  const { exercise } = candidate;
  return (
    !neighbours.some((other) => loadsSameAs(exercise, other)) &&
    !cast.some((other) => clashes(exercise, other.exercise)) &&
    sharesKitWell(candidate, cast, recipe)
  );
}

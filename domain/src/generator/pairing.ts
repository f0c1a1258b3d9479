import { isPacedRun } from '../athlete/speeds';
import type { Exercise } from '../model/exercise';
import { type Candidate, groupOf } from './pool';
import { type Recipe } from './recipes/recipe';

/** Movements that tire the same muscles under different names. */
const CLASHES: readonly (readonly string[])[] = [
  ['burpee', 'push_up'],
  ['burpee', 'jump'],
  ['burpee', 'climber', 'plank', 'crawl'],
  ['thruster', 'press', 'clean_press'],
  ['clean', 'clean_press'],
  ['thruster', 'squat', 'wall_sit'],
  ['swing', 'deadlift', 'clean', 'high_pull', 'extension'],
  ['ski', 'ski_pull'],
  ['rowing', 'row', 'high_pull'],
  ['jog', 'run'],
  ['feet', 'line_hop', 'rope', 'skip'],
  ['thruster', 'throw'],
  ['climber', 'wall_drive'],
  ['side_step', 'shuffle'],
  ['swing', 'ski_pull'],
  ['carry', 'hang'],
  ['hang', 'pull_up'],
  ['march', 'knee_drive'],
];

/** The most pieces of kit in one block, so that it can be set out in a corner of a busy gym. A race station is worth one more. */
const MAX_BLOCK_EQUIPMENT = 2;
const HAND_WEIGHTS = ['kettlebell', 'dumbbell'];

/** A deadlift or swing, and a bent-over row with both hands, all hang a weight from the lower back. */
const hangsOnBack = ({ pattern, stresses, baseKg }: Exercise): boolean =>
  baseKg !== undefined && (pattern === 'hinge' || pattern === 'pull') && stresses.includes('back');

/** Whether two exercises back to back would jump, or load one pattern or the lower back, twice running. */
export function loadsSameAs(exercise: Exercise, other: Exercise | undefined): boolean {
  if (!other) return false;
  if ((exercise.jumps && other.jumps) || (hangsOnBack(exercise) && hangsOnBack(other))) return true;
  if (exercise.pattern === 'cardio' || exercise.pattern === 'mobility') return false;
  return exercise.pattern === other.pattern || groupOf(exercise) === groupOf(other);
}

/** A weight that must be set down to breathe, or a hang, cannot be kept going for a timed interval. */
const isGrind = ({ equipment, grip, uses }: Exercise): boolean =>
  equipment === 'barbell' ||
  equipment === 'pull_up_bar' ||
  (grip === 'pair' && uses.includes('lift'));

export function fitsRecipe(exercise: Exercise, { format, timings }: Recipe): boolean {
  // Nobody can do 30 seconds of anything faster.
  if (format === 'for_time') return exercise.measure !== 'durationSec';
  const timed = timings[0]?.workSec !== undefined;
  if (format !== 'emom' && !timed) return true;
  // A run needs longer than a minute to be worth leaving the kit for.
  if (isPacedRun(exercise) || exercise.equipment === 'treadmill') return false;
  return !timed || !isGrind(exercise);
}

const CLASHES_WITH = new Map(
  CLASHES.flat().map((movement) => [
    movement,
    CLASHES.filter((family) => family.includes(movement)).flat(),
  ]),
);

function clashes({ movement }: Exercise, other: Exercise): boolean {
  return (
    movement === other.movement || CLASHES_WITH.get(movement)?.includes(other.movement) === true
  );
}

function sharesKitWell(
  { exercise, load, lightLoad }: Candidate,
  cast: readonly Candidate[],
  { format, efforts }: Recipe,
): boolean {
  const { equipment } = exercise;
  if (!equipment || equipment === 'running_space') return true;
  const otherKit: string[] = [];
  for (const other of cast) {
    const theirs = other.exercise.equipment;
    if (theirs === equipment) {
      // Bells can be swapped in a rest, but nobody reloads a bar or sled, or changes bells, mid-round.
      if (format === 'straight') return equipment !== 'barbell' && equipment !== 'sled';
      return efforts.includes('easy')
        ? other.lightLoad?.loadKg === lightLoad?.loadKg
        : other.load?.loadKg === load?.loadKg;
    }
    if (theirs && theirs !== 'running_space' && !otherKit.includes(theirs)) otherKit.push(theirs);
  }
  const isSecondHandWeight =
    HAND_WEIGHTS.includes(equipment) && otherKit.some((id) => HAND_WEIGHTS.includes(id));
  return otherKit.length < MAX_BLOCK_EQUIPMENT + (exercise.station ? 1 : 0) && !isSecondHandWeight;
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

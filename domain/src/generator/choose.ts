import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Kit } from '../model/profile';
import { LEVELS } from '../model/vocabulary';
import { idealItem, prescribe } from '../workout/prescribe';
import { remembered } from '../workout/remember';
import { isWithinReach, type Setting } from '../workout/setting';
import { type BlockDesign, type Chosen } from './designs/design';
import { loadShares } from './intent';
import { oneOf, type Random } from './random';
import { type Role, ROLES, SECOND_CHOICES } from './roles';

export interface Choosing {
  /** One for each person who will do the workout. */
  settings: readonly Setting[];
  /** The exercises of the workout's other blocks. */
  elsewhere: readonly Exercise[];
  /** About how long the block will be. */
  sec: number;
  /** The block takes lighter loads. */
  light?: boolean;
  random: Random;
}

/** In ranks, so a repeat is worse than one step down in kit. */
const PENALTY = {
  load: 2.5,
  repeat: 1.5,
  sameMovement: 0.5,
  secondBar: 2.5,
  gentle: 1.5,
  levelBelow: 0.4,
};
const LOAD_SHARE = { light: 0.65, heavy: 1.4 };
/** A shorter block would be mostly sled. */
const SLED_FROM_SEC = 14 * 60;
/** A role whose best is one exercise alone takes the next best this often, or every workout would have it. */
const NEXT_BEST_CHANCE = 0.35;
const VARIED_ROLES: readonly Role[] = [
  'legs',
  'upper',
  'push',
  'hinge',
  'cardio',
  'row',
  'press',
  'lunge',
];

/** A score counts reps, a minute has no room for a sled, and a ladder needs reps that need not be even. */
function suitsFormat(
  { measure, uses, equipment, perSide }: Exercise,
  block: BlockDesign,
  sec: number,
): boolean {
  const [variant] = block.variants ?? [];
  if (variant?.ladder && !variant.durationSec) return measure === 'reps' && !perSide;
  if (block.format === 'emom' || variant?.workSec) return equipment !== 'sled';
  if (equipment === 'sled') return block.format === 'straight' || sec >= SLED_FROM_SEC;
  const isScored =
    block.format === 'for_time' ||
    (block.format === 'amrap' && block.moves[0]?.role !== 'lowImpact');
  return !isScored || measure !== 'durationSec' || uses.includes('engine');
}

const LOOK_ALIKES = [
  ['squat', 'thruster'],
  ['press', 'thruster'],
  ['push_up', 'burpee'],
  ['push_up', 'thruster'],
  ['burpee', 'climber'],
  ['swing', 'deadlift', 'clean'],
];

const areAlike = (a: string, b: string): boolean =>
  a === b || LOOK_ALIKES.some((movements) => movements.includes(a) && movements.includes(b));

/** Two versions of one movement tire the same muscles. The race's own stations may always meet. */
const clashes = (a: Exercise, b: Exercise): boolean =>
  a === b ||
  (areAlike(a.movement, b.movement) && !(a.station && b.station) && a.pattern !== 'mobility');

/** The load at hand as a share of the load wanted; 0 when the exercise cannot be done. */
function loadShare(
  exercise: Exercise,
  { format }: BlockDesign,
  setting: Setting,
  light = false,
): number {
  if (!isWithinReach(exercise, setting)) return 0;
  if (!exercise.baseKg) return 1;
  const ideal = idealItem(
    { exerciseId: exercise.id, ...loadShares(exercise, setting.trainee, light) },
    format,
    setting,
  );
  return (prescribe(ideal, format, setting)?.loadKg ?? 0) / (ideal.loadKg ?? 1);
}

/** A trained athlete is not given the easy version, and without a load needs the hardest there is. */
function tooEasy(
  { gentle, baseKg, minLevel, pattern }: Exercise,
  role: Role,
  { format }: BlockDesign,
  settings: readonly Setting[],
): number {
  const level = Math.min(...settings.map(({ trainee }) => LEVELS.indexOf(trainee.level)));
  if (level === 0 || role === 'lowImpact') return 0;
  if (gentle) return PENALTY.gentle;
  const isFloorLift =
    format === 'straight' && !baseKg && pattern !== 'core' && pattern !== 'mobility';
  return isFloorLift ? PENALTY.levelBelow * (level - LEVELS.indexOf(minLevel)) : 0;
}

function bestFor(
  role: Role,
  block: BlockDesign,
  beside: readonly Exercise[],
  choosing: Choosing,
  isPiece = false,
): Exercise | undefined {
  const { settings, elsewhere, sec, light, random } = choosing;
  const scored: { exercise: Exercise; score: number }[] = [];
  for (const [rank, ids] of ROLES[role].entries()) {
    if (scored.filter(({ score }) => score < rank).length > 1) break;
    for (const exercise of ids.map(exerciseOf)) {
      if (!suitsFormat(exercise, block, sec) || beside.some((other) => clashes(exercise, other)))
        continue;
      const share = Math.min(
        ...settings.map((setting) =>
          remembered(setting, `share ${exercise.id} ${block.format} ${light}`, () =>
            loadShare(exercise, block, setting, light),
          ),
        ),
      );
      if (share === 0) continue;
      const isBar = exercise.equipment === 'barbell';
      // Running is the thread of a workout, so it stays from block to block.
      const others = isPiece && exercise.category === 'run' ? [] : elsewhere;
      const score =
        rank +
        tooEasy(exercise, role, block, settings) +
        (share < LOAD_SHARE.light || share > LOAD_SHARE.heavy ? PENALTY.load : 0) +
        (others.includes(exercise) ? PENALTY.repeat : 0) +
        (others.some((other) => clashes(exercise, other)) ? PENALTY.sameMovement : 0) +
        (isBar && beside.some(({ equipment }) => equipment === 'barbell') ? PENALTY.secondBar : 0);
      scored.push({ exercise, score });
    }
  }
  const [best, next] = scored.sort((a, b) => a.score - b.score);
  const isClose = best && next && next.score - best.score <= 1;
  const taken = isClose && VARIED_ROLES.includes(role) && random() < NEXT_BEST_CHANCE ? next : best;
  return oneOf(
    scored.filter(({ score }) => score === taken?.score),
    random,
  )?.exercise;
}

/** An exercise for each of a block's moves, as far as the first that cannot be filled. Sets only go without it. */
export function chooseExercises(block: BlockDesign, choosing: Choosing): Chosen[] {
  const chosen: Chosen[] = [];
  for (const move of block.moves) {
    const beside = chosen.map(({ exercise }) => exercise);
    let exercise = move.piece ? chosen.find(({ role }) => role === move.role)?.exercise : undefined;
    for (const role of [move.role, ...(SECOND_CHOICES[move.role] ?? [])])
      exercise ??= bestFor(role, block, beside, choosing, move.piece);
    if (exercise) chosen.push({ ...move, exercise });
    else if (block.format !== 'straight' || move.mainReps) break;
  }
  return chosen;
}

/** Whether there is a run or a machine to build a workout round. */
export const hasEngine = (setting: Setting): boolean =>
  ROLES.engine.some((ids) => ids.some((id) => isWithinReach(exerciseOf(id), setting)));

const WEIGHTS = ['barbell', 'dumbbell', 'kettlebell', 'sandbag'] as const;

export const hasWeights = ({ equipment }: Kit): boolean =>
  WEIGHTS.some((id) => equipment.includes(id));

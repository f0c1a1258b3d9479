import { canDo } from '../athlete/loads';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { LEVELS } from '../model/vocabulary';
import { remembered } from '../workout/remember';
import { isWithinReach, type Setting } from '../workout/setting';
import { type BlockDesign, type Move, whoIs } from './designs/design';
import { SPARE_LIFT } from './designs/lifts';
import { ENGINE, SPARE } from './designs/moves';
import { isEngine, isOnOneWeight, type Use, type Work, workFor } from './intent';
import { type Making } from './making';
import { shuffled } from './random';

/** A move with its exercise. */
export interface Chosen extends Work {
  move: Move;
  exercise: Exercise;
  /** An intermediate's amount. */
  base: number;
  partnerLoadKg?: number;
}

/** Under the first share of the load wanted, a later exercise may suit the weight better. Under the second, none is better. */
const LOAD_SHARE = { right: { beginner: 0.6, trained: 0.75, trainedLegs: 0.85 }, least: 0.4 };

/** Versions of one movement tire the same muscles, so a workout has one of them. The two sleds are not versions. */
export const movementOf = ({ id, movement, equipment }: Exercise): string =>
  equipment === 'sled' || id === 'shuttle_run' ? id : movement;

/** It takes the variant's distance or time. */
export const isPiece = ({ move, exercise }: Chosen): boolean =>
  !!move.piece && (isEngine(exercise) || !!move.part);

/** Whether there is a run or a machine to build a workout round. */
export const hasEngine = (setting: Setting): boolean =>
  Object.keys(ENGINE.options).some((id) => isWithinReach(exerciseOf(id), setting));

function asChosen(
  move: Move,
  exercise: Exercise,
  base: number,
  use: Use,
  making: Making,
): Chosen | undefined {
  const { setting, partner, request } = making;
  const workOf = (person: Setting): Work | undefined =>
    isWithinReach(exercise, person)
      ? remembered(person, `${exercise.id} ${base} ${use.format === 'straight'}`, () =>
          workFor(exercise, base, use, person, request),
        )
      : undefined;
  const own = workOf(setting);
  const other = own && partner && workOf(partner);
  if (!own || (partner && !other)) return undefined;
  const { item, amount, loadShare } = own;
  return { item, amount, loadShare, move, exercise, base, partnerLoadKg: other?.item.loadKg };
}

/** The first exercise whose weight is about right. Failing that, a light weight beats none, except that push-ups beat a light press. */
function firstOf(
  move: Move,
  { options }: Move,
  isFree: (exercise: Exercise) => boolean,
  use: Use,
  making: Making,
): Chosen | undefined {
  let light: Chosen | undefined;
  for (const [id, base] of Object.entries(options)) {
    const exercise = exerciseOf(id);
    const chosen = isFree(exercise) && asChosen(move, exercise, base, use, making);
    if (!chosen) continue;
    if (!exercise.baseKg) return exercise.pattern === 'push' ? chosen : (light ?? chosen);
    const who = whoIs(making.setting.trainee);
    const isLegSet = who === 'trained' && use.format === 'straight' && isOnOneWeight(exercise);
    if (chosen.loadShare >= LOAD_SHARE.right[isLegSet ? 'trainedLegs' : who]) return chosen;
    if (chosen.loadShare > (light?.loadShare ?? LOAD_SHARE.least)) light = chosen;
  }
  return light;
}

/** The kit and the level allow one of its exercises, whatever else rules them out. */
function isAtHand({ options }: Move, { kit, trainee }: Setting): boolean {
  return Object.keys(options)
    .map(exerciseOf)
    .some(
      (each) => canDo(each, kit) && LEVELS.indexOf(each.minLevel) <= LEVELS.indexOf(trainee.level),
    );
}

/** The exercise for a move. `beside` are those of its block, and `taken` the movements of the whole workout. */
export function chooseFor(
  move: Move,
  beside: readonly Chosen[],
  taken: ReadonlySet<string>,
  use: Use,
  making: Making,
): Chosen | undefined {
  const { setting, partner, takesSpares } = making;
  // The same move twice in a block is the same run again, but each machine of a list is another.
  const again = move.piece && beside.find((other) => other.move === move);
  if (again) return again;
  const hasBar = beside.some(({ exercise }) => exercise.equipment === 'barbell');
  const isNew = (exercise: Exercise): boolean =>
    move.piece && (isEngine(exercise) || move.part)
      ? !beside.some((other) => other.exercise === exercise)
      : !taken.has(movementOf(exercise)) && !(hasBar && exercise.equipment === 'barbell');
  const first = (from: Move, isFree: typeof isNew): Chosen | undefined =>
    firstOf(move, from, isFree, use, making);
  const takesGentle = setting.trainee.level === 'beginner' || partner?.trainee.level === 'beginner';
  const isUsual = (each: Exercise): boolean => isNew(each) && (takesGentle || !each.gentle);
  const usual = first(move, isUsual);
  if (usual || !takesSpares) return usual;
  const gentle = first(move, isNew);
  if (gentle || move.piece || !isAtHand(move, setting)) return gentle;
  const spare = use.format === 'straight' ? SPARE_LIFT : SPARE;
  const isOtherPattern = ({ pattern }: Exercise): boolean =>
    !beside.some(({ exercise }) => exercise.pattern === pattern);
  return first(spare, (each) => isUsual(each) && isOtherPattern(each)) ?? first(spare, isNew);
}

function filled(
  menu: readonly Move[],
  block: BlockDesign,
  elsewhere: readonly Exercise[],
  making: Making,
): Chosen[] | undefined {
  const { setting, takesSpares } = making;
  const taken = new Set(elsewhere.map(movementOf));
  const chosen: Chosen[] = [];
  for (const [place, move] of menu.entries()) {
    if (move.who && move.who !== whoIs(setting.trainee)) continue;
    const next = chooseFor(move, chosen, taken, block, making);
    if (next) {
      chosen.push(next);
      taken.add(movementOf(next.exercise));
      continue;
    }
    const isOutOfSpares =
      takesSpares && place > 0 && !move.piece && !move.part && isAtHand(move, setting);
    if (place < (block.fewest ?? menu.length) && !isOutOfSpares) return undefined;
  }
  return chosen;
}

/** How near a menu is to using a weight or a machine in two moves, or in one of two. */
function kitUse(menu: readonly Chosen[]): number {
  const uses = menu.filter(
    ({ move, exercise }) => exercise.baseKg || (!move.piece && isEngine(exercise)),
  );
  return uses.length / (menu.length > 2 ? 2 : 1);
}

/** One of the block's menus, with no movement of `elsewhere`. Whoever has weights gets a menu that uses them. */
export function chooseMenu(
  block: BlockDesign,
  elsewhere: readonly Exercise[],
  making: Making,
): Chosen[] | undefined {
  let best: Chosen[] | undefined;
  for (const menu of shuffled(block.menus, making.random)) {
    const chosen = filled(menu, block, elsewhere, making);
    if (chosen && kitUse(chosen) >= 1) return chosen;
    if (chosen && (!best || kitUse(chosen) > kitUse(best))) best = chosen;
  }
  return best;
}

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
import { type GeneratorRequest } from './request';

/** One person's exercise and set. */
export interface Turn extends Work {
  exercise: Exercise;
}

/** A move with its exercise. */
export interface Chosen extends Turn {
  move: Move;
  /** An intermediate's amount. */
  base: number;
  partner?: Turn;
}

/** Under the first share of the load wanted, a later exercise may suit the weight better. Under the second, none is better. */
const LOAD_SHARE = { right: { beginner: 0.6, trained: 0.75, trainedLegs: 0.85 }, least: 0.4 };
/** Over this share, another form of the movement may suit the weight better. */
const HEAVY_LOAD_SHARE = 1.15;

/** Versions of one movement tire the same muscles, so a workout has one of them. The two sleds are not versions. */
export const movementOf = ({ id, movement, equipment }: Exercise): string =>
  equipment === 'sled' || id === 'shuttle_run' ? id : movement;

/** It takes the variant's distance or time. */
export const isPiece = ({ move, exercise }: Chosen): boolean =>
  !!move.piece && (isEngine(exercise) || !!move.part);

/** Whether there is a run or a machine to build a workout round. */
export const hasEngine = (setting: Setting): boolean =>
  Object.keys(ENGINE.options).some((id) => isWithinReach(exerciseOf(id), setting));

function workOf(
  exercise: Exercise,
  base: number,
  use: Use,
  person: Setting,
  request: GeneratorRequest,
): Work | undefined {
  if (!isWithinReach(exercise, person)) return undefined;
  return remembered(person, `${exercise.id} ${base} ${use.format === 'straight'}`, () =>
    workFor(exercise, base, use, person, request),
  );
}

/** Where a move is being chosen for. */
interface Place {
  move: Move;
  /** The exercises of its block. */
  beside: readonly Chosen[];
  /** The movements of the whole workout. */
  taken: ReadonlySet<string>;
  use: Use;
}

/** What an exercise must be, apart from new to the workout: at the athlete's level, and of a pattern that the block lacks. */
type Strictness = 'any' | 'level' | 'level_and_pattern';

function suits(
  exercise: Exercise,
  { move, beside, taken }: Place,
  strictness: Strictness,
  { setting, partner }: Making,
): boolean {
  const hasBeginner = setting.trainee.level === 'beginner' || partner?.trainee.level === 'beginner';
  if (strictness !== 'any' && exercise.gentle && !hasBeginner) return false;
  if (move.piece && (isEngine(exercise) || move.part || exercise.movement === 'walk'))
    return !beside.some((other) => other.exercise === exercise);
  return (
    !taken.has(movementOf(exercise)) &&
    !beside.some(
      ({ exercise: other }) =>
        (other.equipment === 'barbell' && exercise.equipment === 'barbell') ||
        (strictness === 'level_and_pattern' && other.pattern === exercise.pattern),
    )
  );
}

/** The weight at hand is not too light for this person. */
function isHeavyEnough(
  { exercise, loadShare }: Turn,
  { format }: Use,
  { trainee }: Setting,
): boolean {
  const who = whoIs(trainee);
  const isLegSet = who === 'trained' && format === 'straight' && isOnOneWeight(exercise);
  return !!exercise.baseKg && loadShare >= LOAD_SHARE.right[isLegSet ? 'trainedLegs' : who];
}

const isSameLift = (a: Exercise, b: Exercise): boolean =>
  !!b.baseKg && a.movement === b.movement && a.perSide === b.perSide;

/** The first exercise whose weight is about right. Failing that, a heavy weight beats a light one and that beats none, except that push-ups beat a light press. */
function firstOf(
  { options }: Move,
  place: Place,
  strictness: Strictness,
  making: Making,
): Chosen | undefined {
  const { move, use } = place;
  const { setting, partner, request } = making;
  let heavy: Chosen | undefined;
  let light: Chosen | undefined;
  for (const id in options) {
    const [exercise, base = 0] = [exerciseOf(id), options[id]];
    if (heavy && !isSameLift(heavy.exercise, exercise)) continue;
    if (!canDo(exercise, setting.kit) || !suits(exercise, place, strictness, making)) continue;
    const own = workOf(exercise, base, use, setting, request);
    const other = own && partner && workOf(exercise, base, use, partner, request);
    if (!own || (partner && !other)) continue;
    const { item, amount, loadShare } = own;
    const chosen = {
      item,
      amount,
      loadShare,
      move,
      exercise,
      base,
      partner: other && { exercise, ...other },
    };
    if (!exercise.baseKg) return exercise.pattern === 'push' ? chosen : (light ?? chosen);
    if (loadShare > HEAVY_LOAD_SHARE && !exercise.station) heavy ??= chosen;
    else if (isHeavyEnough(chosen, use, setting)) return chosen;
    else if (loadShare > (light?.loadShare ?? LOAD_SHARE.least)) light = chosen;
  }
  return heavy ?? light;
}

/** In sets, a partner for whom the shared exercise is too easy does the form of it that they would do alone. */
function withOwnForms(shared: Chosen, place: Place, making: Making): Chosen {
  const { setting, partner } = making;
  if (!partner || !shared.partner || place.use.format !== 'straight' || place.move.part)
    return shared;
  const ownForm = (turn: Turn, person: Setting): Chosen | undefined => {
    if (isHeavyEnough(turn, place.use, person)) return undefined;
    const alone = firstOf(place.move, place, 'level', {
      ...making,
      setting: person,
      partner: undefined,
    });
    return alone?.exercise.movement === turn.exercise.movement ? alone : undefined;
  };
  return {
    ...(ownForm(shared, setting) ?? shared),
    partner: ownForm(shared.partner, partner) ?? shared.partner,
  };
}

/** The kit and the level allow one of its exercises, whatever else rules them out. */
function isAtHand({ options }: Move, { kit, trainee }: Setting): boolean {
  return Object.keys(options)
    .map(exerciseOf)
    .some(
      (each) => canDo(each, kit) && LEVELS.indexOf(each.minLevel) <= LEVELS.indexOf(trainee.level),
    );
}

/** The exercise for a move. */
export function chooseFor(place: Place, making: Making): Chosen | undefined {
  const { move, beside, use } = place;
  // The same move twice in a block is the same run again, but each machine of a list is another.
  const again = move.piece && beside.find((other) => other.move === move);
  if (again) return again;
  const usual = firstOf(move, place, 'level', making);
  if (usual) return withOwnForms(usual, place, making);
  if (!making.takesSpares) return undefined;
  const gentle = firstOf(move, place, 'any', making);
  if (gentle || move.piece || !isAtHand(move, making.setting)) return gentle;
  const spare = use.format === 'straight' ? SPARE_LIFT : SPARE;
  return firstOf(spare, place, 'level_and_pattern', making) ?? firstOf(spare, place, 'any', making);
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
    const next = chooseFor({ move, beside: chosen, taken, use: block }, making);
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

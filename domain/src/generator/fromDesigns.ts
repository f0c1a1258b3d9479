import { type Exercise } from '../model/exercise';
import { type TrainingFocus } from '../model/vocabulary';
import { type Chosen, chooseMenu, hasEngine } from './choose';
import { type BlockDesign, type Design, isWithin, whoIs } from './designs/design';
import { ENDURANCE } from './designs/endurance';
import { FLOOR_ENDURANCE } from './designs/floor';
import { STAMINA } from './designs/stamina';
import { STRENGTH } from './designs/strength';
import { type Making } from './making';
import { rotated, shuffled } from './random';
import { STRETCHES, waysOf } from './sizing';
import { bestTimed } from './timing';
import { type Idea } from './whole';

function designsOf(focus: TrainingFocus): readonly Design[] {
  if (focus === 'endurance') return [...ENDURANCE, ...FLOOR_ENDURANCE];
  return focus === 'stamina' ? STAMINA : STRENGTH;
}

/** Other menus may fit the time and the caps where the first did not. */
const TRIES_EACH = 3;
/** A design that is set in a way that it does not suit is at least this strained. */
const STRETCHED_STRAIN = 1.15;

/** The designs that suit the request, whatever their length. */
export function designsFor({ request, setting }: Making): Design[] {
  const { focus, ease, style, trainee } = request;
  const isFor = {
    solo: style !== 'partner',
    partners: style === 'partner',
    no_engine: !hasEngine(setting),
    eased_day: !!ease,
  };
  return designsOf(focus).filter(
    ({ onlyFor, who, hard }) =>
      (!onlyFor || isFor[onlyFor]) &&
      (!who || who === whoIs(trainee)) &&
      (!ease || (!hard && (focus !== 'strength' || onlyFor === 'eased_day'))),
  );
}

const isPlainCardio = ({ pattern, movement }: Exercise): boolean =>
  pattern === 'cardio' && movement !== 'burpee' && movement !== 'ski_pull';

/** Each block's exercises, as far as the first block that cannot be filled. */
function menusOf({ blocks }: Design, making: Making): [BlockDesign, Chosen[]][] {
  const menus: [BlockDesign, Chosen[]][] = [];
  let elsewhere: Exercise[] = [];
  for (const block of blocks) {
    const menu = chooseMenu(block, elsewhere, making);
    if (!menu) break;
    menus.push([block, menu]);
    // Floor cardio may come back after a block without it, which beats reaching for an obscure kind.
    elsewhere = [
      ...elsewhere.filter((each) => !isPlainCardio(each)),
      ...menu.map(({ exercise }) => exercise),
    ];
  }
  return menus;
}

/** The design with exercises and amounts that fill the time, once for each try that does. */
function* ideasOf(design: Design, making: Making, mostStretch: number): Generator<Idea> {
  const { title, purpose, blocks } = design;
  const tries = Math.min(TRIES_EACH, Math.max(...blocks.map(({ menus }) => menus.length)));
  for (let tried = 0; tried < tries; tried++) {
    const menus = menusOf(design, making);
    if (menus.length === 0) return;
    if (menus.length < blocks.length) continue;
    const timed = bestTimed(
      menus.map(([block, menu]) => waysOf(block, menu, making, mostStretch)),
      making,
    );
    if (!timed) continue;
    const strain = timed.strain * (mostStretch > 1 ? STRETCHED_STRAIN : 1);
    yield { title, purpose, main: timed.main, strain };
    // Other menus will not make up that much.
    if (strain > STRETCHED_STRAIN) return;
  }
}

/** Each design as often as its turns, spread evenly through the list. */
function inTurns(designs: readonly Design[]): Design[] {
  return designs
    .flatMap((design, index) => {
      const { turns = 1 } = design;
      return Array.from({ length: turns }, (_, turn) => ({
        design,
        place: (turn + (index + 0.5) / designs.length) / turns,
      }));
    })
    .sort((a, b) => a.place - b.place)
    .map(({ design }) => design);
}

/** Ideas for a workout, starting with the design whose turn it is. Each is made only when asked for. */
export function* ideasFrom(designs: readonly Design[], making: Making): Generator<Idea> {
  const { durationMin, seed, trainee } = making.request;
  const suited = designs.filter(
    ({ minutes, beginnerMostMin = Infinity }) =>
      isWithin(durationMin, minutes) &&
      (trainee.level !== 'beginner' || durationMin <= beginnerMostMin),
  );
  const inOrder = new Set(rotated(inTurns(suited), seed));
  for (const design of inOrder) yield* ideasOf(design, making, 1);
  const any = new Set([...inOrder, ...shuffled(designs, making.random)]);
  for (const mostStretch of STRETCHES)
    for (const design of any) yield* ideasOf(design, making, mostStretch);
}

import { sumOf } from '../model/arithmetic';
import { type Block } from '../model/workout';
import { BLOCK_CHANGE_SEC, estimateSec } from '../workout/estimate';
import { chooseExercises, hasEngine, hasWeights } from './choose';
import { type BlockDesign, type Design } from './designs/design';
import { ENDURANCE } from './designs/endurance';
import { STAMINA } from './designs/stamina';
import { STRENGTH } from './designs/strength';
import { rotated, shuffled } from './random';
import { type GeneratorRequest } from './request';
import { type Making, sizedBlock } from './sizing';
import { type Idea, mainSecOf } from './whole';

const DESIGNS: readonly Design[] = [...ENDURANCE, ...STAMINA, ...STRENGTH];

const MOST_BLOCKS = 3;
const PART_NAMES = ['Part A', 'Part B', 'Part C'];
const REST_BETWEEN_PARTS_SEC = 120;
/** A beginner's longest hard workout, against the design's. */
const BEGINNER_HARD_SHARE = 0.7;

function suitsLength(
  { minutes: [least, most], hard }: Design,
  { durationMin, trainee }: GeneratorRequest,
): boolean {
  return (
    durationMin >= least &&
    durationMin <= most * (hard && trainee.level === 'beginner' ? BEGINNER_HARD_SHARE : 1)
  );
}

function suits({ focus, hard, partner, onlyFor }: Design, { request, setting }: Making): boolean {
  const { ease, style, trainee, kit } = request;
  const isFor = {
    weights: hasWeights(kit),
    barbell: kit.equipment.includes('barbell') && trainee.level !== 'beginner',
    no_engine: !hasEngine(setting),
    eased_day: !!ease,
  };
  return (
    focus === request.focus &&
    (!onlyFor || isFor[onlyFor]) &&
    (!ease || (!hard && (focus !== 'strength' || onlyFor === 'eased_day'))) &&
    (style !== 'partner' || !!partner)
  );
}

const blocksAt = ({ blocks }: Design, durationMin: number): BlockDesign[] =>
  blocks.filter(({ fromMin = 0 }) => durationMin >= fromMin);

function canBeFilled(block: BlockDesign, { setting, random }: Making): boolean {
  const fewest = block.takes?.[0] ?? block.moves.length;
  const shortest = { ...block, moves: block.moves.slice(0, fewest) };
  return (
    chooseExercises(shortest, { settings: [setting], elsewhere: [], sec: Infinity, random })
      .length === fewest
  );
}

/** The designs that suit the request, the kit and the athlete's limits, whatever their length. */
export function designsFor(making: Making): Design[] {
  const { durationMin } = making.request;
  return DESIGNS.filter(
    (design) =>
      suits(design, making) &&
      blocksAt(design, durationMin).every((block) => canBeFilled(block, making)),
  );
}

function ideaFrom(design: Design, making: Making): Idea | undefined {
  const { request, setting } = making;
  const mainSec = mainSecOf(request.durationMin);
  const written = blocksAt(design, request.durationMin);
  const [first] = written;
  const parts = first?.splitsAtMin
    ? Math.min(MOST_BLOCKS, Math.ceil(mainSec / 60 / first.splitsAtMin))
    : 1;
  const blocks = first && parts > 1 ? Array<BlockDesign>(parts).fill(first) : written;
  const gapSec = parts > 1 ? REST_BETWEEN_PARTS_SEC : BLOCK_CHANGE_SEC;
  const main: Block[] = [];
  for (const [index, block] of blocks.entries()) {
    // Parts are all one length. Otherwise, what one block misses of its time passes to the next.
    const done = parts > 1 ? [] : main;
    const left = parts > 1 ? blocks : blocks.slice(index);
    const leftSec =
      mainSec -
      estimateSec(done, setting.trainee) -
      gapSec * (left.length - (done.length > 0 ? 0 : 1));
    const sec = (leftSec * (block.share ?? 1)) / sumOf(left.map(({ share = 1 }) => share));
    const sized = sec > 0 && sizedBlock(block, sec, main, making, parts > 1 ? main[0] : undefined);
    if (!sized) return undefined;
    if (parts > 1)
      Object.assign(
        sized,
        { title: PART_NAMES[index] },
        index < parts - 1 && { restAfterSec: gapSec },
      );
    main.push(sized);
  }
  return { title: design.title, purpose: design.purpose, main };
}

/** Other exercises may fit the time and the caps where the first did not. A design gets this many tries for each of its turns. */
const TRIES_EACH = 2;

/** Ideas for a workout, starting with the design whose turn it is. Each is made only when asked for. */
export function* designedIdeas(making: Making): Generator<Idea> {
  const possible = designsFor(making);
  const designs = possible.filter((design) => suitsLength(design, making.request));
  // Each design's turns are spread evenly through the list.
  const turns = designs
    .flatMap((design, index) =>
      Array.from({ length: design.turns }, (_, turn) => ({
        design,
        place: (turn + (index + 0.5) / designs.length) / design.turns,
      })),
    )
    .sort((a, b) => a.place - b.place);
  const inTurn = rotated(turns, making.request.seed)[0]?.design;
  // The most varied designs are the fallback, so that two seeds do not fall back on one workout.
  const others = shuffled(designs, making.random).sort((a, b) => b.turns - a.turns);
  const ofOtherLengths = possible.filter(({ hard }) => !hard);
  for (const design of new Set([...(inTurn ? [inTurn] : []), ...others, ...ofOtherLengths]))
    for (let tries = 0; tries < TRIES_EACH * design.turns; tries++) {
      const idea = ideaFrom(design, making);
      if (idea) yield idea;
    }
}

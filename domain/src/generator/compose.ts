import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import type { Exercise } from '../model/exercise';
import type { Block, Item } from '../model/workout';
import { estimateSec } from '../workout/estimate';
import { HARD_MIN, withinEffortCaps } from './effort';
import { fillSlot } from './fillSlot';
import { FOCUS_FORMATS, type Slot } from './outline';
import { type Candidate } from './pool';
import { type Random } from './random';
import { effortOf, recipeOf } from './recipes/recipes';
import { type GeneratorRequest } from './request';
import { secOfBlocks, tallyOf } from './tally';
import { openWishes, suitsKind } from './wishes';

/** Each main block in order: a slot to fill, or a block that the athlete has locked. */
export type Layout = readonly (Slot | Block)[];

export interface Brief {
  request: GeneratorRequest;
  pool: readonly Candidate[];
  /** For the main blocks and the changes between them. */
  mainSec: number;
}

/** An early block may miss its share by this much, since the later ones make up for it. */
const EARLY_TOLERANCE = 0.15;
/** The last block may miss by this share of the whole workout, or by what the warm-up can take up. */
const LAST_TOLERANCE = 0.025;
const MIN_TOLERANCE_SEC = 50;
const MIN_FOCUS_SHARE = 0.61;
const MOSTLY_EASY = { fromMin: 80, share: 0.51 };

const isSlot = (part: Slot | Block): part is Slot => 'share' in part;
const isLifts = (part: Slot | Block): boolean =>
  (isSlot(part) ? part : recipeOf(part))?.kind === 'lift';
const exerciseAt = (item: Item | undefined): Exercise | undefined =>
  item && exerciseOf(item.exerciseId);

function shareOf(
  main: readonly Block[],
  counts: (block: Block) => boolean,
  trainee: Trainee,
): number {
  return secOfBlocks(main.filter(counts), trainee) / secOfBlocks(main, trainee);
}

/** Most of the time is in the focus's formats, little of it is hard, and most of a long workout is easy. */
export function isInProportion(
  main: readonly Block[],
  { focus, trainee, durationMin }: GeneratorRequest,
): boolean {
  return (
    shareOf(main, ({ format }) => FOCUS_FORMATS[focus].includes(format), trainee) >=
      MIN_FOCUS_SHARE &&
    secOfBlocks(
      main.filter((block) => effortOf(block) === 'hard'),
      trainee,
    ) <=
      HARD_MIN[trainee.level] * 60 &&
    (durationMin < MOSTLY_EASY.fromMin ||
      shareOf(main, (block) => effortOf(block) === 'easy', trainee) >= MOSTLY_EASY.share)
  );
}

function blockFor(
  slot: Slot,
  index: number,
  layout: Layout,
  { request, pool, mainSec }: Brief,
  mayMakeDo: boolean,
  random: Random,
): Block | undefined {
  const { trainee, durationMin } = request;
  const chosen = layout.filter((part): part is Block => !isSlot(part));
  const open = layout.filter(isSlot);
  // An empty block for each open slot makes the estimator count the changes between all of them.
  const leftSec =
    mainSec -
    estimateSec(
      layout.map((part) =>
        isSlot(part) ? { order: 0, role: 'main', format: 'straight', items: [] } : part,
      ),
      trainee,
    );
  const targetSec = (leftSec * slot.share) / open.reduce((sum, { share }) => sum + share, 0);
  const toleranceSec = Math.max(
    MIN_TOLERANCE_SEC,
    open.length > 1 ? targetSec * EARLY_TOLERANCE : durationMin * 60 * LAST_TOLERANCE,
  );
  const tally = tallyOf(chosen, request);
  const [previous, next] = [layout[index - 1], layout[index + 1]];
  // Once the conditioning has turned easy, it stays easy.
  const hasWoundDown =
    previous &&
    !isSlot(previous) &&
    previous.format !== 'straight' &&
    effortOf(previous) === 'easy';
  const { kind, effort } = withinEffortCaps(
    hasWoundDown ? { ...slot, effort: 'easy' } : slot,
    targetSec + toleranceSec,
    tally,
    request,
  );
  return fillSlot(
    {
      request,
      pool,
      kind,
      effort,
      targetSec,
      toleranceSec,
      tally,
      wishes: openWishes(tally.exercises, request, pool),
      before: previous && !isSlot(previous) ? exerciseAt(previous.items.at(-1)) : undefined,
      after: next && !isSlot(next) ? exerciseAt(next.items[0]) : undefined,
      blockCount: layout.length,
      liftsAlone: layout.filter(isLifts).length === 1,
      wantsKit:
        tally.equipment.length === 0 &&
        pool.some(({ exercise }) => exercise.equipment && suitsKind(exercise, kind, effort)),
      mayMakeDo,
      late: index >= layout.length / 2,
    },
    random,
  );
}

/** Fills the slots from first to last. Undefined when one cannot be filled soundly. */
export function composeMain(
  layout: Layout,
  brief: Brief,
  mayMakeDo: boolean,
  random: Random,
): Block[] | undefined {
  const filled = [...layout];
  const main: Block[] = [];
  for (const [index, part] of layout.entries()) {
    const block = isSlot(part) ? blockFor(part, index, filled, brief, mayMakeDo, random) : part;
    if (!block) return undefined;
    filled[index] = block;
    main.push(block);
  }
  return main;
}

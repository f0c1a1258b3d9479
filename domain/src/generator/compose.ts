import { exerciseOf } from '../catalog/exercises';
import type { Exercise } from '../model/exercise';
import type { Block, Item } from '../model/workout';
import { blockSec, estimateSec } from '../workout/estimate';
import { withinEffortCaps } from './effort';
import { fillSlot } from './fillSlot';
import { FOCUS_FORMATS, type Slot } from './outline';
import { type Candidate } from './pool';
import { type Random } from './random';
import { type GeneratorRequest } from './request';
import { tallyOf } from './tally';
import { openWishes } from './wishes';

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
/** The last block may miss by this share of the whole workout, but half a minute is always allowed. */
const LAST_TOLERANCE = 0.025;
const MIN_TOLERANCE_SEC = 30;
const MIN_FOCUS_SHARE = 0.62;

const isSlot = (part: Slot | Block): part is Slot => 'share' in part;
const exerciseAt = (item: Item | undefined): Exercise | undefined =>
  item && exerciseOf(item.exerciseId);

export function keepsFocus(main: readonly Block[], { focus, trainee }: GeneratorRequest): boolean {
  const secOf = (blocks: readonly Block[]): number =>
    blocks.reduce((sec, block) => sec + blockSec(block, trainee), 0);
  return (
    secOf(main.filter(({ format }) => FOCUS_FORMATS[focus].includes(format))) >=
    MIN_FOCUS_SHARE * secOf(main)
  );
}

function blockFor(
  slot: Slot,
  index: number,
  layout: Layout,
  { request, pool, mainSec }: Brief,
  random: Random,
): Block | undefined {
  const { trainee, durationMin } = request;
  const chosen = layout.flatMap((part) => (isSlot(part) ? [] : part));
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
  const tally = tallyOf(chosen, trainee);
  const { kind, effort } = withinEffortCaps(slot, targetSec + toleranceSec, tally, request);
  const [previous, next] = [layout[index - 1], layout[index + 1]];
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
      late: index >= layout.length / 2,
    },
    random,
  );
}

/** Fills the slots from first to last. Undefined when one cannot be filled soundly. */
export function composeMain(layout: Layout, brief: Brief, random: Random): Block[] | undefined {
  const filled = [...layout];
  const main: Block[] = [];
  for (const [index, part] of layout.entries()) {
    const block = isSlot(part) ? blockFor(part, index, filled, brief, random) : part;
    if (!block) return undefined;
    filled[index] = block;
    main.push(block);
  }
  return main;
}

import type { Block, Item } from '../model/workout';
import { asPlayed } from '../workout/items';
import type { ItemInRound } from '../workout/plannedSplits';

export const MS_PER_SEC = 1000;
const EMOM_SLOT_MS = 60 * MS_PER_SEC;

/** One item in one round, as the block's format lays it out. */
export interface PlannedSet extends ItemInRound {
  /** Absent for self-paced work, which waits for Lap. */
  workMs?: number;
  /** Set where the block's clock rules: finishing early gives a longer rest, not an earlier start. */
  slotMs?: number;
  restMs: number;
}

const msOf = (sec: number | undefined): number | undefined =>
  sec === undefined ? undefined : sec * MS_PER_SEC;

/** An AMRAP has as many as its cap allows. */
export function setCount(block: Block): number {
  return block.format === 'amrap' ? Infinity : (block.rounds ?? 1) * block.items.length;
}

export function capMs(block: Block): number | undefined {
  return block.format === 'amrap' || block.format === 'for_time'
    ? msOf(block.timeCapSec)
    : undefined;
}

function timingOf(
  block: Block,
  item: Item,
  setIndex: number,
): Pick<PlannedSet, 'workMs' | 'slotMs' | 'restMs'> {
  const ownMs = msOf(item.durationSec);
  const restMs = setIndex === setCount(block) - 1 ? 0 : (msOf(block.restSec) ?? 0);
  switch (block.format) {
    case 'amrap':
      return { workMs: ownMs, restMs: 0 };
    case 'emom': {
      const workMs = Math.min(ownMs ?? msOf(block.workSec) ?? EMOM_SLOT_MS, EMOM_SLOT_MS);
      return { workMs, slotMs: EMOM_SLOT_MS, restMs: 0 };
    }
    case 'interval': {
      const slotMs = msOf(block.workSec);
      return { workMs: slotMs ?? ownMs, slotMs, restMs };
    }
    case 'for_time':
    case 'straight': {
      const endsRound = (setIndex + 1) % block.items.length === 0;
      return { workMs: ownMs, restMs: endsRound ? restMs : 0 };
    }
  }
}

/** Undefined past the block's last set. */
export function setAt(block: Block, setIndex: number): PlannedSet | undefined {
  const itemIndex = setIndex % block.items.length;
  const item = block.items[itemIndex];
  if (!item || setIndex >= setCount(block)) return undefined;
  const round = Math.floor(setIndex / block.items.length) + 1;
  return { item: asPlayed(item, block), itemIndex, round, ...timingOf(block, item, setIndex) };
}

import type { Block, Item } from '../model/workout';

export const mainBlocksOf = ({ blocks }: { blocks: readonly Block[] }): Block[] =>
  blocks.filter(({ role }) => role === 'main');

/** Every item of these blocks, in order. A loop, because `flatMap` is ten times slower and a plan asks thousands of times. */
export function itemsOf<T>(blocks: readonly { items: readonly T[] }[]): T[] {
  const items: T[] = [];
  for (const block of blocks) items.push(...block.items);
  return items;
}

/** What an item asks for, without its wording, to tell whether two pieces of work are the same. */
export function askedOf({ exerciseId, reps, distanceM, durationSec, loadKg }: Item): unknown[] {
  return [exerciseId, reps, distanceM, durationSec, loadKg];
}

/** An interval's work time is every item's time, so that is the one to show. */
export function asPlayed(item: Item, { format, workSec }: Block): Item {
  return format === 'interval' && workSec && item.durationSec
    ? { ...item, durationSec: workSec }
    : item;
}

import { kitsOf } from '../athlete/kits';
import { availableWeightsKg, nearestKg } from '../athlete/loads';
import type { Trainee } from '../athlete/trainee';
import type { Exercise } from '../model/exercise';
import type { Format } from '../model/vocabulary';
import type { Block, Item, WorkoutBody } from '../model/workout';
import { withinEmomMinute } from './doses';
import { estimateMin } from './estimate';
import { usualLoadKg } from './lifting';
import type { BlockField } from './validate';

/** The settings that mean something in each format. */
export const FORMAT_FIELDS: Record<Format, readonly BlockField[]> = {
  amrap: ['timeCapSec'],
  emom: ['rounds', 'workSec'],
  for_time: ['rounds', 'restSec', 'timeCapSec'],
  interval: ['rounds', 'workSec', 'restSec'],
  straight: ['rounds', 'restSec'],
};

/** Common shapes, so that a block can be played as soon as it has an exercise. */
const STARTING_VALUES: Record<Format, Partial<Record<BlockField, number>>> = {
  amrap: { timeCapSec: 600 },
  emom: { rounds: 3 },
  for_time: { rounds: 3 },
  interval: { rounds: 3, restSec: 60 },
  straight: { rounds: 3, restSec: 60 },
};

export function newBlock(order: number): Block {
  return { order, role: 'main', format: 'for_time', ...STARTING_VALUES.for_time, items: [] };
}

/** Keeps the settings that the two formats share. The title and note described the old one. */
export function withFormat(block: Block, format: Format): Block {
  if (format === block.format) return block;
  const { order, role, items } = block;
  const next: Block = { order, role, format, items };
  for (const field of FORMAT_FIELDS[format])
    next[field] = block[field] ?? STARTING_VALUES[format][field];
  return next;
}

/** A usual set, with the nearest weight that the athlete has. */
export function newItem(exercise: Exercise, block: Block, trainee: Trainee): Item {
  const { id, equipment, measure, dose } = exercise;
  const targetKg = usualLoadKg(exercise, trainee);
  const weightsKg = equipment
    ? availableWeightsKg(equipment, kitsOf(trainee)[0], trainee.units)
    : [];
  const loaded: Item = { exerciseId: id, loadKg: targetKg && nearestKg(targetKg, weightsKg) };
  if (block.format === 'interval' && block.workSec) return loaded;
  const item = { ...loaded, [measure]: dose };
  return block.format === 'emom' ? withinEmomMinute(item, trainee) : item;
}

/** An item as edited, without what the engine had worked out for the values that changed. */
export function revisedItem(before: Item, after: Item): Item {
  const same = (...fields: (keyof Item)[]): boolean =>
    fields.every((field) => before[field] === after[field]);
  return {
    ...after,
    raceLoadShare: same('loadKg') ? after.raceLoadShare : undefined,
    reason: same('loadKg') ? after.reason : undefined,
    rampSets: same('loadKg') ? after.rampSets : undefined,
    breaks: same('reps', 'distanceM') ? after.breaks : undefined,
    targetSec: same('reps', 'distanceM', 'durationSec', 'loadKg') ? after.targetSec : undefined,
  };
}

export function moved<T>(list: readonly T[], from: number, to: number): T[] {
  const rest = list.filter((_, index) => index !== from);
  return [...rest.slice(0, to), ...list.slice(from, from + 1), ...rest.slice(to)];
}

/** Where a block dragged by `offset` comes to rest: past each neighbour whose middle it has crossed. */
export function dropIndex(heights: readonly number[], from: number, offset: number): number {
  const direction = Math.sign(offset);
  let [index, left] = [from, Math.abs(offset)];
  for (
    let next = heights[index + direction];
    next && left > next / 2;
    next = heights[index + direction]
  ) {
    left -= next;
    index += direction;
  }
  return index;
}

/** The workout that the editor saves. Its notices told how the original was fitted, so they go with it. */
export function editedBody(
  original: WorkoutBody,
  { title, blocks }: Pick<WorkoutBody, 'title' | 'blocks'>,
  trainee: Trainee,
): WorkoutBody {
  const { purpose, focus, level } = original;
  return {
    title: title.trim(),
    purpose,
    focus,
    level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks: blocks.map((block, order) => ({ ...block, order })),
  };
}

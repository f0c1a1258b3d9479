import { kitsOf } from '../athlete/kits';
import { availableWeightsKg, nearestKg } from '../athlete/loads';
import type { Trainee } from '../athlete/trainee';
import { isOwnExercise } from '../catalog/ownExercises';
import type { Exercise } from '../model/exercise';
import type { Format } from '../model/vocabulary';
import type { Block, Item, WorkoutBody } from '../model/workout';
import { withinEmomMinute } from './doses';
import { estimateMin } from './estimate';
import { asPlayed } from './items';
import { usualLoadKg } from './lifting';
import type { BlockField } from './validate';

/** Text that was typed into a field and is no number, by the field's name. The field itself holds NaN. */
type Unread = Partial<Record<string, string>>;

export type EditedItem = Item & { unread?: Unread };

type Settings = Pick<Block, BlockField | 'title' | 'note'> & { unread?: Unread };

/** While it is edited, a block's `order` is only its identity: its place is its place in the list. */
export interface EditedBlock extends Block, Settings {
  items: EditedItem[];
  /** Its settings in the formats that it has had. */
  formerly?: Partial<Record<Format, Settings>>;
}

/** The note of what was typed, kept only while it cannot be read. */
export function withUnread(
  unread: Unread | undefined,
  field: string,
  value: number | undefined,
  text: string,
): Unread | undefined {
  const { [field]: _before, ...others } = unread ?? {};
  const all = Number.isNaN(value) ? { ...others, [field]: text } : others;
  return Object.keys(all).length > 0 ? all : undefined;
}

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

/** Settings that were set in this format before come back. Otherwise it keeps those that the two formats share. */
export function withFormat(block: EditedBlock, format: Format): EditedBlock {
  if (format === block.format) return block;
  const { order, role, items, restAfterSec, formerly, format: _format, ...settings } = block;
  const next: EditedBlock = {
    order,
    role,
    format,
    items,
    restAfterSec,
    formerly: { ...formerly, [block.format]: settings },
  };
  if (formerly?.[format]) return { ...next, ...formerly[format] };
  for (const field of FORMAT_FIELDS[format])
    next[field] =
      (Number.isNaN(block[field]) ? undefined : block[field]) ?? STARTING_VALUES[format][field];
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

/** Another exercise in an item's place. The figures that still mean something stay. */
export function withExercise(
  item: EditedItem,
  exercise: Exercise,
  block: Block,
  trainee: Trainee,
): EditedItem {
  const usual = newItem(exercise, block, trainee);
  const { reps, distanceM, durationSec, loadKg, unread, inTurns } = item;
  const keepsDose = item[exercise.measure] !== undefined || durationSec !== undefined;
  const takesLoad = !!exercise.baseKg || isOwnExercise(exercise.id);
  return {
    ...usual,
    ...(keepsDose && { reps, distanceM, durationSec }),
    ...(takesLoad && loadKg !== undefined && { loadKg }),
    unread,
    inTurns,
  };
}

/** An item as edited, without what the engine had worked out for the values that changed. */
export function revisedItem(before: Item, after: EditedItem): EditedItem {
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
  { title, blocks }: { title: string; blocks: readonly EditedBlock[] },
  trainee: Trainee,
): WorkoutBody {
  const { purpose, focus, level } = original;
  return {
    title: title.trim(),
    purpose,
    focus,
    level,
    estDurationMin: estimateMin(blocks, trainee),
    blocks: blocks.map(({ formerly: _formerly, unread: _unread, items, ...block }, order) => ({
      ...block,
      order,
      items: items.map(({ unread: _unreadOfItem, ...item }) => asPlayed(item, { ...block, items })),
    })),
  };
}

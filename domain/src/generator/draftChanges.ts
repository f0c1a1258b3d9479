import { exerciseOf } from '../catalog/exercises';
import { type Block, type Item, type WorkoutBody } from '../model/workout';
import { bookend, inOrder } from '../workout/bookends';
import { blockSec, estimateMin } from '../workout/estimate';
import { suitedToFormat, withExerciseSwapped } from '../workout/fitBlock';
import { askedOf, itemsOf, mainBlocksOf } from '../workout/items';
import { swapOptions } from '../workout/swapOptions';
import { workFor } from './intent';
import { makingOf } from './making';
import { type GeneratorRequest, settingOf } from './request';
import { withRampSets } from './strengthSets';
import { leadWord, noticesOf } from './whole';

type Role = Block['role'];

/** The editor rewrites a block's fields, so only what the athlete would see is compared. */
function contentOf({ blocks }: WorkoutBody, role: Role): string {
  return JSON.stringify(
    blocks
      .filter((block) => block.role === role)
      .map(({ title, format, rounds = 1, workSec, restSec, timeCapSec, items }) => [
        [title, format, rounds, workSec, restSec, timeCapSec].map((field) => field || null),
        items.map(askedOf),
      ]),
  );
}

/** Which of the warm-up and cool-down have been changed by hand, once an edit has turned `before` into `after`. */
export function editedRolesAfter(
  before: WorkoutBody,
  after: WorkoutBody,
  editedRoles: readonly Role[] = [],
): Role[] {
  return (['warmup', 'cooldown'] as const).filter(
    (role) => editedRoles.includes(role) || contentOf(before, role) !== contentOf(after, role),
  );
}

/** The draft with other main blocks. Its warm-up and cool-down follow them, unless the athlete has edited those. */
export function withMain(
  workout: WorkoutBody,
  main: readonly Block[],
  request: GeneratorRequest,
  editedRoles: readonly Role[] = [],
): WorkoutBody {
  const setting = settingOf(request);
  const queue = [...main];
  const blocks = inOrder(
    workout.blocks.map((block) => {
      if (block.role === 'main') return queue.shift() ?? block;
      if (editedRoles.includes(block.role)) return block;
      return bookend(
        block.role,
        main,
        Math.max(1, Math.round(blockSec(block, setting.trainee) / 60)),
        setting,
      );
    }),
  );
  const [was, now] = [leadWord(mainBlocksOf(workout)), leadWord(main)];
  const title = workout.title.startsWith(`${was} `)
    ? workout.title.replace(was, now)
    : workout.title;
  return {
    ...workout,
    title,
    blocks,
    notices: noticesOf(main, request),
    estDurationMin: estimateMin(blocks, setting.trainee),
  };
}

export interface Place {
  blockIndex: number;
  itemIndex: number;
}

/** A fitting exercise with its dose, and the block as it would then be. */
export interface Swap {
  item: Item;
  block: Block;
}

/** What could do this item's job in the same time, most alike first. */
export function swapsAt(
  workout: WorkoutBody,
  { blockIndex, itemIndex }: Place,
  request: GeneratorRequest,
): Swap[] {
  const block = workout.blocks[blockIndex];
  const old = block?.items[itemIndex];
  if (!block || !old) return [];
  const making = makingOf(request);
  const { setting, partner } = making;
  // Lifts are not repeated in a workout, but a station may come in another part.
  const beside = block.format === 'straight' ? itemsOf(mainBlocksOf(workout)) : block.items;
  const inUse = new Set(beside.map(({ exerciseId }) => exerciseId));
  return swapOptions(old, exerciseOf(old.exerciseId), inUse, setting).flatMap(({ id }) => {
    const swapped = withExerciseSwapped(block, old.exerciseId, id, setting);
    const items = swapped.items.map((item) => {
      if (item.exerciseId !== id) return item;
      // The athlete chose it, so it stands in for nothing, except in a rehearsal of the race.
      const { replaces: _replaces, standsInFor: _standsInFor, ...own } = item;
      if (request.style === 'race') return item;
      const exercise = exerciseOf(id);
      const theirs = partner && workFor(exercise, exercise.dose, block, partner, request);
      return theirs?.item.loadKg ? { ...own, partnerLoadKg: theirs.item.loadKg } : own;
    });
    const ramped = block.format === 'straight' ? withRampSets(items, making) : items;
    const next = suitedToFormat({ ...swapped, items: ramped }, setting);
    const item = next.items[itemIndex];
    return item?.exerciseId === id ? { item, block: next } : [];
  });
}

export function withSwap(
  workout: WorkoutBody,
  { blockIndex }: Place,
  swap: Swap,
  request: GeneratorRequest,
  editedRoles?: readonly Role[],
): WorkoutBody {
  const blocks = workout.blocks.map((block, index) => (index === blockIndex ? swap.block : block));
  return withMain(workout, mainBlocksOf({ blocks }), request, editedRoles);
}

import { exerciseOf } from '../catalog/exercises';
import { Refusal } from '../model/origin';
import { type Block, type WorkoutBody } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { askedOf, mainBlocksOf } from '../workout/items';
import { withMain } from './draftChanges';
import { designsFor } from './fromDesigns';
import { seededRandom, shuffled } from './random';
import { type GeneratorRequest } from './request';
import { type Making, makingOf, sizedBlock } from './sizing';

/** What the athlete wants kept in a draft. */
export interface Kept {
  /** The `order` of each locked block. */
  lockedOrders: readonly number[];
  /** The warm-up or cool-down, once it has been changed by hand. */
  editedRoles?: readonly Block['role'][];
}

/** A new block may miss its time by this share of the whole workout's. */
const MOST_MISS = 0.05;
/** No design makes a shorter block, so it is the athlete's own. */
const SHORTEST_SEC = 3 * 60;

const workOf = ({ items }: Block): string => JSON.stringify(items.map(askedOf));
const opensAlike = (a: Block, b: Block): boolean =>
  exerciseOf(a.items[0]?.exerciseId ?? '').pattern ===
  exerciseOf(b.items[0]?.exerciseId ?? '').pattern;

/** Another block of about `sec`: in the same format and for the same job, where a design has one. */
function inPlaceOfBlock(
  old: Block,
  sec: number,
  others: readonly Block[],
  making: Making,
): Block | undefined {
  const { request, setting, random } = making;
  const designs = shuffled(
    designsFor(making).flatMap(({ blocks }) => blocks),
    random,
  );
  let best: { block: Block; likeness: number } | undefined;
  for (const design of designs.sort(
    (a, b) => Number(b.format === old.format) - Number(a.format === old.format),
  )) {
    if (best && design.format !== old.format) break;
    const block = sizedBlock(design, sec, others, making);
    const isOnTime =
      block &&
      Math.abs(blockSec(block, setting.trainee) - sec) <=
        Math.max(30, MOST_MISS * request.durationMin * 60);
    if (!isOnTime || workOf(block) === workOf(old)) continue;
    const likeness = Number(opensAlike(block, old));
    if (!best || likeness > best.likeness) best = { block, likeness };
    if (likeness > 0) break;
  }
  const { order, restAfterSec, title } = old;
  // "Part B" is its place in the workout, whatever it holds.
  const isPart = !!restAfterSec || others.some((other) => other.restAfterSec);
  return best && { ...best.block, order, restAfterSec, ...(isPart && { title }) };
}

/** New work in every main block that is not locked, each of about its own length. */
export function regenerateAround(
  workout: WorkoutBody,
  { lockedOrders, editedRoles }: Kept,
  request: GeneratorRequest,
): WorkoutBody {
  const making = makingOf(request, seededRandom(request.seed));
  const { trainee } = making.setting;
  const before = mainBlocksOf(workout);
  const main = [...before];
  let owedSec = 0;
  for (const [index, old] of before.entries()) {
    if (lockedOrders.includes(old.order) || blockSec(old, trainee) < SHORTEST_SEC) continue;
    const sec = blockSec(old, trainee) + owedSec;
    const others = main.filter(
      (other, place) => place < index || lockedOrders.includes(other.order),
    );
    const block = inPlaceOfBlock(old, sec, others, making) ?? old;
    main[index] = block;
    owedSec = sec - blockSec(block, trainee);
  }
  if (main.every((block, index) => block === before[index]))
    throw new Refusal('There is nothing left to change. Unlock a block and try again.');
  return withMain(workout, main, request, editedRoles);
}

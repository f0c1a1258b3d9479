import { exerciseOf } from '../catalog/exercises';
import { Refusal } from '../model/origin';
import { type Block, type WorkoutBody } from '../model/workout';
import { blockSec } from '../workout/estimate';
import { askedOf, itemsOf, mainBlocksOf } from '../workout/items';
import { withMain } from './draftChanges';
import { chooseMenu } from './choose';
import { designsFor } from './fromDesigns';
import { type Making, makingOf } from './making';
import { shuffled } from './random';
import { type GeneratorRequest } from './request';
import { blockOf, STRETCHES, waysOf } from './sizing';

/** What the athlete wants kept in a draft. */
export interface Kept {
  /** The `order` of each locked block. */
  lockedOrders: readonly number[];
  /** The warm-up or cool-down, once it has been changed by hand. */
  editedRoles?: readonly Block['role'][];
}

/** A new block may miss its time by this share of the whole workout's. */
const MOST_MISS = 0.04;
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
  const { request, random } = making;
  const elsewhere = itemsOf(others).map(({ exerciseId }) => exerciseOf(exerciseId));
  const mostMissSec = Math.max(30, MOST_MISS * request.durationMin * 60);
  const designs = shuffled(
    [...new Set(designsFor(making).flatMap(({ blocks }) => blocks))],
    random,
  ).sort((a, b) => Number(b.format === old.format) - Number(a.format === old.format));
  let best: Block | undefined;
  for (const mostStretch of [1, ...STRETCHES]) {
    for (const design of designs) {
      if (best && (opensAlike(best, old) || design.format !== old.format)) break;
      const menu = chooseMenu(design, elsewhere, making);
      const [way] = (menu ? waysOf(design, menu, making, mostStretch) : [])
        .filter(
          (each) => Math.abs(each.sec - sec) <= mostMissSec && workOf(each.written) !== workOf(old),
        )
        .sort((a, b) => Math.abs(a.sec - sec) - Math.abs(b.sec - sec));
      if (way && (!best || opensAlike(way.written, old))) best = blockOf(way);
    }
    if (best) break;
  }
  const { order, restAfterSec } = old;
  // A design's title says where it stands in that design, which is not where it stands now.
  return (
    best && {
      ...best,
      order,
      restAfterSec,
      ...(best.format !== 'straight' && { title: undefined }),
    }
  );
}

/** New work in every main block that is not locked, each of about its own length. */
export function regenerateAround(
  workout: WorkoutBody,
  { lockedOrders, editedRoles }: Kept,
  request: GeneratorRequest,
): WorkoutBody {
  const making = makingOf(request);
  const { trainee } = making.setting;
  const before = mainBlocksOf(workout);
  const main = [...before];
  // A draft that is a little off its time is brought nearer to it. One that was edited to another length keeps that.
  const offMin = request.durationMin - workout.estDurationMin;
  let owedSec = Math.abs(offMin) <= request.durationMin / 10 ? (offMin * 60) / 2 : 0;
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

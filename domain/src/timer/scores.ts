import type { Trainee } from '../athlete/trainee';
import type { BlockScore } from '../model/log';
import type { Block, Item } from '../model/workout';
import { sumOf } from '../pacing/fieldSplits';
import { itemSec } from '../workout/estimate';
import { isEasy } from '../workout/targets';
import { isWorkDone, type PastStep } from './replay';
import { MS_PER_SEC, setCount } from './sets';
import { type Effort, secOf } from './splits';

export interface RoundsAndReps {
  rounds: number;
  reps: number;
}

/** A run or a hold has no reps of its own, so it scores as one. */
const scoreReps = (item: Item): number => item.reps ?? 1;

export function repsPerRound(block: Block): number {
  return block.items.reduce((sum, item) => sum + scoreReps(item), 0);
}

function spanMs(past: readonly PastStep[]): number {
  return (past.at(-1)?.toMs ?? 0) - (past[0]?.step.blockFromMs ?? 0);
}

/** `past` is the block's own, here and below. Skipped work scores nothing. */
export function countedScore(block: Block, past: readonly PastStep[]): RoundsAndReps {
  const total = past
    .filter(isWorkDone)
    .reduce((sum, { step }) => sum + scoreReps(step.set.item), 0);
  const perRound = repsPerRound(block);
  return { rounds: Math.floor(total / perRound), reps: total % perRound };
}

/** Its rounds set its volume, and are no result to beat. */
export const isEasyAmrap = ({ format, items }: Block): boolean =>
  format === 'amrap' && items.every(isEasy);

/** Only main work in a scored format has one, and only once some of it was done. */
export function scoreOf(
  block: Block,
  past: readonly PastStep[],
  confirmed?: RoundsAndReps,
): BlockScore | undefined {
  const { order: blockOrder, format, role } = block;
  if (role !== 'main' || (format !== 'amrap' && format !== 'for_time')) return undefined;
  if (isEasyAmrap(block)) return undefined;
  if (past.filter(isWorkDone).length === setCount(block))
    return { blockOrder, format, timeSec: secOf(spanMs(past)) };
  const score = confirmed ?? countedScore(block, past);
  return score.rounds + score.reps > 0 ? { blockOrder, format, ...score } : undefined;
}

function setsInScore(block: Block, { rounds, reps }: RoundsAndReps): Effort['set'][] {
  const sets: Effort['set'][] = [];
  let repsLeft = rounds * repsPerRound(block) + reps;
  for (let round = 1; repsLeft > 0; round++) {
    for (const [itemIndex, item] of block.items.entries()) {
      if (repsLeft <= 0) break;
      const isWhole = repsLeft >= scoreReps(item);
      sets.push({ item: isWhole ? item : { ...item, reps: repsLeft }, itemIndex, round });
      repsLeft -= scoreReps(item);
    }
  }
  return sets;
}

/** Work that is set by time keeps it if there is room, and the rest shares `ms` by how long it usually takes. */
function unlapped(block: Block, sets: Effort['set'][], ms: number, trainee: Trainee): Effort[] {
  const usualMs = ({ item }: Effort['set']): number => itemSec(item, trainee) * MS_PER_SEC;
  const timed = sets.filter(({ item }) => item.durationSec);
  const fixed = new Set(sumOf(timed.map(usualMs)) < ms ? timed : []);
  const fixedMs = sumOf([...fixed].map(usualMs));
  const factor = (ms - fixedMs) / (sumOf(sets.map(usualMs)) - fixedMs);
  return sets.map((set) => ({
    block,
    set,
    ms: usualMs(set) * (fixed.has(set) ? 1 : factor),
    lapped: false,
  }));
}

/**
 * Few athletes press Lap all through an AMRAP, so the score that they give sets its volume.
 * Lapped work keeps its time, and the rest shares what is left of the block's. Where too little is
 * left, the laps did not mark single items, and all the work shares the whole time.
 */
export function effortsForScore(
  block: Block,
  past: readonly PastStep[],
  recorded: readonly Effort[],
  score: RoundsAndReps,
  trainee: Trainee,
): Effort[] {
  const sets = setsInScore(block, score);
  const known = sets.map(({ item, itemIndex, round }) =>
    recorded.find(
      ({ set }) => set.item === item && set.itemIndex === itemIndex && set.round === round,
    ),
  );
  const missing = sets.filter((_, index) => !known[index]);
  const leftMs = spanMs(past) - sumOf(known.map((effort) => effort?.ms ?? 0));
  const meanMs = spanMs(past) / sets.length;
  if (leftMs < (missing.length * meanMs) / 2) return unlapped(block, sets, spanMs(past), trainee);
  const filled = unlapped(block, missing, leftMs, trainee);
  return known.flatMap((effort) => effort ?? filled.shift() ?? []);
}

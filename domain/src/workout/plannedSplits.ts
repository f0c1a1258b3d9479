import type { Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import type { ScoredBlock, Split } from '../model/log';
import type { Block, Item } from '../model/workout';
import { blockHeading } from './describe';
import { expectedRounds, itemSec, runMetres } from './estimate';
import { isEasy } from './targets';

/** An item's place in its block. `round` counts from 1. */
export interface ItemInRound {
  item: Item;
  itemIndex: number;
  round: number;
}

export const isTimeOnly = ({ reps, distanceM }: Item): boolean => (reps ?? distanceM) === undefined;

/** Strength work, whose sets are logged with their load and reps. A station is raced, so it is timed instead. */
export function isLift({ format, role }: Block, item: Item): boolean {
  if (format !== 'straight' || role !== 'main' || !item.reps || item.durationSec) return false;
  const { station, baseKg, uses } = exerciseOf(item.exerciseId);
  return Boolean(item.anchor || (!station && (item.loadKg || baseKg || uses.includes('lift'))));
}

/** The app has no GPS, so a run that is set by time is credited at the athlete's pace for it. */
export function timedRunMetres(block: Block, item: Item, sec: number, trainee: Trainee): number {
  const items = [{ ...item, durationSec: sec }];
  return runMetres([{ ...block, format: 'straight', rounds: 1, items }], trainee);
}

/** An item done as written, with no Lap. It copies the work, so that no later edit of the workout changes history. */
export function unlappedSplit(
  block: Block,
  { item, itemIndex, round }: ItemInRound,
  elapsedSec: number,
  trainee: Trainee,
): Split {
  const { exerciseId, reps, distanceM, loadKg, standsInFor, paceZone, inTurns } = item;
  const estimatedM = isTimeOnly(item) ? timedRunMetres(block, item, elapsedSec, trainee) : 0;
  const lift = isLift(block, item);
  return {
    blockOrder: block.order,
    round,
    itemIndex,
    elapsedSec,
    exerciseId,
    category: exerciseOf(exerciseId).category,
    role: block.role === 'main' ? undefined : block.role,
    reps,
    distanceM: estimatedM || distanceM,
    loadKg,
    plannedReps: lift ? reps : undefined,
    plannedLoadKg: lift ? loadKg : undefined,
    anchor: item.anchor,
    targetSec: item.targetSec,
    plannedRpe: item.rpe,
    standsInFor,
    paceZone,
    inTurns,
    byClock: true,
    distanceIsEstimate: estimatedM > 0 || undefined,
  };
}

function plannedRound(block: Block, round: number, trainee: Trainee): Split[] {
  const clockSec = block.format === 'interval' ? block.workSec : undefined;
  return block.items.map((item, itemIndex) => {
    const sec = clockSec ?? Math.max(1, Math.round(itemSec(item, trainee)));
    return unlappedSplit(block, { item, itemIndex, round }, sec, trainee);
  });
}

/** Every set of a block at the athlete's usual speeds; against a cap, the rounds that they are likely to do. */
export function plannedSplits(block: Block, trainee: Trainee): Split[] {
  const length = Math.max(1, Math.round(expectedRounds(block, trainee)));
  return Array.from({ length }, (_, index) => plannedRound(block, index + 1, trainee)).flat();
}

/** An easy AMRAP's rounds set its volume, and are no result to beat. */
export const isEasyRound = (round: readonly Split[]): boolean =>
  round.every(({ paceZone, plannedRpe }) => isEasy({ paceZone, rpe: plannedRpe }));

/** Only main work in a scored format has one. */
export function scoredBlockOf(
  block: Block,
  lengthSec: number,
  trainee: Trainee,
): ScoredBlock | undefined {
  const { order: blockOrder, format, role, rounds = 1 } = block;
  if (role !== 'main' || format === 'interval' || format === 'straight') return undefined;
  return {
    blockOrder,
    format,
    heading: blockHeading(block),
    lengthSec,
    rounds: format === 'amrap' ? undefined : rounds,
    round: plannedRound(block, 1, trainee),
  };
}

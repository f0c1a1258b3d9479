import { exerciseOf } from '../catalog/exercises';
import { isPacedRun } from '../log/splits';
import type { Block, Item, WorkoutBody } from '../model/workout';
import { MS_PER_SEC, type PlannedSet, setAt } from '../timer/sets';

/** One step as a watch runs it. With neither `sec` nor `distanceM` it ends on the lap button. */
export interface WatchStep {
  block: Block;
  /** Absent in a rest and in an AMRAP. */
  set?: PlannedSet;
  isRest?: boolean;
  sec?: number;
  distanceM?: number;
}

export const isRun = ({ exerciseId }: Item): boolean => isPacedRun(exerciseOf(exerciseId));

/** A jog in the warm-up is no reason to send a session to a watch. */
export const hasRuns = ({ blocks }: Pick<WorkoutBody, 'blocks'>): boolean =>
  blocks.some(({ role, items }) => role === 'main' && items.some(isRun));

export const restStep = (block: Block, sec = 0): WatchStep[] =>
  sec > 0 ? [{ block, isRest: true, sec }] : [];

function stepsOfSet(block: Block, set: PlannedSet): WatchStep[] {
  const { item, slotMs, workMs = slotMs, restMs } = set;
  // A watch measures only running, so other work ends by the clock or on the lap button.
  const end = workMs
    ? { sec: workMs / MS_PER_SEC }
    : { distanceM: isRun(item) ? item.distanceM : undefined };
  const spareMs = slotMs && workMs ? slotMs - workMs : 0;
  return [{ block, set, ...end }, ...restStep(block, (spareMs + restMs) / MS_PER_SEC)];
}

/** An AMRAP's rounds are not known ahead, so it is one step as long as its cap. */
export const roundsOf = ({ format, rounds = 1 }: Block): number =>
  format === 'amrap' ? 1 : rounds;

/** `round` counts from 0. */
export function stepsOfRound(block: Block, round: number): WatchStep[] {
  if (block.format === 'amrap') return [{ block, sec: block.timeCapSec }];
  return block.items.flatMap((_, index) => {
    const set = setAt(block, round * block.items.length + index);
    return set ? stepsOfSet(block, set) : [];
  });
}

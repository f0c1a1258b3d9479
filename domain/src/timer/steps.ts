import { exerciseOf } from '../catalog/exercises';
import type { Block } from '../model/workout';
import { changeoverSecAfter } from '../workout/estimate';
import { isLift } from '../workout/plannedSplits';
import { capMs, MS_PER_SEC, type PlannedSet, setAt } from './sets';

// Every time in this file is active time: milliseconds since the start, pauses left out.

/** A stretch of work or rest. A workout is a chain of them, and `undefined` is its end. */
export interface Step {
  block: Block;
  blockIndex: number;
  blockFromMs: number;
  set: PlannedSet;
  setIndex: number;
  fromMs: number;
  /** Present in a rest. It follows `set`, unless it is a changeover. */
  restUntilMs?: number;
  /** The rest before a block's first set, so that fetching kit costs neither a minute's work nor a score. */
  isChangeover?: boolean;
}

export const isRest = (step: Step): boolean => step.restUntilMs !== undefined;

export function firstStep(
  blocks: readonly Block[],
  blockIndex: number,
  atMs: number,
): Step | undefined {
  const block = blocks[blockIndex];
  if (!block) return undefined;
  const set = setAt(block, 0);
  if (!set) return firstStep(blocks, blockIndex + 1, atMs);
  return { block, blockIndex, blockFromMs: atMs, set, setIndex: 0, fromMs: atMs };
}

export function capEndMs(step: Step): number | undefined {
  const cap = capMs(step.block);
  return cap === undefined || step.isChangeover ? undefined : step.blockFromMs + cap;
}

/** When the step's own time runs out. Undefined for self-paced work. */
export function ownEndMs({ restUntilMs, set, fromMs }: Step): number | undefined {
  return restUntilMs ?? (set.workMs === undefined ? undefined : fromMs + set.workMs);
}

/** When the clock moves on by itself: Infinity for self-paced work with no cap. */
export function deadlineMs(step: Step): number {
  return Math.min(ownEndMs(step) ?? Infinity, capEndMs(step) ?? Infinity);
}

export function nextBlock(blocks: readonly Block[], step: Step, atMs: number): Step | undefined {
  const restUntilMs = atMs + changeoverSecAfter(step.block) * MS_PER_SEC;
  const first = firstStep(blocks, step.blockIndex + 1, restUntilMs);
  return first && { ...first, fromMs: atMs, restUntilMs, isChangeover: true };
}

/** The following work, passing over any rest. */
export function nextSet(blocks: readonly Block[], step: Step, atMs: number): Step | undefined {
  if (step.isChangeover) return firstStep(blocks, step.blockIndex, atMs);
  const setIndex = step.setIndex + 1;
  const set = setAt(step.block, setIndex);
  if (!set || atMs >= (capEndMs(step) ?? Infinity)) return nextBlock(blocks, step, atMs);
  return { ...step, set, setIndex, fromMs: atMs, restUntilMs: undefined };
}

function restOrNextSet(
  blocks: readonly Block[],
  step: Step,
  atMs: number,
  restUntilMs: number,
): Step | undefined {
  return restUntilMs > atMs ? { ...step, fromMs: atMs, restUntilMs } : nextSet(blocks, step, atMs);
}

/** What follows a step that was seen through, by Lap or by the clock. */
export function nextStep(blocks: readonly Block[], step: Step, atMs: number): Step | undefined {
  if (isRest(step) || atMs >= (capEndMs(step) ?? Infinity)) return nextSet(blocks, step, atMs);
  const { slotMs, restMs } = step.set;
  const workEndMs = slotMs === undefined ? atMs : step.fromMs + slotMs;
  return restOrNextSet(blocks, step, atMs, workEndMs + restMs);
}

/** Skipping work keeps the rest that follows it, and an EMOM keeps its minutes. */
export function afterSkippedWork(
  blocks: readonly Block[],
  step: Step,
  atMs: number,
): Step | undefined {
  if (step.block.format === 'emom') return nextStep(blocks, step, atMs);
  return restOrNextSet(blocks, step, atMs, atMs + step.set.restMs);
}

/** Half time, in timed work that is done on each side in turn. */
export function sideChangeMs(step: Step): number | undefined {
  const { item, workMs } = step.set;
  const isTimed = !isRest(step) && workMs !== undefined && !item.reps && !item.distanceM;
  return isTimed && exerciseOf(item.exerciseId).perSide ? step.fromMs + workMs / 2 : undefined;
}

/** The set that one tap would log: the present one, or in a rest the one to come. */
export function liftToLog(blocks: readonly Block[], step: Step): Step | undefined {
  const work = isRest(step) ? nextSet(blocks, step, step.fromMs) : step;
  return work && !isRest(work) && isLift(work.block, work.set.item) ? work : undefined;
}

/** Only the clock starts an EMOM's next minute. */
export const takesSkip = (step: Step): boolean =>
  !isRest(step) || step.isChangeover === true || step.block.format !== 'emom';

/** Lap ends work, and ends a rest early unless the block's clock rules. */
export const takesLap = (step: Step): boolean =>
  !isRest(step) || step.isChangeover === true || step.set.slotMs === undefined;

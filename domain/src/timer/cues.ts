import type { Block } from '../model/workout';
import { isSameStep, type Moment } from './moment';
import { deadlineMs, isRest, nextStep, type Step } from './steps';
import { elapsedMs, replayOf, statusOf, type Timer } from './timer';

/** The 3-2-1 before a change that the clock makes. */
const LEAD_SEC = 3;

export type ChangeCue = 'work' | 'rest' | 'finish';
export type Cue = ChangeCue | 'count';

function cueFor(step: Step | undefined): ChangeCue {
  if (!step) return 'finish';
  return isRest(step) ? 'rest' : 'work';
}

/** At most one, however much happened between the two: coming back to the app gives no burst. */
export function cueBetween(before: Moment, after: Moment): Cue | undefined {
  if (!isSameStep(before.position.step, after.position.step)) return cueFor(after.position.step);
  const { changeInSec } = after.clocks;
  const isLeading = changeInSec !== undefined && changeInSec <= LEAD_SEC;
  return isLeading && changeInSec !== before.clocks.changeInSec ? 'count' : undefined;
}

export interface ComingChange {
  /** By the device's clock as it now stands. */
  atMs: number;
  cue: ChangeCue;
  step: Step | undefined;
}

/** The changes that the clock will make if nothing is pressed. They stop at work that waits for Lap. */
export function comingChanges(
  timer: Timer,
  blocks: readonly Block[],
  limit: number,
): ComingChange[] {
  if (statusOf(timer) !== 'running') return [];
  const zeroAtMs = timer.seenAtMs - timer.setBackMs - elapsedMs(timer);
  const changes: ComingChange[] = [];
  let step = replayOf(timer, blocks).current;
  while (step && deadlineMs(step) < Infinity && changes.length < limit) {
    const activeMs = deadlineMs(step);
    step = nextStep(blocks, step, activeMs);
    changes.push({ atMs: zeroAtMs + activeMs, cue: cueFor(step), step });
  }
  return changes;
}

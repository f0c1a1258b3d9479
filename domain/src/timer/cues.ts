import type { Block } from '../model/workout';
import { isSameStep, type Moment } from './moment';
import { deadlineMs, isRest, nextStep, sideChangeMs, type Step } from './steps';
import { replayOf, sinceStartMs, statusOf, type Timer } from './timer';

/** The 3-2-1 before a change that the clock makes. */
const LEAD_SEC = 3;

export type ChangeCue = 'work' | 'rest' | 'finish';
export type Cue = ChangeCue | 'count' | 'sides';

function cueFor(step: Step | undefined): ChangeCue {
  if (!step) return 'finish';
  return isRest(step) ? 'rest' : 'work';
}

/** At most one, however much happened between the two: coming back to the app gives no burst. */
export function cueBetween(before: Moment, after: Moment): Cue | undefined {
  const [was, { step, isStarting, side }] = [before.position, after.position];
  if (!isSameStep(was.step, step) || was.isStarting !== isStarting) return cueFor(step);
  if (was.side === 1 && side === 2) return 'sides';
  const { changeInSec } = after.clocks;
  const isLeading = changeInSec !== undefined && changeInSec <= LEAD_SEC;
  return isLeading && changeInSec !== before.clocks.changeInSec ? 'count' : undefined;
}

export interface ComingChange {
  /** By the device's clock as it now stands. */
  atMs: number;
  cue: ChangeCue;
  step: Step | undefined;
  changesSides?: boolean;
}

/** The changes that the clock will make if nothing is pressed. They stop at work that waits for Lap. */
export function comingChanges(
  timer: Timer,
  blocks: readonly Block[],
  limit: number,
): ComingChange[] {
  if (statusOf(timer) !== 'running') return [];
  const zeroAtMs = timer.seenAtMs - timer.setBackMs - sinceStartMs(timer);
  const changes: ComingChange[] = [];
  const add = (activeMs: number, step: Step | undefined, changesSides?: boolean): void => {
    if (activeMs > sinceStartMs(timer))
      changes.push({ atMs: zeroAtMs + activeMs, cue: cueFor(step), step, changesSides });
  };
  let step = replayOf(timer, blocks).current;
  add(0, step);
  while (step && deadlineMs(step) < Infinity && changes.length < limit) {
    const [halfMs = Infinity, endMs] = [sideChangeMs(step), deadlineMs(step)];
    if (halfMs < endMs) add(halfMs, step, true);
    step = nextStep(blocks, step, endMs);
    add(endMs, step);
  }
  return changes.slice(0, limit);
}

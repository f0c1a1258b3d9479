import type { Block } from '../model/workout';
import {
  afterSkippedWork,
  deadlineMs,
  firstStep,
  isRest,
  nextBlock,
  nextSet,
  nextStep,
  ownEndMs,
  type Step,
} from './steps';

/**
 * A press that moves the workout on, stamped in active time. `set` logs a lift, ending any rest
 * before it. `skip` goes straight to the next work, and `skip_work` to the rest before that.
 */
export interface Mark {
  kind: 'lap' | 'set' | 'skip' | 'skip_work' | 'skip_block';
  atMs: number;
}

/** A step that is over. `cut` is work that a cap or End interrupted. */
export interface PastStep {
  step: Step;
  toMs: number;
  endedBy: Mark['kind'] | 'clock' | 'cut';
}

export interface Replay {
  past: PastStep[];
  /** Undefined once the last step is over. */
  current: Step | undefined;
}

const MOVES = {
  lap: nextStep,
  set: nextStep,
  skip: nextSet,
  skip_work: afterSkippedWork,
  skip_block: nextBlock,
} as const;

/** The steps that the clock alone ends, from `from` up to and including `untilMs`. */
export function runClock(
  blocks: readonly Block[],
  from: Step | undefined,
  untilMs: number,
): Replay {
  const past: PastStep[] = [];
  let current = from;
  while (current && deadlineMs(current) <= untilMs) {
    const toMs = deadlineMs(current);
    past.push({ step: current, toMs, endedBy: toMs === ownEndMs(current) ? 'clock' : 'cut' });
    current = nextStep(blocks, current, toMs);
  }
  return { past, current };
}

/** Where a workout stands, from nothing but its presses and the time: being away changes nothing. */
export function replay(blocks: readonly Block[], marks: readonly Mark[], untilMs: number): Replay {
  const past: PastStep[] = [];
  let current = firstStep(blocks, 0, 0);
  for (const { kind, atMs } of marks) {
    const before = runClock(blocks, current, atMs);
    past.push(...before.past);
    let step = before.current;
    if (step && kind === 'set' && isRest(step)) {
      past.push({ step, toMs: atMs, endedBy: kind });
      step = nextSet(blocks, step, atMs);
    }
    if (!step) return { past, current: undefined };
    past.push({ step, toMs: atMs, endedBy: kind });
    current = MOVES[kind](blocks, step, atMs);
  }
  const since = runClock(blocks, current, untilMs);
  return { past: [...past, ...since.past], current: since.current };
}

export const isWorkDone = ({ step, endedBy }: PastStep): boolean =>
  !isRest(step) && (endedBy === 'lap' || endedBy === 'set' || endedBy === 'clock');

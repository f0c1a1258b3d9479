import type { Block } from '../model/workout';
import type { Mark } from './replay';
import { MS_PER_SEC } from './sets';
import { capEndMs, deadlineMs, isRest, ownEndMs, sideChangeMs, type Step } from './steps';
import {
  countdownLeftMs,
  elapsedMs,
  replayOf,
  statusOf,
  type Timer,
  type TimerStatus,
  undoableMark,
} from './timer';

/** Where the athlete is in the workout. It changes with a press or a new step, never with a mere second. */
export interface Position {
  status: TimerStatus;
  /** Undefined once the workout has ended. */
  step: Step | undefined;
  /** The countdown before the first step is running. */
  isStarting: boolean;
  /** In timed work that is done on each side in turn. */
  side: 1 | 2 | undefined;
  /** What Undo would take back. */
  undoable: Mark['kind'] | undefined;
}

/** The figures that change every second, as whole seconds. */
export interface Clocks {
  totalSec: number;
  /** Time left in a timed step, or time spent in a self-paced one. */
  stepSec: number;
  capLeftSec: number | undefined;
  /** Until the clock next moves on by itself. */
  changeInSec: number | undefined;
}

export interface Moment {
  position: Position;
  clocks: Clocks;
}

function clocksOf(step: Step | undefined, nowMs: number): Clocks {
  const since = (fromMs: number): number => Math.floor((nowMs - fromMs) / MS_PER_SEC);
  // Rounded up, so that a countdown reaches zero at the change and not a second before it.
  const until = (toMs: number | undefined): number | undefined =>
    toMs === undefined || toMs === Infinity ? undefined : Math.ceil((toMs - nowMs) / MS_PER_SEC);
  const ownLeftSec = until(step && ownEndMs(step));
  return {
    totalSec: since(0),
    stepSec: ownLeftSec ?? since(step?.fromMs ?? nowMs),
    capLeftSec: until(step && capEndMs(step)),
    changeInSec: until(step && deadlineMs(step)),
  };
}

function sideAt(step: Step, nowMs: number): Position['side'] {
  const changeMs = sideChangeMs(step);
  if (changeMs === undefined) return undefined;
  return nowMs < changeMs ? 1 : 2;
}

export function momentOf(timer: Timer, blocks: readonly Block[]): Moment {
  const now = replayOf(timer, blocks);
  const step = timer.end ? undefined : now.current;
  const nowMs = elapsedMs(timer);
  const startInSec = Math.ceil(countdownLeftMs(timer) / MS_PER_SEC);
  const isStarting = startInSec > 0;
  const countdown = isStarting && { stepSec: startInSec, changeInSec: startInSec };
  return {
    position: {
      status: statusOf(timer),
      step,
      isStarting,
      side: step && !isStarting ? sideAt(step, nowMs) : undefined,
      undoable: undoableMark(timer, now)?.kind,
    },
    clocks: { ...clocksOf(step, nowMs), ...countdown },
  };
}

export function isSameStep(a: Step | undefined, b: Step | undefined): boolean {
  if (!a || !b) return a === b;
  return (
    a.blockIndex === b.blockIndex &&
    a.setIndex === b.setIndex &&
    isRest(a) === isRest(b) &&
    a.isChangeover === b.isChangeover
  );
}

export function isSamePosition(a: Position, b: Position): boolean {
  return (
    a.status === b.status &&
    a.isStarting === b.isStarting &&
    a.side === b.side &&
    a.undoable === b.undoable &&
    isSameStep(a.step, b.step)
  );
}

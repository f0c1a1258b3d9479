import type { Block } from '../model/workout';
import { isWorkDone, type Mark, type PastStep, type Replay, replay, runClock } from './replay';
import { isRest, takesLap } from './steps';

/** No session lasts this long, so the athlete has forgotten to end it. */
export const ABANDONED_AFTER_HOURS = 6;
const ABANDONED_AFTER_MS = ABANDONED_AFTER_HOURS * 60 * 60 * 1000;

/** All that is stored of a workout's timing. Immutable: each function is handed the present time. */
export interface Timer {
  startedAtMs: number;
  /** The latest time read, on a clock that never runs backwards: the device's, plus `setBackMs`. */
  seenAtMs: number;
  /** How far the device's clock has been set back since the start. */
  setBackMs: number;
  pausedAtMs?: number;
  /** Finished pauses. `atMs`, here and below, is active time. */
  pauses: { atMs: number; lengthMs: number }[];
  marks: Mark[];
  lastActionAtMs: number;
  end?: { atMs: number; by: 'athlete' | 'last_step' | 'abandoned' };
}

export type TimerAction = Mark['kind'] | 'pause' | 'resume' | 'undo' | 'end';
export type TimerStatus = 'running' | 'paused' | 'ended';

export function startTimer(nowMs: number): Timer {
  return {
    startedAtMs: nowMs,
    seenAtMs: nowMs,
    setBackMs: 0,
    pauses: [],
    marks: [],
    lastActionAtMs: 0,
  };
}

export function statusOf(timer: Timer): TimerStatus {
  if (timer.end) return 'ended';
  return timer.pausedAtMs === undefined ? 'running' : 'paused';
}

const totalMs = (pauses: Timer['pauses']): number =>
  pauses.reduce((sum, pause) => sum + pause.lengthMs, 0);

/** now − startedAt − pausedTotal, as of the last `tick`. */
export function elapsedMs(timer: Timer): number {
  return (
    timer.end?.atMs ??
    (timer.pausedAtMs ?? timer.seenAtMs) - timer.startedAtMs - totalMs(timer.pauses)
  );
}

/** The instant at which this much active time had passed, by the clock as it stood at the start. */
export function instantMs(timer: Timer, activeMs: number): number {
  const pausedBefore = totalMs(timer.pauses.filter((pause) => pause.atMs < activeMs));
  return timer.startedAtMs + activeMs + pausedBefore;
}

export function replayOf(timer: Timer, blocks: readonly Block[]): Replay {
  return replay(blocks, timer.marks, elapsedMs(timer));
}

function readClock(timer: Timer, nowMs: number): Timer {
  const setBackMs = Math.max(timer.setBackMs, timer.seenAtMs - nowMs);
  return { ...timer, setBackMs, seenAtMs: nowMs + setBackMs };
}

/** A For Time's cap is a limit, not work: nobody can say that the athlete kept going until it. */
const ranUnattended = ({ step, endedBy }: PastStep): boolean =>
  endedBy === 'clock' || step.block.format === 'amrap';

/** The last action, or the end of the timed work that followed it. */
function lastSignOfWorkMs(timer: Timer, blocks: readonly Block[]): number {
  const { current } = replay(blocks, timer.marks, timer.lastActionAtMs);
  let untilMs = timer.lastActionAtMs;
  for (const past of runClock(blocks, current, elapsedMs(timer)).past) {
    if (!ranUnattended(past)) break;
    if (!isRest(past.step) || past.step.block.format === 'emom') untilMs = past.toMs;
  }
  return untilMs;
}

function endIfOver(timer: Timer, blocks: readonly Block[]): Timer {
  if (timer.end) return timer;
  if (timer.seenAtMs - timer.startedAtMs > ABANDONED_AFTER_MS)
    return { ...timer, end: { atMs: lastSignOfWorkMs(timer, blocks), by: 'abandoned' } };
  const { past, current } = replayOf(timer, blocks);
  return current ? timer : { ...timer, end: { atMs: past.at(-1)?.toMs ?? 0, by: 'last_step' } };
}

/** Brings the timer up to the present. How often it is called makes no difference to the result. */
export function tick(timer: Timer, blocks: readonly Block[], nowMs: number): Timer {
  return endIfOver(readClock(timer, nowMs), blocks);
}

/** The last press, while taking it back would not also erase timed work done since. */
export function undoableMark(timer: Timer, { past }: Replay): Mark | undefined {
  const mark = timer.marks.at(-1);
  if (!mark || (timer.end && timer.end.by !== 'last_step')) return undefined;
  if (timer.seenAtMs - timer.startedAtMs > ABANDONED_AFTER_MS) return undefined;
  const movedOn = past.some(
    (one) => one.toMs > mark.atMs && (isWorkDone(one) || one.endedBy === 'cut'),
  );
  return movedOn ? undefined : mark;
}

function resumed(timer: Timer): Timer | undefined {
  if (timer.pausedAtMs === undefined) return undefined;
  const pause = { atMs: elapsedMs(timer), lengthMs: timer.seenAtMs - timer.pausedAtMs };
  return { ...timer, pausedAtMs: undefined, pauses: [...timer.pauses, pause] };
}

/** Undefined where the action does not apply. */
function applied(timer: Timer, blocks: readonly Block[], action: TimerAction): Timer | undefined {
  const now = replayOf(timer, blocks);
  if (action === 'undo')
    return (
      undoableMark(timer, now) && { ...timer, marks: timer.marks.slice(0, -1), end: undefined }
    );
  if (timer.end || !now.current) return undefined;
  const atMs = elapsedMs(timer);
  switch (action) {
    case 'pause':
      return { ...timer, pausedAtMs: timer.pausedAtMs ?? timer.seenAtMs };
    case 'resume':
      return resumed(timer);
    case 'end':
      return { ...timer, end: { atMs, by: 'athlete' } };
    default:
      if (action === 'lap' && !takesLap(now.current)) return undefined;
      return { ...timer, marks: [...timer.marks, { kind: action, atMs }] };
  }
}

/** An action that does not apply, such as Lap after the end, only brings the timer up to the present. */
export function act(
  timer: Timer,
  blocks: readonly Block[],
  action: TimerAction,
  nowMs: number,
): Timer {
  const present = tick(timer, blocks, nowMs);
  const next = applied(present, blocks, action);
  return next ? endIfOver({ ...next, lastActionAtMs: elapsedMs(next) }, blocks) : present;
}

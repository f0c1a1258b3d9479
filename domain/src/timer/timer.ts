import type { Block } from '../model/workout';
import { isWorkDone, type Mark, type PastStep, type Replay, replay, runClock } from './replay';
import { isRest, liftToLog, type Step, takesLap, takesSkip } from './steps';

/** Time to put the phone down. It runs before the clock starts, and is in no figure. */
export const COUNTDOWN_MS = 5000;

/** No work is this quick: a Lap so soon was meant for the step before, or is a second tap. */
export const SHORTEST_LAP_MS = 1000;

/** Untouched for this long, a workout has been forgotten. */
export const ABANDONED_AFTER_HOURS = 6;
const ABANDONED_AFTER_MS = ABANDONED_AFTER_HOURS * 60 * 60 * 1000;

/** All that is stored of a workout's timing. Immutable: each function is handed the present time. */
export interface Timer {
  /** When the countdown ends. */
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

export type TimerAction = Exclude<Mark['kind'], 'skip_work'> | 'pause' | 'resume' | 'undo' | 'end';
export type TimerStatus = 'running' | 'paused' | 'ended';

export function startTimer(nowMs: number): Timer {
  return {
    startedAtMs: nowMs + COUNTDOWN_MS,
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

/** now − startedAt − pausedTotal, as of the last `tick`. Negative during the countdown. */
export function sinceStartMs(timer: Timer): number {
  return (timer.pausedAtMs ?? timer.seenAtMs) - timer.startedAtMs - totalMs(timer.pauses);
}

export const elapsedMs = (timer: Timer): number =>
  timer.end?.atMs ?? Math.max(0, sinceStartMs(timer));

export const countdownLeftMs = (timer: Timer): number =>
  timer.end ? 0 : Math.max(0, -sinceStartMs(timer));

function isAbandoned(timer: Timer): boolean {
  const touchedAtMs =
    timer.pausedAtMs ?? timer.startedAtMs + timer.lastActionAtMs + totalMs(timer.pauses);
  return timer.seenAtMs - touchedAtMs > ABANDONED_AFTER_MS;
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
  if (isAbandoned(timer))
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
  if (isAbandoned(timer)) return undefined;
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

/** Time spent on the finish screen was no training, so it becomes a pause. */
function reopened(timer: Timer): Timer {
  if (!timer.end) return timer;
  const pause = { atMs: timer.end.atMs, lengthMs: sinceStartMs(timer) - timer.end.atMs };
  return { ...timer, end: undefined, pauses: [...timer.pauses, pause] };
}

const withoutCountdown = (timer: Timer): Timer => ({
  ...timer,
  startedAtMs: timer.startedAtMs - countdownLeftMs(timer),
});

function marked(timer: Timer, kind: Mark['kind']): Timer {
  return { ...withoutCountdown(timer), marks: [...timer.marks, { kind, atMs: elapsedMs(timer) }] };
}

function lapped(timer: Timer, step: Step): Timer | undefined {
  if (countdownLeftMs(timer) > 0) return withoutCountdown(timer);
  const isDue = takesLap(step) && elapsedMs(timer) - step.fromMs >= SHORTEST_LAP_MS;
  return isDue ? marked(timer, 'lap') : undefined;
}

/** Undefined where the action does not apply. */
function applied(timer: Timer, blocks: readonly Block[], action: TimerAction): Timer | undefined {
  const now = replayOf(timer, blocks);
  if (action === 'undo')
    return undoableMark(timer, now) && { ...reopened(timer), marks: timer.marks.slice(0, -1) };
  const step = now.current;
  if (timer.end || !step) return undefined;
  switch (action) {
    case 'pause':
      return { ...timer, pausedAtMs: timer.pausedAtMs ?? timer.seenAtMs };
    case 'resume':
      return resumed(timer);
    case 'end':
      return { ...withoutCountdown(timer), end: { atMs: elapsedMs(timer), by: 'athlete' } };
    case 'lap':
      return lapped(timer, step);
    case 'set':
      // The rest that a set starts has to run.
      return liftToLog(blocks, step) && marked(resumed(timer) ?? timer, 'set');
    case 'skip':
      return takesSkip(step) ? marked(timer, isRest(step) ? 'skip' : 'skip_work') : undefined;
    case 'skip_block':
      return marked(timer, action);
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

/** Ends the workout where End was pressed, however long its question stayed open. */
export function endAt(
  timer: Timer,
  blocks: readonly Block[],
  pressedAtMs: number,
  nowMs: number,
): Timer {
  const ended = act(timer, blocks, 'end', nowMs);
  if (ended.end?.by !== 'athlete') return ended;
  const atMs = Math.max(pressedAtMs, timer.marks.at(-1)?.atMs ?? 0);
  return { ...ended, end: { ...ended.end, atMs } };
}

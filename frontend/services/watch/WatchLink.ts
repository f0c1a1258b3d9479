import type { TimerStatus } from '@hyrox/domain/timer/timer';

/** Sent at each change, not each second: a watch counts on from the times that it holds. */
export interface WatchState {
  status: TimerStatus;
  title: string;
  body: string;
  elapsedMs: number;
  /** The phone's time when `elapsedMs` was read. */
  sentAtMs: number;
  /** The phone's time at which the clock next moves on by itself. */
  changeAtMs?: number;
}

export type WatchCommand = 'lap' | 'pause' | 'resume' | 'skip';

export interface WatchLink {
  /** Undefined when no workout is in progress. */
  send(state: WatchState | undefined): void;
  /** Returns the function that stops listening. */
  onCommand(listener: (command: WatchCommand) => void): () => void;
}

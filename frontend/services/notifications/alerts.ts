import type { ChangeCue } from '@hyrox/domain/timer/cues';

export type AlertGroup = 'timer' | 'reminders';

export interface Alert {
  atMs: number;
  /** A reminder is for a time of day, wherever the athlete then is. `atMs` is that time here. */
  wallTime?: { day: string; minute: number };
  title: string;
  body: string;
  /** A timer alert sounds like the cue that it stands in for. */
  cue?: ChangeCue;
}

export interface PendingAlert extends Alert {
  /** The same for the same alert, so that one already waiting is left alone. */
  id: string;
  group: AlertGroup;
}

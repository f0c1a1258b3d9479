import { sumOf } from '../model/arithmetic';
import type { Activity } from '../model/log';

/** Packed or unpacked. A day-long ride as TCX is about half of this. */
export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const TOO_LARGE =
  'It is over 25 MB, packed or unpacked. Export fewer activities at a time, or as FIT.';

export interface Lap {
  sec: number;
  /** 0 where the watch measured none. */
  distanceM: number;
}

export const totalOf = (laps: readonly Lap[]): Lap => ({
  sec: sumOf(laps.map(({ sec }) => sec)),
  distanceM: sumOf(laps.map(({ distanceM }) => distanceM)),
});

/** One sport of one recording, as the readers hand it on. It holds no position. */
export interface Outing {
  /** By the watch's own clock, which may never have been set. */
  startMs?: number;
  /** Where the file says how far its local time is from UTC. */
  offsetMs?: number;
  /** Absent where the file names no sport. */
  sport?: Activity;
  indoors?: boolean;
  title?: string;
  activeSec: number;
  distanceM: number;
  /** The greater of ascent and descent. */
  climbM?: number;
  averageHeartRate?: number;
  laps: Lap[];
}

/** What one file gave, or why it gave nothing. */
export interface Reading {
  fileName: string;
  outings: Outing[];
  refusal?: string;
}

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

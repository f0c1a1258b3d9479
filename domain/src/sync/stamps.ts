/** What a device remembers about time, so that its stamps are right even when its clock is not. */
export interface StampClock {
  /** The server's time less the device's, as last measured. */
  offsetMs: number;
  lastStampMs: number;
}

/** Stamps compare as instants: as text, `…:00Z` would sort after `…:00.500Z`. */
export function isBefore(stamp: string, other: string): boolean {
  return Date.parse(stamp) < Date.parse(other);
}

/**
 * The stamp for a save: the corrected time, but after this device's last stamp and after every
 * version that the save replaces. An edit therefore always beats what the athlete was looking at.
 */
export function nextStampMs(clock: StampClock, nowMs: number, replaced: readonly string[]): number {
  return replaced.reduce(
    (stampMs, stamp) => Math.max(stampMs, Date.parse(stamp) + 1),
    Math.max(nowMs + clock.offsetMs, clock.lastStampMs + 1),
  );
}

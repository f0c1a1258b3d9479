const FIRST_DELAY_MS = 2000;
/** Reconnecting or returning to the app retries at once, so a long ceiling costs the athlete nothing. */
const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. `jitter`, from 0 to 1, spreads the devices that one outage hit together. */
export function retryDelayMs(failures: number, jitter: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1));
  return Math.round((ceilingMs * (1 + jitter)) / 2);
}

import { wallTimeAt } from './wallClock';

/** Today as `YYYY-MM-DD`, where this device is. */
export function currentDay(): string {
  return wallTimeAt(Date.now()).slice(0, 10);
}

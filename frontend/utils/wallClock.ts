// Hermes's `Date` keeps the time zone that the app started in (facebook/hermes#1751). A new `Intl`
// formatter asks the system, but is too slow to make at start-up, when `Date` is still right.

const MINUTE_MS = 60_000;

let zone: Intl.DateTimeFormat | undefined;

/** For whenever the athlete may have travelled. */
export function readTimeZone(): void {
  zone = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

/** How far the clocks here are ahead of UTC at that instant. */
function offsetMsAt(atMs: number): number {
  if (!zone) return -new Date(atMs).getTimezoneOffset() * MINUTE_MS;
  const figures = zone.format(atMs).match(/\d+/g)?.map(Number) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = figures;
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - atMs + (atMs % MINUTE_MS);
}

/** What the clocks here show at that instant, as `YYYY-MM-DDTHH:MM`. */
export function wallTimeAt(atMs: number): string {
  return new Date(atMs + offsetMsAt(atMs)).toISOString().slice(0, 16);
}

/** The instant at which the clocks here show this minute of that day. */
export function instantAt(day: string, minute: number): number {
  const wallMs = Date.parse(day) + minute * MINUTE_MS;
  // Twice, as the clocks may change between the first guess and the answer.
  return wallMs - offsetMsAt(wallMs - offsetMsAt(wallMs));
}

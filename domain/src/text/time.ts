/** "5:07", or "1:05:07" from an hour up. */
export function clockText(totalSec: number): string {
  const sec = Math.round(totalSec);
  const pad = (part: number): string => String(part).padStart(2, '0');
  const minutes = Math.floor(sec / 60);
  return minutes < 60
    ? `${minutes}:${pad(sec % 60)}`
    : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}:${pad(sec % 60)}`;
}

/** Sessions are known by their minutes, as in "a 90-minute run", and weeks by their hours. */
const HOURS_FROM_MIN = 120;

/** "45 min", "90 min" or "2 h 5 min". */
export function minutesText(totalMin: number): string {
  const min = Math.round(totalMin);
  if (min < HOURS_FROM_MIN) return `${min} min`;
  return min % 60 === 0 ? `${min / 60} h` : `${Math.floor(min / 60)} h ${min % 60} min`;
}

/** Reads "m:ss" or "h:mm:ss", also with the dots or commas of a number pad. A bare number is minutes. */
export function parseClock(text: string): number | undefined {
  const parts = text.trim().split(/\s*[:.,]\s*/);
  const [first, ...rest] = parts;
  if (
    parts.length > 3 ||
    !/^\d{1,3}$/.test(first ?? '') ||
    !rest.every((part) => /^[0-5]\d$/.test(part))
  )
    return undefined;
  return rest.length === 0
    ? Number(first) * 60
    : parts.reduce((sec, part) => sec * 60 + Number(part), 0);
}

import { plainDigits } from './numbers';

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

/** "1 h 15 min" or "25 min 30 s": a time that cannot be misread. */
export function spelledTimeText(totalSec: number): string {
  const sec = Math.round(totalSec);
  const parts = { h: Math.floor(sec / 3600), min: Math.floor(sec / 60) % 60, s: sec % 60 };
  const spelled = Object.entries(parts).filter(([, count]) => count > 0);
  return spelled.map(([unit, count]) => `${count} ${unit}`).join(' ') || '0 s';
}

const AMOUNT = String.raw`(\d{1,4}(?:[.,]\d{1,2})?)`;
const WITH_UNITS = new RegExp(
  `^(?:${AMOUNT}(?:h|hrs?|hours?))?(?:${AMOUNT}(?:m|mins?|minutes?|'))?(?:${AMOUNT}(?:s|secs?|seconds?|"|''))?$`,
);

/** "1h25", "25'30" or "90 s". A last figure with no unit is in the next unit down. */
function readingsWithUnits(typed: string): number[] {
  const whole = typed
    .replace(/\s*([a-z'"]+)\s*/g, '$1')
    .replace(/(h[a-z]*[0-5]?\d)(?::([0-5]\d))?$/, '$1m$2')
    .replace(/((?:m[a-z]*|')[0-5]?\d)$/, '$1s');
  const amounts = WITH_UNITS.exec(whole)?.slice(1);
  if (!amounts) return [];
  return [Math.round(secOf(amounts.map((amount = '0') => amount.replace(',', '.'))))];
}

function secOf(parts: readonly string[]): number {
  return parts.reduce((sec, part) => sec * 60 + Number(part), 0);
}

/** "25:30" or "1.25.30". Two parts may also be hours and minutes. */
function readingsWithMarks(typed: string): number[] {
  const parts = typed.split(/\s*[:.,]\s*|\s+/);
  if (!/^\d{1,3}(:[0-5]\d){1,2}$/.test(parts.join(':'))) return [];
  return parts.length === 2 ? [secOf(parts), secOf(parts) * 60] : [secOf(parts)];
}

/** Up to three digits are minutes. From three, they may be a clock typed without its marks. */
function readingsOfDigits(typed: string): number[] {
  const clock = /^(\d{1,2}?)([0-5]\d)([0-5]\d)?$/.exec(typed);
  const asClock = clock ? [secOf(clock.slice(1).filter(Boolean))] : [];
  return typed.length <= 3 ? [Number(typed) * 60, ...asClock] : asClock;
}

function readingsOf(typed: string): number[] {
  if (/^\d+$/.test(typed)) return readingsOfDigits(typed);
  return /[a-z'"]/.test(typed) ? readingsWithUnits(typed) : readingsWithMarks(typed);
}

/**
 * Reads a time as people type it, in seconds. Where that could be two times, as "1:15" can, it is
 * the one nearer in proportion to `usualSec`; with none, minutes come before hours.
 */
export function parseClock(text: string, usualSec?: number): number | undefined {
  const typed = plainDigits(text).toLowerCase().replace(/[’‘′]/g, "'").replace(/[”“]/g, '"').trim();
  const readings = readingsOf(typed);
  if (!usualSec) return readings[0];
  const distance = (sec: number): number => Math.abs(Math.log(sec / usualSec));
  return readings.sort((one, other) => distance(one) - distance(other))[0];
}

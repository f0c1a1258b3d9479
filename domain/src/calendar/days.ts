import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

// Days are `YYYY-MM-DD` strings, so they sort and compare as text and never shift with the time zone.

/** Local noon, which no clock change moves to another day. */
export function dateOfDay(day: string): Date {
  return new Date(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8, 10)),
    12,
  );
}

/** The day that an instant falls on, where this device is. */
export function dayOfDate(date: Date): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

export function shiftDay(day: string, days: number): string {
  return dayOfDate(addDays(dateOfDay(day), days));
}

/** Positive when `to` is later. */
export function daysBetween(from: string, to: string): number {
  // A bare date parses as UTC, where every day is as long as the next.
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** 1 is Monday. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: string): string {
  return shiftDay(day, 1 - weekdayOf(day));
}

/** For text from outside, such as a link. */
export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && dayOfDate(dateOfDay(text)) === text;
}

/** Orders days, or ISO instants, earliest first. `localeCompare` would first load a locale's collation. */
export function earliestFirst(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

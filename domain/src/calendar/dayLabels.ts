import { weekdayOf } from './days';

// Looked up rather than formatted by date-fns, whose formatter is slow on a phone's JavaScript engine.
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** "Monday" for 1. */
export function weekdayName(weekday: number): string {
  return WEEKDAYS[weekday - 1] ?? '';
}

/** "8 Mar" */
export function dayAndMonth(day: string): string {
  return `${Number(day.slice(8, 10))} ${MONTHS[Number(day.slice(5, 7)) - 1]}`;
}

/** "Mon 8 Mar" */
export function shortDay(day: string): string {
  return `${weekdayName(weekdayOf(day)).slice(0, 3)} ${dayAndMonth(day)}`;
}

/** "Mon 8 Mar 2027" */
export function fullDay(day: string): string {
  return `${shortDay(day)} ${day.slice(0, 4)}`;
}

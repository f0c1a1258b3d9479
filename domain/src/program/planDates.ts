import { daysBetween, shiftDay } from '../calendar/days';

/** Less than four weeks is too short to build anything and still taper. */
export const MIN_PLAN_DAYS = 28;

/** Beyond half a year, training for one date goes stale. */
export const MAX_PLAN_WEEKS = 26;

export interface PlanDates {
  startDate: string;
  raceDate: string;
}

export function lastWeekOf({ startDate, raceDate }: PlanDates): number {
  return Math.max(1, Math.ceil(daysBetween(startDate, raceDate) / 7));
}

/** The plan week that a day falls in: the first before the start, and the last from race week on. */
export function weekOn(dates: PlanDates, day: string): number {
  const week = Math.floor(daysBetween(dates.startDate, day) / 7) + 1;
  return Math.min(Math.max(week, 1), lastWeekOf(dates));
}

/** Both ends included. The last week ends on race day, so it has from two to eight days. */
export function weekSpan(dates: PlanDates, week: number): { from: string; to: string } {
  const from = shiftDay(dates.startDate, (week - 1) * 7);
  return { from, to: week === lastWeekOf(dates) ? dates.raceDate : shiftDay(from, 6) };
}

/** Each has Saturday for the long session, and keeps the hard days apart. */
const USUAL_DAYS = [
  [6],
  [3, 6],
  [2, 4, 6],
  [1, 3, 5, 6],
  [1, 2, 3, 5, 6],
  [1, 2, 3, 4, 5, 6],
  [1, 2, 3, 4, 5, 6, 7],
];

export function defaultTrainingDays(sessionsPerWeek: number): number[] {
  return [...(USUAL_DAYS[sessionsPerWeek - 1] ?? [])];
}

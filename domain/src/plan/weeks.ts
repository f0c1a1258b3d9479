import { daysBetween, earliestFirst, shiftDay } from '../calendar/days';
import { type PlanEnrollment, type PlanSession } from '../model/plan';

type PlanDates = Pick<PlanEnrollment, 'startDate' | 'raceDate'>;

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

/** Sorts sessions by date, and sets `week`, `day` and `dayOffset` to agree with it. */
export function inCalendarOrder(dates: PlanDates, sessions: readonly PlanSession[]): PlanSession[] {
  const counted = new Map<number, number>();
  return [...sessions]
    .sort((a, b) => earliestFirst(a.scheduledDate, b.scheduledDate))
    .map((session) => {
      const week = weekOn(dates, session.scheduledDate);
      const day = (counted.get(week) ?? 0) + 1;
      counted.set(week, day);
      const dayOffset = daysBetween(dates.startDate, session.scheduledDate) - (week - 1) * 7;
      return { ...session, week, day, dayOffset };
    });
}

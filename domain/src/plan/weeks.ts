import { daysBetween, earliestFirst } from '../calendar/days';
import { type PlanSession } from '../model/plan';
import { type PlanDates, weekOn } from '../program/planDates';

/** The fields that say when a session is, which must agree. */
export function placeOn(
  dates: PlanDates,
  scheduledDate: string,
): Pick<PlanSession, 'scheduledDate' | 'week' | 'dayOffset'> {
  const week = weekOn(dates, scheduledDate);
  const dayOffset = Math.max(0, daysBetween(dates.startDate, scheduledDate) - (week - 1) * 7);
  return { scheduledDate, week, dayOffset };
}

/** Sorts sessions by date, and counts each week's from 1. */
export function inCalendarOrder(dates: PlanDates, sessions: readonly PlanSession[]): PlanSession[] {
  const counted = new Map<number, number>();
  return [...sessions]
    .sort((a, b) => earliestFirst(a.scheduledDate, b.scheduledDate) || earliestFirst(a.id, b.id))
    .map((session) => {
      const place = placeOn(dates, session.scheduledDate);
      const day = (counted.get(place.week) ?? 0) + 1;
      counted.set(place.week, day);
      return { ...session, ...place, day };
    });
}

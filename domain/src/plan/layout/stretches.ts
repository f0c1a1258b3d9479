import { daysBetween } from '../../calendar/days';
import type { PlanEnrollment, PlanWeek } from '../../model/plan';
import { PRE_TAPER, TAPER } from '../../program/coachingLimits';
import type { CourseWeek } from './courseWeek';

/** A run of days that takes its sessions from one week of the course. */
export interface Stretch {
  week: CourseWeek;
  /** Days to the race, both ends included. */
  daysOut: { least: number; most: number };
  /** In the taper, order follows the countdown. Before it, it follows the weekdays. */
  countsDown: boolean;
}

/** Plan weeks up to the last fortnight, which is two stretches counted back from the race. */
export function stretchesOf(
  weeks: readonly CourseWeek[],
  { startDate, raceDate }: PlanEnrollment,
): Stretch[] {
  const length = daysBetween(startDate, raceDate);
  return weeks.map((week, index): Stretch => {
    const left = weeks.length - index;
    if (left === 1)
      return {
        week: { ...week, phase: 'taper' },
        daysOut: { least: 1, most: TAPER.days },
        countsDown: true,
      };
    if (left === 2)
      return { week, daysOut: { least: TAPER.days + 1, most: PRE_TAPER.days }, countsDown: true };
    const most = length - index * 7;
    return {
      week,
      daysOut: { least: Math.max(most - 6, PRE_TAPER.days + 1), most },
      countsDown: false,
    };
  });
}

export function stretchAt(stretches: readonly Stretch[], daysOut: number): Stretch | undefined {
  return stretches.find((stretch) => daysOut >= stretch.daysOut.least) ?? stretches.at(-1);
}

/** Each plan week is described by the stretch that holds its middle day. */
export function outlineOf(stretches: readonly Stretch[]): PlanWeek[] {
  const length = stretches[0]?.daysOut.most ?? 0;
  return stretches.map((own, index) => {
    const { phase, lighter, aim } = (stretchAt(stretches, length - index * 7 - 3) ?? own).week;
    return { week: index + 1, phase, lighter, aim };
  });
}

import { daysBetween } from '../../calendar/days';
import type { PlanEnrollment, PlanWeek } from '../../model/plan';
import { isWithin, PRE_TAPER, TAPER } from '../../program/coachingLimits';
import type { Course } from './course';
import type { CourseWeek } from './courseWeek';
import type { TrainingDay } from './trainingDays';

/** A run of days that takes its sessions from one week of the course. */
export interface Stretch {
  week: CourseWeek;
  /** Days to the race, both ends included. */
  daysOut: { least: number; most: number };
  /** In the taper, order follows the countdown. Before it, it follows the weekdays. */
  countsDown: boolean;
}

/**
 * Where the second-last stretch begins. That is 14 days out, unless this would take just one day
 * from the plan week before: that day is the last long run, and is better left to it.
 */
function preTaperStart(
  { weeks, runsEarly }: Course,
  days: readonly TrainingDay[],
  length: number,
): number {
  const ownStart = length - (weeks.length - 2) * 7;
  const taken = days.filter(({ daysOut }) => daysOut > ownStart && daysOut <= PRE_TAPER.days);
  return taken.length <= 1 && !runsEarly ? ownStart : PRE_TAPER.days;
}

/** Plan weeks up to the last fortnight, which is two stretches counted back from the race. */
export function stretchesOf(
  course: Course,
  days: readonly TrainingDay[],
  { startDate, raceDate }: PlanEnrollment,
): Stretch[] {
  const length = daysBetween(startDate, raceDate);
  const preTaper = preTaperStart(course, days, length);
  return course.weeks.map((week, index): Stretch => {
    const left = course.weeks.length - index;
    if (left === 1)
      return {
        week: { ...week, phase: 'taper' },
        daysOut: { least: 1, most: TAPER.days },
        countsDown: true,
      };
    if (left === 2) {
      const daysOut = { least: TAPER.days + 1, most: preTaper };
      const room = days.filter((day) => isWithin(day.daysOut, daysOut)).length;
      return { week: { ...week, specs: week.specs.slice(0, room) }, daysOut, countsDown: true };
    }
    const most = length - index * 7;
    return { week, daysOut: { least: Math.max(most - 6, preTaper + 1), most }, countsDown: false };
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

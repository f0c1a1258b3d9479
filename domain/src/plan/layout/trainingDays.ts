import { kitOn } from '../../athlete/kits';
import { daysBetween, shiftDay, weekdayOf } from '../../calendar/days';
import type { Kit } from '../../model/profile';
import type { Context } from './draft';

export interface TrainingDay {
  date: string;
  daysOut: number;
  week: number;
  weekday: number;
  kit: Kit;
}

const SATURDAY = 6;

export const isWeekend = ({ weekday }: TrainingDay): boolean => weekday >= SATURDAY;

/** Every training day from the start to the eve of the race. */
export function trainingDaysOf({ enrollment, trainee }: Context): TrainingDay[] {
  const { startDate, raceDate, trainingDays } = enrollment;
  const length = daysBetween(startDate, raceDate);
  const firstWeekday = weekdayOf(startDate);
  const days: TrainingDay[] = [];
  for (let offset = 0; offset < length; offset++) {
    const weekday = ((firstWeekday - 1 + offset) % 7) + 1;
    if (!trainingDays.includes(weekday)) continue;
    const date = shiftDay(startDate, offset);
    days.push({
      date,
      daysOut: length - offset,
      week: Math.floor(offset / 7) + 1,
      weekday,
      kit: kitOn(trainee, date),
    });
  }
  return days;
}

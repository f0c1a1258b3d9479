import { dayOfDate } from '@hyrox/domain/calendar/days';

/** Today as `YYYY-MM-DD`, where this device is. */
export function currentDay(): string {
  return dayOfDate(new Date());
}

import { mondayOf, shiftDay } from '../calendar/days';
import { type LogSummary } from '../log/logSummary';

/** Consecutive Monday-to-Sunday weeks with a log. This week breaks nothing until it is over. */
export function weekStreak(logs: readonly LogSummary[], today: string): number {
  const thisMonday = mondayOf(today);
  const thisSunday = shiftDay(thisMonday, 6);
  const newestFirst = [...new Set(logs.map((log) => log.localDate))]
    .filter((day) => day <= thisSunday)
    .sort()
    .reverse();
  const [latest = ''] = newestFirst;
  let streak = latest >= thisMonday ? 1 : 0;
  let countedFrom = thisMonday;
  for (const day of newestFirst) {
    if (day >= countedFrom) continue;
    countedFrom = shiftDay(countedFrom, -7);
    if (day < countedFrom) break;
    streak += 1;
  }
  return streak;
}

export interface TrainedDay {
  day: string;
  trained: boolean;
}

/** Monday to Sunday of this week. */
export function daysOfWeek(logs: readonly LogSummary[], today: string): TrainedDay[] {
  const monday = mondayOf(today);
  const trained = new Set(
    logs.filter((log) => log.localDate >= monday).map((log) => log.localDate),
  );
  return Array.from({ length: 7 }, (_, offset) => {
    const day = shiftDay(monday, offset);
    return { day, trained: trained.has(day) };
  });
}

import { daysBetween, mondayOf, shiftDay } from '../calendar/days';
import { type LogSummary } from '../log/logSummary';

/** Consecutive Monday-to-Sunday weeks with a log. This week breaks nothing until it is over. */
export function weekStreak(logs: readonly LogSummary[], today: string): number {
  const monday = mondayOf(today);
  const weeksAgo = new Set<number>();
  let previous = '';
  for (const { localDate } of logs) {
    if (localDate !== previous) weeksAgo.add(Math.ceil(daysBetween(localDate, monday) / 7));
    previous = localDate;
  }
  let earlier = 0;
  while (weeksAgo.has(earlier + 1)) earlier += 1;
  return earlier + Number(weeksAgo.has(0));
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

import { mondayOf, shiftDay } from '../calendar/days';
import { EXERCISE_CATEGORIES, type ExerciseCategory } from '../model/vocabulary';
import { hasSplits, type LogSummary } from '../log/logSummary';

export interface Totals {
  sessions: number;
  activeSec: number;
  distanceM: number;
}

export interface WeekTotals extends Totals {
  monday: string;
}

export interface CategoryVolume {
  category: ExerciseCategory;
  sec: number;
}

/** Both ends included. */
export function logsBetween(logs: readonly LogSummary[], from: string, to: string): LogSummary[] {
  return logs.filter((log) => from <= log.localDate && log.localDate <= to);
}

export function totalsOf(logs: readonly LogSummary[]): Totals {
  const totals = { sessions: logs.length, activeSec: 0, distanceM: 0 };
  for (const log of logs) {
    totals.activeSec += log.activeSec;
    totals.distanceM += log.totalDistanceM;
  }
  return totals;
}

/** The logs of this week, Monday to Sunday, and of the weeks before it. */
export function logsOfLastWeeks(
  logs: readonly LogSummary[],
  today: string,
  weeks: number,
): LogSummary[] {
  const monday = mondayOf(today);
  return logsBetween(logs, shiftDay(monday, -7 * (weeks - 1)), shiftDay(monday, 6));
}

/** One entry a week, empty weeks too, ending with this one. */
export function weeklyTotals(
  logs: readonly LogSummary[],
  today: string,
  weeks: number,
): WeekTotals[] {
  const recent = logsOfLastWeeks(logs, today, weeks);
  return Array.from({ length: weeks }, (_, index) => {
    const monday = shiftDay(mondayOf(today), 7 * (index + 1 - weeks));
    return { monday, ...totalsOf(logsBetween(recent, monday, shiftDay(monday, 6))) };
  });
}

/** Without splits, a race counts half as running, as most finishers' do, and any other log as other work. */
function secByCategoryOf(log: LogSummary): LogSummary['secByCategory'] {
  if (hasSplits(log)) return log.secByCategory;
  const { kind, activeSec } = log;
  return kind === 'race' ? { run: activeSec / 2, station: activeSec / 2 } : { other: activeSec };
}

/** Working time by category, the largest first. */
export function volumeByCategory(logs: readonly LogSummary[]): CategoryVolume[] {
  const perLog = logs.map(secByCategoryOf);
  return EXERCISE_CATEGORIES.map((category) => ({
    category,
    sec: perLog.reduce((sec, one) => sec + (one[category] ?? 0), 0),
  }))
    .filter(({ sec }) => sec > 0)
    .sort((a, b) => b.sec - a.sec);
}

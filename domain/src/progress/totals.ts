import { mondayOf, shiftDay } from '../calendar/days';
import { EXERCISE_CATEGORIES, type ExerciseCategory } from '../model/vocabulary';
import { type LogSummary } from '../log/logSummary';
import { sumOf } from '../model/arithmetic';
import { type Activity } from '../model/log';

export interface Totals {
  sessions: number;
  activeSec: number;
  distanceM: number;
  runM: number;
  /** The sessions that were ticked, whose figures are the plan's estimates. */
  ticked: number;
}

export interface WeekTotals extends Totals {
  monday: string;
}

export interface CategoryVolume {
  category: ExerciseCategory;
  sec: number;
}

/** Both ends included. */
function logsBetween(logs: readonly LogSummary[], from: string, to: string): LogSummary[] {
  return logs.filter((log) => from <= log.localDate && log.localDate <= to);
}

export function totalsOf(logs: readonly LogSummary[]): Totals {
  const totals = { sessions: logs.length, activeSec: 0, distanceM: 0, runM: 0, ticked: 0 };
  for (const log of logs) {
    totals.activeSec += log.activeSec;
    totals.distanceM += log.totalDistanceM;
    totals.runM += log.runM ?? 0;
    if (log.asPlanned) totals.ticked += 1;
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

/** The head of a newest-first history that holds its last weeks, found without reading the rest. */
export function latestWeeksOf(
  logs: readonly LogSummary[],
  today: string,
  weeks: number,
): LogSummary[] {
  // A week to spare, since the order is by instant and a log's day is local.
  const from = shiftDay(mondayOf(today), -7 * weeks);
  const end = logs.findIndex(({ startedAt }) => startedAt < from);
  return logs.slice(0, end < 0 ? undefined : end);
}

/** The period before the last `weeks`, as far into it as today is into this one. */
export function logsOfPeriodBefore(
  logs: readonly LogSummary[],
  today: string,
  weeks: number,
): LogSummary[] {
  const sameDay = shiftDay(today, -7 * weeks);
  return logsBetween(logs, shiftDay(mondayOf(sameDay), -7 * (weeks - 1)), sameDay);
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

const ACTIVITY_CATEGORIES: Partial<Record<Activity, ExerciseCategory>> = {
  run: 'run',
  trail_run: 'run',
  row: 'row',
};

/** Without splits, a race counts half as running, as most finishers' do. */
function workByCategory(log: LogSummary): LogSummary['secByCategory'] {
  const { kind, activity, secByCategory } = log;
  if (activity) return { [ACTIVITY_CATEGORIES[activity] ?? 'other']: 1 };
  if (Object.values(secByCategory).some(Boolean)) return secByCategory;
  return kind === 'race' ? { run: 1, station: 1 } : { other: 1 };
}

/** A log's whole time, shared as its work was, so that the categories add up to the minutes trained. */
function secByCategoryOf(log: LogSummary): LogSummary['secByCategory'] {
  const work = workByCategory(log);
  const factor = log.activeSec / sumOf(Object.values(work));
  return Object.fromEntries(Object.entries(work).map(([name, sec]) => [name, sec * factor]));
}

/** Time by category, the largest first. */
export function volumeByCategory(logs: readonly LogSummary[]): CategoryVolume[] {
  const perLog = logs.map(secByCategoryOf);
  return EXERCISE_CATEGORIES.map((category) => ({
    category,
    sec: perLog.reduce((sec, one) => sec + (one[category] ?? 0), 0),
  }))
    .filter(({ sec }) => sec > 0)
    .sort((a, b) => b.sec - a.sec);
}

import { type Split, type WorkoutLog } from '../model/log';
import { dayAndMonth } from '../calendar/dayLabels';
import { sumOf } from '../model/arithmetic';
import { clockText } from '../text/time';
import { logDay, type LogSummary } from '../log/logSummary';
import { isTimedWork, racePartOf } from '../log/splits';

const REPEATS_CHARTED = 5;

/** A plan's steps differ in distance and load, so more are read than are charted. */
const REPEATS_READ = 15;

export interface SeriesRepeat {
  logId: string;
  day: string;
  splitsSec: number[];
  meanSec: number;
}

/** One piece of work, such as each 1 km run, across the repeats of a workout. */
export interface SplitSeries {
  key: string;
  /** A split that shows what the work is. */
  work: Split;
  /** Oldest first. */
  repeats: SeriesRepeat[];
}

/** A plan's sessions are separate workouts, so their family is what makes them repeats. */
const repeatKey = (log: LogSummary): string => log.family ?? log.workoutId;

/** The latest log of each workout that has lapped work, newest first. */
export function latestOfEachWorkout(logs: readonly LogSummary[], count: number): LogSummary[] {
  const latest = new Map<string, LogSummary>();
  for (const log of logs) {
    if (latest.size === count) break;
    if (!latest.has(repeatKey(log)) && log.lapped) latest.set(repeatKey(log), log);
  }
  return [...latest.values()];
}

/** A log and the earlier repeats of its workout, newest first. `logs` is newest first. */
export function repeatsOf(logs: readonly LogSummary[], logId: string): LogSummary[] {
  const start = logs.findIndex(({ id }) => id === logId);
  const anchor = logs[start];
  if (!anchor) return [];
  const isRepeat = (log: LogSummary): boolean =>
    log.workoutId === anchor.workoutId || repeatKey(log) === repeatKey(anchor);
  return logs.slice(start).filter(isRepeat).slice(0, REPEATS_READ);
}

/** The work and not its place, so that reordering a workout keeps a series. */
function seriesKey(split: Split): string {
  const { exerciseId = `${split.blockOrder}.${split.itemIndex}`, distanceM, reps, loadKg } = split;
  return [exerciseId, distanceM, reps, loadKg?.toFixed(1)].join('|');
}

function repeatOf(log: WorkoutLog, key: string): SeriesRepeat[] {
  const splitsSec = log.splits
    .filter((split) => isTimedWork(split) && seriesKey(split) === key)
    .map((split) => split.elapsedSec);
  if (splitsSec.length === 0) return [];
  const meanSec = sumOf(splitsSec) / splitsSec.length;
  return [{ logId: log.id, day: logDay(log), splitsSec, meanSec }];
}

/** A series for each piece of lapped work in the first log, over it and the logs after it in the list. */
export function splitSeries(newestFirst: readonly WorkoutLog[]): SplitSeries[] {
  const timed = newestFirst[0]?.splits.filter(isTimedWork) ?? [];
  const works = new Map(timed.map((split) => [seriesKey(split), split]));
  // Runs and stations first, since they are what the race is made of.
  const inRace = (split: Split): number => (racePartOf(split) ? 1 : 0);
  return [...works]
    .sort(([, a], [, b]) => inRace(b) - inRace(a))
    .map(([key, work]) => ({
      key,
      work,
      repeats: newestFirst
        .flatMap((log) => repeatOf(log, key))
        .slice(0, REPEATS_CHARTED)
        .reverse(),
    }));
}

/** "Average 5:10, 0:08 faster than on 2 Jan." */
export function trendText({ repeats }: SplitSeries): string {
  const [latest, before] = [repeats.at(-1), repeats.at(-2)];
  if (!latest) return '';
  const time = `${latest.splitsSec.length > 1 ? 'Average ' : ''}${clockText(latest.meanSec)}`;
  if (!before) return `${time}. Repeat this workout to compare.`;
  const gainSec = Math.round(before.meanSec) - Math.round(latest.meanSec);
  const change =
    gainSec === 0
      ? 'the same as'
      : `${clockText(Math.abs(gainSec))} ${gainSec > 0 ? 'faster' : 'slower'} than`;
  return `${time}, ${change} on ${dayAndMonth(before.day)}.`;
}

import { type Split, type WorkoutLog } from '../model/log';
import { type ExerciseCategory } from '../model/vocabulary';

/** A log without its splits: what lists and totals need, small enough to hold years of in memory. */
export type LogSummary = Pick<
  WorkoutLog,
  | 'id'
  | 'workoutId'
  | 'title'
  | 'oneOff'
  | 'legDay'
  | 'sessionId'
  | 'enrollmentId'
  | 'family'
  | 'kind'
  | 'raceShare'
  | 'startedAt'
  | 'activeSec'
  | 'totalDistanceM'
  | 'rpe'
  | 'shareStatus'
  | 'scores'
> & {
  localDate: string;
  secByCategory: Partial<Record<ExerciseCategory, number>>;
  /** It has splits that can be charted. */
  lapped?: boolean;
};

export const isMainWork = ({ role = 'main' }: Split): boolean => role === 'main';

/** A Lap ended it after a known amount of main work, so its time shows the athlete's speed. */
export function isTimedWork(split: Split): boolean {
  return isMainWork(split) && !split.byClock && split.elapsedSec > 0;
}

/** A race's result. In a relay it is the team's time, and the log's active time this athlete's share. */
export function finishSecOf({
  kind,
  scores,
}: Pick<WorkoutLog, 'kind' | 'scores'>): number | undefined {
  return kind === 'race' ? scores[0]?.timeSec : undefined;
}

export function logDay(log: WorkoutLog): string {
  return log.localDate ?? log.startedAt.slice(0, 10);
}

export function summariseLog(log: WorkoutLog): LogSummary {
  const secByCategory: LogSummary['secByCategory'] = {};
  for (const { category = 'other', elapsedSec } of log.splits) {
    secByCategory[category] = (secByCategory[category] ?? 0) + Math.round(elapsedSec);
  }
  const {
    id,
    workoutId,
    title,
    oneOff,
    sessionId,
    enrollmentId,
    family,
    kind,
    raceShare,
    startedAt,
    activeSec,
    totalDistanceM,
    rpe,
    shareStatus,
    scores,
  } = log;
  return {
    id,
    workoutId,
    title,
    oneOff,
    legDay: log.legDay,
    sessionId,
    enrollmentId,
    family,
    kind,
    raceShare,
    startedAt,
    activeSec,
    totalDistanceM,
    rpe,
    shareStatus,
    scores,
    localDate: logDay(log),
    secByCategory,
    lapped: log.splits.some(isTimedWork) || undefined,
  };
}

export function hasSplits(log: LogSummary): boolean {
  return Object.keys(log.secByCategory).length > 0;
}

import { findExercise } from '../catalog/exercises';
import { sumOf } from '../model/arithmetic';
import { type Split, type WorkoutLog } from '../model/log';
import { type ExerciseCategory } from '../model/vocabulary';
import { type Evidence, evidenceOf } from './evidence';
import { isTimedWork, racePartOf } from './splits';
import { asOneRun } from './timedWork';

const KEPT_FIELDS = [
  'id',
  'workoutId',
  'title',
  'oneOff',
  'asPlanned',
  'hard',
  'activity',
  'legDay',
  'sessionId',
  'enrollmentId',
  'family',
  'kind',
  'division',
  'raceShare',
  'startedAt',
  'activeSec',
  'totalDistanceM',
  'rpe',
  'plannedRpe',
  'notes',
  'shareStatus',
  'scores',
] as const satisfies (keyof WorkoutLog)[];
type KeptFields = Pick<WorkoutLog, (typeof KEPT_FIELDS)[number]>;

interface Running {
  runM?: number;
  runSec?: number;
  /** The longest stretch without a break. */
  longestRunSec?: number;
}

/** A log without its splits: what lists, totals and ability need, small enough to hold years of in memory. */
export interface LogSummary extends KeptFields, Running {
  localDate: string;
  secByCategory: Partial<Record<ExerciseCategory, number>>;
  /** It has splits that can be charted. */
  lapped?: boolean;
  evidence?: Evidence;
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

function runsIn(log: WorkoutLog): Split[] {
  const whole = asOneRun(log.activity === 'trail_run' ? { ...log, activity: 'run' } : log);
  if (whole) return [whole];
  return log.activity ? [] : log.splits.filter((split) => racePartOf(split) === 'run');
}

function runningIn(log: WorkoutLog): Running {
  const runs = runsIn(log);
  const timesSec = runs.map(({ elapsedSec }) => Math.round(elapsedSec));
  if (runs.length === 0) return {};
  return {
    runM: sumOf(runs.map(({ distanceM = 0 }) => distanceM)),
    runSec: sumOf(timesSec),
    longestRunSec: Math.max(...timesSec),
  };
}

export function summariseLog(log: WorkoutLog): LogSummary {
  const secByCategory: LogSummary['secByCategory'] = {};
  for (const { category, exerciseId = '', elapsedSec } of log.splits) {
    const key = category ?? findExercise(exerciseId)?.category ?? 'other';
    secByCategory[key] = (secByCategory[key] ?? 0) + Math.round(elapsedSec);
  }
  return {
    // With a spread first, V8 gives each summary its own hidden class, which slows every pass over them.
    localDate: logDay(log),
    ...(Object.fromEntries(KEPT_FIELDS.map((field) => [field, log[field]])) as KeptFields),
    ...runningIn(log),
    secByCategory,
    lapped: (!log.asPlanned && log.splits.some(isTimedWork)) || undefined,
    evidence: evidenceOf(log),
  };
}

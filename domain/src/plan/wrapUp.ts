import { earliestFirst } from '../calendar/days';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Split, type WorkoutLog } from '../model/log';
import { type Plan } from '../model/plan';
import { finishSecOf } from '../log/logSummary';
import { totalsOf } from '../progress/totals';
import { doseText } from '../workout/describe';
import { runMetres } from '../workout/estimate';
import { isDone } from './sessionStatus';
import { logOf, type LogsById, plannedMinOf } from './weekSummary';

export interface PlanTotals {
  doneCount: number;
  sessionCount: number;
  /** Rounded down, so that 100 means all. */
  percent: number;
  activeSec: number;
  distanceM: number;
  /** Sessions marked done without the timer, which count with their planned time and running. */
  unloggedCount: number;
  raceSec: number | undefined;
}

export function completionOf({
  sessions,
}: Plan): Pick<PlanTotals, 'doneCount' | 'sessionCount' | 'percent'> {
  const doneCount = sessions.filter(isDone).length;
  const percent = Math.floor((100 * doneCount) / Math.max(1, sessions.length));
  return { doneCount, sessionCount: sessions.length, percent };
}

export function planTotals(plan: Plan, logs: LogsById, trainee: Trainee): PlanTotals {
  const done = plan.sessions.filter(isDone);
  const unlogged = done.filter((session) => !logOf(session, logs));
  let { activeSec, distanceM } = totalsOf(done.flatMap((session) => logOf(session, logs) ?? []));
  for (const session of unlogged) {
    activeSec += plannedMinOf(plan, session) * 60;
    distanceM += runMetres(plan.workouts[session.workoutId]?.blocks ?? [], trainee);
  }
  const race = done.find(({ kind }) => kind === 'race');
  const result = race && logOf(race, logs);
  return {
    ...completionOf(plan),
    activeSec,
    distanceM,
    unloggedCount: unlogged.length,
    raceSec: result && finishSecOf(result),
  };
}

export interface BenchmarkMove {
  /** Names the work exactly, so that only like is compared with like. */
  key: string;
  label: string;
  firstSec: number;
  /** Undefined for a test that was done once. */
  lastSec: number | undefined;
}

function testOf(log: WorkoutLog, splits: Split[]): BenchmarkMove {
  const [only] = splits;
  const exerciseId = splits.length === 1 ? only?.exerciseId : undefined;
  return {
    key: splits.map((each) => [each.exerciseId, each.distanceM, each.reps, each.loadKg]).join('|'),
    label: exerciseId
      ? `${exerciseOf(exerciseId).name}, ${doseText({ ...only, exerciseId })}`
      : log.title,
    firstSec: splits.reduce((sec, split) => sec + split.elapsedSec, 0),
    lastSec: undefined,
  };
}

/** A For Time is one test; efforts with rest between them are one each. Easy running is none. */
function testsIn(log: WorkoutLog): BenchmarkMove[] {
  const main = log.splits.filter(({ role = 'main' }) => role === 'main');
  const isOneGo = ([first]: Split[]): boolean =>
    log.scores.some(
      ({ blockOrder, format }) => blockOrder === first?.blockOrder && format === 'for_time',
    );
  return [...new Set(main.map(({ blockOrder }) => blockOrder))]
    .map((order) => main.filter(({ blockOrder }) => blockOrder === order))
    .flatMap((splits) => (isOneGo(splits) ? [splits] : splits.map((split) => [split])))
    .filter((splits) => !splits.some(({ byClock, paceZone }) => byClock || paceZone === 'easy'))
    .map((splits) => testOf(log, splits));
}

/** The first and the latest time of each test in these benchmark logs. */
export function benchmarkMoves(logs: readonly WorkoutLog[]): BenchmarkMove[] {
  const moves = new Map<string, BenchmarkMove>();
  const oldestFirst = [...logs].sort((a, b) => earliestFirst(a.startedAt, b.startedAt));
  for (const test of oldestFirst.flatMap(testsIn)) {
    const first = moves.get(test.key);
    moves.set(test.key, first ? { ...first, lastSec: test.firstSec } : test);
  }
  return [...moves.values()];
}

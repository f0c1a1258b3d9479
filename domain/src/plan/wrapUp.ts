import { isMainWork } from '../log/splits';
import { earliestFirst } from '../calendar/days';
import { exerciseOf } from '../catalog/exercises';
import { finishSecOf } from '../log/logSummary';
import { sumOf } from '../model/arithmetic';
import { type Split, type WorkoutLog } from '../model/log';
import { doseText } from '../workout/describe';
import { type DerivedPlan } from './derivePlan';
import { isDone, isFinal } from './sessionStatus';
import { askedOf } from './weekSummary';

export interface Completion {
  doneCount: number;
  sessionCount: number;
  /** Rounded down, so that 100 means all. */
  percent: number;
}

export function completionOf(plan: DerivedPlan): Completion {
  const asked = askedOf(plan);
  const doneCount = asked.filter(isDone).length;
  const percent = Math.floor((100 * doneCount) / Math.max(1, asked.length));
  return { doneCount, sessionCount: asked.length, percent };
}

export interface PlanTotals extends Completion {
  activeSec: number;
  distanceM: number;
  /** Sessions that count with the plan's estimates. */
  tickedCount: number;
  /** The log of the plan's race, when it has a finish time. */
  result: { logId: string; finishSec: number } | undefined;
}

/** Read from the logs alone, so that nothing learned later changes them. */
export function planTotals(plan: DerivedPlan): PlanTotals {
  const logs = plan.sessions.flatMap(({ id }) => plan.logs.get(id) ?? []);
  const race = plan.sessions.find((session) => isFinal(session, plan.enrollment));
  const raceLog = race && plan.logs.get(race.id);
  const finishSec = raceLog && finishSecOf(raceLog);
  return {
    ...completionOf(plan),
    activeSec: sumOf(logs.map(({ activeSec }) => activeSec)),
    distanceM: sumOf(logs.map(({ totalDistanceM }) => totalDistanceM)),
    tickedCount: logs.filter(({ asPlanned }) => asPlanned).length,
    result: raceLog && finishSec ? { logId: raceLog.id, finishSec } : undefined,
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
  const main = log.splits.filter(isMainWork);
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

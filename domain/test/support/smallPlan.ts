import { shiftDay } from '../../src/calendar/days';
import { workoutLogSchema } from '../../src/model/log';
import { type Plan, planEnrollmentSchema, planSessionSchema } from '../../src/model/plan';
import { workoutSchema } from '../../src/model/workout';
import { inCalendarOrder } from '../../src/plan/weeks';
import { summariseLog } from '../../src/log/logSummary';

const NOW = '2027-03-01T08:00:00.000Z';

const DATES = { startDate: '2027-03-01', raceDate: '2027-04-03' };
const PHASES = ['base', 'base', 'build', 'specific', 'taper'];
const RUN = { exerciseId: 'run', distanceM: 5000, paceZone: 'easy' };
const PUSH = { exerciseId: 'sled_push', distanceM: 25 };
const DAYS = [
  {
    name: 'mon',
    offset: 0,
    title: 'Intervals',
    kind: 'run_intervals',
    hard: true,
    min: 40,
    item: RUN,
  },
  { name: 'wed', offset: 2, title: 'Sleds', kind: 'sled', hard: true, min: 50, item: PUSH },
  { name: 'sat', offset: 5, title: 'Long run', kind: 'endurance', hard: false, min: 60, item: RUN },
];

/**
 * A plan of format version 1. Five weeks from Monday 1 March 2027, with sessions `mon1`, `wed1`, `sat1`, `mon2` and so on. They
 * last 40, 50 and 60 minutes, the long run 5 more each week. `race` takes the last Saturday, 3 April.
 */
export function smallPlan(): Plan {
  const rows = PHASES.flatMap((phase, index) =>
    DAYS.map(({ name, offset, title, kind, hard, min, item }) => {
      const long = name === 'sat';
      const row = { id: `${name}${index + 1}`, phase, title, kind, hard, long, item };
      return {
        ...row,
        ...(row.id === 'sat5' && { id: 'race', title: 'Race day', kind: 'race', long: false }),
        min: long ? min + 5 * index : min,
        scheduledDate: shiftDay(DATES.startDate, 7 * index + offset),
      };
    }),
  );
  const blocksOf = ({ item }) => [{ order: 0, format: 'for_time', rounds: 1, items: [item] }];
  const sessions = rows.map((row) =>
    planSessionSchema.parse({
      ...row,
      ...{ updatedAt: NOW, enrollmentId: 'plan', week: 1, day: 1, status: 'upcoming' },
      workoutId: `workout-${row.id}`,
      spec: { ...row, family: row.kind, purpose: '', focus: 'mixed', blocks: blocksOf(row) },
    }),
  );
  const workouts = rows.map((row) =>
    workoutSchema.parse({
      ...{ updatedAt: NOW, source: 'plan', focus: 'mixed', level: 'intermediate' },
      id: `workout-${row.id}`,
      title: row.title,
      estDurationMin: row.min,
      blocks: blocksOf(row),
    }),
  );
  return {
    enrollment: planEnrollmentSchema.parse({
      ...DATES,
      ...{ id: 'plan', updatedAt: NOW, templateId: 'small', status: 'active' },
      trainingDays: [1, 3, 6],
      weeks: PHASES.map((phase, at) => ({
        week: at + 1,
        phase,
        lighter: false,
        aim: `Aim ${at + 1}.`,
      })),
      template: {
        ...{ id: 'small', title: 'Small', raceCategory: 'open', level: 'intermediate' },
        ...{ weeks: 5, sessionsPerWeek: 3 },
        sessions: inCalendarOrder(DATES, sessions)
          .filter(({ kind }) => kind !== 'race')
          .map((session) => ({ ...session, workoutSpec: session.spec })),
      },
    }),
    sessions: inCalendarOrder(DATES, sessions),
    workouts: Object.fromEntries(workouts.map((workout) => [workout.id, workout])),
  };
}

export const smallLog = (fields = {}) =>
  workoutLogSchema.parse({
    ...{ id: 'log', workoutId: 'workout', updatedAt: NOW, startedAt: NOW, endedAt: NOW },
    ...{ sharedHealth: false, sharedActivity: false, shareStatus: 'none' },
    ...{ activeSec: 1800, totalDistanceM: 4000, splits: [] },
    ...fields,
  });

/** Marks sessions done, each with a log of the given fields, or with none for `null`. */
export function trained(plan: Plan, done: Record<string, object | null>) {
  const logs = new Map();
  const sessions = plan.sessions.map((session) => {
    const fields = done[session.id];
    if (fields === undefined) return session;
    const logId = fields ? `log-${session.id}` : undefined;
    if (fields) logs.set(logId, summariseLog(smallLog({ id: logId, ...fields })));
    return { ...session, status: 'done' as const, logId };
  });
  return { plan: { ...plan, sessions }, logs };
}

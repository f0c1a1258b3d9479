import { shiftDay } from '@hyrox/domain/calendar/days';
import { workoutLogSchema } from '@hyrox/domain/model/log';
import { type Plan, planEnrollmentSchema, planSessionSchema } from '@hyrox/domain/model/plan';
import type { Change } from '@hyrox/domain/model/records';
import { workoutSchema } from '@hyrox/domain/model/workout';
import { aProfile, SEEDED_AT } from '../../../domain/test/support/profile';

export { aProfile, SEEDED_AT };

/** Three rounds of a 1 km run, for time. */
export const aWorkout = (fields = {}) =>
  workoutSchema.parse({
    id: 'workout',
    title: 'Three kilometres',
    source: 'custom',
    focus: 'endurance',
    level: 'intermediate',
    estDurationMin: 16,
    blocks: [
      { order: 0, format: 'for_time', rounds: 3, items: [{ exerciseId: 'run', distanceM: 1000 }] },
    ],
    updatedAt: SEEDED_AT,
    ...fields,
  });

const runSplits = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    blockOrder: 0,
    round: index + 1,
    itemIndex: 0,
    elapsedSec: 300,
    distanceM: 1000,
    exerciseId: 'run',
    category: 'run',
    paceZone: 'threshold',
  }));

export const aLog = (fields = {}) =>
  workoutLogSchema.parse({
    id: 'log',
    workoutId: 'workout',
    title: 'Three kilometres',
    startedAt: '2027-01-04T09:00:00.000Z',
    endedAt: '2027-01-04T09:15:00.000Z',
    activeSec: 900,
    totalDistanceM: 3000,
    sharedHealth: false,
    sharedActivity: false,
    shareStatus: 'none',
    splits: runSplits(3),
    updatedAt: SEEDED_AT,
    ...fields,
  });

export const logChange = (fields = {}): Change => ({ type: 'workoutLog', record: aLog(fields) });

/** A four-week plan with one session a week, from Monday 4 January 2027. Its sessions are `<id>-1` and on. */
export function aShortPlan(id: string, fields = {}): Plan {
  const startDate = '2027-01-04';
  const enrollment = planEnrollmentSchema.parse({
    id,
    title: `Plan ${id}`,
    templateId: 'template',
    startDate,
    raceDate: shiftDay(startDate, 28),
    status: 'active',
    createdAt: SEEDED_AT,
    updatedAt: SEEDED_AT,
    ...fields,
  });
  const sessions = [1, 2, 3, 4].map((week) =>
    planSessionSchema.parse({
      id: `${id}-${week}`,
      enrollmentId: id,
      week,
      day: 1,
      scheduledDate: shiftDay(startDate, (week - 1) * 7),
      workoutId: `${id}-workout-${week}`,
      status: 'upcoming',
      updatedAt: SEEDED_AT,
    }),
  );
  const workouts = sessions.map(({ workoutId }) => [
    workoutId,
    aWorkout({ id: workoutId, source: 'plan' }),
  ]);
  return { enrollment, sessions, workouts: Object.fromEntries(workouts) };
}

/** `count` logs of 50 splits, one a day up to 4 January 2027. */
export const manyLogs = (count: number): Change[] =>
  Array.from({ length: count }, (_, index) => {
    const day = shiftDay('2027-01-04', -index);
    return logChange({
      id: `log-${index}`,
      startedAt: `${day}T09:00:00.000Z`,
      endedAt: `${day}T10:00:00.000Z`,
      splits: runSplits(50),
    });
  });

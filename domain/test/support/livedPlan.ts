import { traineeOf } from '../../src/athlete/trainee';
import { shiftDay } from '../../src/calendar/days';
import { type WorkoutLog } from '../../src/model/log';
import { type Plan } from '../../src/model/plan';
import { type Profile } from '../../src/model/profile';
import { type ProgramTemplate } from '../../src/model/program';
import { type Change } from '../../src/model/records';
import { type DerivedPlan, derivePlan } from '../../src/plan/derivePlan';
import { bareInputs } from '../../src/plan/inputs';
import { keepSession, tickOf, tickSession } from '../../src/plan/sessionActs';
import { openSessions, sessionOf } from '../../src/plan/sessionStatus';
import { planFor, type PlanRequest } from '../../src/plan/startPlan';
import { type Act, planAfter } from '../../src/plan/writes';
import { aProfile, SEEDED_AT } from './profile';

/** A plan's inputs hold only summaries, so the logs that acts made are carried beside it. */
export type LivedPlan = DerivedPlan & { wholeLogs: Record<string, WorkoutLog> };

let made = 0;
export const originOn = (day: string) => ({
  userId: '',
  now: `${day}T06:00:00.000Z`,
  newId: () => `made-${(made += 1)}`,
});

/** A plan on its first day. Unless said, it runs its program's length from Monday 1 March 2027 to a Saturday. */
export function startedPlan(
  template: ProgramTemplate,
  { profile = aProfile(), ...request }: Partial<PlanRequest & { profile: Profile }> = {},
): LivedPlan {
  const { startDate = '2027-03-01' } = request;
  const plan = planFor(
    {
      ...{ template, startDate, raceDate: shiftDay(startDate, 7 * template.weeks - 2) },
      division: { raceCategory: template.raceCategory, sex: profile.sex },
      ...request,
    },
    bareInputs(profile, startDate),
    originOn(startDate),
  );
  return { ...plan, wholeLogs: {} };
}

/** The same facts on another day. */
export function on(plan: LivedPlan, today: string): LivedPlan {
  const { profile, logs, planEnrollment } = plan.inputs;
  const inputs = { ...plan.inputs, today, trainee: traineeOf(profile, logs, today) };
  return { ...plan, ...derivePlan(inputs, planEnrollment[plan.enrollment.id] ?? plan.enrollment) };
}

export function after(plan: LivedPlan, ...acts: Act[]): LivedPlan {
  return acts.reduce((before, act) => {
    const origin = originOn(before.inputs.today);
    const writes = act(before, origin);
    const logs = [...writes.bookkeeping, ...writes.facts]
      .filter(({ type }) => type === 'workoutLog')
      .map(({ record }) => [record.id, record]);
    const wholeLogs = { ...before.wholeLogs, ...Object.fromEntries(logs) };
    return { ...planAfter(before, () => writes, origin), wholeLogs };
  }, plan);
}

export const saveLog =
  (record: WorkoutLog): Act =>
  () => ({ bookkeeping: [], facts: [{ type: 'workoutLog', record }] });

/** A session done today as the player would save it: with the planned figures, unless `fields` has others. */
export const playSession =
  (sessionId: string, fields = {}): Act =>
  (plan, origin) => {
    const session = { ...sessionOf(plan, sessionId), scheduledDate: plan.inputs.today };
    const log = { ...tickOf(plan, session, origin), id: `log-${sessionId}`, asPlanned: undefined };
    return {
      bookkeeping: keepSession(sessionId)(plan, origin).bookkeeping,
      facts: [{ type: 'workoutLog', record: { ...log, ...fields } }],
    };
  };

/** The plan on `day`, with each session before it done on its own day. */
export function doneBefore(plan: LivedPlan, day: string, doIt = tickSession): LivedPlan {
  const next = openSessions(plan).find(({ scheduledDate }) => scheduledDate >= plan.inputs.today);
  if (!next || next.scheduledDate >= day) return on(plan, day);
  return doneBefore(after(on(plan, next.scheduledDate), doIt(next.id)), day, doIt);
}

/** What a device or the server holds of a plan. One that was not derived is stored whole, as format version 1 did. */
export function planRecords(plan: Plan | LivedPlan): Change[] {
  const { enrollment, sessions, workouts } = plan;
  const tables: Partial<Record<string, unknown>> =
    'inputs' in plan
      ? { ...plan.inputs, workoutLog: plan.wholeLogs }
      : { workout: workouts, planSession: sessions, planEnrollment: [enrollment] };
  return ['workout', 'planSession', 'workoutLog', 'planProgram', 'planEnrollment'].flatMap((type) =>
    Object.values(tables[type] ?? {}).map(
      (record) =>
        ({
          type,
          record: { ...record, updatedAt: SEEDED_AT },
        }) as Change,
    ),
  );
}

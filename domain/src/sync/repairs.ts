import { type Plan, type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Change } from '../model/records';
import { type Workout } from '../model/workout';
import { planChanges } from '../plan/changes';
import {
  abandonPlan,
  hasNothingOpen,
  isDone,
  markDone,
  skipOpenSessions,
} from '../plan/sessionStatus';
import { weekOn } from '../plan/weeks';
import { type LogSummary } from '../log/logSummary';

// Records merge one by one, which can break the rules that span several. These repairs restore
// them, and come out the same on every device.

/** An account's live records. */
export interface MergedRecords {
  planEnrollment: Record<string, PlanEnrollment>;
  planSession: Record<string, PlanSession>;
  workout: Record<string, Workout>;
  logs: readonly Pick<LogSummary, 'id' | 'sessionId'>[];
}

const workoutIdsOf = ({ workoutId, plannedWorkoutId }: PlanSession): string[] =>
  plannedWorkoutId ? [workoutId, plannedWorkoutId] : [workoutId];

/** The sessions that logs name, and the workouts that sessions name, which are not live. */
export function danglingIds(records: MergedRecords): Record<'planSession' | 'workout', string[]> {
  const sessionIds = records.logs.flatMap(({ sessionId }) => sessionId ?? []);
  const workoutIds = Object.values(records.planSession).flatMap(workoutIdsOf);
  return {
    planSession: [...new Set(sessionIds)].filter((id) => !records.planSession[id]),
    workout: [...new Set(workoutIds)].filter((id) => !records.workout[id]),
  };
}

/**
 * Brings back dangling records that one device dropped from a plan while another was using them.
 * A workout of the athlete's own stays deleted, since they chose that.
 */
export function revivalsOf(tombstones: readonly Change[], records: MergedRecords): Change[] {
  return tombstones.flatMap(({ type, record }): Change[] => {
    if (type === 'workout' && record.source === 'plan') {
      return [{ type, record: { ...record, deleted: false } }];
    }
    if (type !== 'planSession') return [];
    const enrollment = records.planEnrollment[record.enrollmentId];
    if (!enrollment) return [];
    const week = weekOn(enrollment, record.scheduledDate);
    return [{ type, record: { ...record, week, deleted: false } }];
  });
}

const startedMs = (plan: PlanEnrollment): number => Date.parse(plan.createdAt ?? plan.startDate);

function latestStartedFirst(a: PlanEnrollment, b: PlanEnrollment): number {
  return startedMs(b) - startedMs(a) || (a.id < b.id ? 1 : -1);
}

export function planOf(records: MergedRecords, enrollment: PlanEnrollment): Plan {
  const sessions = Object.values(records.planSession).filter(
    ({ enrollmentId }) => enrollmentId === enrollment.id,
  );
  const workouts = sessions.flatMap(workoutIdsOf).flatMap((id) => records.workout[id] ?? []);
  return { enrollment, sessions, workouts: Object.fromEntries(workouts.map((w) => [w.id, w])) };
}

function withLoggedSessionsDone(plan: Plan, logIds: Map<string, string>, now: string): Plan {
  const next = plan.sessions
    .filter((session) => logIds.has(session.id) && !isDone(session))
    .reduce((each, { id }) => markDone(each, id, now, logIds.get(id)), plan);
  // Two devices may each have closed one of the last two sessions, so neither completed the plan.
  return hasNothingOpen(next) ? skipOpenSessions(next, now) : next;
}

function lostTo(plan: Plan, winner: PlanEnrollment, today: string): Plan {
  const ended = abandonPlan(plan, today);
  return { ...ended, enrollment: { ...ended.enrollment, lostToId: winner.id } };
}

/** A session that has a log is done, a finished plan is completed, and only the last one started is active. */
export function planRepairs(records: MergedRecords, now: string, today: string): Change[] {
  const logIds = new Map(
    records.logs.flatMap(({ id, sessionId }) => (sessionId ? [[sessionId, id] as const] : [])),
  );
  let winner: PlanEnrollment | undefined;
  return Object.values(records.planEnrollment)
    .sort(latestStartedFirst)
    .flatMap((enrollment) => {
      const plan = planOf(records, enrollment);
      const next = withLoggedSessionsDone(plan, logIds, now);
      if (next.enrollment.status !== 'active') return planChanges(plan, next);
      winner ??= enrollment;
      return planChanges(plan, winner === enrollment ? next : lostTo(next, winner, today));
    });
}

/** A plan that sync ended in favour of the one now active, for the athlete to be told of. */
export function lostPlans(
  enrollments: MergedRecords['planEnrollment'],
): { lost: PlanEnrollment; kept: PlanEnrollment }[] {
  return Object.values(enrollments).flatMap((lost) => {
    const kept = enrollments[lost.lostToId ?? ''];
    return kept?.status === 'active' ? [{ lost, kept }] : [];
  });
}

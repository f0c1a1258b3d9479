import { type Plan, type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Change } from '../model/records';
import { planChanges } from '../plan/changes';
import { isDone, markDone } from '../plan/sessionStatus';
import { type LogSummary } from '../progress/logSummary';

/** An account's live records, after a full download. */
export interface MergedRecords {
  planEnrollment: Record<string, PlanEnrollment>;
  planSession: Record<string, PlanSession>;
  logs: readonly Pick<LogSummary, 'id' | 'sessionId'>[];
}

const startedMs = (plan: PlanEnrollment): number => Date.parse(plan.createdAt ?? plan.startDate);

/** The same on every device, whatever order the plans arrived in. */
function latestStartedFirst(a: PlanEnrollment, b: PlanEnrollment): number {
  return startedMs(b) - startedMs(a) || (a.id < b.id ? 1 : -1);
}

function withLoggedSessionsDone(plan: Plan, logIds: Map<string, string>, now: string): Plan {
  return plan.sessions
    .filter((session) => logIds.has(session.id) && !isDone(session))
    .reduce((next, { id }) => markDone(next, id, now, logIds.get(id)), plan);
}

/**
 * Records merge one by one, which can break rules that span several. These saves restore them: a
 * session that has a log is done, and only the plan started last is active.
 */
export function repairsFor(records: MergedRecords, now: string): Change[] {
  const logIds = new Map(
    records.logs.flatMap(({ id, sessionId }) => (sessionId ? [[sessionId, id] as const] : [])),
  );
  const sessions = Object.values(records.planSession);
  let active: PlanEnrollment | undefined;
  return Object.values(records.planEnrollment)
    .sort(latestStartedFirst)
    .flatMap((enrollment) => {
      const own = sessions.filter(({ enrollmentId }) => enrollmentId === enrollment.id);
      const plan: Plan = { enrollment, sessions: own, workouts: {} };
      const next = withLoggedSessionsDone(plan, logIds, now);
      if (next.enrollment.status !== 'active') return planChanges(plan, next);
      active ??= next.enrollment;
      if (active.id === enrollment.id) return planChanges(plan, next);
      return planChanges(plan, {
        ...next,
        enrollment: {
          ...enrollment,
          status: 'abandoned',
          template: undefined,
          lostToId: active.id,
        },
      });
    });
}

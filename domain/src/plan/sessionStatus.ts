import { shiftDay } from '../calendar/days';
import { Refusal } from '../model/origin';
import { type Plan, type PlanSession } from '../model/plan';

/** What the athlete sees. "Missed" is never stored: the session can still be done, moved or skipped. */
export type SessionState = PlanSession['status'] | 'missed';

export const isOpen = (session: PlanSession): boolean => session.status === 'upcoming';
export const isDone = (session: PlanSession): boolean => session.status === 'done';

export function isMissed(session: PlanSession, today: string): boolean {
  return isOpen(session) && session.scheduledDate < today;
}

/** Today lists a missed session for this long. */
const MISSED_SHOWN_DAYS = 7;

export function mayStillBeDone(session: PlanSession, today: string): boolean {
  return isOpen(session) && session.scheduledDate >= shiftDay(today, -MISSED_SHOWN_DAYS);
}

/** The race takes a result from its day on. */
export function isRaceDue({ kind, scheduledDate }: PlanSession, today: string): boolean {
  return kind === 'race' && scheduledDate <= today;
}

export function sessionState(session: PlanSession, today: string): SessionState {
  return isMissed(session, today) ? 'missed' : session.status;
}

export function sessionOf(plan: Plan, sessionId: string): PlanSession {
  const session = plan.sessions.find(({ id }) => id === sessionId);
  if (!session) throw new Refusal('That session is no longer in your plan.');
  return session;
}

/** True when no session is left to do. The wrap-up is then due, even if all were skipped. */
export function hasNothingOpen(plan: Plan): boolean {
  return !plan.sessions.some(isOpen);
}

function withSessions(plan: Plan, sessions: PlanSession[], now: string): Plan {
  const next = { ...plan, sessions };
  if (plan.enrollment.status !== 'active' || !hasNothingOpen(next) || !sessions.some(isDone))
    return next;
  return {
    ...next,
    enrollment: { ...plan.enrollment, status: 'completed', completedAt: now, template: undefined },
  };
}

function replaced(plan: Plan, sessionId: string, fields: Partial<PlanSession>): PlanSession[] {
  const target = sessionOf(plan, sessionId);
  return plan.sessions.map((session) => (session === target ? { ...session, ...fields } : session));
}

export function markDone(plan: Plan, sessionId: string, now: string, logId?: string): Plan {
  return withSessions(
    plan,
    replaced(plan, sessionId, { status: 'done', ...(logId && { logId }) }),
    now,
  );
}

export function skipSession(plan: Plan, sessionId: string, now: string): Plan {
  return withSessions(
    plan,
    replaced(plan, sessionId, { status: 'skipped', logId: undefined }),
    now,
  );
}

/** Undoes "done" or "skipped". The session's log stays in the athlete's history. */
export function reopenSession(plan: Plan, sessionId: string): Plan {
  const { enrollment } = plan;
  return {
    ...plan,
    enrollment:
      enrollment.status === 'completed'
        ? { ...enrollment, status: 'active', completedAt: undefined }
        : enrollment,
    sessions: replaced(plan, sessionId, { status: 'upcoming', logId: undefined }),
  };
}

export function skipOpenSessions(plan: Plan, now: string): Plan {
  return withSessions(
    plan,
    plan.sessions.map((session) => (isOpen(session) ? { ...session, status: 'skipped' } : session)),
    now,
  );
}

/** Keeps what happened, and lets go of the sessions that never came and of the template copy. */
export function abandonPlan(plan: Plan, today: string): Plan {
  const sessions = plan.sessions.filter(
    (session) => isDone(session) || session.scheduledDate < today,
  );
  const used = new Set(sessions.flatMap((each) => [each.workoutId, each.plannedWorkoutId]));
  return {
    enrollment: { ...plan.enrollment, status: 'abandoned', template: undefined },
    sessions,
    workouts: Object.fromEntries(Object.entries(plan.workouts).filter(([id]) => used.has(id))),
  };
}

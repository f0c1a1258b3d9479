import { Refusal } from '../model/origin';
import { type Plan, type PlanEnrollment, type PlanSession } from '../model/plan';

export const isOpen = (session: PlanSession): boolean => session.status === 'upcoming';
export const isDone = (session: PlanSession): boolean => session.status === 'done';

/** A commitment is the athlete's own business: the plan shows it, and never holds it against them. */
export const isCommitment = ({ kind }: PlanSession): boolean => kind === 'commitment';

export const isHandEdited = (session: PlanSession): boolean =>
  session.plannedWorkoutId !== undefined;

/** "Missed" is never stored: the session can still be logged, moved or skipped. */
export function isMissed(session: PlanSession, today: string): boolean {
  return isOpen(session) && !isCommitment(session) && session.scheduledDate < today;
}

/** The race, or the test that closes a base block. */
export function isFinal({ key, kind, scheduledDate }: PlanSession, plan: PlanEnrollment): boolean {
  return key === 'race' || (kind === 'race' && scheduledDate === plan.raceDate);
}

/** A race takes a result from its day on. */
export function isRaceDue({ kind, scheduledDate }: PlanSession, today: string): boolean {
  return kind === 'race' && scheduledDate <= today;
}

export function openSessions({ sessions }: Pick<Plan, 'sessions'>): PlanSession[] {
  return sessions.filter((session) => isOpen(session) && !isCommitment(session));
}

/** A race cannot be done before its day. A closing test can, but only as the last thing left, since it ends the plan. */
export function canTick(plan: Plan, session: PlanSession, today: string): boolean {
  const mayBeEarly =
    session.kind !== 'race' &&
    (!isFinal(session, plan.enrollment) || openSessions(plan).length === 1);
  return isOpen(session) && (mayBeEarly || session.scheduledDate <= today);
}

export function sessionOf(plan: Plan, sessionId: string): PlanSession {
  const session = plan.sessions.find(({ id }) => id === sessionId);
  if (!session) throw new Refusal('That session is no longer in your plan.');
  return session;
}

export function plannedMinOf(plan: Plan, session: PlanSession): number {
  return plan.workouts[session.workoutId]?.estDurationMin ?? 0;
}

export function titleOf(plan: Plan, session: PlanSession): string {
  return plan.workouts[session.workoutId]?.title ?? session.spec?.title ?? 'Session';
}

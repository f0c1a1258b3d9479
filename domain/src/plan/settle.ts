import { shiftDay } from '../calendar/days';
import { type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Change } from '../model/records';
import { type DerivedPlan } from './derivePlan';
import { currentEnrollment, type PlanRecords } from './inputs';
import { isHandEdited, openSessions } from './sessionStatus';
import { stands } from './storedSessions';
import { isExcused } from './timeOff';
import { weekSpan } from '../program/planDates';

export function storedEnrollment({ inputs, enrollment }: DerivedPlan): PlanEnrollment {
  return inputs.planEnrollment[enrollment.id] ?? enrollment;
}

/** A session as its row: what is stored if that stands, else what was laid out, and neither with a derived status. */
export function rowOf(plan: DerivedPlan, session: PlanSession): PlanSession {
  const { planSession, today } = plan.inputs;
  const row = planSession[session.id];
  return row && stands(row, plan.enrollment, plan.logs, today)
    ? row
    : { ...session, status: 'upcoming', logId: undefined };
}

/** Stores a session and its workout as they are shown. */
export function stored(plan: DerivedPlan, row: PlanSession): Change[] {
  const workout = plan.workouts[row.workoutId];
  const isFitted = workout && !isHandEdited(row) && workout !== plan.inputs.workout[workout.id];
  return [
    ...(isFitted ? [{ type: 'workout', record: workout } as const] : []),
    { type: 'planSession', record: row },
  ];
}

/** Format version 1 stored the skips of time off, which would outlast it as if they were the athlete's own. */
function withoutTimeOffSkip(plan: DerivedPlan, row: PlanSession): PlanSession {
  const wasOff = !row.key && row.status === 'skipped' && isExcused(plan, row);
  return wasOff ? { ...row, status: 'upcoming' } : row;
}

export interface Settlement {
  bookkeeping: Change[];
  /** As stored once that is saved. */
  enrollment: PlanEnrollment;
}

/**
 * Stores the sessions and weeks that have passed, so that no later change can lay them out anew.
 * `all` also stores those ahead, for a plan that will be laid out no more.
 */
export function settle(plan: DerivedPlan, all = false): Settlement {
  const { today } = plan.inputs;
  const before = storedEnrollment(plan);
  if (plan.waiting || before.status !== 'active') return { bookkeeping: [], enrollment: before };
  const rows = plan.sessions.flatMap((session): Change[] => {
    const held = rowOf(plan, session);
    const row = before.settledUntil ? held : withoutTimeOffSkip(plan, held);
    if (!row.settled && (all || row.scheduledDate < today))
      return stored(plan, { ...row, settled: true });
    return row === held ? [] : [{ type: 'planSession', record: row }];
  });
  const weeks = plan.weeks.filter(({ week }) => all || weekSpan(before, week).from <= today);
  const enrollment = { ...before, settledUntil: today, weeks, notices: [] };
  return { bookkeeping: [...rows, { type: 'planEnrollment', record: enrollment }], enrollment };
}

/** Keeps the open sessions of these weeks on their days, so that a move changes nothing else in them. */
export function pinned(plan: DerivedPlan, weeks: readonly number[]): Change[] {
  return openSessions(plan)
    .filter(
      ({ key, week, scheduledDate }) =>
        key && weeks.includes(week) && scheduledDate >= plan.inputs.today,
    )
    .flatMap((session) => stored(plan, { ...rowOf(plan, session), pinned: true }));
}

/** Before a change to what the layout depends on: the past is stored, and every pin let go. */
export function settleForLayout(plan: DerivedPlan): Settlement {
  const { bookkeeping, enrollment } = settle(plan);
  const unpinned = Object.values(plan.inputs.planSession)
    .filter((row) => row.pinned && row.scheduledDate >= plan.inputs.today)
    .map((row): Change => ({ type: 'planSession', record: { ...row, pinned: undefined } }));
  return { bookkeeping: [...bookkeeping, ...unpinned], enrollment };
}

/** Takes back what an act under a clock that ran ahead stored as history, for the days that have not come. */
export function unsettled(records: PlanRecords, today: string): Change[] {
  const enrollment = currentEnrollment(records.planEnrollment);
  // Another device may be in tomorrow already.
  if (enrollment?.status !== 'active' || (enrollment.settledUntil ?? '') <= shiftDay(today, 1))
    return [];
  const rows = Object.values(records.planSession).filter(
    (row) => row.enrollmentId === enrollment.id && row.settled && row.scheduledDate >= today,
  );
  const weeks = enrollment.weeks.filter(({ week }) => weekSpan(enrollment, week).from <= today);
  return [
    ...rows.map((row): Change => ({ type: 'planSession', record: { ...row, settled: undefined } })),
    { type: 'planEnrollment', record: { ...enrollment, settledUntil: today, weeks } },
  ];
}

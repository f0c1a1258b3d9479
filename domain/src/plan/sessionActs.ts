import { type WorkoutLog } from '../model/log';
import { type Origin, Refusal } from '../model/origin';
import { type PlanSession } from '../model/plan';
import { type Change } from '../model/records';
import { type WorkoutBody } from '../model/workout';
import { type Tweaks } from '../model/workoutSpec';
import { isHard } from '../workout/effort';
import { logAsPlanned } from '../workout/logAsPlanned';
import { type DerivedPlan, isActive } from './derivePlan';
import { planWorkout } from './layOutPlan';
import { canTick, isCommitment, isDone, isHandEdited, isOpen, sessionOf } from './sessionStatus';
import { rowOf, settle, stored, storedEnrollment } from './settle';
import { isExcused } from './timeOff';
import { type Act, type Writes } from './writes';

type RowChange = [session: PlanSession, fields: Partial<PlanSession>];

/**
 * Each session is first stored as it is shown, so that only the changed fields become facts. A plan
 * of format version 1 stays as it was stored, since no act on one session lays it out again.
 */
export function changeRows(plan: DerivedPlan, changes: RowChange[], also: Change[] = []): Writes {
  const isDerived = storedEnrollment(plan).settledUntil !== undefined;
  const rows = changes.map(([session, fields]) => {
    const row = rowOf(plan, session);
    const hasPassed = isDerived && row.scheduledDate < plan.inputs.today;
    return { row: hasPassed ? { ...row, settled: true } : row, fields };
  });
  return {
    bookkeeping: [
      ...(isDerived ? settle(plan).bookkeeping : []),
      ...rows.flatMap(({ row }) => stored(plan, row)),
    ],
    facts: [
      ...also,
      ...rows
        .filter(({ fields }) => Object.keys(fields).length > 0)
        .map(({ row, fields }): Change => ({ type: 'planSession', record: { ...row, ...fields } })),
    ],
  };
}

export function openSessionOf(plan: DerivedPlan, sessionId: string): PlanSession {
  if (!isActive(plan)) throw new Refusal('That plan has ended.');
  const session = sessionOf(plan, sessionId);
  if (!isOpen(session))
    throw new Refusal(`That session is already ${isDone(session) ? 'done' : 'skipped'}.`);
  return session;
}

/** Before a session is played or logged, so that its log names a session that no later change can move. */
export const keepSession =
  (sessionId: string): Act =>
  (plan) => {
    const writes = changeRows(plan, [
      [sessionOf(plan, sessionId), { startedOn: plan.inputs.today }],
    ]);
    return { bookkeeping: [...writes.bookkeeping, ...writes.facts], facts: [] };
  };

/** A tick counts on the session's own day, or today if that is still to come. */
export function tickOf(plan: DerivedPlan, session: PlanSession, origin: Origin): WorkoutLog {
  const { trainee, today } = plan.inputs;
  const { id, workoutId, scheduledDate } = session;
  const workout = plan.workouts[workoutId];
  if (!workout) throw new Refusal('That workout is still on its way from your other device.');
  const day = scheduledDate < today ? scheduledDate : today;
  return logAsPlanned(workout, { id: `${id}-tick`, workoutId, day, trainee, session, origin });
}

export const tickSession =
  (sessionId: string): Act =>
  (plan, origin) => {
    const session = openSessionOf(plan, sessionId);
    if (!canTick(plan, session, plan.inputs.today))
      throw new Refusal('That day is still to come. If the race has moved, change its date.');
    const record = tickOf(plan, session, origin);
    return changeRows(plan, [[session, {}]], [{ type: 'workoutLog', record }]);
  };

export const skipSession =
  (sessionId: string): Act =>
  (plan) =>
    changeRows(plan, [[openSessionOf(plan, sessionId), { status: 'skipped', logId: undefined }]]);

/** A tick or the athlete's own skip can be taken back. A logged workout is deleted from its log, and time off from its screen. */
export function canReopen(plan: DerivedPlan, session: PlanSession): boolean {
  if (storedEnrollment(plan).status !== 'active' || plan.enrollment.status === 'abandoned')
    return false;
  if (isDone(session)) return plan.logs.get(session.id)?.asPlanned ?? !session.logId;
  return !isOpen(session) && rowOf(plan, session).status === 'skipped' && !isExcused(plan, session);
}

export const reopenSession =
  (sessionId: string): Act =>
  (plan, origin) => {
    const session = sessionOf(plan, sessionId);
    if (!canReopen(plan, session)) throw new Refusal('That can no longer be undone here.');
    const { logId } = session;
    const untick: Change[] = logId
      ? [
          {
            type: 'workoutLog',
            record: { ...tickOf(plan, session, origin), id: logId, deleted: true },
          },
        ]
      : [];
    return changeRows(plan, [[session, { status: 'upcoming', logId: undefined }]], untick);
  };

export const markTooEasy =
  (sessionId: string, tooEasy: boolean): Act =>
  (plan) =>
    changeRows(plan, [[sessionOf(plan, sessionId), { tooEasy: tooEasy || undefined }]]);

export function canTweak(session: PlanSession, today: string): boolean {
  const { spec, kind, scheduledDate } = session;
  const isFitted = !!spec && kind !== 'race' && !isCommitment(session) && !isHandEdited(session);
  return isFitted && isOpen(session) && scheduledDate >= today;
}

/** Lays these changes over the session's others. An undefined one is undone. */
export const tweakSession =
  (sessionId: string, change: Tweaks): Act =>
  (plan) => {
    const session = openSessionOf(plan, sessionId);
    if (!canTweak(session, plan.inputs.today))
      throw new Refusal('This session can no longer be changed here.');
    const set = Object.entries({ ...session.tweaks, ...change }).filter(
      ([, value]) => value !== undefined,
    );
    const tweaks = set.length > 0 ? Object.fromEntries(set) : undefined;
    return changeRows(plan, [[session, { tweaks }]]);
  };

function withOwnWorkout(sessionId: string, body: WorkoutBody, more: Partial<PlanSession>): Act {
  return (plan) => {
    const session = openSessionOf(plan, sessionId);
    const workoutId = isHandEdited(session) ? session.workoutId : `${session.id}-own`;
    const plannedWorkoutId = session.plannedWorkoutId ?? session.workoutId;
    const fields = { ...more, workoutId, plannedWorkoutId, hard: isHard(body) };
    const record = planWorkout(workoutId, body, plan.enrollment);
    return changeRows(plan, [[session, fields]], [{ type: 'workout', record }]);
  };
}

/** The athlete's edit is a copy, which nothing refits. */
export const editSession = (sessionId: string, body: WorkoutBody): Act =>
  withOwnWorkout(sessionId, body, {});

/** Another workout altogether, so its log is never read as a simulation or a benchmark. */
export const replaceSession = (sessionId: string, body: WorkoutBody): Act =>
  withOwnWorkout(sessionId, body, {
    kind: body.focus === 'strength' ? 'strength' : 'functional',
    raceShare: undefined,
  });

export const restoreSession =
  (sessionId: string): Act =>
  (plan) => {
    const session = openSessionOf(plan, sessionId);
    const { kind, hard, raceShare } = session.spec ?? session;
    const workoutId = session.plannedWorkoutId ?? session.workoutId;
    const fields = { workoutId, plannedWorkoutId: undefined, kind, hard, raceShare };
    return changeRows(plan, [[session, fields]]);
  };

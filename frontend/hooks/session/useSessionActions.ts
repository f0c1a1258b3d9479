import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Plan } from '@hyrox/domain/model/plan';
import { type Change } from '@hyrox/domain/model/records';
import {
  hasNothingOpen,
  isOpen,
  markDone as withDone,
  reopenSession,
  skipOpenSessions,
  skipSession,
} from '@hyrox/domain/plan/sessionStatus';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { currentOrigin } from '@/store/account';
import { activePlan, editPlan, type PlanEdit } from '@/store/plan';
import { loadLogs, saveRecords, useRecords } from '@/store/records';
import { ask, attempt, toastWithUndo } from '@/utils/feedback';

/** Those that resolve with a boolean give true when they have opened the wrap-up. */
export interface SessionActions {
  /** With a log, it rejects if the store refuses. The log is saved even if its session has left the plan. */
  markDone: (sessionId: string, log?: WorkoutLog) => Promise<boolean>;
  skip: (sessionId: string) => Promise<boolean>;
  reopen: (sessionId: string) => Promise<void>;
  /** Asks, then skips whatever is still open. */
  finishPlan: () => Promise<boolean>;
}

function openWrapUpIfDue(plan: Plan): boolean {
  if (!hasNothingOpen(plan)) return false;
  if (router.canDismiss()) router.dismissAll();
  router.push({ pathname: '/wrap-up', params: { enrollmentId: plan.enrollment.id } });
  return true;
}

/** A failure is shown, and gives undefined. */
async function change(
  message: string,
  edit: (plan: Plan, now: string) => Plan,
): Promise<Plan | undefined> {
  let edited: PlanEdit | undefined;
  await attempt(async () => {
    edited = await editPlan((plan) => edit(plan, currentOrigin().now));
    toastWithUndo(message, edited.undo);
  });
  return edited?.plan;
}

async function finishPlan(): Promise<boolean> {
  const plan = activePlan();
  if (!plan || openWrapUpIfDue(plan)) return plan !== undefined;
  const open = plan.sessions.filter(isOpen).length;
  const agreed = await ask({
    title: 'Finish this plan?',
    message: `${countOf(open, 'session')} ${open === 1 ? 'is' : 'are'} still open, and will be marked as skipped.`,
    choices: [{ label: 'Skip and finish', value: true }],
    cancel: 'Not yet',
  });
  const finished = agreed && (await change('Plan finished.', skipOpenSessions));
  return !!finished && openWrapUpIfDue(finished);
}

async function afterClosing(plan: Plan | undefined, sessionId: string): Promise<boolean> {
  if (!plan) return false;
  return openWrapUpIfDue(plan) || (plan.sessions.at(-1)?.id === sessionId && finishPlan());
}

async function saveWithLog(sessionId: string, log: WorkoutLog): Promise<Plan | undefined> {
  const saved: Change[] = [{ type: 'workoutLog', record: log }];
  if (!activePlan()?.sessions.some(({ id }) => id === sessionId)) {
    const session = useRecords.getState().planSession[sessionId];
    if (session)
      saved.push({ type: 'planSession', record: { ...session, status: 'done', logId: log.id } });
    await saveRecords(saved);
    return undefined;
  }
  const done = (plan: Plan): Plan => withDone(plan, sessionId, currentOrigin().now, log.id);
  return (await editPlan(done, saved)).plan;
}

async function markDone(sessionId: string, log?: WorkoutLog): Promise<boolean> {
  const saving = log
    ? saveWithLog(sessionId, log)
    : change('Marked done.', (plan, now) => withDone(plan, sessionId, now));
  return afterClosing(await saving, sessionId);
}

async function skip(sessionId: string): Promise<boolean> {
  const plan = await change('Session skipped.', (each, now) => skipSession(each, sessionId, now));
  return afterClosing(plan, sessionId);
}

/** Sync marks a session done while a log names it, so its logs let go of it in the same write. */
async function reopen(sessionId: string): Promise<void> {
  await attempt(async () => {
    const named = useRecords.getState().logs.filter((log) => log.sessionId === sessionId);
    const released = (await loadLogs(named.map(({ id }) => id))).map((log): Change => ({
      type: 'workoutLog',
      record: { ...log, sessionId: undefined },
    }));
    await editPlan((plan) => reopenSession(plan, sessionId), released);
  });
}

const ACTIONS: SessionActions = { markDone, skip, reopen, finishPlan };

export function useSessionActions(): SessionActions {
  return ACTIONS;
}

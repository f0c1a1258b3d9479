import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type DerivedPlan, isActive } from '@hyrox/domain/plan/derivePlan';
import { moveSession, moveWarnings } from '@hyrox/domain/plan/moveSession';
import { finishPlan } from '@hyrox/domain/plan/planActs';
import { reopenSession, skipSession, tickSession } from '@hyrox/domain/plan/sessionActs';
import { isDone, isFinal, openSessions } from '@hyrox/domain/plan/sessionStatus';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { applyAct } from '@/hooks/plan/usePlanEdit';
import { currentOrigin } from '@/store/account';
import { activePlan, sessionById } from '@/store/plan';
import { ask, attempt } from '@/utils/feedback';

function openWrapUp({ enrollment }: DerivedPlan): void {
  if (router.canDismiss()) router.dismissAll();
  router.push({ pathname: '/wrap-up', params: { enrollmentId: enrollment.id } });
}

/** Call it once a session has been closed, as by saving its log. True when that ended the plan, and so opened the wrap-up. */
export function afterSessionLogged(sessionId: string): boolean {
  const plan = sessionById(sessionId)?.plan;
  if (!plan || plan.waiting || plan.enrollment.status === 'abandoned') return false;
  const isOver = openSessions(plan).length === 0;
  if (isOver) openWrapUp(plan);
  return isOver;
}

/** Asks, then skips whatever is still open. */
export async function finish(): Promise<void> {
  const plan = activePlan();
  if (!plan) return;
  if (!plan.sessions.some(isDone)) return openWrapUp(plan);
  const open = openSessions(plan).length;
  const agreed = await ask({
    title: 'Finish this plan?',
    message: `${countOf(open, 'session')} ${open === 1 ? 'is' : 'are'} still open, and will be marked as skipped.`,
    choices: [{ label: 'Skip and finish', value: true }],
    cancel: 'Not yet',
  });
  if (agreed && (await applyAct(finishPlan, 'Plan finished.'))) openWrapUp(plan);
}

export async function tick(sessionId: string): Promise<void> {
  if (await applyAct(tickSession(sessionId), 'Marked done.')) afterSessionLogged(sessionId);
}

export async function skip(sessionId: string): Promise<void> {
  if (!(await applyAct(skipSession(sessionId), 'Session skipped.'))) return;
  const found = sessionById(sessionId);
  if (!found || afterSessionLogged(sessionId)) return;
  const { plan, session } = found;
  const isOver = isFinal(session, plan.enrollment) && session.scheduledDate <= plan.inputs.today;
  if (isOver && isActive(plan)) await finish();
}

export const reopen = (sessionId: string): Promise<boolean> =>
  applyAct(reopenSession(sessionId), 'It is back in your plan.');

async function isWanted(day: string, warnings: readonly string[]): Promise<boolean> {
  if (warnings.length === 0) return true;
  const agreed = await ask({
    title: `Move it to ${shortDay(day)}?`,
    message: warnings.join('\n'),
    choices: [{ label: 'Move anyway', value: true }],
    cancel: 'Leave it',
  });
  return agreed === true;
}

/** Asks first if a coach would object, or other sessions would change. Resolves with whether it moved. */
export async function move(sessionId: string, day: string): Promise<boolean> {
  let moved = false;
  await attempt(async () => {
    const plan = activePlan();
    if (plan && (await isWanted(day, moveWarnings(plan, sessionId, day, currentOrigin()))))
      moved = await applyAct(moveSession(sessionId, day), `Moved to ${shortDay(day)}.`);
  });
  return moved;
}

/** Logs it without the timer. */
export const openLogging = (sessionId: string): void =>
  router.push({ pathname: '/log-training', params: { sessionId } });

export const openResult = (sessionId: string): void =>
  router.push({ pathname: '/race-result', params: { sessionId } });

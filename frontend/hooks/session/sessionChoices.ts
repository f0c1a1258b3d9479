import { type PlanSession } from '@hyrox/domain/model/plan';
import { type DerivedPlan, isActive } from '@hyrox/domain/plan/derivePlan';
import { canMove } from '@hyrox/domain/plan/moveSession';
import { canReopen } from '@hyrox/domain/plan/sessionActs';
import { canTick, isDone, isOpen, isRaceDue, openSessions } from '@hyrox/domain/plan/sessionStatus';
import { isExcused } from '@hyrox/domain/plan/timeOff';
import { router } from 'expo-router';
import { finish, openLogging, openResult, reopen, skip, tick } from './sessionActions';

export interface SessionChoice {
  label: string;
  act: () => unknown;
}

/** What can be done to a session besides playing and editing it, the same on every screen. */
export function sessionChoices(
  plan: DerivedPlan,
  session: PlanSession,
  onMove?: (sessionId: string) => void,
): SessionChoice[] {
  const { id, logId, kind, scheduledDate } = session;
  const { today } = plan.inputs;
  const open = isActive(plan) && isOpen(session);
  const isRace = kind === 'race';
  const choices: [when: boolean, label: string, act: () => unknown][] = [
    [open && isRaceDue(session, today), 'Enter your result', () => openResult(id)],
    [open && !!onMove && canMove(plan, session), 'Move or swap', () => onMove?.(id)],
    [open && canTick(plan, session, today), 'Mark done', () => tick(id)],
    [open && !isRace && scheduledDate <= today, 'Log with figures', () => openLogging(id)],
    [open && isRace && scheduledDate > today, 'Change the race', () => router.push('/plan-change')],
    [
      open && isRace && scheduledDate > today && openSessions(plan).length === 1,
      'Finish the plan now',
      finish,
    ],
    [open && (!isRace || isRaceDue(session, today)), 'Skip', () => skip(id)],
    [logId !== undefined, 'See the log', () => router.push(`/log/${logId}`)],
    [canReopen(plan, session), isDone(session) ? 'Undo done' : 'Undo skip', () => reopen(id)],
    [
      isActive(plan) && isExcused(plan, session),
      'Change time off',
      () => router.push('/plan-time-off'),
    ],
  ];
  return choices.filter(([when]) => when).map(([, label, act]) => ({ label, act }));
}

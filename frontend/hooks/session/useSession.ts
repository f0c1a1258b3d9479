import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { isActive } from '@hyrox/domain/plan/derivePlan';
import { lastTime, type LastTime } from '@hyrox/domain/plan/lastTime';
import { changedSessions } from '@hyrox/domain/plan/planChanges';
import { markTooEasy, restoreSession } from '@hyrox/domain/plan/sessionActs';
import { isHandEdited, isOpen } from '@hyrox/domain/plan/sessionStatus';
import { router } from 'expo-router';
import { applyAct } from '@/hooks/plan/usePlanEdit';
import { usePlanSession } from '@/hooks/plan/usePlanSession';
import { useStartWorkout } from '@/hooks/player/useStartWorkout';
import { type FoundSession, type PlanEdit } from '@/store/plan';
import { type SessionTweaks, sessionTweaks } from './sessionTweaks';

/** One session of a plan. `sessionActions` holds the rest of what can be done to it. */
export interface SessionView extends FoundSession {
  trainee: Trainee;
  today: string;
  /** The plan is active and the session is still to do. */
  open: boolean;
  log?: LogSummary;
  last?: LastTime;
  tweaks?: SessionTweaks;
  start: () => unknown;
  edit: () => void;
  toggleTooEasy: () => unknown;
  /** Set for a hand-edited session. */
  restorePlanned?: () => unknown;
}

function tooEasyText({ before, after }: PlanEdit): string {
  const [first] = changedSessions(before, after);
  const lesson = after.changes.find(({ id }) => !before.changes.some((each) => each.id === id));
  return `Noted. ${lesson?.text ?? first?.text ?? 'The weeks ahead stay as they are.'}`;
}

/** Undefined when there is no such session, or its workout has not arrived from another device yet. */
export function useSession(sessionId: string | undefined): SessionView | undefined {
  const found = usePlanSession(sessionId);
  const startWorkout = useStartWorkout();
  if (!found) return undefined;

  const { plan, session, workout } = found;
  const { trainee, today } = plan.inputs;
  const open = isActive(plan) && isOpen(session);
  const restorePlanned = (): unknown =>
    applyAct(restoreSession(session.id), 'Back to the plan’s version.');
  return {
    ...{ ...found, trainee, today, open },
    log: plan.logs.get(session.id),
    last: open ? lastTime(plan, session) : undefined,
    tweaks: open ? sessionTweaks(plan, session) : undefined,
    start: () => startWorkout(workout, session),
    edit: () => router.push({ pathname: '/edit', params: { sessionId: session.id } }),
    toggleTooEasy: () => applyAct(markTooEasy(session.id, !session.tooEasy), tooEasyText),
    restorePlanned: open && isHandEdited(session) ? restorePlanned : undefined,
  };
}

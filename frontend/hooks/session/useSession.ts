import { raceTargets } from '@hyrox/domain/learning/raceTargets';
import { type Segment } from '@hyrox/domain/model/pacePlan';
import { type Plan, type PlanSession } from '@hyrox/domain/model/plan';
import { type Profile } from '@hyrox/domain/model/profile';
import { type Workout } from '@hyrox/domain/model/workout';
import { lastTime, type LastTime } from '@hyrox/domain/plan/lastTime';
import { isHandEdited, withPlannedWorkout } from '@hyrox/domain/plan/personalise';
import { isOpen } from '@hyrox/domain/plan/sessionStatus';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { estimateMin } from '@hyrox/domain/workout/estimate';
import { router } from 'expo-router';
import { useOptimistic } from 'react';
import { planIn } from '@/store/plan';
import { useRecords } from '@/store/records';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { usePacePlanFor } from '@/hooks/raceDay/usePacePlans';
import { applyEdit } from '@/hooks/plan/usePlanEdit';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSessionActions } from './useSessionActions';
import { type SessionTweaks, useSessionTweaks } from './useSessionTweaks';
import { useStartWorkout } from '@/hooks/player/useStartWorkout';

/** One session of a plan, with all that can be done to it. */
export interface SessionView {
  plan: Plan;
  session: PlanSession;
  workout: Workout;
  profile: Profile;
  today: string;
  /** The plan is active and the session is still to do. */
  open: boolean;
  log?: LogSummary;
  last?: LastTime;
  tweaks?: SessionTweaks;
  /** For the race: the saved pace plan's segments, else those of the athlete's goal. */
  raceSplits?: Segment[];
  start: () => unknown;
  startWarmUp: () => unknown;
  edit: () => void;
  skip: () => unknown;
  markDone: () => unknown;
  reopen: () => unknown;
  /** Set for a hand-edited session. */
  restorePlanned?: () => unknown;
}

/** Undefined when there is no such session, or its workout has not arrived from another device yet. */
export function useSession(sessionId: string | undefined): SessionView | undefined {
  const profile = useProfile();
  const today = useCalendarDay();
  const stored = useRecords((records) => {
    const enrollmentId = sessionId && records.planSession[sessionId]?.enrollmentId;
    return enrollmentId ? planIn(records, enrollmentId) : undefined;
  });
  // A one-tap change shows before it is saved, and goes again if the save fails.
  const [plan, showPlan] = useOptimistic(stored);
  const session = plan?.sessions.find(({ id }) => id === sessionId);
  const logs = useRecords((records) => records.logs);
  const tweaks = useSessionTweaks(plan, session, profile, showPlan);
  const pacePlan = usePacePlanFor(plan?.enrollment);
  const actions = useSessionActions();
  const startWorkout = useStartWorkout();
  const workout = session && plan?.workouts[session.workoutId];
  if (!plan || !session || !workout) return undefined;

  const open = plan.enrollment.status === 'active' && isOpen(session);
  const restorePlanned = (): unknown =>
    applyEdit(
      (latest) => withPlannedWorkout(latest, session.id, profile),
      'Back to the plan’s version.',
    );
  const startWarmUp = (): unknown => {
    const blocks = workout.blocks.filter((block) => block.role === 'warmup');
    const { focus, level } = workout;
    const estDurationMin = estimateMin(blocks, profile);
    return startWorkout({ title: 'Race warm-up', focus, level, estDurationMin, blocks });
  };
  return {
    plan,
    session,
    workout,
    profile,
    today,
    open,
    log: session.logId ? logs.find(({ id }) => id === session.logId) : undefined,
    last: open ? lastTime(plan, session, logs, profile.units) : undefined,
    tweaks,
    raceSplits:
      session.kind === 'race'
        ? (pacePlan?.segments ?? raceTargets(profile, plan.enrollment.division))
        : undefined,
    start: () => startWorkout(workout, session),
    startWarmUp,
    edit: () => router.push({ pathname: '/edit', params: { sessionId: session.id } }),
    skip: () => actions.skip(session.id),
    markDone: () => actions.markDone(session.id),
    reopen: () => actions.reopen(session.id),
    restorePlanned: open && isHandEdited(session) ? restorePlanned : undefined,
  };
}

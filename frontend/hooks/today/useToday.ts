import { daysBetween } from '@hyrox/domain/calendar/days';
import { type Plan } from '@hyrox/domain/model/plan';
import { usualCeilingMin } from '@hyrox/domain/plan/personalise';
import { todayState, type TodayState } from '@hyrox/domain/plan/todayState';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { useMemo } from 'react';
import { useRecords } from '@/store/records';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { type LiveSummary, useLiveWorkout, useResumeWorkout } from '@/hooks/player/useLiveWorkout';
import { useProfile } from '@/hooks/profile/useProfile';
import { type SessionView, useSession } from '@/hooks/session/useSession';
import { useSessionActions } from '@/hooks/session/useSessionActions';

export interface Today {
  today: string;
  /** Both absent without an active plan. */
  plan?: Plan;
  state?: TodayState;
  /** The session that the day is about. */
  view?: SessionView;
  live?: LiveSummary;
  /** To the race that the profile names, while it is ahead. */
  daysToTarget?: number;
  /** A session over this many minutes is longer than the athlete expects. */
  usualMin: number;
  /** What was logged today besides that session. */
  otherLogs: LogSummary[];
  resume: () => void;
  finishPlan: () => unknown;
}

export function useToday(): Today {
  const today = useCalendarDay();
  const plan = useActivePlan();
  const profile = useProfile();
  const raceDate = profile.targetRace?.date;
  const logs = useRecords((records) => records.logs);
  const logged = useMemo(() => logs.filter((log) => log.localDate === today), [logs, today]);
  const state = useMemo(
    () =>
      plan &&
      todayState(
        plan,
        today,
        logged.map(({ id }) => id),
      ),
    [plan, today, logged],
  );
  const view = useSession(state && 'session' in state.day ? state.day.session.id : undefined);
  const sessionLog = view?.log;
  return {
    today,
    plan,
    state,
    view,
    live: useLiveWorkout(),
    daysToTarget: raceDate && raceDate > today ? daysBetween(today, raceDate) : undefined,
    usualMin: usualCeilingMin(profile),
    otherLogs: useMemo(() => logged.filter((log) => log !== sessionLog), [logged, sessionLog]),
    resume: useResumeWorkout(),
    finishPlan: useSessionActions().finishPlan,
  };
}

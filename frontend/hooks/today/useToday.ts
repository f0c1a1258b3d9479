import { daysBetween } from '@hyrox/domain/calendar/days';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { type EasyWeek, easyWeek } from '@hyrox/domain/plan/afterRace';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { todayState, type TodayState } from '@hyrox/domain/plan/todayState';
import { useMemo } from 'react';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { type LiveSummary, useLiveWorkout, useResumeWorkout } from '@/hooks/player/useLiveWorkout';
import { useProfile } from '@/hooks/profile/useProfile';
import { type SessionView, useSession } from '@/hooks/session/useSession';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { usePainted } from '@/hooks/shell/usePainted';
import { useRecords } from '@/store/records';

export interface Today {
  today: string;
  /** Both absent without an active plan. */
  plan?: DerivedPlan;
  state?: TodayState;
  /** The session that the day is about. */
  view?: SessionView;
  live?: LiveSummary;
  /** To the race that the profile names, while it is ahead. */
  daysToTarget?: number;
  easyWeek?: EasyWeek;
  /** What was logged today besides that session. */
  otherLogs: LogSummary[];
  resume: () => void;
}

/** False for the first frame of an athlete who has a plan, so that deriving it never holds up the screen. */
export function useMayDerive(): boolean {
  const hasPlan = useRecords(({ planEnrollment }) => Object.keys(planEnrollment).length > 0);
  return usePainted(true) || !hasPlan;
}

export function useToday(): Today {
  const today = useCalendarDay();
  const plan = useActivePlan();
  const raceDate = useProfile().targetRace?.date;
  const logs = useRecords((records) => records.logs);
  const logged = useMemo(() => logs.filter((log) => log.localDate === today), [logs, today]);
  const state = useMemo(() => plan && todayState(plan), [plan]);
  const view = useSession(state && 'session' in state.day ? state.day.session.id : undefined);
  const sessionLog = view?.log;
  return {
    ...{ today, plan, state, view },
    live: useLiveWorkout(),
    daysToTarget: raceDate && raceDate > today ? daysBetween(today, raceDate) : undefined,
    easyWeek: useMemo(() => easyWeek(logs, today), [logs, today]),
    otherLogs: useMemo(() => logged.filter((log) => log !== sessionLog), [logged, sessionLog]),
    resume: useResumeWorkout(),
  };
}

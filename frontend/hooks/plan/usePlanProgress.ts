import { type Plan, type PlanSession } from '@hyrox/domain/model/plan';
import { weekOn } from '@hyrox/domain/plan/weeks';
import { summariseWeeks, type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { useMemo, useState } from 'react';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useLogsById } from '@/hooks/progress/useLogsById';

interface PlanProgress {
  today: string;
  weeks: WeekSummary[];
  /** The current week, until the athlete picks another. */
  shownWeek: number;
  showWeek: (week: number) => void;
  /** The session whose options are open. */
  chosen: PlanSession | undefined;
  choose: (sessionId: string | undefined) => void;
}

export function usePlanProgress(plan: Plan): PlanProgress {
  const today = useCalendarDay();
  const logs = useLogsById();
  const [picked, showWeek] = useState<number>();
  const [chosenId, choose] = useState<string>();
  const weeks = useMemo(() => summariseWeeks(plan, logs), [plan, logs]);
  return {
    today,
    weeks,
    shownWeek: Math.min(picked ?? weekOn(plan.enrollment, today), weeks.length),
    showWeek,
    chosen: plan.sessions.find(({ id }) => id === chosenId),
    choose,
  };
}

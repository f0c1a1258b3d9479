import { type PlanSession } from '@hyrox/domain/model/plan';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { summariseWeeks, type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import { weekOn } from '@hyrox/domain/program/planDates';
import { useMemo, useState } from 'react';

interface PlanProgress {
  weeks: WeekSummary[];
  /** The current week, until the athlete picks another. */
  shownWeek: number;
  showWeek: (week: number) => void;
  /** The session whose options are open. */
  chosen: PlanSession | undefined;
  choose: (sessionId: string | undefined) => void;
}

export function usePlanProgress(plan: DerivedPlan): PlanProgress {
  const [picked, showWeek] = useState<number>();
  const [chosenId, choose] = useState<string>();
  const weeks = useMemo(() => summariseWeeks(plan), [plan]);
  return {
    weeks,
    shownWeek: Math.min(picked ?? weekOn(plan.enrollment, plan.inputs.today), weeks.length),
    showWeek,
    chosen: plan.sessions.find(({ id }) => id === chosenId),
    choose,
  };
}

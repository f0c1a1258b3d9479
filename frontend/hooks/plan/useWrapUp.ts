import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { summariseWeeks, type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import {
  type BenchmarkMove,
  benchmarkMoves,
  type PlanTotals,
  planTotals,
} from '@hyrox/domain/plan/wrapUp';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { NO_RACE } from '@/hooks/programs/useRaceChoice';
import { loadLogs } from '@/store/records';
import { attempt } from '@/utils/feedback';

export interface WrapUp {
  totals: PlanTotals;
  weeks: WeekSummary[];
  /** Undefined until their logs have been read. */
  benchmarks: BenchmarkMove[] | undefined;
  startNext: () => void;
}

export function useWrapUp(plan: DerivedPlan): WrapUp {
  const [benchmarks, setBenchmarks] = useState<BenchmarkMove[]>();
  useEffect(() => {
    const ids = plan.sessions.flatMap(({ kind, logId }) =>
      kind === 'benchmark' && logId ? [logId] : [],
    );
    void attempt(async () => setBenchmarks(benchmarkMoves(await loadLogs(ids))));
  }, [plan]);

  const category = plan.enrollment.division.raceCategory;
  const { level } = plan.inputs.profile;
  return {
    totals: planTotals(plan),
    weeks: summariseWeeks(plan),
    benchmarks,
    startNext: () =>
      router.dismissTo({ pathname: '/plans', params: { category, level, raceDate: NO_RACE } }),
  };
}

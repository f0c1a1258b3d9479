import { type Plan } from '@hyrox/domain/model/plan';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { summariseWeeks, type WeekSummary } from '@hyrox/domain/plan/weekSummary';
import {
  type BenchmarkMove,
  benchmarkMoves,
  type PlanTotals,
  planTotals,
} from '@hyrox/domain/plan/wrapUp';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { loadLogs } from '@/store/records';
import { attempt } from '@/utils/feedback';
import { useLogsById } from '@/hooks/progress/useLogsById';
import { useProfile } from '@/hooks/profile/useProfile';
import { NO_RACE } from '@/hooks/programs/useRaceChoice';

export interface WrapUp {
  totals: PlanTotals;
  weeks: WeekSummary[];
  /** Undefined until their logs have been read. */
  benchmarks: BenchmarkMove[] | undefined;
  units: Units;
  startNext: () => void;
}

export function useWrapUp(plan: Plan): WrapUp {
  const profile = useProfile();
  const logs = useLogsById();
  const [benchmarks, setBenchmarks] = useState<BenchmarkMove[]>();

  useEffect(() => {
    const ids = plan.sessions.flatMap(({ kind, logId }) =>
      kind === 'benchmark' && logId ? [logId] : [],
    );
    void attempt(async () => setBenchmarks(benchmarkMoves(await loadLogs(ids))));
  }, [plan]);

  const category = plan.enrollment.division.raceCategory;
  return {
    totals: useMemo(() => planTotals(plan, logs, profile), [plan, logs, profile]),
    weeks: useMemo(() => summariseWeeks(plan, logs), [plan, logs]),
    benchmarks,
    units: profile.units,
    startNext: () =>
      router.dismissTo({
        pathname: '/plans',
        params: { category, level: profile.level, raceDate: NO_RACE },
      }),
  };
}

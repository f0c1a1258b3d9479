import { type Units } from '@hyrox/domain/model/vocabulary';
import { type LogSummary } from '@hyrox/domain/log/logSummary';
import { daysOfWeek, type TrainedDay, weekStreak } from '@hyrox/domain/progress/streak';
import {
  type CategoryVolume,
  latestWeeksOf,
  logsOfLastWeeks,
  logsOfPeriodBefore,
  type Totals,
  totalsOf,
  volumeByCategory,
  weeklyTotals,
  type WeekTotals,
} from '@hyrox/domain/progress/totals';
import { useMemo, useState } from 'react';
import { useRecords } from '@/store/records';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';

const WEEKS_CHARTED = 8;

interface Progress {
  logs: LogSummary[];
  /** False while an empty list may only mean that the device is still being read. */
  loaded: boolean;
  units: Units;
  streak: number;
  days: TrainedDay[];
  weeks: WeekTotals[];
  /** How many weeks `totals` and `volume` cover, this one included. */
  periodWeeks: number;
  setPeriodWeeks: (weeks: number) => void;
  totals: Totals;
  before: Totals;
  volume: CategoryVolume[];
}

export function useProgress(): Progress {
  const logs = useRecords((records) => records.logs);
  const loaded = useRecords((records) => records.historyLoaded);
  const { units } = useProfile();
  const today = useCalendarDay();
  const [periodWeeks, setPeriodWeeks] = useState(1);

  const overall = useMemo(
    () => ({
      streak: weekStreak(logs, today),
      days: daysOfWeek(latestWeeksOf(logs, today, 1), today),
      weeks: weeklyTotals(latestWeeksOf(logs, today, WEEKS_CHARTED), today, WEEKS_CHARTED),
    }),
    [logs, today],
  );
  const period = useMemo(() => {
    const recent = latestWeeksOf(logs, today, 2 * periodWeeks);
    const within = logsOfLastWeeks(recent, today, periodWeeks);
    const before = totalsOf(logsOfPeriodBefore(recent, today, periodWeeks));
    return { totals: totalsOf(within), before, volume: volumeByCategory(within) };
  }, [logs, today, periodWeeks]);

  return { logs, loaded, units, periodWeeks, setPeriodWeeks, ...overall, ...period };
}

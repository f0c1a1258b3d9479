import { shiftDay } from '@hyrox/domain/calendar/days';
import { type PartReadiness, READINESS_WEEKS, readinessOf } from '@hyrox/domain/learning/readiness';
import { type Division } from '@hyrox/domain/model/plan';
import { type Units } from '@hyrox/domain/model/vocabulary';
import { logsBetween } from '@hyrox/domain/progress/totals';
import { useMemo } from 'react';
import { useRecords } from '@/store/records';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useDivision } from '@/hooks/profile/useDivision';
import { useProfile } from '@/hooks/profile/useProfile';
import { useWholeLogs } from '@/hooks/progress/useWholeLogs';

export interface Readiness {
  /** Undefined while the logs are being read. */
  parts?: PartReadiness[];
  error?: string;
  division: Division;
  units: Units;
}

export function useReadiness(): Readiness {
  const summaries = useRecords((records) => records.logs);
  const profile = useProfile();
  const division = useDivision();
  const today = useCalendarDay();
  const recent = useMemo(
    () => logsBetween(summaries, shiftDay(today, -7 * READINESS_WEEKS), today),
    [summaries, today],
  );
  const { logs, error } = useWholeLogs(recent);
  return useMemo(
    () => ({
      parts: logs && readinessOf(logs, division, profile.sex),
      error,
      division,
      units: profile.units,
    }),
    [logs, error, division, profile],
  );
}

import { type Division } from '@hyrox/domain/model/plan';
import { useMemo } from 'react';
import { activePlanIn } from '@/store/plan';
import { useRecords } from '@/store/records';
import { useProfile } from './useProfile';

/** The race that the athlete trains for: the active plan's, else their target race's, else Open. */
export function useDivision(): Division {
  const planned = useRecords((records) => activePlanIn(records)?.enrollment.division);
  const { sex, targetRace } = useProfile();
  const raceCategory = targetRace?.raceCategory ?? 'open';
  return useMemo(() => planned ?? { raceCategory, sex }, [planned, raceCategory, sex]);
}

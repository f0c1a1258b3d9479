import { type PastRace } from '@hyrox/domain/athlete/learning/races';
import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useRecords } from '@/store/records';
import { traineeIn } from '@/store/trainee';
import { useProfile } from './useProfile';

/** The athlete's answers, with what their logs show that they can do today. */
export function useTrainee(): Trainee {
  const profile = useProfile();
  const today = useCalendarDay();
  return useRecords((records) => traineeIn(records, records.profile ?? profile, today));
}

export const useLastRace = (): PastRace | undefined => useTrainee().ability?.form.lastRace;

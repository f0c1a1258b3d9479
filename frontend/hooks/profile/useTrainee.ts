import { type Trainee } from '@hyrox/domain/athlete/trainee';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useRecords } from '@/store/records';
import { traineeFrom } from '@/store/trainee';
import { useProfile } from './useProfile';

/** The athlete's answers, with what their logs show that they can do today. */
export function useTrainee(): Trainee {
  const logs = useRecords((records) => records.logs);
  return traineeFrom(useProfile(), logs, useCalendarDay());
}

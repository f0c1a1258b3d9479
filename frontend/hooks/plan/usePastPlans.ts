import { type PlanEnrollment } from '@hyrox/domain/model/plan';
import { latestFirst } from '@hyrox/domain/plan/inputs';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { planIn } from '@/store/plan';
import { useRecords } from '@/store/records';

/** Finished and abandoned plans, the latest first, each with its derived status. */
export function usePastPlans(): PlanEnrollment[] {
  const records = useRecords();
  const today = useCalendarDay();
  return latestFirst(records.planEnrollment)
    .map(
      (each) => (each.status === 'active' && planIn(records, each.id, today)?.enrollment) || each,
    )
    .filter(({ status }) => status !== 'active');
}

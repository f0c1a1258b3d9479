import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { useLocalSearchParams } from 'expo-router';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { planIn } from '@/store/plan';
import { useRecords } from '@/store/records';

/** The plan that the route's `enrollmentId` names; else the active one; else the last that was finished. */
export function useShownPlan(): { plan: DerivedPlan | undefined; loading: boolean } {
  const { enrollmentId } = useLocalSearchParams<{ enrollmentId?: string }>();
  const records = useRecords();
  const plan = planIn(records, enrollmentId, useCalendarDay());
  const loading = !records.historyLoaded && plan?.enrollment.status !== 'active';
  return { plan: loading ? undefined : plan, loading };
}

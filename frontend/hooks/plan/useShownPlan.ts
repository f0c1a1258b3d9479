import { earliestFirst } from '@hyrox/domain/calendar/days';
import { type Plan } from '@hyrox/domain/model/plan';
import { useLocalSearchParams } from 'expo-router';
import { type Records } from '@/services/storage/recordIndex';
import { activePlanIn, planIn } from '@/store/plan';
import { useRecords } from '@/store/records';

function lastCompletedId({ planEnrollment }: Records): string | undefined {
  return Object.values(planEnrollment)
    .filter(({ status }) => status === 'completed')
    .sort((a, b) => earliestFirst(b.completedAt ?? '', a.completedAt ?? ''))[0]?.id;
}

/** The plan that the route's `enrollmentId` names; else the active one; else the last that was finished. */
export function useShownPlan(): { plan: Plan | undefined; loading: boolean } {
  const { enrollmentId } = useLocalSearchParams<{ enrollmentId?: string }>();
  const plan = useRecords((records) =>
    enrollmentId
      ? planIn(records, enrollmentId)
      : (activePlanIn(records) ?? planIn(records, lastCompletedId(records) ?? '')),
  );
  const historyLoaded = useRecords((records) => records.historyLoaded);
  return { plan, loading: !plan && !historyLoaded };
}

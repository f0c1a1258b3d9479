import { type Plan } from '@hyrox/domain/model/plan';
import { activePlanIn } from '@/store/plan';
import { useRecords } from '@/store/records';

export function useActivePlan(): Plan | undefined {
  return useRecords(activePlanIn);
}

import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { type PlanInputs } from '@hyrox/domain/plan/inputs';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { activePlanIn, inputsIn } from '@/store/plan';
import { useRecords } from '@/store/records';

/** It derives the plan, so keep it out of whatever must be drawn first. */
export function useActivePlan(): DerivedPlan | undefined {
  return activePlanIn(useRecords(), useCalendarDay());
}

/** For `planFor`, which previews a plan that is not started yet. */
export function usePlanInputs(): PlanInputs | undefined {
  return inputsIn(useRecords(), useCalendarDay());
}

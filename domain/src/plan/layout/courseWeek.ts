import type { PlanWeek } from '../../model/plan';
import type { WorkoutSpec } from '../../model/workoutSpec';

/** A week's sessions, in their best order, before they have dates. */
export interface CourseWeek extends Omit<PlanWeek, 'week'> {
  specs: WorkoutSpec[];
}

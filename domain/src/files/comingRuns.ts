import { shiftDay } from '../calendar/days';
import type { Plan } from '../model/plan';
import { openSessions } from '../plan/sessionStatus';
import type { DatedWorkout } from './watchFiles';
import { hasRuns } from './watchSteps';

/** The sessions with runs that are still to do, today and in the six days after. */
export function comingRuns(plan: Plan, today: string): DatedWorkout[] {
  const until = shiftDay(today, 7);
  return openSessions(plan).flatMap(({ scheduledDate: day, workoutId, kind }) => {
    const workout = plan.workouts[workoutId];
    const isTraining = kind !== 'commitment' && kind !== 'race';
    const isComing = day >= today && day < until;
    return workout && isTraining && isComing && hasRuns(workout) ? { day, workout } : [];
  });
}

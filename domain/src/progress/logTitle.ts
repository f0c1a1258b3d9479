import { type Workout } from '../model/workout';
import { type LogSummary } from '../log/logSummary';

export const DELETED_WORKOUT = '(deleted workout)';

/** What the schema gives a log that was stored without a title of its own. */
const UNTITLED = 'Workout';

/** `workoutsLoaded` is false while the store is still being read, when an absent workout proves nothing. */
export function logTitle(
  log: Pick<LogSummary, 'title' | 'oneOff'>,
  workout: Pick<Workout, 'title'> | undefined,
  workoutsLoaded: boolean,
): string {
  if (workout) return log.title === UNTITLED ? workout.title : log.title;
  return log.oneOff || !workoutsLoaded ? log.title : DELETED_WORKOUT;
}

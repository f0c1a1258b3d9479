import { type Workout } from '../model/workout';
import { type LogSummary } from '../log/logSummary';
import { minutesText } from '../text/time';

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

/** A log's length in a list: never "0 min", and "about" for a tick's estimate. */
export function trainedText({
  activeSec,
  asPlanned,
}: Pick<LogSummary, 'activeSec' | 'asPlanned'>): string {
  return `${asPlanned ? 'about ' : ''}${minutesText(Math.max(1, activeSec / 60))}`;
}

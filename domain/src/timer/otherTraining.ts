import type { Activity, WorkoutLog } from '../model/log';
import type { Origin } from '../model/origin';
import type { Commitment } from '../model/profile';
import { type LoggedSession, sessionFields, untimedLog } from '../workout/logAsPlanned';
import { HARD_RPE } from '../workout/targets';
import type { LogForm } from './logForm';

export const ACTIVITY_LABELS: Record<Activity, string> = {
  run: 'Run',
  trail_run: 'Trail run',
  walk: 'Walk',
  ride: 'Ride',
  row: 'Row',
  class: 'Class',
  sport: 'Sport',
  other: 'Other training',
};

export const coversDistance = (activity: Activity | undefined): boolean =>
  activity !== 'class' && activity !== 'sport' && activity !== 'other';

interface Outing {
  id: string;
  day: string;
  /** A standing commitment, and the session that stands for it in the plan. */
  commitment?: Pick<Commitment, 'title' | 'kind' | 'minutes' | 'hard'>;
  session?: LoggedSession;
}

/** Training that is no workout of the app's, before the athlete has described it. */
export function otherTrainingLog(
  { id, day, commitment, session }: Outing,
  origin: Pick<Origin, 'userId' | 'now'>,
): WorkoutLog {
  const {
    kind: activity = 'run',
    title = ACTIVITY_LABELS.run,
    minutes = 0,
    hard,
  } = commitment ?? {};
  return {
    ...untimedLog({ id, workoutId: id, title, activeSec: minutes * 60 }, day, origin),
    ...(session && sessionFields(session)),
    oneOff: true,
    activity,
    hard,
  };
}

/** What the athlete says of such training. A title of her own stays, and a high effort makes it hard unless she says not. */
export function describedTraining(log: WorkoutLog, form: LogForm): Partial<WorkoutLog> {
  if (!log.activity) return {};
  const { activity = log.activity, rpe = 0, hard = rpe >= HARD_RPE || log.hard } = form;
  const classFocus = activity === 'class' ? (form.classFocus ?? log.classFocus) : undefined;
  return {
    activity,
    classFocus,
    hard,
    title: log.title === ACTIVITY_LABELS[log.activity] ? ACTIVITY_LABELS[activity] : log.title,
    ...(classFocus !== log.classFocus && { legDay: classFocus === 'legs' }),
    ...(activity !== log.activity && !coversDistance(activity) && { totalDistanceM: 0 }),
  };
}

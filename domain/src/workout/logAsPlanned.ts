import type { Trainee } from '../athlete/trainee';
import { dateOfDay } from '../calendar/days';
import { MAX_SPLITS } from '../model/limits';
import type { Split, WorkoutLog } from '../model/log';
import type { Origin } from '../model/origin';
import type { PlanSession } from '../model/plan';
import type { WorkoutBody } from '../model/workout';
import { isHard, plannedRpe } from './effort';
import { blockSec } from './estimate';
import { isLegDay } from './legDay';
import { plannedSplits, scoredBlockOf } from './plannedSplits';

type LogOrigin = Pick<Origin, 'userId' | 'now'>;

export type LoggedSession = Pick<
  PlanSession,
  'id' | 'enrollmentId' | 'kind' | 'raceShare' | 'spec' | 'plannedWorkoutId'
>;

export const totalMetres = (splits: readonly Split[]): number =>
  splits.reduce((sum, split) => sum + (split.distanceM ?? 0), 0);

/** The thread and the share of a race hold only for the workout as planned: the athlete's own may be other work altogether. */
export function sessionFields(
  session: LoggedSession,
): Pick<WorkoutLog, 'sessionId' | 'enrollmentId' | 'kind' | 'family' | 'raceShare'> {
  const { id: sessionId, enrollmentId, kind, spec, raceShare, plannedWorkoutId } = session;
  const compared = plannedWorkoutId ? {} : { family: spec?.family, raceShare };
  return { sessionId, enrollmentId, kind, ...compared };
}

/** A log that was not timed has no hour of its own: it ends at noon, or now if that is sooner. */
export function untimedLog(
  fields: Pick<WorkoutLog, 'id' | 'workoutId' | 'title' | 'activeSec'>,
  day: string,
  { userId, now }: LogOrigin,
): WorkoutLog {
  const endMs = Math.min(Date.parse(now), dateOfDay(day).getTime());
  return {
    ...fields,
    userId,
    updatedAt: now,
    deleted: false,
    localDate: day,
    startedAt: new Date(endMs - fields.activeSec * 1000).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    totalDistanceM: 0,
    sharedHealth: false,
    sharedActivity: false,
    shareStatus: 'none',
    scores: [],
    splits: [],
  };
}

interface Tick {
  id: string;
  workoutId: string;
  /** The day that it was done. */
  day: string;
  trainee: Trainee;
  session?: LoggedSession;
  origin: LogOrigin;
}

/**
 * The log that a tick makes. Its figures are the workout's estimates as they stand now, so no later
 * change of profile moves them; it has no score and no Lap, so it teaches nothing.
 */
export function logAsPlanned(
  workout: Pick<WorkoutBody, 'title' | 'blocks' | 'estDurationMin'>,
  { id, workoutId, day, trainee, session, origin }: Tick,
): WorkoutLog {
  const { title, blocks, estDurationMin } = workout;
  const splits = blocks.flatMap((block) => plannedSplits(block, trainee)).slice(0, MAX_SPLITS);
  return {
    ...untimedLog({ id, workoutId, title, activeSec: estDurationMin * 60 }, day, origin),
    ...(session && sessionFields(session)),
    asPlanned: true,
    hard: isHard(workout),
    legDay: isLegDay(blocks),
    plannedRpe: plannedRpe(workout),
    totalDistanceM: totalMetres(splits),
    splits,
    scoredBlocks: blocks.flatMap(
      (block) => scoredBlockOf(block, Math.round(blockSec(block, trainee)), trainee) ?? [],
    ),
  };
}

import type { Trainee } from '../athlete/trainee';
import { dayOfDate } from '../calendar/days';
import { ownExerciseId } from '../catalog/ownExercises';
import { MAX_SPLITS, MAX_TITLE_LENGTH } from '../model/limits';
import type { Activity, Split, WorkoutLog } from '../model/log';
import type { Origin } from '../model/origin';
import type { PlanSession } from '../model/plan';
import type { Workout } from '../model/workout';
import { ACTIVITY_LABELS } from '../timer/otherTraining';
import { isHard, plannedRpe } from '../workout/effort';
import { sessionFields, untimedLog } from '../workout/logAsPlanned';
import { plainSplits, sessionSplits } from './lapSplits';
import type { Outing } from './outing';

const HOUR_MS = 3_600_000;

/** A watch whose clock was never set counts from 1990. */
const EARLIEST_MS = Date.UTC(2000, 0);
const OFFSET_HOURS = { least: -12, most: 14 };

/** Undefined when the watch's clock cannot have been right, and the athlete has to say. */
export function dayOfOuting({ startMs = 0, offsetMs }: Outing, now: string): string | undefined {
  if (startMs < EARLIEST_MS || startMs > Date.parse(now) + 24 * HOUR_MS) return undefined;
  // Some watches write an offset of 0 wherever they are, so that says no more than none.
  const hours = (offsetMs || NaN) / HOUR_MS;
  return hours >= OFFSET_HOURS.least && hours <= OFFSET_HOURS.most
    ? new Date(startMs + hours * HOUR_MS).toISOString().slice(0, 10)
    : dayOfDate(new Date(startMs));
}

/** Past either of these, the ground sets the pace and not the runner. */
const ROUGH = { climbMPerKm: 40, secPerKm: 12 * 60 };

/** Where a file names no sport. Few hold 16 km/h on foot, and few run as slowly as a brisk walk. */
const LIKELY_RUN_SEC_PER_KM = { fastest: 225, slowest: 570 };

function guessedSport(secPerKm: number): Activity {
  if (secPerKm === Infinity) return 'other';
  if (secPerKm < LIKELY_RUN_SEC_PER_KM.fastest) return 'ride';
  return secPerKm > LIKELY_RUN_SEC_PER_KM.slowest ? 'walk' : 'run';
}

export function activityOf({ sport, indoors, activeSec, distanceM, climbM = 0 }: Outing): Activity {
  const km = distanceM / 1000;
  const activity = sport ?? guessedSport(activeSec / km);
  const isRough = km > 0 && (climbM / km >= ROUGH.climbMPerKm || activeSec / km >= ROUGH.secPerKm);
  return activity === 'run' && !indoors && isRough ? 'trail_run' : activity;
}

export const isRunning = (activity: Activity | undefined): boolean =>
  activity === 'run' || activity === 'trail_run';

function lapExerciseId(activity: Activity, { indoors }: Outing): string {
  if (isRunning(activity)) return indoors ? 'treadmill_run' : 'run';
  return activity === 'row' ? 'row' : ownExerciseId('Lap', 'distanceM');
}

export function titleOf({ title = '' }: Outing, activity: Activity): string {
  const line = title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  // A cut must not leave half of an emoji.
  const cut = line.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return cut || ACTIVITY_LABELS[activity];
}

const HEART_RATE = { least: 30, most: 250 };

function heartRateOf({ averageHeartRate: beats = 0 }: Outing): number | undefined {
  return beats >= HEART_RATE.least && beats <= HEART_RATE.most ? Math.round(beats) : undefined;
}

/** Stopping a watch often leaves a last lap of a moment. */
const SHORTEST_LAP_SEC = 1;

const lapsOf = ({ laps }: Outing): Outing['laps'] =>
  laps
    .filter(({ sec, distanceM }) => sec >= SHORTEST_LAP_SEC && distanceM >= 0)
    .slice(0, MAX_SPLITS);

export interface Imported {
  id: string;
  outing: Outing;
  day: string;
  activity: Activity;
}

export function importedLog(
  { id, outing, day, activity }: Imported,
  origin: Pick<Origin, 'userId' | 'now'>,
): WorkoutLog {
  const { startMs = 0 } = outing;
  const [activeSec, laps] = [Math.round(outing.activeSec), lapsOf(outing)];
  const title = titleOf(outing, activity);
  return {
    ...untimedLog({ id, workoutId: id, title, activeSec }, day, origin),
    ...(dayOfOuting(outing, origin.now) && {
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(startMs + activeSec * 1000).toISOString(),
    }),
    oneOff: true,
    activity,
    totalDistanceM: Math.round(outing.distanceM),
    averageHeartRate: heartRateOf(outing),
    splits: laps.length > 1 ? plainSplits(laps, lapExerciseId(activity, outing)) : [],
  };
}

export interface PlannedWork {
  session: PlanSession;
  workout: Workout;
}

/** The splits that an outing's laps give a session, if they fit it. One without laps is one lap. */
export function splitsFor(
  { outing, activity }: Pick<Imported, 'outing' | 'activity'>,
  { workout }: PlannedWork,
  trainee: Trainee,
): Split[] | undefined {
  if (activity === 'walk' || activity === 'ride' || activity === 'row') return undefined;
  const laps = lapsOf(outing);
  const whole = { sec: outing.activeSec, distanceM: outing.distanceM };
  return sessionSplits(laps.length > 0 ? laps : [whole], workout.blocks, trainee);
}

/** An imported log as the one that closes a session. */
export function closing(
  log: WorkoutLog,
  { session, workout }: PlannedWork,
  splits: Split[] | undefined,
): WorkoutLog {
  const { sessionId, enrollmentId, ...compared } = sessionFields(session);
  const closed = { ...log, sessionId, enrollmentId, title: workout.title, hard: isHard(workout) };
  // Without its splits it is no test: a trial's time would hold its warm-up, and slow every pace.
  if (!splits) return closed;
  const isAllRunning = splits.every(({ category = 'run' }) => category === 'run');
  return {
    ...closed,
    ...compared,
    workoutId: workout.id,
    oneOff: undefined,
    plannedRpe: plannedRpe(workout),
    // With stations in it, the splits say how much of it was running.
    activity: isAllRunning || log.activity === 'trail_run' ? log.activity : undefined,
    splits,
  };
}

import type { WorkoutLog } from '../model/log';
import type { PlanSession } from '../model/plan';
import type { WorkoutBody } from '../model/workout';
import { dayOfDate } from '../calendar/days';
import type { Origin } from '../model/origin';
import { isLegDay } from '../workout/legDay';
import type { FinishForm } from './finishForm';
import type { Outcome } from './outcome';
import { shareFields, type ShareTargetId } from './shareStatus';
import { startTimer, type Timer } from './timer';

/** The workout in progress, from Start until it is saved or discarded. */
export interface LiveWorkout {
  /** Fixed at the start. With the id among them, saving twice can only ever make one log. */
  logFields: Pick<
    WorkoutLog,
    | 'id'
    | 'workoutId'
    | 'oneOff'
    | 'title'
    | 'localDate'
    | 'sessionId'
    | 'enrollmentId'
    | 'family'
    | 'kind'
    | 'raceShare'
  >;
  /** A copy, which no edit or sync can change mid-workout. */
  blocks: WorkoutBody['blocks'];
  timer: Timer;
  /** Whatever the athlete has entered on the finish screen. */
  form?: FinishForm;
  /** The athlete chose to keep a workout that was left open. */
  kept?: boolean;
}

/** `workoutId` is absent for a draft that was never saved. */
export function beginWorkout(
  {
    workout,
    workoutId,
    session,
  }: { workout: WorkoutBody; workoutId?: string; session?: PlanSession },
  origin: Origin,
): LiveWorkout {
  const now = new Date(origin.now);
  return {
    logFields: {
      id: origin.newId(),
      workoutId: workoutId ?? origin.newId(),
      oneOff: workoutId === undefined || undefined,
      title: workout.title,
      localDate: dayOfDate(now),
      sessionId: session?.id,
      enrollmentId: session?.enrollmentId,
      ...(session && !session.plannedWorkoutId && comparedAs(session)),
      kind: session?.kind,
    },
    blocks: [...workout.blocks]
      .sort((a, b) => a.order - b.order)
      .map((block, order) => ({ ...block, order })),
    timer: startTimer(now.getTime()),
  };
}

/** Holds only for the workout as planned: the athlete's own may be other work altogether. */
function comparedAs(session: PlanSession): Pick<WorkoutLog, 'family' | 'raceShare'> {
  return { family: session.spec?.family, raceShare: session.raceShare };
}

export const awaitsKeepOrDiscard = (live: LiveWorkout): boolean =>
  live.timer.end?.by === 'abandoned' && !live.kept;

/** After this long, an athlete who never pressed Lap is taken to have done the workout. */
const UNLAPPED_WORKOUT_SEC = 15 * 60;

function blocksReached(
  blocks: LiveWorkout['blocks'],
  { splits, activeSec }: Outcome,
): LiveWorkout['blocks'] {
  if (activeSec >= UNLAPPED_WORKOUT_SEC) return blocks;
  return blocks.filter(({ order }) => splits.some(({ blockOrder }) => blockOrder === order));
}

export function logOf(
  { logFields, blocks, form = {} }: LiveWorkout,
  outcome: Outcome,
  sharing: Record<ShareTargetId, boolean>,
  origin: Origin,
): WorkoutLog {
  return {
    ...logFields,
    ...outcome,
    legDay: isLegDay(blocksReached(blocks, outcome)),
    userId: origin.userId,
    updatedAt: origin.now,
    deleted: false,
    rpe: form.rpe,
    notes: form.notes?.trim() || undefined,
    sharedHealth: sharing.health,
    sharedActivity: sharing.activity,
    ...shareFields({
      health: sharing.health ? 'pending' : 'none',
      activity: sharing.activity ? 'pending' : 'none',
    }),
  };
}

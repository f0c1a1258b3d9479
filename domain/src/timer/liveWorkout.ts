import type { Split, WorkoutLog } from '../model/log';
import type { Origin } from '../model/origin';
import type { Block, WorkoutBody } from '../model/workout';
import { askedOf } from '../workout/items';
import { type LoggedSession, sessionFields } from '../workout/logAsPlanned';
import type { LogForm } from './logForm';
import { startTimer, type Timer } from './timer';

export type SetFigures = Pick<Split, 'loadKg' | 'reps' | 'repsLeft'>;

/** Of the work that End cut short: it was `finished`, so was `everything` after it, or she `stopped`. */
export type EndAnswer = 'finished' | 'everything' | 'stopped';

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
    | 'division'
    | 'targets'
  >;
  /** A copy, which no edit or sync can change mid-workout. */
  blocks: Block[];
  timer: Timer;
  /** The sets of lifts that differ from their target, by `setKey`. */
  sets?: Record<string, SetFigures>;
  endAnswer?: EndAnswer;
  /** Whatever the athlete has entered on the finish screen. */
  form?: LogForm;
  /** The athlete chose to keep a workout that was left open. */
  kept?: boolean;
}

export const setKey = (blockOrder: number, round: number, itemIndex: number): string =>
  `${blockOrder}.${round}.${itemIndex}`;

const inOrder = (blocks: readonly Block[]): Block[] =>
  [...blocks].sort((a, b) => a.order - b.order).map((block, order) => ({ ...block, order }));

/** All that a block asks for, in an order that JSON keeps. */
export function askedOfBlock({
  format,
  rounds,
  timeCapSec,
  workSec,
  restSec,
  items,
}: Block): unknown[] {
  return [[format, rounds, timeCapSec, workSec, restSec], items.map(askedOf)];
}

const workAsText = (blocks: readonly Block[]): string =>
  JSON.stringify(inOrder(blocks).map(askedOfBlock));

export const isSameWork = (a: readonly Block[], b: readonly Block[]): boolean =>
  workAsText(a) === workAsText(b);

interface Start {
  workout: WorkoutBody;
  /** Today, where the athlete is. */
  day: string;
  /** A draft has its id before it is saved, so that playing it twice is a repeat. */
  workoutId?: string;
  /** No stored workout has that id. */
  oneOff?: boolean;
  session?: LoggedSession;
  /** What a simulation is run against. */
  race?: Pick<WorkoutLog, 'division' | 'targets'>;
}

export function beginWorkout(
  { workout, day, workoutId, oneOff, session, race }: Start,
  origin: Origin,
): LiveWorkout {
  return {
    logFields: {
      id: origin.newId(),
      workoutId: workoutId ?? origin.newId(),
      oneOff: oneOff || workoutId === undefined || undefined,
      title: workout.title,
      localDate: day,
      ...(session && sessionFields(session)),
      ...race,
    },
    blocks: inOrder(workout.blocks),
    timer: startTimer(Date.parse(origin.now)),
  };
}

export const awaitsKeepOrDiscard = (live: LiveWorkout): boolean =>
  live.timer.end?.by === 'abandoned' && !live.kept;

import { type Trainee, traineeOf } from '../athlete/trainee';
import type { WorkoutLog } from '../model/log';
import type { Block, Item } from '../model/workout';
import type { LiveWorkout } from './liveWorkout';
import { recordedLog } from './recordedLog';
import { act, COUNTDOWN_MS, startTimer, tick, type Timer, type TimerAction } from './timer';

export const START_MS = Date.parse('2027-01-11T07:00:00Z');
export const TRAINEE: Trainee = traineeOf(
  { level: 'intermediate', sex: 'women', units: 'metric' },
  [],
  '2027-01-11',
);

export const KM_RUN: Item = { exerciseId: 'run', distanceM: 1000 };
export const SWINGS: Item = { exerciseId: 'kb_swing', reps: 15, loadKg: 16 };
export const BURPEES: Item = { exerciseId: 'burpee', reps: 10 };
export const PLANK: Item = { exerciseId: 'plank', durationSec: 30 };

export function blocksOf(...blocks: Omit<Block, 'order' | 'role'>[]): Block[] {
  return blocks.map((block, order) => ({ order, role: 'main', ...block }));
}

/** Presses each button at its second after the start; `look` only reads the clock. */
export function play(blocks: Block[], ...presses: [sec: number, TimerAction | 'look'][]): Timer {
  return presses.reduce(
    (timer, [sec, action]) => {
      const nowMs = START_MS + sec * 1000;
      return action === 'look' ? tick(timer, blocks, nowMs) : act(timer, blocks, action, nowMs);
    },
    startTimer(START_MS - COUNTDOWN_MS),
  );
}

export function liveOf(
  blocks: Block[],
  timer: Timer,
  fields: Partial<LiveWorkout> = {},
): LiveWorkout {
  const logFields = { id: 'log', workoutId: 'workout', title: 'Test', localDate: '2027-01-11' };
  return { logFields, blocks, timer, ...fields };
}

export const logOf = (live: LiveWorkout): WorkoutLog =>
  recordedLog(live, TRAINEE, { userId: 'me', now: '2027-01-11T12:00:00.000Z' });

/** The log that these presses record. */
export const played = (...args: Parameters<typeof play>): WorkoutLog =>
  logOf(liveOf(args[0], play(...args)));

import type { Trainee } from '../athlete/trainee';
import type { Block, Item } from '../model/workout';
import { act, startTimer, tick, type Timer, type TimerAction } from './timer';

export const START_MS = Date.parse('2027-01-11T07:00:00Z');
export const TRAINEE: Trainee = { level: 'intermediate', sex: 'women', units: 'metric' };

export const KM_RUN: Item = { exerciseId: 'run', distanceM: 1000 };
export const SWINGS: Item = { exerciseId: 'kb_swing', reps: 15, loadKg: 16 };
export const BURPEES: Item = { exerciseId: 'burpee', reps: 10 };
export const PLANK: Item = { exerciseId: 'plank', durationSec: 30 };

export function blocksOf(...blocks: Omit<Block, 'order' | 'role'>[]): Block[] {
  return blocks.map((block, order) => ({ order, role: 'main', ...block }));
}

/** Presses each button at its second after the start; `look` only reads the clock. */
export function play(blocks: Block[], ...presses: [sec: number, TimerAction | 'look'][]): Timer {
  return presses.reduce((timer, [sec, action]) => {
    const nowMs = START_MS + sec * 1000;
    return action === 'look' ? tick(timer, blocks, nowMs) : act(timer, blocks, action, nowMs);
  }, startTimer(START_MS));
}

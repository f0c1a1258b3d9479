import type { Trainee } from '../athlete/trainee';
import type { Split } from '../model/log';
import { itemSec, overrunsClock } from '../workout/estimate';
import { isTimeOnly, timedRunMetres, unlappedSplit } from '../workout/plannedSplits';
import { isWorkDone, type PastStep } from './replay';
import { MS_PER_SEC } from './sets';
import { isRest } from './steps';
import { SHORTEST_LAP_MS } from './timer';

/** Work that End or a cap cut shorter than this had hardly begun. */
export const SHORTEST_CUT_MS = 20 * MS_PER_SEC;

/** To a tenth, which is as fine as a thumb can press. */
export const tenths = (sec: number): number => Math.round(sec * 10) / 10;

export const lengthMs = ({ step, toMs }: PastStep): number => toMs - step.fromMs;

export const totalSec = (splits: readonly Split[]): number =>
  splits.reduce((sum, split) => sum + split.elapsedSec, 0);

/** A split that took another time. A distance that was worked out from its time follows. */
export function lasting(split: Split, sec: number): Split {
  const { distanceM = 0, distanceIsEstimate, elapsedSec } = split;
  const estimate = distanceIsEstimate && { distanceM: Math.round((distanceM * sec) / elapsedSec) };
  return { ...split, elapsedSec: tenths(sec), ...(elapsedSec > 0 && estimate) };
}

/** Splits that no Lap timed, sharing `sec` by their usual times. Work set by time keeps it if there is room. */
export function sharing(sec: number, splits: readonly Split[]): Split[] {
  const timed = splits.filter((one) => one.distanceIsEstimate || !(one.reps ?? one.distanceM));
  const fixed = totalSec(timed) < sec && timed.length < splits.length ? timed : [];
  const factor = (sec - totalSec(fixed)) / (totalSec(splits) - totalSec(fixed));
  return splits.map((one) => (fixed.includes(one) ? one : lasting(one, one.elapsedSec * factor)));
}

/** An interval that the clock cut off short of its target is credited with the share that its time allows. */
function endedByClock(split: Split, { step }: PastStep, trainee: Trainee): Split {
  const { block, set } = step;
  if (block.format !== 'interval' || !overrunsClock(set.item, block, trainee)) return split;
  const share = split.elapsedSec / itemSec(set.item, trainee);
  const part = (amount?: number): number | undefined => amount && Math.ceil(amount * share);
  const runM = timedRunMetres(block, set.item, split.elapsedSec, trainee);
  return {
    ...split,
    reps: part(split.reps),
    distanceM: runM || part(split.distanceM),
    distanceIsEstimate: runM > 0 || undefined,
  };
}

/** Of work cut short only the time is known, which is all there is to timed work. An AMRAP's score tells the rest. */
function cutShort(split: Split, past: PastStep): Split[] {
  const { block, set } = past.step;
  if (lengthMs(past) < SHORTEST_CUT_MS) return [];
  if (isTimeOnly(set.item)) return [{ ...split, unfinished: true }];
  const untold = { reps: undefined, distanceM: undefined, plannedReps: undefined };
  return block.format === 'amrap' ? [] : [{ ...split, ...untold, unfinished: true }];
}

/** The split that a step left, if any. */
export function splitsOf(past: PastStep, trainee: Trainee): Split[] {
  const { step, endedBy } = past;
  if (isRest(step) || !(isWorkDone(past) || endedBy === 'cut')) return [];
  // A set that was logged straight from its rest has no time of its own.
  const isUntimed = endedBy === 'set' && lengthMs(past) < SHORTEST_LAP_MS;
  const sec = isUntimed ? itemSec(step.set.item, trainee) : lengthMs(past) / MS_PER_SEC;
  const split = unlappedSplit(step.block, step.set, tenths(sec), trainee);
  if (endedBy === 'cut') return cutShort(split, past);
  if (endedBy === 'clock') return [endedByClock(split, past, trainee)];
  // A lift's time holds the wait for the bar, and says nothing of speed.
  const isTimed = endedBy === 'lap' && !isTimeOnly(step.set.item);
  return [isTimed ? { ...split, byClock: undefined } : split];
}

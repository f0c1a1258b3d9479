import type { Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import type { Split } from '../model/log';
import type { Block, Item } from '../model/workout';
import { itemSec, overrunsClock, runMetres } from '../workout/estimate';
import { isWorkDone, type PastStep } from './replay';
import { MS_PER_SEC, type PlannedSet } from './sets';
import { isRest } from './steps';

/** To a tenth, which is as fine as a thumb can press. */
export const secOf = (ms: number): number => Math.round((ms / MS_PER_SEC) * 10) / 10;

const isTimeOnly = ({ reps, distanceM }: Item): boolean => (reps ?? distanceM) === undefined;

/** The app has no GPS, so a run that is set by time is credited at the athlete's pace for it. */
function timedRunMetres(block: Block, item: Item, sec: number, trainee: Trainee): number {
  const items = [{ ...item, durationSec: sec }];
  return runMetres([{ ...block, format: 'straight', rounds: 1, items }], trainee);
}

export interface Effort {
  block: Block;
  set: Pick<PlannedSet, 'item' | 'itemIndex' | 'round'>;
  ms: number;
  lapped: boolean;
}

/** An interval that the clock cut off short of its target is credited with the share that its time allows. */
function workDone({ block, set: { item }, ms, lapped }: Effort, trainee: Trainee): Item {
  if (lapped || block.format !== 'interval' || !overrunsClock(item, block, trainee)) return item;
  const share = ms / MS_PER_SEC / itemSec(item, trainee);
  const part = (amount?: number): number | undefined => amount && Math.ceil(amount * share);
  return { ...item, reps: part(item.reps), distanceM: part(item.distanceM) };
}

/** Carries its own copy of the work, so that no later edit of the workout changes history. */
export function splitOf(effort: Effort, trainee: Trainee): Split {
  const { block, set, ms, lapped } = effort;
  const done = workDone(effort, trainee);
  const { exerciseId, reps, distanceM, loadKg, standsInFor, paceZone, inTurns } = done;
  const elapsedSec = secOf(ms);
  const estimatedM =
    isTimeOnly(done) || done !== set.item
      ? timedRunMetres(block, set.item, elapsedSec, trainee)
      : 0;
  return {
    blockOrder: block.order,
    round: set.round,
    itemIndex: set.itemIndex,
    elapsedSec,
    exerciseId,
    category: exerciseOf(exerciseId).category,
    role: block.role === 'main' ? undefined : block.role,
    reps,
    distanceM: estimatedM || distanceM,
    loadKg,
    standsInFor,
    paceZone,
    inTurns,
    byClock: !lapped || isTimeOnly(set.item) || undefined,
    distanceIsEstimate: estimatedM > 0 || undefined,
  };
}

/** Of work cut short, only the time is known; that is all there is to timed work, so it counts. */
function leavesSplit(past: PastStep): boolean {
  if (isWorkDone(past)) return true;
  const { step, toMs, endedBy } = past;
  const lasted = toMs - step.fromMs >= MS_PER_SEC;
  return endedBy === 'cut' && !isRest(step) && isTimeOnly(step.set.item) && lasted;
}

export function effortsOf(past: readonly PastStep[]): Effort[] {
  return past.filter(leavesSplit).map(({ step, toMs, endedBy }) => ({
    block: step.block,
    set: step.set,
    ms: toMs - step.fromMs,
    lapped: endedBy === 'lap',
  }));
}

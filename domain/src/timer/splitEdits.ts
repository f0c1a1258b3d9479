import type { Split } from '../model/log';
import type { SplitEntry } from './logForm';
import { lasting } from './splits';

/** The athlete gave its time, so with a known amount of work it tells her speed. */
export function timed(split: Split, sec: number): Split {
  const isKnown = !split.distanceIsEstimate && Boolean(split.distanceM ?? split.reps);
  return { ...lasting(split, sec), byClock: isKnown ? undefined : true };
}

/** `entry` holds only the figures that the athlete changed. */
export function editedSplit(split: Split, { elapsedSec, ...work }: SplitEntry): Split {
  const isMeasured = 'distanceM' in work;
  const edited = { ...split, ...work };
  if (isMeasured) edited.distanceIsEstimate = undefined;
  if (isMeasured || 'reps' in work) edited.unfinished = undefined;
  // The clock's time over a distance that only now is known.
  const wasClocked = isMeasured && (split.distanceIsEstimate || split.unfinished);
  const sec = elapsedSec ?? (wasClocked ? split.elapsedSec : undefined);
  return sec === undefined ? edited : timed(edited, sec);
}

/** The same exercise elsewhere in its block. */
export const otherSetsOf = (splits: readonly Split[], split: Split): Split[] =>
  splits.filter(
    (one) =>
      one !== split && one.blockOrder === split.blockOrder && one.exerciseId === split.exerciseId,
  );

export function withSplitEdited(
  splits: readonly Split[],
  split: Split,
  entry: SplitEntry,
  loadsEverySet: boolean,
): Split[] {
  const edited = editedSplit(split, entry);
  const others = new Set(loadsEverySet ? otherSetsOf(splits, split) : []);
  return splits.map((one) => {
    if (one === split) return edited;
    return others.has(one) ? { ...one, loadKg: edited.loadKg } : one;
  });
}

/** One more set of an exercise, at the end of its block. Nobody timed it. */
export function withSetAdded(splits: readonly Split[], index: number): Split[] {
  const like = splits[index];
  if (!like) return [...splits];
  const round = Math.max(...[like, ...otherSetsOf(splits, like)].map((one) => one.round)) + 1;
  return [
    ...splits.filter(({ blockOrder }) => blockOrder <= like.blockOrder),
    { ...like, round, repsLeft: undefined, byClock: true },
    ...splits.filter(({ blockOrder }) => blockOrder > like.blockOrder),
  ];
}

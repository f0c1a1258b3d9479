import type { BlockScore, ScoredBlock, Split, WorkoutLog } from '../model/log';
import { FORMAT_LABELS } from '../text/labels';
import { isEasyRound } from '../workout/plannedSplits';
import { sharing, totalSec } from './splits';

export interface RoundsAndReps {
  rounds: number;
  reps: number;
}

/** A run or a hold has no reps of its own, so it scores as one. */
const scoreReps = (split: Split): number => split.reps ?? 1;

const totalReps = (splits: readonly Split[]): number =>
  splits.reduce((sum, split) => sum + scoreReps(split), 0);

export const repsPerRound = ({ round }: ScoredBlock): number => totalReps(round);

export const setsIn = ({ rounds = Infinity, round }: ScoredBlock): number => rounds * round.length;

export const splitsIn = (
  { blockOrder }: Pick<ScoredBlock, 'blockOrder'>,
  splits: readonly Split[],
): Split[] => splits.filter((split) => split.blockOrder === blockOrder);

/** Its rounds set its volume, and are no result to beat. */
export const isEasyAmrap = ({ format, round }: ScoredBlock): boolean =>
  format === 'amrap' && round.length > 0 && isEasyRound(round);

/** What a block's splits add up to. Skipped and unfinished work scores nothing. */
export function countedScore(block: ScoredBlock, splits: readonly Split[]): BlockScore {
  const { blockOrder, format, lengthSec } = block;
  const done = splitsIn(block, splits).filter((split) => !split.unfinished);
  if (format === 'emom') return { blockOrder, format, minutes: done.length };
  if (done.length === setsIn(block)) return { blockOrder, format, timeSec: lengthSec };
  const [total, perRound] = [totalReps(done), repsPerRound(block) || Infinity];
  return { blockOrder, format, rounds: Math.floor(total / perRound), reps: total % perRound };
}

export function isResult(block: ScoredBlock, score: BlockScore): boolean {
  return (
    !isEasyAmrap(block) && [score.timeSec, score.minutes, score.rounds, score.reps].some(Boolean)
  );
}

/** A log without its blocks, as the first release stored them, has its first round in its splits. */
export function scoredBlocksOf({ scoredBlocks, scores, splits }: WorkoutLog): ScoredBlock[] {
  if (scoredBlocks) return scoredBlocks;
  return scores.map(({ blockOrder, format, timeSec, rounds = 0 }) => {
    const own = splitsIn({ blockOrder }, splits);
    const isRoundKnown = timeSec !== undefined || rounds > 0;
    return {
      blockOrder,
      format,
      heading: FORMAT_LABELS[format],
      lengthSec: timeSec ?? totalSec(own),
      rounds: timeSec === undefined ? undefined : own.at(-1)?.round,
      round: own
        .filter(({ round }) => isRoundKnown && round === 1)
        .map((one) => ({ ...one, byClock: true })),
    };
  });
}

function workInScore(block: ScoredBlock, { rounds, reps }: RoundsAndReps): Split[] {
  const work: Split[] = [];
  let repsLeft = rounds * repsPerRound(block) + reps;
  for (let round = 1; repsLeft > 0; round++) {
    for (const split of block.round) {
      if (repsLeft <= 0) break;
      const share = repsLeft / scoreReps(split);
      const part = share < 1 && { reps: repsLeft, elapsedSec: split.elapsedSec * share };
      work.push({ ...split, round, ...part });
      repsLeft -= scoreReps(split);
    }
  }
  return work;
}

const isSameWork = (a: Split, b: Split): boolean =>
  a.round === b.round && a.itemIndex === b.itemIndex && a.reps === b.reps;

/**
 * Few athletes press Lap all through an AMRAP, so the score that they give sets its volume.
 * Lapped work keeps its time, and the rest shares what is left of the block's. Where too little is
 * left, the laps did not mark single items, and all the work shares the whole time.
 */
export function splitsForScore(
  block: ScoredBlock,
  recorded: readonly Split[],
  score: RoundsAndReps,
): Split[] {
  const work = workInScore(block, score).map((planned) => {
    const done = recorded.find((one) => !one.unfinished && isSameWork(one, planned));
    const lapped = done && !done.byClock ? done : undefined;
    return { lapped, untimed: { ...planned, loadKg: (done ?? planned).loadKg } };
  });
  const missing = work.flatMap(({ lapped, untimed }) => (lapped ? [] : untimed));
  const leftSec = block.lengthSec - totalSec(work.flatMap(({ lapped }) => lapped ?? []));
  const meanSec = block.lengthSec / work.length;
  if (missing.length > 0 && leftSec < (missing.length * meanSec) / 2)
    return sharing(
      block.lengthSec,
      work.map(({ untimed }) => untimed),
    );
  const filled = sharing(leftSec, missing);
  return work.flatMap(({ lapped }) => lapped ?? filled.shift() ?? []);
}

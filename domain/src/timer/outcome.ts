import type { Trainee } from '../athlete/trainee';
import { MAX_SPLITS } from '../model/limits';
import type { BlockScore, Split, WorkoutLog } from '../model/log';
import type { Block } from '../model/workout';
import type { PastStep } from './replay';
import { effortsForScore, type RoundsAndReps, scoreOf } from './scores';
import { MS_PER_SEC } from './sets';
import { effortsOf, secOf, splitOf } from './splits';
import { elapsedMs, instantMs, replayOf, type Timer } from './timer';

/** The part of a log that the timer knows. */
export type Outcome = Pick<
  WorkoutLog,
  'startedAt' | 'endedAt' | 'activeSec' | 'totalDistanceM' | 'splits' | 'scores'
>;

/** What the athlete put right afterwards. Whatever is absent stays as recorded. */
export interface Corrections {
  activeSec?: number;
  /** The distance really covered in runs that were set by time. */
  timedRunM?: number;
  /** By `loadKey`. */
  loadsKg?: Record<string, number | undefined>;
  /** By block order. */
  scores?: Record<number, RoundsAndReps>;
}

/** A block's sets of one exercise at one planned load, such as the steps of a ladder, are corrected together. */
export const loadKey = ({ blockOrder, exerciseId, loadKg }: Split): string =>
  `${blockOrder}.${exerciseId}.${loadKg}`;

/** Each block with its steps up to the end, the one that End interrupted included. */
export function blocksPlayed(
  timer: Timer,
  blocks: readonly Block[],
): { block: Block; past: PastStep[] }[] {
  const { past, current } = replayOf(timer, blocks);
  const all: PastStep[] = current
    ? [...past, { step: current, toMs: elapsedMs(timer), endedBy: 'cut' }]
    : past;
  return blocks.map((block, blockIndex) => ({
    block,
    past: all.filter(({ step }) => step.blockIndex === blockIndex && !step.isChangeover),
  }));
}

const totalSec = (splits: readonly Split[]): number =>
  splits.reduce((sum, split) => sum + split.elapsedSec, 0);

export const totalMetres = (splits: readonly Split[]): number =>
  splits.reduce((sum, split) => sum + (split.distanceM ?? 0), 0);

/**
 * Splits may not outlast a shortened workout. The excess is nearly always one forgotten Lap, so the
 * longest split gives it up if it can; otherwise all shrink alike. Neither then tells of speed.
 */
export function fittedInto(activeSec: number, splits: Split[]): Split[] {
  const recordedSec = totalSec(splits);
  const excessSec = recordedSec - activeSec;
  if (excessSec <= 0) return splits;
  const lasting = (split: Split, sec: number): Split => ({
    ...split,
    elapsedSec: secOf(sec * MS_PER_SEC),
    distanceM: split.distanceIsEstimate
      ? Math.round(((split.distanceM ?? 0) * sec) / (split.elapsedSec || 1))
      : split.distanceM,
    byClock: true,
  });
  const longest = splits.reduce((a, b) => (b.elapsedSec > a.elapsedSec ? b : a));
  if (longest.elapsedSec > excessSec)
    return splits.map((one) => (one === longest ? lasting(one, one.elapsedSec - excessSec) : one));
  return splits.map((one) => lasting(one, (one.elapsedSec * activeSec) / recordedSec));
}

/** A block's time gives up what its splits did, and never outlasts the workout. */
export function retimed(
  score: BlockScore,
  before: readonly Split[],
  after: readonly Split[],
  activeSec: number,
): BlockScore {
  if (!score.timeSec) return score;
  const secIn = (splits: readonly Split[]): number =>
    totalSec(splits.filter(({ blockOrder }) => blockOrder === score.blockOrder));
  const sec = Math.min(score.timeSec - (secIn(before) - secIn(after)), activeSec);
  return { ...score, timeSec: secOf(Math.max(1, sec) * MS_PER_SEC) };
}

function withTimedRunMetres(metres: number, splits: Split[]): Split[] {
  const estimatedM = totalMetres(splits.filter((split) => split.distanceIsEstimate));
  return splits.map((split) =>
    split.distanceIsEstimate && estimatedM > 0
      ? {
          ...split,
          distanceM: Math.round(((split.distanceM ?? 0) * metres) / estimatedM),
          distanceIsEstimate: undefined,
        }
      : split,
  );
}

function corrected(splits: Split[], { activeSec, timedRunM, loadsKg }: Corrections): Split[] {
  const loaded = splits.map((one) => ({ ...one, loadKg: loadsKg?.[loadKey(one)] ?? one.loadKg }));
  const fitted = activeSec === undefined ? loaded : fittedInto(activeSec, loaded);
  return timedRunM === undefined ? fitted : withTimedRunMetres(timedRunM, fitted);
}

/** The splits of a workout that is still under way. */
export function splitsSoFar(timer: Timer, blocks: readonly Block[], trainee: Trainee): Split[] {
  return effortsOf(replayOf(timer, blocks).past).map((effort) => splitOf(effort, trainee));
}

export function outcomeOf(
  timer: Timer,
  blocks: readonly Block[],
  trainee: Trainee,
  corrections: Corrections = {},
): Outcome {
  const perBlock = blocksPlayed(timer, blocks).map(({ block, past }) => {
    const confirmed = corrections.scores?.[block.order];
    const lapped = effortsOf(past);
    return {
      efforts: confirmed ? effortsForScore(block, past, lapped, confirmed, trainee) : lapped,
      score: scoreOf(block, past, confirmed),
    };
  });
  const efforts = perBlock.flatMap((block) => block.efforts).slice(0, MAX_SPLITS);
  const recorded = efforts.map((effort) => splitOf(effort, trainee));
  const splits = corrected(recorded, corrections);
  const activeMs =
    corrections.activeSec === undefined ? elapsedMs(timer) : corrections.activeSec * MS_PER_SEC;
  const activeSec = Math.round(activeMs / MS_PER_SEC);
  return {
    startedAt: new Date(timer.startedAtMs).toISOString(),
    endedAt: new Date(instantMs(timer, activeMs)).toISOString(),
    activeSec,
    totalDistanceM: totalMetres(splits),
    splits,
    scores: perBlock.flatMap(({ score }) =>
      score ? [retimed(score, recorded, splits, secOf(activeMs))] : [],
    ),
  };
}

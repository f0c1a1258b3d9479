import type { Trainee } from '../athlete/trainee';
import { isMainWork } from '../log/splits';
import { MAX_SPLITS } from '../model/limits';
import type { ScoredBlock, Split, WorkoutLog } from '../model/log';
import type { Origin } from '../model/origin';
import { isHard, plannedRpe } from '../workout/effort';
import { isLegDay } from '../workout/legDay';
import { totalMetres } from '../workout/logAsPlanned';
import { isTimeOnly, plannedSplits, scoredBlockOf } from '../workout/plannedSplits';
import { type LiveWorkout, setKey } from './liveWorkout';
import type { PastStep } from './replay';
import { countedScore, isResult, splitsIn } from './scores';
import { MS_PER_SEC } from './sets';
import { lengthMs, sharing, SHORTEST_CUT_MS, splitsOf, tenths, totalSec } from './splits';
import { isRest, type Step } from './steps';
import { elapsedMs, instantMs, replayOf } from './timer';

function withSetFigures(splits: readonly Split[], { sets = {} }: LiveWorkout): Split[] {
  return splits.map((split) => {
    const figures = sets[setKey(split.blockOrder, split.round, split.itemIndex)];
    return figures && !split.unfinished ? { ...split, ...figures } : split;
  });
}

/** The splits of a workout that is still under way. */
export function splitsSoFar(live: LiveWorkout, trainee: Trainee): Split[] {
  const { past } = replayOf(live.timer, live.blocks);
  return withSetFigures(
    past.flatMap((one) => splitsOf(one, trainee)),
    live,
  );
}

/** The step that End interrupted. */
function cutStep({ timer, blocks }: LiveWorkout): PastStep | undefined {
  const { current } = replayOf(timer, blocks);
  return current && { step: current, toMs: elapsedMs(timer), endedBy: 'cut' };
}

/** The main work from a step on, as planned. */
function mainWorkFrom({ blocks }: LiveWorkout, step: Step, trainee: Trainee): Split[] {
  return blocks
    .slice(step.blockIndex)
    .flatMap((block) =>
      plannedSplits(block, trainee).slice(block === step.block ? step.setIndex : 0),
    )
    .filter(isMainWork);
}

export interface EndQuestion {
  step: Step;
  /** More main work lay ahead, which she may have done without a Lap. */
  hasMoreWork: boolean;
}

/** Only the athlete knows whether she finished work that was still waiting for its Lap. */
export function endQuestionOf(live: LiveWorkout, trainee: Trainee): EndQuestion | undefined {
  const cut = cutStep(live);
  if (!cut || isRest(cut.step) || lengthMs(cut) < SHORTEST_CUT_MS) return undefined;
  const { step } = cut;
  const waitsForLap = step.set.workMs === undefined && step.block.format !== 'amrap';
  if (!waitsForLap) return undefined;
  const ownCount = step.block.role === 'main' ? 1 : 0;
  const hasMoreWork = mainWorkFrom(live, step, trainee).length > ownCount;
  const isInDoubt = hasMoreWork || (ownCount > 0 && !isTimeOnly(step.set.item));
  return isInDoubt ? { step, hasMoreWork } : undefined;
}

function splitsOfCutStep(live: LiveWorkout, cut: PastStep, trainee: Trainee): Split[] {
  if (live.endAnswer === 'everything')
    return sharing(lengthMs(cut) / MS_PER_SEC, mainWorkFrom(live, cut.step, trainee));
  return splitsOf(live.endAnswer === 'finished' ? { ...cut, endedBy: 'lap' } : cut, trainee);
}

function scoredBlocksPlayed(
  { blocks, endAnswer }: LiveWorkout,
  steps: readonly PastStep[],
  splits: readonly Split[],
  trainee: Trainee,
): ScoredBlock[] {
  const unlappedFrom = endAnswer === 'everything' ? steps.at(-1)?.step.blockIndex : undefined;
  return blocks.flatMap((block, index) => {
    const own = steps.filter(({ step }) => step.block === block && !step.isChangeover);
    const clockMs = (own.at(-1)?.toMs ?? 0) - (own[0]?.step.blockFromMs ?? 0);
    const ownSplits = splitsIn({ blockOrder: block.order }, splits);
    const sec = index >= (unlappedFrom ?? Infinity) ? totalSec(ownSplits) : clockMs / MS_PER_SEC;
    const wasPlayed = ownSplits.length > 0 || clockMs >= SHORTEST_CUT_MS;
    return (wasPlayed && scoredBlockOf(block, tenths(sec), trainee)) || [];
  });
}

/** The log of an ended workout as the timer has it, before the athlete's corrections. */
export function recordedLog(
  live: LiveWorkout,
  trainee: Trainee,
  { userId, now }: Pick<Origin, 'userId' | 'now'>,
): WorkoutLog {
  const { timer, blocks, logFields } = live;
  const { past } = replayOf(timer, blocks);
  const cut = cutStep(live);
  const last = cut ? withSetFigures(splitsOfCutStep(live, cut, trainee), live) : [];
  const splits = [...splitsSoFar(live, trainee), ...last].slice(0, MAX_SPLITS);
  const scoredBlocks = scoredBlocksPlayed(live, cut ? [...past, cut] : past, splits, trainee);
  const reached = blocks.filter(({ order }) =>
    [...splits, ...scoredBlocks].some(({ blockOrder }) => blockOrder === order),
  );
  return {
    ...logFields,
    userId,
    updatedAt: now,
    deleted: false,
    startedAt: new Date(timer.startedAtMs).toISOString(),
    endedAt: new Date(instantMs(timer, elapsedMs(timer))).toISOString(),
    activeSec: Math.round(elapsedMs(timer) / MS_PER_SEC),
    totalDistanceM: totalMetres(splits),
    splits,
    scoredBlocks,
    scores: scoredBlocks.flatMap((block) => {
      const score = countedScore(block, splits);
      return isResult(block, score) ? score : [];
    }),
    hard: isHard({ blocks: reached }),
    legDay: isLegDay(reached),
    plannedRpe: plannedRpe({ blocks }),
    sharedHealth: false,
    sharedActivity: false,
    shareStatus: 'none',
  };
}

/** Start, End and Save is no session, and nor is its warm-up alone. */
export function hasWork(
  { splits, scoredBlocks = [] }: WorkoutLog,
  { blocks }: LiveWorkout,
): boolean {
  const hasMain = blocks.some(({ role }) => role === 'main');
  return scoredBlocks.length > 0 || splits.some((split) => !hasMain || isMainWork(split));
}

import type { Trainee } from '../athlete/trainee';
import type { Split } from '../model/log';
import type { BlockRole } from '../model/vocabulary';
import type { Block } from '../model/workout';
import { tenths } from '../timer/splits';
import { isLift, unlappedSplit } from '../workout/plannedSplits';
import { isEasy } from '../workout/targets';
import { type Lap, totalOf } from './outing';
import { isRun, restStep, roundsOf, stepsOfRound, type WatchStep } from './watchSteps';

/** A thumb on the lap button, and a GPS on a track, are this far out. Nobody measures an easy stretch. */
const AMOUNT_MARGIN = { work: 0.1, easy: 0.5 };

/** Further from the planned pace, the laps are some other run that the watch cut at each kilometre. */
const PACE_MARGIN = 0.15;

/** A rest may be stretched this far before it is more likely part of something else. */
const LONGEST_REST = { times: 2, plusSec: 120 };

/** Against a hard run's seconds a metre, so that length only settles a tie. */
const LENGTH_WEIGHT = 0.001;

function mainSteps(blocks: readonly Block[]): WatchStep[] {
  const main = blocks.filter(({ role }) => role === 'main');
  return main.flatMap((block) => [
    ...Array.from({ length: roundsOf(block) }, (_, round) => stepsOfRound(block, round)).flat(),
    ...(block === main.at(-1) ? [] : restStep(block, block.restAfterSec || 1)),
  ]);
}

const isHardRun = ({ set }: WatchStep): boolean => !!set && isRun(set.item) && !isEasy(set.item);

function isAtItsPace(step: WatchStep, { sec, distanceM }: Lap): boolean {
  const { paceSecPerKm, paceZone } = step.set?.item ?? {};
  if (!isHardRun(step) || !paceSecPerKm || !paceZone) return true;
  return Math.abs((1000 * sec) / distanceM / paceSecPerKm - 1) <= PACE_MARGIN;
}

/** How many laps from `from` on could be this step. A watch that laps by itself cuts a long one into several. */
function lapCounts(step: WatchStep, laps: readonly Lap[], from: number): number[] {
  const first = laps[from];
  // A watch that is paused for a rest leaves no lap of it.
  if (step.isRest)
    return first && first.sec <= LONGEST_REST.times * (step.sec ?? 0) + LONGEST_REST.plusSec
      ? [1, 0]
      : [0];
  const measure = step.sec ? 'sec' : 'distanceM';
  const wanted = step[measure];
  if (!wanted) return first ? [1] : [];
  const margin = AMOUNT_MARGIN[step.set && isEasy(step.set.item) ? 'easy' : 'work'];
  const counts: number[] = [];
  for (let count = 1; from + count <= laps.length; count++) {
    const total = totalOf(laps.slice(from, from + count));
    if (total[measure] > wanted * (1 + margin)) break;
    if (total[measure] >= wanted * (1 - margin) && isAtItsPace(step, total)) counts.push(count);
  }
  return counts;
}

/** Hard runs are the quickest laps. Any other step is the one nearest its length. */
function misfitOf(step: WatchStep, { sec, distanceM }: Lap): number {
  if (isHardRun(step)) return sec / distanceM;
  const share = step.sec ? sec / step.sec : distanceM / (step.distanceM ?? NaN);
  return LENGTH_WEIGHT * Math.min(1, Math.abs(share - 1) || 0);
}

interface Match {
  /** The index of each step's first lap, then of the lap after the last step. */
  bounds: number[];
  misfit: number;
}

/** Of all the ways to lay the steps on the laps, the one that fits best. */
function bestMatch(steps: readonly WatchStep[], laps: readonly Lap[]): Match | undefined {
  // By the lap that comes next. The main work may begin after any number of warm-up laps.
  let matches = new Map(laps.map((_, at): [number, Match] => [at, { bounds: [at], misfit: 0 }]));
  for (const step of steps) {
    const next = new Map<number, Match>();
    for (const [from, match] of matches)
      for (const count of lapCounts(step, laps, from)) {
        const to = from + count;
        const misfit = match.misfit + misfitOf(step, totalOf(laps.slice(from, to)));
        if (misfit < (next.get(to)?.misfit ?? Infinity))
          next.set(to, { bounds: [...match.bounds, to], misfit });
      }
    matches = next;
  }
  return [...matches.values()].sort((a, b) => a.misfit - b.misfit)[0];
}

/** A watch cannot say what was lifted, so a lift leaves no split. */
function splitOfStep({ block, set }: WatchStep, lap: Lap, trainee: Trainee): Split[] {
  if (!set || isLift(block, set.item)) return [];
  const planned = unlappedSplit(block, set, tenths(lap.sec), trainee);
  if (!isRun(set.item)) return [set.workMs ? planned : { ...planned, byClock: undefined }];
  const distanceM = Math.round(lap.distanceM);
  return [{ ...planned, distanceM, distanceIsEstimate: undefined, byClock: undefined }];
}

/** Laps as they are, each a round of one exercise. */
export function plainSplits(
  laps: readonly Lap[],
  exerciseId: string,
  { blockOrder = 0, role }: { blockOrder?: number; role?: BlockRole } = {},
): Split[] {
  return laps.map(({ sec, distanceM }, index) => ({
    blockOrder,
    round: index + 1,
    itemIndex: 0,
    elapsedSec: tenths(sec),
    distanceM: Math.round(distanceM) || undefined,
    exerciseId,
    role,
  }));
}

/**
 * The laps as a session's splits, if all its main work is found in them. Easy running has no
 * shape to find, and its own laps say more.
 */
export function sessionSplits(
  laps: readonly Lap[],
  blocks: readonly Block[],
  trainee: Trainee,
): Split[] | undefined {
  const steps = mainSteps(blocks);
  const bounds = steps.some(isHardRun) ? bestMatch(steps, laps)?.bounds : undefined;
  if (!bounds) return undefined;
  const lastOrder = blocks.at(-1)?.order;
  return [
    ...plainSplits(laps.slice(0, bounds[0]), 'run', { role: 'warmup' }),
    ...steps.flatMap((step, index) =>
      splitOfStep(step, totalOf(laps.slice(bounds[index], bounds[index + 1])), trainee),
    ),
    ...plainSplits(laps.slice(bounds.at(-1)), 'run', { blockOrder: lastOrder, role: 'cooldown' }),
  ];
}

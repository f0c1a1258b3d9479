import type { Trainee } from '../athlete/trainee';
import { totalDistanceText } from '../athlete/units';
import { MAX_DISTANCE_M, MAX_SPLITS } from '../model/limits';
import type { Units } from '../model/vocabulary';
import type { Block } from '../model/workout';
import { countOf } from '../text/words';
import { loadProblem } from '../workout/validate';
import { blocksPlayed, type Corrections, loadKey, outcomeOf, totalMetres } from './outcome';
import { countedScore, repsPerRound, type RoundsAndReps } from './scores';
import type { ShareTargetId } from './shareStatus';
import type { Timer } from './timer';

const MAX_DURATION_HOURS = 12;

/** What the athlete has entered. An absent figure stays as recorded; NaN is text that is no number. */
export interface FinishForm {
  rpe?: number;
  notes?: string;
  share?: Partial<Record<ShareTargetId, boolean>>;
  activeSec?: number;
  timedRunM?: number;
  /** By `loadKey`. */
  loadsKg?: Record<string, number | undefined>;
  /** By block order. */
  scores?: Record<number, Partial<RoundsAndReps>>;
}

/** A message for each figure that cannot be saved, keyed as in the form. */
export interface FinishProblems {
  activeSec?: string;
  timedRunM?: string;
  loadsKg: Record<string, string | undefined>;
  scores: Record<number, Partial<Record<keyof RoundsAndReps, string>>>;
}

export interface Amrap {
  block: Block;
  counted: RoundsAndReps;
}

/** The AMRAPs that were under way, each with the score that its laps add up to. */
export function amrapsPlayed(timer: Timer, blocks: readonly Block[]): Amrap[] {
  return blocksPlayed(timer, blocks)
    .filter(
      ({ block, past }) => block.format === 'amrap' && block.role === 'main' && past.length > 0,
    )
    .map(({ block, past }) => ({ block, counted: countedScore(block, past) }));
}

const outside = (value: number | undefined, min: number, max: number): boolean =>
  value !== undefined && !(value >= min && value <= max);

function scoreProblems(
  block: Block,
  entered: Partial<RoundsAndReps> = {},
): FinishProblems['scores'][number] {
  const maxRounds = Math.floor(MAX_SPLITS / block.items.length) - 1;
  const perRound = repsPerRound(block);
  return {
    rounds: outside(entered.rounds, 0, maxRounds)
      ? `Rounds must be from 0 to ${maxRounds}.`
      : undefined,
    reps: outside(entered.reps, 0, perRound - 1)
      ? `A whole round is ${countOf(perRound, 'rep')}, so enter fewer.`
      : undefined,
  };
}

export function finishProblems(
  form: FinishForm,
  amraps: readonly Amrap[],
  units: Units,
): FinishProblems {
  return {
    activeSec: outside(form.activeSec, 1, MAX_DURATION_HOURS * 3600)
      ? `The duration must be from 1 s to ${MAX_DURATION_HOURS} h.`
      : undefined,
    timedRunM: outside(form.timedRunM, 0, MAX_DISTANCE_M)
      ? `Enter a distance of up to ${totalDistanceText(MAX_DISTANCE_M, units)}.`
      : undefined,
    loadsKg: Object.fromEntries(
      Object.entries(form.loadsKg ?? {}).map(([key, kg]) => [key, loadProblem(kg, units)]),
    ),
    scores: Object.fromEntries(
      amraps.map(({ block }) => [block.order, scoreProblems(block, form.scores?.[block.order])]),
    ),
  };
}

/** The form's figures, leaving out those with a problem so that the summary never shows nonsense. */
export function correctionsOf(
  form: FinishForm,
  amraps: readonly Amrap[],
  problems: FinishProblems,
): Corrections {
  const scores: Corrections['scores'] = {};
  for (const { block, counted } of amraps) {
    const { rounds = counted.rounds, reps = counted.reps } = form.scores?.[block.order] ?? {};
    const problem = problems.scores[block.order];
    const isChanged = rounds !== counted.rounds || reps !== counted.reps;
    if (isChanged && !problem?.rounds && !problem?.reps) scores[block.order] = { rounds, reps };
  }
  return {
    activeSec: problems.activeSec ? undefined : form.activeSec,
    timedRunM: problems.timedRunM ? undefined : form.timedRunM,
    loadsKg: Object.fromEntries(
      Object.entries(form.loadsKg ?? {}).filter(([key]) => !problems.loadsKg[key]),
    ),
    scores,
  };
}

/** The figures that can be corrected, as they stand before their own correction. */
export interface Correctable {
  activeSec: number;
  /** Absent when no run was set by time. */
  timedRunM?: number;
  loads: { key: string; exerciseId: string; blockOrder: number; loadKg: number }[];
}

export function correctableOf(
  timer: Timer,
  blocks: readonly Block[],
  trainee: Trainee,
  { scores, activeSec }: Corrections,
): Correctable {
  const recorded = outcomeOf(timer, blocks, trainee, { scores, activeSec });
  const timedRuns = recorded.splits.filter((split) => split.distanceIsEstimate);
  const loads = new Map<string, Correctable['loads'][number]>();
  for (const split of recorded.splits) {
    const { exerciseId = '', blockOrder, loadKg } = split;
    const key = loadKey(split);
    if (loadKg !== undefined) loads.set(key, { key, exerciseId, blockOrder, loadKg });
  }
  return {
    activeSec: recorded.activeSec,
    timedRunM: timedRuns.length > 0 ? totalMetres(timedRuns) : undefined,
    loads: [...loads.values()],
  };
}

export function hasProblem({ activeSec, timedRunM, loadsKg, scores }: FinishProblems): boolean {
  const ofScores = Object.values(scores).flatMap(({ rounds, reps }) => [rounds, reps]);
  return [activeSec, timedRunM, ...Object.values(loadsKg), ...ofScores].some(Boolean);
}

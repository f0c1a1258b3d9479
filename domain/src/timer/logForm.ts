import { totalDistanceText } from '../athlete/units';
import { isDay } from '../calendar/days';
import { MAX_DISTANCE_M, MAX_REPS, MAX_SPLITS } from '../model/limits';
import type { BlockScore, ScoredBlock, Split, WorkoutLog } from '../model/log';
import type { Units } from '../model/vocabulary';
import { countOf } from '../text/words';
import { loadProblem } from '../workout/validate';
import { repsPerRound, scoredBlocksOf, setsIn } from './scores';
import type { ShareTargetId } from './shareStatus';

const MAX_DURATION_HOURS = 24;
const MAX_TOTAL_METRES = 300_000;
const MAX_REPS_LEFT = 20;

/** A log's figures, which hang together and so change together. */
export type LogFigures = Pick<
  WorkoutLog,
  'activeSec' | 'totalDistanceM' | 'splits' | 'scores' | 'scoredBlocks'
>;

export interface ScoreEntry extends Pick<BlockScore, 'rounds' | 'reps' | 'timeSec' | 'minutes'> {
  /** A For Time has a time if it was finished, and else the work done. */
  finished?: boolean;
}

/**
 * What the athlete has entered over a log: on Finish, when logging afterwards or when correcting.
 * Whatever is absent stays as it was, so typing a figure back restores all. NaN is text that is no number.
 */
export interface LogForm extends Pick<WorkoutLog, 'activity' | 'classFocus' | 'hard'> {
  day?: string;
  /** 0 clears it. */
  rpe?: number;
  notes?: string;
  share?: Partial<Record<ShareTargetId, boolean>>;
  activeSec?: number;
  distanceM?: number;
  /** By block order. */
  scores?: Record<number, ScoreEntry>;
  /** The figures after the last change to a split. The three fields above apply on top. */
  figures?: LogFigures;
}

export type ScoreProblems = Partial<Record<keyof ScoreEntry, string>>;

/** A message for each figure that cannot be saved, keyed as in the form. */
export interface LogProblems {
  day?: string;
  activeSec?: string;
  distanceM?: string;
  scores: Record<number, ScoreProblems>;
}

const unless = (isValid: boolean, message: string): string | undefined =>
  isValid ? undefined : message;

const isWithin = (value: number | undefined, min: number, max: number): boolean =>
  value === undefined || (value >= min && value <= max);

const timeProblem = (sec: number | undefined): string | undefined =>
  unless(
    isWithin(sec, 1, MAX_DURATION_HOURS * 3600),
    `Enter a time of up to ${MAX_DURATION_HOURS} hours, like 45:00.`,
  );

const distanceProblem = (
  metres: number | undefined,
  maxM: number,
  units: Units,
): string | undefined =>
  unless(isWithin(metres, 0, maxM), `Enter a distance of up to ${totalDistanceText(maxM, units)}.`);

function scoreProblems(block: ScoredBlock, entry: ScoreEntry = {}): ScoreProblems {
  const maxRounds = block.rounds ?? Math.floor(MAX_SPLITS / (block.round.length || 1)) - 1;
  const perRound = repsPerRound(block) || MAX_REPS;
  return {
    rounds: unless(isWithin(entry.rounds, 0, maxRounds), `Rounds must be from 0 to ${maxRounds}.`),
    reps: unless(
      isWithin(entry.reps, 0, perRound - 1),
      `A whole round is ${countOf(perRound, 'rep')}, so enter fewer.`,
    ),
    minutes: unless(
      isWithin(entry.minutes, 0, setsIn(block)),
      `Minutes must be from 0 to ${setsIn(block)}.`,
    ),
    timeSec: timeProblem(entry.timeSec),
  };
}

export function logProblems(
  log: WorkoutLog,
  form: LogForm,
  { units, today }: { units: Units; today: string },
): LogProblems {
  const { day = today } = form;
  return {
    day: unless(isDay(day) && day <= today, 'Choose today or an earlier day.'),
    activeSec: timeProblem(form.activeSec ?? (log.activeSec || NaN)),
    distanceM: distanceProblem(form.distanceM, MAX_TOTAL_METRES, units),
    scores: Object.fromEntries(
      scoredBlocksOf(log).map((block) => [
        block.blockOrder,
        scoreProblems(block, form.scores?.[block.blockOrder]),
      ]),
    ),
  };
}

export const hasAny = (problems: object): boolean => Object.values(problems).some(Boolean);

export function hasProblem({ scores, ...fields }: LogProblems): boolean {
  return hasAny(fields) || Object.values(scores).some(hasAny);
}

/** The form without the entries that have a problem, so that the summary never shows nonsense. */
export function validPart(form: LogForm, problems: LogProblems): LogForm {
  const scores = Object.entries(form.scores ?? {});
  return {
    ...form,
    day: problems.day ? undefined : form.day,
    activeSec: problems.activeSec ? undefined : form.activeSec,
    distanceM: problems.distanceM ? undefined : form.distanceM,
    scores: Object.fromEntries(scores.filter(([order]) => !hasAny(problems.scores[+order] ?? {}))),
  };
}

export type SplitEntry = Partial<
  Pick<Split, 'elapsedSec' | 'distanceM' | 'reps' | 'loadKg' | 'repsLeft'>
>;

export function splitProblems(
  entry: SplitEntry,
  units: Units,
): Partial<Record<keyof SplitEntry, string>> {
  return {
    elapsedSec: 'elapsedSec' in entry ? timeProblem(entry.elapsedSec ?? NaN) : undefined,
    distanceM: distanceProblem(entry.distanceM, MAX_DISTANCE_M, units),
    reps: unless(isWithin(entry.reps, 0, MAX_REPS), `Reps must be from 0 to ${MAX_REPS}.`),
    loadKg: loadProblem(entry.loadKg, units),
    repsLeft: unless(isWithin(entry.repsLeft, 0, MAX_REPS_LEFT), `At most ${MAX_REPS_LEFT}.`),
  };
}

import { daysBetween } from '../calendar/days';
import { logDay } from '../log/logSummary';
import { isMainWork } from '../log/splits';
import type { BlockScore, ScoredBlock, Split, WorkoutLog } from '../model/log';
import { totalMetres } from '../workout/logAsPlanned';
import type { LogFigures, LogForm, ScoreEntry } from './logForm';
import { describedTraining } from './otherTraining';
import { countedScore, isResult, scoredBlocksOf, splitsForScore, splitsIn } from './scores';
import { MS_PER_SEC } from './sets';
import { editedSplit, timed } from './splitEdits';
import { lasting, tenths, totalSec } from './splits';

const SCORE_PARTS = ['timeSec', 'minutes', 'rounds', 'reps'] as const;
export const MS_PER_DAY = 24 * 3600 * MS_PER_SEC;

const replacing = <T extends { blockOrder: number }>(
  all: readonly T[],
  { blockOrder }: ScoredBlock,
  own: readonly T[],
): T[] => [
  ...all.filter((one) => one.blockOrder < blockOrder),
  ...own,
  ...all.filter((one) => one.blockOrder > blockOrder),
];

/** The distance follows the splits by their difference, so that one typed in earlier is not lost. */
function withSplits(log: WorkoutLog, splits: Split[]): WorkoutLog {
  const gainM = totalMetres(splits) - totalMetres(log.splits);
  return { ...log, splits, totalDistanceM: Math.max(0, log.totalDistanceM + gainM) };
}

/** A finished block's time follows its splits too. */
function retimed(log: WorkoutLog, splits: Split[]): WorkoutLog {
  const moved = (block: { blockOrder: number }, sec: number): number =>
    Math.max(
      1,
      tenths(sec + totalSec(splitsIn(block, splits)) - totalSec(splitsIn(block, log.splits))),
    );
  return {
    ...withSplits(log, splits),
    scores: log.scores.map((one) =>
      one.timeSec ? { ...one, timeSec: moved(one, one.timeSec) } : one,
    ),
    scoredBlocks: log.scoredBlocks?.map((one) =>
      one.format === 'for_time' ? { ...one, lengthSec: moved(one, one.lengthSec) } : one,
    ),
  };
}

/** A block's score as the form shows it: the one that stands, else what its splits add up to. */
export function shownScore(log: WorkoutLog, block: ScoredBlock): BlockScore {
  const stored = log.scores.find(({ blockOrder }) => blockOrder === block.blockOrder);
  return stored ?? countedScore(block, log.splits);
}

function enteredScore(shown: BlockScore, block: ScoredBlock, entry: ScoreEntry): BlockScore {
  const { blockOrder, format } = block;
  if (format === 'emom') return { blockOrder, format, minutes: entry.minutes ?? shown.minutes };
  if (entry.finished ?? shown.timeSec !== undefined)
    return { blockOrder, format, timeSec: entry.timeSec ?? shown.timeSec ?? block.lengthSec };
  const { rounds = shown.rounds ?? 0, reps = shown.reps ?? 0 } = entry;
  return { blockOrder, format, rounds, reps };
}

function splitsOfScore(block: ScoredBlock, own: Split[], score: BlockScore): Split[] {
  const { timeSec, rounds = block.rounds ?? own.at(-1)?.round ?? 0, reps = 0 } = score;
  if (block.format === 'emom' || block.round.length === 0) return own;
  const splits = splitsForScore(block, own, { rounds, reps });
  return timeSec && splits.length === 1 ? splits.map((only) => timed(only, timeSec)) : splits;
}

function withScore(log: WorkoutLog, block: ScoredBlock, entry: ScoreEntry | undefined): WorkoutLog {
  if (!entry) return log;
  const shown = shownScore(log, block);
  const score = enteredScore(shown, block, entry);
  // A tick's splits are estimates, so what they add up to is no score until a figure is typed.
  const isSame = (part: (typeof SCORE_PARTS)[number]): boolean =>
    log.asPlanned ? entry[part] === undefined : score[part] === shown[part];
  if (SCORE_PARTS.every(isSame)) return log;
  const played = { ...block, lengthSec: score.timeSec ?? block.lengthSec };
  const own = splitsOfScore(played, splitsIn(block, log.splits), score);
  return {
    ...withSplits(log, replacing(log.splits, block, own)),
    activeSec: Math.max(1, Math.round(log.activeSec + played.lengthSec - block.lengthSec)),
    scores: replacing(log.scores, block, isResult(block, score) ? [score] : []),
    scoredBlocks: replacing(scoredBlocksOf(log), block, [played]),
  };
}

/** The main work, where it is one piece such as a long run. */
function onlyPiece({ splits }: WorkoutLog): Split | undefined {
  const main = splits.filter(isMainWork);
  return main.length === 1 ? main[0] : undefined;
}

const swapped = ({ splits }: WorkoutLog, from: Split, to: Split): Split[] =>
  splits.map((split) => (split === from ? to : split));

/** Laps keep their times. Only a workout of one piece that no Lap timed can say where the difference went. */
function withDuration(log: WorkoutLog, activeSec: number | undefined): WorkoutLog {
  if (activeSec === undefined || activeSec === log.activeSec) return log;
  const piece = onlyPiece(log);
  const pieceSec = piece ? piece.elapsedSec + activeSec - log.activeSec : 0;
  if (!piece?.byClock || pieceSec < 1) return { ...log, activeSec };
  const resized = log.splits.length === 1 ? timed(piece, pieceSec) : lasting(piece, pieceSec);
  return { ...retimed(log, swapped(log, piece, resized)), activeSec };
}

/** The difference goes to the distances that were estimates, or else to a workout's one piece. */
function withDistance(log: WorkoutLog, totalDistanceM: number | undefined): WorkoutLog {
  if (totalDistanceM === undefined || totalDistanceM === log.totalDistanceM) return log;
  const gainM = totalDistanceM - log.totalDistanceM;
  const estimates = log.splits.filter((split) => split.distanceIsEstimate);
  const piece = onlyPiece(log);
  if (piece && estimates.every((split) => split === piece)) {
    const distanceM = Math.max(0, (piece.distanceM ?? 0) + gainM);
    return {
      ...log,
      totalDistanceM,
      splits: swapped(log, piece, editedSplit(piece, { distanceM })),
    };
  }
  const factor = Math.max(0, 1 + gainM / (totalMetres(estimates) || 1));
  const splits = log.splits.map((split) =>
    split.distanceIsEstimate
      ? { ...split, distanceM: Math.round((split.distanceM ?? 0) * factor) }
      : split,
  );
  return { ...log, totalDistanceM, splits };
}

function figuresOf(log: WorkoutLog): LogFigures {
  const { activeSec, totalDistanceM, splits, scores, scoredBlocks } = log;
  return { activeSec, totalDistanceM, splits, scores, scoredBlocks };
}

/** A timed log keeps its start. One that was entered afterwards keeps its end, which may be the present. */
function withTimes(log: WorkoutLog, activeSec: number, day = logDay(log)): Partial<WorkoutLog> {
  const shiftMs = daysBetween(logDay(log), day) * MS_PER_DAY;
  const gainMs = (activeSec - log.activeSec) * MS_PER_SEC;
  if (shiftMs === 0 && gainMs === 0) return {};
  const keepsEnd = log.asPlanned || log.activity !== undefined;
  const moved = (instant: string, ms: number): string =>
    new Date(Date.parse(instant) + shiftMs + ms).toISOString();
  return {
    localDate: day,
    startedAt: moved(log.startedAt, keepsEnd ? -gainMs : 0),
    endedAt: moved(log.endedAt, keepsEnd ? 0 : gainMs),
  };
}

/** The one way from a log and the athlete's entries to the log that is saved. */
export function correctedLog(log: WorkoutLog, form: LogForm): WorkoutLog {
  const edited = form.figures ? { ...log, ...form.figures } : log;
  const scored = scoredBlocksOf(edited).reduce(
    (each, block) => withScore(each, block, form.scores?.[block.blockOrder]),
    edited,
  );
  const figured = withDistance(withDuration(scored, form.activeSec), form.distanceM);
  const { rpe = log.rpe, notes = log.notes } = form;
  return {
    ...figured,
    ...withTimes(log, figured.activeSec, form.day),
    ...describedTraining(log, form),
    asPlanned: figured === log ? log.asPlanned : undefined,
    rpe: rpe || undefined,
    notes: notes?.trim() || undefined,
  };
}

/**
 * The form once the splits that it shows have been changed. The duration follows them, unless the
 * athlete has typed one.
 */
export function formWithSplits(log: WorkoutLog, form: LogForm, splits: Split[]): LogForm {
  const shown = correctedLog(log, form);
  const isFixed = form.activeSec !== undefined;
  const gainSec = isFixed ? 0 : totalSec(splits) - totalSec(shown.splits);
  const activeSec = Math.max(1, Math.round(shown.activeSec + gainSec));
  const figures = figuresOf({ ...retimed(shown, splits), activeSec });
  return { ...form, figures, scores: undefined, distanceM: undefined };
}

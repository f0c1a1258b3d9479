import { type Trainee } from '../athlete/trainee';
import { RACE_RUNS, type RaceField } from '../catalog/fieldSplits';
import { type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { type RaceCategory, type Sex, type TeamSex } from '../model/vocabulary';
import { clockText } from '../text/time';
import { finishProblem } from './finishTime';
import { targetsFor } from './forecast';
import { SPLIT_SEC } from './result';
import { roxzoneSecIn, totalSecOf, workSecOf } from './segments';

/** Only teams can be mixed. */
export const sexesIn = (raceCategory: RaceCategory): readonly TeamSex[] =>
  raceCategory === 'doubles' || raceCategory === 'relay'
    ? ['women', 'men', 'mixed']
    : ['women', 'men'];

export function possibleField({ raceCategory, sex }: RaceField, ownSex: Sex): RaceField {
  return { raceCategory, sex: sexesIn(raceCategory).includes(sex) ? sex : ownSex };
}

/** The tool's rows are the 16 segments without the roxzone, and then the roxzone. */
export const ROXZONE_ROW = 2 * RACE_RUNS;

/** A pace plan being worked on. A time that cannot be used is kept, and moves no segment. */
export interface PaceDraft {
  division: Division;
  segments: Segment[];
  /** A finish time that was typed and is none. NaN when it cannot be read. */
  refusedSec?: number;
  /** What was typed in a row, by its index. */
  typedSec: Record<number, number>;
}

export function rowSec({ segments, typedSec }: PaceDraft, row: number): number {
  const segment = segments[row];
  return typedSec[row] ?? (segment ? workSecOf(segment) : roxzoneSecIn(segments));
}

/** Quicker than any record, so only a slip of the thumb is refused. */
const MIN_RUN_SEC = 120;

export function rowProblem(draft: PaceDraft, row: number): string | undefined {
  const kind = draft.segments[row]?.kind;
  const leastSec = kind ? { run: MIN_RUN_SEC, station: SPLIT_SEC.min }[kind] : 0;
  const sec = rowSec(draft, row);
  return sec >= leastSec && sec <= SPLIT_SEC.max
    ? undefined
    : `Enter a time from ${clockText(leastSec)} to ${clockText(SPLIT_SEC.max)}, like 5:30.`;
}

/** Shares a finish time out afresh, in the athlete's own shape. */
export function withFinishSec(draft: PaceDraft, finishSec: number, trainee: Trainee): PaceDraft {
  if (finishProblem(finishSec)) return { ...draft, refusedSec: finishSec };
  const { division } = draft;
  return { division, segments: targetsFor(trainee, division, finishSec), typedSec: {} };
}

function withRoxzone(segments: readonly Segment[], roxzoneSec: number): Segment[] {
  return segments.map((segment, row) => {
    if (segment.kind === 'run') return segment;
    const transitionSec = Math.floor((roxzoneSec + Math.floor(row / 2)) / RACE_RUNS);
    return { ...segment, transitionSec, targetSec: workSecOf(segment) + transitionSec };
  });
}

/** Changes one row, and so the total, and nothing else. */
export function withRowSec(draft: PaceDraft, row: number, sec: number): PaceDraft {
  const typed = { ...draft, refusedSec: undefined, typedSec: { ...draft.typedSec, [row]: sec } };
  if (rowProblem(typed, row)) return typed;
  const segments =
    row === ROXZONE_ROW
      ? withRoxzone(draft.segments, sec)
      : draft.segments.map((one, at) =>
          at === row ? { ...one, targetSec: sec + one.transitionSec } : one,
        );
  return { ...typed, segments };
}

export const finishSecIn = ({ refusedSec, segments }: PaceDraft): number =>
  refusedSec ?? totalSecOf(segments);

export const rowLabel = ({ segments }: PaceDraft, row: number): string =>
  segments[row]?.label ?? 'Roxzone';

/** Why the draft cannot be saved, naming the field. */
export function draftProblem(draft: PaceDraft): string | undefined {
  const row = Object.keys(draft.typedSec)
    .map(Number)
    .find((at) => rowProblem(draft, at));
  if (row !== undefined) return `${rowLabel(draft, row)}: ${rowProblem(draft, row)}`;
  return finishProblem(finishSecIn(draft));
}

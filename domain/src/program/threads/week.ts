import { clamp } from '../../model/arithmetic';
import { type Threads } from '../../model/threads';
import { type StationId } from '../../model/vocabulary';
import { type SeasonRequest } from '../seasonTypes';
import { type Outline, type OutlineWeek } from './outline';

/** What a week's sessions are built from. */
export interface ThreadWeek extends OutlineWeek, Omit<Outline, 'weeks'> {
  threads: Threads;
  plan: SeasonRequest;
  shiftOf: (thread: string) => number;
  /** The stations with a thread of their own: the weak spots, or a relay athlete's legs. */
  focusStations: readonly StationId[];
  isWeakRunner: boolean;
  /** The weeks of training before this one whose strength no log has shown yet. */
  unshownWeeks: number;
  /** The longest that the athlete can run without a break by now, while that is under 20 minutes. */
  boutMin: number | undefined;
}

function rowAt<Row>(rows: readonly Row[], index: number): Row {
  return rows[clamp(Math.round(index), 0, rows.length - 1)] as Row;
}

export const positionOf = (thread: string, week: ThreadWeek): number =>
  Math.max(0, week.position + week.shiftOf(thread));

/** A short plan skips at most this share of a table's first steps, and then takes at most two at a time. */
const MOST_SKIPPED = 1 / 3;
const MOST_STRIDE = 2;

/** A week's row of a table. A long plan stays on some steps, and a short one passes over some. */
export function stepOf<Row>(rows: readonly Row[], thread: string, week: ThreadWeek): Row {
  const [last, weeks] = [rows.length - 1, Math.max(1, week.lastPosition)];
  const first = clamp(last - MOST_STRIDE * weeks, 0, last * MOST_SKIPPED);
  return rowAt(
    rows,
    first + positionOf(thread, week) * Math.min(MOST_STRIDE, (last - first) / weeks),
  );
}

export const topLoadShareOf = ({ threads }: ThreadWeek): number =>
  Math.max(...threads.stationRun.map(({ raceLoadShare }) => raceLoadShare));

type LiftStep = Threads['squat']['steps'][number];

/** A wave is a run of steps with the same reps: usually this many, each about this much heavier than the last. */
const WAVE = { steps: 3, rise: 0.025 };

/**
 * A lift takes every step, counted back from the last. A wave ends only at a lighter week, so one that
 * has more weeks than steps starts lower. A plan that is longer than the table repeats its first wave.
 */
export function liftStepOf(rows: readonly LiftStep[], thread: string, week: ThreadWeek): LiftStep {
  let index = rows.length - 1;
  let step = rowAt(rows, index);
  for (let position = week.lastPosition; position > positionOf(thread, week); position--) {
    const earlier = index > 0 ? index - 1 : WAVE.steps - 1;
    const endsWave = index === 0 || rowAt(rows, earlier).reps !== step.reps;
    if (endsWave && !week.waveStarts.includes(position))
      step = { ...step, oneRepMaxShare: step.oneRepMaxShare - WAVE.rise };
    else step = rowAt(rows, (index = earlier));
  }
  return step;
}

/** A light lift starts a few reps up, which leaves a lighter week room to go down. */
const REP_STEPS = { first: 3, usualGain: 10 };

/** A lift that cannot gain weight gains a rep each loading week. A long plan repeats a count after each lighter week. */
export function repStepsOf(thread: string, week: ThreadWeek): number {
  const position = positionOf(thread, week);
  const waves = week.waveStarts.filter((start) => start <= position).length;
  return REP_STEPS.first + position - clamp(week.lastPosition - REP_STEPS.usualGain, 0, waves);
}

/** Rows that take turns, week by week. */
export const turnOf = <Row>(rows: readonly Row[], week: number): Row =>
  rowAt(rows, (week - 1) % rows.length);

export const isLight = ({ lighter, phase }: OutlineWeek): boolean => lighter || phase === 'taper';

export const suffixOf = ({ week }: OutlineWeek): string => `week ${week}`;

import type { PaceZone, StationId } from '@hyrox/domain/model/vocabulary';
import type { BlockSpec, ItemSpec } from '@hyrox/domain/model/workoutSpec';
import { stationWork } from '@hyrox/domain/program/stationWork';

// The words that session families are written in.

/** Figures for beginner, intermediate and advanced, to spread into `by`. */
export type Three = readonly [number, number, number];

type Detail = Omit<ItemSpec, 'exerciseId'>;

export const reps = (exerciseId: string, count: number, detail?: Detail): ItemSpec => ({
  exerciseId,
  reps: count,
  ...detail,
});

export const metres = (exerciseId: string, distanceM: number, detail?: Detail): ItemSpec => ({
  exerciseId,
  distanceM,
  ...detail,
});

export const seconds = (exerciseId: string, durationSec: number, detail?: Detail): ItemSpec => ({
  exerciseId,
  durationSec,
  ...detail,
});

/** `baseLoadShare` is a share of the exercise's usual load for this athlete. */
export const lift = (exerciseId: string, count: number, baseLoadShare: number): ItemSpec =>
  reps(exerciseId, count, { baseLoadShare });

/** A share of a station's race work. Its load is the week's, times any `raceLoadShare` given here. */
export const station = (id: StationId, share: number, detail?: Detail): ItemSpec => ({
  ...stationWork(id, share),
  ...detail,
});

export const run = (distanceM: number, paceZone: PaceZone): ItemSpec =>
  metres('run', distanceM, { paceZone });

export const runFor = (minutes: number, paceZone: PaceZone): ItemSpec =>
  seconds('run', minutes * 60, { paceZone });

type Layout = Omit<BlockSpec, 'format' | 'title' | 'items'>;

const blockOf =
  (format: BlockSpec['format']) =>
  (title: string, layout: Layout, items: ItemSpec[]): BlockSpec => ({
    title,
    format,
    ...layout,
    items,
  });

export const sets = blockOf('straight');
export const intervals = blockOf('interval');
export const forTime = blockOf('for_time');
export const emom = blockOf('emom');
export const amrap = blockOf('amrap');

export const EASY_RUN_TITLE = 'Easy run';

export const easyRunning = (minutes: number, note?: string): BlockSpec =>
  sets(EASY_RUN_TITLE, { rounds: 1, note }, [runFor(minutes, 'easy')]);

/** Extra easy running, the first thing to go when time is short. Nothing for 0 minutes. */
export const easyExtra = (minutes: number): BlockSpec | undefined =>
  minutes > 0 ? { ...easyRunning(minutes), optional: true } : undefined;

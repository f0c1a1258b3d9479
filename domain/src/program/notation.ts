import { STATION_STANDARDS } from '../catalog/raceStandards';
import { type PaceZone, type StationId } from '../model/vocabulary';
import { type BlockSpec, type ItemSpec, type WorkoutSpec } from '../model/workoutSpec';

// The words that sessions are written in.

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

export const run = (distanceM: number, paceZone: PaceZone): ItemSpec =>
  metres('run', distanceM, { paceZone });

export const isStation = (exerciseId: string): exerciseId is StationId =>
  Object.hasOwn(STATION_STANDARDS, exerciseId);

/** The least amount that is worth doing, and the steps in which an athlete can count it. */
const STATION_AMOUNTS: Record<StationId, { least: number; step: number }> = {
  ski: { least: 100, step: 50 },
  sled_push: { least: 12.5, step: 12.5 },
  sled_pull: { least: 12.5, step: 12.5 },
  burpee_broad_jump: { least: 10, step: 10 },
  row: { least: 100, step: 50 },
  farmers_carry: { least: 25, step: 25 },
  sandbag_lunge: { least: 10, step: 5 },
  wall_ball: { least: 10, step: 5 },
};

/** A share of a station's race work. `raceLoadShare` is left out where there is no load. */
export function station(
  id: StationId,
  share: number,
  { raceLoadShare, ...detail }: Detail = {},
): ItemSpec {
  const { measure, amount, loadKg } = STATION_STANDARDS[id];
  const { least, step } = STATION_AMOUNTS[id];
  const item: ItemSpec = { exerciseId: id };
  item[measure] = Math.round(Math.max(least, Math.round((amount * share) / step) * step));
  if (loadKg && raceLoadShare) item.raceLoadShare = raceLoadShare;
  return Object.assign(item, detail);
}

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

export const easyRunning = (title: string, minutes: number, layout: Layout = {}): BlockSpec =>
  sets(title, { rounds: 1, ...layout }, [seconds('run', minutes * 60, { paceZone: 'easy' })]);

export const withItems = (
  spec: WorkoutSpec,
  change: (item: ItemSpec) => ItemSpec,
): WorkoutSpec => ({
  ...spec,
  blocks: spec.blocks.map((block) => ({ ...block, items: block.items.map(change) })),
});

export const withEffortAtMost = (spec: WorkoutSpec, mostRpe: number): WorkoutSpec =>
  withItems(spec, (item) =>
    item.paceZone === 'easy' ? item : { ...item, rpe: Math.min(item.rpe ?? mostRpe, mostRpe) },
  );

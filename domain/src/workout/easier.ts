import { ZONE_RPE } from '../athlete/paces';
import { type PaceZone } from '../model/vocabulary';
import { type BlockSpec, type ItemSpec } from '../model/workoutSpec';

/** An easier session keeps this share of its main work's time. */
export const EASIER_VOLUME = 0.8;
const EASIER_LOAD = 0.8;
const MIN_RPE = 2;

/** Race pace is already a steady effort, and rehearsing it is such a session's purpose. */
const EASIER_ZONE: Record<PaceZone, PaceZone> = {
  interval: 'threshold',
  threshold: 'race',
  race: 'race',
  easy: 'easy',
};

function easedItem(item: ItemSpec, defaultRpe: number): ItemSpec {
  const { paceZone, raceLoadShare = 1, baseLoadShare = 1 } = item;
  const rpe = item.rpe ?? (paceZone ? ZONE_RPE[paceZone] : defaultRpe);
  return {
    ...item,
    ...(paceZone && { paceZone: EASIER_ZONE[paceZone] }),
    raceLoadShare: raceLoadShare * EASIER_LOAD,
    baseLoadShare: baseLoadShare * EASIER_LOAD,
    rpe: Math.max(MIN_RPE, rpe - 1),
  };
}

/** The same exercises and formats, with lighter loads, gentler paces and less effort. */
export function easedBlocks(blocks: readonly BlockSpec[], defaultRpe: number): BlockSpec[] {
  return blocks.map((block) => ({
    ...block,
    items: block.items.map((item) => easedItem(item, defaultRpe)),
  }));
}

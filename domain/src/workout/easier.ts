import { ZONE_RPE } from '../athlete/paces';
import { isErg } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { isPacedRun } from '../log/splits';
import { type PaceZone } from '../model/vocabulary';
import { type Block, type Item, type WorkoutBody } from '../model/workout';
import { type BlockSpec, type ItemSpec } from '../model/workoutSpec';
import { capitalised, listOf } from '../text/words';
import { blockSec } from './estimate';
import { itemsOf, mainBlocksOf } from './items';
import { shorten } from './shorten';
import { zoneOf } from './targets';

/** An easier session keeps this share of each block's time. */
const EASIER_VOLUME = 0.8;
const EASIER_LOAD = 0.85;
const MIN_RPE = 2;

/** Race pace is already a steady effort, and rehearsing it is such a session's purpose. */
const EASIER_ZONE: Record<PaceZone, PaceZone> = {
  interval: 'threshold',
  threshold: 'race',
  race: 'race',
  easy: 'easy',
};

/** A pace and its effort go together, so one that stays keeps its effort. */
function easedPace(item: ItemSpec, rpe: number, onMachine: boolean): ItemSpec {
  const zone = zoneOf({ paceZone: item.paceZone, rpe });
  // A machine's faster zones are too near each other for one step to be felt.
  const paceZone = onMachine && zone !== 'easy' ? 'race' : EASIER_ZONE[zone];
  return { ...item, paceZone, rpe: paceZone === zone ? rpe : ZONE_RPE[paceZone] };
}

function easedItem(item: ItemSpec, defaultRpe: number): ItemSpec {
  const { paceZone, raceLoadShare = 1, baseLoadShare = 1, oneRepMaxShare } = item;
  const rpe = item.rpe ?? (paceZone ? ZONE_RPE[paceZone] : defaultRpe);
  const exercise = exerciseOf(item.exerciseId);
  if (isPacedRun(exercise) || isErg(exercise)) return easedPace(item, rpe, isErg(exercise));
  return {
    ...item,
    raceLoadShare: raceLoadShare * EASIER_LOAD,
    baseLoadShare: baseLoadShare * EASIER_LOAD,
    ...(oneRepMaxShare && { oneRepMaxShare: oneRepMaxShare * EASIER_LOAD, repSteps: undefined }),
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

/** Every block gives up work. Dropping only the easy extras would leave the hard part as it was. */
export function withLessWork(blocks: readonly Block[], trainee: Trainee): Block[] {
  return blocks.flatMap((block) =>
    shorten([{ block }], blockSec(block, trainee) * EASIER_VOLUME, trainee),
  );
}

/** What making a session easier really changed: "Lighter loads and less work". Undefined for nothing. */
export function easedText(before: WorkoutBody, after: WorkoutBody): string | undefined {
  const [was, now] = [itemsOf(mainBlocksOf(before)), itemsOf(mainBlocksOf(after))];
  const fell = (figureOf: (item: Item) => number | undefined): boolean =>
    now.some((item) => {
      const earlier = was.find(({ exerciseId }) => exerciseId === item.exerciseId);
      return (figureOf(item) ?? NaN) < ((earlier && figureOf(earlier)) ?? NaN);
    });
  const changes = [
    fell(({ loadKg }) => loadKg) && 'lighter loads',
    fell((item) => -(item.paceSecPerKm ?? item.splitSecPer500M ?? NaN)) && 'a gentler pace',
    fell(({ rpe }) => rpe) && 'less effort',
    after.estDurationMin < before.estDurationMin && 'less work',
  ].filter((change) => change !== false);
  return changes.length > 0 ? capitalised(listOf(changes)) : undefined;
}

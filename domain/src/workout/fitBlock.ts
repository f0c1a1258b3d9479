import { isErg } from '../athlete/speeds';
import { exerciseOf } from '../catalog/exercises';
import { clamp } from '../model/arithmetic';
import { MAX_ITEMS_PER_BLOCK, ROUNDS, TIME_CAP_SEC } from '../model/limits';
import { type Block, type Item } from '../model/workout';
import { type BlockSpec, type ItemSpec, type Tweaks } from '../model/workoutSpec';
import { ownShareOf } from '../race/today';
import { fitAnchor } from './anchors';
import { EMOM_WORK_SEC, hasDose, scaleDose, withinEmomMinute } from './doses';
import { blockSec, itemSec } from './estimate';
import { inPlaceOf } from './inPlaceOf';
import { loadReason, rampSetsFor } from './lifting';
import { wordedBlock } from './naming';
import { idealItem, prescribe } from './prescribe';
import { remembered } from './remember';
import { replacementsFor, standInExercises } from './replace';
import { isWithinReach, type Setting } from './setting';

export interface BlockSetting extends Setting {
  /** The effort of items that name none. */
  rpe: number;
  /** The session rehearses the race, so a machine that names no effort is held to race pace. */
  racing?: boolean;
  tweaks?: Tweaks;
}

const MAX_STAND_IN_PARTS = 3;
const RESTFUL_RPE = 2;

/** One floor exercise cannot be kept up for longer than this, so a circuit takes the item's place. */
const CIRCUIT_FROM_SEC = 6 * 60;
const CIRCUIT_TURN_SEC = 60;
/** Nobody holds a time trial's effort through half an hour of jumping. */
const MAX_CIRCUIT_RPE = 7;

/** A cap is there for a bad day, not to cut a normal one short. */
const CAP_OVER_ESTIMATE = 1.15;

/** The minutes of rest that a heavy barbell or sled earns are wasted after lighter work. */
const LIGHT_SET_REST_SEC = 90;

function plannedItem(spec: ItemSpec, { format, workSec }: BlockSpec, setting: BlockSetting): Item {
  const { trainee, division } = setting;
  const item = idealItem(spec, format, setting);
  const exercise = exerciseOf(item.exerciseId);
  if (isErg(exercise) && setting.racing && !item.rpe) item.paceZone ??= 'race';
  if (!spec.paceZone) item.rpe ??= exercise.pattern === 'mobility' ? RESTFUL_RPE : setting.rpe;
  // Intent gives each partner half. The better of the two takes more.
  if (item.inTurns && exercise.station && division.raceCategory === 'doubles')
    return scaleDose(item, 2 * ownShareOf(exercise.station, trainee, division), trainee);
  if (hasDose(item)) return item;
  if (workSec || format === 'emom') return { ...item, durationSec: workSec ?? EMOM_WORK_SEC };
  return idealItem({ ...spec, ...item, [exercise.measure]: exercise.dose }, format, setting);
}

function asAnchor(
  spec: ItemSpec | undefined,
  planned: Item,
  setting: BlockSetting,
): Item | undefined {
  const { anchor, oneRepMaxShare, reps, repSteps } = spec ?? {};
  if (!anchor || !oneRepMaxShare || !reps) return undefined;
  const step = { exerciseId: planned.exerciseId, oneRepMaxShare, reps, repSteps };
  const item = fitAnchor(step, setting, setting.tweaks?.keepLast);
  const note = item?.note ?? (item?.replaces ? undefined : planned.note);
  return item && { ...item, anchor, rpe: planned.rpe, ...(note && { note }) };
}

function fitItems(spec: BlockSpec, planned: Item[], setting: BlockSetting): Item[] {
  const { format } = spec;
  const prescribed = planned.map(
    (item, index) => asAnchor(spec.items[index], item, setting) ?? prescribe(item, format, setting),
  );
  if (prescribed.every((item) => item !== undefined)) return prescribed;

  // In these formats each item has its own minute or rest, so more items would be another workout.
  const clocked = format === 'emom' || format === 'interval';
  const missing = prescribed.filter((item) => !item).length;
  const spare = Math.floor((MAX_ITEMS_PER_BLOCK - planned.length) / missing);
  const room = clocked ? 1 : Math.min(MAX_STAND_IN_PARTS, 1 + spare);
  const taken = prescribed.flatMap((item) => item?.exerciseId ?? []);
  return planned.flatMap((item, index) => {
    const asPlanned = prescribed[index];
    if (asPlanned) return asPlanned;
    const items = replacementsFor(item, { format, room, taken }, setting);
    taken.push(...items.map(({ exerciseId }) => exerciseId));
    return items;
  });
}

/** A timed run as bouts with walks between, where there is somewhere to run. */
function runWalkFor(
  { items: [spec] }: BlockSpec,
  block: Block,
  setting: Setting,
): Block | undefined {
  const [run, ...others] = block.items;
  if (!spec?.runWalk || !run?.durationSec || others.length > 0) return undefined;
  const { runSec, walkSec } = spec.runWalk;
  const bout = { ...run, durationSec: runSec };
  const running =
    prescribe(bout, 'interval', setting) ??
    inPlaceOf(bout, exerciseOf('treadmill_run'), runSec, 'interval', setting);
  if (!running) return undefined;
  const outdoors = running.exerciseId === 'run' && isWithinReach(exerciseOf('brisk_walk'), setting);
  const walk = {
    exerciseId: outdoors ? 'brisk_walk' : 'walk',
    durationSec: walkSec,
    rpe: RESTFUL_RPE,
  };
  const rounds = clamp(Math.round(run.durationSec / (runSec + walkSec)), ROUNDS.min, ROUNDS.max);
  const { title, note, order, role } = block;
  return { order, role, title, note, format: 'interval', rounds, items: [running, walk] };
}

/** A long run or row with no machine to take its place becomes a circuit of the same length. */
function circuitFor(block: Block, setting: Setting): Block | undefined {
  const [only] = block.items;
  if (!only || block.items.length > 1 || (block.rounds ?? 1) > 1 || block.format === 'emom')
    return undefined;
  const sec = blockSec(block, setting.trainee);
  if (sec < CIRCUIT_FROM_SEC || prescribe(only, block.format, setting)) return undefined;
  const exercises = standInExercises(only, setting);
  if (exercises.length < 2) return undefined;
  const rpe = only.rpe && Math.min(only.rpe, MAX_CIRCUIT_RPE);
  const turn = { ...only, rpe, durationSec: CIRCUIT_TURN_SEC };
  const items = exercises.flatMap(
    (exercise) => inPlaceOf(turn, exercise, CIRCUIT_TURN_SEC, 'interval', setting) ?? [],
  );
  const rounds = Math.min(ROUNDS.max, Math.round(sec / CIRCUIT_TURN_SEC / items.length));
  const note = 'Move straight from one exercise to the next, at one steady effort.';
  return {
    order: 0,
    role: 'main',
    title: 'Cardio circuit',
    note,
    format: 'interval',
    rounds,
    items,
  };
}

function withRoomyCap(block: Block, { trainee }: Setting): Block {
  const { timeCapSec, ...uncapped } = block;
  if (!timeCapSec) return block;
  const neededSec = Math.ceil((blockSec(uncapped, trainee) * CAP_OVER_ESTIMATE) / 60) * 60;
  if (neededSec > TIME_CAP_SEC.max) return uncapped;
  return { ...block, timeCapSec: Math.max(timeCapSec, neededSec) };
}

export const isBarOrSled = ({ exerciseId }: Item): boolean =>
  ['barbell', 'sled'].includes(exerciseOf(exerciseId).equipment ?? '');

/** Main lifts, and a bar that opens the block, are built up to. Main lifts also say why their load changed. */
function asSets(block: Block, setting: Setting): Block {
  const items = block.items.map((item, index) => {
    const opensWithBar = index === 0 && exerciseOf(item.exerciseId).equipment === 'barbell';
    if (!item.reps || !item.loadKg || !(item.anchor || opensWithBar)) return item;
    const rampSets = rampSetsFor(item, setting);
    const reason = item.anchor && loadReason(item, setting.trainee);
    return Object.assign({}, item, rampSets && { rampSets }, reason && { reason });
  });
  const isLighter = items.every((item) => item.replaces && !isBarOrSled(item));
  return isLighter && block.restSec
    ? { ...block, items, restSec: Math.min(block.restSec, LIGHT_SET_REST_SEC) }
    : { ...block, items };
}

/** The block with what its format asks of the items that it now has. */
export function suitedToFormat(block: Block, setting: Setting): Block {
  if (block.format === 'for_time') return withRoomyCap(block, setting);
  if (block.format === 'straight') return asSets(block, setting);
  if (block.format !== 'emom') return block;
  const items = block.items.map((item) => withinEmomMinute(item, setting.trainee));
  return {
    ...block,
    items,
    ...(block.workSec && { workSec: Math.min(block.workSec, EMOM_WORK_SEC) }),
  };
}

/** The block with another exercise doing the job of each item that is `fromId`. Unchanged where it cannot. */
export function withExerciseSwapped(
  block: Block,
  fromId: string,
  toId: string,
  setting: Setting,
): Block {
  const swapped = (item: Item): Item | undefined =>
    inPlaceOf(item, exerciseOf(toId), itemSec(item, setting.trainee), block.format, setting);
  return {
    ...block,
    items: block.items.map((item) => (item.exerciseId === fromId && swapped(item)) || item),
  };
}

const mayRunAtRacePace = ({ exerciseId, paceZone = 'race' }: ItemSpec): boolean =>
  paceZone === 'race' && exerciseOf(exerciseId).category === 'run';

/** A block's intent as concrete work for this athlete and kit, whatever time it takes. */
export function fitBlock(spec: BlockSpec, setting: BlockSetting): Block {
  const { division, racePaceSecPerKm, rpe, racing, tweaks } = setting;
  // Race pace moves every week, and most blocks have no use for it.
  const pace = tweaks?.swaps || spec.items.some(mayRunAtRacePace) ? racePaceSecPerKm : undefined;
  const key = JSON.stringify([spec, division, pace, rpe, racing, tweaks]);
  return remembered(setting, key, () => concreteBlock(spec, setting));
}

function concreteBlock(spec: BlockSpec, setting: BlockSetting): Block {
  const { minRounds: _minRounds, optional: _optional, ...structure } = spec;
  const planned = spec.items.map((item) => plannedItem(item, spec, setting));
  const shell: Block = { order: 0, role: 'main', ...structure, items: planned };
  const reshaped = runWalkFor(spec, shell, setting) ?? circuitFor(shell, setting);
  let block = reshaped ?? { ...shell, items: fitItems(spec, planned, setting) };
  for (const { fromExerciseId, toExerciseId } of setting.tweaks?.swaps ?? [])
    block = withExerciseSwapped(block, fromExerciseId, toExerciseId, setting);
  return suitedToFormat(reshaped ? block : wordedBlock(block), setting);
}

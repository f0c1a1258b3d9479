import { isErg, isPacedRun } from '../athlete/speeds';
import { exerciseOf } from '../catalog/exercises';
import { MAX_ITEMS_PER_BLOCK, ROUNDS, TIME_CAP_SEC } from '../model/limits';
import { type Block, type Item } from '../model/workout';
import { type BlockSpec, type Tweaks } from '../model/workoutSpec';
import { EMOM_WORK_SEC, hasDose, withinEmomMinute } from './doses';
import { blockSec, itemSec } from './estimate';
import { inPlaceOf } from './inPlaceOf';
import { idealItem, prescribe, type Setting } from './prescribe';
import { replacementsFor, standInExercises } from './replace';
import { isEasy } from './targets';

export interface BlockSetting extends Setting {
  /** The effort of items that name none. */
  rpe: number;
  /** The session rehearses the race, so a machine that names no effort is held to race pace. */
  racing: boolean;
  swaps?: Tweaks['swaps'];
}

const MAX_STAND_IN_PARTS = 3;
const MOBILITY_RPE = 2;

/** One floor exercise cannot be kept up for longer than this, so a circuit takes the item's place. */
const CIRCUIT_FROM_SEC = 6 * 60;
const CIRCUIT_TURN_SEC = 60;
/** Nobody holds a time trial's effort through half an hour of jumping. */
const MAX_CIRCUIT_RPE = 7;

/** A cap is there for a bad day, not to cut a normal one short. */
const CAP_OVER_ESTIMATE = 1.15;

/** The minutes of rest that a heavy barbell or sled earns are wasted after lighter work. */
const REPLACED_SET_REST_SEC = 90;

function plannedItems({ format, workSec, items }: BlockSpec, setting: BlockSetting): Item[] {
  return items.map((spec) => {
    const item = idealItem(spec, setting);
    const exercise = exerciseOf(item.exerciseId);
    const isOpenErg = isErg(exercise) && !item.paceZone && !item.rpe;
    if (!item.paceZone) item.rpe ??= exercise.pattern === 'mobility' ? MOBILITY_RPE : setting.rpe;
    if (isOpenErg && setting.racing) item.paceZone = 'race';
    if (hasDose(item)) return item;
    if (workSec || format === 'emom') return { ...item, durationSec: workSec ?? EMOM_WORK_SEC };
    return { ...item, [exercise.measure]: exercise.dose };
  });
}

function fitItems(spec: BlockSpec, planned: Item[], setting: Setting): Item[] {
  const prescribed = planned.map((item) => prescribe(item, setting));
  if (prescribed.every((item) => item !== undefined)) return prescribed;

  // In these formats each item has its own minute or rest, so more items would be another workout.
  const clocked = spec.format === 'emom' || spec.format === 'interval';
  const missing = prescribed.filter((item) => !item).length;
  const spare = Math.floor((MAX_ITEMS_PER_BLOCK - planned.length) / missing);
  const room = clocked ? 1 : Math.min(MAX_STAND_IN_PARTS, 1 + spare);
  const taken = new Set(prescribed.flatMap((item) => item?.exerciseId ?? []));
  return planned.flatMap((item, index) => {
    const asPlanned = prescribed[index];
    if (asPlanned) return asPlanned;
    const items = replacementsFor(item, { format: spec.format, room, taken }, setting);
    for (const { exerciseId } of items) taken.add(exerciseId);
    return items;
  });
}

const cardioTitle = (item: Item): string => (isEasy(item) ? 'Easy cardio' : 'Cardio');

/** A long run or row with no machine to take its place becomes a circuit of the same length. */
function circuitFor(block: Block, setting: Setting): Block | undefined {
  const [only] = block.items;
  if (!only || block.items.length > 1 || (block.rounds ?? 1) > 1 || block.format === 'emom')
    return undefined;
  const sec = blockSec(block, setting.trainee);
  if (sec < CIRCUIT_FROM_SEC || prescribe(only, setting)) return undefined;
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
    title: cardioTitle(only),
    note,
    format: 'interval',
    rounds,
    items,
  };
}

function swapped(item: Item, block: Block, setting: BlockSetting): Item {
  const swap = setting.swaps?.find(({ fromExerciseId }) => fromExerciseId === item.exerciseId);
  if (!swap) return item;
  const sec = itemSec(item, setting.trainee);
  return inPlaceOf(item, exerciseOf(swap.toExerciseId), sec, block.format, setting) ?? item;
}

function withRoomyCap(block: Block, { trainee }: Setting): Block {
  const { timeCapSec, ...uncapped } = block;
  if (!timeCapSec) return block;
  const neededSec = Math.ceil((blockSec(uncapped, trainee) * CAP_OVER_ESTIMATE) / 60) * 60;
  if (neededSec > TIME_CAP_SEC.max) return uncapped;
  return { ...block, timeCapSec: Math.max(timeCapSec, neededSec) };
}

/** A block's title, note and rest were written for its planned exercises. */
function suitedToReplacements(block: Block): Block {
  const gone = (item: Item): boolean => !!item.replaces && !isPacedRun(exerciseOf(item.exerciseId));
  if (!block.items.every(gone)) return block;
  const { note: _note, ...suited } = block;
  const [first] = block.items;
  if (first && block.items.every((item) => item.standsInFor === 'run'))
    suited.title = cardioTitle(block.items.find((item) => !isEasy(item)) ?? first);
  if (block.format === 'straight' && block.restSec)
    suited.restSec = Math.min(block.restSec, REPLACED_SET_REST_SEC);
  return suited;
}

function concreteBlock(spec: BlockSpec, setting: BlockSetting): Block {
  const { minRounds: _minRounds, optional: _optional, ...structure } = spec;
  const planned = plannedItems(spec, setting);
  const shell: Block = { order: 0, role: 'main', ...structure, items: planned };
  const block =
    circuitFor(shell, setting) ??
    suitedToReplacements({ ...shell, items: fitItems(spec, planned, setting) });
  if (setting.swaps) block.items = block.items.map((item) => swapped(item, block, setting));
  if (block.format === 'for_time') return withRoomyCap(block, setting);
  if (block.format === 'emom') {
    block.items = block.items.map((item) => withinEmomMinute(item, setting.trainee));
    if (block.workSec) block.workSec = Math.min(block.workSec, EMOM_WORK_SEC);
  }
  return block;
}

const SETTING_FIELDS = ['trainee', 'kit', 'division', 'rpe', 'racing', 'swaps'] as const;

// The scheduler fits a session several times, changing only its minutes.
const latestFits = new WeakMap<BlockSpec, { setting: BlockSetting; block: Block }>();

/** A block's intent as concrete work for this athlete and kit, whatever time it takes. */
export function fitBlock(spec: BlockSpec, setting: BlockSetting): Block {
  const latest = latestFits.get(spec);
  if (latest && SETTING_FIELDS.every((field) => latest.setting[field] === setting[field]))
    return latest.block;
  const block = concreteBlock(spec, setting);
  latestFits.set(spec, { setting, block });
  return block;
}

import { fromKg, weightUnitOf } from '../athlete/units';
import {
  EMOM_MAX_WORK_SEC,
  LOAD_KG,
  MAX_BLOCKS,
  MAX_DISTANCE_M,
  MAX_ITEM_SEC,
  MAX_ITEMS_PER_BLOCK,
  MAX_REPS,
  MAX_SPLITS,
  MAX_TITLE_LENGTH,
  ROUNDS,
  TIME_CAP_SEC,
} from '../model/limits';
import type { Units } from '../model/vocabulary';
import type { Block, Item, WorkoutBody } from '../model/workout';

export type BlockField = 'rounds' | 'timeCapSec' | 'workSec' | 'restSec';
export type ItemField = 'reps' | 'distanceM' | 'durationSec' | 'loadKg';

/** Names the field that it belongs beside. `blockIndex` and `itemIndex` are positions in the arrays. */
export interface WorkoutProblem {
  field: 'title' | 'blocks' | 'items' | 'target' | BlockField | ItemField;
  blockIndex?: number;
  itemIndex?: number;
  message: string;
}

const EMOM_MESSAGE = `EMOM work must be ${EMOM_MAX_WORK_SEC} s or less per minute.`;
const MAX_ITEM_HOURS = MAX_ITEM_SEC / 3600;

const problemIf = (
  broken: boolean,
  field: WorkoutProblem['field'],
  message: string,
): WorkoutProblem[] => (broken ? [{ field, message }] : []);

/** An absent value passes. NaN does not, so text that is no number fails with its field's rule. */
const notWholeIn = (value: number | undefined, min: number, max: number): boolean =>
  value !== undefined && !(Number.isInteger(value) && value >= min && value <= max);

/** Also the rule for a load corrected after the workout. */
export function loadProblem(loadKg: number | undefined, units: Units): string | undefined {
  if (loadKg === undefined || (loadKg >= LOAD_KG.min && loadKg <= LOAD_KG.max)) return undefined;
  const unit = weightUnitOf(units);
  return `Load must be from ${LOAD_KG.min} to ${Math.floor(fromKg(LOAD_KG.max, unit))} ${unit}.`;
}

function workTimeProblems(
  field: 'workSec' | 'durationSec',
  sec: number | undefined,
  block: Block,
): WorkoutProblem[] {
  if (block.format === 'emom' && sec !== undefined && sec > EMOM_MAX_WORK_SEC)
    return [{ field, message: EMOM_MESSAGE }];
  const longest = block.format === 'emom' ? `${EMOM_MAX_WORK_SEC} s` : `${MAX_ITEM_HOURS} h`;
  return problemIf(
    notWholeIn(sec, 1, MAX_ITEM_SEC),
    field,
    `Time must be in whole seconds, from 1 s to ${longest}.`,
  );
}

function lacksTarget(item: Item, block: Block): boolean {
  const clockSetsIt =
    block.format === 'emom' || (block.format === 'interval' && block.workSec !== undefined);
  return !clockSetsIt && (item.reps ?? item.distanceM ?? item.durationSec) === undefined;
}

export function validateItem(item: Item, block: Block, units: Units): WorkoutProblem[] {
  const load = loadProblem(item.loadKg, units);
  return [
    ...problemIf(lacksTarget(item, block), 'target', 'Give it reps, a distance or a time.'),
    ...problemIf(
      notWholeIn(item.reps, 1, MAX_REPS),
      'reps',
      `Reps must be a whole number from 1 to ${MAX_REPS}.`,
    ),
    ...problemIf(
      notWholeIn(item.distanceM, 1, MAX_DISTANCE_M),
      'distanceM',
      `Distance must be in whole metres, from 1 m to ${MAX_DISTANCE_M / 1000} km.`,
    ),
    ...workTimeProblems('durationSec', item.durationSec, block),
    ...(load ? [{ field: 'loadKg' as const, message: load }] : []),
  ];
}

function blockProblems(block: Block, units: Units): WorkoutProblem[] {
  const capIsMissing = block.format === 'amrap' && block.timeCapSec === undefined;
  return [
    ...problemIf(
      notWholeIn(block.rounds, ROUNDS.min, ROUNDS.max),
      'rounds',
      `Rounds must be a whole number from ${ROUNDS.min} to ${ROUNDS.max}.`,
    ),
    ...problemIf(
      capIsMissing || notWholeIn(block.timeCapSec, TIME_CAP_SEC.min, TIME_CAP_SEC.max),
      'timeCapSec',
      `The time cap must be from ${TIME_CAP_SEC.min / 60} to ${TIME_CAP_SEC.max / 60} min.`,
    ),
    ...workTimeProblems('workSec', block.workSec, block),
    ...problemIf(
      notWholeIn(block.restSec, 0, MAX_ITEM_SEC),
      'restSec',
      `Rest must be in whole seconds, from 0 s to ${MAX_ITEM_HOURS} h.`,
    ),
    ...problemIf(block.items.length === 0, 'items', 'Add at least one exercise.'),
    ...problemIf(
      block.items.length > MAX_ITEMS_PER_BLOCK,
      'items',
      `A block holds at most ${MAX_ITEMS_PER_BLOCK} exercises.`,
    ),
    ...block.items.flatMap((item, itemIndex) =>
      validateItem(item, block, units).map((problem) => ({ ...problem, itemIndex })),
    ),
  ];
}

/** Rounds that are out of range have their own message, so they count as one here. */
function plannedSplits(blocks: readonly Block[]): number {
  const roundsOf = ({ rounds = 1 }: Block): number => (rounds <= ROUNDS.max ? rounds : 1);
  return blocks.reduce((sum, block) => sum + roundsOf(block) * block.items.length, 0);
}

/** Empty when the workout can be saved and played. `units` only words the load limit. */
export function validateWorkout(body: WorkoutBody, units: Units = 'metric'): WorkoutProblem[] {
  const title = body.title.trim();
  return [
    ...problemIf(title === '', 'title', 'Give the workout a name.'),
    ...problemIf(
      title.length > MAX_TITLE_LENGTH,
      'title',
      `Keep the name to ${MAX_TITLE_LENGTH} characters.`,
    ),
    ...problemIf(body.blocks.length === 0, 'blocks', 'Add at least one block.'),
    ...problemIf(
      body.blocks.length > MAX_BLOCKS,
      'blocks',
      `A workout holds at most ${MAX_BLOCKS} blocks.`,
    ),
    ...problemIf(
      plannedSplits(body.blocks) > MAX_SPLITS,
      'blocks',
      `A workout holds at most ${MAX_SPLITS} sets in all. Remove some rounds or exercises.`,
    ),
    ...body.blocks.flatMap((block, blockIndex) =>
      blockProblems(block, units).map((problem) => ({ ...problem, blockIndex })),
    ),
  ];
}

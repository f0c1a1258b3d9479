import { isPacedRun } from '../athlete/speeds';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Format } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { listOf } from '../text/words';
import { roundDose, withDoseForSec } from './doses';
import { itemSec } from './estimate';
import { liftKg, prescribe, type Setting } from './prescribe';
import { similarExercises } from './similar';
import { racePartOf, standInsFor } from './standIns';
import { isEasy } from './targets';

/** Where in a block the planned item stood. */
export interface Slot {
  format: Format;
  /** How many items may take its place. */
  room: number;
  /** The block's other exercises, which a replacement should not repeat. */
  taken: ReadonlySet<string>;
}

/** Shorter than this, an exercise is over before it has done anything. */
const MIN_PART_SEC = 30;
/** Longer than this, one floor exercise wears out a muscle before it works the heart. */
const MAX_PART_SEC = 75;
const MAX_HOLD_SEC = 60;

/** A set of over twice the usual length needs a lighter weight. */
const LONG_SET = { from: 2, loadFactor: 0.75 };
/** A weight held in the hands cannot match one that the race puts on the shoulders. */
const MAX_OVER_BASE = 1.35;

const isHold = ({ movement }: Exercise): boolean => movement === 'wall_sit' || movement === 'plank';

function targetKg(planned: Item, exercise: Exercise, { trainee }: Setting): number | undefined {
  const original = exerciseOf(planned.exerciseId);
  const usualKg = liftKg(exercise, trainee);
  if (!usualKg) return undefined;
  if (
    planned.loadKg &&
    (original.station === 'farmers_carry' || original.station === 'sandbag_lunge')
  )
    return Math.min(planned.loadKg, usualKg * MAX_OVER_BASE);
  const originalKg = original.station ? undefined : liftKg(original, trainee);
  return planned.loadKg && originalKg ? (usualKg * planned.loadKg) / originalKg : usualKg;
}

function dosed(item: Item, planned: Item, sec: number, format: Format, setting: Setting): Item {
  const [exercise, original] = [exerciseOf(item.exerciseId), exerciseOf(planned.exerciseId)];
  if (planned.durationSec) return { ...item, durationSec: roundDose(exercise, 'durationSec', sec) };
  const sameWork =
    (isPacedRun(exercise) && isPacedRun(original)) ||
    (exercise.pattern === 'carry' && exercise.measure === original.measure);
  if (planned.distanceM && sameWork) return { ...item, distanceM: planned.distanceM };
  // Five heavy squats are matched by a full set of a lighter kind, not by five of it.
  if (format === 'straight' && planned.reps && !original.station && exercise.measure === 'reps')
    return {
      ...item,
      reps: roundDose(exercise, 'reps', (exercise.dose * planned.reps) / original.dose),
    };
  return withDoseForSec(item, sec, setting.trainee);
}

/** `exercise` doing the planned item's job for `sec`; undefined when the kit or level rules it out. */
export function inPlaceOf(
  planned: Item,
  exercise: Exercise,
  sec: number,
  format: Format,
  setting: Setting,
): Item | undefined {
  const original = exerciseOf(planned.exerciseId);
  const item: Item = { exerciseId: exercise.id, replaces: planned.replaces ?? original.id };
  const part = planned.standsInFor ?? racePartOf(original);
  if (part && part !== exercise.id) item.standsInFor = part;
  if (planned.rpe) item.rpe = planned.rpe;
  if (planned.paceZone) item.paceZone = planned.paceZone;
  const ideal = dosed(item, planned, sec, format, setting);
  const loadKg = targetKg(planned, exercise, setting);
  if (!loadKg) return prescribe(ideal, setting);
  const isLong =
    exercise.pattern !== 'carry' &&
    original.station !== 'sandbag_lunge' &&
    sec > LONG_SET.from * exercise.dose * exercise.secPerUnit;
  const lighter = isLong
    ? prescribe({ ...ideal, loadKg: loadKg * LONG_SET.loadFactor }, setting)
    : undefined;
  return lighter ?? prescribe({ ...ideal, loadKg }, setting);
}

/** The exercises of the best stand-in that the kit allows; empty when the table has none for this item. */
export function standInExercises(planned: Item, setting: Setting): Exercise[] {
  const works = (exercise: Exercise): boolean =>
    exercise.id !== planned.exerciseId &&
    inPlaceOf(planned, exercise, MIN_PART_SEC, 'for_time', setting) !== undefined;
  const standIn = standInsFor(exerciseOf(planned.exerciseId), isEasy(planned)).find(([lead = '']) =>
    works(exerciseOf(lead)),
  );
  return (standIn ?? [])
    .map(exerciseOf)
    .filter((exercise, index) => index === 0 || works(exercise));
}

/** The exercises that the block does not have yet come first, though a hold never leads. */
function freshFirst(exercises: Exercise[], taken: ReadonlySet<string>): Exercise[] {
  const rank = (exercise: Exercise): number =>
    isHold(exercise) ? 2 : Number(taken.has(exercise.id));
  return [...exercises].sort((a, b) => rank(a) - rank(b));
}

function shared(
  planned: Item,
  exercises: Exercise[],
  sec: number,
  slot: Slot,
  setting: Setting,
): Item[] {
  const count = Math.max(1, Math.min(exercises.length, slot.room, Math.floor(sec / MIN_PART_SEC)));
  const parts = exercises.slice(0, count);
  const holdSec = Math.min(MAX_HOLD_SEC, sec / count);
  const holds = parts.filter(isHold).length;
  const partSec = (sec - holds * holdSec) / (count - holds);
  return parts.flatMap(
    (exercise) =>
      inPlaceOf(planned, exercise, isHold(exercise) ? holdSec : partSec, 'for_time', setting) ?? [],
  );
}

/** One timed item that names the others, where the block has no room for several. */
function alternating(planned: Item, exercises: Exercise[], sec: number, setting: Setting): Item[] {
  const [lead, ...others] = exercises;
  const item = lead && inPlaceOf({ ...planned, durationSec: sec }, lead, sec, 'interval', setting);
  if (!item) return [];
  const names = others.slice(0, 2).map(({ name }) => name.toLowerCase());
  return [
    {
      ...item,
      durationSec: roundDose(lead, 'durationSec', sec),
      note: `Alternate every 30 s with ${listOf(names)}.`,
    },
  ];
}

function mostSimilar(planned: Item, sec: number, slot: Slot, setting: Setting): Item[] {
  let repeat: Item | undefined;
  for (const exercise of similarExercises(exerciseOf(planned.exerciseId))) {
    const item = inPlaceOf(planned, exercise, sec, slot.format, setting);
    if (item && !slot.taken.has(exercise.id)) return [item];
    repeat ??= item;
  }
  return repeat ? [repeat] : [];
}

/** What takes the place of an item that cannot be done: equal working time, labelled with what it replaces. */
export function replacementsFor(planned: Item, slot: Slot, setting: Setting): Item[] {
  const sec = itemSec(planned, setting.trainee);
  const exercises = freshFirst(standInExercises(planned, setting), slot.taken);
  if (exercises.length === 0) return mostSimilar(planned, sec, slot, setting);
  return slot.room === 1 && exercises.length > 1 && sec > MAX_PART_SEC
    ? alternating(planned, exercises, sec, setting)
    : shared(planned, exercises, sec, slot, setting);
}

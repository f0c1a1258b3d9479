import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Format } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { listOf } from '../text/words';
import { implementText } from './describe';
import { roundSec } from './doses';
import { itemSec } from './estimate';
import { inPlaceOf } from './inPlaceOf';
import { remembered } from './remember';
import { isWithinReach, type Setting } from './setting';
import { neighbouringExercises, similarExercises } from './similar';
import { type StandIn, standInsFor, WALK_FROM_SEC } from './standIns';
import { isEasy } from './targets';

/** Where in a block the planned item stood. */
export interface Slot {
  format: Format;
  /** How many items may take its place. */
  room: number;
  /** The block's other exercises, which a replacement should not repeat. */
  taken: readonly string[];
}

/** Stand-ins take turns of about this long, so that no one muscle gives out before the heart has worked. */
const PART_SEC = 55;
const RUN_PART_SEC = 90;
const MAX_PART_SEC = 150;
const MAX_HOLD_SEC = 45;
/** Where a block has no room for turns, one exercise may go on for this long. */
const MAX_LONE_SEC = 95;

/** A longer list has spares for an athlete who rules some out. More than this is too many to remember. */
const MAX_EXERCISES = 5;

const partSecFor = ({ exerciseId }: Item): number =>
  exerciseOf(exerciseId).category === 'run' ? RUN_PART_SEC : PART_SEC;

const isHold = ({ movement }: Exercise): boolean => movement === 'wall_sit' || movement === 'plank';

/** All the weight that is moved: 0 without any, and undefined when the exercise cannot stand in here. */
function movedKg(planned: Item, exercise: Exercise, setting: Setting): number | undefined {
  if (exercise.id === planned.exerciseId || !isWithinReach(exercise, setting)) return undefined;
  if (!exercise.baseKg) return 0;
  const loadKg = inPlaceOf(planned, exercise, PART_SEC / 2, 'for_time', setting)?.loadKg;
  return loadKg && loadKg * (exercise.grip === 'pair' ? 2 : 1);
}

/** The exercises of the best stand-in that the kit allows; for a sled, the heaviest. Empty when the table has none. */
export function standInExercises(planned: Item, setting: Setting): Exercise[] {
  const { exerciseId, loadKg, raceLoadShare } = planned;
  const [easy, isLong] = [isEasy(planned), itemSec(planned, setting.trainee) >= WALK_FROM_SEC];
  return remembered(
    setting,
    `stand-ins ${exerciseId} ${loadKg} ${raceLoadShare} ${easy} ${isLong}`,
    () =>
      bestStandIn(
        { exerciseId, loadKg, raceLoadShare },
        standInsFor(exerciseOf(exerciseId), easy, isLong),
        setting,
      ),
  );
}

function bestStandIn(planned: Item, standIns: readonly StandIn[], setting: Setting): Exercise[] {
  const original = exerciseOf(planned.exerciseId);
  let best: { exercises: Exercise[]; kg: number } | undefined;
  for (const ids of standIns) {
    const kg = movedKg(planned, exerciseOf(ids[0] ?? ''), setting);
    if (kg !== undefined && (!best || kg > best.kg)) best = { exercises: ids.map(exerciseOf), kg };
    // Each list ends with what needs no weight, and what follows that only spares a joint.
    if (best && (original.equipment !== 'sled' || kg === 0)) break;
  }
  return (best?.exercises ?? [])
    .filter((exercise, index) => index === 0 || movedKg(planned, exercise, setting) !== undefined)
    .slice(0, MAX_EXERCISES);
}

/** The exercises that the block has least of come first, and a hold never leads. */
function freshFirst(exercises: Exercise[], taken: readonly string[]): Exercise[] {
  const usesOf = ({ id }: Exercise): number => taken.filter((other) => other === id).length;
  const [lead] = exercises
    .filter((exercise) => !isHold(exercise))
    .sort((a, b) => usesOf(a) - usesOf(b));
  return lead ? [lead, ...exercises.filter((exercise) => exercise !== lead)] : exercises;
}

function shared(
  planned: Item,
  exercises: Exercise[],
  sec: number,
  slot: Slot,
  setting: Setting,
): Item[] {
  const count = Math.max(
    1,
    Math.min(exercises.length, slot.room, Math.round(sec / partSecFor(planned))),
  );
  const parts = exercises.slice(0, count);
  const holdSec = Math.min(MAX_HOLD_SEC, sec / count);
  const holds = parts.filter(isHold).length;
  const partSec = (sec - holds * holdSec) / (count - holds);
  return parts.flatMap(
    (exercise) =>
      inPlaceOf(planned, exercise, isHold(exercise) ? holdSec : partSec, 'for_time', setting) ?? [],
  );
}

/** "goblet squat at 12 kg". */
function turnName(planned: Item, exercise: Exercise, setting: Setting): string {
  const name = exercise.name.toLowerCase();
  const loadKg =
    exercise.baseKg && inPlaceOf(planned, exercise, PART_SEC / 2, 'for_time', setting)?.loadKg;
  return loadKg ? `${name} at ${implementText(exercise.id, loadKg, setting.trainee.units)}` : name;
}

/** One timed item that names the others, where the block has no room for several. */
function alternating(planned: Item, exercises: Exercise[], sec: number, setting: Setting): Item[] {
  const [lead, ...others] = exercises;
  const item = lead && inPlaceOf({ ...planned, durationSec: sec }, lead, sec, 'interval', setting);
  if (!item) return [];
  const names = others
    .filter((other) => !isHold(other))
    .slice(0, 2)
    .map((other) => turnName(planned, other, setting));
  if (names.length === 0) return [item];
  const breaks = item.loadKg ? ' Take a few breaths at each change.' : '';
  return [
    {
      ...item,
      durationSec: roundSec(sec),
      note: `Alternate every 30 s with ${listOf(names)}.${breaks}`,
    },
  ];
}

function firstOf(
  exercises: readonly Exercise[],
  planned: Item,
  sec: number,
  slot: Slot,
  setting: Setting,
): Item | undefined {
  let repeat: Item | undefined;
  for (const exercise of exercises) {
    const item = inPlaceOf(planned, exercise, sec, slot.format, setting);
    if (item && !slot.taken.includes(exercise.id)) return item;
    repeat ??= item;
  }
  return repeat;
}

/** For an athlete whose limits leave nothing at all, so that the session still opens. */
function restInPlaceOf({ exerciseId }: Item, sec: number): Item {
  return { exerciseId: 'slow_breathing', replaces: exerciseId, durationSec: roundSec(sec), rpe: 1 };
}

function mostSimilar(planned: Item, sec: number, slot: Slot, setting: Setting): Item {
  const exercise = exerciseOf(planned.exerciseId);
  return (
    firstOf(similarExercises(exercise), planned, sec, slot, setting) ??
    firstOf(neighbouringExercises(exercise), planned, sec, slot, setting) ??
    restInPlaceOf(planned, sec)
  );
}

/** What takes the place of an item that cannot be done: equal working time, labelled with what it replaces. */
export function replacementsFor(planned: Item, slot: Slot, setting: Setting): Item[] {
  const sec = itemSec(planned, setting.trainee);
  const exercises = freshFirst(standInExercises(planned, setting), slot.taken);
  const longestSec =
    slot.room === 1 ? MAX_LONE_SEC : MAX_PART_SEC * Math.min(slot.room, exercises.length);
  const items =
    exercises.length > 1 && sec > longestSec
      ? alternating(planned, exercises, sec, setting)
      : shared(planned, exercises, sec, slot, setting);
  return items.length > 0 ? items : [mostSimilar(planned, sec, slot, setting)];
}

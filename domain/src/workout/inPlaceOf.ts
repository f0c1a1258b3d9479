import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { isPacedRun } from '../log/splits';
import { clamp } from '../model/arithmetic';
import { type Exercise } from '../model/exercise';
import { type Format } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { roundDose, roundSec, withDoseForSec } from './doses';
import { usualLoadKg } from './lifting';
import { cappedForFormat, prescribe } from './prescribe';
import { isWithinReach, type Setting } from './setting';
import { partTrainedBy } from './standIns';

/** More reps than this in a row are too many to count, so the work goes by the clock. */
const MOST_REPS = { barbell: 20, handWeights: 40, bodyweight: 50 };
const LONG_LOAD_SHARE = 0.75;

/** A sled's stand-in gets heavier as the sled would, within these shares of a usual set's load. */
const SLED_LOAD_SHARE = { least: 0.8, most: 1.1 };

/** A weight held in the hands cannot match one that the race puts on the shoulders. */
const MAX_HELD_SHARE = 1.35;

/** A carry or the lunge station, done as the same walk with another weight. */
const isSameWalk = (exercise: Exercise, { station, movement }: Exercise): boolean =>
  (station === 'farmers_carry' || station === 'sandbag_lunge') &&
  exercise.movement === movement &&
  exercise.baseKg !== undefined;

function isLong(exercise: Exercise, original: Exercise, sec: number): boolean {
  const { equipment, baseKg, secPerUnit } = exercise;
  const mostReps =
    MOST_REPS[equipment === 'barbell' ? 'barbell' : baseKg ? 'handWeights' : 'bodyweight'];
  return (
    exercise.measure === 'reps' && !isSameWalk(exercise, original) && sec > mostReps * secPerUnit
  );
}

function targetKg(item: Item, planned: Item, trainee: Trainee): number | undefined {
  const [exercise, original] = [exerciseOf(item.exerciseId), exerciseOf(planned.exerciseId)];
  const usualKg = usualLoadKg(exercise, trainee);
  if (!usualKg) return undefined;
  if (planned.loadKg && isSameWalk(exercise, original)) {
    const hands = exercise.grip === 'pair' && original.grip !== 'pair' ? 2 : 1;
    return Math.min(planned.loadKg / hands, usualKg * MAX_HELD_SHARE);
  }
  if (item.durationSec && isLong(exercise, original, item.durationSec))
    return usualKg * LONG_LOAD_SHARE;
  if (!original.station && planned.loadKg)
    return (usualKg * planned.loadKg) / (usualLoadKg(original, trainee) ?? planned.loadKg);
  const { least, most } = SLED_LOAD_SHARE;
  const share = original.equipment === 'sled' ? clamp(planned.raceLoadShare ?? 1, least, most) : 1;
  return (
    share * (usualLoadKg(exercise, trainee, Math.max(exercise.dose, item.reps ?? 0)) ?? usualKg)
  );
}

function dosed(item: Item, planned: Item, sec: number, format: Format, trainee: Trainee): Item {
  const [exercise, original] = [exerciseOf(item.exerciseId), exerciseOf(planned.exerciseId)];
  // Five heavy squats are matched by a full set of a lighter kind, not by five of it.
  if (format === 'straight' && planned.reps && !original.station && exercise.measure === 'reps') {
    const sets = Math.max(
      planned.reps / original.dose,
      original.baseKg && !exercise.baseKg ? 1 : 0,
    );
    return { ...item, reps: roundDose(exercise, 'reps', exercise.dose * sets, trainee) };
  }
  const durationSec = roundSec(sec);
  if (isLong(exercise, original, sec) && exercise.pattern === 'cardio')
    return { ...item, durationSec };
  if (isLong(exercise, original, sec))
    return {
      ...item,
      durationSec,
      note: `In sets of ${exercise.dose}, with a few breaths between.`,
    };
  if (planned.durationSec) return { ...item, durationSec };
  const sameWork =
    (isPacedRun(exercise) && isPacedRun(original)) ||
    (exercise.pattern === 'carry' &&
      original.pattern === 'carry' &&
      exercise.measure === original.measure);
  if (planned.distanceM && sameWork) return { ...item, distanceM: planned.distanceM };
  return withDoseForSec(item, sec, trainee);
}

/** `exercise` doing the planned item's job for `sec`; undefined when kit, level or limits rule it out. */
export function inPlaceOf(
  planned: Item,
  exercise: Exercise,
  sec: number,
  format: Format,
  setting: Setting,
): Item | undefined {
  if (!isWithinReach(exercise, setting)) return undefined;
  const original = exerciseOf(planned.exerciseId);
  const item: Item = { exerciseId: exercise.id, replaces: planned.replaces ?? original.id };
  const part = planned.standsInFor ?? partTrainedBy(original);
  if (part && part !== exercise.id) item.standsInFor = part;
  if (planned.rpe) item.rpe = planned.rpe;
  if (planned.paceZone) item.paceZone = planned.paceZone;
  if (planned.anchor) item.anchor = true;
  const ideal = dosed(item, planned, sec, format, setting.trainee);
  // Partners take turns at what can be counted, and do timed work side by side.
  if (planned.inTurns && !ideal.durationSec) ideal.inTurns = true;
  const loadKg = targetKg(ideal, planned, setting.trainee);
  if (!loadKg) return prescribe(ideal, format, setting);
  const loaded = (kg: number): Item | undefined =>
    prescribe(
      { ...ideal, loadKg: cappedForFormat(kg, exercise, format, setting) },
      format,
      setting,
    );
  // A long set would be lighter, but the usual weight will do when there is no other.
  return loaded(loadKg) ?? loaded(Math.max(loadKg, usualLoadKg(exercise, setting.trainee) ?? 0));
}

import { isPacedRun } from '../athlete/speeds';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { type Exercise } from '../model/exercise';
import { type Format } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { roundDose, withDoseForSec } from './doses';
import { isWithinReach, liftKg, prescribe, type Setting } from './prescribe';
import { racePartOf } from './standIns';

/** Past this many usual sets in a row, reps are too many to count, and the weight is too heavy to keep. */
const LONG_FROM_SETS = 2.2;
const LONG_LOAD_FACTOR = 0.75;

/** A weight held in the hands cannot match one that the race puts on the shoulders. */
const MAX_OVER_BASE = 1.35;

/** A carry or the lunge station, done as the same walk with another weight. */
const isSameWalk = (exercise: Exercise, { station, movement }: Exercise): boolean =>
  (station === 'farmers_carry' || station === 'sandbag_lunge') &&
  exercise.movement === movement &&
  exercise.baseKg !== undefined;

function targetKg(planned: Item, exercise: Exercise, trainee: Trainee): number | undefined {
  const original = exerciseOf(planned.exerciseId);
  const usualKg = liftKg(exercise, trainee);
  if (!usualKg || !planned.loadKg) return usualKg;
  if (isSameWalk(exercise, original)) return Math.min(planned.loadKg, usualKg * MAX_OVER_BASE);
  const originalKg = original.station ? undefined : liftKg(original, trainee);
  return originalKg ? (usualKg * planned.loadKg) / originalKg : usualKg;
}

function isLong(exercise: Exercise, original: Exercise, sec: number): boolean {
  const setSec = exercise.dose * exercise.secPerUnit;
  return (
    exercise.measure === 'reps' && !isSameWalk(exercise, original) && sec > LONG_FROM_SETS * setSec
  );
}

function dosed(item: Item, planned: Item, sec: number, format: Format, trainee: Trainee): Item {
  const [exercise, original] = [exerciseOf(item.exerciseId), exerciseOf(planned.exerciseId)];
  const durationSec = roundDose(exercise, 'durationSec', sec);
  // Five heavy squats are matched by a full set of a lighter kind, not by five of it.
  if (format === 'straight' && planned.reps && !original.station && exercise.measure === 'reps') {
    const sets = Math.max(
      planned.reps / original.dose,
      original.baseKg && !exercise.baseKg ? 1 : 0,
    );
    return { ...item, reps: roundDose(exercise, 'reps', exercise.dose * sets) };
  }
  if (isLong(exercise, original, sec))
    return {
      ...item,
      durationSec,
      note: `In sets of ${exercise.dose}, with a few breaths between.`,
    };
  if (planned.durationSec) return { ...item, durationSec };
  const sameWork =
    (isPacedRun(exercise) && isPacedRun(original)) ||
    (exercise.pattern === 'carry' && exercise.measure === original.measure);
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
  const part = planned.standsInFor ?? racePartOf(original);
  if (part && part !== exercise.id) item.standsInFor = part;
  if (planned.rpe) item.rpe = planned.rpe;
  if (planned.paceZone) item.paceZone = planned.paceZone;
  const ideal = dosed(item, planned, sec, format, setting.trainee);
  const loadKg = targetKg(planned, exercise, setting.trainee);
  if (!loadKg) return prescribe(ideal, setting);
  const lighter =
    ideal.durationSec &&
    isLong(exercise, original, sec) &&
    prescribe({ ...ideal, loadKg: loadKg * LONG_LOAD_FACTOR }, setting);
  return lighter || prescribe({ ...ideal, loadKg }, setting);
}

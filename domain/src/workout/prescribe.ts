import { liftOf } from '../athlete/lifts';
import { canDo, chooseLoad, chooseStationLoad, LIGHT_SHARE } from '../athlete/loads';
import { exerciseOf } from '../catalog/exercises';
import { raceLoadKg } from '../catalog/raceStandards';
import { type Exercise } from '../model/exercise';
import { type Division } from '../model/plan';
import { type Format } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { type ItemSpec } from '../model/workoutSpec';
import { roundDose, scaleDose } from './doses';
import { repsToFailure, sidesOf, usualLoadKg } from './lifting';
import { isWithinReach, type Setting } from './setting';
import { withPace } from './targets';

/** A set with a heavy weight keeps at least this share of its reps. */
const LEAST_REPS_SHARE = 0.7;
/** A weight only a little light needs the slower tempo, but no more reps. */
const SLOW_BELOW_SHARE = 0.8;
const LIGHT_NOTE = 'Your weight is light for this, so take 3 s to lower it.';

/** However strong the athlete, a weight moved when out of breath is at most this much over its base. */
const MAX_CONDITIONING_LOAD = 1.35;

const stationRaceKg = ({ station }: Exercise, division: Division): number | undefined =>
  station && raceLoadKg(station, division);

export function cappedForFormat(
  loadKg: number,
  exercise: Exercise,
  format: Format,
  { trainee }: Setting,
): number {
  const baseKg = exercise.baseKg?.[trainee.sex] ?? Infinity;
  return format === 'straight' ? loadKg : Math.min(loadKg, baseKg * MAX_CONDITIONING_LOAD);
}

/** The item as it is meant, in amounts that a coach would write, but with a load that may exist in no gym. */
export function idealItem(spec: ItemSpec, format: Format, setting: Setting): Item {
  const { trainee, division } = setting;
  const {
    baseLoadShare = 1,
    oneRepMaxShare,
    raceLoadShare = 1,
    runWalk: _runWalk,
    repSteps: _repSteps,
    ...rest
  } = spec;
  const item: Item = rest;
  const exercise = exerciseOf(spec.exerciseId);
  // A sled that is not there has no lane to round to, and its stand-in should take only the time that was meant.
  for (const measure of ['distanceM', 'durationSec'] as const)
    if (item[measure] && (exercise.equipment !== 'sled' || canDo(exercise, setting.kit)))
      item[measure] = roundDose(exercise, measure, item[measure], trainee);
  const raceKg = stationRaceKg(exercise, division);
  if (raceKg) return Object.assign(item, { raceLoadShare, loadKg: raceKg * raceLoadShare });
  const loadKg = oneRepMaxShare
    ? (liftOf(exercise, trainee)?.oneRepMaxKg ?? 0) * oneRepMaxShare
    : (usualLoadKg(exercise, trainee) ?? 0) * baseLoadShare;
  if (loadKg) item.loadKg = cappedForFormat(loadKg, exercise, format, setting);
  return item;
}

/** A set with the weight that was found: slower if that is light, and short of failure if it is heavy. */
function asStrengthSet(
  item: Item,
  targetKg: number,
  exercise: Exercise,
  { trainee }: Setting,
): Item {
  const { loadKg = 0, reps = 0 } = item;
  const lift = liftOf(exercise, trainee);
  if (loadKg < targetKg * LIGHT_SHARE)
    return { ...item, reps: Math.max(reps, exercise.dose), note: item.note ?? LIGHT_NOTE };
  if (loadKg < targetKg * SLOW_BELOW_SHARE) return { ...item, note: item.note ?? LIGHT_NOTE };
  if (!lift?.known) return item;
  const mostReps = Math.max(1, Math.floor(repsToFailure(lift.oneRepMaxKg, loadKg)) - 1);
  return { ...item, reps: Math.min(reps, mostReps * sidesOf(exercise)) };
}

/** An ideal item with a weight that exists and this athlete's pace; undefined when it cannot be done. */
export function prescribe(ideal: Item, format: Format, setting: Setting): Item | undefined {
  const { trainee, division, racePaceSecPerKm } = setting;
  const exercise = exerciseOf(ideal.exerciseId);
  if (!isWithinReach(exercise, setting)) return undefined;
  const paced = withPace(ideal, trainee, racePaceSecPerKm);
  if (!ideal.loadKg) return paced;

  const raceKg = stationRaceKg(exercise, division);
  const choice = raceKg
    ? chooseStationLoad(exercise, raceKg, ideal.raceLoadShare ?? 1, setting)
    : chooseLoad(exercise, ideal.loadKg, setting);
  if (!choice) return undefined;
  const { loadKg, repsFactor } = choice;
  const item = { ...paced, loadKg };
  if (raceKg) item.raceLoadShare = Math.round((loadKg / raceKg) * 100) / 100;
  if (repsFactor < 1)
    return item.durationSec
      ? item
      : scaleDose(item, Math.max(repsFactor, LEAST_REPS_SHARE), trainee);
  // A station's stand-in is already sized to the station's time, which a slower tempo would stretch.
  const isLift = format === 'straight' && !!item.reps && !raceKg && !item.standsInFor;
  return isLift && exercise.uses.includes('lift')
    ? asStrengthSet(item, ideal.loadKg, exercise, setting)
    : item;
}

import { canDo, chooseLoad, chooseStationLoad } from '../athlete/loads';
import { isRuledOut } from '../athlete/ruledOut';
import { type Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { raceLoadKg } from '../catalog/raceStandards';
import { type Exercise } from '../model/exercise';
import { type Division } from '../model/plan';
import { type Kit } from '../model/profile';
import { type Level, LEVELS } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { type ItemSpec } from '../model/workoutSpec';
import { scaleDose } from './doses';
import { withPace } from './targets';

/** Who trains, with what, for which race. */
export interface Setting {
  trainee: Trainee;
  kit: Kit;
  division: Division;
}

/** A program's lifts by level. Stations are shares of the race load, which is the same for every level. */
const LIFT_FACTOR: Record<Level, number> = { beginner: 0.75, intermediate: 1, advanced: 1.15 };

/** A weight under this share of the target needs a full set and a slower tempo to do the same job. */
const LIGHT_SHARE = 0.7;
const LIGHT_NOTE = 'Your weight is light for this, so take 3 s to lower it.';

const stationRaceKg = ({ station }: Exercise, division: Division): number | undefined =>
  station && raceLoadKg(station, division);

export function liftKg(exercise: Exercise, trainee: Trainee, share = 1): number | undefined {
  return exercise.baseKg && exercise.baseKg[trainee.sex] * LIFT_FACTOR[trainee.level] * share;
}

/** The item as the program means it, with a load that may exist in no gym. */
export function idealItem(spec: ItemSpec, { trainee, division }: Setting): Item {
  const { baseLoadShare, raceLoadShare = 1, ...item } = spec;
  const exercise = exerciseOf(spec.exerciseId);
  const raceKg = stationRaceKg(exercise, division);
  if (raceKg) return Object.assign(item, { raceLoadShare, loadKg: raceKg * raceLoadShare });
  const loadKg = liftKg(exercise, trainee, baseLoadShare);
  return loadKg ? Object.assign(item, { loadKg }) : item;
}

/** Whether this athlete can and will do the exercise with this kit, loads aside. */
export function isWithinReach(exercise: Exercise, { trainee, kit }: Setting): boolean {
  return (
    canDo(exercise, kit) &&
    LEVELS.indexOf(exercise.minLevel) <= LEVELS.indexOf(trainee.level) &&
    !isRuledOut(exercise, trainee)
  );
}

/** A station's stand-in is already sized to the station's time, which a slower tempo would stretch. */
const isStrengthSet = ({ reps, standsInFor }: Item, { uses }: Exercise): boolean =>
  uses[0] === 'lift' && !!reps && !standsInFor;

/** An ideal item with a weight that exists and this athlete's pace; undefined when it cannot be done. */
export function prescribe(ideal: Item, setting: Setting): Item | undefined {
  const exercise = exerciseOf(ideal.exerciseId);
  if (!isWithinReach(exercise, setting)) return undefined;
  if (!ideal.loadKg) return withPace(ideal, setting.trainee);

  const raceKg = stationRaceKg(exercise, setting.division);
  const choice = raceKg
    ? chooseStationLoad(exercise, raceKg, ideal.raceLoadShare ?? 1, setting)
    : chooseLoad(exercise, ideal.loadKg, setting);
  if (!choice) return undefined;
  const { loadKg, repsFactor } = choice;
  const item = withPace({ ...ideal, loadKg }, setting.trainee);
  if (raceKg) item.raceLoadShare = Math.round((loadKg / raceKg) * 100) / 100;
  else if (loadKg < ideal.loadKg * LIGHT_SHARE && isStrengthSet(item, exercise))
    return {
      ...item,
      reps: Math.max(item.reps ?? 0, exercise.dose),
      note: item.note ?? LIGHT_NOTE,
    };
  return repsFactor < 1 && !item.durationSec ? scaleDose(item, repsFactor) : item;
}

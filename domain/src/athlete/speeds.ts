import { STATION_STANDARDS } from '../catalog/raceStandards';
import { isPacedRun } from '../log/splits';
import { type Exercise } from '../model/exercise';
import { type Level, type PaceZone, type StationId } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { loadFactor, USUAL_UNBROKEN_WALL_BALLS, usualStationSec } from './levels';
import { zonesOf } from './paces';
import { type Trainee } from './trainee';

/** A machine's time in each zone, against its time on a race's tired legs. */
const MACHINE_ZONE_FACTOR: Record<PaceZone, number> = {
  easy: 1.1,
  race: 1,
  threshold: 0.94,
  interval: 0.88,
};

/** For exercises without race data, against the catalog's intermediate speed. */
const LEVEL_TIME_FACTOR: Record<Level, number> = { beginner: 1.15, intermediate: 1, advanced: 0.9 };

/** What changes the speed of an exercise. */
export type Intensity = Pick<Item, 'loadKg' | 'paceZone' | 'paceSecPerKm'>;

export const isErg = ({ station }: Exercise): boolean => station === 'ski' || station === 'row';

/** Seconds a metre or rep for this athlete, in a race alone at Open loads. */
export function stationSecPerUnit(station: StationId, trainee: Trainee): number {
  const ownSec = trainee.ability.form.parts[station];
  return ownSec ? ownSec / STATION_STANDARDS[station].amount : usualStationSec(station, trainee);
}

/** Seconds a rep or metre for this athlete. */
export function secPerUnit(exercise: Exercise, trainee: Trainee, item: Intensity = {}): number {
  if (isPacedRun(exercise))
    return (item.paceSecPerKm ?? zonesOf(trainee)[item.paceZone ?? 'race']) / 1000;
  const { station, measure } = exercise;
  if (!station)
    return exercise.secPerUnit * (measure === 'durationSec' ? 1 : LEVEL_TIME_FACTOR[trainee.level]);
  const effort = isErg(exercise)
    ? MACHINE_ZONE_FACTOR[item.paceZone ?? 'race']
    : loadFactor(station, trainee.sex, item.loadKg);
  return stationSecPerUnit(station, trainee) * effort;
}

/** The most wall balls that the athlete can do without a break. */
export function unbrokenWallBalls(trainee: Trainee): number {
  return trainee.unbrokenWallBalls ?? USUAL_UNBROKEN_WALL_BALLS[trainee.level];
}

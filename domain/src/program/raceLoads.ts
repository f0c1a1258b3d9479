import { canDo, chooseStationLoad } from '../athlete/loads';
import type { Trainee } from '../athlete/trainee';
import { exerciseOf } from '../catalog/exercises';
import { openDivision, raceLoadKg } from '../catalog/raceStandards';
import type { Division } from '../model/plan';
import type { Kit } from '../model/profile';
import type { Level, Sex, StationId } from '../model/vocabulary';
import type { Item } from '../model/workout';

/** Weights made in pounds come this near to their metric twins. */
const SAME_WEIGHT = 0.97;

/** What a station must reach before the taper: its race load, or for a Pro beginner the Open load. Nothing for a relay. */
export function loadToReachKg(
  station: StationId,
  division: Division,
  level: Level,
  sex: Sex,
): number | undefined {
  if (division.raceCategory === 'relay') return undefined;
  const isProBeginner = division.raceCategory === 'pro' && level === 'beginner';
  return raceLoadKg(station, isProBeginner ? openDivision(sex) : division);
}

export const reachesLoad = (items: readonly Item[], station: StationId, kg: number): boolean =>
  items.some(({ exerciseId, loadKg = 0 }) => exerciseId === station && loadKg >= kg * SAME_WEIGHT);

export function holdsLoad(kit: Kit, station: StationId, kg: number, trainee: Trainee): boolean {
  const exercise = exerciseOf(station);
  return (
    canDo(exercise, kit) &&
    (chooseStationLoad(exercise, kg, 1, { kit, trainee })?.loadKg ?? 0) >= kg * SAME_WEIGHT
  );
}

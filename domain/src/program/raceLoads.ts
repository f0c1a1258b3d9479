import { canDo, chooseStationLoad, SAME_WEIGHT } from '../athlete/loads';
import { isRuledOut } from '../athlete/ruledOut';
import { exerciseOf } from '../catalog/exercises';
import { openDivision, raceLoadKg } from '../catalog/raceStandards';
import { type Kit } from '../model/profile';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { type Item } from '../model/workout';
import { type SeasonRequest } from './seasonTypes';

// Which stations a plan must take to race load, and where it can.

type Racer = Pick<SeasonRequest, 'template' | 'trainee' | 'division'>;

/** The load to reach before the taper: the race's, or the Open one for a Pro beginner. */
export function loadToReachKg(
  station: StationId,
  { template, trainee, division }: Racer,
): number | undefined {
  const isProBeginner = division.raceCategory === 'pro' && template.level === 'beginner';
  return raceLoadKg(station, isProBeginner ? openDivision(trainee.sex) : division);
}

/** The stations that this athlete can do at that load with a kit. */
export function stationsLoadedBy(kit: Kit, racer: Racer): StationId[] {
  const { trainee } = racer;
  return STATION_IDS.filter((station) => {
    const [exercise, kg] = [exerciseOf(station), loadToReachKg(station, racer)];
    if (!kg || !canDo(exercise, kit) || isRuledOut(exercise, trainee)) return false;
    return (chooseStationLoad(exercise, kg, 1, { kit, trainee })?.loadKg ?? 0) >= kg * SAME_WEIGHT;
  });
}

export function reachesLoad(station: StationId, items: readonly Item[], racer: Racer): boolean {
  const leastKg = (loadToReachKg(station, racer) ?? 0) * SAME_WEIGHT;
  return items.some(({ exerciseId, loadKg = 0 }) => exerciseId === station && loadKg >= leastKg);
}

import { RACE_RUN_M, STATION_STANDARDS } from '../catalog/raceStandards';
import { type Division } from '../model/plan';
import { STATION_IDS, type StationId } from '../model/vocabulary';
import { type BlockSpec } from '../model/workoutSpec';

/** Until a relay athlete has chosen, they are shown the first two legs. */
export function stationsRaced({ raceCategory, relayLegs }: Division): readonly StationId[] {
  if (raceCategory !== 'relay') return STATION_IDS;
  return relayLegs ? STATION_IDS.filter((id) => relayLegs.includes(id)) : STATION_IDS.slice(0, 2);
}

/** This athlete's own work in a race, or in a share of one. Doubles partners take half of each station. */
export function raceBlocks(division: Division, share = 1): BlockSpec[] {
  const stationShare = division.raceCategory === 'doubles' ? share / 2 : share;
  const items = stationsRaced(division).flatMap((station) => {
    const { measure, amount } = STATION_STANDARDS[station];
    return [
      { exerciseId: 'run', distanceM: Math.round(RACE_RUN_M * share), paceZone: 'race' as const },
      { exerciseId: station, [measure]: Math.round(amount * stationShare) },
    ];
  });
  return [{ title: 'Race', format: 'for_time', rounds: 1, items }];
}

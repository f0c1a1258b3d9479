import { STATION_STANDARDS } from '../catalog/raceStandards';
import { type StationId } from '../model/vocabulary';
import { type ItemSpec } from '../model/workoutSpec';

export const isStation = (exerciseId: string): exerciseId is StationId =>
  Object.hasOwn(STATION_STANDARDS, exerciseId);

export const isLoadedStation = (exerciseId: string): boolean =>
  isStation(exerciseId) && STATION_STANDARDS[exerciseId].loadKg !== undefined;

/** Fewer metres or reps than this is not yet a set. */
const LEAST_WORK = 10;

/** A share of a station's race work, rounded to a figure that is easy to count. */
export function stationWork(station: StationId, share: number, raceLoadShare?: number): ItemSpec {
  const { measure, amount } = STATION_STANDARDS[station];
  const step = amount >= 1000 ? 50 : 5;
  return {
    exerciseId: station,
    [measure]: Math.max(LEAST_WORK, Math.round((amount * share) / step) * step),
    ...(raceLoadShare && isLoadedStation(station) && { raceLoadShare }),
  };
}

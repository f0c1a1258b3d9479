import { type Trainee } from '../athlete/trainee';
import { type Division } from '../model/plan';
import { type StationId } from '../model/vocabulary';
import { weakSpots } from '../race/forecast';

export function weakestStations(trainee: Trainee, division: Division): StationId[] {
  return weakSpots(trainee, division).filter((part) => part !== 'run');
}

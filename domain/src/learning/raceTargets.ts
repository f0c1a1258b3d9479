import { type Trainee } from '../athlete/trainee';
import { type Segment } from '../model/pacePlan';
import { type Division } from '../model/plan';
import { raceTargets as targets } from '../race/forecast';

export function raceTargets(trainee: Trainee, division: Division): Segment[] | undefined {
  return trainee.goalSec || trainee.lastRaceSplitsSec ? targets(trainee, division, 12) : undefined;
}

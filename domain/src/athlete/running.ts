import { type RunSpeed } from './learning/runSpeed';
import { USUAL_RUNNING, usualFiveKmSec } from './levels';
import { type Trainee } from './trainee';

export interface Running {
  fiveKmSec: number;
  source: RunSpeed['source'] | 'level';
  weeklyKm: number;
  /** Without a break; 0 for a non-runner. */
  longestRunMin: number;
  /** The kilometres and longest run are the athlete's own, not their level's. */
  volumeKnown: boolean;
}

export function runningOf(trainee: Trainee): Running {
  const { speed, volume } = trainee.ability;
  const { weeklyKm, longestRunMin } = volume ?? USUAL_RUNNING[trainee.level];
  return {
    fiveKmSec: speed?.fiveKmSec ?? usualFiveKmSec(trainee),
    source: speed?.source ?? 'level',
    weeklyKm,
    longestRunMin,
    volumeKnown: volume !== undefined,
  };
}

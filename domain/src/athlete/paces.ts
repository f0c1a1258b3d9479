import { type PaceZone } from '../model/vocabulary';
import { runningOf } from './running';
import { type Trainee } from './trainee';
import { type PaceZones, paceZones } from './zones';

export { type PaceZones, paceZones } from './zones';

/** Below this the easy zone is close to a walk, and paces stop being a useful guide. */
const RUN_WALK_BELOW_VDOT = 30;

// Fitting a plan asks for one athlete's zones thousands of times.
let latest: { fiveKmSec: number; zones: PaceZones } | undefined;

export function zonesOf(trainee: Trainee): PaceZones {
  const { fiveKmSec } = runningOf(trainee);
  if (latest?.fiveKmSec !== fiveKmSec) latest = { fiveKmSec, zones: paceZones(fiveKmSec) };
  return latest.zones;
}

export function needsRunWalk(trainee: Trainee): boolean {
  return zonesOf(trainee).vdot < RUN_WALK_BELOW_VDOT;
}

/** Whether to run by feel, with the pace only as a guide. */
export function effortLeads(trainee: Trainee): boolean {
  return runningOf(trainee).source === 'level' || needsRunWalk(trainee);
}

/** How each zone feels, out of 10. */
export const ZONE_RPE: Record<PaceZone, number> = { easy: 4, race: 6, threshold: 7, interval: 8 };

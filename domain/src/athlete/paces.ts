import { type Level, type PaceZone, type Sex } from '../model/vocabulary';
import { type Trainee } from './trainee';

// The oxygen cost of running and the share of it that can be held are from Daniels and Gilbert.
const COST = { rest: -4.6, linear: 0.182258, square: 0.000104 };
const ZONE_SHARE = { easySlowest: 0.63, easyFastest: 0.735, threshold: 0.88, interval: 0.974 };

/** The race is commonly run 30 to 60 s/km slower than a 5 km. */
const RACE_SLOWER_SEC_PER_KM = 45;

/** Below this the easy zone is close to a walk, and paces stop being a useful guide. */
const RUN_WALK_BELOW_VDOT = 30;

/** Chosen so that race pace comes near that of slow, middle and fast Open finishers. */
const FIVE_KM_SEC_BY_LEVEL: Record<Sex, Record<Level, number>> = {
  women: { beginner: 33 * 60, intermediate: 26 * 60, advanced: 22.5 * 60 },
  men: { beginner: 29 * 60, intermediate: 23.5 * 60, advanced: 20 * 60 },
};

/** Seconds a kilometre. `easy` is the middle of its range. */
export interface PaceZones extends Record<PaceZone, number> {
  vdot: number;
  fiveKm: number;
  easyFastest: number;
  easySlowest: number;
}

function vdotOf(fiveKmSec: number): number {
  const minutes = fiveKmSec / 60;
  const metresPerMin = 5000 / minutes;
  const cost = COST.rest + COST.linear * metresPerMin + COST.square * metresPerMin ** 2;
  const share =
    0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes);
  return cost / share;
}

function secPerKmAtCost(cost: number): number {
  const root = Math.sqrt(COST.linear ** 2 + 4 * COST.square * (cost - COST.rest));
  return Math.round(60_000 / ((root - COST.linear) / (2 * COST.square)));
}

export function paceZones(fiveKmSec: number): PaceZones {
  const vdot = vdotOf(fiveKmSec);
  const easyFastest = secPerKmAtCost(ZONE_SHARE.easyFastest * vdot);
  const easySlowest = secPerKmAtCost(ZONE_SHARE.easySlowest * vdot);
  return {
    vdot,
    fiveKm: Math.round(fiveKmSec / 5),
    easyFastest,
    easySlowest,
    easy: Math.round((easyFastest + easySlowest) / 2),
    threshold: secPerKmAtCost(ZONE_SHARE.threshold * vdot),
    interval: secPerKmAtCost(ZONE_SHARE.interval * vdot),
    race: Math.round(fiveKmSec / 5 + RACE_SLOWER_SEC_PER_KM),
  };
}

// Fitting a plan asks for one athlete's zones thousands of times.
let latest: { fiveKmSec: number; zones: PaceZones } | undefined;

/** From the athlete's 5 km time, or from their level without one. */
export function zonesOf(trainee: Trainee): PaceZones {
  const fiveKmSec = trainee.fiveKmSec ?? FIVE_KM_SEC_BY_LEVEL[trainee.sex][trainee.level];
  if (latest?.fiveKmSec !== fiveKmSec) latest = { fiveKmSec, zones: paceZones(fiveKmSec) };
  return latest.zones;
}

export function needsRunWalk(trainee: Trainee): boolean {
  return zonesOf(trainee).vdot < RUN_WALK_BELOW_VDOT;
}

/** Whether to run by feel, with the pace only as a guide. */
export function effortLeads(trainee: Trainee): boolean {
  return trainee.fiveKmSec === undefined || needsRunWalk(trainee);
}

/** How each zone feels, out of 10. */
export const ZONE_RPE: Record<PaceZone, number> = { easy: 4, race: 6, threshold: 7, interval: 8 };

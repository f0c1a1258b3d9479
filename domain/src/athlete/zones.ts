import { clamp } from '../model/arithmetic';
import { type PaceZone } from '../model/vocabulary';

// The oxygen cost of running and the share of it that can be held are from Daniels and Gilbert.
const COST = { rest: -4.6, linear: 0.182258, square: 0.000104 };
const ZONE_SHARE = { easySlowest: 0.63, easyFastest: 0.735, threshold: 0.88, interval: 0.974 };

/** The race is commonly run 30 to 60 s/km slower than a 5 km, and quick runners lose the least. */
const RACE_SLOWER = { share: 0.15, leastSec: 30, mostSec: 50 };

const slowerSec = (fiveKmPace: number): number =>
  clamp(fiveKmPace * RACE_SLOWER.share, RACE_SLOWER.leastSec, RACE_SLOWER.mostSec);

/** The 5 km time of someone who runs the race's laps in this time. */
export function fiveKmSecOfLap(lapSec: number): number {
  return 5 * (lapSec - slowerSec(lapSec / (1 + RACE_SLOWER.share)));
}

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
    race: Math.round(fiveKmSec / 5 + slowerSec(fiveKmSec / 5)),
  };
}

import { median, sumOf } from '../../model/arithmetic';
import { type Lap, totalOf } from '../outing';

export interface TrackPoint {
  ms: number;
  /** From the start, by the watch's own measure. */
  distanceM?: number;
  latitude?: number;
  longitude?: number;
  altitudeM?: number;
  heartRate?: number;
}

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Points lie so close together that the earth between them is flat. */
function metresBetween(from: TrackPoint, to: TrackPoint): number {
  if (from.distanceM !== undefined && to.distanceM !== undefined)
    return Math.max(0, to.distanceM - from.distanceM);
  const [{ latitude: fromLat = NaN, longitude: fromLon = NaN }, { latitude = NaN }] = [from, to];
  const eastDegrees = (((to.longitude ?? NaN) - fromLon + 540) % 360) - 180;
  const east = radians(eastDegrees) * Math.cos(radians(latitude));
  return EARTH_RADIUS_M * Math.hypot(east, radians(latitude - fromLat)) || 0;
}

const speedOf = ({ distanceM, sec }: Lap): number => distanceM / sec;

/** A watch that saves battery still records a point this often. */
const LONGEST_GAP = { sec: 30, timesUsual: 5 };

/** Over a long gap, a speed like the usual one is a lost signal. Any other is a stopped watch. */
const MOVING_SHARE = { least: 0.4, most: 2 };

function withoutPauses(legs: readonly Lap[]): Lap[] {
  if (legs.length === 0) return [];
  const usualGapSec = median(legs.map(({ sec }) => sec));
  const longestSec = Math.max(LONGEST_GAP.sec, LONGEST_GAP.timesUsual * usualGapSec);
  const usualSpeed = median(legs.map(speedOf));
  return legs.filter((leg) => {
    const share = speedOf(leg) / usualSpeed;
    const keptMoving = share >= MOVING_SHARE.least && share <= MOVING_SHARE.most;
    return leg.sec <= longestSec || keptMoving;
  });
}

/** Some apps slip in heart-rate points whose times run behind, so a leg always goes forward. */
function legsOf(points: readonly TrackPoint[]): Lap[] {
  const legs: Lap[] = [];
  let from = points[0];
  for (const to of points) {
    if (!from || to.ms <= from.ms) continue;
    legs.push({ sec: (to.ms - from.ms) / 1000, distanceM: metresBetween(from, to) });
    from = to;
  }
  return legs;
}

/** For a file without totals. The watch was stopped between one segment and the next. */
export function trackTotal(segments: readonly (readonly TrackPoint[])[]): Lap {
  return totalOf(withoutPauses(segments.flatMap(legsOf)));
}

/** A strap that is not worn gives 0. */
export function meanHeartRate(points: readonly TrackPoint[]): number | undefined {
  const beats = points.flatMap(({ heartRate }) => heartRate || []);
  return beats.length > 0 ? sumOf(beats) / beats.length : undefined;
}

/** Heights are noisy, and wild before the first good fix. */
const WILD_SHARE = 0.05;

export function heightRangeM(points: readonly TrackPoint[]): number {
  const heights = points.flatMap(({ altitudeM }) => altitudeM ?? []).sort((a, b) => a - b);
  const wildCount = Math.floor(heights.length * WILD_SHARE);
  return (heights.at(-1 - wildCount) ?? 0) - (heights[wildCount] ?? 0);
}

import { Refusal } from '../../model/origin';
import type { Outing } from '../outing';
import { REFUSALS } from './refusals';
import { isIndoors, sportNamed } from './sports';
import { heightRangeM, meanHeartRate, type TrackPoint, trackTotal } from './track';
import { instantAt, nodesAt, numberAt, textAt, type XmlNode } from './xml';

type TimedPoint = TrackPoint & { offsetMs?: number };

function pointOf(node: XmlNode): TimedPoint[] {
  const instant = instantAt(node, 'time');
  if (!instant) return [];
  const [latitude, longitude] = [numberAt(node, 'lat'), numberAt(node, 'lon')];
  const heartRate =
    numberAt(node, 'extensions', 'TrackPointExtension', 'hr') ?? numberAt(node, 'extensions', 'hr');
  // Some apps write 0, 0 until they have a fix.
  const place = (latitude || longitude) && { latitude, longitude };
  return [{ ...instant, ...(place || {}), altitudeM: numberAt(node, 'ele'), heartRate }];
}

function outingOf(track: XmlNode): Outing[] {
  const segments = nodesAt(track, 'trkseg').map((one) => nodesAt(one, 'trkpt').flatMap(pointOf));
  const points = segments.flat();
  if (!points[0]) return [];
  const { sec: activeSec, distanceM } = trackTotal(segments);
  const type = textAt(track, 'type') ?? '';
  return [
    {
      startMs: points[0].ms,
      offsetMs: points[0].offsetMs,
      sport: sportNamed(type),
      indoors: isIndoors(type),
      title: textAt(track, 'name'),
      activeSec,
      distanceM,
      climbM: heightRangeM(points),
      averageHeartRate: meanHeartRate(points),
      laps: [],
    },
  ];
}

/** GPX has no totals and no laps, so both figures come from its points. */
export function readGpx(root: XmlNode): Outing[] {
  const outings = nodesAt(root, 'trk').flatMap(outingOf);
  if (outings.length === 0) throw new Refusal(REFUSALS.route);
  return outings;
}

import { sumOf } from '../../model/arithmetic';
import { Refusal } from '../../model/origin';
import { type Lap, type Outing, totalOf } from '../outing';
import { REFUSALS } from './refusals';
import { sportNamed } from './sports';
import { heightRangeM, meanHeartRate, type TrackPoint, trackTotal } from './track';
import { instantAt, nodesAt, numberAt, textAt, type XmlNode } from './xml';

function pointOf(node: XmlNode): TrackPoint[] {
  const instant = instantAt(node, 'Time');
  if (!instant) return [];
  return [
    {
      ms: instant.ms,
      distanceM: numberAt(node, 'DistanceMeters'),
      latitude: numberAt(node, 'Position', 'LatitudeDegrees'),
      longitude: numberAt(node, 'Position', 'LongitudeDegrees'),
      altitudeM: numberAt(node, 'AltitudeMeters'),
      heartRate: numberAt(node, 'HeartRateBpm', 'Value'),
    },
  ];
}

interface TcxLap extends Lap {
  points: TrackPoint[];
  heartRate?: number;
}

function lapOf(node: XmlNode): TcxLap {
  const segments = nodesAt(node, 'Track').map((one) => nodesAt(one, 'Trackpoint').flatMap(pointOf));
  const [track, points] = [trackTotal(segments), segments.flat()];
  return {
    sec: numberAt(node, 'TotalTimeSeconds') ?? track.sec,
    distanceM: numberAt(node, 'DistanceMeters') ?? track.distanceM,
    heartRate: numberAt(node, 'AverageHeartRateBpm', 'Value') || meanHeartRate(points),
    points,
  };
}

function heartRateOver(laps: readonly TcxLap[]): number | undefined {
  const worn = laps.filter(({ heartRate }) => heartRate);
  return (
    sumOf(worn.map(({ heartRate = 0, sec }) => heartRate * sec)) / totalOf(worn).sec || undefined
  );
}

function outingOf(activity: XmlNode): Outing {
  const nodes = nodesAt(activity, 'Lap');
  const laps = nodes.map(lapOf);
  const points = laps.flatMap((lap) => lap.points);
  const { sec: activeSec, distanceM } = totalOf(laps);
  // Some sites round the activity's own `Id` to the minute.
  const start = (nodes[0] && instantAt(nodes[0], 'StartTime')) ?? instantAt(activity, 'Id');
  return {
    startMs: start?.ms,
    offsetMs: start?.offsetMs,
    sport: sportNamed(textAt(activity, 'Sport') ?? ''),
    activeSec,
    distanceM,
    climbM: heightRangeM(points),
    averageHeartRate: heartRateOver(laps),
    laps: laps.map(({ sec, distanceM: lapM }) => ({ sec, distanceM: lapM })),
  };
}

export function readTcx(root: XmlNode): Outing[] {
  const activities = [
    ...nodesAt(root, 'Activities', 'Activity'),
    ...nodesAt(root, 'Activities', 'MultiSportSession', 'FirstSport', 'Activity'),
    ...nodesAt(root, 'Activities', 'MultiSportSession', 'NextSport', 'Activity'),
  ];
  if (activities.length === 0 && root.Courses) throw new Refusal(REFUSALS.route);
  if (activities.length === 0 && root.Workouts) throw new Refusal(REFUSALS.workout);
  return activities.map(outingOf);
}

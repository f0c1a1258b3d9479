import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

const SPORTS = { running: 1, cycling: 2, transition: 3, swimming: 5, walking: 11, rowing: 15 };
export const [TREADMILL, TRAIL] = [1, 3];
const METRES_A_DEGREE = 111_195;

export const lapsOf = (count: number, sec: number, distanceM = 1000) =>
  Array.from({ length: count }, () => ({ sec, distanceM }));

const sum = (laps, key) => laps.reduce((total, lap) => total + lap[key], 0);

/** Five kilometres at 4:40, due north. A lap's `pauseSec` is a stopped watch after it. */
export function aRecording(fields = {}) {
  const { start = '2027-01-09T07:30:00Z', laps = lapsOf(5, 280), everySec = 10 } = fields;
  let [ms, metres] = [Date.parse(start), 0];
  const timed = laps.map((lap) => {
    const steps = Math.ceil(lap.sec / everySec);
    const points = Array.from({ length: steps + 1 }, (_, step) => ({
      ms: ms + Math.round((lap.sec * step) / steps) * 1000,
      metres: metres + (lap.distanceM * step) / steps,
    }));
    ms += (lap.sec + (lap.pauseSec ?? 0)) * 1000;
    metres += lap.distanceM;
    return { ...lap, points };
  });
  return {
    ...{ sport: 'running', heartRate: 150, climbM: 0, startMs: Date.parse(start), endMs: ms },
    ...{ activeSec: sum(laps, 'sec'), distanceM: metres, ...fields, laps: timed },
  };
}

const field = (baseType, size) => (number, value) => ({
  ...{ number, size, baseType },
  value: Math.round(value),
});
const [choice, uint8] = [field(FitBaseType.Enum, 1), field(FitBaseType.Uint8, 1)];
const [uint16, uint32] = [field(FitBaseType.Uint16, 2), field(FitBaseType.Uint32, 4)];
const sint32 = field(FitBaseType.Sint32, 4);
const time = (number, ms) => uint32(number, FitEncoder.toFitTimestamp(new Date(ms)));
const latitudeOf = (metres) => 51 + metres / METRES_A_DEGREE;

export const fitOfType = (type: number) => new FitEncoder().writeMessage(0, [choice(0, type)]);

export function fitOf(...recordings) {
  const file = fitOfType(4);
  for (const one of recordings) {
    for (const { sec, distanceM, points } of one.laps) {
      for (const { ms, metres } of points)
        file.writeMessage(20, [
          ...[time(253, ms), uint32(5, metres * 100), uint8(3, one.heartRate)],
          ...(one.subSport === TREADMILL ? [] : [sint32(0, (latitudeOf(metres) / 180) * 2 ** 31)]),
        ]);
      if (!one.withoutLaps)
        file.writeMessage(19, [
          time(2, points[0].ms),
          ...[uint32(8, sec * 1000), uint32(9, distanceM * 100)],
        ]);
    }
    file.writeMessage(18, [
      ...[time(2, one.startMs), choice(5, SPORTS[one.sport]), choice(6, one.subSport ?? 0)],
      ...[uint32(7, one.endMs - one.startMs), uint32(8, one.activeSec * 1000)],
      ...[uint32(9, one.distanceM * 100), uint8(16, one.heartRate), uint16(22, one.climbM)],
    ]);
  }
  const { endMs, offsetHours = 0 } = recordings.at(-1);
  return file
    .writeMessage(34, [time(253, endMs), time(5, endMs + offsetHours * 3_600_000)])
    .close();
}

const iso = (ms) => new Date(ms).toISOString();
const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export function tcxOf({ laps, heartRate, startMs, sport }) {
  const point = ({ ms, metres }) =>
    `<Trackpoint><Time>${iso(ms)}</Time><Position><LatitudeDegrees>${latitudeOf(metres)}</LatitudeDegrees><LongitudeDegrees>-0.1</LongitudeDegrees></Position><DistanceMeters>${metres}</DistanceMeters><HeartRateBpm><Value>${heartRate}</Value></HeartRateBpm></Trackpoint>\n`;
  const lap = ({ sec, distanceM, points }) =>
    `<Lap StartTime="${iso(points[0].ms)}"><TotalTimeSeconds>${sec}</TotalTimeSeconds><DistanceMeters>${distanceM}</DistanceMeters><Track>\n${points.map(point).join('')}</Track></Lap>\n`;
  return `${DECLARATION}<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"><Activities><Activity Sport="${sport}"><Id>${iso(startMs)}</Id>\n${laps.map(lap).join('')}</Activity></Activities></TrainingCenterDatabase>\n`;
}

export function gpxOf({ laps, heartRate, sport, title = '', climbM, distanceM }) {
  const point = ({ ms, metres }) =>
    `<trkpt lat="${latitudeOf(metres)}" lon="-0.1"><ele>${(climbM * metres) / distanceM}</ele><time>${iso(ms)}</time><extensions><ns3:TrackPointExtension><ns3:hr>${heartRate}</ns3:hr></ns3:TrackPointExtension></extensions></trkpt>\n`;
  const points = laps.flatMap((lap) => lap.points.map(point)).join('');
  return `${DECLARATION}<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"><trk><name>${title}</name><type>${sport}</type><trkseg>\n${points}</trkseg></trk></gpx>\n`;
}

import FitParser, { type ParsedFit } from 'fit-file-parser';
import { Refusal } from '../../model/origin';
import type { Outing } from '../outing';
import { REFUSALS } from './refusals';
import { isIndoors, sportNamed } from './sports';
import { meanHeartRate, type TrackPoint, trackTotal } from './track';

type Session = Partial<NonNullable<ParsedFit['sessions']>[number]>;

export const isFit = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

const msOf = (instant: unknown): number | undefined =>
  instant instanceof Date ? instant.getTime() : undefined;

async function parsed(bytes: Uint8Array): Promise<ParsedFit[]> {
  try {
    return await new FitParser({ force: false }).parseFilesAsync(new Uint8Array(bytes).buffer);
  } catch (error) {
    const isShort = /exceeds input|missing|small/i.test(String(error));
    throw new Refusal(isShort ? REFUSALS.cutOff : REFUSALS.damaged);
  }
}

function offsetMsOf({ activity }: Partial<ParsedFit>): number | undefined {
  const [localMs, utcMs] = [msOf(activity?.local_timestamp), msOf(activity?.timestamp)];
  return localMs === undefined || utcMs === undefined ? undefined : localMs - utcMs;
}

function pointsOf({ records = [] }: ParsedFit): TrackPoint[] {
  return records.flatMap(({ timestamp, distance: distanceM, heart_rate: heartRate }) => {
    const ms = msOf(timestamp);
    return ms === undefined ? [] : { ms, distanceM, heartRate };
  });
}

/** A session owns the laps and records from its start to the next one's. */
function outingOf(file: ParsedFit, session: Session, span: [number, number]): Outing {
  const isOwn = (ms = span[0]): boolean => ms >= span[0] && ms < span[1];
  const points = pointsOf(file).filter(({ ms }) => isOwn(ms));
  const track = trackTotal([points]);
  const words = `${session.sport ?? ''} ${session.sub_sport ?? ''}`;
  return {
    startMs: msOf(session.start_time) ?? points[0]?.ms,
    offsetMs: offsetMsOf(file),
    sport: session.sport === undefined ? undefined : (sportNamed(words) ?? 'other'),
    indoors: isIndoors(words),
    activeSec: session.total_timer_time || session.total_elapsed_time || track.sec,
    distanceM: session.total_distance ?? track.distanceM,
    climbM: Math.max(session.total_ascent ?? 0, session.total_descent ?? 0),
    averageHeartRate: session.avg_heart_rate || meanHeartRate(points),
    laps: (file.laps ?? [])
      .filter((lap) => isOwn(msOf(lap.start_time)))
      .map((lap) => ({
        sec: lap.total_timer_time ?? lap.total_elapsed_time ?? 0,
        distanceM: lap.total_distance ?? 0,
      })),
  };
}

function outingsOf(file: ParsedFit): Outing[] {
  // A watch whose battery died leaves its records without a session.
  const sessions: Session[] = file.sessions?.length ? file.sessions : [{}];
  const startMsAt = (index: number): number | undefined => msOf(sessions[index]?.start_time);
  return sessions.flatMap((session, index) => {
    if (session.sport === 'transition') return [];
    const fromMs = (index > 0 && startMsAt(index)) || -Infinity;
    return outingOf(file, session, [fromMs, startMsAt(index + 1) ?? Infinity]);
  });
}

const typeOf = (file: ParsedFit | undefined): string =>
  String(file?.file_ids?.[0]?.type ?? 'activity');

function refusalOf(type: string): string {
  if (type === 'course') return REFUSALS.route;
  if (type === 'workout') return REFUSALS.workout;
  return `It is a watch’s ${type.split('_')[0]} file, not a recorded activity.`;
}

/** Some watches chain several files into one. */
export async function readFit(bytes: Uint8Array): Promise<Outing[]> {
  const files = await parsed(bytes);
  const activities = files.filter((file) => typeOf(file) === 'activity');
  if (activities.length === 0) throw new Refusal(refusalOf(typeOf(files[0])));
  return activities.flatMap(outingsOf);
}

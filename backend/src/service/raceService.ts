import {
  type AthleteDetail,
  type StartlistPage,
  type StartlistSort,
} from '@hyrox/domain/model/api';
import { type RaceEvent } from '@hyrox/domain/model/race';
import {
  countStartlist,
  findAthlete,
  findEvent,
  listAthleteResults,
  listUpcomingEvents,
  readStartlist,
} from '../repository/raceRepository';
import { type Context } from './context';
import { found } from './failure';

/** A season has about a hundred events, and the keenest athletes race a few dozen. */
const MAX_LISTED = 500;
const STARTLIST_PAGE_SIZE = 200;

export function upcomingEvents({ db }: Context): Promise<RaceEvent[]> {
  return listUpcomingEvents(db, MAX_LISTED);
}

export async function getEvent({ db }: Context, id: string): Promise<RaceEvent> {
  return found(await findEvent(db, id), 'event');
}

export async function getStartlist(
  context: Context,
  query: { eventId: string; sort: StartlistSort; offset: number },
): Promise<StartlistPage> {
  const [entries, total] = await Promise.all([
    readStartlist(context.db, { ...query, limit: STARTLIST_PAGE_SIZE }),
    countStartlist(context.db, query.eventId),
  ]);
  if (total === 0) await getEvent(context, query.eventId);
  const next = query.offset + STARTLIST_PAGE_SIZE;
  return { entries, total, nextOffset: next < total ? next : null };
}

export async function getAthlete({ db }: Context, id: string): Promise<AthleteDetail> {
  const athlete = found(await findAthlete(db, id), 'athlete');
  return { athlete, results: await listAthleteResults(db, [id], MAX_LISTED) };
}

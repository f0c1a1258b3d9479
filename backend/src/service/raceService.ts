import {
  type AthleteDetail,
  type ResultsPage,
  type StartlistPage,
  type StartlistSort,
} from '@hyrox/domain/model/api';
import { type RaceEvent } from '@hyrox/domain/model/race';
import {
  countEventResults,
  countStartlist,
  findAthlete,
  findEvent,
  listAthleteResults,
  listUpcomingEvents,
  readEventResults,
  readStartlist,
} from '../repository/raceRepository';
import { type Context } from './context';
import { found } from './failure';

/** A season has about a hundred events, and the keenest athletes race a few dozen. */
const MAX_LISTED = 500;
const PAGE_SIZE = 200;

export function upcomingEvents({ db }: Context): Promise<RaceEvent[]> {
  return listUpcomingEvents(db, MAX_LISTED);
}

export async function getEvent({ db }: Context, id: string): Promise<RaceEvent> {
  return found(await findEvent(db, id), 'event');
}

async function pageOf<Entry>(
  context: Context,
  { eventId, offset }: { eventId: string; offset: number },
  reading: [Promise<Entry[]>, Promise<number>],
): Promise<Omit<StartlistPage, 'entries'> & { entries: Entry[] }> {
  const [entries, total] = await Promise.all(reading);
  if (total === 0) await getEvent(context, eventId);
  const next = offset + PAGE_SIZE;
  return { entries, total, nextOffset: next < total ? next : null };
}

export function getStartlist(
  context: Context,
  query: { eventId: string; sort: StartlistSort; offset: number },
): Promise<StartlistPage> {
  return pageOf(context, query, [
    readStartlist(context.db, { ...query, limit: PAGE_SIZE }),
    countStartlist(context.db, query.eventId),
  ]);
}

export function getEventResults(
  context: Context,
  query: { eventId: string; category: string; offset: number },
): Promise<ResultsPage> {
  return pageOf(context, query, [
    readEventResults(context.db, { ...query, limit: PAGE_SIZE }),
    countEventResults(context.db, query.eventId, query.category),
  ]);
}

export async function getAthlete({ db }: Context, id: string): Promise<AthleteDetail> {
  const athlete = found(await findAthlete(db, id), 'athlete');
  return { athlete, results: await listAthleteResults(db, [id], MAX_LISTED) };
}

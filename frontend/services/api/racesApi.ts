import {
  type AthleteDetail,
  type ResultsPage,
  type SearchAnswer,
  type StartlistPage,
  type StartlistSort,
} from '@hyrox/domain/model/api';
import { type RaceEvent } from '@hyrox/domain/model/race';
import { isMissing } from './apiError';
import { call } from './client';

/** Upcoming events, soonest first. */
export async function fetchEvents(): Promise<RaceEvent[]> {
  return (await call<{ events: RaceEvent[] }>({ url: '/events' })).events;
}

export async function fetchEvent(id: string): Promise<RaceEvent> {
  return (await call<{ event: RaceEvent }>({ url: `/events/${encodeURIComponent(id)}` })).event;
}

/** Null for a removed event, so that the cache keeps that answer as it keeps any other. */
export function fetchListing(id: string): Promise<RaceEvent | null> {
  return fetchEvent(id).catch((error: unknown) =>
    isMissing(error) ? null : Promise.reject(error),
  );
}

export function fetchStartlist(
  eventId: string,
  sort: StartlistSort,
  offset = 0,
): Promise<StartlistPage> {
  const url = `/events/${encodeURIComponent(eventId)}/startlist`;
  return call({ url, params: { sort, offset } });
}

export function fetchResults(eventId: string, category: string, offset = 0): Promise<ResultsPage> {
  const url = `/events/${encodeURIComponent(eventId)}/results`;
  return call({ url, params: { category, offset } });
}

export function fetchAthlete(id: string): Promise<AthleteDetail> {
  return call({ url: `/athletes/${encodeURIComponent(id)}` });
}

export function searchRaces(q: string): Promise<SearchAnswer> {
  return call({ url: '/search', params: { q } });
}

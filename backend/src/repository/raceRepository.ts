import { type StartlistSort } from '@hyrox/domain/model/api';
import {
  type Athlete,
  type RaceEvent,
  type RaceResult,
  type StartlistEntry,
} from '@hyrox/domain/model/race';
import { desc, eq, gte, type SQL, sql } from 'drizzle-orm';
import { type PgColumn } from 'drizzle-orm/pg-core';
import { type Db } from './connection/connection';
import { oncePerDb } from './prepared';
import { athletes, raceEvents, raceResults, startlistEntries } from './tables';

export const eventColumns = {
  id: raceEvents.id,
  name: raceEvents.name,
  city: raceEvents.city,
  date: raceEvents.date,
  categories: raceEvents.categories,
  sample: raceEvents.sample,
};

export const athleteColumns = {
  id: athletes.id,
  name: athletes.name,
  country: athletes.country,
  pbSec: athletes.pbSec,
  sample: athletes.sample,
};

/** A race stays upcoming until its day has ended in the last time zone. */
export const FIRST_UPCOMING_DAY = sql`(now() at time zone 'utc' - interval '12 hours')::date`;

export function listUpcomingEvents(db: Db, limit: number): Promise<RaceEvent[]> {
  return db
    .select(eventColumns)
    .from(raceEvents)
    .where(gte(raceEvents.date, FIRST_UPCOMING_DAY))
    .orderBy(raceEvents.date, raceEvents.name)
    .limit(limit);
}

export async function findEvent(db: Db, id: string): Promise<RaceEvent | undefined> {
  const [event] = await db.select(eventColumns).from(raceEvents).where(eq(raceEvents.id, id));
  return event;
}

export async function findAthlete(db: Db, id: string): Promise<Athlete | undefined> {
  const [athlete] = await db.select(athleteColumns).from(athletes).where(eq(athletes.id, id));
  return athlete;
}

/** Ascending order puts a missing personal best last. */
const STARTLIST_ORDER = {
  pb: ['pbOrder', 'nameOrder'],
  name: ['nameOrder'],
  wave: ['waveOrder', 'nameOrder'],
} as const;

export function countStartlist(db: Db, eventId: string): Promise<number> {
  return db.$count(startlistEntries, eq(startlistEntries.eventId, eventId));
}

export function readStartlist(
  db: Db,
  page: { eventId: string; sort: StartlistSort; offset: number; limit: number },
): Promise<StartlistEntry[]> {
  const keys = [...STARTLIST_ORDER[page.sort], 'athleteId', 'category'] as const;
  // The page is cut before the join, so that no skipped entry is looked up among the athletes.
  const entries = db
    .select()
    .from(startlistEntries)
    .where(eq(startlistEntries.eventId, page.eventId))
    .orderBy(...keys.map((key) => startlistEntries[key]))
    .offset(page.offset)
    .limit(page.limit)
    .as('entries');
  const { eventId, athleteId, category, wave } = entries;
  const { name, country, pbSec } = athletes;
  return db
    .select({ eventId, athleteId, category, wave, name, country, pbSec })
    .from(entries)
    .innerJoin(athletes, eq(athletes.id, athleteId))
    .orderBy(...keys.map((key) => entries[key]));
}

type Lookup<Row> = (db: Db, ids: string[], limit: number) => Promise<Row[]>;
const IDS = sql`${sql.placeholder('ids')}::text[]`;

function resultsQuery(condition: SQL, order: (SQL | PgColumn)[]): Lookup<RaceResult> {
  const { eventId, athleteId, category, totalSec, rank, splits } = raceResults;
  const query = oncePerDb((db) =>
    db
      .select({
        eventId,
        eventName: raceEvents.name,
        eventDate: raceEvents.date,
        athleteId,
        athleteName: athletes.name,
        category,
        totalSec,
        rank,
        splits,
        sample: sql<boolean>`${raceEvents.sample} or ${athletes.sample}`,
      })
      .from(raceResults)
      .innerJoin(raceEvents, eq(raceEvents.id, eventId))
      .innerJoin(athletes, eq(athletes.id, athleteId))
      .where(condition)
      .orderBy(...order, category)
      .limit(sql.placeholder('limit'))
      .prepare(''),
  );
  return (db, ids, limit) => query(db).execute({ ids, limit });
}

/** In the order of the athletes' ids, and newest first for each. */
export const listAthleteResults = resultsQuery(sql`${raceResults.athleteId} = any(${IDS})`, [
  sql`array_position(${IDS}, ${raceResults.athleteId})`,
  desc(raceEvents.date),
]);

/** The first three of each category of these events, newest event first. */
export const listPodiums = resultsQuery(
  sql`${raceResults.eventId} = any(${IDS}) and ${raceResults.rank} <= 3`,
  [desc(raceEvents.date), raceResults.eventId, raceResults.rank],
);

import { type StartlistSort } from '@hyrox/domain/model/api';
import {
  type Athlete,
  type RaceEvent,
  type RaceResult,
  type StartlistEntry,
} from '@hyrox/domain/model/race';
import { and, desc, eq, gte, type SQL, sql } from 'drizzle-orm';
import { type PgColumn } from 'drizzle-orm/pg-core';
import { type Db } from './connection/connection';
import { oncePerDb, preparedSql } from './prepared';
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

const given = sql.placeholder;

const upcomingQuery = oncePerDb((db) =>
  db
    .select(eventColumns)
    .from(raceEvents)
    .where(gte(raceEvents.date, FIRST_UPCOMING_DAY))
    .orderBy(raceEvents.date, raceEvents.name)
    .limit(given('limit'))
    .prepare('upcoming_events'),
);

export function listUpcomingEvents(db: Db, limit: number): Promise<RaceEvent[]> {
  return upcomingQuery(db).execute({ limit });
}

export async function findEvent(db: Db, id: string): Promise<RaceEvent | undefined> {
  const [event] = await db.select(eventColumns).from(raceEvents).where(eq(raceEvents.id, id));
  return event;
}

const athleteQuery = oncePerDb((db) =>
  db
    .select(athleteColumns)
    .from(athletes)
    .where(eq(athletes.id, given('id')))
    .prepare('find_athlete'),
);

export async function findAthlete(db: Db, id: string): Promise<Athlete | undefined> {
  const [athlete] = await athleteQuery(db).execute({ id });
  return athlete;
}

export function countStartlist(db: Db, eventId: string): Promise<number> {
  return db.$count(startlistEntries, eq(startlistEntries.eventId, eventId));
}

type PageReader = ReturnType<typeof preparedSql<StartlistEntry>>;

function startlistQuery(sort: StartlistSort, columns: string): PageReader {
  const order = sql.raw(`${columns}, athlete_id, category`);
  // The page is cut before the join, so that no skipped entry is looked up among the athletes.
  return preparedSql(
    `startlist_by_${sort}`,
    sql`select event_id as "eventId", athlete_id as "athleteId", category, wave, name, country, pb_sec as "pbSec"
      from (
        select * from startlist_entries where event_id = ${given('eventId')}
        order by ${order} offset ${given('offset')} limit ${given('limit')}
      ) entries, lateral (select name, country, pb_sec from athletes where id = athlete_id offset 0) athlete
      order by ${order}`,
  );
}

/** Ascending order puts a missing personal best last. */
const STARTLIST_QUERIES: Record<StartlistSort, PageReader> = {
  pb: startlistQuery('pb', 'pb_order, name_order'),
  name: startlistQuery('name', 'name_order'),
  wave: startlistQuery('wave', 'wave_order, name_order'),
};

export function readStartlist(
  db: Db,
  page: { eventId: string; sort: StartlistSort; offset: number; limit: number },
): Promise<StartlistEntry[]> {
  return STARTLIST_QUERIES[page.sort](db, page);
}

type Lookup<Row> = (db: Db, ids: string[], limit: number) => Promise<Row[]>;
export const IDS = sql`${given('ids')}::text[]`;

type ResultReader = (db: Db, values: Record<string, unknown>) => Promise<RaceResult[]>;

function resultsQuery(name: string, condition: SQL, order: (SQL | PgColumn)[]): ResultReader {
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
      .limit(given('limit'))
      .prepare(name),
  );
  return (db, values) => query(db).execute(values);
}

function byIds(read: ResultReader): Lookup<RaceResult> {
  return (db, ids, limit) => read(db, { ids, limit });
}

const IN_CATEGORY = sql`event_id = ${given('eventId')} and category = ${given('category')}`;

/** The page is cut before the join, as a startlist's is. */
export const readEventResults = resultsQuery(
  'event_results',
  sql`${IN_CATEGORY} and athlete_id = any (array(
    select athlete_id from race_results where ${IN_CATEGORY}
    order by rank, athlete_id offset ${given('offset')} limit ${given('limit')}))`,
  [raceResults.rank, raceResults.athleteId],
);

export function countEventResults(db: Db, eventId: string, category: string): Promise<number> {
  const inCategory = and(eq(raceResults.eventId, eventId), eq(raceResults.category, category));
  return db.$count(raceResults, inCategory);
}

/** In the order of the athletes' ids, and newest first for each. */
export const listAthleteResults = byIds(
  resultsQuery('athlete_results', sql`${raceResults.athleteId} = any(${IDS})`, [
    sql`array_position(${IDS}, ${raceResults.athleteId})`,
    desc(raceEvents.date),
  ]),
);

/** The first three of each category of these events, newest event first. */
export const listPodiums = byIds(
  resultsQuery('podiums', sql`${raceResults.eventId} = any(${IDS}) and ${raceResults.rank} <= 3`, [
    desc(raceEvents.date),
    raceResults.eventId,
    raceResults.rank,
  ]),
);

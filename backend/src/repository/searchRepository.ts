import { type Athlete, type RaceEvent } from '@hyrox/domain/model/race';
import { and, inArray, like, lt, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { type PgColumn } from 'drizzle-orm/pg-core';
import { type Db } from './connection/connection';
import { athleteColumns, eventColumns, FIRST_UPCOMING_DAY } from './raceRepository';
import { athletes, raceEvents, raceResults, startlistEntries } from './tables';

export type WordMatch = 'whole' | 'start' | 'inside';

function plain(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

function containsAll(column: PgColumn, words: string[]): SQL | undefined {
  return and(...words.map((word) => like(column, `%${plain(word)}%`)));
}

/** The expression of the index `athletes_by_word`. */
const NAME_WORDS = sql`array_to_tsvector(array_remove(string_to_array(${athletes.searchName}, ' '), ''))`;

function nameMatches(words: string[], match: WordMatch): SQL | undefined {
  if (match === 'inside') return containsAll(athletes.searchName, words);
  const ending = match === 'start' ? ':*' : '';
  const terms = words.map((word) => `'${word.replace(/['\\]/g, '\\$&')}'${ending}`);
  return sql`${NAME_WORDS} @@ ${terms.join(' & ')}::tsquery`;
}

/** The database folds the query, so that it is folded exactly as the stored names were. */
export async function toSearchForm(db: Db, text: string): Promise<string> {
  const [row] = await db
    .select({ folded: sql<string>`folded` })
    .from(sql`search_form(${text}) as folded`);
  return row?.folded ?? '';
}

/** Upcoming events come first, and the nearest to today first of each. */
function listEvents(db: Db, condition: SQL | undefined, limit: number): Promise<RaceEvent[]> {
  const { date, id } = raceEvents;
  return db
    .select(eventColumns)
    .from(raceEvents)
    .where(condition)
    .orderBy(lt(date, FIRST_UPCOMING_DAY), sql`abs(${date} - ${FIRST_UPCOMING_DAY})`, id)
    .limit(limit);
}

export function eventsWithWords(db: Db, words: string[], limit: number): Promise<RaceEvent[]> {
  return listEvents(db, containsAll(raceEvents.searchText, words), limit);
}

/** The events that these athletes have entered or raced. */
export function eventsOfAthletes(db: Db, ids: string[], limit: number): Promise<RaceEvent[]> {
  const theirs = [startlistEntries, raceResults].map((table) =>
    inArray(
      raceEvents.id,
      db.select({ id: table.eventId }).from(table).where(inArray(table.athleteId, ids)),
    ),
  );
  return listEvents(db, or(...theirs), limit);
}

/** In name order, in which an exact name comes before every longer one. */
export function athletesStartingWith(db: Db, start: string, limit: number): Promise<Athlete[]> {
  return db
    .select(athleteColumns)
    .from(athletes)
    .where(like(athletes.searchName, `${plain(start)}%`))
    .orderBy(athletes.searchName, athletes.id)
    .limit(limit);
}

/** Takes the first matches that the index gives and sorts only those, so a common name costs little. */
export function athletesWithWords(
  db: Db,
  query: { words: string[]; match: WordMatch; exceptIds: string[]; limit: number },
): Promise<Athlete[]> {
  const wanted = and(
    nameMatches(query.words, query.match),
    notInArray(athletes.id, query.exceptIds),
  );
  // Materialized hides the limit from the planner, which would otherwise bet on meeting matches
  // early, skip the index, and read every row when there are none.
  const firstIds = sql`(with matches as materialized (select id from ${athletes} where ${wanted})
    select id from matches limit ${query.limit})`;
  return db
    .select(athleteColumns)
    .from(athletes)
    .where(inArray(athletes.id, firstIds))
    .orderBy(athletes.searchName, athletes.id);
}

import { type Athlete, type RaceEvent } from '@hyrox/domain/model/race';
import { between, lt, type SQL, sql } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { oncePerDb, preparedSql } from './prepared';
import { athleteColumns, eventColumns, FIRST_UPCOMING_DAY, IDS } from './raceRepository';
import { athletes, raceEvents } from './tables';

export type WordMatch = 'whole' | 'start' | 'inside';

type Finder<Row> = (db: Db, values: Record<string, unknown>) => Promise<Row[]>;

const given = sql.placeholder;
const PATTERNS = sql`${given('patterns')}::text[]`;
/** Sorts after every character that a name can hold. */
const LAST_CHARACTER = '\u{10FFFF}';

function containing(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

const foldQuery = preparedSql<{ folded: string }>(
  'search_form',
  sql`select search_form(${given('text')}) as folded`,
);

/** The database folds the query, so that it is folded exactly as the stored names were. */
export async function toSearchForm(db: Db, text: string): Promise<string> {
  const [row] = await foldQuery(db, { text });
  return row?.folded ?? '';
}

/** Upcoming events come first, and the nearest to today first of each. */
function eventsQuery(name: string, condition: SQL): Finder<RaceEvent> {
  const { date, id } = raceEvents;
  const query = oncePerDb((db) =>
    db
      .select(eventColumns)
      .from(raceEvents)
      .where(condition)
      .orderBy(lt(date, FIRST_UPCOMING_DAY), sql`abs(${date} - ${FIRST_UPCOMING_DAY})`, id)
      .limit(given('limit'))
      .prepare(name),
  );
  return (db, values) => query(db).execute(values);
}

const namedEvents = eventsQuery(
  'named_events',
  sql`${raceEvents.searchText} like all (${PATTERNS})`,
);

export function eventsWithWords(db: Db, words: string[], limit: number): Promise<RaceEvent[]> {
  return namedEvents(db, { patterns: words.map(containing), limit });
}

const athletesEvents = eventsQuery(
  'events_of_athletes',
  sql`${raceEvents.id} = any (array(
    select event_id from startlist_entries where athlete_id = any (${IDS})
    union select event_id from race_results where athlete_id = any (${IDS})))`,
);

/** The events that these athletes have entered or raced. */
export function eventsOfAthletes(db: Db, ids: string[], limit: number): Promise<RaceEvent[]> {
  return athletesEvents(db, { ids, limit });
}

const startQuery = oncePerDb((db) =>
  db
    .select(athleteColumns)
    .from(athletes)
    .where(between(athletes.searchName, given('from'), given('to')))
    .orderBy(athletes.searchName, athletes.id)
    .limit(given('limit'))
    .prepare('athletes_starting_with'),
);

/** In name order, in which an exact name comes before every longer one. */
export function athletesStartingWith(db: Db, start: string, limit: number): Promise<Athlete[]> {
  return startQuery(db).execute({ from: start, to: start + LAST_CHARACTER, limit });
}

/** Takes the first matches that the index gives and sorts only those, so a common name costs little. */
function matchesQuery(name: string, condition: SQL): Finder<Athlete> {
  // Materialized hides the limit from the planner, which would otherwise bet on meeting matches
  // early, skip the index, and read every row when there are none.
  const firstIds = sql`(with matches as materialized (
      select id from athletes where ${condition} and id <> all (${IDS})
    ) select id from matches limit ${given('limit')})`;
  const query = oncePerDb((db) =>
    db
      .select(athleteColumns)
      .from(athletes)
      .where(sql`${athletes.id} = any (array${firstIds})`)
      .orderBy(athletes.searchName, athletes.id)
      .prepare(name),
  );
  return (db, values) => query(db).execute(values);
}

/** Its left side is the expression of the index `athletes_by_word`. */
const byWords = matchesQuery(
  'athletes_by_word',
  sql`array_to_tsvector(array_remove(string_to_array(search_name, ' '), '')) @@ ${given('terms')}::tsquery`,
);

/** The trigram index takes one pattern, so it gets the one that narrows the search most. */
const byTrigrams = matchesQuery(
  'athletes_by_trigram',
  sql`search_name like ${given('indexed')} and search_name like all (${PATTERNS})`,
);

function longestRun(words: string[]): string {
  const runs = words.flatMap((word) => word.match(/[\p{L}\p{N}]+/gu) ?? []);
  return runs.reduce((longest, run) => (run.length > longest.length ? run : longest), '');
}

export function athletesWithWords(
  db: Db,
  query: { words: string[]; match: WordMatch; exceptIds: string[]; limit: number },
): Promise<Athlete[]> {
  const { words, match, exceptIds: ids, limit } = query;
  if (match === 'inside') {
    const indexed = containing(longestRun(words));
    return byTrigrams(db, { indexed, patterns: words.map(containing), ids, limit });
  }
  const ending = match === 'start' ? ':*' : '';
  const terms = words.map((word) => `'${word.replace(/['\\]/g, '\\$&')}'${ending}`).join(' & ');
  return byWords(db, { terms, ids, limit });
}

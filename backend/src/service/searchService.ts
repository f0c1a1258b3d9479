import { type SearchAnswer } from '@hyrox/domain/model/api';
import { type Athlete } from '@hyrox/domain/model/race';
import { type Db } from '../repository/connection/connection';
import { listAthleteResults, listPodiums } from '../repository/raceRepository';
import {
  athletesStartingWith,
  athletesWithWords,
  eventsOfAthletes,
  eventsWithWords,
  toSearchForm,
  type WordMatch,
} from '../repository/searchRepository';
import { type Context } from './context';
import { storableText } from './input';

const GROUP_SIZE = 20;
/** The one over shows that there are more. */
const FETCHED = GROUP_SIZE + 1;

/** The trigram index can look inside names only for a run of three letters. */
const HAS_TRIGRAM = /[\p{L}\p{N}]{3}/u;

/**
 * Names that start with the query, an exact one first; then names with its words in any order, whole
 * and then begun. Only when there are none of these, names that have the words anywhere inside.
 */
async function searchAthletes(db: Db, query: string, words: string[]): Promise<Athlete[]> {
  const athletes = await athletesStartingWith(db, query, FETCHED);
  async function add(match: WordMatch): Promise<void> {
    const limit = FETCHED - athletes.length;
    if (limit === 0) return;
    athletes.push(
      ...(await athletesWithWords(db, { words, match, exceptIds: idsOf(athletes), limit })),
    );
  }
  await add('whole');
  await add('start');
  if (athletes.length === 0 && HAS_TRIGRAM.test(query)) await add('inside');
  return athletes;
}

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/** A search for an athlete also gives their events and results; one for an event gives its podiums. */
async function findMatches(db: Db, typed: string): Promise<SearchAnswer> {
  const query = await toSearchForm(db, storableText(typed).normalize());
  if (query === '') return { events: [], athletes: [], results: [] };
  const words = [...new Set(query.split(/(?<=\S), | /))];
  const [named, athletes] = await Promise.all([
    eventsWithWords(db, words, FETCHED),
    searchAthletes(db, query, words),
  ]);
  if (athletes.length === 0) {
    return { events: named, athletes, results: await listPodiums(db, idsOf(named), FETCHED) };
  }
  const shownIds = idsOf(athletes.slice(0, GROUP_SIZE));
  const [events, results] = await Promise.all([
    named.length > 0 ? named : eventsOfAthletes(db, shownIds, FETCHED),
    listAthleteResults(db, shownIds, FETCHED),
  ]);
  return { events, athletes, results };
}

export async function search({ db }: Context, typed: string): Promise<SearchAnswer> {
  const matches = await findMatches(db, typed);
  const groups = ['events', 'athletes', 'results'] as const;
  const cutShort = groups.filter((group) => matches[group].length > GROUP_SIZE);
  for (const group of cutShort) matches[group].length = GROUP_SIZE;
  return cutShort.length > 0 ? { ...matches, cutShort } : matches;
}

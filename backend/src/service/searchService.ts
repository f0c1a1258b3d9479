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

/** Best match first. Without a run of this many letters the index cannot narrow that kind of match. */
const WORD_MATCHES: { match: WordMatch; needs: RegExp }[] = [
  { match: 'whole', needs: /[\p{L}\p{N}]{2}/u },
  { match: 'start', needs: /[\p{L}\p{N}]{2}/u },
  { match: 'inside', needs: /[\p{L}\p{N}]{3}/u },
];

/** Names that start with the query, an exact one first; then names with its words in any order. */
async function searchAthletes(db: Db, query: string, words: string[]): Promise<Athlete[]> {
  const athletes = await athletesStartingWith(db, query, GROUP_SIZE);
  for (const { match, needs } of WORD_MATCHES) {
    const limit = GROUP_SIZE - athletes.length;
    if (limit === 0 || !needs.test(query)) break;
    athletes.push(
      ...(await athletesWithWords(db, { words, match, exceptIds: idsOf(athletes), limit })),
    );
  }
  return athletes;
}

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/** A search for an athlete also gives their events and results; one for an event gives its podiums. */
export async function search({ db }: Context, typed: string): Promise<SearchAnswer> {
  const query = await toSearchForm(db, storableText(typed).normalize());
  if (query === '') return { events: [], athletes: [], results: [] };
  const words = [...new Set(query.split(/,? /))];
  const [named, athletes] = await Promise.all([
    eventsWithWords(db, words, GROUP_SIZE),
    searchAthletes(db, query, words),
  ]);
  if (athletes.length === 0) {
    return { events: named, athletes, results: await listPodiums(db, idsOf(named), GROUP_SIZE) };
  }
  const [events, results] = await Promise.all([
    named.length > 0 ? named : eventsOfAthletes(db, idsOf(athletes), GROUP_SIZE),
    listAthleteResults(db, idsOf(athletes), GROUP_SIZE),
  ]);
  return { events, athletes, results };
}

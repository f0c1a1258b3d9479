import { dayOfDate } from '@hyrox/domain/calendar/days';
import {
  athleteDetailSchema,
  eventListSchema,
  resultsPageSchema,
  searchAnswerSchema,
  startlistPageSchema,
} from '@hyrox/domain/model/api';
import { sortedStartlist } from '@hyrox/domain/race/startlistOrder';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { bodyOf } from './support/caller';
import { startTestServer } from './support/testServer';

const RACES = `
  delete from race_events; delete from athletes;
  insert into race_events (id, name, city, date, categories) values
    ('past', 'Spring Trial', 'Köln', '2024-04-06', '{open,pro}'),
    ('older', 'Winter Trial', 'Oslo', '2023-12-02', '{open}'),
    ('next', 'Autumn Trial', 'Málaga', '2090-10-07', '{open,pro}'),
    ('big', '100% Games', 'Berlin', '2091-01-06', '{open}');
  insert into athletes (id, name, country, pb_sec) values
    ('zoe', 'Zoë Müller', 'GER', 4500), ('al', 'al Berg', 'SWE', null),
    ('emile', 'Émile O''Neil', 'FRA', 10000), ('bo', 'Bo Li', 'CHN', 4100),
    ('anne', 'Anne-Marie Lind', 'DEN', null), ('luk', 'Łukasz Weiß', 'POL', 5000),
    ('sign', 'Team_A 50%', 'GBR', null), ('ivan', 'Иван Петров', 'BUL', null),
    ('exact', 'Runner', 'USA', null);
  insert into athletes (id, name, country, pb_sec)
    select 'r' || n, 'Runner ' || n % 50, 'USA', nullif(4000 + n % 7, 4000) from generate_series(1, 450) n;
  insert into startlist_entries values
    ('next', 'zoe', 'open', '9:30'), ('next', 'al', 'open', '10:00'), ('next', 'emile', 'pro', '9:05'),
    ('next', 'bo', 'open', '10:00'), ('next', 'anne', 'open', '13:40');
  insert into startlist_entries select 'big', 'r' || n, 'open', 'Wave ' || n % 12 from generate_series(1, 450) n;
  insert into race_results values
    ('older', 'zoe', 'open', 4800, 9, '{}'),
    ('past', 'zoe', 'open', 4500, 2, array_fill(260, '{16}')),
    ('past', 'bo', 'open', 4100, 1, '{}'), ('past', 'luk', 'open', 5000, 4, '{}');
`;

let server, ada;

beforeAll(async () => {
  server = await startTestServer();
  ada = await server.signIn();
});
afterAll(() => server.close());

const get = async (path) => bodyOf(await ada.call(`GET ${path}`));
const search = async (q) =>
  searchAnswerSchema.parse(await get(`/search?${new URLSearchParams({ q })}`));
const ids = (rows) => rows.map((row) => row.athleteId ?? row.id);

describe('the samples', () => {
  it('are marked, dated ahead, and have startlists with blanks and results with splits', async () => {
    const { events } = eventListSchema.parse(await get('/events'));
    expect(events).toHaveLength(7);
    expect(events.every(({ sample, date }) => sample && date > dayOfDate(new Date()))).toBe(true);
    const { entries } = await get(`/events/${events[0].id}/startlist?sort=pb`);
    expect(entries.at(-1).pbSec).toBeNull();

    const { athlete, results } = await get(`/athletes/${entries[0].athleteId}`);
    expect(athlete.sample).toBe(true);
    expect(athlete.pbSec).toBe(Math.min(...results.map(({ totalSec }) => totalSec)));
    expect(results[0].splits).toHaveLength(16);
  });

  it('stay away once an editor has deleted them', async () => {
    await server.sql('delete from race_events where sample; delete from athletes where sample');
    await server.restart();
    expect(await get('/events')).toEqual({ events: [] });
  });
});

describe('race data', () => {
  beforeAll(() => server.sql(RACES));

  it('lists upcoming events soonest first, and still opens a past one', async () => {
    expect(ids((await get('/events')).events)).toEqual(['next', 'big']);
    expect((await get('/events/past')).event).toEqual({
      id: 'past',
      name: 'Spring Trial',
      city: 'Köln',
      date: '2024-04-06',
      categories: ['open', 'pro'],
      sample: false,
    });
  });

  it.each([
    ['pb', ['bo', 'zoe', 'emile', 'al', 'anne']],
    ['name', ['al', 'anne', 'bo', 'emile', 'zoe']],
    ['wave', ['emile', 'zoe', 'al', 'bo', 'anne']],
  ])('sorts a startlist by %s, as a device does offline', async (sort, order) => {
    const page = startlistPageSchema.parse(await get(`/events/next/startlist?sort=${sort}`));
    expect([ids(page.entries), page.total, page.nextOffset]).toEqual([order, 5, null]);
    expect(ids(sortedStartlist(page.entries.toReversed(), sort))).toEqual(order);
  });

  it.each(['pb', 'name', 'wave'])('pages by %s without losing or repeating a tie', async (sort) => {
    const seen = [];
    for (let offset = 0; offset !== null;) {
      const page = await get(`/events/big/startlist?sort=${sort}&offset=${offset}`);
      seen.push(...ids(page.entries));
      offset = page.nextOffset;
    }
    expect([seen.length, new Set(seen).size]).toEqual([450, 450]);
  });

  it("re-sorts a startlist when an athlete's best or name changes", async () => {
    const first = async (sort) => (await get(`/events/big/startlist?sort=${sort}`)).entries[0];
    await server.sql(`update athletes set pb_sec = 3600 where id = 'r7';
      update athletes set name = 'Runner !' where id = 'r300'`);
    expect(await first('pb')).toMatchObject({ athleteId: 'r7', pbSec: 3600 });
    expect((await first('name')).athleteId).toBe('r300');
  });

  it('tells an empty startlist from a missing event and a bad request', async () => {
    expect(await get('/events/past/startlist')).toEqual({
      entries: [],
      total: 0,
      nextOffset: null,
    });
    for (const path of ['/events/x', '/events/x/startlist', '/athletes/%00', '/templates/%00']) {
      expect((await ada.call(`GET ${path}`)).body.error.code).toBe('not_found');
    }
    const { status, body } = await ada.call('GET /events/next/startlist?sort=age');
    expect([status, body.error.message]).toEqual([400, expect.stringMatching(/^sort: .*wave/)]);
  });

  it("gives an athlete's results, newest first, with splits", async () => {
    const { results } = athleteDetailSchema.parse(await get('/athletes/zoe'));
    expect(results).toMatchObject([
      { eventName: 'Spring Trial', totalSec: 4500, rank: 2, splits: Array(16).fill(260) },
      { eventName: 'Winter Trial', totalSec: 4800, rank: 9, splits: [] },
    ]);
  });

  it('answers a name with that athlete, their events and their results, in separate groups', async () => {
    const { events, athletes, results } = await search('Zoë Müller');
    expect([ids(events), ids(athletes)]).toEqual([['next', 'past', 'older'], ['zoe']]);
    expect(results.map(({ totalSec }) => totalSec)).toEqual([4500, 4800]);
  });

  it('answers an event or a city with the events, upcoming first, and their podiums', async () => {
    expect(ids((await search('trial')).events)).toEqual(['next', 'past', 'older']);
    const { events, results } = await search('koln spring');
    expect([ids(events), ids(results)]).toEqual([['past'], ['bo', 'zoe']]);
  });

  it.each([
    ['  ZOE   muller ', ['zoe']],
    ['Zoe\u0308', ['zoe']],
    ['Müller, Zoë', ['zoe']],
    ['mu', ['zoe']],
    ['ller', ['zoe']],
    ['lukasz weiss', ['luk']],
    ["o'neil", ['emile']],
    ['O’Neil', ['emile']],
    ['anne marie', ['anne']],
    ['marie', ['anne']],
    ['петров', ['ivan']],
    ['li', ['bo', 'anne']],
    ['z', ['zoe']],
    [', zoe', []],
    ['zoe:* | !bo', []],
    ['50%', ['sign']],
    ['team_a', ['sign']],
    ['z_e', []],
    ['zo%ller', []],
    ['%', []],
    ['\\', []],
    ['\0', []],
    ["'; select 1 --", []],
    ['', []],
  ])('finds for %j the athletes %j', async (query, expected) => {
    expect(ids((await search(query)).athletes)).toEqual(expected);
  });

  it('reads % in an event search as a sign', async () => {
    expect(ids((await search('%')).events)).toEqual(['big']);
  });

  it('puts an exact name before hundreds that start with it', async () => {
    const { athletes } = await search('runner');
    expect([athletes[0].id, athletes.length]).toEqual(['exact', 20]);
  });

  it('says when more athletes match than it gives', async () => {
    expect((await search('runner')).cutShort).toEqual(['athletes']);
    expect((await search('zoe')).cutShort).toBeUndefined();
  });

  it("gives one category's results in finishing order, a page at a time", async () => {
    const page = resultsPageSchema.parse(await get('/events/past/results'));
    expect([ids(page.entries), page.total]).toEqual([['bo', 'zoe', 'luk'], 3]);
    expect(ids((await get('/events/past/results?offset=2')).entries)).toEqual(['luk']);
    expect((await get('/events/past/results?category=pro')).entries).toEqual([]);
  });

  it('refuses a search of over 100 characters', async () => {
    const { body } = await ada.call(`GET /search?q=${'a'.repeat(101)}`);
    expect(body.error.message).toBe('Keep a search to 100 characters.');
  });
});

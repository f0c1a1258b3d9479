import { spawnSync } from 'node:child_process';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestDatabase } from './support/testDatabase';
import { startTestServer } from './support/testServer';

let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startTestServer({}, database);
});
afterAll(() => server.close());

/** As an editor loads a spreadsheet's file, on a connection of their own. */
async function copyEvents(table, dates) {
  const input = dates.map((date, row) => `e${row},Cup ${row},York,${date},{open}\n`).join('');
  const command = `\\copy ${table} (id, name, city, date, categories) from pstdin csv`;
  const psql = ['-X', '-c', command, database.environment.DATABASE_URL];
  const { stderr } = spawnSync('psql', psql, { input, encoding: 'utf8' });
  const kept = await server.sql(`delete from race_events where city = 'York' returning date`);
  return { stderr, kept: kept.map(({ date }) => date) };
}

it.each(['race_events', 'event_import'])('\\copy into %s takes YYYY-MM-DD', async (table) => {
  expect(await copyEvents(table, ['2027-03-04'])).toEqual({ stderr: '', kept: ['2027-03-04'] });
});

it.each([
  ['race_events', '04/03/2027'],
  ['race_events', '4.3.2027'],
  ['race_events', '04/03/27'],
  ['race_events', '12/12/27'],
  ['event_import', '04/03/2027'],
  ['event_import', '25/03/27'],
])('\\copy into %s refuses %s by name, and keeps no row', async (table, date) => {
  expect(await copyEvents(table, ['2027-03-04', date])).toEqual({
    stderr: expect.stringContaining(date),
    kept: [],
  });
});

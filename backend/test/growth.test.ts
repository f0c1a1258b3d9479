import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readSettings } from '../src/config/settings';
import { findOrCreateUser } from '../src/repository/accountRepository';
import { connect } from '../src/repository/connection/connect';
import { migrate } from '../src/repository/connection/migrate';
import { findRecords, readPage } from '../src/repository/recordRepository';
import { createTestDatabase } from './support/testDatabase';

const HISTORY = 5000;
let database, connection, userId;

const lookUp = (db) => findRecords(db, userId, [{ id: 'log-77', type: 'workoutLog' }]);
const firstPage = async (db) => {
  const page = { since: { position: 0, mark: '' }, upTo: HISTORY, maxRecords: 50, maxBytes: 1e6 };
  return (await readPage(db, userId, page)).rows;
};

// The queries are first planned while the table is known to be empty, as on a new server.
beforeAll(async () => {
  database = await createTestDatabase();
  connection = await connect(readSettings({ ...database.environment, DATABASE_POOL_SIZE: '1' }));
  const { db } = connection;
  await migrate(db);
  userId = (await findOrCreateUser(db, 'ada@example.com')).id;
  await db.execute('analyze');
  for (const query of [lookUp, firstPage]) await query(db);
  await db.execute(sql`insert into records
    select ${userId}, 'log-' || n, 'workoutLog', n, 1, '{}' from generate_series(1, ${HISTORY}::integer) n`);
});
afterAll(async () => {
  await connection.close();
  await database.remove();
});

const rowsReadSoFar = async (tx) =>
  (
    await tx.execute(`select (seq_tup_read + idx_tup_fetch)::integer as count
      from pg_stat_xact_user_tables where relname = 'records'`)
  ).rows[0].count;

describe('in a history of 5,000 records', () => {
  it.each([
    ['an upload reads only the record that it replaces', lookUp, 1],
    ['a download reads only its page', firstPage, 50],
  ])('%s', async (_name, query, wanted) => {
    await connection.db.transaction(async (tx) => {
      const before = await rowsReadSoFar(tx);
      expect(await query(tx)).toHaveLength(wanted);
      const read = (await rowsReadSoFar(tx)) - before;
      expect(read).toBeGreaterThanOrEqual(wanted);
      // The planner may look at either end of an index.
      expect(read).toBeLessThanOrEqual(wanted + 5);
    });
  });
});

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { SetupError } from '../../config/setupError';
import { type Connection, DATE_TYPE_ID, type Row } from './connection';

/** Well inside the app's own 15 s, so that an athlete hears of the fault rather than a timeout. */
const CONNECT_TIMEOUT_MS = 10_000;

async function runScript(pool: pg.Pool, script: string): Promise<Row[]> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const results = [await client.query<Row>(script)].flat();
    await client.query('commit');
    return results.flatMap(({ rows }) => rows);
  } finally {
    // Closing the connection rolls a failed script back, and drops any setting that it changed.
    client.release(true);
  }
}

export async function connectPostgres(url: string, poolSize: number): Promise<Connection> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE_TYPE_ID, (day) => day);
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
  });
  // An unheard error would end the process. The pool replaces the connection, and its query fails.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot reach the database in DATABASE_URL: ${message || code}`);
  }
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    runScript: (script) => runScript(pool, script),
    close: () => pool.end(),
  };
}

import { readFileSync } from 'node:fs';
import { readSettings } from '../../src/config/settings';
import { connect } from '../../src/repository/connection/connect';
import { type SignedIn, signedIn } from './caller';
import { createTestDatabase } from './testDatabase';
import { startTestServer, type TestServer } from './testServer';

/** Each .sql is a pg_dump of a release. Its .json holds a session, and what that had synced. */
export function frozen(name: string): string {
  return readFileSync(new URL(`../frozen/${name}`, import.meta.url), 'utf8');
}

/** Today's server, started on the database that an earlier release left. */
export async function startFrozenServer(
  name: string,
): Promise<{ server: TestServer; athlete: SignedIn }> {
  const database = await createTestDatabase();
  const connection = await connect(readSettings(database.environment));
  await connection.runScript(frozen(`${name}.sql`));
  await connection.close();
  const server = await startTestServer({}, database);
  return {
    server,
    athlete: signedIn(() => server.url, JSON.parse(frozen(`${name}.json`)).session),
  };
}

import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** A database of one test's own. It is copied or removed only while no server has it open. */
export interface TestDatabase {
  environment: Record<string, string>;
  copy: () => Promise<TestDatabase>;
  remove: () => Promise<void>;
}

/** A database shares one with its copies, as it does with its backups. */
function newErasureFile(): string {
  return join(tmpdir(), `hyrox-test-${randomUUID()}.txt`);
}

export async function embeddedDatabase(
  source?: string,
  erasureFile = newErasureFile(),
): Promise<TestDatabase> {
  const folder = await mkdtemp(join(tmpdir(), 'hyrox-test-'));
  if (source) await cp(source, folder, { recursive: true });
  return {
    environment: { DATA_DIR: folder, ERASURE_FILE: erasureFile },
    copy: () => embeddedDatabase(folder, erasureFile),
    remove: async () => {
      for (const path of [folder, erasureFile]) await rm(path, { recursive: true, force: true });
    },
  };
}

export async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function postgresDatabase(
  serverUrl: string,
  source = 'template0',
  erasureFile = newErasureFile(),
): Promise<TestDatabase> {
  const name = `hyrox_test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name} template ${source}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    environment: { DATABASE_URL: url.href, ERASURE_FILE: erasureFile },
    copy: () => postgresDatabase(serverUrl, name, erasureFile),
    remove: async () => {
      await rm(erasureFile, { force: true });
      await administer(serverUrl, `drop database if exists ${name} with (force)`);
    },
  };
}

/** On the PostgreSQL in `TEST_DATABASE_URL` when that is set, and embedded otherwise. */
export function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? postgresDatabase(serverUrl) : embeddedDatabase();
}

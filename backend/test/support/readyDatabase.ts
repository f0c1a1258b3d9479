import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import lockfile from 'proper-lockfile';
import { readSettings } from '../../src/config/settings';
import { openDatabase } from '../../src/database';
import { createTestDatabase, embeddedDatabase, type TestDatabase } from './testDatabase';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const CACHE = join(ROOT, '.cache/test-database');

/** Programs are left out, because every start brings them up to date. Samples are dated from today. */
function cacheKey(): string {
  const hash = createHash('sha256').update(new Date().toDateString());
  hash.update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const folder of ['backend/db/migration', 'backend/content/samples']) {
    for (const name of readdirSync(join(ROOT, folder))) {
      hash.update(readFileSync(join(ROOT, folder, name)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

async function fill(folder: string, doneMarker: string): Promise<void> {
  for (const old of await readdir(CACHE)) await rm(join(CACHE, old), { recursive: true });
  const connection = await openDatabase(readSettings({ DATA_DIR: folder }), { samples: true });
  await connection.close();
  await writeFile(doneMarker, '');
}

/** A copy of a database that is already migrated and seeded, which saves each test file seconds. */
export async function readyEmbeddedDatabase(): Promise<TestDatabase> {
  const folder = join(CACHE, cacheKey());
  const doneMarker = `${folder}.done`;
  await mkdir(CACHE, { recursive: true });
  const release = await lockfile.lock(CACHE, {
    stale: 60_000,
    retries: { retries: 500, factor: 1, minTimeout: 200 },
  });
  try {
    if (!existsSync(doneMarker)) await fill(folder, doneMarker);
    return await embeddedDatabase(folder);
  } finally {
    await release();
  }
}

export function createReadyDatabase(): Promise<TestDatabase> {
  return process.env.TEST_DATABASE_URL ? createTestDatabase() : readyEmbeddedDatabase();
}

import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { MIGRATION_DIR } from '../../config/paths';
import { SetupError } from '../../config/setupError';
import { migrations } from '../tables';
import { type Db, YEAR_FIRST } from './connection';

/** Any number serves, as long as every copy of the server uses the same one. */
const SETUP_LOCK_KEY = 8_100_001;

/** Runs `work` as one transaction, while other copies that are starting wait their turn. */
export function withSetupLock(db: Db, work: (tx: Db) => Promise<void>): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${SETUP_LOCK_KEY})`);
    await work(tx);
  });
}

export async function migrate(db: Db): Promise<void> {
  const names = (await readdir(MIGRATION_DIR)).filter((name) => name.endsWith('.sql')).sort();
  await withSetupLock(db, async (tx) => {
    await tx.execute(sql`create table if not exists migrations (name text primary key)`);
    const applied = (await tx.select().from(migrations)).map(({ name }) => name);
    const unknown = applied.find((name) => !names.includes(name));
    if (unknown) {
      throw new SetupError(
        `This database was written by a newer release (it has migration ${unknown}). Update the server. Nothing was changed.`,
      );
    }
    for (const name of names.filter((each) => !applied.includes(each))) {
      const script = await readFile(join(MIGRATION_DIR, name), 'utf8');
      // EXECUTE takes many statements at once, which the embedded driver's own query does not.
      await tx.execute(sql.raw(`do $run$ begin execute $file$${script}$file$; end $run$`));
      await tx.insert(migrations).values({ name });
    }
    // For editors' own connections. It is set at each start, because a dump leaves it out.
    const alter = `format($sql$alter database %I ${YEAR_FIRST}$sql$, current_database())`;
    await tx.execute(sql.raw(`do $run$ begin execute ${alter}; end $run$`));
  });
}

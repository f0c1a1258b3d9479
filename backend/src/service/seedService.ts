import { type ProgramTemplate, templateSummarySchema } from '@hyrox/domain/model/program';
import { type Db } from '../repository/connection/connection';
import { withSetupLock } from '../repository/connection/migrate';
import {
  deleteSeed,
  insertRaceRows,
  listSeeds,
  type RaceRows,
  saveSeed,
  type Seed,
} from '../repository/seedRepository';
import { deleteUnedited, insertTemplate } from '../repository/templateRepository';
import { sha256 } from '../security/secrets';

const PROGRAM_PREFIX = 'program ';
const SAMPLES = 'sample races';

async function seedProgram(tx: Db, program: ProgramTemplate, seeded?: Seed): Promise<void> {
  // Sessions that follow from threads are slow to work out, and a start with nothing to seed needs none.
  const source = program.threads
    ? [templateSummarySchema.parse(program), program.threads]
    : program;
  const sourceHash = sha256(JSON.stringify(source));
  if (seeded?.sourceHash === sourceHash) return;
  const ours = !seeded || (await deleteUnedited(tx, program.id, seeded.revision));
  const revision = ours ? await insertTemplate(tx, program) : undefined;
  const name = PROGRAM_PREFIX + program.id;
  await saveSeed(tx, { name, sourceHash, revision: revision ?? seeded?.revision ?? '' });
}

/** Brings the built-in programs up to this release. A row that an editor changed or deleted stays so. */
export function seedPrograms(db: Db, programs: ProgramTemplate[]): Promise<void> {
  return withSetupLock(db, async (tx) => {
    const seeds = (await listSeeds(tx)).filter(({ name }) => name.startsWith(PROGRAM_PREFIX));
    const unmatched = new Map(seeds.map((seed) => [seed.name.slice(PROGRAM_PREFIX.length), seed]));
    for (const program of programs) {
      await seedProgram(tx, program, unmatched.get(program.id));
      unmatched.delete(program.id);
    }
    for (const [id, retired] of unmatched) {
      if (await deleteUnedited(tx, id, retired.revision)) await deleteSeed(tx, retired.name);
    }
  });
}

/** Once for each database, so that samples stay away after an editor deletes them. */
export function seedSamples(db: Db, makeRows: () => RaceRows): Promise<void> {
  return withSetupLock(db, async (tx) => {
    if ((await listSeeds(tx)).some(({ name }) => name === SAMPLES)) return;
    await insertRaceRows(tx, makeRows());
    await saveSeed(tx, { name: SAMPLES, sourceHash: '', revision: '' });
  });
}

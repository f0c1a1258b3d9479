import { PGlite } from '@electric-sql/pglite';
import { pullAnswerSchema } from '@hyrox/domain/model/api';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { builtInPrograms } from '../content/programs/catalogue';
import { readSettings } from '../src/config/settings';
import { connect } from '../src/repository/connection/connect';
import { migrate } from '../src/repository/connection/migrate';
import { seedPrograms } from '../src/service/seedService';
import { frozen, startFrozenServer } from './support/frozenServer';
import { logs } from './support/records';
import { createTestDatabase } from './support/testDatabase';

describe('the data of the first release', () => {
  const { cursor, changes, embeddedMajor } = JSON.parse(frozen('release-1.json'));
  let server, ada;

  beforeAll(async () => void ({ server, athlete: ada } = await startFrozenServer('release-1')));
  afterAll(() => server.close());

  it('keeps the session, all seven kinds of record and the cursor', async () => {
    const page = await ada.pull();
    expect(new Set(changes.map(({ type }) => type)).size).toBe(7);
    expect(page.changes).toMatchObject(changes);
    // Learned speeds are now derived from the logs, so that is the one field left unread.
    const read = page.changes.map(({ type, record }) => ({
      type,
      record: { ...record, timeFactors: undefined },
    }));
    expect(pullAnswerSchema.parse(page)).toEqual({ ...page, changes: read });
    await ada.push(logs(1));
    const next = await ada.pull(cursor);
    expect([next.changes.length, next.reset]).toEqual([1, undefined]);
  });

  it("counts the records that it had toward the account's storage", async () => {
    const [{ counted, stored }] = await server.sql(`select
      (select sum(stored_bytes) from users)::integer as counted,
      (select sum(octet_length(body)) from records)::integer as stored`);
    expect(counted).toBe(stored);
  });

  it("keeps the editor's races and program, but no longer offers one with three empty weeks", async () => {
    expect(await server.sql(`select title from program_templates where id = 'club'`)).toEqual([
      { title: 'Club plan' },
    ]);
    expect((await ada.call('GET /templates/club')).status).toBe(404);
    expect((await ada.call('GET /search?q=ines')).body.results).toMatchObject([{ totalSec: 5040 }]);
    expect((await ada.call('GET /events/leeds-2027/startlist')).body.total).toBe(3);
  });

  it('is in a folder format that the embedded database still opens', async () => {
    const engine = await PGlite.create();
    const { rows } = await engine.query('show server_version_num');
    await engine.close();
    expect(Math.floor(rows[0].server_version_num / 10_000)).toBe(embeddedMajor);
  });

  it("gives an older record today's defaults, and a newer one all its fields", async () => {
    await server.sql(`
      update records set format = 0, body = (body::jsonb - 'kits')::text where type = 'profile';
      update records set format = 99, body = (body::jsonb || '{"later":1}')::text where type = 'pacePlan'`);
    const byType = Object.fromEntries((await ada.pull()).changes.map((c) => [c.type, c.record]));
    expect([byType.profile.kits, byType.pacePlan.later]).toEqual([[], 1]);
  });
});

describe('a later release', () => {
  let database, connection;

  beforeAll(async () => {
    database = await createTestDatabase();
    connection = await connect(readSettings(database.environment));
    await migrate(connection.db);
  });
  afterAll(async () => {
    await connection.close();
    await database.remove();
  });

  const release = (title, ids) =>
    seedPrograms(
      connection.db,
      ids.map((id) => ({ ...builtInPrograms()[0], id, title })),
    );
  const rows = (columns) =>
    connection.runScript(`select id, ${columns} from program_templates order by id`);

  it("updates and retires built-in programs, but never undoes an editor's work", async () => {
    const kept = ['deleted', 'edited', 'untouched', 'withdrawn'];
    await release('First', [...kept, 'retired', 'retired-edited']);
    await connection.runScript(`
      delete from program_templates where id = 'deleted';
      update program_templates set title = 'Mine' where id like '%edited';
      update program_templates set published = false where id = 'withdrawn'`);

    await release('Second', [...kept, 'added']);
    await release('Third', [...kept, 'added']);

    expect((await rows('title, published')).map(Object.values)).toEqual([
      ['added', 'Third', true],
      ['edited', 'Mine', true],
      ['retired-edited', 'Mine', true],
      ['untouched', 'Third', true],
      ['withdrawn', 'First', false],
    ]);
  });

  it('writes no program at a second start', async () => {
    await release('Same', ['steady']);
    const before = await rows('xmin::text');
    await release('Same', ['steady']);
    expect(await rows('xmin::text')).toEqual(before);
  });

  it('leaves a database that this release refuses to open', async () => {
    await connection.runScript(`insert into migrations values ('999_later.sql')`);
    await expect(migrate(connection.db)).rejects.toThrow('written by a newer release');
  });
});

import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { builtInPrograms } from '../content/programs/catalogue';
import { bodyOf } from './support/caller';
import { runCommand } from './support/serverProcess';
import { createTestDatabase } from './support/testDatabase';
import { startTestServer } from './support/testServer';

const page = readFileSync(new URL('../../docs/back-office.md', import.meta.url), 'utf8');
const examples = new Map(
  [...page.matchAll(/```sql\n(?:-- (\S+)\n)?([^]*?)```/g)].map(([, name, script]) => [
    name,
    script,
  ]),
);

let database, folder, server, ada;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'hyrox-sql-'));
  database = await createTestDatabase();
});
afterAll(() => Promise.all([rm(folder, { recursive: true }), database.remove()]));

async function sqlCommand(content) {
  const file = join(folder, 'work.sql');
  await writeFile(file, content);
  return runCommand(['sql', file], database.environment);
}

function takeExample(name) {
  const script = examples.get(name);
  examples.delete(name);
  return script;
}

const get = async (path) => bodyOf(await ada.call(`GET ${path}`));
const listedIds = async () => (await get('/templates')).templates.map(({ id }) => id);

describe('the sql command, with the server stopped', () => {
  it('drafts and edits a program, and hands it to preview', async () => {
    const script = ['draft.sql', 'edit.sql', 'check.sql'].map(takeExample).join('\n');
    const { status, stdout, stderr } = await sqlCommand(`\uFEFF${script}`);
    expect([status, stderr]).toEqual([0, expect.stringContaining('athletes can see: 72.')]);

    const answer = JSON.parse((await runCommand(['preview'], {}, stdout)).stdout);
    expect(answer.sessions.map(({ workout }) => workout.title)).toContain('Club circuit');
    expect(answer.sessions.at(-1).scheduledDate).toBe('2027-03-06');
    expect(answer.problems).toBeInstanceOf(Array);
  }, 120_000);

  it('names the line at fault, and keeps nothing of the file, despite its own commit', async () => {
    const { status, stderr } = await sqlCommand(
      `begin; delete from program_templates;\ncommit;\nselect colour from athletes;`,
    );
    expect(status).toBe(1);
    expect(stderr).toContain('work.sql, line 3: column "colour" does not exist');
    expect((await sqlCommand('select count(*)::int from program_templates')).stdout).toBe(
      '{"count":73}\n',
    );
  }, 120_000);

  it('refuses a file that is not UTF-8', async () => {
    const { status, stderr } = await sqlCommand(Buffer.from(`select 'Müller'`, 'latin1'));
    expect([status, stderr]).toEqual([1, expect.stringContaining('as UTF-8 text')]);
  });
});

describe('with the server running', () => {
  beforeAll(async () => {
    server = await startTestServer({}, database);
    ada = await server.signIn();
  });
  afterAll(() => server.close());

  it('a built-in program is served exactly as it was written', async () => {
    for (const program of builtInPrograms()) {
      expect((await get(`/templates/${program.id}`)).template).toEqual(program);
    }
    expect((await get('/templates')).templates[0]).not.toHaveProperty('sessions');
  });

  it('a draft is hidden until it is published, and a withdrawn program is gone', async () => {
    expect(await listedIds()).not.toContain('club-open-8w');
    expect((await ada.call('GET /templates/club-open-8w')).status).toBe(404);
    expect(await listedIds()).toContain('relay-advanced-8w-6d');

    await server.sql(takeExample('publish.sql') + takeExample('withdraw.sql'));

    expect(await listedIds()).toContain('club-open-8w');
    expect(await listedIds()).not.toContain('relay-advanced-8w-6d');
    const { template } = await get('/templates/club-open-8w');
    expect(template.sessions[1].workoutSpec.title).toBe('Club circuit');
  });

  it('loaded events, startlists and results reach athletes', async () => {
    await server.sql(['events.sql', 'results.sql', 'no-samples.sql'].map(takeExample).join('\n'));
    const { entries } = await get('/events/leeds-2027/startlist?sort=pb');
    expect(entries.map(({ name, pbSec }) => [name, pbSec])).toEqual([
      ['Inês Exemplo', 5040],
      ["Sam O'Sample", 5200],
      ['Noor Voorbeeld', null],
    ]);
    expect((await get('/search?q=ines')).results).toMatchObject([{ rank: 1, sample: false }]);
    await server.sql(
      `insert into event_import values (null, 'York', 'York', '2099-03-04', '{pro}')`,
    );
    expect((await get('/search?q=york')).events).toMatchObject([{ date: '2099-03-04' }]);
    expect((await get('/search?q=sledwick')).athletes).toEqual([]);
  });

  it('no example on the page is left unrun', () => {
    expect([...examples.keys()]).toEqual([]);
  });

  const program = (change) => `update program_templates set ${change} where id = 'club-open-8w'`;
  const session = (path, value) =>
    program(`sessions = jsonb_set(sessions, '{0,${path}}', '${value}')`);
  const result = (values) => `insert into race_results values ('leeds-2026', ${values})`;

  it.each([
    [program(`level = 'elite'`), 'level must be beginner, intermediate or advanced'],
    [program('weeks = 40'), 'weeks must be from 4 to 26'],
    [program(`sessions = '{}'`), 'sessions must be a JSON array'],
    [session('week', 9), 'Program club-open-8w, week 9, day 1: week must be a number from 1 to 8.'],
    [session('day', '"Monday"'), 'day must be a number from 1 to 7'],
    [session('day', 2), 'week 1, day 2: this session is listed twice'],
    [session('workoutSpec,blocks', '[]'), 'needs a block with at least one exercise'],
    [`update race_events set categories = '{}'`, 'categories must list some of open'],
    [`update race_events set categories = '{open,null}'`, 'categories must list some of open'],
    [`update race_events set name = ' '`, 'name must be 1 to 120 characters'],
    ['update athletes set pb_sec = 85', /violates check constraint "(.*)"/.exec(page)[1]],
    [result(`'nobody', 'open', 5000, 3`), 'athlete_id must be the id of a row in athletes'],
    [result(`'a-1001', 'open', 5000, 3`), 'an athlete can have one result in each category'],
    [result(`'a-1003', 'relay', 5000, 3`), 'has no category "relay". It has: open, pro.'],
    [result(`'a-1003', 'open', 5000, 0`), 'rank must be 1 or more'],
    [result(`'a-1003', 'open', 5000, 3, '{300,290}'`), 'splits must be empty, or 16 positive'],
    [result(`'a-1003', 'open', 5040, 3, array_fill(600, '{16}')`), 'add up to 9600 s'],
    [`update race_events set date = '04/03/2027'`, '"04/03/2027"'],
    [`update race_events set date = '04/03/27'`, 'its date reads as 2004-03-27'],
    [`insert into event_import values ('x', 'X', 'X', '04/03/27', '{open}')`, 'date "04/03/27" as'],
  ])('%s is refused with its reason', async (script, reason) => {
    await expect(server.sql(script)).rejects.toThrow(reason);
  });

  it.each([
    [session('workoutSpec,blocks,0,items,0,raceLoadShare', 75), 'raceLoadShare'],
    [session('workoutSpec,blocks,0,items,0,exerciseId', '"sledge"'), 'no exercise \\"sledge'],
    [program('weeks = 12'), 'Week 9 has 0 sessions'],
  ])('after %s the program is hidden, with the reason', async (script, reason) => {
    await server.sql(
      `create table mended as select sessions, weeks from program_templates where id = 'club-open-8w'; ${script}`,
    );
    expect(await listedIds()).not.toContain('club-open-8w');
    expect((await ada.call('GET /templates/club-open-8w')).status).toBe(404);
    expect(server.lines.at(-1)).toContain(reason);
    await server.sql(`${program('(sessions, weeks) = (table mended)')}; drop table mended`);
  });

  it('a program that the app cannot read hides only itself, until it is mended', async () => {
    const before = await listedIds();
    await server.sql(session('workoutSpec,kind', '"yoga"'));
    expect(await listedIds()).toEqual(before.filter((id) => id !== 'club-open-8w'));
    expect((await ada.call('GET /templates/club-open-8w')).status).toBe(404);
    expect(server.lines.join()).toContain('hidden from athletes. sessions.0.workoutSpec.kind');
    await server.sql(session('workoutSpec,kind', '"benchmark"'));
    expect(await listedIds()).toEqual(before);
  });
});

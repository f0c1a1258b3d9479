import { createHash } from 'node:crypto';
import { RECORD_TYPES } from '@hyrox/domain/model/vocabulary';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { caller } from './support/caller';
import { change, idsOf, logs, stamp } from './support/records';
import { startTestServer } from './support/testServer';

const OPEN_ROUTES = [
  'GET /auth/options',
  'GET /auth/social/{provider}/callback',
  'GET /auth/social/{provider}/start',
  'GET /health',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /auth/social/verify',
  'POST /auth/social/{provider}/callback',
];
const BODIES = {
  'POST /sync': { changes: logs(1) },
  'POST /support': { id: 'm', subject: 'a', body: 'b' },
};

let server, operations, guardedRoutes;

// The routes come from the server's own description, so a new one is covered without being listed.
beforeAll(async () => {
  server = await startTestServer();
  const { paths } = (await server.call('GET /openapi.json')).body;
  operations = Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, each]) => [`${method.toUpperCase()} ${path}`, each]),
    ),
  );
  guardedRoutes = Object.keys(operations).filter((route) => !OPEN_ROUTES.includes(route));
});
afterAll(() => server.close());

/** Every row of every table, as text, but for the programs, which are large and nobody's. */
async function everyRow() {
  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'program_templates'`,
  );
  const selects = tables.map(
    ({ tablename }) => `select '${tablename}' || t::text from ${tablename} t`,
  );
  const rows = await server.sql(
    `select * from (${selects.join(' union all ')}) r (line) order by 1`,
  );
  return rows.map(({ line }) => line);
}

async function athleteWithData() {
  const athlete = await server.signIn();
  await athlete.push(RECORD_TYPES.map((type) => change(type)));
  return athlete;
}

const agePast = ({ userId }, days) =>
  server.sql(
    `update sessions set last_used_on = last_used_on - ${days} where user_id = '${userId}'`,
  );

async function expectShutOut(call, code) {
  const before = await everyRow();
  for (const route of guardedRoutes) {
    const { status, body } = await call(route.replace('{id}', 'any'), BODIES[route]);
    expect([route, status, body]).toEqual([
      route,
      401,
      { error: { code, message: expect.any(String) } },
    ]);
  }
  expect(await everyRow()).toEqual(before);
}

describe('every route', () => {
  it('is described, with its schemas and whether it needs a session', () => {
    const open = Object.keys(operations).filter(
      (route) => operations[route].security?.length === 0,
    );
    expect(open.sort()).toEqual(OPEN_ROUTES);
    expect(guardedRoutes).toHaveLength(14);
    expect(JSON.stringify(operations['GET /sync'].responses[200])).toContain('totalDistanceM');
    const { schema } = operations['POST /support'].requestBody.content['application/json'];
    expect(schema.properties.body.maxLength).toBe(5000);
  });

  it('reads and changes nothing without a token, or with a made-up one', async () => {
    const { token } = await athleteWithData();
    const storedHash = createHash('sha256').update(token).digest('base64url');
    await expectShutOut(server.call, 'unauthorized');
    for (const authorization of ['Bearer ', 'Bearer made-up', `Bearer ${storedHash}`]) {
      await expectShutOut(
        caller(() => server.url, { authorization }),
        'unauthorized',
      );
    }
  });

  it("reads and changes nothing with a revoked token, while the athlete's other device goes on", async () => {
    const phone = await athleteWithData();
    const tablet = await server.signIn(phone.email);
    expect((await phone.call('POST /auth/sign-out')).status).toBe(204);
    await expectShutOut(phone.call, 'unauthorized');
    expect((await tablet.pull()).changes).toHaveLength(RECORD_TYPES.length);
  });

  it('reads and changes nothing with a session left unused for over a year', async () => {
    const ada = await athleteWithData();
    await agePast(ada, 366);
    await expectShutOut(ada.call, 'unauthorized');
  });

  it("reads and changes nothing of another athlete's, given all of their ids", async () => {
    const [ada, bo] = [await athleteWithData(), await server.signIn()];
    const { changes, cursor } = await ada.pull();
    const adasRows = async () => (await everyRow()).filter((row) => row.includes(ada.userId));
    const before = await adasRows();

    expect((await bo.pull(cursor)).changes).toEqual([]);
    for (const route of guardedRoutes.filter((each) => each.includes('{id}'))) {
      for (const id of [ada.userId, ...idsOf(changes)]) {
        expect((await bo.call(route.replace('{id}', id))).status).toBe(404);
      }
    }
    const query = new URLSearchParams({ userId: ada.userId, q: 'Ada' });
    for (const route of ['GET /sync', 'GET /me', 'GET /search']) {
      const { status, body } = await bo.call(`${route}?${query}`);
      expect([status, JSON.stringify(body).includes(ada.userId)]).toEqual([200, false]);
    }
    const deletes = changes.map(({ type, record }) =>
      change(type, { ...record, deleted: true, updatedAt: stamp(60) }),
    );
    await bo.call('POST /support', { ...changes.at(-1).record, body: 'Replaced' });
    await bo.push(deletes);
    await bo.call(`DELETE /me?${query}`, { userId: ada.userId });

    expect(await adasRows()).toEqual(before);
    expect((await ada.pull()).changes).toEqual(changes);
  });
});

describe('a session', () => {
  it('lasts for as long as it is used once a year', async () => {
    const ada = await server.signIn();
    for (let year = 0; year < 3; year++) {
      await agePast(ada, 364);
      expect((await ada.call('GET /me')).status).toBe(200);
    }
  });
});

describe('deleting an account', () => {
  it('is told to a device whose session has expired', async () => {
    const drawer = await server.signIn();
    await agePast(drawer, 400);
    expect((await drawer.call('GET /sync')).body.error.code).toBe('unauthorized');
    await (await server.signIn(drawer.email)).call('DELETE /me');
    expect((await drawer.call('GET /sync')).body.error.code).toBe('account_deleted');
  });

  it('leaves only ownerless token hashes, and tells every device', async () => {
    await (await server.signIn()).call('DELETE /me');
    const withoutCounters = (rows) => rows.filter((row) => !/^rate_limits.*client/.test(row));
    const before = withoutCounters(await everyRow());
    const phone = await athleteWithData();
    const tablet = await server.signIn(phone.email);
    await server.call('POST /auth/code/request', { email: phone.email });
    await server.sql(`insert into social_identities values ('issuer', 'ada', '${phone.userId}')`);

    expect((await phone.call('DELETE /me')).status).toBe(204);

    const left = withoutCounters(await everyRow()).filter((row) => !before.includes(row));
    expect(left).toEqual(Array(2).fill(expect.stringMatching(/^sessions\([\w-]{43},,\)$/)));
    await expectShutOut(phone.call, 'account_deleted');
    await expectShutOut(tablet.call, 'account_deleted');
  });

  it('starts the same address afresh, with the old devices still shut out', async () => {
    const old = await athleteWithData();
    await old.call('DELETE /me');
    const again = await server.signIn(old.email);
    expect(again.userId).not.toBe(old.userId);
    expect((await again.pull()).changes).toEqual([]);
    await expectShutOut(old.call, 'account_deleted');
  });

  it('leaves nothing of uploads that race with it', async () => {
    const ada = await server.signIn();
    const upload = () => ada.call('POST /sync', { changes: logs(20) });
    const answers = await Promise.all([
      upload(),
      upload(),
      ada.call('DELETE /me'),
      upload(),
      upload(),
    ]);
    expect(answers.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
    expect((await everyRow()).filter((row) => row.includes(ada.userId))).toEqual([]);
  });
});

describe('the privacy page', () => {
  it('is served to anyone, and says how to delete an account', async () => {
    const { status, headers, body } = await server.call('GET /privacy');
    expect([status, headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
    expect(body).toContain('<h2>Deleting your account</h2>');
  });
});

describe('a restore from backup', () => {
  it('brings back no deleted account and no ended session', async () => {
    const [ada, phone] = [await athleteWithData(), await server.signIn()];
    const tablet = await server.signIn(phone.email);
    const restore = await server.backUp();
    await ada.call('DELETE /me');
    await phone.call('POST /auth/sign-out');

    await restore();
    expect((await ada.call('GET /sync')).body.error.code).toBe('account_deleted');
    expect((await everyRow()).filter((row) => row.includes(ada.userId))).toEqual([]);
    expect((await phone.call('GET /me')).status).toBe(401);
    expect((await tablet.call('GET /me')).status).toBe(200);
  });

  it('is noticed even after the restored server has stored more than it lost', async () => {
    const ada = await server.signIn();
    await ada.push(logs(2));
    const early = (await ada.pull()).cursor;
    const restore = await server.backUp();
    await ada.push(logs(3));
    const late = (await ada.pull()).cursor;

    await restore();
    expect((await ada.pull(late)).reset).toBe(true);
    await ada.push(logs(3));
    await ada.push(logs(4));

    const [fromLate, fromEarly] = [await ada.pull(late), await ada.pull(early)];
    expect([fromLate.reset, fromLate.changes.length]).toEqual([true, 9]);
    expect([fromEarly.reset, fromEarly.changes.length]).toEqual([undefined, 7]);
    expect((await ada.pull(fromLate.cursor)).reset).toBeUndefined();
  });
});

describe('limits', () => {
  it.each([
    ['POST /support', 65, 'This request can be at most 64 kB.'],
    ['POST /sync', 8193, 'This request can be at most 8192 kB.'],
  ])('%s refuses a body of %i kB', async (route, sizeKb, message) => {
    const ada = await server.signIn();
    const { status, body } = await ada.call(route, { text: 'a'.repeat(sizeKb * 1024) });
    expect([status, body.error]).toEqual([413, { code: 'too_large', message }]);
  });

  it('answers broken JSON, a missing body and a broken path in the usual form', async () => {
    const headers = { 'content-type': 'application/json' };
    for (const [path, body] of [
      ['/auth/code/request', '{"email'],
      ['/auth/code/request', ''],
      ['/events/%zz', ''],
    ]) {
      const answer = await fetch(server.url + path, { method: 'POST', headers, body });
      expect([answer.status, (await answer.json()).error.code]).toEqual([400, 'invalid_request']);
    }
  });

  it('a full account takes only what frees space, and messages to support', async () => {
    await server.restart({ STORAGE_MB_PER_ACCOUNT: '1' });
    const [ada, bo] = [await server.signIn(), await server.signIn()];
    // 5,000 two-byte letters and under 500 bytes of other fields, so 95 fit in 1 MB and 100 do not.
    const heavy = logs(100, { notes: 'é'.repeat(5000) });
    const results = await ada.push(heavy);
    expect(results.slice(0, 95).map(({ status }) => status)).toEqual(Array(95).fill('stored'));
    expect(results[99]).toMatchObject({ status: 'rejected', code: 'storage_full' });
    expect(results[99].reason).toContain('at most 1 MB');
    expect(await bo.push([heavy[99]])).toMatchObject([{ status: 'stored' }]);

    const emptied = change('workoutLog', { id: heavy[0].record.id, updatedAt: stamp(1) });
    const pleas = [1, 2, 3].map(() => change('supportMessage', { body: 'é'.repeat(5000) }));
    const next = await ada.push([heavy[1], heavy[99], emptied, heavy[99], ...pleas]);
    expect(next.map(({ code, status }) => code ?? status)).toEqual([
      'stored',
      'storage_full',
      ...Array(5).fill('stored'),
    ]);
    expect(
      await server.sql(`select stored_bytes = sum(octet_length(body)) as counted
        from users join records on user_id = users.id where user_id = '${ada.userId}' group by stored_bytes`),
    ).toEqual([{ counted: true }]);
  });

  it('forgets the marks of writes 50,000 changes back, and starts such a cursor over', async () => {
    const ada = await server.signIn();
    await ada.push(logs(1));
    const old = (await ada.pull()).cursor;
    await server.sql(`update users set head_position = 99998 where id = '${ada.userId}'`);
    await ada.push(logs(1));
    const recent = (await ada.pull()).cursor;
    await ada.push(logs(1));
    const [fromOld, fromRecent] = [await ada.pull(old), await ada.pull(recent)];
    expect([fromOld.reset, fromOld.changes.length]).toEqual([true, 3]);
    expect([fromRecent.reset, fromRecent.changes.length]).toEqual([undefined, 1]);
  });

  it('slows one busy account without slowing another on the same network', async () => {
    const [busy, calm] = [await server.signIn(), await server.signIn()];
    await server.restart({ REQUESTS_PER_MINUTE: '3' });
    for (const route of ['GET /me', 'GET /sync', 'GET /events']) {
      expect((await busy.call(route)).status).toBe(200);
    }
    const refused = await busy.call('GET /me');
    expect([refused.status, refused.body.error.code]).toEqual([429, 'rate_limited']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await calm.call('GET /me')).status).toBe(200);
  });
});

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
    expect(guardedRoutes).toHaveLength(13);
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
    expect((await tablet.pull()).changes).toHaveLength(7);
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

describe('deleting an account', () => {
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
    expect(left).toEqual(Array(2).fill(expect.stringMatching(/^sessions\([\w-]{43},\)$/)));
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

describe('a restore from backup', () => {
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

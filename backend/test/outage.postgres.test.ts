import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { describe, it } from 'vitest';
import { caller } from './support/caller';
import { logs } from './support/records';
import { startRelay } from './support/relay';
import { startServerProcess } from './support/serverProcess';
import { createTestDatabase } from './support/testDatabase';

/** A server process behind a relay, with every connection of its pools open. */
async function stage(onTestFinished) {
  const database = await createTestDatabase();
  const relay = await startRelay(database.environment.DATABASE_URL);
  const server = await startServerProcess({ ...database.environment, DATABASE_URL: relay.url });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    relay.close();
    await database.remove();
  });
  const ada = await server.signIn();
  await Promise.all(Array.from({ length: 30 }, () => ada.call('GET /events')));
  return { database, relay, server, ada, health: () => caller(() => server.url)('GET /health') };
}

const statusWithin = (ms, answer) =>
  Promise.race([answer.then(({ status }) => status), sleep(ms, 'no answer')]);

describe.concurrent('on PostgreSQL', () => {
  it('serves again within 15 s of a failover, and /health answers throughout', async ({
    expect,
    onTestFinished,
  }) => {
    const { relay, ada, health } = await stage(onTestFinished);
    await ada.push(logs(1));
    relay.fallSilent();
    const stuck = ada.call('POST /sync', { changes: logs(1) });
    expect(await statusWithin(3000, health())).toBe(503);
    relay.recover();

    const deadline = Date.now() + 15_000;
    for (let status; status !== 200 && Date.now() < deadline;) {
      status = await statusWithin(3000, health());
      expect([200, 503]).toContain(status);
    }
    const { status, headers } = await stuck;
    expect([status, headers.get('retry-after')]).toEqual([503, '2']);
    await expect
      .poll(async () => (await ada.call('GET /events')).status, { timeout: deadline - Date.now() })
      .toBe(200);
    expect((await ada.pull()).changes).toHaveLength(1);
  });

  it('ends within 10 s of SIGTERM while the database is silent', async ({
    expect,
    onTestFinished,
  }) => {
    const { relay, server, ada } = await stage(onTestFinished);
    relay.fallSilent();
    const stuck = ada.call('GET /sync');
    await sleep(200);
    expect(await Promise.race([server.stop(), sleep(10_000, 'still running')])).toBe(0);
    expect((await stuck).status).toBe(503);
  });

  it("signs in and syncs while an editor's lock holds the startlists", async ({
    expect,
    onTestFinished,
  }) => {
    const { database, server, ada } = await stage(onTestFinished);
    const startlist = `GET /events/${(await ada.call('GET /events')).body.events[0].id}/startlist`;
    const editor = new pg.Client(database.environment.DATABASE_URL);
    await editor.connect();
    await editor.query('begin; lock table startlist_entries');
    const blocked = Array.from({ length: 12 }, () => ada.call(startlist));
    await sleep(100);

    const synced = server.signIn().then((bo) => bo.call('POST /sync', { changes: logs(1) }));
    expect(await statusWithin(4000, synced)).toBe(200);
    const codes = (await Promise.all(blocked)).map(({ body }) => body.error.code);
    expect(codes).toEqual(Array(12).fill('unavailable'));
    await editor.end();
    expect((await ada.call(startlist)).status).toBe(200);
  });

  it('refuses at once what would queue behind too many queries', async ({
    expect,
    onTestFinished,
  }) => {
    const { relay, server } = await stage(onTestFinished);
    relay.fallSilent();
    const answers = Array.from({ length: 150 }, (_, device) =>
      caller(() => server.url, { authorization: `Bearer ${device}` })('GET /me'),
    );
    const statuses = await Promise.all(answers.map((answer) => statusWithin(3000, answer)));
    // 6 hold the connections and 64 wait for one.
    expect(statuses.filter((status) => status === 503).length).toBeGreaterThanOrEqual(80);
    await Promise.all(answers);
  });
});

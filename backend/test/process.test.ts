import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { signedIn } from './support/caller';
import { startMailServer } from './support/mailServer';
import { idsOf, logs } from './support/records';
import { runCommand, startServerProcess } from './support/serverProcess';
import { createReadyDatabase, readyEmbeddedDatabase } from './support/readyDatabase';

let database, server;

beforeAll(async () => {
  database = await createReadyDatabase();
  server = await startServerProcess(database.environment);
});
afterAll(async () => {
  await server.stop();
  await database.remove();
});

const signIn = async () => signedIn(() => server.url, await server.signIn());

describe('the server process', () => {
  it('loses nothing acknowledged to kill -9 during writes, and starts again at once', async () => {
    const ada = await signIn();
    const acknowledged = [];
    const write = async () => {
      for (;;) acknowledged.push(...(await ada.push(logs(5))).map(({ id }) => id));
    };
    for (const killAfter of [100, 300]) {
      const writers = Promise.allSettled([write(), write(), write(), write()]);
      await vi.waitUntil(() => acknowledged.length >= killAfter, { timeout: 30_000, interval: 3 });
      await server.stop('SIGKILL');
      await writers;
      server = await startServerProcess(database.environment);
    }
    const stored = new Set(idsOf((await ada.pullAll()).changes));
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
    expect(stored.size % 5).toBe(0);
  }, 120_000);

  it('finishes an upload in progress when it is asked to stop', async () => {
    const ada = await signIn();
    const upload = request(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ada.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(upload, 'continue');
    const stopped = server.stop('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 5000);
    upload.end(JSON.stringify({ changes: logs(1) }));
    const [answer] = await once(upload, 'response');

    expect((await json(answer)).results).toMatchObject([{ status: 'stored' }]);
    expect(await stopped).toBe(0);
    server = await startServerProcess(database.environment);
    expect((await ada.pull()).changes).toHaveLength(1);
  });

  it('ends within 10 s of SIGTERM while a mail hangs', async () => {
    const [ada, mail] = [await signIn(), await startMailServer()];
    mail.hanging = true;
    await server.stop();
    const settings = { SMTP_URL: mail.url, SUPPORT_INBOX: 'support@example.org' };
    server = await startServerProcess({ ...database.environment, ...settings });
    await ada.call('POST /support', { id: 'm', subject: 'Hello', body: 'Anyone there?' });
    await sleep(500);
    expect(await Promise.race([server.stop(), sleep(10_000, 'still running')])).toBe(0);
    await mail.close();
    server = await startServerProcess(database.environment);
  });

  it('keeps a second process off an embedded database, and names a port in use', async () => {
    const other = await readyEmbeddedDatabase();
    const clash = await runCommand([], { ...other.environment, PORT: new URL(server.url).port });
    expect([clash.status, clash.stderr]).toEqual([1, expect.stringMatching(/^Port \d+ is in use/)]);

    const first = await startServerProcess(other.environment);
    const second = await runCommand([], other.environment);
    expect([second.status, second.stderr]).toEqual([
      1,
      expect.stringContaining('is in use by another'),
    ]);
    expect((await first.signIn()).token).toHaveLength(43);
    await first.stop();
    await other.remove();
  }, 120_000);

  it('refuses production without PostgreSQL and mail', async () => {
    const { status, stderr } = await runCommand([], { NODE_ENV: 'production' });
    expect(status).toBe(1);
    expect(stderr).toContain('Set DATABASE_URL, SMTP_URL and SUPPORT_INBOX');
  });

  it('shows its usage for an unknown command', async () => {
    const { status, stderr } = await runCommand(['serv'], {});
    expect([status, stderr]).toEqual([1, expect.stringMatching(/Cannot run "serv"[^]*sql FILE/)]);
  });
});

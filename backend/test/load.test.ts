import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { logs } from './support/records';
import { startTestServer } from './support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const largeBatch = { changes: logs(100, { notes: 'a'.repeat(5000) }) };

/** Announces a body and sends none of it, so the upload stays in progress. */
async function stalledUpload({ token }, bytes) {
  const upload = request(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': bytes,
      expect: '100-continue',
    },
  }).on('error', () => undefined);
  onTestFinished(() => void upload.destroy());
  await once(upload, 'continue');
  await server.call('GET /health');
  return upload;
}

const refusalOf = ({ status, headers }) => [status, headers.get('retry-after')];

describe('work in progress', () => {
  it("is one large upload for an account, which stops neither its small ones nor another's", async () => {
    const [phone, bo] = [await server.signIn(), await server.signIn()];
    const tablet = await server.signIn(phone.email);
    const upload = await stalledUpload(phone, 3_000_000);

    expect(refusalOf(await tablet.call('POST /sync', largeBatch))).toEqual([429, '1']);
    expect(await tablet.push(logs(1))).toMatchObject([{ status: 'stored' }]);
    expect((await bo.call('POST /sync', largeBatch)).status).toBe(200);

    upload.destroy();
    await vi.waitFor(() => tablet.push(largeBatch.changes), 5000);
  });

  it("is bounded for an account's smaller requests together", async () => {
    const ada = await server.signIn();
    await stalledUpload(ada, 260_000);
    await stalledUpload(ada, 260_000);
    expect(refusalOf(await ada.call('GET /me'))).toEqual([429, '1']);
  });

  it('is eight large uploads over all accounts', async () => {
    for (let count = 0; count < 8; count++) await stalledUpload(await server.signIn(), 3_000_000);
    const ada = await server.signIn();
    expect(refusalOf(await ada.call('POST /sync', largeBatch))).toEqual([503, '2']);
    expect(await ada.push(logs(1))).toMatchObject([{ status: 'stored' }]);
  });
});

describe('a body that would be slow to parse', () => {
  it.each([
    ['empty splits', () => logs(500, { splits: Array(3000).fill({}) })],
    ['one endless list', () => logs(1, { splits: Array(60_000).fill(0) })],
    ['one endless map', () => logs(1, { ...Array(60_000).fill(0) })],
  ])('is refused whole: %s', async (_name, changes) => {
    const ada = await server.signIn();
    const { status, body } = await ada.call('POST /sync', { changes: changes() });
    expect([status, body.error.message]).toEqual([
      413,
      expect.stringContaining('lists and objects'),
    ]);
  });

  it('is not mistaken for notes full of braces, quotes and commas', async () => {
    const ada = await server.signIn();
    const results = await ada.push(logs(250, { notes: '"{[,\\'.repeat(1000) }));
    expect(results.filter(({ status }) => status === 'stored')).toHaveLength(250);
  });
});

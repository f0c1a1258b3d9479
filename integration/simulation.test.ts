import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { configureApi } from '../frontend/services/api/client';
import { FakeApi } from '../frontend/test/support/fakeApi';
import { simulateActs } from './support/actSimulation';
import { startRealApi } from './support/realApi';
import { simulate } from './support/simulation';

const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

describe('three devices on a bad network, against the real API', () => {
  let server;
  beforeAll(async () => void (server = await startRealApi()));
  afterAll(() => server.close());

  test.each(seeds(8))('converge and lose no log: seed %i', async (seed) => {
    const world = { signIn: await server.signIn(), restartServer: () => server.restart() };
    const { logs, dropped } = await simulate(seed, world);
    expect(logs + dropped).toBeGreaterThan(0);
  });
});

// A restore of the real database takes seconds, so the many restores run on the fake.
test('three devices converge and lose no log when the server is also restored from backups', async () => {
  let restores = 0;
  for (const seed of seeds(40)) {
    const api = new FakeApi();
    configureApi({ adapter: api.adapter });
    const email = 'sam@example.test';
    const world = { signIn: api.signIn(email), backUp: () => api.account(email).backUp() };
    const outcome = await simulate(seed, world).catch((cause) => {
      throw new Error(`Seed ${seed} failed.`, { cause });
    });
    restores += outcome.restores;
  }
  expect(restores).toBeGreaterThan(20);
});

test.each(seeds(10))(
  'after random acts on three devices, all show each act that no later one replaced: seed %i',
  async (seed) => {
    const api = new FakeApi();
    configureApi({ adapter: api.adapter });
    const { acts } = await simulateActs(seed, api.signIn('sam@example.test'));
    expect(acts).toBeGreaterThan(10);
  },
);

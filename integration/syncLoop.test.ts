import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { call, configureApi } from '../frontend/services/api/client';
import { SyncLoop } from '../frontend/services/sync/syncLoop';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function failingLoop() {
  const triedAtSec: number[] = [];
  const sync = async () => {
    triedAtSec.push(Date.now() / 1000);
    throw new Error('Offline.');
  };
  return { triedAtSec, loop: new SyncLoop(sync, () => {}) };
}

test.each([
  [1, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]],
  [0, [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]],
])('with jitter %i, the waits between tries are %j seconds', async (jitter, waits) => {
  vi.spyOn(Math, 'random').mockReturnValue(jitter);
  const { triedAtSec, loop } = failingLoop();
  await loop.request();
  await vi.advanceTimersByTimeAsync(1_200_000);
  expect(triedAtSec.slice(1, 11).map((sec, index) => sec - triedAtSec[index])).toEqual(waits);
});

test('a request does not wait out the backoff, and nothing runs once stopped', async () => {
  const { triedAtSec, loop } = failingLoop();
  await loop.request();
  await loop.request();
  loop.stop();
  await loop.request();
  await vi.advanceTimersByTimeAsync(1_200_000);
  expect(triedAtSec).toEqual([0, 0]);
});

test('requests made during a sync become one more sync after it', async () => {
  const startedAtMs: number[] = [];
  const slowSync = async () => {
    startedAtMs.push(Date.now());
    await new Promise((resolve) => setTimeout(resolve, 100));
  };
  const loop = new SyncLoop(slowSync, () => {});
  for (let request = 0; request < 4; request++) {
    void loop.request();
    await vi.advanceTimersByTimeAsync(10);
  }
  await vi.advanceTimersByTimeAsync(10_000);
  expect(startedAtMs).toEqual([0, 100]);
});

test.each([
  ['seconds', '30'],
  ['a date', new Date(30_000).toUTCString()],
])(
  'after Retry-After in %s nothing is sent before that time, whoever asks',
  async (_form, header) => {
    vi.spyOn(Math, 'random').mockReturnValue(1);
    const triedAtSec: number[] = [];
    configureApi({
      adapter: async () => {
        triedAtSec.push(Date.now() / 1000);
        throw { response: { status: 429, headers: { 'retry-after': header } } };
      },
    });
    const loop = new SyncLoop(
      () => call({ url: '/sync' }),
      () => {},
    );
    await loop.request();
    await vi.advanceTimersByTimeAsync(29_000);
    await loop.request();
    await vi.advanceTimersByTimeAsync(4000);
    expect(triedAtSec).toEqual([0, 32]);
  },
);

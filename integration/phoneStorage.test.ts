import { beforeEach, expect, test, vi } from 'vitest';
import { configureApi } from '../frontend/services/api/client';
import { deviceStore } from '../frontend/services/storage/deviceStore';
import { FakeApi } from '../frontend/test/support/fakeApi';
import { logChange, manyLogs } from '../frontend/test/support/records';
import { Device } from './support/device';

// AsyncStorage as its source has it. RNCAsyncStorage.mm goes on after a key fails, and caches the
// value that it failed to write. AsyncStorage.native.ts joins one tick's reads, by `indexOf`.
const native = vi.hoisted(() => ({
  disk: new Map<string, string>(),
  cache: new Map<string, string>(),
  refuses: (_key: string) => false,
  comparisons: 0,
  queued: 0,
}));

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...native.disk.keys()],
    async multiGet(keys: string[]) {
      keys.forEach(() => (native.comparisons += native.queued++));
      await new Promise(setImmediate);
      native.queued = 0;
      return keys.map((key) => [
        key,
        native.disk.has(key) ? (native.cache.get(key) ?? native.disk.get(key)) : null,
      ]);
    },
    async multiSet(pairs: [string, string][]) {
      for (const [key, value] of pairs) {
        native.cache.set(key, value);
        if (!native.refuses(key)) native.disk.set(key, value);
      }
      if (pairs.some(([key]) => native.refuses(key))) throw new Error('Failed to write value.');
    },
    multiRemove: async (keys: string[]) => keys.forEach((key) => native.disk.delete(key)),
  },
}));

let api: FakeApi, phone: Device;

async function restart() {
  native.refuses = () => false;
  native.cache.clear();
  await phone.launch();
}

beforeEach(async () => {
  native.disk.clear();
  api = new FakeApi();
  configureApi({ adapter: api.adapter });
  phone = new Device(api.signIn('sam@example.test'), deviceStore as never);
  await restart();
  await phone.sync();
});

test('a download with one record that the phone fails to write does not move the cursor past it', async () => {
  for (const log of manyLogs(3)) api.account('sam@example.test').push(log);
  native.refuses = (key) => key.endsWith('/log-1');
  await expect(phone.sync()).rejects.toThrow('Not saved');
  await restart();
  await phone.sync();
  expect(await phone.store.loadLogs(['log-0', 'log-1', 'log-2'])).toHaveLength(3);
});

test('an edit that failed is really written when it is saved again', async () => {
  await phone.save(logChange({ rpe: 5 }));
  native.refuses = (key) => key.endsWith('/log');
  await expect(phone.save(logChange({ rpe: 8 }))).rejects.toThrow('Not saved');
  native.refuses = () => false;
  await phone.save(logChange({ rpe: 8 }));
  await restart();
  expect(await phone.store.loadLogs(['log'])).toMatchObject([{ rpe: 8 }]);
});

test('reading 10,000 keys compares each with about a hundred others, and not with thousands', async () => {
  const keys = Array.from({ length: 10_000 }, (_, index) => `key-${index}`);
  native.disk.set('key-9999', 'last');
  native.comparisons = 0;
  expect((await deviceStore.read(keys)).at(-1)).toBe('last');
  expect(native.comparisons / keys.length).toBeLessThan(100);
});

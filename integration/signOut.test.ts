import { beforeEach, expect, test, vi } from 'vitest';
import { configureApi } from '../frontend/services/api/client';
import { deviceStore } from '../frontend/services/storage/deviceStore';
import { readSignOuts, writeSignOuts } from '../frontend/services/storage/signInStore';
import { beginSignOut, finishSignOuts, keepSignIn } from '../frontend/services/sync/signOuts';
import { FakeApi } from '../frontend/test/support/fakeApi';
import { logChange } from '../frontend/test/support/records';
import { Device } from './support/device';
import { type MemoryDisk } from './support/memoryDisk';

vi.mock('../frontend/services/storage/deviceStore', async () => ({
  deviceStore: new (await import('./support/memoryDisk')).MemoryDisk(),
}));
vi.mock('../frontend/services/storage/secrets', () => {
  const keychain = new Map();
  return {
    readSecret: async (key) => keychain.get(key),
    writeSecret: async (key, text) => void keychain.set(key, text),
  };
});

const EMAIL = 'sam@example.test';
const disk = deviceStore as MemoryDisk;
let api: FakeApi, signIn, restore: () => void;

const onServer = () =>
  api
    .account(EMAIL)
    .stored('workoutLog')
    .map(({ id }) => id)
    .sort();
const onDevice = () =>
  [...disk.entries.keys()].flatMap((key) => /workoutLog\/(.*)/.exec(key)?.[1] ?? []).sort();

beforeEach(async () => {
  disk.entries.clear();
  await writeSignOuts([]);
  api = new FakeApi();
  configureApi({ adapter: api.adapter });
  signIn = api.signIn(EMAIL);
  await keepSignIn(signIn);
  restore = api.account(EMAIL).backUp();
  const phone = await new Device(signIn, disk).launch();
  await phone.save(logChange({ id: 'synced' }));
  await phone.sync();
  await phone.save(logChange({ id: 'waiting' }));
  api.network = 'offline';
  await beginSignOut(signIn);
  await finishSignOuts();
  api.network = 'up';
});

test('offline, nothing is discarded; the next connection uploads what a restored server lacks, clears and revokes', async () => {
  restore();
  expect([onDevice(), onServer(), api.tokens.size]).toEqual([['synced', 'waiting'], [], 1]);
  await finishSignOuts();
  expect([onDevice(), onServer(), api.tokens.size]).toEqual([[], ['synced', 'waiting'], 0]);
  expect(await readSignOuts()).toEqual([]);
});

test('signing in again first revokes only the old session, and clears nothing', async () => {
  const again = api.signIn(EMAIL);
  await keepSignIn(again);
  await finishSignOuts();
  expect([onDevice(), [...api.tokens.keys()]]).toEqual([['synced', 'waiting'], [again.token]]);
});

test('signing in again while it is being finished clears nothing', async () => {
  api.delayMs = 20;
  const finishing = finishSignOuts();
  await vi.waitFor(() => expect(onServer()).toContain('waiting'), { interval: 1 });
  await keepSignIn(api.signIn(EMAIL));
  await finishing;
  expect(onDevice()).toEqual(['synced', 'waiting']);
});

test('a session that the server no longer knows is forgotten, and its records are kept', async () => {
  api.revokeTokens();
  await finishSignOuts();
  expect([onDevice(), await readSignOuts()]).toEqual([['synced', 'waiting'], []]);
});

test('an account deleted elsewhere meanwhile is erased from the device', async () => {
  api.deleteAccount(EMAIL);
  await finishSignOuts();
  expect([...disk.entries.keys()]).toEqual([]);
});

import path from 'node:path';
import type { Profile } from '@hyrox/domain/model/profile';
import type { Change } from '@hyrox/domain/model/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { configureApi } from '@/services/api/client';
import { syncApiFor } from '@/services/api/syncApi';
import { AccountFolder } from '@/services/storage/accountFolder';
import { deviceStore } from '@/services/storage/deviceStore';
import { rememberAccount } from '@/services/storage/earlierAccount';
import { queryClient } from '@/services/storage/queryCache';
import { RecordStore } from '@/services/storage/recordStore';
import { writeSignIn } from '@/services/storage/signInStore';
import { syncOnce } from '@/services/sync/syncOnce';
import { FakeApi } from './fakeApi';
import { aProfile } from './records';

export const EMAIL = 'sam@example.test';

interface Options {
  path?: string;
  /** The fake clock's start, such as `2027-01-11T09:00:00`. */
  now?: string;
  /** False leaves the device blank; the account and its records are then only on the server. */
  signedIn?: boolean;
  /** Fields over `aProfile()`, or null for an account that has not been through onboarding. */
  profile?: Partial<Profile> | null;
  /** On the server, and on the device when signed in. For a plan: `planRecords(plan)`. */
  records?: Change[];
  api?: FakeApi;
}

/** Moves the fake clock on, and lets storage, sync and the screens catch up. */
export async function passTime(ms = 500) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

async function launch(url: string) {
  const now = Date.now();
  renderRouter(path.join(__dirname, '../../app'), { initialUrl: url });
  // renderRouter installs a new fake clock.
  jest.setSystemTime(now);
  // React runs the effects of the first paint, which start the rest, only between these.
  for (const ms of [0, 100, 400]) await passTime(ms);
}

/** Starts the whole app against the fake API, on jest's fake timers, and waits until it has settled. */
export async function renderApp(options: Options = {}) {
  jest.useFakeTimers(options.now ? { now: new Date(options.now) } : {});
  const { path: url = '/', signedIn = true, profile, records = [], api = new FakeApi() } = options;
  const account = api.account(EMAIL);
  const seeds = [...records];
  if (profile !== null) {
    seeds.unshift({ type: 'profile', record: aProfile({ id: account.userId, ...profile }) });
  }
  for (const change of seeds) {
    const { id, reason } = account.push(change);
    if (reason) throw new Error(`The seeded ${change.type} ${id} is refused: ${reason}`);
  }

  await AsyncStorage.clear();
  queryClient.clear();
  onlineManager.setOnline(true);
  configureApi({ adapter: api.adapter });
  const signIn = signedIn ? api.signIn(EMAIL) : undefined;
  await writeSignIn(signIn);
  if (signIn) {
    await rememberAccount(deviceStore, signIn);
    const host = { nowMs: Date.now, show() {}, announce() {} };
    const store = new RecordStore(new AccountFolder(deviceStore, signIn.userId), host);
    await syncOnce(store, syncApiFor(signIn.token), Date.now);
  }
  await launch(url);

  return {
    api,
    userId: account.userId,
    /** The live records of one type that the server holds. */
    stored: (type: Change['type']) => account.stored(type),
    /** Airplane mode off or on. */
    async setOnline(online: boolean) {
      api.network = online ? 'up' : 'offline';
      act(() => onlineManager.setOnline(online));
      await passTime();
    },
    /** Kills the app and opens it again. Only the device's storage is carried over. */
    async relaunch(nextUrl = '/') {
      screen.unmount();
      await launch(nextUrl);
    },
  };
}

import { type SignInAnswer } from '@hyrox/domain/model/api';
import { setBearer } from '../api/client';
import { syncApiFor } from '../api/syncApi';
import { AccountFolder, StorageError } from '../storage/accountFolder';
import { setSlotFolder } from '../storage/accountSlots';
import { deviceStore } from '../storage/deviceStore';
import { tellOtherTabs } from '../storage/otherTabs';
import { persistQueries } from '../storage/queryCache';
import { RecordStore, type StoreView } from '../storage/recordStore';
import { type SyncActivity, SyncLoop } from './syncLoop';
import { syncOnce } from './syncOnce';

/** Everything that belongs to the signed-in account. It is opened and closed as one. */
export interface OpenAccount {
  signIn: SignInAnswer;
  folder: AccountFolder;
  records: RecordStore;
  loop: SyncLoop;
}

interface Listeners {
  onView(view: StoreView): void;
  onActivity(activity: Partial<SyncActivity>): void;
  onTokenRefused(code: string): void;
}

let current: (OpenAccount & { forgetQueries(): void }) | undefined;

export function findOpenAccount(): OpenAccount | undefined {
  return current;
}

export function openAccount(): OpenAccount {
  if (!current) throw new StorageError('You are signed out. Sign in again.');
  return current;
}

export function closeAccount(): void {
  current?.loop.stop();
  current?.folder.close();
  current?.forgetQueries();
  current = undefined;
  setSlotFolder(undefined);
  setBearer(undefined);
}

export function switchToAccount(signIn: SignInAnswer, listeners: Listeners): OpenAccount {
  closeAccount();
  const nowMs = (): number => Date.now();
  const folder = new AccountFolder(deviceStore, signIn.userId);
  const records = new RecordStore(folder, {
    nowMs,
    // A read that ends after sign-out must not put its records on the next account's screens.
    show: (view) => current?.folder === folder && listeners.onView(view),
    announce: tellOtherTabs,
  });
  const api = syncApiFor(signIn.token);
  const loop = new SyncLoop(() => syncOnce(records, api, nowMs), listeners.onActivity);
  current = { signIn, folder, records, loop, forgetQueries: persistQueries(folder) };
  setSlotFolder(folder);
  setBearer({ token: signIn.token, onRefused: listeners.onTokenRefused });
  return current;
}

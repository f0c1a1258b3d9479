import { type SignInAnswer } from '@hyrox/domain/model/api';
import { type Origin } from '@hyrox/domain/model/origin';
import { create } from 'zustand';
import { apiAddress } from '@/services/api/address';
import { deleteMe } from '@/services/api/authApi';
import { configureApi } from '@/services/api/client';
import { AccountFolder } from '@/services/storage/accountFolder';
import { deviceStore } from '@/services/storage/deviceStore';
import {
  copyFolder,
  findEarlierFolder,
  forgetAccount,
  rememberAccount,
} from '@/services/storage/earlierAccount';
import { QUERY_CACHE_KEY } from '@/services/storage/queryCache';
import { type StoreView } from '@/services/storage/recordStore';
import { readSignIn, writeSignIn } from '@/services/storage/signInStore';
import {
  closeAccount,
  findOpenAccount,
  type OpenAccount,
  openAccount,
  switchToAccount,
} from '@/services/sync/openAccount';
import { beginSignOut, finishSignOuts, keepSignIn } from '@/services/sync/signOuts';
import { ask, dismissFeedback } from '@/utils/feedback';
import { newId } from '@/utils/origin';
import { useRecords } from './records';
import { useSync } from './sync';

interface Account {
  /** `first_sync` lasts until this device has downloaded the account once. */
  status: 'loading' | 'signed_out' | 'first_sync' | 'ready';
  userId?: string;
  /** After a 401 it stays, to fill in the sign-in form. */
  email?: string;
  /** Why the athlete is signed out, when they did not ask to be. */
  notice?: string;
}

export const useAccount = create<Account>(() => ({ status: 'loading' }));

export function currentOrigin(): Origin {
  return { userId: openAccount().signIn.userId, now: new Date().toISOString(), newId };
}

function showView({ records, ...sync }: StoreView): void {
  useRecords.setState(records, true);
  useSync.setState(sync);
  const { userId, email } = openAccount().signIn;
  const status = sync.lastSyncAt ? 'ready' : 'first_sync';
  if (useAccount.getState().status !== status) useAccount.setState({ status, userId, email }, true);
}

function leave(account: Omit<Account, 'userId'>): void {
  closeAccount();
  dismissFeedback();
  useAccount.setState(account, true);
  useRecords.setState(useRecords.getInitialState(), true);
  useSync.setState(useSync.getInitialState(), true);
}

/** The token goes last: if the app is killed before that, the next 401 finishes the job. */
async function wipe({ folder, signIn }: OpenAccount): Promise<void> {
  leave({ status: 'signed_out', notice: 'Your account and its data have been deleted.' });
  await folder.erase('');
  await forgetAccount(deviceStore, signIn.email);
  await writeSignIn(undefined);
}

async function onTokenRefused(code: string): Promise<void> {
  const account = openAccount();
  if (code === 'account_deleted') return wipe(account);
  leave({
    status: 'signed_out',
    email: account.signIn.email,
    notice: 'You were signed out. Sign in again: everything on this device has been kept.',
  });
  await writeSignIn(undefined);
}

async function enter(signIn: SignInAnswer): Promise<void> {
  const { records, loop } = switchToAccount(signIn, {
    onView: showView,
    onActivity: (activity) => useSync.setState(activity),
    onTokenRefused: (code) => void onTokenRefused(code),
  });
  try {
    await records.open();
    if (!records.hasSynced) void loop.request();
  } catch (error) {
    const notice = `Your data on this device could not be opened. ${(error as Error).message}`;
    leave({ status: 'signed_out', email: signIn.email, notice });
  }
}

/** Opens the account whose token is on the device, without asking the network. */
export async function resumeAccount(): Promise<void> {
  const signIn = await readSignIn().catch(() => undefined);
  if (signIn && signIn.token === findOpenAccount()?.signIn.token) return;
  if (!signIn) {
    // A browser makes its database at the first use, which would otherwise hold up signing in.
    deviceStore.read([]).catch(() => undefined);
    return leave({ status: 'signed_out' });
  }
  leave({ status: 'loading' });
  await enter(signIn);
}

/** At the app's start. Calling it again does no harm. */
export function startAccount(): void {
  configureApi({ baseURL: apiAddress() });
  void resumeAccount().then(finishSignOuts);
}

/** Closes the account and keeps its token, as quitting the app does. */
export function suspendAccount(): void {
  leave({ status: 'loading' });
}

/** The earlier account may have been lost in a restore or deleted on purpose; only the athlete knows. */
async function settleEarlierAccount(signIn: SignInAnswer): Promise<void> {
  const earlier = await findEarlierFolder(deviceStore, signIn);
  if (!earlier) return;
  const choice = await ask({
    title: 'Keep the training on this device?',
    message: `It belongs to an earlier account of ${signIn.email}, which the server no longer has. This may be the only copy.`,
    choices: [
      { label: 'Keep it', value: 'keep' },
      { label: 'Erase it', value: 'erase', variant: 'danger' },
    ],
    cancel: false,
  });
  if (!choice) throw new Error('Signing in was interrupted. Get a new code and try again.');
  if (choice === 'keep') await copyFolder(earlier, new AccountFolder(deviceStore, signIn.userId));
  await earlier.erase('');
}

export async function completeSignIn(signIn: SignInAnswer): Promise<void> {
  await settleEarlierAccount(signIn);
  await keepSignIn(signIn);
  await Promise.all([enter(signIn), rememberAccount(deviceStore, signIn)]);
}

/** The account's records stay on the device, for it alone, until the server is known to have them. */
export async function signOut(): Promise<void> {
  const { signIn, folder } = openAccount();
  await beginSignOut(signIn);
  leave({ status: 'signed_out' });
  await folder.erase(QUERY_CACHE_KEY);
  void finishSignOuts();
}

/** Needs a connection, and rejects with an `ApiError` without one. */
export async function deleteAccount(): Promise<void> {
  const account = openAccount();
  await deleteMe(account.signIn.token);
  await wipe(account);
}

import { type SignInAnswer } from '@hyrox/domain/model/api';
import { createTurns } from '../../utils/inTurn';
import { ApiError } from '../api/apiError';
import { revokeToken } from '../api/authApi';
import { syncApiFor } from '../api/syncApi';
import { AccountFolder } from '../storage/accountFolder';
import { clearSynced } from '../storage/clearSynced';
import { deviceStore } from '../storage/deviceStore';
import { forgetAccount } from '../storage/earlierAccount';
import { RecordStore } from '../storage/recordStore';
import { readSignIn, readSignOuts, writeSignIn, writeSignOuts } from '../storage/signInStore';
import { syncOnce } from './syncOnce';

// Signing out takes effect at once, and is finished when the server can be reached. Only a sync shows
// that the server has every record, since it may have been restored from a backup.

/** For who is signed in and out, and what is cleared for it. Nothing in it waits on the network. */
const inTurn = createTurns();
const oneRunAtATime = createTurns();
let syncing: { userId: string; folder: AccountFolder } | undefined;

export function beginSignOut(signIn: SignInAnswer): Promise<void> {
  return inTurn(async () => {
    await writeSignOuts([...(await readSignOuts()), signIn]);
    await writeSignIn(undefined);
  });
}

/** Takes the account's folder back from a sign-out that is still under way. */
export function keepSignIn(signIn: SignInAnswer): Promise<void> {
  return inTurn(() => {
    if (syncing?.userId === signIn.userId) syncing.folder.close();
    return writeSignIn(signIn);
  });
}

function unlessSignedIn(userId: string, task: () => Promise<void> | void): Promise<void> {
  return inTurn(async () => {
    if ((await readSignIn())?.userId !== userId) await task();
  });
}

async function syncAndClear({ userId, token }: SignInAnswer, folder: AccountFolder): Promise<void> {
  await unlessSignedIn(userId, () => void (syncing = { userId, folder }));
  if (syncing?.folder !== folder) return;
  const nowMs = (): number => Date.now();
  const store = new RecordStore(folder, { nowMs, show() {}, announce() {} });
  await store.open();
  // A device that never finished its first download holds nothing that it alone has.
  if (store.hasSynced) await syncOnce(store, syncApiFor(token), nowMs);
  await unlessSignedIn(userId, () => (folder.isClosed ? undefined : clearSynced(folder)));
}

async function finish(signOut: SignInAnswer): Promise<void> {
  const folder = new AccountFolder(deviceStore, signOut.userId);
  try {
    // The app was killed between the two writes of `beginSignOut`, so this session is still in use.
    if ((await readSignIn())?.token === signOut.token) return;
    await syncAndClear(signOut, folder);
    await revokeToken(signOut.token);
  } catch (error) {
    const code = error instanceof ApiError ? error.code : undefined;
    if (code === 'account_deleted') {
      await folder.erase('');
      await forgetAccount(deviceStore, signOut.email);
    } else if (code !== 'unauthorized') {
      throw error;
    }
  }
}

/** Never rejects: what cannot be finished now waits for the next call. */
export function finishSignOuts(): Promise<void> {
  return oneRunAtATime(async () => {
    for (const signOut of await readSignOuts()) {
      await finish(signOut);
      await inTurn(async () =>
        writeSignOuts((await readSignOuts()).filter(({ token }) => token !== signOut.token)),
      );
    }
  }).catch(() => undefined);
}

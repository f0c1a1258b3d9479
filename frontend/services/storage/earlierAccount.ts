import { type SignInAnswer } from '@hyrox/domain/model/api';
import { type Change } from '@hyrox/domain/model/records';
import { AccountFolder } from './accountFolder';
import { type KeyValueStore } from './keyValueStore';
import { OUTBOX, refOf, SLOTS, SYNCED } from './layout';

// A server restored from a backup older than the account gives the same address a new id. This
// device then holds the only copy of the athlete's training, in the old id's folder.

const keyOf = (email: string): string => `lastUserId/${email}`;

/** Notes whose folder was left behind, by address. */
export function rememberAccount(device: KeyValueStore, signIn: SignInAnswer): Promise<void> {
  return device.update([], () => [[keyOf(signIn.email), signIn.userId]]);
}

export function forgetAccount(device: KeyValueStore, email: string): Promise<void> {
  return device.update([], () => [[keyOf(email), undefined]]);
}

/** The folder that this address had under another id, if it still holds records. */
export async function findEarlierFolder(
  device: KeyValueStore,
  { email, userId }: SignInAnswer,
): Promise<AccountFolder | undefined> {
  const [earlierId] = await device.read([keyOf(email)]);
  if (!earlierId || earlierId === userId) return undefined;
  const folder = new AccountFolder(device, earlierId);
  const keys = await folder.keys(SYNCED, OUTBOX);
  return keys.length > 0 ? folder : undefined;
}

/** Queues every record of `from` in `to`, with its own stamp. Unsynced versions go last, and so win. */
export async function copyFolder(from: AccountFolder, to: AccountFolder): Promise<void> {
  await from.scan<Change>(SYNCED, (entries) =>
    to.write(entries.map(([, change]) => [OUTBOX + refOf(change), { change }])),
  );
  for (const prefix of [OUTBOX, SLOTS]) await from.scan(prefix, (entries) => to.write(entries));
}

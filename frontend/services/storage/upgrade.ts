import { type Change } from '@hyrox/domain/model/records';
import { type AccountFolder } from './accountFolder';
import {
  META_KEY,
  type Meta,
  type Month,
  MONTHS,
  monthEntryOf,
  monthKeyOf,
  STORE_VERSION,
  SYNCED,
  VERSION_1_MONTHS,
} from './layout';

// Version 1's records are valid as they are. Only its summaries lack what is now read from them.

/** First of all, so that the earlier release no longer opens the folder. */
export function raiseVersion(folder: AccountFolder): Promise<void> {
  return folder.update([META_KEY], ([meta]) =>
    meta ? [[META_KEY, { ...(meta as Meta), version: STORE_VERSION }]] : [],
  );
}

async function rebuildMonth(folder: AccountFolder, oldKey: string): Promise<string> {
  const key = MONTHS + oldKey.slice(VERSION_1_MONTHS.length);
  const [old] = await folder.read<Month>([oldKey]);
  if (!old) return key;
  const stored = await folder.read<Change>(
    Object.keys(old).map((id) => `${SYNCED}workoutLog/${id}`),
  );
  const entries = stored.flatMap((change) =>
    change?.type === 'workoutLog' && monthKeyOf(change.record) === key
      ? [[change.record.id, monthEntryOf(change.record)] as const]
      : [],
  );
  // Another browser tab may have rebuilt the month meanwhile, and added to it.
  await folder.update([key], ([month]) => [
    [key, { ...Object.fromEntries(entries), ...(month as Month | undefined) }],
    [oldKey, undefined],
  ]);
  return key;
}

/**
 * Rebuilds from their logs the version 1 months among `keys`, and gives the keys as they are now.
 * Each month is one write, so a long history neither holds up the start nor begins again after a kill.
 */
export async function upgradeMonths(folder: AccountFolder, keys: string[]): Promise<string[]> {
  const current: string[] = [];
  for (const key of keys) {
    current.push(key.startsWith(VERSION_1_MONTHS) ? await rebuildMonth(folder, key) : key);
  }
  return current;
}

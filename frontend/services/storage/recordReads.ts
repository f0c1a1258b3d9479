import { type Change } from '@hyrox/domain/model/records';
import { type AccountFolder, StorageError } from './accountFolder';
import {
  type Meta,
  META_KEY,
  type Month,
  MONTHS,
  NEW_META,
  OUTBOX,
  type OutboxEntry,
  refOf,
  STORE_VERSION,
  SYNCED,
  VERSION_1_MONTHS,
} from './layout';
import { type RecordIndex, TABLE_TYPES } from './recordIndex';
import { upgradeMonths } from './upgrade';

export function checkedMeta(stored: unknown): Meta {
  const meta = (stored as Meta | undefined) ?? NEW_META;
  if (meta.version <= STORE_VERSION) return meta;
  throw new StorageError('Your data was saved by a newer version of the app. Update the app.');
}

/** The keys of all that memory holds, which leaves out whole logs. */
export async function everyKey(folder: AccountFolder): Promise<string[]> {
  const tables = TABLE_TYPES.map((type) => `${SYNCED}${type}/`);
  return upgradeMonths(folder, await folder.keys(OUTBOX, MONTHS, VERSION_1_MONTHS, ...tables));
}

/** Adds what `keys` hold to `index`, and gives the outbox entries among them by ref. */
export async function readInto(
  index: RecordIndex,
  folder: AccountFolder,
  keys: string[],
): Promise<{ meta: Meta; outbox: Map<string, OutboxEntry> }> {
  const [stored, ...values] = await folder.read([META_KEY, ...keys]);
  const meta = checkedMeta(stored);
  const entries: OutboxEntry[] = [];
  keys.forEach((key, at) => {
    if (!values[at]) return;
    if (key.startsWith(OUTBOX)) entries.push(values[at] as OutboxEntry);
    else if (key.startsWith(MONTHS)) index.mergeMonth(values[at] as Month);
    else index.merge(values[at] as Change);
  });
  for (const { change } of entries) index.merge(change);
  return { meta, outbox: new Map(entries.map((entry) => [refOf(entry.change), entry])) };
}

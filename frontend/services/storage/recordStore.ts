import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Change } from '@hyrox/domain/model/records';
import { isBefore } from '@hyrox/domain/sync/stamps';
import { createTurns } from '../../utils/inTurn';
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
  START_KEY,
  STORE_VERSION,
  SYNCED,
} from './layout';
import { RecordIndex, type Records, startKeysOf, TABLE_TYPES } from './recordIndex';
import {
  commit,
  type Draft,
  monthKeys,
  versionKeys,
  writePulled,
  writeRefusals,
  writeRequeued,
  writeRestamped,
  writeSaves,
} from './recordWrites';

export interface StoreView {
  records: Records;
  outbox: OutboxEntry[];
  lastSyncAt: string | undefined;
}

export interface StoreHost {
  nowMs(): number;
  show(view: StoreView): void;
  /** Called after a write that another browser tab should read. */
  announce(): void;
}

/** How many whole records are held in memory at once when all are looked through. */
const SCAN_SIZE = 200;

/** One account's records on this device: on disk, mirrored in memory, with the outbox. */
export class RecordStore {
  private readonly folder: AccountFolder;
  private readonly host: StoreHost;
  // Disk and memory change together, so no read may overtake a write.
  private readonly inTurn = createTurns();
  private index = new RecordIndex();
  private outbox = new Map<string, OutboxEntry>();
  private meta = NEW_META;
  private startKeys: string[] = [];
  private unannounced = false;

  constructor(folder: AccountFolder, host: StoreHost) {
    this.folder = folder;
    this.host = host;
  }

  get cursor(): string {
    return this.meta.cursor;
  }

  get waiting(): OutboxEntry[] {
    return [...this.outbox.values()];
  }

  /** Reads only what Today needs. `loadHistory` reads the rest. */
  open(): Promise<void> {
    return this.inTurn(async () => {
      const [startKeys = []] = await this.folder.read<string[]>([START_KEY]);
      this.startKeys = startKeys;
      await this.readIntoMemory(startKeys);
      // Without this, a lost start list would send a returning athlete to onboarding.
      if (!this.index.snapshot().profile) await this.readEverything();
      await this.publish();
    });
  }

  loadHistory(): Promise<void> {
    return this.inTurn(async () => {
      if (this.index.historyLoaded) return;
      await this.readEverything();
      await this.publish();
    });
  }

  /** Picks up what another browser tab wrote. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      await this.readEverything(new RecordIndex());
      await this.publish();
    });
  }

  save(changes: Change[]): Promise<void> {
    return this.saveDerived(() => changes).then(() => undefined);
  }

  /** Saves what `derive` makes of the records, with no other save in between. Resolves to how many. */
  saveDerived(derive: (records: Records) => Change[]): Promise<number> {
    return this.inTurn(async () => {
      const changes = derive(this.index.snapshot());
      if (changes.length === 0) return 0;
      await this.write(versionKeys(changes), (draft) =>
        writeSaves(draft, changes, this.host.nowMs()),
      );
      await this.publish();
      return changes.length;
    });
  }

  /** In the order asked, leaving out logs that are deleted or unknown. */
  loadLogs(ids: readonly string[]): Promise<WorkoutLog[]> {
    return this.inTurn(async () => {
      const refs = ids.map((id) => `workoutLog/${id}`);
      const synced = await this.folder.read<Change>(refs.map((ref) => SYNCED + ref));
      return refs.flatMap((ref, index) => {
        const change = this.outbox.get(ref)?.change ?? synced[index];
        return change?.type === 'workoutLog' && !change.record.deleted ? [change.record] : [];
      });
    });
  }

  /** Screens see nothing of it until `showPulled`, since a page can end in the middle of a plan. */
  applyPulled(changes: Change[], meta: Partial<Meta>): Promise<void> {
    return this.inTurn(() =>
      this.write([...versionKeys(changes), ...monthKeys(changes)], (draft) => {
        writePulled(draft, changes);
        draft.setMeta(meta);
      }),
    );
  }

  showPulled(): Promise<void> {
    return this.inTurn(() => this.publish());
  }

  restamp(refused: Change[]): Promise<void> {
    return this.edit(refused, (draft) => writeRestamped(draft, refused, this.host.nowMs()));
  }

  /** An entry without a `refusal` goes back in the queue. */
  setRefusals(entries: OutboxEntry[]): Promise<void> {
    const changes = entries.map(({ change }) => change);
    return this.edit(changes, (draft) => writeRefusals(draft, entries));
  }

  /** Queues every synced record that the server, by `serverStamps`, lacks or holds an older version of. */
  async requeueMissing(serverStamps: ReadonlyMap<string, string>): Promise<void> {
    const keys = await this.folder.keys(SYNCED);
    for (let from = 0; from < keys.length; from += SCAN_SIZE) {
      const held = await this.folder.read<Change>(keys.slice(from, from + SCAN_SIZE));
      const missing = held.flatMap((change) => {
        if (!change) return [];
        const theirs = serverStamps.get(refOf(change));
        return theirs === undefined || isBefore(theirs, change.record.updatedAt) ? [change] : [];
      });
      await this.edit(missing, (draft) => writeRequeued(draft, missing));
    }
  }

  private async edit(changes: Change[], edit: (draft: Draft) => void): Promise<void> {
    if (changes.length === 0) return;
    await this.inTurn(async () => {
      await this.write(versionKeys(changes), edit);
      await this.publish();
    });
  }

  private async write(keys: string[], edit: (draft: Draft) => void): Promise<void> {
    const draft = await commit(this.folder, keys, edit);
    this.meta = draft.meta;
    for (const change of draft.shown) this.index.put(change);
    for (const [ref, entry] of draft.outboxChanges) {
      if (entry) this.outbox.set(ref, entry);
      else this.outbox.delete(ref);
    }
    this.unannounced ||= keys.length > 0;
  }

  private async readEverything(index = this.index): Promise<void> {
    const prefixes = [MONTHS, ...TABLE_TYPES.map((type) => `${SYNCED}${type}/`)];
    const keys = await Promise.all(prefixes.map((prefix) => this.folder.keys(prefix)));
    await this.readIntoMemory(keys.flat(), index);
    index.historyLoaded = true;
  }

  private async readIntoMemory(keys: string[], index = this.index): Promise<void> {
    const outboxKeys = await this.folder.keys(OUTBOX);
    const [meta, ...values] = await this.folder.read([META_KEY, ...outboxKeys, ...keys]);
    this.meta = (meta as Meta | undefined) ?? NEW_META;
    if (this.meta.version > STORE_VERSION) {
      throw new StorageError('Your data was saved by a newer version of the app. Update the app.');
    }
    const entries = values.splice(0, outboxKeys.length).filter(Boolean) as OutboxEntry[];
    keys.forEach((key, at) => {
      if (!values[at]) return;
      if (key.startsWith(MONTHS)) index.mergeMonth(values[at] as Month);
      else index.merge(values[at] as Change);
    });
    for (const { change } of entries) index.merge(change);
    this.outbox = new Map(entries.map((entry) => [refOf(entry.change), entry]));
    this.index = index;
  }

  private async publish(): Promise<void> {
    const records = this.index.snapshot();
    this.host.show({ records, outbox: this.waiting, lastSyncAt: this.meta.lastSyncAt });
    if (this.unannounced) this.host.announce();
    this.unannounced = false;
    if (records.historyLoaded) await this.keepStartKeys(startKeysOf(records));
  }

  /** The list only speeds up the next start, so failing to write it must not fail a save. */
  private async keepStartKeys(keys: string[]): Promise<void> {
    if (keys.join() === this.startKeys.join()) return;
    await this.folder.write([[START_KEY, keys]]).then(
      () => (this.startKeys = keys),
      () => undefined,
    );
  }
}

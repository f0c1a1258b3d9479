import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Change } from '@hyrox/domain/model/records';
import { mergeAny } from '@hyrox/domain/sync/merge';
import { isBefore } from '@hyrox/domain/sync/stamps';
import { createTurns } from '../../utils/inTurn';
import { type AccountFolder } from './accountFolder';
import { clearSynced } from './clearSynced';
import {
  type Meta,
  META_KEY,
  NEW_META,
  OUTBOX,
  type OutboxEntry,
  refOf,
  START_KEY,
  SYNCED,
} from './layout';
import { RecordIndex, type Records, startKeysOf, versionsIn } from './recordIndex';
import { checkedMeta, everyKey, readInto } from './recordReads';
import {
  commit,
  type Draft,
  monthKeys,
  versionKeys,
  writePulled,
  writeRefusals,
  writeRenewed,
  writeRequeued,
  writeRestamped,
  writeSave,
} from './recordWrites';
import { raiseVersion, upgradeMonths } from './upgrade';

export interface StoreView {
  records: Records;
  outbox: OutboxEntry[];
  lastSyncAt: string | undefined;
  logsFrom: string | undefined;
}

export interface StoreHost {
  nowMs(): number;
  show(view: StoreView): void;
  /** Called after a write that another browser tab should read. */
  announce(): void;
}

/** One account's records on this device: on disk, mirrored in memory, with the outbox. */
export class RecordStore {
  private readonly folder: AccountFolder;
  private readonly host: StoreHost;
  // Disk and memory change together, so no read may overtake a write.
  private readonly inTurn = createTurns();
  private index = new RecordIndex();
  private shown = this.index.snapshot();
  private outbox = new Map<string, OutboxEntry>();
  private meta = NEW_META;
  private startKeys: string[] = [];
  private unannounced = false;
  private wasVersion1 = false;

  constructor(folder: AccountFolder, host: StoreHost) {
    this.folder = folder;
    this.host = host;
  }

  get cursor(): string {
    return this.meta.cursor;
  }

  get hasSynced(): boolean {
    return this.meta.lastSyncAt !== undefined;
  }

  get logsFrom(): string | undefined {
    return this.meta.logsFrom;
  }

  /** The device's own time, until it has synced. */
  serverNowMs(): number {
    return this.host.nowMs() + this.meta.offsetMs;
  }

  get waiting(): OutboxEntry[] {
    return [...this.outbox.values()];
  }

  /** The outbox without what is set aside. */
  get toUpload(): Change[] {
    return this.waiting.filter(({ refusal }) => refusal === undefined).map(({ change }) => change);
  }

  /** Reads only what Today needs. `loadHistory` reads the rest. */
  open(): Promise<void> {
    return this.inTurn(async () => {
      const [[meta, start], outboxKeys] = await Promise.all([
        this.folder.read([META_KEY, START_KEY]),
        this.folder.keys(OUTBOX),
      ]);
      this.wasVersion1 = checkedMeta(meta).version === 1;
      if (this.wasVersion1) await raiseVersion(this.folder);
      this.startKeys = (start as string[] | undefined) ?? [];
      const keys = await upgradeMonths(this.folder, this.startKeys);
      if (start) await this.readIntoMemory([...outboxKeys, ...keys]);
      // A first sign-in has nothing to read. Otherwise, a lost start list must not lead to onboarding.
      if (!meta && outboxKeys.length === 0) this.index.historyLoaded = true;
      else if (!this.index.snapshot().profile) await this.readEverything();
      this.publish();
    });
  }

  async loadHistory(): Promise<void> {
    if (this.index.historyLoaded) return;
    // Out of turn, so that saves go on while a long history is upgraded.
    if (this.wasVersion1) await everyKey(this.folder);
    return this.inTurn(async () => {
      if (this.index.historyLoaded) return;
      await this.readEverything();
      this.publish();
    });
  }

  /** Picks up what another browser tab wrote. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      await this.readEverything(new RecordIndex());
      this.publish();
    });
  }

  /** Forgets what was downloaded, so that the next sync downloads it again, without logs before `logsFrom`. */
  async startOver(logsFrom?: string): Promise<void> {
    await this.inTurn(async () => {
      const { offsetMs, lastStampMs } = this.meta;
      await clearSynced(this.folder);
      this.startKeys = [];
      await this.folder.write([[META_KEY, { ...NEW_META, offsetMs, lastStampMs, logsFrom }]]);
      this.unannounced = true;
    });
    await this.reload();
  }

  /** One write, with the bookkeeping first. */
  save(acts: Change[], bookkeeping: Change[] = []): Promise<void> {
    const changes = [...bookkeeping, ...acts];
    const save = { acts, bookkeeping, seen: versionsIn(this.shown, changes) };
    return this.edit(changes, (draft) => writeSave(draft, save, this.host.nowMs()));
  }

  /** In the order asked, leaving out logs that are deleted or unknown. */
  loadLogs(ids: readonly string[]): Promise<WorkoutLog[]> {
    const refs = ids.map((id) => `workoutLog/${id}`);
    return this.inTurn(async () => {
      const synced = await this.folder.read<Change>(refs.map((ref) => SYNCED + ref));
      return refs.flatMap((ref, at) => {
        const log = mergeAny(synced[at], this.outbox.get(ref)?.change);
        return log?.type === 'workoutLog' && !log.record.deleted ? [log.record] : [];
      });
    });
  }

  /**
   * Screens are not told until `showPulled`, since a page can end in the middle of a plan. `progress` is
   * kept only if the cursor is still `since`: another browser tab may have moved it, or signed out.
   */
  applyPulled(changes: Change[], since: string, progress: Partial<Meta>): Promise<void> {
    return this.inTurn(() =>
      this.write([...versionKeys(changes), ...monthKeys(changes)], (draft) => {
        writePulled(draft, changes);
        // Last, as a phone's writes are not atomic and the cursor must never run ahead of its records.
        if (draft.meta.cursor === since) draft.setMeta(progress);
      }),
    );
  }

  showPulled(): Promise<void> {
    return this.inTurn(async () => this.publish());
  }

  restamp(refused: Change[]): Promise<void> {
    return this.edit(refused, (draft) => writeRestamped(draft, refused, this.host.nowMs()));
  }

  /** For records that were uploaded before a full download, and should have left the outbox by now. */
  renewOverdue(sent: Change[]): Promise<void> {
    const overdue = sent.filter((change) => this.outbox.has(refOf(change)));
    return this.edit(overdue, (draft) => writeRenewed(draft, overdue));
  }

  /** An entry without a `refusal` goes back in the queue. */
  setRefusals(entries: OutboxEntry[]): Promise<void> {
    const changes = entries.map(({ change }) => change);
    return this.edit(changes, (draft) => writeRefusals(draft, entries));
  }

  /** Queues every synced record that the server, by `serverStamps`, lacks or holds an older version of. */
  async requeueMissing(serverStamps: ReadonlyMap<string, string>): Promise<void> {
    await this.folder.scan<Change>(SYNCED, (entries) => {
      const missing = entries.flatMap(([, change]) => {
        const theirs = serverStamps.get(refOf(change));
        return theirs === undefined || isBefore(theirs, change.record.updatedAt) ? [change] : [];
      });
      return this.edit(missing, (draft) => writeRequeued(draft, missing));
    });
  }

  private async edit(changes: Change[], edit: (draft: Draft) => void): Promise<void> {
    if (changes.length === 0) return;
    await this.inTurn(async () => {
      await this.write(versionKeys(changes), edit);
      this.publish();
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
    await this.readIntoMemory(await everyKey(this.folder), index);
    index.historyLoaded = true;
  }

  private async readIntoMemory(keys: string[], index = this.index): Promise<void> {
    ({ meta: this.meta, outbox: this.outbox } = await readInto(index, this.folder, keys));
    this.index = index;
  }

  private publish(): void {
    const records = this.index.snapshot();
    this.shown = records;
    const { lastSyncAt, logsFrom } = this.meta;
    this.host.show({ records, outbox: this.waiting, lastSyncAt, logsFrom });
    if (this.unannounced) this.host.announce();
    this.unannounced = false;
    if (records.historyLoaded) this.keepStartKeys(startKeysOf(records));
  }

  /** The list only speeds up the next start, so a save neither waits for it nor fails with it. */
  private keepStartKeys(keys: string[]): void {
    if (keys.join() === this.startKeys.join()) return;
    this.startKeys = keys;
    this.folder.write([[START_KEY, keys]]).catch(() => (this.startKeys = []));
  }
}

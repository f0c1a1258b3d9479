import { type Change } from '@hyrox/domain/model/records';
import { merge, mergeAny } from '@hyrox/domain/sync/merge';
import { renewed, restamped, stampAct, stampBookkeeping } from '@hyrox/domain/sync/stamping';
import { isBefore, nextStampMs } from '@hyrox/domain/sync/stamps';
import { type AccountFolder } from './accountFolder';
import { type Entry } from './keyValueStore';
import {
  type Meta,
  META_KEY,
  type Month,
  monthEntryOf,
  monthKeyOf,
  NEW_META,
  OUTBOX,
  type OutboxEntry,
  refOf,
  SYNCED,
} from './layout';

const stampOf = (change: Change): string => change.record.updatedAt;

/** What is on disk, and the writes that one update makes to it. Reads see the update's own writes. */
export class Draft {
  private readonly stored: Map<string, unknown>;
  private readonly written = new Map<string, unknown>();
  /** The outbox entries written, with undefined for those removed. */
  readonly outboxChanges = new Map<string, OutboxEntry | undefined>();
  /** The records that screens should now show. */
  readonly shown: Change[] = [];

  constructor(stored: Map<string, unknown>) {
    this.stored = stored;
  }

  get meta(): Meta {
    return this.get<Meta>(META_KEY) ?? NEW_META;
  }

  setMeta(fields: Partial<Meta>): void {
    this.written.set(META_KEY, { ...this.meta, ...fields });
  }

  synced(change: Change): Change | undefined {
    return this.get(SYNCED + refOf(change));
  }

  waiting(change: Change): OutboxEntry | undefined {
    return this.get(OUTBOX + refOf(change));
  }

  latest(change: Change): Change | undefined {
    return mergeAny(this.synced(change), this.waiting(change)?.change);
  }

  setWaiting(change: Change, entry: OutboxEntry | undefined): void {
    this.written.set(OUTBOX + refOf(change), entry);
    this.outboxChanges.set(refOf(change), entry);
  }

  setSynced(change: Change): void {
    this.written.set(SYNCED + refOf(change), change);
    if (change.type !== 'workoutLog') return;
    const log = change.record;
    const month = this.get<Month>(monthKeyOf(log)) ?? {};
    month[log.id] = monthEntryOf(log);
    this.written.set(monthKeyOf(log), month);
  }

  entries(): Entry<unknown>[] {
    return [...this.written];
  }

  private get<T>(key: string): T | undefined {
    return (this.written.has(key) ? this.written : this.stored).get(key) as T | undefined;
  }
}

/** Runs `edit` over what `keys` hold as one update, also against other browser tabs. */
export async function commit(
  folder: AccountFolder,
  keys: string[],
  edit: (draft: Draft) => void,
): Promise<Draft> {
  const wanted = [...new Set([META_KEY, ...keys])];
  const stored = new Map<string, unknown>();
  const draft = new Draft(stored);
  await folder.update(wanted, (values) => {
    wanted.forEach((key, index) => stored.set(key, values[index]));
    edit(draft);
    return draft.entries();
  });
  return draft;
}

export const versionKeys = (changes: Change[]): string[] =>
  changes.flatMap((change) => [SYNCED + refOf(change), OUTBOX + refOf(change)]);

export const monthKeys = (changes: Change[]): string[] =>
  changes.flatMap((change) => (change.type === 'workoutLog' ? monthKeyOf(change.record) : []));

function queue(draft: Draft, change: Change): void {
  draft.setWaiting(change, { change });
  draft.shown.push(change);
}

export interface Save {
  acts: Change[];
  bookkeeping: Change[];
  /**
   * By ref, what screens showed of these records. A download or another tab may have stored a later
   * version, and only what differs from the one shown is the caller's change.
   */
  seen: ReadonlyMap<string, Change>;
}

/** Screens hold only summaries, so a log comes from the disk. One stamped later than that is a new one. */
function logCopiedIn(draft: Draft, change: Change): Change | undefined {
  const held = change.type === 'workoutLog' ? draft.latest(change) : undefined;
  return held && !held.record.deleted && !isBefore(stampOf(held), stampOf(change))
    ? held
    : undefined;
}

/** A record may come more than once, and each is then a change to the one before. */
export function writeSave(draft: Draft, { acts, bookkeeping, seen }: Save, nowMs: number): void {
  const bases = new Map(seen);
  function mergeIn(stamped: Change | undefined): void {
    if (!stamped) return;
    bases.set(refOf(stamped), stamped);
    const held = draft.latest(stamped);
    const merged = held ? merge(stamped, held) : stamped;
    if (merged !== held) queue(draft, merged);
  }
  for (const change of bookkeeping) {
    const base = bases.get(refOf(change)) ?? logCopiedIn(draft, change);
    mergeIn(stampBookkeeping(change, base, nowMs + draft.meta.offsetMs));
  }
  if (acts.length === 0) return;
  const replaced = acts.flatMap((each) => draft.latest(each) ?? []);
  const lastStampMs = nextStampMs(draft.meta, nowMs, replaced.map(stampOf));
  for (const change of acts) {
    const held = draft.latest(change);
    const base = held?.record.deleted ? held : (bases.get(refOf(change)) ?? held);
    mergeIn(stampAct(change, base, lastStampMs));
  }
  draft.setMeta({ lastStampMs });
}

function isTooOld({ type, record }: Change, { logsFrom = '' }: Meta): boolean {
  return type === 'workoutLog' && record.startedAt < logsFrom;
}

/**
 * A record leaves the outbox only here, when the server shows all its facts back, or later ones. So
 * an edit made during an upload stays queued, and so does an upload that a server restore undid.
 */
export function writePulled(draft: Draft, changes: Change[]): void {
  for (const pulled of changes) {
    const [held, waiting] = [draft.synced(pulled), draft.waiting(pulled)];
    if (!held && !waiting && isTooOld(pulled, draft.meta)) continue;
    const synced = held ? merge(pulled, held) : pulled;
    const change = waiting ? merge(synced, waiting.change) : synced;
    // The outbox goes first: it is what the next start shows, if the app is killed in between.
    if (waiting) draft.setWaiting(pulled, change === pulled ? undefined : { ...waiting, change });
    if (synced !== held) draft.setSynced(synced);
    draft.shown.push(change);
  }
}

/** Stamps the server refused as lying in the future were never seen by anyone, so they can be redone. */
export function writeRestamped(draft: Draft, refused: Change[], nowMs: number): void {
  const stillAhead = refused.flatMap((sent) => {
    const change = draft.waiting(sent)?.change;
    return change && !isBefore(stampOf(change), stampOf(sent)) ? [change] : [];
  });
  const clock = { ...draft.meta, lastStampMs: 0 };
  // Each on its own, so that one record stored with a stamp in the future holds back no other.
  for (const change of stillAhead) {
    const synced = draft.synced(change);
    const stampMs = nextStampMs(clock, nowMs, synced ? [stampOf(synced)] : []);
    queue(draft, restamped(change, synced, stampMs));
  }
  draft.setMeta({ lastStampMs: nextStampMs(clock, nowMs, []) });
}

/**
 * A kill between storing the cursor and emptying the outbox leaves an entry that no pull will show
 * again. A new stamp makes the server show it once more.
 */
export function writeRenewed(draft: Draft, changes: Change[]): void {
  for (const change of changes) {
    const synced = draft.synced(change);
    if (synced && draft.waiting(change) && draft.latest(change) === synced) {
      queue(draft, renewed(synced));
    }
  }
}

/** An edit made since the refused version was sent gets its own try. */
export function writeRefusals(draft: Draft, refused: OutboxEntry[]): void {
  for (const { change, refusal } of refused) {
    const waiting = draft.waiting(change);
    if (waiting && stampOf(waiting.change) === stampOf(change)) {
      draft.setWaiting(change, { change: waiting.change, refusal });
    }
  }
}

/** Queues synced records again with their own stamps, so that they beat nothing newer. */
export function writeRequeued(draft: Draft, changes: Change[]): void {
  for (const each of changes) {
    const change = draft.synced(each);
    if (change && !draft.waiting(change)) draft.setWaiting(change, { change });
  }
}

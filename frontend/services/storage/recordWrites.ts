import { type Change } from '@hyrox/domain/model/records';
import { summariseLog } from '@hyrox/domain/log/logSummary';
import { isBefore, nextStampMs } from '@hyrox/domain/sync/stamps';
import { type AccountFolder } from './accountFolder';
import { type Entry } from './keyValueStore';
import {
  type Meta,
  META_KEY,
  type Month,
  monthKeyOf,
  NEW_META,
  OUTBOX,
  type OutboxEntry,
  refOf,
  SYNCED,
} from './layout';

const stampOf = (change: Change): string => change.record.updatedAt;

/** The waiting version is the later, unless the app was killed just before taking it off the outbox. */
export function laterOf(
  waiting: Change | undefined,
  synced: Change | undefined,
): Change | undefined {
  if (!waiting || !synced) return waiting ?? synced;
  return isBefore(stampOf(synced), stampOf(waiting)) ? waiting : synced;
}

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
    return laterOf(this.waiting(change)?.change, this.synced(change));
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
    month[log.id] = {
      updatedAt: log.updatedAt,
      summary: log.deleted ? undefined : summariseLog(log),
    };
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

function queue(draft: Draft, { type, record }: Change, stampMs: number): void {
  const updatedAt = new Date(stampMs).toISOString();
  const change = { type, record: { ...record, updatedAt } } as Change;
  draft.setWaiting(change, { change });
  draft.shown.push(change);
}

export function writeSaves(draft: Draft, changes: Change[], nowMs: number): void {
  const replaced = changes.flatMap((each) => draft.latest(each) ?? []);
  const lastStampMs = nextStampMs(draft.meta, nowMs, replaced.map(stampOf));
  for (const change of changes) queue(draft, change, lastStampMs);
  draft.setMeta({ lastStampMs });
}

/**
 * A repair is stamped 1 ms after the version it mends, so it never beats an edit by the athlete.
 * It is dropped if another browser tab has replaced that version.
 */
export function writeRepairs(draft: Draft, changes: Change[]): void {
  for (const change of changes) {
    const latest = draft.latest(change);
    if (latest && stampOf(latest) === stampOf(change)) {
      queue(draft, change, Date.parse(stampOf(change)) + 1);
    }
  }
}

/**
 * A record leaves the outbox only here, when the server shows it back or shows a later one. So an
 * edit made during an upload stays queued, and so does an upload that a server restore undid.
 */
export function writePulled(draft: Draft, changes: Change[]): void {
  for (const change of changes) {
    const synced = draft.synced(change);
    if (synced && isBefore(stampOf(change), stampOf(synced))) continue;
    draft.setSynced(change);
    const waiting = draft.waiting(change);
    if (waiting && isBefore(stampOf(change), stampOf(waiting.change))) continue;
    if (waiting) draft.setWaiting(change, undefined);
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
    queue(draft, change, nextStampMs(clock, nowMs, synced ? [stampOf(synced)] : []));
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
      writeRepairs(draft, [synced]);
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

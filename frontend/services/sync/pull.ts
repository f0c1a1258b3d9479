import { type PullAnswer } from '@hyrox/domain/model/api';
import { type SyncApi } from '../api/syncApi';
import { refOf } from '../storage/layout';
import { type RecordStore } from '../storage/recordStore';

interface Fetched {
  page: PullAnswer;
  /** The server's time less the device's, when the page arrived. */
  offsetMs: number;
}

/** Downloads everything after the device's cursor. */
export async function pullChanges(
  store: RecordStore,
  api: SyncApi,
  nowMs: () => number,
): Promise<void> {
  /** Set once the server says that it was restored: the stamp of every record that it still has. */
  let restored: Map<string, string> | undefined;
  let saved = store.cursor;
  let cursor = saved;
  const fetchPage = async (since: string): Promise<Fetched> => {
    const page = await api.pull(since);
    return { page, offsetMs: Date.parse(page.serverTime) - nowMs() };
  };
  let coming: Promise<Fetched> | undefined = fetchPage(cursor);
  while (coming) {
    const { page, offsetMs }: Fetched = await coming;
    cursor = page.cursor;
    // The next page travels while this one is stored. Its failure is met when it is awaited.
    coming = page.hasMore ? fetchPage(cursor) : undefined;
    coming?.catch(() => undefined);
    if (page.reset) restored = new Map();
    for (const change of page.changes) restored?.set(refOf(change), change.record.updatedAt);
    // After a restore the old cursor stays on disk to the end, so an interrupted recovery starts again.
    const next = restored ? saved : cursor;
    await store.applyPulled(page.changes, saved, { offsetMs, cursor: next });
    saved = next;
  }
  if (restored) await store.requeueMissing(restored);
  await store.applyPulled([], saved, { cursor, lastSyncAt: new Date(nowMs()).toISOString() });
}

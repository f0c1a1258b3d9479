import { type SyncApi } from '../api/syncApi';
import { refOf } from '../storage/layout';
import { type RecordStore } from '../storage/recordStore';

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
  for (let hasMore = true; hasMore;) {
    const page = await api.pull(cursor);
    const offsetMs = Date.parse(page.serverTime) - nowMs();
    ({ cursor, hasMore } = page);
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

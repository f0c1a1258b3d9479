import { type PullAnswer } from '@hyrox/domain/model/api';
import { type SyncApi } from '../api/syncApi';
import { StorageError } from '../storage/accountFolder';
import { refOf } from '../storage/layout';
import { type RecordStore } from '../storage/recordStore';

/** The months of logs to try when all do not fit: a year, the longest plan, and the last weeks. */
const MONTHS_THAT_MAY_FIT = [12, 7, 1];

interface Fetched {
  page: PullAnswer;
  /** The server's time less the device's, when the page arrived. */
  offsetMs: number;
}

async function pullPages(store: RecordStore, api: SyncApi, nowMs: () => number): Promise<void> {
  /** Set once the server says that it was restored: the stamp of every record that it still has. */
  let restored: Map<string, string> | undefined;
  let saved = store.cursor;
  const fetchPage = async (since: string): Promise<Fetched> => {
    const page = await api.pull(since);
    return { page, offsetMs: Date.parse(page.serverTime) - nowMs() };
  };
  let coming = fetchPage(saved);
  for (;;) {
    const { page, offsetMs } = await coming;
    const { changes, cursor, hasMore } = page;
    if (hasMore) {
      // The next page travels while this one is stored. Its failure is met when it is awaited.
      coming = fetchPage(cursor);
      coming.catch(() => undefined);
    }
    if (page.reset) restored = new Map();
    const end = hasMore ? undefined : { lastSyncAt: new Date(nowMs()).toISOString() };
    if (restored) {
      for (const change of changes) restored.set(refOf(change), change.record.updatedAt);
      // The old cursor stays on disk to the end, so an interrupted recovery starts again.
      await store.applyPulled(changes, saved, { offsetMs });
      if (end) await store.requeueMissing(restored);
      if (end) await store.applyPulled([], saved, { cursor, ...end });
    } else {
      await store.applyPulled(changes, saved, { offsetMs, cursor, ...end });
      saved = cursor;
    }
    if (end) return;
  }
}

function monthBefore(atMs: number, months: number): string {
  const date = new Date(atMs);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - months))
    .toISOString()
    .slice(0, 7);
}

/**
 * Downloads everything after the device's cursor. A first download that does not fit starts again
 * without the older logs, which come first and would otherwise leave no room for the plan.
 */
export async function pullChanges(
  store: RecordStore,
  api: SyncApi,
  nowMs: () => number,
): Promise<void> {
  try {
    await pullPages(store, api, nowMs);
  } catch (error) {
    const logsFrom = MONTHS_THAT_MAY_FIT.map((months) =>
      monthBefore(store.serverNowMs(), months),
    ).find((month) => month > (store.logsFrom ?? ''));
    if (!(error instanceof StorageError) || store.hasSynced || !logsFrom) throw error;
    await store.startOver(logsFrom).catch(() => Promise.reject(error));
    await pullChanges(store, api, nowMs);
  }
}

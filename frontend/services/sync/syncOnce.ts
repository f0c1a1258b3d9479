import { type SyncApi } from '../api/syncApi';
import { type RecordStore } from '../storage/recordStore';
import { pullChanges } from './pull';
import { pushOutbox } from './push';

/** A restore, a wrong clock and a merge each take one more round. What is left waits for the next sync. */
const MAX_ROUNDS = 4;

/** Brings this device and the server level. It can be cut off anywhere and run again. */
export async function syncOnce(
  store: RecordStore,
  api: SyncApi,
  nowMs: () => number,
): Promise<void> {
  await store.loadHistory();
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const sent = store.toUpload;
    const ahead = await pushOutbox(store, api);
    await pullChanges(store, api, nowMs);
    await store.restamp(ahead);
    await store.renewOverdue(sent);
    await store.showPulled();
    if (store.toUpload.length === 0) return;
  }
}

import { create } from 'zustand';
import { type StoreView } from '@/services/storage/recordStore';
import { findOpenAccount, openAccount } from '@/services/sync/openAccount';
import { type SyncActivity } from '@/services/sync/syncLoop';

export const useSync = create<SyncActivity & Omit<StoreView, 'records'>>(() => ({
  syncing: false,
  error: undefined,
  outbox: [],
  lastSyncAt: undefined,
  logsFrom: undefined,
}));

/** Never rejects: the outcome is in `useSync`. Does nothing when signed out. */
export async function syncNow(): Promise<void> {
  await findOpenAccount()?.loop.request();
}

/** The present by the server's clock, as last measured. */
export function serverNowMs(): number {
  return findOpenAccount()?.records.serverNowMs() ?? Date.now();
}

/** For a device that left out older logs, once it has room. Only a sync shows that nothing is lost by starting over. */
export async function downloadEverything(): Promise<void> {
  await syncNow();
  const { error } = useSync.getState();
  if (error) throw error;
  await openAccount().records.startOver();
  await syncNow();
}

export async function resendSetAside(): Promise<void> {
  const { records } = openAccount();
  const setAside = records.waiting.filter(({ refusal }) => refusal !== undefined);
  await records.setRefusals(setAside.map(({ change }) => ({ change })));
  await syncNow();
}

/** Calls `listener` each time this device and the server are level. Returns what stops that. */
export function afterEachSync(listener: () => unknown): () => void {
  return useSync.subscribe(({ syncing, error, lastSyncAt }, before) => {
    if (before.syncing && !syncing && !error && lastSyncAt) listener();
  });
}

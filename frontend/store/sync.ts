import { create } from 'zustand';
import { type StoreView } from '@/services/storage/recordStore';
import { findOpenAccount, openAccount } from '@/services/sync/openAccount';
import { type SyncActivity } from '@/services/sync/syncLoop';

export const useSync = create<SyncActivity & Omit<StoreView, 'records'>>(() => ({
  syncing: false,
  error: undefined,
  outbox: [],
  lastSyncAt: undefined,
}));

/** Never rejects: the outcome is in `useSync`. Does nothing when signed out. */
export async function syncNow(): Promise<void> {
  await findOpenAccount()?.loop.request();
}

export async function resendSetAside(): Promise<void> {
  const { records } = openAccount();
  const setAside = records.waiting.filter(({ refusal }) => refusal !== undefined);
  await records.setRefusals(setAside.map(({ change }) => ({ change })));
  await syncNow();
}

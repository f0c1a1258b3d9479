import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { apiAddress } from '@/services/api/address';
import { configureApi } from '@/services/api/client';
import { watchConnection } from '@/services/api/connection';
import { prefetchLists } from '@/services/api/queries';
import { listenToOtherTabs } from '@/services/storage/otherTabs';
import { findOpenAccount } from '@/services/sync/openAccount';
import { resumeAccount, suspendAccount, useAccount } from '@/store/account';
import { syncNow } from '@/store/sync';

/** Long enough for Today to paint before the history is read and the network is asked. */
const FIRST_PAINT_MS = 150;

/** Opens the stored account, and syncs it at the start, on reconnecting and on returning to the app. */
export function useAccountLifecycle(): void {
  useEffect(() => {
    configureApi({ baseURL: apiAddress() });
    void resumeAccount();
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void syncNow();
    });
    const stops = [
      () => appState.remove(),
      watchConnection(),
      onlineManager.subscribe((online) => online && void syncNow()),
      listenToOtherTabs({
        onRecords: () => void findOpenAccount()?.records.reload(),
        onSignInOrOut: () => void resumeAccount(),
      }),
      suspendAccount,
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  const userId = useAccount((account) => account.userId);
  useEffect(() => {
    if (!userId) return;
    const delayMs = useAccount.getState().status === 'ready' ? FIRST_PAINT_MS : 0;
    const timer = setTimeout(
      () => void syncNow().then(() => findOpenAccount() && prefetchLists()),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [userId]);
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePainted } from '@/hooks/shell/usePainted';
import { watchConnection } from '@/services/api/connection';
import { prefetchLists } from '@/services/api/queries';
import { askToKeepStorage } from '@/services/storage/deviceStore';
import { listenToOtherTabs } from '@/services/storage/otherTabs';
import { findOpenAccount } from '@/services/sync/openAccount';
import { finishSignOuts } from '@/services/sync/signOuts';
import { resumeAccount, startAccount, suspendAccount, useAccount } from '@/store/account';
import { syncNow, useSync } from '@/store/sync';
import { toast } from '@/utils/feedback';

/** Long enough for Today to paint before the history is read and the network is asked. */
const FIRST_PAINT_MS = 150;

function catchUp(): void {
  void syncNow();
  void finishSignOuts();
}

async function afterFirstPaint(): Promise<void> {
  askToKeepStorage();
  await syncNow();
  if (findOpenAccount()) await prefetchLists();
}

/** Opens the stored account, and syncs it at the start, on reconnecting and on returning to the app. */
export function useAccountLifecycle(): void {
  useEffect(() => {
    startAccount();
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') catchUp();
    });
    const stops = [
      () => appState.remove(),
      watchConnection(),
      onlineManager.subscribe((online) => online && catchUp()),
      listenToOtherTabs({
        onRecords: () => void findOpenAccount()?.records.reload(),
        onSignInOrOut: () => void resumeAccount(),
      }),
      suspendAccount,
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  const userId = useAccount((account) => (account.status === 'ready' ? account.userId : undefined));
  const painted = usePainted();
  useEffect(() => {
    if (!userId || !painted) return;
    const timer = setTimeout(() => void afterFirstPaint(), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [userId, painted]);

  const isShortOfSpace = useSync(({ logsFrom, lastSyncAt }) => !!logsFrom && !!lastSyncAt);
  useEffect(() => {
    if (isShortOfSpace)
      toast('Older logs did not fit on this device. See Settings › Account and sync.');
  }, [isShortOfSpace]);
}

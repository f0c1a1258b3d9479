import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useLiveWorkoutDuties } from '@/hooks/player/useLiveWorkoutDuties';
import { clearDeliveredCues } from '@/services/notifications/device';
import { useAccount } from '@/store/account';
import { loadLiveWorkout, storeLiveWorkout, tickTimer, usePlayer } from '@/store/player';
import { passOnChanges, sendQueuedShares, useSharing } from '@/store/sharing';
import { afterEachSync } from '@/store/sync';
import { runTimerOutputs, updateDevices } from '@/store/timerOutputs';
import { attempt } from '@/utils/feedback';
import { useOnline } from './useOnline';

const SHARE_RETRY_MS = 60_000;

async function onOpen(): Promise<void> {
  await attempt(loadLiveWorkout);
  clearDeliveredCues().catch(console.warn);
  await sendQueuedShares();
}

function onAppState(state: AppStateStatus): void {
  tickTimer();
  if (state === 'active') return void onOpen();
  if (!usePlayer.getState().live) return;
  // The latest reading of the clock is the floor for elapsed time if the clock is then set back.
  void storeLiveWorkout();
  updateDevices();
}

/** What must go on whichever screen is open: the live workout, the 6-hour check and share retries. */
export function useBackgroundDuties(): void {
  const userId = useAccount((account) => (account.status === 'ready' ? account.userId : undefined));
  useEffect(() => {
    if (!userId) return;
    const stopOutputs = runTimerOutputs();
    const stopPassingOn = afterEachSync(() => passOnChanges().catch(console.warn));
    const appState = AppState.addEventListener('change', onAppState);
    void onOpen();
    return () => {
      stopOutputs();
      stopPassingOn();
      appState.remove();
    };
  }, [userId]);

  useLiveWorkoutDuties();

  const online = useOnline();
  const isWaiting = useSharing((sharing) => sharing.waitingCount > 0);
  useEffect(() => {
    if (!isWaiting || !online) return;
    const retries = setInterval(() => void sendQueuedShares(), SHARE_RETRY_MS);
    return () => clearInterval(retries);
  }, [isWaiting, online]);
}

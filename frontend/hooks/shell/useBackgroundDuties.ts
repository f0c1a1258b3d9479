import { clockText } from '@hyrox/domain/text/time';
import { awaitsKeepOrDiscard, type LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import { ABANDONED_AFTER_HOURS, elapsedMs } from '@hyrox/domain/timer/timer';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { clearDeliveredCues } from '@/services/notifications/device';
import { useAccount } from '@/store/account';
import {
  changeLiveWorkout,
  loadLiveWorkout,
  setLiveWorkout,
  storeLiveWorkout,
  tickTimer,
  usePlayer,
} from '@/store/player';
import { sendQueuedShares, useSharing } from '@/store/sharing';
import { runTimerOutputs, updateDevices } from '@/store/timerOutputs';
import { ask, attempt } from '@/utils/feedback';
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

async function askToKeep({ logFields, timer }: LiveWorkout): Promise<void> {
  const keep = await ask({
    title: 'Keep this workout?',
    message: `“${logFields.title}” was left open for over ${ABANDONED_AFTER_HOURS} hours, so it has been ended at ${clockText(elapsedMs(timer) / 1000)}. You can correct the duration before you save it.`,
    choices: [
      { label: 'Keep', value: true },
      { label: 'Discard', value: false, variant: 'danger' },
    ],
    cancel: false,
  });
  if (keep === undefined || usePlayer.getState().live?.logFields.id !== logFields.id) return;
  if (!keep) {
    if (router.canDismiss()) router.dismissTo('/');
    else router.replace('/');
    return setLiveWorkout(undefined);
  }
  changeLiveWorkout(() => ({ kept: true }));
  router.navigate('/finish');
}

/** What must go on whichever screen is open: the live workout, the 6-hour check and share retries. */
export function useBackgroundDuties(): void {
  const userId = useAccount((account) => (account.status === 'ready' ? account.userId : undefined));
  useEffect(() => {
    if (!userId) return;
    const stopOutputs = runTimerOutputs();
    const appState = AppState.addEventListener('change', onAppState);
    void onOpen();
    return () => {
      stopOutputs();
      appState.remove();
    };
  }, [userId]);

  const isAbandoned = usePlayer(({ live }) => live !== undefined && awaitsKeepOrDiscard(live));
  useEffect(() => {
    const { live } = usePlayer.getState();
    if (isAbandoned && live) void askToKeep(live);
  }, [isAbandoned]);

  const online = useOnline();
  const isWaiting = useSharing((sharing) => sharing.waitingCount > 0);
  useEffect(() => {
    if (!isWaiting || !online) return;
    const retries = setInterval(() => void sendQueuedShares(), SHARE_RETRY_MS);
    return () => clearInterval(retries);
  }, [isWaiting, online]);
}

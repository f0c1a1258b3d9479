import { clockText } from '@hyrox/domain/text/time';
import { awaitsKeepOrDiscard, type LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import { ABANDONED_AFTER_HOURS, elapsedMs } from '@hyrox/domain/timer/timer';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '@/store/account';
import { changeLiveWorkout, setLiveWorkout, usePlayer } from '@/store/player';
import { loadSpeech } from '@/store/speech';
import { ask, askToDestroy } from '@/utils/feedback';

export const askToDiscard = (): Promise<boolean> =>
  askToDestroy('Discard this workout?', 'It will not be logged.', 'Discard');

async function askToKeep(live: LiveWorkout): Promise<void> {
  const { logFields, timer } = live;
  const isStillOpen = (): boolean => usePlayer.getState().live?.logFields.id === logFields.id;
  const keep = await ask({
    title: 'Keep this workout?',
    message: `“${logFields.title}” was left open for over ${ABANDONED_AFTER_HOURS} hours, so it has been ended at ${clockText(elapsedMs(timer) / 1000)}. You can correct the duration before you save it.`,
    choices: [
      { label: 'Keep', value: true },
      { label: 'Discard', value: false, variant: 'danger' },
    ],
    cancel: false,
  });
  if (keep === undefined || !isStillOpen()) return;
  if (keep) {
    changeLiveWorkout(() => ({ kept: true }));
    return router.navigate('/finish');
  }
  const isSure = await askToDiscard();
  if (!isStillOpen()) return;
  if (!isSure) return askToKeep(live);
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
  await setLiveWorkout(undefined);
}

/** On any screen: the voice setting, and the question about a workout that was left open. */
export function useLiveWorkoutDuties(): void {
  const userId = useAccount((account) => (account.status === 'ready' ? account.userId : undefined));
  useEffect(() => {
    if (userId) loadSpeech().catch(console.warn);
  }, [userId]);

  const isAbandoned = usePlayer(({ live }) => live !== undefined && awaitsKeepOrDiscard(live));
  useEffect(() => {
    const { live } = usePlayer.getState();
    if (isAbandoned && live) void askToKeep(live);
  }, [isAbandoned]);
}

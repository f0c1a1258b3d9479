import type { Trainee } from '@hyrox/domain/athlete/trainee';
import type { Split } from '@hyrox/domain/model/log';
import type { LiveWorkout } from '@hyrox/domain/timer/liveWorkout';
import type { Position } from '@hyrox/domain/timer/moment';
import { splitsSoFar } from '@hyrox/domain/timer/recordedLog';
import { elapsedMs, endAt, type TimerAction } from '@hyrox/domain/timer/timer';
import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useTrainee } from '@/hooks/profile/useTrainee';
import { changeLiveWorkout, pressTimer, tickTimer, usePlayer } from '@/store/player';
import { setSpeech, useSpeech } from '@/store/speech';
import { ask, attempt } from '@/utils/feedback';

const AWAKE_TAG = 'player';

export interface PlayerState {
  loaded: boolean;
  unsaved: boolean;
  live?: LiveWorkout;
  position?: Position;
  splits: Split[];
  trainee: Trainee;
  speaks: boolean;
  toggleSpeech: () => Promise<boolean>;
  press: (action: TimerAction) => void;
  askToEnd: () => Promise<void>;
}

/** A browser may refuse the lock, and drops it whenever the page is hidden. */
function keepAwake(): () => void {
  const activate = (): void => void activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);
  activate();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && activate());
  return () => {
    appState.remove();
    deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
  };
}

async function askToEnd(): Promise<void> {
  tickTimer();
  const { live } = usePlayer.getState();
  if (!live) return;
  const pressedAtMs = elapsedMs(live.timer);
  const agreed = await ask({
    title: 'End this workout?',
    message: 'You can check and save what you have done.',
    choices: [{ label: 'End workout', value: true }],
    cancel: 'Keep going',
  });
  if (agreed)
    changeLiveWorkout(({ timer, blocks }) => ({
      timer: endAt(timer, blocks, pressedAtMs, Date.now()),
    }));
}

const toggleSpeech = (): Promise<boolean> => attempt(() => setSpeech(!useSpeech.getState().speaks));

export function usePlayerScreen(): PlayerState {
  const trainee = useTrainee();
  const { speaks } = useSpeech();
  useFocusEffect(keepAwake);
  const shown = usePlayer(
    useShallow(({ loaded, unsaved, steady, moment }) => ({
      loaded,
      unsaved,
      live: steady,
      position: moment?.position,
    })),
  );
  const { live } = shown;
  const splits = useMemo(() => (live ? splitsSoFar(live, trainee) : []), [live, trainee]);
  return { ...shown, splits, trainee, speaks, toggleSpeech, press: pressTimer, askToEnd };
}

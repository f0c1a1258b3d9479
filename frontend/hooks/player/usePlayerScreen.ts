import type { Trainee } from '@hyrox/domain/athlete/trainee';
import type { Split } from '@hyrox/domain/model/log';
import type { Block } from '@hyrox/domain/model/workout';
import type { Position } from '@hyrox/domain/timer/moment';
import { splitsSoFar } from '@hyrox/domain/timer/outcome';
import { isRest, ownEndMs, type Step } from '@hyrox/domain/timer/steps';
import { stepName } from '@hyrox/domain/timer/stepText';
import type { TimerAction } from '@hyrox/domain/timer/timer';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { pressTimer, usePlayer } from '@/store/player';
import { ask } from '@/utils/feedback';
import { useProfile } from '@/hooks/profile/useProfile';

const AWAKE_TAG = 'player';

export interface PlayerScreen {
  loaded: boolean;
  unsaved: boolean;
  title?: string;
  blocks?: Block[];
  position?: Position;
  splits: Split[];
  trainee: Trainee;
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

const awaitsLap = (step: Step): boolean => !isRest(step) && ownEndMs(step) === undefined;

async function askToEnd(): Promise<void> {
  const step = usePlayer.getState().moment?.position.step;
  const isUnlapped = step && awaitsLap(step) && step.block.format !== 'amrap';
  const choice = await ask({
    title: 'End this workout?',
    message: isUnlapped
      ? `${stepName(step)} has no split yet. If you finished it, press Lap first, so that it counts.`
      : 'You can check and save what you have done.',
    choices: [{ label: 'End workout', value: 'end' }],
    cancel: 'Keep going',
  });
  if (choice) pressTimer(choice);
}

export function usePlayerScreen(): PlayerScreen {
  const trainee = useProfile();
  useFocusEffect(keepAwake);
  const shown = usePlayer(
    useShallow(({ loaded, unsaved, live, moment }) => ({
      loaded,
      unsaved,
      title: live?.logFields.title,
      blocks: live?.blocks,
      position: moment?.position,
    })),
  );
  const { position } = shown;
  // The timer changes at every tick, but its splits only with the position.
  const splits = useMemo(() => {
    const { live } = usePlayer.getState();
    return live && position ? splitsSoFar(live.timer, live.blocks, trainee) : [];
  }, [position, trainee]);
  return { ...shown, splits, trainee, press: pressTimer, askToEnd };
}

import { fractionDone } from '@hyrox/domain/timer/fractionDone';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Controls } from '@/components/player/Controls';
import { CurrentStep } from '@/components/player/CurrentStep';
import { NextStep } from '@/components/player/NextStep';
import { NoLiveWorkout } from '@/components/player/NoLiveWorkout';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { SplitsSoFar } from '@/components/player/SplitsSoFar';
import { StepClocks } from '@/components/player/StepClocks';
import { StepNotes } from '@/components/player/StepNotes';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePlayerScreen } from '@/hooks/player/usePlayerScreen';

export default function PlayerRoute(): ReactElement {
  const {
    loaded,
    unsaved,
    title = '',
    blocks,
    position,
    splits,
    trainee,
    press,
    askToEnd,
  } = usePlayerScreen();
  if (!blocks || !position) return <NoLiveWorkout loaded={loaded} />;
  const { step, status, undoable } = position;
  if (!step) return <Redirect href="/finish" />;
  const paused = status === 'paused';
  return (
    <Screen
      dock={
        <Controls
          step={step}
          paused={paused}
          undoable={undoable}
          onPress={press}
          onEnd={askToEnd}
        />
      }
    >
      <PlayerHeader title={title} fraction={fractionDone(blocks, step, trainee)} />
      {unsaved && (
        <Notice
          warning
          message="This device’s storage is full or unavailable. The timer still runs: keep the app open until you have saved."
        />
      )}
      <View className="-mt-1 gap-1 px-2">
        <StepClocks step={step} paused={paused} />
        <CurrentStep step={step} units={trainee.units} />
      </View>
      <NextStep blocks={blocks} step={step} units={trainee.units} />
      <StepNotes
        blocks={blocks}
        step={step}
        units={trainee.units}
        onSkipBlock={() => press('skip_block')}
      />
      <SplitsSoFar splits={splits} units={trainee.units} />
    </Screen>
  );
}

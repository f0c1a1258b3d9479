import { fractionDone } from '@hyrox/domain/timer/fractionDone';
import { minuteText, roundText } from '@hyrox/domain/timer/stepText';
import { blockHeading, blockName } from '@hyrox/domain/workout/describe';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Controls } from '@/components/player/Controls';
import { CurrentStep } from '@/components/player/CurrentStep';
import { NextStep } from '@/components/player/NextStep';
import { NoLiveWorkout } from '@/components/player/NoLiveWorkout';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { StepClocks } from '@/components/player/StepClocks';
import { UndoButton } from '@/components/player/UndoButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePlayerScreen } from '@/hooks/usePlayerScreen';

export default function PlayerRoute(): ReactElement {
  const { loaded, unsaved, title = '', blocks, position, trainee, press, askToEnd } = usePlayerScreen();
  if (!blocks || !position) return <NoLiveWorkout loaded={loaded} />;
  const { step, status, undoable } = position;
  if (!step) return <Redirect href="/finish" />;
  const paused = status === 'paused';
  return (
    <Screen dock={<Controls step={step} paused={paused} onPress={press} onEnd={askToEnd} />}>
      <PlayerHeader title={title} fraction={fractionDone(blocks, step, trainee)} />
      {unsaved && (
        <Notice warning message="This device’s storage is full or unavailable. The timer still runs: keep the app open until you have saved." />
      )}
      <View className="grow gap-3 px-2">
        <View>
          <Text variant="small">{`${blockName(step.block)} · ${blockHeading(step.block)}`}</Text>
          <View className="flex-row flex-wrap justify-between gap-x-4">
            <Text variant="figure">{roundText(step)}</Text>
            {minuteText(step) ? <Text variant="figure">{minuteText(step)}</Text> : null}
          </View>
        </View>
        <StepClocks step={step} paused={paused} />
        <CurrentStep step={step} units={trainee.units} />
      </View>
      <NextStep blocks={blocks} step={step} units={trainee.units} />
      <View className="-mb-6 -mt-2 min-h-11 flex-row flex-wrap justify-between">
        <View>{undoable && <UndoButton kind={undoable} onPress={() => press('undo')} />}</View>
        {step.blockIndex < blocks.length - 1 && (
          <Button label="Next block" icon="play-forward" variant="quiet" size="small" onPress={() => press('skip_block')} />
        )}
      </View>
    </Screen>
  );
}

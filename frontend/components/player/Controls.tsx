import { isRest, type Step, takesLap } from '@hyrox/domain/timer/steps';
import type { TimerAction } from '@hyrox/domain/timer/timer';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface Props {
  step: Step;
  paused: boolean;
  onPress: (action: TimerAction) => void;
  onEnd: () => unknown;
}

function lapHint(step: Step): string {
  if (!takesLap(step)) return 'Wait for the clock';
  if (isRest(step)) return 'Start the next now';
  return step.set.workMs === undefined ? 'When you finish' : 'If you finish early';
}

/** Each button keeps its place and size throughout, so that it can be hit without looking. */
export function Controls({ step, paused, onPress, onEnd }: Props): ReactElement {
  const isLit = takesLap(step) && !paused;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Lap"
        accessibilityHint={lapHint(step)}
        disabled={!takesLap(step)}
        onPress={() => onPress('lap')}
        className={`min-h-20 items-center justify-center rounded-md px-4 py-1 active:opacity-70 ${isLit ? 'bg-accent' : 'bg-raised'}`}
      >
        <Text variant="title" tone={isLit ? 'page' : 'muted'} className="uppercase">
          Lap
        </Text>
        <Text variant="tab" tone={isLit ? 'page' : 'muted'} className="text-[12px]">
          {lapHint(step)}
        </Text>
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={paused ? 'Resume' : 'Pause'}
          variant={paused ? 'primary' : 'secondary'}
          className="min-w-[36%] grow"
          onPress={() => onPress(paused ? 'resume' : 'pause')}
        />
        <Button label="Skip" variant="secondary" className="grow" onPress={() => onPress('skip')} />
        <Button label="End" variant="danger" className="grow" onPress={onEnd} />
      </View>
    </>
  );
}

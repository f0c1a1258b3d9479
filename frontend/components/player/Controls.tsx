import type { Position } from '@hyrox/domain/timer/moment';
import { isRest, type Step, takesLap } from '@hyrox/domain/timer/steps';
import type { TimerAction } from '@hyrox/domain/timer/timer';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import { undoLabel } from './UndoButton';

interface KeyProps {
  label: string;
  disabled?: boolean;
  className: string;
  onPress: () => unknown;
  children: ReactNode;
}

function Key({ label, disabled, className, onPress, children }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`min-h-14 items-center justify-center rounded-md active:opacity-70 ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {children}
    </Pressable>
  );
}

function WordKey({ tone, ...key }: Omit<KeyProps, 'children'> & { tone: Tone }): ReactElement {
  return (
    <Key {...key}>
      <Text variant="figure" tone={tone}>
        {key.label}
      </Text>
    </Key>
  );
}

function lapHint(step: Step): string {
  if (!takesLap(step)) return 'Wait for the clock';
  if (isRest(step)) return 'To start now';
  const { reps, distanceM } = step.set.item;
  return (reps ?? distanceM) ? 'When you finish' : 'If you finish early';
}

interface Props {
  step: Step;
  paused: boolean;
  undoable: Position['undoable'];
  onPress: (action: TimerAction) => void;
  onEnd: () => unknown;
}

/** Each button keeps its place and size at any step and text size, so that it can be hit without looking. */
export function Controls({ step, paused, undoable, onPress, onEnd }: Props): ReactElement {
  const isLit = takesLap(step) && !paused;
  const lapTone = isLit ? 'page' : 'ink';
  return (
    <>
      <View className="flex-row gap-2">
        <Key
          label={undoLabel(undoable ?? 'lap')}
          disabled={!undoable}
          className="w-18 bg-raised"
          onPress={() => onPress('undo')}
        >
          <Icon name="arrow-undo" size={24} color="ink" />
          <Text variant="tab" className="text-[12px]">
            Undo
          </Text>
        </Key>
        <Key
          label="Lap"
          disabled={!takesLap(step)}
          className={`h-20 flex-1 ${isLit ? 'bg-accent' : 'bg-raised'}`}
          onPress={() => onPress('lap')}
        >
          <Text variant="display" tone={lapTone}>
            Lap
          </Text>
          <Text variant="tab" tone={lapTone} className="text-[12px]">
            {lapHint(step)}
          </Text>
        </Key>
      </View>
      <View className="flex-row gap-2">
        <WordKey
          label={paused ? 'Resume' : 'Pause'}
          tone={paused ? 'page' : 'ink'}
          className={`flex-[3] ${paused ? 'bg-accent' : 'bg-raised'}`}
          onPress={() => onPress(paused ? 'resume' : 'pause')}
        />
        <WordKey
          label="Skip"
          tone="ink"
          className="flex-[2] bg-raised"
          onPress={() => onPress('skip')}
        />
        <WordKey label="End" tone="warning" className="flex-[2] bg-warning-dim" onPress={onEnd} />
      </View>
    </>
  );
}

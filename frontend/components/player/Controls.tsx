import type { Position } from '@hyrox/domain/timer/moment';
import type { Mark } from '@hyrox/domain/timer/replay';
import { isRest, type Step, takesLap, takesSkip } from '@hyrox/domain/timer/steps';
import type { TimerAction } from '@hyrox/domain/timer/timer';
import { memo, type ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { type Face, Key, TONE_ON } from '@/components/ui/Key';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const UNDO_LABELS: Partial<Record<Mark['kind'], string>> = { lap: 'Undo lap', set: 'Undo set' };

export const undoLabel = (kind: Mark['kind']): string => UNDO_LABELS[kind] ?? 'Undo skip';

interface WordKeyProps {
  label: string;
  face?: Face;
  disabled?: boolean;
  className: string;
  onPress: () => unknown;
}

function WordKey({ face = 'raised', className, ...key }: WordKeyProps): ReactElement {
  return (
    <Key {...key} face={face} className={`h-12 ${className}`}>
      <Text variant="keyWord" tone={TONE_ON[face]}>
        {key.label}
      </Text>
    </Key>
  );
}

function lapHint(step: Step, isStarting: boolean): string {
  if (isStarting) return 'To start now';
  if (!takesLap(step)) return 'Wait for the clock';
  if (isRest(step)) return 'To start now';
  const { reps, distanceM } = step.set.item;
  return (reps ?? distanceM) ? 'When you finish' : 'If you finish early';
}

interface Props {
  step: Step;
  position: Position;
  /** The set that the main key logs, in place of a Lap. */
  lift?: Step;
  onPress: (action: TimerAction) => void;
  onEnd: () => unknown;
}

type ClockKeysProps = Pick<Props, 'onPress' | 'onEnd'> & { paused: boolean; canSkip: boolean };

const ClockKeys = memo(function ClockKeys({
  paused,
  canSkip,
  onPress,
  onEnd,
}: ClockKeysProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <WordKey
        label={paused ? 'Resume' : 'Pause'}
        face={paused ? 'lime' : 'raised'}
        className="flex-[3]"
        onPress={() => onPress(paused ? 'resume' : 'pause')}
      />
      <WordKey
        label="Skip"
        disabled={!canSkip}
        className="flex-[2]"
        onPress={() => onPress('skip')}
      />
      <WordKey label="End" face="warning" className="flex-[2]" onPress={onEnd} />
    </View>
  );
});

/** Each key keeps its place and size at any step and text size, so that it can be hit without looking. */
export function Controls({ step, position, lift, onPress, onEnd }: Props): ReactElement {
  const { status, undoable, isStarting } = position;
  const paused = status === 'paused';
  const isEnabled = lift !== undefined || takesLap(step);
  const face = isEnabled && !paused ? 'lime' : 'raised';
  const label = lift ? 'Log set' : 'Lap';
  return (
    <>
      <View className="flex-row gap-2">
        <Key
          large
          label={undoLabel(undoable ?? 'lap')}
          disabled={!undoable}
          className="w-16"
          onPress={() => onPress('undo')}
        >
          <Icon name="arrow-undo" size={22} color="ink" />
          <Text variant="keyHint">Undo</Text>
        </Key>
        <Key
          large
          label={label}
          face={face}
          disabled={!isEnabled}
          className="h-20 flex-1"
          onPress={() => onPress(lift ? 'set' : 'lap')}
        >
          <Text variant="title" tone={TONE_ON[face]}>
            {label}
          </Text>
          <Text variant="keyHint" tone={TONE_ON[face]}>
            {lift
              ? `Set ${lift.set.round} of ${lift.block.rounds ?? 1}`
              : lapHint(step, isStarting)}
          </Text>
        </Key>
      </View>
      <ClockKeys paused={paused} canSkip={takesSkip(step)} onPress={onPress} onEnd={onEnd} />
    </>
  );
}

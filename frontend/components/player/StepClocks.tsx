import { capEndMs, isRest, ownEndMs, type Step } from '@hyrox/domain/timer/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LiveClock } from './LiveClock';

/** The large clock is the one to act on: the step's own, or an AMRAP's time left during self-paced work. */
export function StepClocks({ step, paused }: { step: Step; paused: boolean }): ReactElement {
  const isTimed = ownEndMs(step) !== undefined;
  const hasCap = capEndMs(step) !== undefined;
  const capLeads = step.block.format === 'amrap' && !isTimed;
  const label = isTimed || capLeads ? 'Time left' : 'This exercise';
  const runningTone = isRest(step) ? 'data' : 'ink';
  return (
    <View>
      <Text variant="tag" tone={paused ? 'warning' : 'muted'}>
        {paused ? 'Paused' : label}
      </Text>
      <LiveClock
        large
        name={capLeads ? 'capLeftSec' : 'stepSec'}
        label={label}
        tone={paused ? 'muted' : runningTone}
        runsOut={!paused && (isTimed || capLeads)}
      />
      {hasCap && !capLeads && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <LiveClock name="capLeftSec" label="Cap in" runsOut />
          <Text variant="label">To the cap</Text>
        </View>
      )}
    </View>
  );
}

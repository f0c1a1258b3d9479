import type { Position } from '@hyrox/domain/timer/moment';
import { capEndMs, isRest, ownEndMs, type Step } from '@hyrox/domain/timer/steps';
import { placeText, roundText } from '@hyrox/domain/timer/stepText';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { LiveClock } from './LiveClock';

/** The large clock is the one to act on: the step's own, or an AMRAP's time left during self-paced work. */
export function StepClocks({ step, position }: { step: Step; position: Position }): ReactElement {
  const { isStarting, status } = position;
  const paused = status === 'paused';
  const isTimed = isStarting || ownEndMs(step) !== undefined;
  const hasCap = capEndMs(step) !== undefined;
  const capLeads = step.block.format === 'amrap' && !isTimed;
  const runningLabel = isTimed || capLeads ? 'Time left' : 'This exercise';
  const label = isStarting ? 'Starting in' : runningLabel;
  const runningTone = isStarting || isRest(step) ? 'data' : 'ink';
  const place = placeText(step);
  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="heading">{roundText(step)}</Text>
        {place ? (
          <Text variant="heading" tone="muted">
            {place}
          </Text>
        ) : null}
      </View>
      <LiveClock
        large
        name={capLeads ? 'capLeftSec' : 'stepSec'}
        label={label}
        tone={paused ? 'muted' : runningTone}
        runsOut={!paused && !isStarting && (isTimed || capLeads)}
      />
      <View className="-mt-2 min-h-8 flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="tag" tone={paused ? 'warning' : 'muted'}>
          {paused ? 'Paused' : label}
        </Text>
        {hasCap && !capLeads && (
          <View className="flex-row items-center gap-2">
            <Text variant="tag" tone="muted" aria-hidden>
              Cap
            </Text>
            <LiveClock name="capLeftSec" label="Cap in" runsOut />
          </View>
        )}
      </View>
    </View>
  );
}

import type { Units } from '@hyrox/domain/model/vocabulary';
import { isRest, type Step } from '@hyrox/domain/timer/steps';
import { stepName, targetParts } from '@hyrox/domain/timer/stepText';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function CurrentStep({ step, units }: { step: Step; units: Units }): ReactElement {
  const name = stepName(step);
  const { lead, detail } = isRest(step)
    ? { lead: '', detail: '' }
    : targetParts(step.set.item, units);

  // Only iOS needs telling: elsewhere the live region below is read out.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${name} ${lead}`);
  }, [name, lead]);

  return (
    <View aria-live="polite" className="gap-0.5">
      <Text variant="title" tone={isRest(step) ? 'data' : 'ink'} level={2}>
        {name}
      </Text>
      {lead ? (
        <Text variant="title" tone="accent">
          {lead}
        </Text>
      ) : null}
      {detail ? (
        <Text variant="heading" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

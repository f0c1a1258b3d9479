import type { Units } from '@hyrox/domain/model/vocabulary';
import { capitalised } from '@hyrox/domain/text/words';
import { isRest, type Step } from '@hyrox/domain/timer/steps';
import { stepName } from '@hyrox/domain/timer/stepText';
import { doseText, intensityText, standInText } from '@hyrox/domain/workout/describe';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function CurrentStep({ step, units }: { step: Step; units: Units }): ReactElement {
  const { item } = step.set;
  const name = stepName(step);
  const [dose, intensity] = isRest(step) ? [] : [doseText(item), intensityText(item, units)];
  const workNotes = isRest(step) ? [] : [item.note, standInText(item)];
  const notes = step.isChangeover || step.set.round === 1 ? [...workNotes, step.block.note] : workNotes;

  // Only iOS needs telling: elsewhere the live region below is read out.
  useEffect(() => {
    if (process.env.EXPO_OS === 'ios') AccessibilityInfo.announceForAccessibility([name, dose].join(' '));
  }, [name, dose]);

  return (
    <View className="gap-1">
      <View aria-live="polite" className="gap-1">
        <Text variant="title" tone={isRest(step) ? 'data' : 'ink'} level={2}>
          {name}
        </Text>
        {dose ? (
          <Text variant="display" tone="accent" className="normal-case">
            {dose}
          </Text>
        ) : null}
      </View>
      {intensity ? <Text variant="figure">{capitalised(intensity)}</Text> : null}
      {notes.filter(Boolean).map((note) => (
        <Text key={note} tone="muted">
          {note}
        </Text>
      ))}
    </View>
  );
}

import type { Units } from '@hyrox/domain/model/vocabulary';
import type { Position } from '@hyrox/domain/timer/moment';
import { isRest, type Step } from '@hyrox/domain/timer/steps';
import { stepName, targetParts } from '@hyrox/domain/timer/stepText';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

const FIGURE_PX = 104;
/** On a narrow screen, or with large text, the name needs the whole width. */
const FIGURE_FROM_WIDTH_PX = 350;

interface Props {
  step: Step;
  side: Position['side'];
  units: Units;
}

export function CurrentStep({ step, side, units }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const name = stepName(step);
  const { lead, detail } = isRest(step)
    ? { lead: '', detail: '' }
    : targetParts(step.set.item, units);

  // Only iOS needs telling: elsewhere the live region below is read out.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${name} ${lead}`);
  }, [name, lead]);

  return (
    <View className="flex-row items-center gap-3">
      <View aria-live="polite" className="flex-1 gap-0.5">
        <Text variant="title" tone={isRest(step) ? 'data' : 'ink'} level={2}>
          {name}
        </Text>
        {lead ? (
          <Text variant="title" tone="accent">
            {lead}
          </Text>
        ) : null}
        {side && (
          <Text variant="heading" tone="data">
            {side === 1 ? 'First side' : 'Other side'}
          </Text>
        )}
        {detail ? (
          <Text variant="strong" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {!isRest(step) && width / fontScale >= FIGURE_FROM_WIDTH_PX && (
        <ExerciseFigure moving exerciseId={step.set.item.exerciseId} size={FIGURE_PX} />
      )}
    </View>
  );
}

import type { Units } from '@hyrox/domain/model/vocabulary';
import type { Block } from '@hyrox/domain/model/workout';
import { isRest, type Step } from '@hyrox/domain/timer/steps';
import { nextWork, stepName } from '@hyrox/domain/timer/stepText';
import { itemTarget } from '@hyrox/domain/workout/describe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  blocks: readonly Block[];
  step: Step;
  units: Units;
}

/** Larger during a rest, when it is what the athlete needs to read. */
export function NextStep({ blocks, step, units }: Props): ReactElement {
  const next = nextWork(blocks, step);
  const target = next && itemTarget(next.set.item, units);
  const leads = isRest(step);
  return (
    <Card dense surface={leads ? 'now' : 'card'} className="flex-row items-center">
      <View accessible className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="label">Next</Text>
          <Text variant={leads ? 'title' : 'heading'} className="shrink">
            {next ? stepName(next) : 'Finish'}
          </Text>
        </View>
        {target ? (
          <Text variant={leads ? 'heading' : 'small'} tone={leads ? 'accent' : 'muted'}>
            {target}
          </Text>
        ) : null}
      </View>
      {next && (
        <ExerciseFigure moving exerciseId={next.set.item.exerciseId} size={leads ? 88 : 56} />
      )}
    </Card>
  );
}

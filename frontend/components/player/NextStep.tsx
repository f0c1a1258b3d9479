import { exerciseOf } from '@hyrox/domain/catalog/exercises';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { Item } from '@hyrox/domain/model/workout';
import { itemTarget } from '@hyrox/domain/workout/describe';
import { memo, type ReactElement } from 'react';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  /** Undefined when nothing follows. */
  next: Item | undefined;
  leads: boolean;
  units: Units;
}

/** It `leads` during a rest, when it is what the athlete needs to read. */
export const NextStep = memo(function NextStep({ next, leads, units }: Props): ReactElement {
  const target = next && itemTarget(next, units);
  return (
    <Card dense surface={leads ? 'now' : 'card'} className="flex-row items-center">
      <View accessible className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="label">Next</Text>
          <Text variant={leads ? 'title' : 'heading'} className="shrink">
            {next ? exerciseOf(next.exerciseId).name : 'Finish'}
          </Text>
        </View>
        {target ? (
          <Text variant={leads ? 'heading' : 'small'} tone={leads ? 'accent' : 'muted'}>
            {target}
          </Text>
        ) : null}
      </View>
      {next && <ExerciseFigure moving exerciseId={next.exerciseId} size={leads ? 88 : 56} />}
    </Card>
  );
});

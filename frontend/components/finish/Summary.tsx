import { totalDistanceText } from '@hyrox/domain/athlete/units';
import type { Units } from '@hyrox/domain/model/vocabulary';
import type { Block } from '@hyrox/domain/model/workout';
import { clockText } from '@hyrox/domain/text/time';
import type { Outcome } from '@hyrox/domain/timer/outcome';
import { scoreText } from '@hyrox/domain/timer/scoreText';
import { blockHeading } from '@hyrox/domain/workout/describe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';

interface Props {
  outcome: Outcome;
  blocks: readonly Block[];
  units: Units;
}

export function Summary({ outcome, blocks, units }: Props): ReactElement {
  return (
    <Card>
      <FigureStrip
        figures={[
          { value: clockText(outcome.activeSec), caption: 'Time', tone: 'accent' },
          ...(outcome.totalDistanceM > 0
            ? [{ value: totalDistanceText(outcome.totalDistanceM, units), caption: 'Distance' }]
            : []),
          { value: String(outcome.splits.length), caption: 'Sets' },
        ]}
      />
      {outcome.scores.map((score) => {
        const block = blocks[score.blockOrder];
        return (
          <View
            key={score.blockOrder}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line pt-3"
          >
            <Text variant="small" className="shrink">
              {block && blockHeading(block)}
            </Text>
            <Text variant="strong" tone="data" className="shrink">
              {scoreText(score)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

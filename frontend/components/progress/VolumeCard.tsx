import { type CategoryVolume } from '@hyrox/domain/progress/totals';
import { CATEGORY_LABELS } from '@hyrox/domain/text/labels';
import { minutesText } from '@hyrox/domain/text/time';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MeterRow } from './MeterRow';

export function VolumeCard({ volume }: { volume: readonly CategoryVolume[] }): ReactElement {
  const [largest] = volume;
  return (
    <Card>
      <Text variant="label" level={2}>
        Volume by category
      </Text>
      {largest ? (
        volume.map(({ category, sec }) => (
          <MeterRow
            key={category}
            label={CATEGORY_LABELS[category]}
            figure={sec < 30 ? 'under 1 min' : minutesText(sec / 60)}
            share={sec / largest.sec}
            color="data"
          />
        ))
      ) : (
        <Text variant="small">Nothing logged in this period yet.</Text>
      )}
    </Card>
  );
}

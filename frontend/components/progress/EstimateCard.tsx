import { type FinishEstimate } from '@hyrox/domain/learning/finishEstimate';
import { basisOf, rangeText } from '@hyrox/domain/learning/readinessText';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function EstimateCard({ estimate }: { estimate: FinishEstimate | undefined }): ReactElement {
  const lines = estimate
    ? basisOf(estimate)
    : ['It appears after a simulation with real running. Press Lap after each run and station.'];
  return (
    <Card stripe={estimate !== undefined}>
      <Text variant="label" level={2}>
        Finish estimate
      </Text>
      {estimate && (
        <Text variant="title" tone="accent">
          {rangeText(estimate)}
        </Text>
      )}
      {lines.map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </Card>
  );
}

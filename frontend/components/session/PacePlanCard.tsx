import { type Segment } from '@hyrox/domain/model/pacePlan';
import { cumulativeSec, totalSecOf } from '@hyrox/domain/pacing/segments';
import { clockText } from '@hyrox/domain/text/time';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';

interface Props {
  enrollmentId: string;
  segments: readonly Segment[] | undefined;
}

/** The race's splits and what the clock should read after each. */
export function PacePlanCard({ enrollmentId, segments }: Props): ReactElement {
  const open = (): void => router.push({ pathname: '/pacing', params: { enrollmentId } });
  if (!segments)
    return (
      <ListCard
        icon="speedometer"
        title="Plan your pace"
        detail="Turn a finish time into 16 splits"
        onPress={open}
      />
    );
  const clock = cumulativeSec(segments);
  return (
    <Card dense className="py-4">
      <Text variant="small">
        <Text variant="figure" tone="accent" className="tracking-normal">
          {clockText(totalSecOf(segments))}
        </Text>
        {' target finish'}
      </Text>
      <View className="gap-1.5">
        {segments.map(({ kind, label, targetSec }, index) => {
          const [split, elapsed] = [clockText(targetSec), clockText(clock[index] ?? 0)];
          return (
            <View key={label} accessible className="flex-row flex-wrap justify-end gap-x-3">
              <Text variant={kind === 'run' ? 'small' : 'smallStrong'} className="shrink grow">
                {label}
              </Text>
              <Text variant="smallStrong">{split}</Text>
              <Text variant="small" className="min-w-20 text-right">{`at ${elapsed}`}</Text>
            </View>
          );
        })}
      </View>
      <Button label="Change the pace plan" variant="secondary" size="small" onPress={open} />
    </Card>
  );
}

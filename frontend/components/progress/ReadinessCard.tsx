import { percentText } from '@hyrox/domain/learning/readinessText';
import { RACE_PART_LABELS } from '@hyrox/domain/text/labels';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { type Readiness } from '@/hooks/raceDay/useReadiness';

const TITLE = 'Race readiness';

const open = (): void => router.push('/readiness');

export function ReadinessCard({ readiness }: { readiness: Readiness }): ReactElement | null {
  const { parts } = readiness;
  if (!parts) return null;
  const tried = parts.filter(({ best }) => best);
  // One bar, or a column of zeros, would say nothing that helps in the first weeks.
  if (tried.length < 2)
    return (
      <ListCard
        icon="speedometer"
        title={TITLE}
        detail="What the race asks, and your goal time"
        onPress={open}
      />
    );
  const full = parts.filter(({ share }) => share === 1).length;
  const untried = parts.length - tried.length;
  const summary = `${full} of ${parts.length} rehearsed at full race distance and load${untried > 0 ? `; ${untried} still to try` : ''}`;
  return (
    <Card onPress={open} label={`${TITLE}, ${summary}`}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {TITLE}
        </Text>
        <Icon name="chevron-forward" size={18} color="outline" />
      </View>
      <View aria-hidden className="gap-1.5">
        {tried.map(({ part, share }) => (
          <View key={part} className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="smallStrong" className="w-[8.5rem] max-w-full">
              {RACE_PART_LABELS[part]}
            </Text>
            <View className="min-w-10 flex-1">
              <ProgressBar
                label={RACE_PART_LABELS[part]}
                share={share}
                color={share === 1 ? 'accent' : 'data'}
              />
            </View>
            <Text variant="small" className="min-w-10 text-right">
              {percentText(share)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small">{summary}.</Text>
    </Card>
  );
}

import { type WeekOffer } from '@hyrox/domain/plan/weekReview';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type DueReview } from '@/hooks/plan/useWeekReview';
import { WeekFigures } from './WeekFigures';

const OFFERS: Record<WeekOffer['change'], (week: number) => string> = {
  easier: (week) => `Ease week ${week}`,
  harder: (week) => `Step up week ${week}`,
  repeat: (week) => `Repeat week ${week - 1}`,
};

export function WeekReviewCard({
  review,
  effect,
  pending,
  accept,
  decline,
}: DueReview): ReactElement | null {
  if (!review) return null;
  const { summary, verdict, offer } = review;
  return (
    <Card>
      <View className="gap-1">
        <Text variant="label" tone="accent" level={2}>
          Week {summary.week} review
        </Text>
        <Text variant="heading">{verdict}</Text>
      </View>
      {summary.asked.length > 0 && <WeekFigures week={summary} />}
      {offer && effect ? (
        <>
          <Text variant="small">
            {offer.reason} {effect}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={OFFERS[offer.change](offer.week)}
              size="small"
              className="max-w-full grow"
              onPress={accept}
            />
            <Button
              label="Keep as planned"
              variant="secondary"
              size="small"
              className="max-w-full grow"
              onPress={decline}
            />
          </View>
        </>
      ) : (
        !pending && <Button label="Got it" variant="secondary" size="small" onPress={decline} />
      )}
    </Card>
  );
}

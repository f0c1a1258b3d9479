import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { dueReview } from '@hyrox/domain/plan/weekReview';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureStrip } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { closeReview } from '@/hooks/plan/planActions';
import { Lessons } from './Lessons';
import { Points } from './Points';

export function WeekReviewCard({ plan }: { plan: DerivedPlan }): ReactElement | null {
  const review = dueReview(plan);
  if (!review) return null;
  const { week, doneCount, asked, doneMin, plannedMin, effort } = review.summary;
  return (
    <Card>
      <View className="gap-1">
        <Text variant="label" tone="accent" level={2}>
          Week {week} review
        </Text>
        <Text variant="heading">{review.verdict}</Text>
      </View>
      {asked.length > 0 && (
        <FigureStrip
          figures={[
            { value: `${doneCount}/${asked.length}`, caption: 'Sessions', tone: 'accent' },
            { value: `${doneMin}/${plannedMin}`, caption: 'Minutes' },
            ...(effort ? [{ value: effort.toFixed(1), caption: 'Effort' }] : []),
          ]}
        />
      )}
      <Lessons changes={review.changes} />
      <Points lines={review.reasons} icon="swap-vertical" />
      <Button label="Got it" variant="secondary" size="small" onPress={() => closeReview(week)} />
    </Card>
  );
}

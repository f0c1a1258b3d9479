import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { lastWeekOf, weekOn } from '@hyrox/domain/program/planDates';
import { completionOf } from '@hyrox/domain/plan/wrapUp';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { raceText } from './planText';

function placeText({ enrollment }: DerivedPlan, today: string): string {
  if (today < enrollment.startDate) return `Starts ${shortDay(enrollment.startDate)}`;
  if (today > enrollment.raceDate) return 'Ready to finish';
  return `Week ${weekOn(enrollment, today)} of ${lastWeekOf(enrollment)}`;
}

export function ActivePlanCard({
  plan,
  today,
}: {
  plan: DerivedPlan;
  today: string;
}): ReactElement {
  const { enrollment } = plan;
  const { doneCount, sessionCount, percent } = completionOf(plan);
  const place = placeText(plan, today);
  const done = `${doneCount} of ${sessionCount} sessions done`;
  return (
    <Card
      surface="now"
      label={`Your plan: ${enrollment.title}. ${place}, ${done}`}
      onPress={() => router.push('/plan')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" className="shrink">
          {enrollment.title}
        </Text>
        <Badge label="Active" variant="solid" />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="title">{place}</Text>
          <Text variant="small">{raceText(enrollment)}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </View>
      <ProgressBar label="Sessions done" share={percent / 100} />
      <Text variant="small">{done}</Text>
    </Card>
  );
}

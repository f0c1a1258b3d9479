import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type LastTime } from '@hyrox/domain/plan/lastTime';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function LastTimeCard({ last }: { last: LastTime }): ReactElement {
  return (
    <Card dense className="py-4">
      <View className="gap-1">
        <Text variant="label">{`Last time · ${shortDay(last.date)}`}</Text>
        <Text variant="strong">{last.result}</Text>
      </View>
      {last.steps.map((step) => (
        <View key={step} className="flex-row gap-2">
          <Icon name="trending-up" color="accent" />
          <Text variant="small" tone="ink" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
      {last.lighter && (
        <Text variant="small">This one is lighter, so finish it feeling fresh.</Text>
      )}
    </Card>
  );
}

import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type LastTime } from '@hyrox/domain/plan/lastTime';
import { type ReactElement } from 'react';
import { resultText } from '@/components/plan/planText';
import { Points } from '@/components/plan/Points';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

export function LastTimeCard({ last: { log, steps } }: { last: LastTime }): ReactElement {
  return (
    <Card>
      <View className="gap-1">
        <Text variant="label" level={2}>{`Last time · ${shortDay(log.localDate)}`}</Text>
        <Text variant="strong">{resultText(log)}</Text>
      </View>
      {log.notes ? <Text>{`Your note: “${log.notes}”`}</Text> : null}
      <Points lines={steps} icon="trending-up" />
    </Card>
  );
}

import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { dayOfDate } from '@hyrox/domain/calendar/days';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { type SyncStatus } from '@/hooks/account/useSyncStatus';

function momentText(instant: string, today: string): string {
  const date = new Date(instant);
  const day = dayOfDate(date);
  const time = date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${day === today ? 'Today' : fullDay(day)} at ${time}`;
}

export function SyncCard({ sync, today }: { sync: SyncStatus; today: string }): ReactElement {
  return (
    <Card>
      <View className="gap-1">
        <Text variant="label">Last sync</Text>
        <Text variant="heading">
          {sync.lastSyncAt ? momentText(sync.lastSyncAt, today) : 'Not yet'}
        </Text>
      </View>
      <View className="gap-1">
        <Text variant="label">Waiting to upload</Text>
        <Text variant="strong">{sync.waiting ?? 'Nothing'}</Text>
      </View>
      {sync.problem ? <Notice warning icon="cloud-offline" message={sync.problem} /> : null}
      <Button
        variant="secondary"
        icon="sync"
        label="Sync now"
        busy={sync.syncing}
        onPress={sync.syncNow}
      />
    </Card>
  );
}

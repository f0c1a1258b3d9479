import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type SyncStatus } from '@/hooks/account/useSyncStatus';
import { wallTimeAt } from '@/utils/wallClock';

function momentText(instant: string, today: string): string {
  const [day = '', time] = wallTimeAt(Date.parse(instant)).split('T');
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
      {sync.logsFrom ? (
        <Notice
          message={`This device was short of space, so History and Progress start on ${fullDay(sync.logsFrom)}. Your older logs are safe on the server. Free some space to get them.`}
        >
          <Button variant="secondary" label="Download all logs" onPress={sync.downloadEverything} />
        </Notice>
      ) : null}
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

import { type ReactElement } from 'react';
import { View } from 'react-native';
import { SessionBadges, SessionSummary } from '@/components/session/SessionSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type SessionView } from '@/hooks/session/useSession';

/** Today's session: what it is for, what it takes, and Start, Edit and Skip. */
export function TrainingCard(view: SessionView): ReactElement {
  const { title, purpose } = view.workout;
  return (
    <Card stripe>
      <SessionBadges {...view} />
      <View className="gap-1">
        <Text variant="figure" level={2}>
          {title}
        </Text>
        {purpose ? <Text variant="small">{purpose}</Text> : null}
      </View>
      <SessionSummary {...view} />
      <View className="gap-2 pt-1">
        <Button label="Start" icon="play" onPress={view.start} />
        <View className="flex-row gap-2">
          <Button
            label="Edit"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={view.edit}
          />
          <Button
            label="Skip"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={view.skip}
          />
        </View>
      </View>
    </Card>
  );
}

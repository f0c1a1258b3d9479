import { resultText } from '@hyrox/domain/plan/lastTime';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type SessionView } from '@/hooks/session/useSession';

/** A session that is done or skipped, with its result and the way back. */
export function ClosedSession({ plan, session, workout, log, reopen }: SessionView): ReactElement {
  const done = session.status === 'done';
  const note = done ? 'Marked done without the timer.' : 'There is no need to make it up.';
  return (
    <Card surface={done ? 'done' : 'card'} stripe={done}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="title" level={2} tone={done ? 'accent' : 'ink'} className="shrink">
          {done ? 'Done' : 'Skipped'}
        </Text>
        <Icon
          name={done ? 'checkmark-circle' : 'remove-circle'}
          size={36}
          color={done ? 'accent' : 'outline'}
        />
      </View>
      <View className="gap-1">
        <Text variant="heading">{workout.title}</Text>
        <Text tone="muted">{log ? resultText(log) : note}</Text>
      </View>
      {log ? (
        <Button
          label="See the log"
          variant="secondary"
          size="small"
          onPress={() => router.push(`/log/${log.id}`)}
        />
      ) : (
        plan.enrollment.status === 'active' && (
          <Button
            label={done ? 'Not done yet' : 'Put it back'}
            variant="secondary"
            size="small"
            onPress={reopen}
          />
        )
      )}
    </Card>
  );
}

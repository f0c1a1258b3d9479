import type { Workout } from '@hyrox/domain/model/workout';
import { summaryLine } from '@hyrox/domain/workout/myWorkouts';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { WorkoutActions } from '@/hooks/generator/useMyWorkouts';

interface Props extends WorkoutActions {
  workout: Workout;
  lastResult?: string;
}

export function SavedWorkoutCard({
  workout,
  lastResult,
  start,
  duplicate,
  remove,
}: Props): ReactElement {
  const { id, title } = workout;
  const summary = summaryLine(workout);
  const result = lastResult ? `Last: ${lastResult}` : 'Not done yet';
  return (
    <SwipeRow
      actions={[
        { label: 'Copy', icon: 'copy-outline', onPress: () => duplicate(workout) },
        {
          label: 'Delete',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => remove(workout),
        },
      ]}
    >
      <View className="flex-row items-center gap-2 bg-page">
        <Card
          dense
          label={`${title}, ${summary}, ${result}`}
          className="flex-1"
          onPress={() => router.push(`/workout/${id}`)}
        >
          <View className="gap-0.5">
            <Text variant="strong">{title}</Text>
            <Text variant="small">{summary}</Text>
            <Text variant="small" tone={lastResult ? 'data' : 'muted'}>
              {result}
            </Text>
          </View>
        </Card>
        <IconButton
          label={`${lastResult ? 'Repeat' : 'Start'} ${title}`}
          icon="play"
          color="accent"
          className="bg-accent-dim"
          onPress={() => start(workout)}
        />
      </View>
    </SwipeRow>
  );
}

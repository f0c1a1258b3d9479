import { weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { type TrainedDay } from '@hyrox/domain/progress/streak';
import { countOf, listOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  streak: number;
  /** Monday to Sunday. */
  days: readonly TrainedDay[];
  today: string;
}

export function StreakCard({ streak, days, today }: Props): ReactElement {
  const trainedOn = days.flatMap(({ trained }, index) => (trained ? weekdayName(index + 1) : []));
  const thisWeek = trainedOn.length > 0 ? `trained on ${listOf(trainedOn)}` : 'nothing logged yet';
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Streak: ${countOf(streak, 'week')}. This week: ${thisWeek}.`}
        className="gap-3"
      >
        <View className="flex-row justify-between">
          <View className="shrink">
            <Text variant="label">Streak</Text>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="hero">{streak}</Text>
              <Text variant="label">{streak === 1 ? 'week' : 'weeks'}</Text>
            </View>
          </View>
          <Icon name="flame" size={44} color={streak > 0 ? 'warning' : 'outline'} />
        </View>
        <View className="flex-row justify-between">
          {days.map(({ day, trained }, index) => (
            <View key={day} className="items-center gap-1">
              <Text variant="tag" tone={day === today ? 'accent' : 'muted'}>
                {weekdayName(index + 1).charAt(0)}
              </Text>
              <View
                className={`h-8 w-8 items-center justify-center rounded-full ${trained ? 'bg-accent' : 'bg-raised'}`}
              >
                {trained && <Icon name="checkmark" size={16} color="page" />}
              </View>
            </View>
          ))}
        </View>
      </View>
      {trainedOn.length === 0 && (
        <Text variant="small">
          Log a workout by Sunday to {streak > 0 ? 'keep it going' : 'start a new one'}.
        </Text>
      )}
    </Card>
  );
}

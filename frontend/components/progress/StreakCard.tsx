import { weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { type TrainedDay } from '@hyrox/domain/progress/streak';
import { countOf, listOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  streak: number;
  /** Monday to Sunday. */
  days: readonly TrainedDay[];
}

export function StreakCard({ streak, days }: Props): ReactElement {
  const trainedOn = days.flatMap(({ trained }, index) => (trained ? weekdayName(index + 1) : []));
  const isTrained = trainedOn.length > 0;
  const thisWeek = isTrained ? `trained on ${listOf(trainedOn)}` : 'nothing logged yet';
  const prompt = `Log a workout by Sunday to ${streak > 0 ? 'keep it going' : 'start one'}.`;
  return (
    <Card dense>
      <View
        accessible
        role="img"
        aria-label={`Streak: ${countOf(streak, 'week')}. This week: ${thisWeek}.`}
        className="flex-row flex-wrap items-center gap-3"
      >
        <Icon name="flame" size={28} color={streak > 0 ? 'warning' : 'outline'} />
        <View className="grow basis-[8rem]">
          <Text variant="heading">{streak}-week streak</Text>
          <Text variant="small">
            {isTrained ? `${countOf(trainedOn.length, 'day')} this week` : prompt}
          </Text>
        </View>
        <View className="flex-row gap-1">
          {days.map(({ day, trained }) => (
            <View
              key={day}
              className={`h-7 w-2 rounded-full ${trained ? 'bg-warning' : 'bg-line'}`}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

import { shortDay, weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { weekdayOf } from '@hyrox/domain/calendar/days';
import { type Plan } from '@hyrox/domain/model/plan';
import { raceWeekAdvice, type TodayState } from '@hyrox/domain/plan/todayState';
import { lastWeekOf } from '@hyrox/domain/plan/weeks';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { DAY_STATE_LABELS, DayMark } from '@/components/plan/DayMark';
import { weekKind } from '@/components/plan/planText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  plan: Plan;
  state: TodayState;
  today: string;
}

/** The days to the race and the week at a glance. It opens the whole plan. */
export const Countdown = memo(function Countdown({ plan, state, today }: Props): ReactElement {
  const { daysToRace, raceWeek, week, strip } = state;
  const words = ` ${daysToRace === 1 ? 'day' : 'days'} to race`;
  const stage = raceWeek
    ? 'Race week'
    : `${weekKind(week)} · ${week.week}/${lastWeekOf(plan.enrollment)}`;
  return (
    <View className="rounded-md bg-card pb-3">
      <Pressable
        role="button"
        aria-label={`${daysToRace}${words}, ${stage}. Open the plan`}
        onPress={() => router.push('/plan')}
        className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2 active:opacity-70"
      >
        <Text variant="small">
          <Text variant="figure" tone="accent" className="tracking-normal">
            {daysToRace}
          </Text>
          {words}
        </Text>
        <View className="shrink flex-row items-center gap-1">
          <Text variant="smallStrong" className="shrink">
            {stage}
          </Text>
          <Icon name="chevron-forward" size={16} color="outline" />
        </View>
      </Pressable>
      <View className="flex-row px-2">
        {strip.map(({ day, state: dayState }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${shortDay(day)}: ${DAY_STATE_LABELS[dayState]}`}
            className="flex-1 items-center gap-1"
          >
            <Text variant="tab" tone={day === today ? 'accent' : 'muted'}>
              {weekdayName(weekdayOf(day)).slice(0, 3)}
            </Text>
            <View className="h-7 justify-center">
              <DayMark state={dayState} today={day === today} />
            </View>
          </View>
        ))}
      </View>
      {raceWeek && (
        <Text variant="small" tone="ink" className="px-4 pt-3">
          {raceWeekAdvice(daysToRace)}
        </Text>
      )}
    </View>
  );
});

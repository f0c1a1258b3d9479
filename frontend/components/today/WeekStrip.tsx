import { shortDay, weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { weekdayOf } from '@hyrox/domain/calendar/days';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { trackText } from '@hyrox/domain/plan/onTrack';
import { type TodayState } from '@hyrox/domain/plan/todayState';
import { type WeekDay } from '@hyrox/domain/plan/weekSummary';
import { lastWeekOf } from '@hyrox/domain/program/planDates';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { KIND_ICONS, markOf, markText } from '@/components/plan/DayMark';
import { weekKind } from '@/components/plan/planText';
import { SURFACES } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { View } from '@/components/ui/View';
import { type ColorName } from '@/constants/theme';

const SIGNS: Partial<Record<WeekDay['status'], [IconName, ColorName]>> = {
  missed: ['alert', 'warning'],
  skipped: ['remove', 'muted'],
  time_off: ['pause', 'data'],
};

function Disc({ status, session, isToday }: WeekDay & { isToday: boolean }): ReactElement {
  if (status === 'done') return <Tick size="regular" />;
  const [icon, color] = SIGNS[status] ?? [session && KIND_ICONS[session.kind], 'ink'];
  const rim = isToday
    ? 'border-accent'
    : status === 'upcoming'
      ? 'border-outline'
      : 'border-raised';
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-full border-2 bg-raised ${rim}`}>
      {icon && <Icon name={icon} size={17} color={color} />}
    </View>
  );
}

interface Props {
  plan: DerivedPlan;
  state: TodayState;
}

/** The week at a glance, which opens the whole plan, and whether the athlete is on track. */
export const WeekStrip = memo(function WeekStrip({ plan, state }: Props): ReactElement {
  const { daysToRace, week, strip } = state;
  const { today } = plan.inputs;
  const words = ` ${daysToRace === 1 ? 'day' : 'days'} to ${plan.enrollment.noRace ? 'the test' : 'race'}`;
  const stage = `${weekKind(week)} · ${week.week} of ${lastWeekOf(plan.enrollment)}`;
  const days = strip.map((each) => `${shortDay(each.day)}: ${markText(markOf(each))}`);
  const track = trackText(plan);
  return (
    <View className={SURFACES.card}>
      <Tap
        aria-label={`${daysToRace}${words}, ${stage}. ${days.join('. ')}. Open the plan`}
        onPress={() => router.push('/plan')}
        className="gap-2 py-3 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
          <Text variant="caption" className="shrink">
            {stage}
          </Text>
          <Text variant="small" className="shrink">
            <Text variant="mono">{daysToRace}</Text>
            {words}
          </Text>
        </View>
        <View className="flex-row px-2">
          {strip.map((each) => (
            <View key={each.day} className="flex-1 items-center gap-1">
              <Text variant="keyHint" tone={each.day === today ? 'accent' : 'muted'}>
                {weekdayName(weekdayOf(each.day)).slice(0, 2)}
              </Text>
              <Disc {...each} isToday={each.day === today} />
            </View>
          ))}
        </View>
      </Tap>
      <Tap
        aria-label={`${track} Open the forecast`}
        onPress={() => router.push('/forecast')}
        className="min-h-11 flex-row items-center gap-2 border-t border-line px-4 py-2 active:opacity-70"
      >
        <Text variant="small" tone="ink" className="flex-1">
          {track}
        </Text>
        <Icon name="chevron-forward" size={16} color="outline" />
      </Tap>
    </View>
  );
});

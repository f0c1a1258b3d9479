import { shortDay, weekdayName } from '@hyrox/domain/calendar/dayLabels';
import { weekdayOf } from '@hyrox/domain/calendar/days';
import { type Plan } from '@hyrox/domain/model/plan';
import { type StripDay, type TodayState } from '@hyrox/domain/plan/todayState';
import { summariseWeek, titleOf } from '@hyrox/domain/plan/weekSummary';
import { lastWeekOf } from '@hyrox/domain/plan/weeks';
import { capitalised } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type ColorName } from '@/constants/theme';

interface Look {
  disc: string;
  icon?: IconName;
  color?: ColorName;
  spoken: string;
}

const LOOKS: Record<StripDay['state'], Look> = {
  done: { disc: 'bg-accent', icon: 'checkmark', color: 'page', spoken: 'done' },
  upcoming: { disc: 'border-2 border-outline', spoken: 'to do' },
  missed: { disc: 'bg-warning-dim', icon: 'alert', color: 'warning', spoken: 'missed' },
  skipped: { disc: 'bg-raised', icon: 'remove', spoken: 'skipped' },
  time_off: { disc: 'bg-raised', icon: 'pause', spoken: 'time off' },
  rest: { disc: '', spoken: 'rest' },
};

function Day({
  day,
  plan,
  isToday,
}: {
  day: StripDay;
  plan: Plan;
  isToday: boolean;
}): ReactElement {
  const { date, state, session } = day;
  const look = LOOKS[state];
  const due = isToday && state === 'upcoming';
  const icon = state === 'upcoming' && session?.kind === 'race' ? 'flag' : look.icon;
  return (
    <View
      accessible
      role="img"
      aria-label={[shortDay(date), session && titleOf(plan, session), look.spoken]
        .filter(Boolean)
        .join(', ')}
      className="flex-1 items-center gap-1.5"
    >
      <Text variant="tab" tone={isToday ? 'accent' : 'muted'}>
        {weekdayName(weekdayOf(date)).slice(0, 3)}
      </Text>
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${due ? 'border-2 border-accent' : look.disc}`}
      >
        {icon ? (
          <Icon name={icon} size={16} color={state === 'upcoming' ? 'accent' : look.color} />
        ) : (
          <Text variant="tab" tone={state === 'rest' ? 'muted' : 'ink'}>
            {Number(date.slice(8))}
          </Text>
        )}
      </View>
    </View>
  );
}

function countdownWords({ daysToRace }: TodayState): string {
  return `${daysToRace === 1 ? 'day' : 'days'} to race`;
}

/** The countdown and the week at a glance. It opens the whole plan. */
export function WeekCard({
  plan,
  state,
  today,
}: {
  plan: Plan;
  state: TodayState;
  today: string;
}): ReactElement {
  const { phase, lighter } = summariseWeek(plan, state.week);
  const stage = state.raceWeek ? 'Race week' : lighter ? 'Lighter week' : capitalised(phase);
  const place = `${stage} · ${state.week}/${lastWeekOf(plan.enrollment)}`;
  return (
    <View className="rounded-md bg-card pb-4">
      <Pressable
        role="button"
        aria-label={`${state.daysToRace} ${countdownWords(state)}, ${place}. Open the plan`}
        onPress={() => router.push('/plan')}
        className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2 active:opacity-70"
      >
        <Text variant="small">
          <Text variant="figure" tone="accent">
            {state.daysToRace}
          </Text>
          {` ${countdownWords(state)}`}
        </Text>
        <View className="shrink flex-row items-center gap-1">
          <Text variant="smallStrong" className="shrink">
            {place}
          </Text>
          <Icon name="chevron-forward" size={16} color="outline" />
        </View>
      </Pressable>
      <View className="flex-row px-2">
        {state.strip.map((day) => (
          <Day key={day.date} day={day} plan={plan} isToday={day.date === today} />
        ))}
      </View>
    </View>
  );
}

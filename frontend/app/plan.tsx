import { daysBetween } from '@hyrox/domain/calendar/days';
import { type DerivedPlan, isActive } from '@hyrox/domain/plan/derivePlan';
import { openSessions } from '@hyrox/domain/plan/sessionStatus';
import { completionOf } from '@hyrox/domain/plan/wrapUp';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import { type ScrollView } from 'react-native';
import { PlanFiles } from '@/components/files/PlanFiles';
import { MoveSessionSheet } from '@/components/plan/MoveSessionSheet';
import { NoPlan } from '@/components/plan/NoPlan';
import { PlanGrid } from '@/components/plan/PlanGrid';
import { raceText } from '@/components/plan/planText';
import { Points } from '@/components/plan/Points';
import { ReminderSettings } from '@/components/plan/ReminderSettings';
import { SessionOptionsSheet } from '@/components/plan/SessionOptionsSheet';
import { WeekCard } from '@/components/plan/WeekCard';
import { WeeksChart } from '@/components/plan/WeeksChart';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { useAbandonPlan } from '@/hooks/plan/useAbandonPlan';
import { useMoveSession } from '@/hooks/plan/useMoveSession';
import { usePlanProgress } from '@/hooks/plan/usePlanProgress';
import { useReminderSettings } from '@/hooks/plan/useReminderSettings';
import { useShownPlan } from '@/hooks/plan/useShownPlan';
import { finish } from '@/hooks/session/sessionActions';

function Adjustments({ over, noRace }: { over: boolean; noRace?: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {!over && (
        <Chip icon="pause" label="Time off or trip" onPress={() => router.push('/plan-time-off')} />
      )}
      {!over && <Chip icon="calendar" label="My week" onPress={() => router.push('/my-week')} />}
      <Chip
        icon="flag"
        label={noRace ? 'Book a race' : 'Race'}
        onPress={() => router.push('/plan-change')}
      />
      {!over && (
        <Chip icon="trending-up" label="Why this plan" onPress={() => router.push('/why-plan')} />
      )}
    </View>
  );
}

function Upkeep({ notices }: { notices: readonly string[] }): ReactElement {
  const reminders = useReminderSettings();
  const abandon = useAbandonPlan();
  return (
    <Section title="About this plan">
      {notices.length > 0 && (
        <Card dense>
          <Points lines={notices} icon="information-circle-outline" />
        </Card>
      )}
      <ReminderSettings {...reminders} />
      <Button label="Abandon plan" variant="danger" size="small" onPress={abandon} />
    </Section>
  );
}

function stateText({ enrollment, inputs }: DerivedPlan): string {
  if (enrollment.status !== 'active')
    return enrollment.status === 'completed' ? ' · Finished' : ' · Abandoned';
  const daysToGo = daysBetween(inputs.today, enrollment.raceDate);
  return daysToGo > 0 ? ` · ${countOf(daysToGo, 'day')} to go` : '';
}

function Progress({ plan }: { plan: DerivedPlan }): ReactElement {
  const { weeks, shownWeek, showWeek, chosen, choose } = usePlanProgress(plan);
  const move = useMoveSession();
  const scroll = useRef<ScrollView>(null);
  const showFromGrid = useCallback(
    (week: number) => {
      showWeek(week);
      scroll.current?.scrollTo({ y: 0 });
    },
    [showWeek],
  );

  const { enrollment } = plan;
  const active = isActive(plan);
  const over =
    active &&
    !plan.waiting &&
    (enrollment.raceDate < plan.inputs.today || openSessions(plan).length === 0);
  const { doneCount, sessionCount } = completionOf(plan);
  const week = weeks[shownWeek - 1];

  return (
    <Screen scrollRef={scroll} dock={over && <Button label="Finish plan" onPress={finish} />}>
      <Header
        back
        label={enrollment.title}
        title="Plan progress"
        subtitle={raceText(enrollment) + stateText(plan)}
      />
      {active && <Adjustments over={over} noRace={enrollment.noRace} />}
      {week && (
        <WeekCard
          {...{ plan, week }}
          lastWeek={weeks.length}
          onSelect={showWeek}
          onOptions={active ? choose : undefined}
        />
      )}
      <Card>
        <WeeksChart done={doneCount > 0} weeks={weeks} />
      </Card>
      <BelowFold>
        <Section title={`${countOf(weeks.length, 'week')} · ${doneCount} of ${sessionCount} done`}>
          <PlanGrid {...{ plan, weeks }} selectedWeek={shownWeek} onSelect={showFromGrid} />
        </Section>
        {active && <PlanFiles plan={plan} />}
        {active && <Upkeep notices={plan.notices} />}
      </BelowFold>
      {chosen && (
        <SessionOptionsSheet
          plan={plan}
          session={chosen}
          onMove={move.open}
          onClose={() => choose(undefined)}
        />
      )}
      <MoveSessionSheet {...move} />
    </Screen>
  );
}

export default function PlanScreen(): ReactElement {
  const { plan, loading } = useShownPlan();
  return plan ? <Progress plan={plan} /> : <NoPlan title="Plan progress" loading={loading} />;
}

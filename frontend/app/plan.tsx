import { daysBetween } from '@hyrox/domain/calendar/days';
import { type Plan } from '@hyrox/domain/model/plan';
import { hasNothingOpen } from '@hyrox/domain/plan/sessionStatus';
import { completionOf } from '@hyrox/domain/plan/wrapUp';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { MoveSessionSheet } from '@/components/plan/MoveSessionSheet';
import { NoPlan } from '@/components/plan/NoPlan';
import { PlanGrid } from '@/components/plan/PlanGrid';
import { raceText } from '@/components/plan/planText';
import { Points } from '@/components/plan/Points';
import { ReminderSettings } from '@/components/plan/ReminderSettings';
import { SessionOptionsSheet } from '@/components/plan/SessionOptionsSheet';
import { WeekCard } from '@/components/plan/WeekCard';
import { WeekReviewCard } from '@/components/plan/WeekReviewCard';
import { WeeksChart } from '@/components/plan/WeeksChart';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAbandonPlan } from '@/hooks/plan/useAbandonPlan';
import { useMoveSession } from '@/hooks/plan/useMoveSession';
import { usePlanProgress } from '@/hooks/plan/usePlanProgress';
import { useReminderSettings } from '@/hooks/plan/useReminderSettings';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { useShownPlan } from '@/hooks/plan/useShownPlan';
import { useWeekReview } from '@/hooks/plan/useWeekReview';

function Adjustments({ over }: { over: boolean }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {!over && (
        <Chip icon="pause" label="Time off" onPress={() => router.push('/plan-time-off')} />
      )}
      <Chip
        icon="calendar"
        label="Change date or days"
        onPress={() => router.push('/plan-change')}
      />
    </View>
  );
}

function Review(): ReactElement {
  return <WeekReviewCard {...useWeekReview()} />;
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

function Progress({ plan }: { plan: Plan }): ReactElement {
  const { today, weeks, shownWeek, showWeek, chosen, choose } = usePlanProgress(plan);
  const actions = useSessionActions();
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
  const active = enrollment.status === 'active';
  const daysToGo = daysBetween(today, enrollment.raceDate);
  const over = active && (daysToGo < 0 || hasNothingOpen(plan));
  const { doneCount, sessionCount } = completionOf(plan);
  const week = weeks[shownWeek - 1];

  return (
    <Screen
      scrollRef={scroll}
      dock={over && <Button label="Finish plan" onPress={actions.finishPlan} />}
    >
      <Header
        back
        label={enrollment.title}
        title="Plan progress"
        subtitle={`${raceText(enrollment)}${active && daysToGo > 0 ? ` · ${countOf(daysToGo, 'day')} to go` : ''}`}
      />
      {active && <Adjustments over={over} />}
      {active && <Review />}
      {week && (
        <WeekCard
          {...{ plan, week, today }}
          onSelect={showWeek}
          onOptions={active ? choose : undefined}
        />
      )}
      <BelowFold>
        <Section title={`${countOf(weeks.length, 'week')} · ${doneCount} of ${sessionCount} done`}>
          <PlanGrid {...{ plan, weeks, today }} selectedWeek={shownWeek} onSelect={showFromGrid} />
        </Section>
        <Card>
          <WeeksChart done={doneCount > 0} weeks={weeks} />
        </Card>
        {active && <Upkeep notices={enrollment.notices} />}
      </BelowFold>
      {chosen && (
        <SessionOptionsSheet
          {...{ plan, today, actions }}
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

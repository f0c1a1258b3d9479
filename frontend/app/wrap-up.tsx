import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { type Plan } from '@hyrox/domain/model/plan';
import { hasNothingOpen, isRaceDue } from '@hyrox/domain/plan/sessionStatus';
import { clockText, minutesText } from '@hyrox/domain/text/time';
import { countOf } from '@hyrox/domain/text/words';
import { Redirect, router } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { BenchmarkMoves } from '@/components/plan/BenchmarkMoves';
import { NoPlan } from '@/components/plan/NoPlan';
import { raceText } from '@/components/plan/planText';
import { WeeksChart } from '@/components/plan/WeeksChart';
import { EnterResultButton } from '@/components/session/RaceDay';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureTiles } from '@/components/ui/Figures';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAbandonPlan } from '@/hooks/plan/useAbandonPlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useShownPlan } from '@/hooks/plan/useShownPlan';
import { useWrapUp } from '@/hooks/plan/useWrapUp';

function Finished({ plan }: { plan: Plan }): ReactElement {
  const { totals, weeks, benchmarks, units, startNext } = useWrapUp(plan);
  const { enrollment } = plan;
  const today = useCalendarDay();
  const unentered = !totals.raceSec && plan.sessions.find((session) => isRaceDue(session, today));
  const completion = { value: `${totals.percent}%`, caption: 'Completion' };
  const lead = totals.raceSec
    ? { value: clockText(totals.raceSec), caption: 'Race time' }
    : completion;
  return (
    <Screen dock={<Button label="Start next plan" onPress={startNext} />}>
      <Header back label={enrollment.title} title="Plan complete" subtitle={raceText(enrollment)} />
      <Card className="flex-row flex-wrap items-center justify-between">
        <View accessible className="shrink">
          <Text variant="hero" tone="accent">
            {lead.value}
          </Text>
          <Text variant="label">{lead.caption}</Text>
        </View>
        <Icon name="trophy" size={44} color="accent" />
      </Card>
      {unentered && <EnterResultButton sessionId={unentered.id} variant="secondary" />}
      <FigureTiles
        figures={[
          {
            icon: 'barbell',
            value: `${totals.doneCount} of ${totals.sessionCount}`,
            caption: 'Sessions',
          },
          {
            icon: 'footsteps',
            tone: 'warning',
            value: totalDistanceText(totals.distanceM, units),
            caption: 'Distance',
          },
          {
            icon: 'time',
            tone: 'data',
            value: minutesText(totals.activeSec / 60),
            caption: 'Time',
          },
          totals.raceSec
            ? { icon: 'checkmark', tone: 'ink', ...completion }
            : { icon: 'calendar', tone: 'ink', value: String(weeks.length), caption: 'Weeks' },
        ]}
      />
      {totals.unloggedCount > 0 && (
        <Text variant="small" className="px-2">
          Includes the planned time and running of {countOf(totals.unloggedCount, 'session')} marked
          done without the timer.
        </Text>
      )}
      {benchmarks && <BenchmarkMoves moves={benchmarks} />}
      <Card>
        <WeeksChart done weeks={weeks} />
      </Card>
      <ListCard
        icon="grid-outline"
        title="See every week"
        onPress={() => router.push(`/plan?enrollmentId=${enrollment.id}`)}
      />
    </Screen>
  );
}

function AllSkipped({ plan: { enrollment } }: { plan: Plan }): ReactElement {
  const abandon = useAbandonPlan();
  const today = useCalendarDay();
  const { templateId, raceEventId: eventId, raceDate } = enrollment;
  const params = { templateId, ...(raceDate > today && { eventId, raceDate }) };
  return (
    <Screen>
      <Header
        back
        label={enrollment.title}
        title="Nothing left to do"
        subtitle={raceText(enrollment)}
      />
      <EmptyState
        icon="refresh"
        title="Every session was skipped"
        message="It happens. Start this program again with new dates, or let it go and choose another."
      >
        <Button
          label="Restart plan"
          onPress={() => router.replace({ pathname: '/start-plan', params })}
        />
        <Button label="Abandon plan" variant="danger" onPress={abandon} />
      </EmptyState>
    </Screen>
  );
}

export default function WrapUpScreen(): ReactElement {
  const { plan, loading } = useShownPlan();
  if (!plan || plan.enrollment.status === 'abandoned')
    return <NoPlan title="Wrap-up" loading={loading} />;
  // As after Undo, which puts the plan back under way.
  if (!hasNothingOpen(plan)) return <Redirect href="/plan" />;
  return plan.enrollment.status === 'completed' ? (
    <Finished plan={plan} />
  ) : (
    <AllSkipped plan={plan} />
  );
}

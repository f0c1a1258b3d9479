import { totalDistanceText } from '@hyrox/domain/athlete/units';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { isDone, isFinal, isRaceDue, openSessions } from '@hyrox/domain/plan/sessionStatus';
import { clockText, minutesText } from '@hyrox/domain/text/time';
import { countOf } from '@hyrox/domain/text/words';
import { Redirect, router } from 'expo-router';
import { type ReactElement } from 'react';
import { BenchmarkMoves } from '@/components/plan/BenchmarkMoves';
import { NoPlan } from '@/components/plan/NoPlan';
import { raceText } from '@/components/plan/planText';
import { WeeksChart } from '@/components/plan/WeeksChart';
import { RaceVerdicts } from '@/components/raceDay/RaceVerdicts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureTiles } from '@/components/ui/Figures';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { View } from '@/components/ui/View';
import { useAbandonPlan } from '@/hooks/plan/useAbandonPlan';
import { openResult } from '@/hooks/session/sessionActions';
import { useShownPlan } from '@/hooks/plan/useShownPlan';
import { useWrapUp } from '@/hooks/plan/useWrapUp';

function Finished({ plan }: { plan: DerivedPlan }): ReactElement {
  const { totals, weeks, benchmarks, startNext } = useWrapUp(plan);
  const { enrollment } = plan;
  const { today, profile } = plan.inputs;
  const { result } = totals;
  const race = plan.sessions.find((each) => isFinal(each, enrollment) && isRaceDue(each, today));
  const completion = { value: `${totals.percent}%`, caption: 'Completion' };
  const lead = result ? { value: clockText(result.finishSec), caption: 'Race time' } : completion;
  return (
    <Screen dock={<Button label="Start next plan" onPress={startNext} />}>
      <Header back label={enrollment.title} title="Plan complete" subtitle={raceText(enrollment)} />
      <View className="items-center gap-3 py-3">
        <Tick size="large" />
        <View accessible className="items-center">
          <Text variant="hero">{lead.value}</Text>
          <Text variant="label">{lead.caption}</Text>
        </View>
      </View>
      {result && <RaceVerdicts logId={result.logId} />}
      {result && (
        <ListCard
          icon="podium"
          title="How the race went"
          detail="Against your targets, your goal and your best"
          onPress={() => router.push(`/debrief/${result.logId}`)}
        />
      )}
      {race && !result && (
        <Button
          label="Enter your result"
          variant="secondary"
          icon="trophy"
          onPress={() => openResult(race.id)}
        />
      )}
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
            value: totalDistanceText(totals.distanceM, profile.units),
            caption: 'Distance',
          },
          {
            icon: 'time',
            tone: 'data',
            value: minutesText(totals.activeSec / 60).replace(/ (h|m)(in)?/g, '$1'),
            caption: 'Time',
          },
          result
            ? { icon: 'checkmark', tone: 'ink', ...completion }
            : { icon: 'calendar', tone: 'ink', value: String(weeks.length), caption: 'Weeks' },
        ]}
      />
      {totals.tickedCount > 0 && (
        <Text variant="small" className="px-2">
          Includes the planned time and distance of {countOf(totals.tickedCount, 'session')} marked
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

function AllSkipped({ plan: { enrollment, inputs } }: { plan: DerivedPlan }): ReactElement {
  const abandon = useAbandonPlan();
  const { templateId, raceEventId: eventId, raceDate } = enrollment;
  const params = { templateId, ...(raceDate > inputs.today && { eventId, raceDate }) };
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
        title="No session was done"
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
  if (plan.enrollment.status === 'completed') return <Finished plan={plan} />;
  const isOver = openSessions(plan).length === 0 || plan.enrollment.raceDate <= plan.inputs.today;
  // As after Undo, which puts the plan back under way.
  return isOver && !plan.sessions.some(isDone) ? (
    <AllSkipped plan={plan} />
  ) : (
    <Redirect href="/plan" />
  );
}

import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { sessionLabel } from '@hyrox/domain/plan/todayState';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { WeekReviewCard } from '@/components/plan/WeekReviewCard';
import { PaceOfferCard } from '@/components/progress/PaceOfferCard';
import { ReadinessCard } from '@/components/progress/ReadinessCard';
import { RaceBrief } from '@/components/session/RaceDay';
import { SessionWork } from '@/components/session/SessionWork';
import { TweakBar } from '@/components/session/TweakBar';
import { AroundToday } from '@/components/today/AroundToday';
import { Countdown } from '@/components/today/Countdown';
import { DayCard } from '@/components/today/DayCard';
import { LiveCard } from '@/components/today/LiveCard';
import { NoPlanCard } from '@/components/today/NoPlanCard';
import { BelowFold } from '@/components/ui/BelowFold';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePaceOffer } from '@/hooks/raceDay/usePaceOffer';
import { useReadiness } from '@/hooks/raceDay/useReadiness';
import { useToday } from '@/hooks/today/useToday';
import { useWeekReview } from '@/hooks/plan/useWeekReview';

// These read logs or rebuild a week, so they are components of their own that mount after first paint.
const PaceOffer = memo(function PaceOffer(): ReactElement {
  return <PaceOfferCard {...usePaceOffer()} />;
});

const WeekReview = memo(function WeekReview(): ReactElement {
  return <WeekReviewCard {...useWeekReview()} />;
});

const Readiness = memo(function Readiness(): ReactElement {
  return <ReadinessCard readiness={useReadiness()} />;
});

export default function TodayTab(): ReactElement {
  const { today, plan, state, view, live, daysToTarget, usualMin, otherLogs, resume, finishPlan } =
    useToday();
  const underWay = view !== undefined && live?.sessionId === view.session.id;
  const kind = underWay ? undefined : state?.day.kind;
  // In race week there is nothing left to adjust, and a poor week is best not dwelt on.
  const review = state && state.daysToRace > 0 && !state.raceWeek && <WeekReview />;
  // It may offer to change the week, so it goes above any long list.
  const reviewLeads = kind === 'training' || !!state?.missed.length;
  return (
    <Screen>
      <Header
        label={view?.session.scheduledDate === today ? sessionLabel(view.session) : shortDay(today)}
        title="Today"
        actions={
          <IconButton
            label="Settings"
            icon="settings-outline"
            onPress={() => router.push('/settings')}
          />
        }
      />
      {plan && state && state.daysToRace > 0 && (
        <Countdown plan={plan} state={state} today={today} />
      )}
      {live && <LiveCard live={live} onResume={resume} />}
      {!plan && <NoPlanCard daysToRace={daysToTarget} />}
      {plan && state && kind && (
        <DayCard plan={plan} state={state} view={view} today={today} onFinish={finishPlan} />
      )}
      <BelowFold>
        {view?.tweaks && kind === 'training' && <TweakBar tweaks={view.tweaks} />}
        {kind !== 'race_day' && <PaceOffer />}
        {reviewLeads && review}
        {view && kind === 'training' && <SessionWork {...view} />}
        {view && kind === 'race_day' && <RaceBrief {...view} />}
        <AroundToday plan={plan} state={state} logs={otherLogs} today={today} usualMin={usualMin} />
        {!reviewLeads && review}
        {state && state.daysToRace > 0 && <Readiness />}
      </BelowFold>
    </Screen>
  );
}

import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { raceWeekAdvice, sessionLabel } from '@hyrox/domain/plan/todayState';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { PaceOfferCard } from '@/components/progress/PaceOfferCard';
import { ReadinessCard } from '@/components/progress/ReadinessCard';
import { RaceBrief } from '@/components/session/RaceDay';
import { SessionWork } from '@/components/session/SessionWork';
import { LoggedToday, SessionLinks } from '@/components/today/AroundToday';
import { DayCard } from '@/components/today/DayCard';
import { LiveCard } from '@/components/today/LiveCard';
import { NoPlanCard } from '@/components/today/NoPlanCard';
import { WeekCard } from '@/components/today/WeekCard';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePaceOffer } from '@/hooks/usePaceOffer';
import { useReadiness } from '@/hooks/useReadiness';
import { useToday } from '@/hooks/useToday';

export default function TodayTab(): ReactElement {
  const { today, plan, state, view, live, otherLogs, resume, finishPlan } = useToday();
  const paceOffer = usePaceOffer();
  const readiness = useReadiness();
  const kind = state?.day.kind;
  const isTodays = view?.session.scheduledDate === today;
  const underWay = view !== undefined && live?.sessionId === view.session.id;
  return (
    <Screen>
      <Header
        label={isTodays ? sessionLabel(view.session) : shortDay(today)}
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
        <WeekCard plan={plan} state={state} today={today} />
      )}
      {live && <LiveCard live={live} onResume={resume} />}
      {!plan && <NoPlanCard />}
      {plan && state && !underWay && (
        <DayCard plan={plan} state={state} view={view} today={today} onFinish={finishPlan} />
      )}
      {state?.raceWeek && <Notice icon="flag" message={raceWeekAdvice(state.daysToRace)} />}
      <PaceOfferCard {...paceOffer} />
      {view && kind === 'training' && !underWay && <SessionWork {...view} />}
      {view && kind === 'race_day' && <RaceBrief {...view} />}
      <LoggedToday logs={otherLogs} />
      {plan && state && (
        <>
          <SessionLinks
            title="Next"
            plan={plan}
            sessions={state.next ? [state.next] : []}
            today={today}
          />
          <SessionLinks title="Missed" plan={plan} sessions={state.missed} today={today} />
          {kind !== 'race_day' && <ReadinessCard readiness={readiness} />}
        </>
      )}
    </Screen>
  );
}

import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { raceWeekAdvice, sessionLabel } from '@hyrox/domain/plan/todayState';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Lessons } from '@/components/plan/Lessons';
import { WeekReviewCard } from '@/components/plan/WeekReviewCard';
import { LastTimeCard } from '@/components/session/LastTimeCard';
import { TweakBar } from '@/components/session/TweakBar';
import { LoggedToday, SessionLinks } from '@/components/today/AroundToday';
import { DayCard } from '@/components/today/DayCard';
import { LiveCard } from '@/components/today/LiveCard';
import { NoPlanCard } from '@/components/today/NoPlanCard';
import { EventNotice, MissedNotice, SimulationNotice } from '@/components/today/PlanNotices';
import { WeekStrip } from '@/components/today/WeekStrip';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { type Today, useMayDerive, useToday } from '@/hooks/today/useToday';

function TodayHeader({ label }: { label: string }): ReactElement {
  const open = (): void => router.push('/settings');
  return (
    <Header
      label={label}
      title="Today"
      actions={<IconButton label="Settings" icon="settings-outline" onPress={open} />}
    />
  );
}

function AroundTheDay({ plan, state, view }: Today): ReactElement | null {
  if (!plan || !state || state.daysToRace <= 0) return null;
  const { day, week, raceWeek, daysToRace, next } = state;
  const training = day.kind === 'training' ? view : undefined;
  // In race week there is nothing left to adjust, and a poor week is best not dwelt on.
  const isReviewed = plan.enrollment.reviewedWeeks.includes(week.week - 1) || raceWeek;
  const lessons = plan.changes.filter((change) => change.week === week.week && !change.declined);
  return (
    <>
      {raceWeek && (
        <ListCard
          icon="flag"
          title="Race week"
          detail={raceWeekAdvice(daysToRace)}
          onPress={() => router.push('/race-week')}
        />
      )}
      <SimulationNotice plan={plan} state={state} />
      {training?.tweaks && <TweakBar tweaks={training.tweaks} isToday />}
      {training && isReviewed && <Lessons changes={lessons} />}
      {training?.last && <LastTimeCard last={training.last} />}
      {!raceWeek && <WeekReviewCard plan={plan} />}
      <SessionLinks title="Also today" plan={plan} sessions={state.alsoToday} />
      <SessionLinks title="Next" plan={plan} sessions={next ? [next] : []} />
    </>
  );
}

function Day(): ReactElement {
  const day = useToday();
  const { today, plan, state, view, live } = day;
  const isUnderWay = view !== undefined && live?.sessionId === view.session.id;
  const isTodays = view?.session.scheduledDate === today;
  return (
    <>
      <TodayHeader label={isTodays ? sessionLabel(view.session) : shortDay(today)} />
      {plan && <EventNotice plan={plan} />}
      {plan && state && state.daysToRace > 0 && <WeekStrip plan={plan} state={state} />}
      {live && <LiveCard live={live} onResume={day.resume} />}
      {!plan && <NoPlanCard daysToRace={day.daysToTarget} easyWeek={day.easyWeek} />}
      {state && !live && <MissedNotice state={state} />}
      {plan && state && !isUnderWay && <DayCard plan={plan} state={state} view={view} />}
      <AroundTheDay {...day} view={isUnderWay ? undefined : view} />
      <LoggedToday logs={day.otherLogs} />
      <Button
        label="Log other training"
        icon="add"
        variant="quiet"
        size="small"
        onPress={() => router.push('/log-training')}
      />
    </>
  );
}

export default function TodayTab(): ReactElement {
  const today = useCalendarDay();
  return <Screen>{useMayDerive() ? <Day /> : <TodayHeader label={shortDay(today)} />}</Screen>;
}

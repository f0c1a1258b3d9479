import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { daysBetween } from '@hyrox/domain/calendar/days';
import { type Plan, type PlanEnrollment } from '@hyrox/domain/model/plan';
import { RACE_NOTES } from '@hyrox/domain/plan/layout/division';
import { isOpen } from '@hyrox/domain/plan/sessionStatus';
import { type TodayState } from '@hyrox/domain/plan/todayState';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { ClosedSession } from '@/components/session/ClosedSession';
import { EnterResultButton } from '@/components/session/RaceDay';
import { Button } from '@/components/ui/Button';
import { type SessionView } from '@/hooks/session/useSession';
import { StateCard } from './StateCard';
import { TrainingCard } from './TrainingCard';

const TIME_OFF_ADVICE: Record<PlanEnrollment['timeOff'][number]['reason'], string> = {
  illness: 'Rest until you are well. Nothing piles up while you are away.',
  travel: 'Enjoy the trip. Nothing piles up while you are away.',
  other: 'Nothing piles up while you are away.',
};

function MissedCard({ view, tooMuch }: { view: SessionView; tooMuch: boolean }): ReactElement {
  const { session, workout, start, skip } = view;
  const advice = tooMuch
    ? 'Doing it today would make two big days in a row, so it is best let go.'
    : 'Today is free: do it now, or let it go.';
  return (
    <StateCard
      title="Missed"
      icon="alert-circle"
      color="warning"
      subject={workout.title}
      message={`It was planned for ${shortDay(session.scheduledDate)} and takes ${workout.estDurationMin} min. ${advice}`}
    >
      <Button
        label={tooMuch ? 'Start it anyway' : 'Start it now'}
        variant={tooMuch ? 'secondary' : 'primary'}
        icon="play"
        onPress={start}
      />
      <View className="flex-row gap-2">
        <Button
          label="See it"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => router.push(`/session/${session.id}`)}
        />
        <Button label="Skip" variant="secondary" size="small" className="flex-1" onPress={skip} />
      </View>
    </StateCard>
  );
}

function OverCard({ plan, onFinish }: { plan: Plan; onFinish: () => unknown }): ReactElement {
  const race = plan.sessions.find((session) => session.kind === 'race' && isOpen(session));
  return race ? (
    <StateCard
      active
      title="How did it go?"
      icon="trophy"
      color="accent"
      message="Race day has passed. Enter your result to close the plan and shape the next one."
    >
      <EnterResultButton sessionId={race.id} />
      <Button label="Finish without a result" variant="secondary" onPress={onFinish} />
    </StateCard>
  ) : (
    <StateCard
      active
      title="End of the plan"
      icon="flag"
      color="accent"
      message="There is nothing more to train for in this plan."
    >
      <Button label="Finish the plan" onPress={onFinish} />
    </StateCard>
  );
}

interface Props {
  plan: Plan;
  state: TodayState;
  view?: SessionView;
  today: string;
  onFinish: () => unknown;
}

/** The one card that says what today is. */
export function DayCard({ plan, state: { day }, view, today, onFinish }: Props): ReactElement {
  const { startDate, title, raceName, division } = plan.enrollment;
  switch (day.kind) {
    case 'over':
      return <OverCard plan={plan} onFinish={onFinish} />;
    case 'rest':
      return (
        <StateCard
          title="Rest day"
          icon="moon"
          message="Recovery is when the training takes hold. Walk, eat well and sleep."
        />
      );
    case 'time_off':
      return (
        <StateCard
          title="Time off"
          icon="pause-circle"
          subject={`Until ${shortDay(day.timeOff.to)}`}
          message={TIME_OFF_ADVICE[day.timeOff.reason]}
        />
      );
    case 'not_started':
      return (
        <StateCard
          title={`Starts in ${countOf(daysBetween(today, startDate), 'day')}`}
          icon="calendar"
          subject={title}
          message={`Week 1 begins on ${shortDay(startDate)}. Until then, keep it easy.`}
        >
          <Button
            label="Generate a workout"
            variant="secondary"
            onPress={() => router.navigate('/generate')}
          />
        </StateCard>
      );
  }
  if (!view)
    return (
      <StateCard
        title="On its way"
        icon="cloud-download"
        message="Today’s workout is still arriving from your other device. It needs a connection."
      />
    );
  switch (day.kind) {
    case 'training':
      return <TrainingCard {...view} />;
    case 'missed':
      return <MissedCard view={view} tooMuch={day.tooMuch} />;
    case 'done':
    case 'skipped':
      return <ClosedSession {...view} />;
    case 'race_day':
      return (
        <StateCard
          active
          title="Race day"
          icon="flag"
          color="accent"
          subject={raceName}
          message={RACE_NOTES[division.raceCategory]}
        >
          <EnterResultButton sessionId={day.session.id} />
        </StateCard>
      );
  }
}

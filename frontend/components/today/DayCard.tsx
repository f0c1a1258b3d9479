import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { daysBetween } from '@hyrox/domain/calendar/days';
import { type TimeOff } from '@hyrox/domain/model/plan';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { isFinal, isOpen } from '@hyrox/domain/plan/sessionStatus';
import { type TodayState } from '@hyrox/domain/plan/todayState';
import { RACE_NOTES } from '@hyrox/domain/program/raceWork';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { ClosedSession } from '@/components/session/ClosedSession';
import { Button } from '@/components/ui/Button';
import { finish, move, openLogging, openResult, skip } from '@/hooks/session/sessionActions';
import { type SessionView } from '@/hooks/session/useSession';
import { StateCard } from './StateCard';
import { TrainingCard } from './TrainingCard';

const SECONDARY = { variant: 'secondary', size: 'small' } as const;

const TIME_OFF_ADVICE: Record<TimeOff['reason'], string> = {
  illness: 'Rest until you are well. Nothing piles up while you are away.',
  travel: 'Enjoy the trip. Nothing piles up while you are away.',
  other: 'Nothing piles up while you are away.',
};

const WAITING = (
  <StateCard
    title="On its way"
    icon="cloud-download"
    message="Your plan is still arriving from your other device. It needs a connection."
  />
);

function OverCard({ plan }: { plan: DerivedPlan }): ReactElement {
  const race = plan.sessions.find(
    (each) => each.kind === 'race' && isFinal(each, plan.enrollment) && isOpen(each),
  );
  return race ? (
    <StateCard
      active
      title="How did it go?"
      icon="trophy"
      color="accent"
      message="Race day has passed. Enter your result to close the plan and shape the next one."
    >
      <Button label="Enter your result" icon="trophy" onPress={() => openResult(race.id)} />
      <Button label="Finish without a result" {...SECONDARY} onPress={finish} />
    </StateCard>
  ) : (
    <StateCard
      active
      title="End of the plan"
      icon="flag"
      color="accent"
      message="There is nothing more to train for in this plan."
    >
      <Button label="Finish the plan" onPress={finish} />
    </StateCard>
  );
}

function SessionCard({ kind, view }: { kind: string; view: SessionView }): ReactElement {
  const { plan, session, workout, today } = view;
  const { id } = session;
  if (kind === 'training') return <TrainingCard {...view} />;
  if (kind === 'closed') return <ClosedSession {...view} />;
  if (kind === 'catch_up')
    return (
      <StateCard
        title="Missed"
        icon="alert-circle"
        color="warning"
        subject={workout.title}
        message={`It was planned for ${shortDay(session.scheduledDate)}. Today is free, so it can move here, fitted to today’s kit and time.`}
      >
        <Button label="Move it to today" icon="arrow-forward" onPress={() => move(id, today)} />
        <Button label="I did it: log it" {...SECONDARY} onPress={() => openLogging(id)} />
        <Button label="Skip" {...SECONDARY} onPress={() => skip(id)} />
      </StateCard>
    );
  if (kind === 'commitment')
    return (
      <StateCard
        active
        title={workout.title}
        icon="people"
        message={`Your own ${workout.estDurationMin} min. The plan counts it as today’s training.`}
      >
        <Button label="Log it" icon="create" onPress={() => openLogging(id)} />
        <Button label="Skip" {...SECONDARY} onPress={() => skip(id)} />
      </StateCard>
    );
  const isMainRace = isFinal(session, plan.enrollment);
  return (
    <StateCard
      active
      title="Race day"
      icon="flag"
      color="accent"
      subject={isMainRace ? plan.enrollment.raceName : workout.title}
      message={
        (isMainRace ? undefined : session.why) ?? RACE_NOTES[plan.enrollment.division.raceCategory]
      }
    >
      <Button
        label="Race card"
        icon="flag"
        onPress={() => router.push({ pathname: '/race-week', params: { sessionId: id } })}
      />
      <Button label="Enter your result" {...SECONDARY} onPress={() => openResult(id)} />
    </StateCard>
  );
}

interface Props {
  plan: DerivedPlan;
  state: TodayState;
  view?: SessionView;
}

/** The one card that says what today is. */
export function DayCard({ plan, state: { day }, view }: Props): ReactElement {
  const { startDate, title } = plan.enrollment;
  switch (day.kind) {
    case 'over':
      return <OverCard plan={plan} />;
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
          subject={`Back on ${shortDay(day.backOn)}`}
          message={TIME_OFF_ADVICE[day.leave.reason]}
        >
          <Button
            label="Change time off"
            {...SECONDARY}
            onPress={() => router.push('/plan-time-off')}
          />
        </StateCard>
      );
    case 'not_started':
      return (
        <StateCard
          title={`Starts in ${countOf(daysBetween(plan.inputs.today, startDate), 'day')}`}
          icon="calendar"
          subject={title}
          message={`Week 1 begins on ${shortDay(startDate)}. Until then, keep it easy: a walk, or a short run at talking pace.`}
        >
          <Button
            label="Generate a workout"
            {...SECONDARY}
            onPress={() => router.navigate('/generate')}
          />
        </StateCard>
      );
    default:
      return view ? <SessionCard kind={day.kind} view={view} /> : WAITING;
  }
}

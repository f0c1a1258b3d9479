import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { missedText, type TodayState } from '@hyrox/domain/plan/todayState';
import { listOf } from '@hyrox/domain/text/words';
import { kitToGather } from '@hyrox/domain/workout/kitList';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { followEvent, keepRaceDate } from '@/hooks/plan/planActions';
import { useEventListing } from '@/hooks/races/useRaceData';

interface Props {
  plan: DerivedPlan;
  state: TodayState;
}

/** The race's event is no longer as the plan knows it. */
export function EventNotice({ plan }: Pick<Props, 'plan'>): ReactElement | null {
  const {
    raceEventId,
    raceDate,
    raceEventDate = raceDate,
    raceName = 'Your race',
  } = plan.enrollment;
  const event = useEventListing(raceEventId);
  if (event === undefined || event?.date === raceEventDate || raceDate < plan.inputs.today)
    return null;
  const news = event ? `has moved to ${fullDay(event.date)}` : 'is no longer listed';
  return (
    <Notice
      warning
      message={`${raceName} ${news}. Your plan still builds to ${fullDay(raceDate)}.`}
    >
      <Button
        label={event ? 'Rebuild for the new date' : 'Change the race'}
        variant="secondary"
        size="small"
        onPress={() => (event ? followEvent(event) : router.push('/plan-change'))}
      />
      <Button
        label="Keep my date"
        variant="quiet"
        size="small"
        onPress={() => keepRaceDate(event)}
      />
    </Notice>
  );
}

export function MissedNotice({ state }: Pick<Props, 'state'>): ReactElement | null {
  const message = missedText(state);
  return message ? <Notice icon="alert-circle" message={message} /> : null;
}

/** The day before a simulation: what to book and bring. */
export function SimulationNotice({ plan, state: { next } }: Props): ReactElement | null {
  const { today, trainee } = plan.inputs;
  const workout = next && plan.workouts[next.workoutId];
  if (!workout || next.kind !== 'simulation' || next.scheduledDate !== shiftDay(today, 1))
    return null;
  const kit = kitToGather(workout.blocks, trainee.units);
  const book =
    kit.length > 0
      ? `Book ${workout.estDurationMin} min with: ${listOf(kit)}.`
      : `Allow ${workout.estDurationMin} min.`;
  return (
    <Notice
      icon="stopwatch"
      message={`Tomorrow is a simulation. ${book} Bring the shoes, clothes and drink that you will race with, and eat as you will on race morning.`}
    />
  );
}

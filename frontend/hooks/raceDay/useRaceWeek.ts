import { type PlanEnrollment } from '@hyrox/domain/model/plan';
import { type Block } from '@hyrox/domain/model/workout';
import { type RaceCard, raceCard, raceCardText } from '@hyrox/domain/race/raceCard';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useStartWorkout } from '@/hooks/player/useStartWorkout';
import { shareText } from '@/services/export/shareText';
import { saveRecords, useRecords } from '@/store/records';
import { attempt, toast } from '@/utils/feedback';
import { type RaceAhead, useRaceAhead } from './useRaceAhead';

interface RaceWeek extends RaceAhead {
  title: string;
  card: RaceCard;
  warmUp: Block[];
  startWarmUp: () => unknown;
  setWave: (minute: number | undefined) => Promise<unknown>;
  toggleChecked: (id: string) => Promise<unknown>;
  share: () => Promise<unknown>;
}

export function useRaceWeek(): RaceWeek {
  const ahead = useRaceAhead();
  const { trainee, division, weeks, enrollment } = ahead;
  const plan = useActivePlan();
  const start = useStartWorkout();
  const race = plan?.sessions.find(
    ({ kind, scheduledDate }) => kind === 'race' && scheduledDate === enrollment?.raceDate,
  );
  const workout = race && plan?.workouts[race.workoutId];
  const warmUp = workout?.blocks.filter(({ role }) => role === 'warmup') ?? [];
  const title = enrollment?.raceName ?? 'Your race';
  const card = raceCard(trainee, division, weeks);

  function edit(change: (held: PlanEnrollment) => Partial<PlanEnrollment>): Promise<unknown> {
    const held = useRecords.getState().planEnrollment[enrollment?.id ?? ''];
    return attempt(
      () => held && saveRecords([{ type: 'planEnrollment', record: { ...held, ...change(held) } }]),
    );
  }

  return {
    ...ahead,
    title,
    card,
    warmUp,
    startWarmUp: () => workout && start({ ...workout, title: 'Race warm-up', blocks: warmUp }),
    setWave: (waveMinute) => edit(() => ({ waveMinute })),
    toggleChecked: (id) =>
      edit(({ checklist = [] }) => {
        const others = checklist.filter((entry) => entry.id !== id);
        return { checklist: others.length < checklist.length ? others : [...others, { id }] };
      }),
    share: () =>
      attempt(async () => {
        if ((await shareText(raceCardText(title, card))) === 'copied') toast('Race card copied');
      }),
  };
}

import { type Block } from '@hyrox/domain/model/workout';
import { noteOnPlan } from '@hyrox/domain/plan/planActs';
import { isFinal } from '@hyrox/domain/plan/sessionStatus';
import { type PlannedRace, plannedRace } from '@hyrox/domain/race/plannedRace';
import { type RaceCard, raceCard, raceCardText } from '@hyrox/domain/race/raceCard';
import { estimateMin } from '@hyrox/domain/workout/estimate';
import { useActivePlan } from '@/hooks/plan/useActivePlan';
import { useStartWorkout } from '@/hooks/player/useStartWorkout';
import { shareText } from '@/services/export/shareText';
import { actOnPlan } from '@/store/plan';
import { attempt, toast } from '@/utils/feedback';
import { useRaceAhead } from './useRaceAhead';

interface RaceWeek {
  race: PlannedRace;
  day: string | undefined;
  card: RaceCard;
  /** The wave time and checklist, which only a plan's own race keeps. */
  notes?: { waveMinute?: number; tickedIds: string[] };
  warmUp: Block[];
  startWarmUp: () => unknown;
  setWave: (minute: number | undefined) => Promise<unknown>;
  toggleChecked: (id: string) => Promise<unknown>;
  share: () => Promise<unknown>;
}

const setWave = (waveMinute: number | undefined): Promise<unknown> =>
  attempt(() => actOnPlan(noteOnPlan(() => ({ waveMinute }))));

const toggleChecked = (id: string): Promise<unknown> =>
  attempt(() =>
    actOnPlan(
      noteOnPlan(({ checklist = [] }) => {
        const others = checklist.filter((entry) => entry.id !== id);
        return { checklist: others.length < checklist.length ? others : [...others, { id }] };
      }),
    ),
  );

/** For the race that the session is, or else the athlete's next. */
export function useRaceWeek(sessionId: string | undefined): RaceWeek {
  const { enrollment, raceDate, ...ahead } = useRaceAhead();
  const plan = useActivePlan();
  const start = useStartWorkout();
  const races = plan?.sessions.filter(({ kind }) => kind === 'race') ?? [];
  const session =
    races.find(({ id }) => id === sessionId) ??
    races.find((each) => enrollment && isFinal(each, enrollment));
  const race =
    enrollment && session
      ? plannedRace(enrollment, session.scheduledDate, ahead.trainee)
      : { ...ahead, title: 'Your race', isTuneUp: false };
  const workout = session && plan?.workouts[session.workoutId];
  const warmUp = workout?.blocks.filter(({ role }) => role === 'warmup') ?? [];
  const card = raceCard(race.trainee, race.division, race.weeks);
  const tickedIds = enrollment?.checklist?.map(({ id }) => id) ?? [];
  return {
    race,
    day: session?.scheduledDate ?? raceDate,
    card,
    notes:
      session && !race.isTuneUp ? { waveMinute: enrollment?.waveMinute, tickedIds } : undefined,
    warmUp,
    startWarmUp: () => {
      if (!workout) return undefined;
      const { focus, level } = workout;
      const estDurationMin = estimateMin(warmUp, race.trainee);
      return start({ title: 'Race warm-up', focus, level, estDurationMin, blocks: warmUp });
    },
    setWave,
    toggleChecked,
    share: () =>
      attempt(async () => {
        const sent = await shareText(raceCardText(race.title, card));
        if (sent === 'copied') toast('Race card copied');
      }),
  };
}

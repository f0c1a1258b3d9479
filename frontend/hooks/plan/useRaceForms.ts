import { type RaceCategory } from '@hyrox/domain/model/vocabulary';
import { changeRace, type Race, raceOf } from '@hyrox/domain/plan/changeRace';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { addTuneUp } from '@hyrox/domain/plan/planActs';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { useMemo, useState } from 'react';
import { useProfile } from '@/hooks/profile/useProfile';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { editProfile } from '@/store/profile';
import { attempt, toast } from '@/utils/feedback';
import { goBack } from '@/utils/navigation';
import { type PlanEditing, usePlanEdit } from './usePlanEdit';

export type RaceForm = Omit<Race, 'raceDate'> & { raceDate?: string };

interface RaceFormState {
  race: RaceForm;
  setRace: (race: RaceForm) => void;
  save: () => Promise<void>;
}

type Previewed = RaceFormState & Omit<PlanEditing, 'apply'>;

function tidied({ raceDate, ...race }: RaceForm): Race | undefined {
  if (!raceDate) return undefined;
  const raceName = race.raceName?.trim() || undefined;
  return raceOf(race.noRace ? { raceDate, noRace: true } : { ...race, raceDate, raceName });
}

function leadFor(before: Race, after: RaceForm): string {
  if (after.noRace) return before.noRace ? 'Block changed.' : 'Race cleared.';
  if (before.noRace) return 'Race booked.';
  return after.raceDate === before.raceDate ? 'Race saved.' : 'Race moved.';
}

/** Moves, books or clears the race of the active plan. */
export function useRaceChange(plan: DerivedPlan): Previewed {
  const [before] = useState(raceOf(plan.enrollment));
  const [race, setRace] = useState<RaceForm>(before);
  const act = useMemo(() => {
    const next = tidied(race);
    return next && !sameContent(next, before) ? changeRace(next) : undefined;
  }, [race, before]);
  const { apply, ...editing } = usePlanEdit(plan, act);
  const leave = useLeaveGuard(act !== undefined);
  return {
    ...{ ...editing, race, setRace },
    save: async () => void ((await apply(leadFor(before, race))) && leave()),
  };
}

interface CategoryChoice {
  category: RaceCategory;
  setCategory: (category: RaceCategory) => void;
}

export function useTuneUp(plan: DerivedPlan): Previewed & CategoryChoice {
  const [race, setRace] = useState<RaceForm>({});
  const [category, setCategory] = useState(plan.enrollment.division.raceCategory);
  const act = useMemo(() => {
    const next = tidied(race);
    return next && addTuneUp({ date: next.raceDate, name: next.raceName, raceCategory: category });
  }, [race, category]);
  const { apply, ...editing } = usePlanEdit(plan, act);
  const leave = useLeaveGuard(Boolean(race.raceDate ?? race.raceName));
  return {
    ...{ ...editing, race, setRace, category, setCategory },
    save: async () => void ((await apply('Tune-up added.')) && leave()),
  };
}

interface TargetRace extends RaceFormState, CategoryChoice {
  today: string;
  error: string | undefined;
  /** Undefined when there is none to clear. */
  clear: (() => Promise<void>) | undefined;
}

/** The race that an athlete without a plan aims at. */
export function useTargetRace(): TargetRace {
  const today = useCalendarDay();
  const { targetRace } = useProfile();
  const ahead = targetRace && targetRace.date > today ? targetRace : undefined;
  const [race, setRace] = useState<RaceForm>({
    raceDate: ahead?.date,
    raceEventId: ahead?.eventId,
  });
  const [category, setCategory] = useState(targetRace?.raceCategory ?? 'open');
  const { raceDate: date, raceEventId: eventId } = race;

  async function store(next: typeof targetRace, message: string): Promise<void> {
    if (!(await attempt(() => editProfile((profile) => ({ ...profile, targetRace: next })))))
      return;
    toast(message);
    goBack();
  }

  return {
    ...{ today, race, setRace, category, setCategory },
    error: date && date <= today ? 'Choose a race date after today.' : undefined,
    save: async () => {
      if (date) await store({ date, eventId, raceCategory: category }, 'Target race saved.');
    },
    clear: ahead && (() => store(undefined, 'Target race cleared.')),
  };
}

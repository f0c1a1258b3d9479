import { fiveKmProblem } from '@hyrox/domain/athlete/profileForm';
import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { mondayOf, shiftDay } from '@hyrox/domain/calendar/days';
import { type Outcome, outcomeOf, Refusal } from '@hyrox/domain/model/origin';
import { type Division } from '@hyrox/domain/model/plan';
import { type Profile } from '@hyrox/domain/model/profile';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { type StationId } from '@hyrox/domain/model/vocabulary';
import { type DerivedPlan } from '@hyrox/domain/plan/derivePlan';
import { isTooClose } from '@hyrox/domain/plan/recommend';
import { openSessions } from '@hyrox/domain/plan/sessionStatus';
import { isSpent, planFor } from '@hyrox/domain/plan/startPlan';
import { withWrites } from '@hyrox/domain/plan/writes';
import { defaultTrainingDays, lastWeekOf } from '@hyrox/domain/program/planDates';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { activePlan, beginPlan } from '@/store/plan';
import { editProfile } from '@/store/profile';
import { usePlanInputs } from '@/hooks/plan/useActivePlan';
import { askToDestroy, attempt, toast } from '@/utils/feedback';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';
import { useRaceChoice } from './useRaceChoice';

export interface PlanForm
  extends Pick<Profile, 'weekdayKits' | 'fiveKmSec'>, Pick<Division, 'proLoads' | 'trainsAlone'> {
  raceDate: string | undefined;
  noRace?: true;
  startDate: string;
  trainingDays: number[];
  whenEarly: 'base_weeks' | 'start_later';
  mixedTeam: boolean;
  relayLegs: StationId[];
}

type Errors = Partial<Record<keyof PlanForm, string>>;

export interface PlanStart {
  today: string;
  form: PlanForm;
  set: (fields: Partial<PlanForm>) => void;
  errors: Errors;
  /** The profile with this form's answers. */
  trainee: Profile;
  raceName: string | undefined;
  /** For an athlete with no race: the Saturday of the program's last week. */
  fullLengthDate: string;
  /** By how many weeks the race is further off than the program is long. */
  spareWeeks: number;
  tooClose: boolean;
  /** Undefined until the form can be scheduled. */
  preview: Outcome<DerivedPlan> | undefined;
  busy: boolean;
  start: () => Promise<void>;
}

const RELAY_LEGS = 2;

function errorsIn(form: PlanForm, template: ProgramTemplate, today: string): Errors {
  const { raceCategory } = template;
  const errors: Errors = {};
  if (!form.raceDate) errors.raceDate = 'Choose your race date.';
  if (form.startDate < today) errors.startDate = 'Start today or later.';
  if (form.trainingDays.length < 2) errors.trainingDays = 'Choose at least 2 training days.';
  if (raceCategory === 'relay' && form.relayLegs.length !== RELAY_LEGS)
    errors.relayLegs = 'Choose the two stations that you take.';
  const fiveKm = fiveKmProblem(form.fiveKmSec);
  if (fiveKm) errors.fiveKmSec = fiveKm;
  return errors;
}

function traineeOf(profile: Profile, { fiveKmSec, weekdayKits }: PlanForm): Profile {
  const paced = !fiveKmSec || fiveKmSec === profile.fiveKmSec ? profile : { ...profile, fiveKmSec };
  return { ...paced, weekdayKits };
}

function divisionOf(form: PlanForm, { raceCategory }: ProgramTemplate, profile: Profile): Division {
  const { proLoads, trainsAlone, relayLegs, mixedTeam } = form;
  return {
    raceCategory,
    sex: mixedTeam ? 'mixed' : profile.sex,
    ...(raceCategory === 'doubles' && { proLoads: proLoads && !mixedTeam, trainsAlone }),
    ...(raceCategory === 'relay' && { relayLegs }),
  };
}

async function mayReplace(current: DerivedPlan | undefined): Promise<boolean> {
  if (!current || isSpent(current) || openSessions(current).length === 0) return true;
  return askToDestroy(
    'Abandon your current plan?',
    `Only one plan can be active. What is left of ${current.enrollment.title} is removed, and your logged workouts stay.`,
    'Abandon and start',
  );
}

const saturdayOnOrBefore = (day: string): string => shiftDay(mondayOf(shiftDay(day, 2)), -2);

function announceStart({ sessions: [first] }: DerivedPlan, today: string): void {
  if (!first) return;
  const when = first.scheduledDate === today ? 'today' : `on ${shortDay(first.scheduledDate)}`;
  toast(`Plan started. Your first session is ${when}.`, {
    action: { label: 'Open', onPress: () => router.push(`/session/${first.id}`) },
  });
}

export function useStartPlan(template: ProgramTemplate): PlanStart {
  const profile = useProfile();
  const today = useCalendarDay();
  const { date, event } = useRaceChoice();
  const [edits, setEdits] = useState<Partial<PlanForm>>({});
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);

  const draft = useMemo(() => {
    const form: PlanForm = {
      raceDate: date,
      startDate: today,
      trainingDays: defaultTrainingDays(template.sessionsPerWeek),
      whenEarly: 'base_weeks',
      mixedTeam: false,
      relayLegs: [],
      weekdayKits: profile.weekdayKits,
      fiveKmSec: profile.fiveKmSec,
      ...edits,
    };
    const { startDate, raceDate, trainingDays, whenEarly } = form;
    const errors = errorsIn(form, template, today);
    const trainee = traineeOf(profile, form);
    const race = event?.date === raceDate ? event : undefined;
    const request =
      raceDate && Object.keys(errors).length === 0
        ? {
            ...{ template, trainee, startDate, raceDate, trainingDays, whenEarly },
            division: divisionOf(form, template, profile),
            noRace: form.noRace,
            raceEventId: race?.id,
            raceName: race?.name,
          }
        : undefined;
    return { form, errors, trainee, request, raceName: race?.name };
  }, [date, event, today, template, profile, edits]);

  // The form answers a tap first, and the preview follows.
  const previewed = useDeferredValue<typeof draft.request | null>(draft.request, null);
  const inputs = usePlanInputs();
  const preview = useMemo(() => {
    if (!previewed || !inputs) return undefined;
    const facts = [{ type: 'profile', record: previewed.trainee } as const];
    const answered = withWrites(inputs, { bookkeeping: [], facts });
    return outcomeOf(() => planFor(previewed, answered, currentOrigin()));
  }, [previewed, inputs]);

  const { form, errors, trainee, request, raceName } = draft;

  async function start(): Promise<void> {
    setTried(true);
    if (!request) return toast(Object.values(errors).join(' '), { tone: 'error' });
    setBusy(true);
    await attempt(async () => {
      if (preview?.refusal) throw new Refusal(preview.refusal);
      if (!(await mayReplace(activePlan()))) return;
      await editProfile((current) => traineeOf(current, form));
      const plan = await beginPlan(request);
      router.dismissTo('/plans');
      router.push('/plan');
      announceStart(plan, today);
    });
    setBusy(false);
  }

  const { startDate, raceDate } = form;
  return {
    today,
    form,
    set: (fields) => setEdits((before) => ({ ...before, ...fields })),
    errors: tried ? errors : { startDate: errors.startDate, trainingDays: errors.trainingDays },
    trainee,
    raceName,
    fullLengthDate: saturdayOnOrBefore(shiftDay(startDate, 7 * template.weeks - 1)),
    spareWeeks: raceDate ? lastWeekOf({ startDate, raceDate }) - template.weeks : 0,
    tooClose: raceDate !== undefined && isTooClose(startDate, raceDate),
    preview,
    busy,
    start,
  };
}

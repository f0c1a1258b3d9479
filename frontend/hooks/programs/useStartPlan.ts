import { fiveKmProblem } from '@hyrox/domain/athlete/profileForm';
import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { mondayOf, shiftDay } from '@hyrox/domain/calendar/days';
import { withFiveKmSec } from '@hyrox/domain/learning/paceOffer';
import { type Outcome, outcomeOf } from '@hyrox/domain/model/origin';
import { type Division, type Plan } from '@hyrox/domain/model/plan';
import { type Profile } from '@hyrox/domain/model/profile';
import { type ProgramTemplate } from '@hyrox/domain/model/program';
import { type StationId } from '@hyrox/domain/model/vocabulary';
import { isTooClose } from '@hyrox/domain/plan/recommend';
import { defaultTrainingDays, schedulePlan } from '@hyrox/domain/plan/schedule';
import { hasNothingOpen } from '@hyrox/domain/plan/sessionStatus';
import { lastWeekOf } from '@hyrox/domain/plan/weeks';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { currentOrigin } from '@/store/account';
import { activePlan, replacePlan } from '@/store/plan';
import { useRecords } from '@/store/records';
import { askToDestroy, attempt, toast } from '@/utils/feedback';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useProfile } from '@/hooks/profile/useProfile';
import { useRaceChoice } from './useRaceChoice';

export interface PlanForm
  extends Pick<Profile, 'weekdayKits' | 'fiveKmSec'>, Pick<Division, 'proLoads' | 'trainsAlone'> {
  raceDate: string | undefined;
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
  preview: Outcome<Plan> | undefined;
  busy: boolean;
  start: () => Promise<void>;
}

const RELAY_LEGS = 2;

function errorsIn(form: PlanForm, template: ProgramTemplate, today: string): Errors {
  const { sessionsPerWeek, raceCategory } = template;
  const errors: Errors = {};
  if (!form.raceDate) errors.raceDate = 'Choose your race date.';
  if (form.startDate < today) errors.startDate = 'Start today or later.';
  if (form.trainingDays.length !== sessionsPerWeek)
    errors.trainingDays = `Choose ${sessionsPerWeek} training days. You have ${form.trainingDays.length}.`;
  if (raceCategory === 'relay' && form.relayLegs.length !== RELAY_LEGS)
    errors.relayLegs = 'Choose the two stations that you take.';
  const fiveKm = fiveKmProblem(form.fiveKmSec);
  if (fiveKm) errors.fiveKmSec = fiveKm;
  return errors;
}

function traineeOf(profile: Profile, { fiveKmSec, weekdayKits }: PlanForm): Profile {
  const paced = fiveKmSec === profile.fiveKmSec ? profile : withFiveKmSec(profile, fiveKmSec);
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

async function mayReplace(current: Plan | undefined): Promise<boolean> {
  if (!current || hasNothingOpen(current)) return true;
  return askToDestroy(
    'Abandon your current plan?',
    `Only one plan can be active. What is left of ${current.enrollment.title} is removed, and your logged workouts stay.`,
    'Abandon and start',
  );
}

const saturdayOnOrBefore = (day: string): string => shiftDay(mondayOf(shiftDay(day, 2)), -2);

function announceStart({ sessions: [first] }: Plan, today: string): void {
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
            raceEventId: race?.id,
            raceName: race?.name,
          }
        : undefined;
    return { form, errors, trainee, request, raceName: race?.name };
  }, [date, event, today, template, profile, edits]);

  // The form answers a tap first, and the preview follows.
  const previewed = useDeferredValue<typeof draft.request | null>(draft.request, null);
  const preview = useMemo(
    () => (previewed ? outcomeOf(() => schedulePlan(previewed, currentOrigin())) : undefined),
    [previewed],
  );

  const { form, errors, trainee, request, raceName } = draft;

  async function start(): Promise<void> {
    setTried(true);
    if (!request) return toast(Object.values(errors).join(' '), { tone: 'error' });
    setBusy(true);
    await attempt(async () => {
      const plan = schedulePlan(request, currentOrigin());
      if (!(await mayReplace(activePlan()))) return;
      // Another device's change may have arrived while the question was open.
      const record = traineeOf(useRecords.getState().profile ?? profile, form);
      await replacePlan(plan, today, [{ type: 'profile', record }]);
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

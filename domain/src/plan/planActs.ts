import { fullDay } from '../calendar/dayLabels';
import { daysBetween, shiftDay } from '../calendar/days';
import { Refusal } from '../model/origin';
import { MAX_TIME_OFF, MAX_TUNE_UPS } from '../model/limits';
import { type PlanEnrollment, type TimeOff, type TuneUp } from '../model/plan';
import { type Profile } from '../model/profile';
import { type Change } from '../model/records';
import { type DerivedPlan, isActive, replacedPlans } from './derivePlan';
import { templateOf } from './inputs';
import { isDone } from './sessionStatus';
import { settle, settleForLayout, storedEnrollment } from './settle';
import { timeOffId } from './timeOff';
import { type Act, type Writes } from './writes';

/** For a fact that the layout depends on, so the days that have passed are stored first. */
export function relaid(plan: DerivedPlan, fields: Partial<PlanEnrollment>): Writes {
  if (!isActive(plan)) throw new Refusal('That plan has ended.');
  if (!templateOf(plan.inputs, plan.enrollment))
    throw new Refusal('This plan’s program is not on this device yet. Connect, and try again.');
  const { bookkeeping, enrollment } = settleForLayout(plan);
  return { bookkeeping, facts: [{ type: 'planEnrollment', record: { ...enrollment, ...fields } }] };
}

/** For a fact that no session depends on, such as the wave time. */
export const noteOnPlan =
  (
    change: (
      enrollment: PlanEnrollment,
    ) => Partial<
      Pick<
        PlanEnrollment,
        'waveMinute' | 'checklist' | 'reviewedWeeks' | 'raceEventId' | 'raceEventDate'
      >
    >,
  ): Act =>
  (plan) => {
    const enrollment = storedEnrollment(plan);
    const record = { ...enrollment, ...change(enrollment) };
    return { bookkeeping: [], facts: [{ type: 'planEnrollment', record }] };
  };

export const answerReview = (week: number): Act =>
  noteOnPlan(({ reviewedWeeks }) => ({ reviewedWeeks: [...new Set([...reviewedWeeks, week])] }));

/** Declines one of the scheduler's changes, or takes it after all. */
export const declineChange =
  (changeId: string, declined = true): Act =>
  (plan) => {
    const others = (plan.enrollment.declined ?? []).filter(({ id }) => id !== changeId);
    return relaid(plan, { declined: declined ? [...others, { id: changeId }] : others });
  };

const FEWEST_TRAINING_DAYS = 2;

/** The days in order, each once. */
export function checkedTrainingDays(days: readonly number[]): number[] {
  const distinct = [...new Set(days)].sort((a, b) => a - b);
  if (distinct.length < FEWEST_TRAINING_DAYS)
    throw new Refusal(`Choose at least ${FEWEST_TRAINING_DAYS} different training days.`);
  return distinct;
}

export const changeTrainingDays =
  (days: readonly number[]): Act =>
  (plan) =>
    relaid(plan, { trainingDays: checkedTrainingDays(days) });

/** Books time off, or with an `id` changes it. Each stands alone, so one that overlaps another takes nothing from it. */
export const saveTimeOff =
  (leave: TimeOff): Act =>
  (plan, origin) => {
    const { startDate, raceDate, timeOff } = plan.enrollment;
    if (leave.to < leave.from) throw new Refusal('The last day off cannot be before the first.');
    if (leave.to < startDate || leave.from >= raceDate)
      throw new Refusal('Those dates are outside your plan, so there is nothing to skip.');
    const others = timeOff.filter((each) => timeOffId(each) !== leave.id);
    if (others.length >= MAX_TIME_OFF)
      throw new Refusal('This plan has no room for more time off. Skip the sessions instead.');
    if (others.some(({ from, to }) => from === leave.from && to === leave.to))
      throw new Refusal('You already have time off on those days.');
    return relaid(plan, { timeOff: [...others, { ...leave, id: leave.id ?? origin.newId() }] });
  };

export const cancelTimeOff =
  (id: string): Act =>
  (plan) =>
    relaid(plan, { timeOff: plan.enrollment.timeOff.filter((each) => timeOffId(each) !== id) });

/** Closer than this, two races leave no time to recover from one and taper for the other. */
export const RACE_GAP_DAYS = 14;

export function checkTuneUp(
  { date }: Pick<TuneUp, 'date'>,
  { startDate, raceDate, tuneUps = [] }: PlanEnrollment,
  today: string,
): void {
  const first = startDate > today ? startDate : today;
  const last = shiftDay(raceDate, -RACE_GAP_DAYS);
  if (last < first) throw new Refusal('Your plan ends too soon for a tune-up race.');
  if (date < first || date > last)
    throw new Refusal(`A tune-up race must fall between ${fullDay(first)} and ${fullDay(last)}.`);
  if (tuneUps.some((other) => Math.abs(daysBetween(other.date, date)) < RACE_GAP_DAYS))
    throw new Refusal(`Leave ${RACE_GAP_DAYS} days between tune-up races.`);
  if (tuneUps.length >= MAX_TUNE_UPS)
    throw new Refusal(`A plan holds at most ${MAX_TUNE_UPS} tune-up races.`);
}

export const addTuneUp =
  (tuneUp: Omit<TuneUp, 'id'>): Act =>
  (plan, origin) => {
    checkTuneUp(tuneUp, plan.enrollment, plan.inputs.today);
    const { tuneUps = [] } = plan.enrollment;
    return relaid(plan, { tuneUps: [...tuneUps, { ...tuneUp, id: origin.newId() }] });
  };

export const removeTuneUp =
  (id: string): Act =>
  (plan) =>
    relaid(plan, { tuneUps: plan.enrollment.tuneUps?.filter((each) => each.id !== id) });

/** The answers that decide which session falls on which day. */
const SHAPES_WEEKS = [
  ...['level', 'kits', 'weekdayKits', 'trips', 'defaultDurationMin', 'weekdayMinutes'],
  ...['longRunDay', 'commitments', 'weakSpots', 'weeklyKm', 'longestRunMin'],
] as const satisfies (keyof Profile)[];

/** A change of profile affects only what is to come. */
export const changeProfile =
  (edit: (profile: Profile) => Profile): Act =>
  (plan) => {
    const profile = edit(plan.inputs.profile);
    const { settledUntil } = plan.enrollment;
    const reshapes = SHAPES_WEEKS.some((field) => profile[field] !== plan.inputs.profile[field]);
    // A plan of format version 1 stays as it was stored for as long as it can.
    const settles = settledUntil || (reshapes && templateOf(plan.inputs, plan.enrollment));
    return {
      bookkeeping: settles ? (reshapes ? settleForLayout : settle)(plan).bookkeeping : [],
      facts: [{ type: 'profile', record: profile }],
    };
  };

/** For a log or a pace plan, which the weeks ahead follow and the days that have passed must not. */
export const besidePlan =
  (facts: Change[]): Act =>
  (plan) => ({ bookkeeping: plan.enrollment.settledUntil ? settle(plan).bookkeeping : [], facts });

function ended(plan: DerivedPlan, status: 'completed' | 'abandoned', now: string): Writes {
  const { bookkeeping, enrollment } = settle(plan, status === 'completed');
  const completedAt = status === 'completed' ? (plan.enrollment.completedAt ?? now) : undefined;
  const record = { ...enrollment, status, completedAt };
  // Ended along with it, a plan that this one replaced never comes back.
  const replaced = replacedPlans(plan.inputs).map((each) => ({
    ...each,
    status: 'abandoned' as const,
  }));
  const records = [...replaced, record];
  return { bookkeeping, facts: records.map((each) => ({ type: 'planEnrollment', record: each })) };
}

/** Keeps what happened, and lets go of the sessions that never came. */
export const abandonPlan: Act = (plan, { now }) => ended(plan, 'abandoned', now);

/** Whatever is still open counts as skipped. */
export const finishPlan: Act = (plan, { now }) => {
  if (!plan.sessions.some(isDone)) throw new Refusal('No session of this plan has been done.');
  return ended(plan, 'completed', now);
};

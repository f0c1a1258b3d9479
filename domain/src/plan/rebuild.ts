import type { Trainee } from '../athlete/trainee';
import { fullDay } from '../calendar/dayLabels';
import { daysBetween, shiftDay } from '../calendar/days';
import { type Origin, Refusal } from '../model/origin';
import type { Plan, PlanEnrollment, PlanSession } from '../model/plan';
import type { Workout } from '../model/workout';
import { PRE_TAPER } from '../program/coachingLimits';
import { layOut } from './layout/layOut';
import { plannedDateOf } from './layout/place';
import { isHandEdited, refitPlan } from './personalise';
import { MAX_PLAN_WEEKS, MIN_PLAN_DAYS } from './planLength';
import { checkedTrainingDays, startWithin } from './schedule';
import { isDone } from './sessionStatus';
import { lastWeekOf, weekSpan } from './weeks';
import { isExcused } from './weekSummary';

export interface Rescheduling {
  raceDate?: string;
  trainingDays?: readonly number[];
}

/** A plan whose race keeps moving ends somewhere: after a year, a new one serves better. */
const MAX_TOTAL_WEEKS = 52;

const EARLIER_NOTICE = 'Your race is now earlier, so the weeks ahead skip forward to finish on it.';
const LATER_NOTICE = 'Your race is now later, so the weeks ahead step back and build to it again.';

/** A week that has passed keeps the outline that it was trained under, unless that was a taper. */
function withPastWeeks(
  next: PlanEnrollment,
  before: PlanEnrollment,
  today: string,
): PlanEnrollment['weeks'] {
  const past = before.weeks.filter(
    ({ week, phase }) => phase !== 'taper' && weekSpan(next, week).to < today,
  );
  return next.weeks.map((outline) => past.find(({ week }) => week === outline.week) ?? outline);
}

/** A plan that has not begun moves its start with the race, as far as today allows. */
function startFor(plan: Plan, raceDate: string, today: string): string {
  const { startDate, raceDate: oldRaceDate } = plan.enrollment;
  if (startDate <= today || plan.sessions.some(isDone)) return startDate;
  const asLong = shiftDay(startDate, Math.min(0, daysBetween(oldRaceDate, raceDate)));
  return startWithin(MAX_PLAN_WEEKS, asLong < today ? today : asLong, raceDate);
}

function checkRaceDate(plan: Plan, startDate: string, raceDate: string, today: string): void {
  if (plan.sessions.some((session) => session.kind === 'race' && isDone(session)))
    throw new Refusal('You have already raced. Finish this plan and start the next one.');
  if (raceDate <= today) throw new Refusal('Choose a race date after today.');
  if (daysBetween(startDate, raceDate) < MIN_PLAN_DAYS)
    throw new Refusal(
      `A plan needs at least 4 weeks, so the earliest race date for this one is ${fullDay(shiftDay(startDate, MIN_PLAN_DAYS))}.`,
    );
  const from = startDate > today ? startDate : today;
  if (
    lastWeekOf({ startDate: from, raceDate }) > MAX_PLAN_WEEKS ||
    lastWeekOf({ startDate, raceDate }) > MAX_TOTAL_WEEKS
  )
    throw new Refusal('That race is too far off for this plan. Start a new plan for it.');
}

/** What happened stays, and so does what the athlete decided, unless the new dates leave no room for it. */
function stays(session: PlanSession, plan: Plan, next: PlanEnrollment, today: string): boolean {
  const { scheduledDate } = session;
  if (session.kind === 'race') return false;
  if (isDone(session) || scheduledDate < today) return true;
  if (scheduledDate >= next.raceDate || scheduledDate < next.startDate) return false;
  if (isHandEdited(session)) return true;
  if (session.status === 'skipped') return !isExcused(plan, session);
  const inNewTaper =
    next.raceDate !== plan.enrollment.raceDate &&
    daysBetween(scheduledDate, next.raceDate) <= PRE_TAPER.days;
  return scheduledDate !== plannedDateOf(session) && !inNewTaper;
}

/** A session done ahead of its date is history, and history cannot lie beyond the race. */
function beforeRace(
  session: PlanSession,
  { raceDate }: PlanEnrollment,
  today: string,
): PlanSession {
  return session.scheduledDate < raceDate ? session : { ...session, scheduledDate: today };
}

/** Hand edits that lost their day become the athlete's own workouts. */
function rescued(replaced: readonly PlanSession[], plan: Plan): Workout[] {
  return replaced.filter(isHandEdited).flatMap(({ workoutId }) => {
    const workout = plan.workouts[workoutId];
    return workout ? { ...workout, source: 'custom' as const } : [];
  });
}

/**
 * Rebuilds the plan from today for a new race date or training days. With no change given, it
 * rebuilds for the athlete's present kits, level and usual length.
 */
export function reschedulePlan(
  plan: Plan,
  change: Rescheduling,
  trainee: Trainee,
  today: string,
  origin: Origin,
): Plan {
  const before = plan.enrollment;
  const { template } = before;
  const { raceDate = before.raceDate, trainingDays } = change;
  const raceMoved = raceDate !== before.raceDate;
  const isOver =
    plan.sessions.some((session) => session.kind === 'race' && session.status !== 'upcoming') ||
    today >= raceDate;
  if (!raceMoved && (isOver || (!template && !trainingDays)))
    return refitPlan(plan, trainee, today);
  if (!template)
    throw new Refusal('This plan can no longer be rebuilt. Start a new plan for the new dates.');

  const startDate = raceMoved ? startFor(plan, raceDate, today) : before.startDate;
  if (raceMoved) checkRaceDate(plan, startDate, raceDate, today);
  const enrollment: PlanEnrollment = {
    ...before,
    // Another date is another event.
    ...(raceMoved && { raceEventId: undefined, raceName: undefined }),
    startDate,
    raceDate,
    trainingDays: checkedTrainingDays(trainingDays ?? before.trainingDays, template),
  };
  const staying = new Set(
    plan.sessions.filter((session) => stays(session, plan, enrollment, today)),
  );
  const kept = [...staying].map((session) => beforeRace(session, enrollment, today));
  const replaced = plan.sessions.filter((session) => !staying.has(session));
  const { workouts } = refitPlan({ ...plan, sessions: kept }, trainee, today);
  const rebuilt = layOut(template, { enrollment, trainee, today }, origin, {
    kept,
    replaced,
    workouts,
  });

  rebuilt.enrollment.weeks = withPastWeeks(rebuilt.enrollment, before, today);
  const weeksMoved = lastWeekOf(enrollment) - lastWeekOf(before);
  if (weeksMoved !== 0 && startDate < today)
    rebuilt.enrollment.notices.unshift(weeksMoved < 0 ? EARLIER_NOTICE : LATER_NOTICE);

  const own = rescued(replaced, plan);
  for (const workout of own) rebuilt.workouts[workout.id] = workout;
  if (own.length > 0)
    rebuilt.enrollment.notices.push(
      'Sessions that you edited and that no longer fit these dates are saved in My Workouts.',
    );
  return rebuilt;
}

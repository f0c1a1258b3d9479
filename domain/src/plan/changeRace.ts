import { fullDay } from '../calendar/dayLabels';
import { daysBetween, shiftDay } from '../calendar/days';
import { Refusal } from '../model/origin';
import { type PlanEnrollment } from '../model/plan';
import { type Profile } from '../model/profile';
import { type Change } from '../model/records';
import { PRE_TAPER } from '../program/coachingLimits';
import { pacePlanFor } from '../race/pacePlans';
import { type DerivedPlan } from './derivePlan';
import { raceLinkOf } from './nextRace';
import { RACE_GAP_DAYS, relaid } from './planActs';
import { isDone, isHandEdited, isOpen } from './sessionStatus';
import { rowOf } from './settle';
import { isMoved } from './storedSessions';
import { lastWeekOf, MAX_PLAN_WEEKS, MIN_PLAN_DAYS } from '../program/planDates';
import { placeOn } from './weeks';
import { type Act } from './writes';

/** What a plan builds to. */
export type Race = Pick<
  PlanEnrollment,
  'raceDate' | 'raceName' | 'raceEventId' | 'raceEventDate' | 'noRace'
>;

/** An event runs over a long weekend, and is listed by one of its days. */
const EVENT_SPAN_DAYS = 3;

/** A plan whose race keeps moving ends somewhere: after a year, a new one serves better. */
const MAX_TOTAL_WEEKS = 52;

export function raceOf({ raceDate, raceName, raceEventId, raceEventDate, noRace }: Race): Race {
  return { raceDate, raceName, raceEventId, raceEventDate, noRace };
}

/** The same race on another day. It keeps its name, and its event while the day is one of that event's. */
export function raceMovedTo(race: Race, raceDate: string): Race {
  const { raceEventId, raceEventDate = race.raceDate } = race;
  const isSameEvent =
    raceEventId && Math.abs(daysBetween(raceEventDate, raceDate)) <= EVENT_SPAN_DAYS;
  const event = isSameEvent && { raceEventId, raceEventDate };
  return raceOf({ raceDate, raceName: race.raceName, noRace: race.noRace, ...event });
}

/** Later by whole weeks, so that the plan still starts on the chosen weekday. */
export function startWithin(weeks: number, startDate: string, raceDate: string): string {
  return shiftDay(startDate, 7 * Math.max(0, lastWeekOf({ startDate, raceDate }) - weeks));
}

/** The athlete's target is the race of their plan, so no screen counts down to an earlier answer. */
export function withTargetRace(profile: Profile, plan: PlanEnrollment): Profile {
  const { raceDate: date, raceEventId: eventId, division, noRace } = plan;
  const targetRace = noRace ? undefined : { date, eventId, raceCategory: division.raceCategory };
  return { ...profile, targetRace };
}

/** A plan that has not begun moves its start with the race, by whole weeks, as far as today allows. */
function startFor(plan: DerivedPlan, raceDate: string): string {
  const { startDate, raceDate: oldRaceDate } = plan.enrollment;
  const { today } = plan.inputs;
  if (startDate <= today || plan.sessions.some(isDone)) return startDate;
  const soonerDays = Math.min(daysBetween(raceDate, oldRaceDate), daysBetween(today, startDate));
  const sooner = shiftDay(startDate, -7 * Math.max(0, Math.floor(soonerDays / 7)));
  return startWithin(MAX_PLAN_WEEKS, sooner, raceDate);
}

function checkRaceDate(startDate: string, raceDate: string, today: string): void {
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

/** A move into what is now the taper is taken back, and a hand edit beyond the race goes to My Workouts. */
function displacedActs(plan: DerivedPlan, raceDate: string, newId: () => string): Change[] {
  return plan.sessions.filter(isOpen).flatMap((session): Change[] => {
    const { scheduledDate, plannedDate = scheduledDate } = session;
    const workout = plan.workouts[session.workoutId];
    if (isHandEdited(session))
      return workout && scheduledDate >= raceDate
        ? [{ type: 'workout', record: { ...workout, id: newId(), source: 'custom' } }]
        : [];
    const inTaper = daysBetween(scheduledDate, raceDate) <= PRE_TAPER.days;
    if (!isMoved(session) || !inTaper || scheduledDate < plan.inputs.today) return [];
    const record = {
      ...rowOf(plan, session),
      pinned: undefined,
      ...placeOn(plan.enrollment, plannedDate),
    };
    return [{ type: 'planSession', record }];
  });
}

/** A pace plan for a date of the athlete's own goes where that race goes. An event's stays with its event. */
function pacePlanMoved({ enrollment, inputs }: DerivedPlan, moved: PlanEnrollment): Change[] {
  const paced = pacePlanFor(Object.values(inputs.pacePlan), raceLinkOf(enrollment));
  return paced && !paced.raceEventId && !moved.raceEventId && !moved.noRace
    ? [{ type: 'pacePlan', record: { ...paced, ...raceLinkOf(moved) } }]
    : [];
}

/** Moves, books, renames or clears the race. With `noRace`, the plan goes on as a base block. */
export const changeRace =
  (race: Race): Act =>
  (plan, origin) => {
    const { raceDate } = race;
    const { today, profile } = plan.inputs;
    const isNewDate = raceDate !== plan.enrollment.raceDate;
    const startDate = isNewDate ? startFor(plan, raceDate) : plan.enrollment.startDate;
    if (isNewDate) checkRaceDate(startDate, raceDate, today);
    const fields = {
      ...raceOf(race),
      startDate,
      tuneUps: plan.enrollment.tuneUps?.filter(
        ({ date }) => date < today || daysBetween(date, raceDate) >= RACE_GAP_DAYS,
      ),
    };
    const { bookkeeping, facts } = relaid(plan, fields);
    const moved = { ...plan.enrollment, ...fields };
    return {
      bookkeeping,
      facts: [
        ...(isNewDate ? displacedActs(plan, raceDate, origin.newId) : []),
        { type: 'profile', record: withTargetRace(profile, moved) },
        ...pacePlanMoved(plan, moved),
        ...facts,
      ],
    };
  };

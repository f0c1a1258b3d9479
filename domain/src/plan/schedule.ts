import type { Trainee } from '../athlete/trainee';
import { fullDay } from '../calendar/dayLabels';
import { daysBetween, shiftDay } from '../calendar/days';
import { type Origin, Refusal } from '../model/origin';
import type { Division, Plan, PlanEnrollment } from '../model/plan';
import type { ProgramTemplate } from '../model/program';
import { countOf } from '../text/words';
import { layOut } from './layout/layOut';
import { MAX_PLAN_WEEKS, MIN_PLAN_DAYS } from './planLength';
import { lastWeekOf } from './weeks';

export interface PlanRequest {
  template: ProgramTemplate;
  trainee: Trainee;
  division: Division;
  startDate: string;
  raceDate: string;
  /** 1 is Monday. As many as the template has sessions a week. */
  trainingDays?: readonly number[];
  /** What to do when the race is further off than the program is long. Base weeks unless said. */
  whenEarly?: 'base_weeks' | 'start_later';
  raceEventId?: string;
  raceName?: string;
}

/** Each has Saturday for the long session, and a rest day before it where the week has room. */
const USUAL_DAYS = [
  [6],
  [3, 6],
  [2, 4, 6],
  [1, 2, 4, 6],
  [1, 2, 3, 4, 6],
  [1, 2, 3, 4, 5, 6],
  [1, 2, 3, 4, 5, 6, 7],
];

export function defaultTrainingDays(sessionsPerWeek: number): number[] {
  return [...(USUAL_DAYS[sessionsPerWeek - 1] ?? [])];
}

/** The days in order, each once. */
export function checkedTrainingDays(
  days: readonly number[],
  { sessionsPerWeek }: ProgramTemplate,
): number[] {
  const distinct = [...new Set(days)].sort((a, b) => a - b);
  if (distinct.length !== sessionsPerWeek)
    throw new Refusal(
      `This program has ${countOf(sessionsPerWeek, 'session')} a week, so choose ${countOf(sessionsPerWeek, 'different day')}. You chose ${distinct.length}.`,
    );
  return distinct;
}

function checkLength(startDate: string, raceDate: string): void {
  const days = daysBetween(startDate, raceDate);
  if (days <= 0) throw new Refusal('Choose a race date that is after the start date.');
  if (days < MIN_PLAN_DAYS)
    throw new Refusal(
      `A plan needs at least 4 weeks, and your race is ${countOf(days, 'day')} after the start. Choose a later race, or use Generate for workouts until then.`,
    );
}

/** Later by whole weeks, so that the plan still starts on the chosen weekday. */
export function startWithin(weeks: number, startDate: string, raceDate: string): string {
  return shiftDay(startDate, 7 * Math.max(0, lastWeekOf({ startDate, raceDate }) - weeks));
}

/** A whole plan for this athlete and race, every workout fitted. Throws a Refusal when the dates or days do not allow one. */
export function schedulePlan(request: PlanRequest, origin: Origin): Plan {
  const { template, trainee, division, raceDate, raceEventId, raceName, whenEarly } = request;
  checkLength(request.startDate, raceDate);
  const days = request.trainingDays ?? defaultTrainingDays(template.sessionsPerWeek);
  // A four-week program can lose days to a later start, so it keeps a fifth week.
  const mostWeeks =
    whenEarly === 'start_later' ? Math.max(template.weeks, MIN_PLAN_DAYS / 7 + 1) : MAX_PLAN_WEEKS;
  const startDate = startWithin(mostWeeks, request.startDate, raceDate);
  const enrollment: PlanEnrollment = {
    id: origin.newId(),
    updatedAt: origin.now,
    deleted: false,
    userId: origin.userId,
    templateId: template.id,
    raceEventId,
    raceName,
    startDate,
    raceDate,
    status: 'active',
    createdAt: origin.now,
    title: template.title,
    division,
    trainingDays: checkedTrainingDays(days, template),
    weeks: [],
    notices: [],
    timeOff: [],
    reviewedWeeks: [],
    template,
  };
  const plan = layOut(template, { enrollment, trainee, today: startDate }, origin);
  if (startDate !== request.startDate)
    plan.enrollment.notices.unshift(
      `Your plan starts on ${fullDay(startDate)}, ${countOf(plan.enrollment.weeks.length, 'week')} before your race. Use Generate until then.`,
    );
  return plan;
}

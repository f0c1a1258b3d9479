import { daysBetween } from '../calendar/days';
import { type Origin, Refusal } from '../model/origin';
import { type Division, type PlanEnrollment, type TuneUp } from '../model/plan';
import { type ProgramTemplate } from '../model/program';
import { type Change } from '../model/records';
import { defaultTrainingDays, MAX_PLAN_WEEKS, MIN_PLAN_DAYS } from '../program/planDates';
import { countOf } from '../text/words';
import { type Race, raceOf, startWithin, withTargetRace } from './changeRace';
import { currentPlan, type DerivedPlan, derivePlan, isActive } from './derivePlan';
import { type PlanInputs } from './inputs';
import { abandonPlan, checkedTrainingDays, checkTuneUp, finishPlan } from './planActs';
import { isDone } from './sessionStatus';
import { storedEnrollment } from './settle';
import { withWrites, type Writes } from './writes';

export interface PlanRequest extends Race {
  template: ProgramTemplate;
  division: Division;
  startDate: string;
  /** 1 is Monday. The program's usual days unless given. */
  trainingDays?: readonly number[];
  tuneUps?: readonly Omit<TuneUp, 'id'>[];
  /** What to do when the race is further off than the program is long. Base weeks unless said. */
  whenEarly?: 'base_weeks' | 'start_later';
}

function checkLength(startDate: string, raceDate: string): void {
  const days = daysBetween(startDate, raceDate);
  if (days <= 0) throw new Refusal('Choose a race date that is after the start date.');
  if (days < MIN_PLAN_DAYS)
    throw new Refusal(
      `A plan needs at least 4 weeks, and your race is ${countOf(days, 'day')} after the start. Choose a later race, or use Generate for workouts until then.`,
    );
}

function enrollmentFor(request: PlanRequest, today: string, origin: Origin): PlanEnrollment {
  const { template, division, raceDate, whenEarly, trainingDays } = request;
  checkLength(request.startDate, raceDate);
  // A four-week program can lose days to a later start, so it keeps a fifth week.
  const mostWeeks =
    whenEarly === 'start_later' ? Math.max(template.weeks, MIN_PLAN_DAYS / 7 + 1) : MAX_PLAN_WEEKS;
  const startDate = startWithin(mostWeeks, request.startDate, raceDate);
  const enrollment: PlanEnrollment = {
    ...{ id: origin.newId(), userId: origin.userId, updatedAt: origin.now, deleted: false },
    ...{ templateId: template.id, title: template.title, division, startDate, ...raceOf(request) },
    ...{ status: 'active', createdAt: origin.now },
    ...{ weeks: [], notices: [], timeOff: [], reviewedWeeks: [] },
    trainingDays: trainingDays
      ? checkedTrainingDays(trainingDays)
      : defaultTrainingDays(template.sessionsPerWeek),
    settledUntil: today < startDate ? today : startDate,
  };
  for (const tuneUp of request.tuneUps ?? []) {
    checkTuneUp(tuneUp, enrollment, startDate);
    enrollment.tuneUps = [...(enrollment.tuneUps ?? []), { ...tuneUp, id: origin.newId() }];
  }
  return enrollment;
}

/** A plan whose race has passed was seen through, whether or not it got a result. */
export function isSpent({ enrollment, sessions, inputs }: DerivedPlan): boolean {
  return enrollment.raceDate < inputs.today && sessions.some(isDone);
}

function endCurrent(inputs: PlanInputs, origin: Origin): Writes {
  const plan = currentPlan(inputs);
  if (!plan || storedEnrollment(plan).status !== 'active') return { bookkeeping: [], facts: [] };
  return (isActive(plan) && !isSpent(plan) ? abandonPlan : finishPlan)(plan, origin);
}

function opening(request: PlanRequest, enrollment: PlanEnrollment): Change[] {
  const { id, updatedAt } = enrollment;
  const program = { id, updatedAt, deleted: false, template: request.template };
  return [
    { type: 'planProgram', record: program },
    { type: 'planEnrollment', record: enrollment },
  ];
}

/** Starts a plan and ends the one before it. Throws a Refusal when the dates or days do not allow one. */
export function startPlan(request: PlanRequest, inputs: PlanInputs, origin: Origin): Writes {
  const enrollment = enrollmentFor(request, inputs.today, origin);
  const { bookkeeping, facts } = endCurrent(inputs, origin);
  const target: Change[] = request.noRace
    ? []
    : [{ type: 'profile', record: withTargetRace(inputs.profile, enrollment) }];
  return { bookkeeping, facts: [...facts, ...target, ...opening(request, enrollment)] };
}

/** The plan that `startPlan` would give, with nothing saved. */
export function planFor(request: PlanRequest, inputs: PlanInputs, origin: Origin): DerivedPlan {
  const enrollment = enrollmentFor(request, inputs.today, origin);
  const alone = { ...inputs, planEnrollment: {} };
  const facts = opening(request, enrollment);
  return derivePlan(withWrites(alone, { bookkeeping: [], facts }), enrollment);
}

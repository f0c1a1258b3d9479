import { type Plan, type PlanEnrollment, type PlanSession, type PlanWeek } from '../model/plan';
import { type Season } from '../program/seasonTypes';
import { currentEnrollment, type PlanInputs, templateOf } from './inputs';
import { layOutPlan, refitted, settingOf } from './layOutPlan';
import { isDone, isFinal, isOpen, openSessions } from './sessionStatus';
import { logsBySession, type LogsBySession, stands, withStatus } from './storedSessions';
import { weekSpan } from '../program/planDates';
import { inCalendarOrder } from './weeks';

/** A plan as it stands today: its stored past, and the weeks ahead as the facts now give them. */
export interface DerivedPlan
  extends Plan, Pick<Season, 'weeks' | 'notices' | 'threads' | 'changes'> {
  logs: LogsBySession;
  /** Its program has not arrived from another device, so the weeks ahead are not known. */
  waiting: boolean;
  inputs: PlanInputs;
}

/** A plan follows the athlete's own loads until it ends. A mixed team's are the team's. */
function withOwnLoads(enrollment: PlanEnrollment, { trainee }: PlanInputs): PlanEnrollment {
  const { division } = enrollment;
  return division.sex === 'mixed' || division.sex === trainee.sex
    ? enrollment
    : { ...enrollment, division: { ...division, sex: trainee.sex } };
}

/** A week that has passed keeps the outline that it was trained under. */
function withPastWeeks(weeks: readonly PlanWeek[], enrollment: PlanEnrollment): PlanWeek[] {
  const { settledUntil = '' } = enrollment;
  const past = enrollment.weeks.filter(({ week }) => weekSpan(enrollment, week).to < settledUntil);
  return [...past, ...weeks.filter(({ week }) => !past.some((each) => each.week === week))].sort(
    (a, b) => a.week - b.week,
  );
}

/** A session done ahead of a race that has since moved earlier lies on the day that it was done. */
function withinPlan(session: PlanSession, plan: PlanEnrollment, logs: LogsBySession): PlanSession {
  const isBeyond = session.scheduledDate >= plan.raceDate && !isFinal(session, plan);
  const doneOn = isBeyond ? logs.get(session.id)?.localDate : undefined;
  return doneOn ? { ...session, scheduledDate: doneOn } : session;
}

function isFinished(plan: DerivedPlan): boolean {
  const { enrollment, sessions, inputs } = plan;
  const hasRaced = sessions.some((each) => isFinal(each, enrollment) && isDone(each));
  return (
    (hasRaced && inputs.today >= enrollment.raceDate) ||
    (!plan.waiting && openSessions(plan).length === 0 && sessions.some(isDone))
  );
}

/** What was left undone when a plan was completed counts as skipped. */
function completed(plan: DerivedPlan): DerivedPlan {
  const [lastLog] = plan.logs.values();
  const completedAt = plan.enrollment.completedAt ?? lastLog?.startedAt;
  return {
    ...plan,
    enrollment: { ...plan.enrollment, status: 'completed', completedAt },
    sessions: plan.sessions.map((each) => (isOpen(each) ? { ...each, status: 'skipped' } : each)),
  };
}

function abandoned(plan: DerivedPlan): DerivedPlan {
  return {
    ...plan,
    enrollment: { ...plan.enrollment, status: 'abandoned' },
    sessions: plan.sessions.filter((each) => isDone(each) || each.settled || !each.key),
  };
}

export function derivePlan(inputs: PlanInputs, stored: PlanEnrollment): DerivedPlan {
  const { today } = inputs;
  const isRunning =
    stored.status === 'active' && currentEnrollment(inputs.planEnrollment)?.id === stored.id;
  const enrollment = isRunning ? withOwnLoads(stored, inputs) : stored;
  const rows = Object.values(inputs.planSession).filter((row) => row.enrollmentId === stored.id);
  const logs = logsBySession(inputs.logs, rows);
  const setting = settingOf(enrollment, inputs);
  const standing = rows
    .filter((row) => stands(row, enrollment, logs, today) || (!isRunning && row.settled))
    .map((row) => {
      const session = withStatus(row, enrollment, logs);
      const workout = inputs.workout[row.workoutId];
      return isRunning ? refitted({ session, workout }, setting) : { session, workout };
    });

  const isDerived = isRunning && stored.settledUntil !== undefined;
  const template = isDerived ? templateOf(inputs, stored) : undefined;
  const ahead = template && layOutPlan({ template, enrollment: setting, standing, logs }, inputs);
  const all = [...standing, ...(ahead?.laid ?? [])];
  const plan: DerivedPlan = {
    enrollment,
    sessions: inCalendarOrder(
      enrollment,
      all.map(({ session }) => withinPlan(session, enrollment, logs)),
    ),
    workouts: Object.fromEntries(all.flatMap(({ workout: w }) => (w ? [[w.id, w]] : []))),
    weeks: ahead ? withPastWeeks(ahead.weeks, enrollment) : enrollment.weeks,
    notices: ahead?.notices ?? enrollment.notices,
    threads: ahead?.threads ?? [],
    changes: ahead?.changes ?? [],
    logs,
    waiting: isDerived && !template,
    inputs,
  };
  if (stored.status === 'abandoned') return abandoned(plan);
  if (stored.status === 'completed') return completed(plan);
  // A plan that a later one replaced has no weeks ahead, which must not pass for having finished them.
  if (isFinished({ ...plan, waiting: plan.waiting || !isRunning })) return completed(plan);
  return isRunning ? plan : abandoned(plan);
}

/** The plan that is active, or was until its last session. */
export function currentPlan(inputs: PlanInputs): DerivedPlan | undefined {
  const enrollment = currentEnrollment(inputs.planEnrollment);
  return enrollment && derivePlan(inputs, enrollment);
}

export const isActive = (plan: Plan | undefined): boolean => plan?.enrollment.status === 'active';

/** The plans that another device was running when a later one was started here, or the reverse. */
export function replacedPlans(inputs: Pick<PlanInputs, 'planEnrollment'>): PlanEnrollment[] {
  const current = currentEnrollment(inputs.planEnrollment);
  return Object.values(inputs.planEnrollment).filter(
    (each) => each.status === 'active' && each !== current,
  );
}

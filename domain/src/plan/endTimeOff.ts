import { type Trainee } from '../athlete/trainee';
import { shiftDay } from '../calendar/days';
import { type Origin } from '../model/origin';
import { type Plan, type PlanEnrollment, type PlanSession } from '../model/plan';
import { reschedulePlan } from './rebuild';
import { isExcused } from './weekSummary';

/** The days that are no longer off get their sessions back, and the way back in is worked out again. */
export function withLessTimeOff(
  plan: Plan,
  timeOff: PlanEnrollment['timeOff'],
  trainee: Trainee,
  today: string,
  origin: Origin,
): Plan {
  const next = { ...plan, enrollment: { ...plan.enrollment, timeOff } };
  const sessions = plan.sessions.map((session): PlanSession =>
    isExcused(plan, session) && !isExcused(next, session)
      ? { ...session, status: 'upcoming' }
      : session,
  );
  return reschedulePlan({ ...next, sessions }, {}, trainee, today, origin);
}

/** Ends the time off that begins on `from`, as of today. The days already taken stand. */
export function endTimeOff(
  plan: Plan,
  from: string,
  trainee: Trainee,
  today: string,
  origin: Origin,
): Plan {
  const timeOff = plan.enrollment.timeOff.flatMap((leave) => {
    if (leave.from !== from || leave.to < today) return leave;
    return from < today ? { ...leave, to: shiftDay(today, -1) } : [];
  });
  return withLessTimeOff(plan, timeOff, trainee, today, origin);
}

import type { Trainee } from '../athlete/trainee';
import { type Origin, Refusal } from '../model/origin';
import type { Plan, PlanEnrollment } from '../model/plan';
import { withLessTimeOff } from './endTimeOff';
import { beneathTweaks, draftsOf, planOf } from './layout/draft';
import { skipTimeOff } from './layout/easing';
import { settle } from './layout/layOut';

type TimeOff = PlanEnrollment['timeOff'][number];

/** As many as an enrollment can store. */
const MAX_BREAKS = 100;

/**
 * Skips the sessions in a range. Nothing is made up later, and a long break gets an easy way back.
 * A range inside one that is booked shortens it.
 */
export function takeTimeOff(
  plan: Plan,
  timeOff: TimeOff,
  trainee: Trainee,
  today: string,
  origin: Origin,
): Plan {
  const { startDate, raceDate } = plan.enrollment;
  const { from, to } = timeOff;
  if (to < from) throw new Refusal('The last day off cannot be before the first.');
  if (to < startDate || from >= raceDate)
    throw new Refusal('Those dates are outside your plan, so there is nothing to skip.');
  const others = plan.enrollment.timeOff.filter((other) => other.from < from || other.to > to);
  if (others.length >= MAX_BREAKS)
    throw new Refusal('This plan has no room for more time off. Skip the sessions instead.');

  const longer = others.find((other) => other.from <= from && to <= other.to);
  if (longer) {
    if (today < from && longer.from < from && to < longer.to)
      throw new Refusal('You are already off on those days. Cancel that time off to change it.');
    // Days already taken stand.
    const shorter = longer.from < today ? { ...timeOff, from: longer.from } : timeOff;
    const shortened = others.map((other) => (other === longer ? shorter : other));
    return withLessTimeOff(plan, shortened, trainee, today, origin);
  }

  const enrollment = { ...plan.enrollment, timeOff: [...others, timeOff] };
  const context = { enrollment, trainee, today };
  const drafts = draftsOf(plan.sessions, plan.workouts, context);
  // Only the new range, so that a session reopened in an earlier one stays open.
  skipTimeOff(drafts, { ...context, enrollment: { ...enrollment, timeOff: [timeOff] } });
  beneathTweaks(drafts, () => settle(drafts, context));
  return planOf(drafts, enrollment, plan.workouts, origin);
}

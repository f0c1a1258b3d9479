import type { Trainee } from '../athlete/trainee';
import { type Origin, Refusal } from '../model/origin';
import type { Plan } from '../model/plan';
import { adjust, adjustableIn, type Adjustment } from './layout/adjustments';
import { beneathTweaks, draftsOf, planOf } from './layout/draft';
import { settle } from './layout/layOut';

/** Makes a week's open sessions easier or harder, or repeats the week before. The rules' upper limits still hold. */
export function adjustWeek(
  plan: Plan,
  week: number,
  change: Adjustment['change'],
  trainee: Trainee,
  today: string,
  origin: Origin,
): Plan {
  const others = (plan.enrollment.adjustedWeeks ?? []).filter((other) => other.week !== week);
  const enrollment = { ...plan.enrollment, adjustedWeeks: [...others, { week, change }] };
  const context = { enrollment, trainee, today };
  const drafts = draftsOf(plan.sessions, plan.workouts, context);
  if (adjustableIn(drafts, week).length === 0)
    throw new Refusal(
      `Week ${week} has nothing left to adjust. Tests, the taper and your own edits stay as they are.`,
    );
  beneathTweaks(drafts, () => {
    adjust(drafts, { week, change });
    settle(drafts, context);
  });
  return planOf(drafts, enrollment, plan.workouts, origin);
}

import type { Trainee } from '../athlete/trainee';
import type { Plan } from '../model/plan';
import { CONTENT_RULES } from './rules/content';
import { type PlanView, type Rule, viewOf } from './rules/planView';
import { RHYTHM_RULES } from './rules/rhythm';
import { UPPER_LIMITS } from './rules/upperLimits';

export interface Problem {
  rule: string;
  message: string;
}

function problemsOf(view: PlanView, ...groups: Record<string, Rule>[]): Problem[] {
  return groups
    .flatMap(Object.entries<Rule>)
    .flatMap(([rule, check]) => check(view).map((message) => ({ rule, message })));
}

/** Every coaching rule, judged on the fitted workouts of a plan as it was scheduled. */
export function checkPlan(plan: Plan, trainee: Trainee): Problem[] {
  return problemsOf(
    viewOf(plan, trainee, plan.enrollment.startDate),
    UPPER_LIMITS,
    RHYTHM_RULES,
    CONTENT_RULES,
  );
}

/** The rules that still bind once life has changed a plan: the upper limits, on the sessions from `today`. */
export function checkUpperLimits(plan: Plan, trainee: Trainee, today: string): Problem[] {
  return problemsOf(viewOf(plan, trainee, today), UPPER_LIMITS);
}

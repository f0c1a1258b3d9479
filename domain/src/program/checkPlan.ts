import { type Trainee } from '../athlete/trainee';
import { type Plan } from '../model/plan';
import { type ProgramTemplate } from '../model/program';
import { CONTENT_RULES } from './rules/content';
import {
  type CheckedSeason,
  type CheckedSession,
  type PlanView,
  type Rule,
  viewOf,
} from './rules/planView';
import { PROGRESSION_RULES } from './rules/progression';
import { RHYTHM_RULES } from './rules/rhythm';
import { UPPER_LIMITS } from './rules/upperLimits';

export interface Problem {
  rule: string;
  message: string;
}

function problemsOf(view: PlanView, ...groups: Record<string, Rule>[]): Problem[] {
  return groups
    .flatMap(Object.entries<Rule>)
    .flatMap(([rule, check]) =>
      check(view).flatMap((message) => (message ? { rule, message } : [])),
    );
}

/** The rules against too much, on the sessions from `today`. */
export function checkUpperLimits(
  sessions: readonly CheckedSession[],
  season: CheckedSeason,
  slack?: number,
): Problem[] {
  return problemsOf(viewOf(sessions, season, slack), UPPER_LIMITS);
}

/** The coaching rules, judged on the fitted workouts. Once life has touched a plan, only the upper limits bind. */
export function checkSeason(sessions: readonly CheckedSession[], season: CheckedSeason): Problem[] {
  if (season.timeOff.length > 0 || season.today > season.startDate)
    return checkUpperLimits(sessions, season);
  const view = viewOf(sessions, season);
  return problemsOf(view, UPPER_LIMITS, RHYTHM_RULES, CONTENT_RULES, PROGRESSION_RULES);
}

export function checkPlan(
  { enrollment, sessions, workouts }: Plan,
  trainee: Trainee,
  template: ProgramTemplate,
  today = enrollment.startDate,
): Problem[] {
  const fitted = sessions.flatMap((session) => {
    const workout = workouts[session.workoutId];
    return workout ? { ...session, workout } : [];
  });
  return checkSeason(fitted, {
    ...enrollment,
    hasRace: !enrollment.noRace,
    trainee,
    template,
    today,
  });
}

import { type Trainee } from '../athlete/trainee';
import { type Plan } from '../model/plan';
import { type ProgramTemplate } from '../model/program';
import { CONTENT_RULES } from './rules/content';
import { type CheckedSeason, type CheckedSession, type Rule, viewOf } from './rules/planView';
import { PROGRESSION_RULES } from './rules/progression';
import { RHYTHM_RULES } from './rules/rhythm';
import { UPPER_LIMITS } from './rules/upperLimits';

export interface Problem {
  rule: string;
  message: string;
}

/**
 * The coaching rules, judged on the fitted workouts. Once life has touched a plan, only the upper
 * limits bind, and only on the sessions from `today`.
 */
export function checkSeason(sessions: readonly CheckedSession[], season: CheckedSeason): Problem[] {
  const isUntouched = season.timeOff.length === 0 && season.today <= season.startDate;
  const groups = isUntouched
    ? [UPPER_LIMITS, RHYTHM_RULES, CONTENT_RULES, PROGRESSION_RULES]
    : [UPPER_LIMITS];
  const view = viewOf(sessions, season);
  return groups
    .flatMap(Object.entries<Rule>)
    .flatMap(([rule, check]) =>
      check(view).flatMap((message) => (message ? { rule, message } : [])),
    );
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

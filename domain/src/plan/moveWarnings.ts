import { kitOn } from '../athlete/kits';
import { type Trainee } from '../athlete/trainee';
import { daysBetween } from '../calendar/days';
import { type Plan, type PlanSession } from '../model/plan';
import {
  DAY_BEFORE_MAX_MIN,
  HALF,
  NO_STRENGTH_DAYS,
  PRE_TAPER,
  tiresLegs,
} from '../program/coachingLimits';
import { kitFitScore } from '../workout/standIns';
import { isHandEdited } from './personalise';
import { isMissed, sessionOf } from './sessionStatus';
import { plannedMinOf, titleOf } from './weekSummary';

function hardDaysWarning(plan: Plan, session: PlanSession, today: string): string | undefined {
  const neighbour = plan.sessions.find(
    (other) =>
      session.hard &&
      other.hard &&
      other.kind !== 'race' &&
      other.status !== 'skipped' &&
      !isMissed(other, today) &&
      Math.abs(daysBetween(other.scheduledDate, session.scheduledDate)) === 1,
  );
  if (!neighbour) return undefined;
  const pair =
    neighbour.scheduledDate < session.scheduledDate ? [neighbour, session] : [session, neighbour];
  return `Hard days back to back: ${pair.map((each) => titleOf(plan, each)).join(', then ')}.`;
}

function raceWarning(plan: Plan, session: PlanSession): string | undefined {
  const { kind, hard, raceShare = 0 } = session;
  const daysLeft = daysBetween(session.scheduledDate, plan.enrollment.raceDate);
  const tiring =
    (daysLeft === 1 && (hard || plannedMinOf(plan, session) > DAY_BEFORE_MAX_MIN)) ||
    (daysLeft <= NO_STRENGTH_DAYS && tiresLegs(session)) ||
    (daysLeft <= PRE_TAPER.days && kind === 'simulation' && raceShare > HALF);
  return tiring
    ? `${titleOf(plan, session)} would be too close to your race to recover from.`
    : undefined;
}

function kitWarning(plan: Plan, session: PlanSession, trainee: Trainee): string | undefined {
  const { spec, id, scheduledDate } = session;
  if (!spec || isHandEdited(session)) return undefined;
  const was = kitOn(trainee, sessionOf(plan, id).scheduledDate);
  const kit = kitOn(trainee, scheduledDate);
  return kitFitScore(spec, kit) < kitFitScore(spec, was)
    ? `${titleOf(plan, session)} would need stand-ins with your ${kit.name} kit.`
    : undefined;
}

/** What is wrong with the new days of the `moved` sessions. The athlete may go ahead all the same. */
export function moveWarnings(
  before: Plan,
  after: Plan,
  moved: readonly PlanSession[],
  trainee: Trainee,
  today: string,
): string[] {
  const warnings = moved.flatMap((session) =>
    isMissed(session, today)
      ? [`${titleOf(after, session)} would count as missed instead.`]
      : [
          hardDaysWarning(after, session, today),
          raceWarning(after, session),
          kitWarning(before, session, trainee),
        ],
  );
  return [...new Set(warnings)].filter((warning) => warning !== undefined);
}

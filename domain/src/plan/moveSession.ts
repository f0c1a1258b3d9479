import { shortDay } from '../calendar/dayLabels';
import { daysBetween, shiftDay } from '../calendar/days';
import { type Origin, Refusal } from '../model/origin';
import { type PlanSession } from '../model/plan';
import {
  DAY_BEFORE_MAX_MIN,
  HALF,
  NO_STRENGTH_DAYS,
  PRE_TAPER,
  tiresLegs,
} from '../program/coachingLimits';
import { weekOn } from '../program/planDates';
import { itemsOf } from '../workout/items';
import { type DerivedPlan } from './derivePlan';
import { tweaksOn } from './layOutPlan';
import { changedSessions } from './planChanges';
import { changeRows, openSessionOf } from './sessionActs';
import {
  isCommitment,
  isDone,
  isFinal,
  isMissed,
  isOpen,
  plannedMinOf,
  sessionOf,
  titleOf,
} from './sessionStatus';
import { pinned } from './settle';
import { timeOffOn } from './timeOff';
import { placeOn } from './weeks';
import { type Act, planAfter } from './writes';

/** Further than this, a session leaves its place in the progression. */
const REACH_DAYS = 6;

export interface MoveOption {
  day: string;
  /** The title of the session that would take this one's day. */
  swapsWith: string | undefined;
  /** The title of a commitment that it would share the day with. */
  besides: string | undefined;
}

export function canMove({ enrollment }: DerivedPlan, session: PlanSession): boolean {
  const isFixed = session.kind === 'race' || isCommitment(session) || isFinal(session, enrollment);
  return isOpen(session) && !isFixed;
}

function whyNot(plan: DerivedPlan, session: PlanSession, day: string): string | undefined {
  const { enrollment } = plan;
  const there = plan.sessions.filter((each) => each.scheduledDate === day && !isCommitment(each));
  if (!canMove(plan, session)) return 'This one keeps its date.';
  if (day === session.scheduledDate) return 'It is already on that day.';
  if (day < plan.inputs.today) return 'That day has passed.';
  if (day < enrollment.startDate) return `Your plan starts on ${shortDay(enrollment.startDate)}.`;
  if (day >= enrollment.raceDate) return 'There is no training on or after race day.';
  if (timeOffOn(enrollment, day)) return 'That day is in your time off.';
  if (there.some(({ kind }) => kind === 'race')) return 'You race on that day.';
  if (there.some(isDone)) return 'You have already trained on that day.';
  return undefined;
}

export const canMoveTo = (plan: DerivedPlan, session: PlanSession, day: string): boolean =>
  whyNot(plan, session, day) === undefined;

/** A skipped session leaves its day free. */
function displacedOn(plan: DerivedPlan, day: string): PlanSession | undefined {
  return plan.sessions.find((each) => each.scheduledDate === day && canMove(plan, each));
}

/** Moves a session, or swaps it with the one on that day. Each is fitted to the kit of its new day. */
export const moveSession =
  (sessionId: string, day: string): Act =>
  (plan) => {
    const session = openSessionOf(plan, sessionId);
    const refusal = whyNot(plan, session, day);
    if (refusal) throw new Refusal(refusal);
    const dated = (each: PlanSession, to: string): [PlanSession, Partial<PlanSession>] => [
      each,
      { ...placeOn(plan.enrollment, to), tweaks: tweaksOn(to, each) },
    ];
    const other = displacedOn(plan, day);
    const moved = [dated(session, day), ...(other ? [dated(other, session.scheduledDate)] : [])];
    const { bookkeeping, facts } = changeRows(plan, moved);
    const pins = pinned(plan, [session.week, weekOn(plan.enrollment, day)]).filter(
      ({ record }) => record.id !== session.id && record.id !== other?.id,
    );
    return { bookkeeping: [...bookkeeping, ...pins], facts };
  };

/** The nearby days that a session can go to. */
export function moveOptions(plan: DerivedPlan, sessionId: string): MoveOption[] {
  const session = sessionOf(plan, sessionId);
  const { today } = plan.inputs;
  const centre = session.scheduledDate < today ? today : session.scheduledDate;
  return Array.from({ length: 2 * REACH_DAYS + 1 }, (_, at) => shiftDay(centre, at - REACH_DAYS))
    .filter((day) => canMoveTo(plan, session, day))
    .map((day) => {
      const other = displacedOn(plan, day);
      const own = plan.sessions.find((each) => each.scheduledDate === day && isCommitment(each));
      return { day, swapsWith: other && titleOf(plan, other), besides: own && titleOf(plan, own) };
    });
}

function hardDaysWarning(plan: DerivedPlan, session: PlanSession): string | undefined {
  const dayOf = (each: PlanSession): string =>
    plan.logs.get(each.id)?.localDate ?? each.scheduledDate;
  const neighbour = plan.sessions.find(
    (other) =>
      session.hard &&
      other.hard &&
      other !== session &&
      other.status !== 'skipped' &&
      !isMissed(other, plan.inputs.today) &&
      Math.abs(daysBetween(dayOf(other), session.scheduledDate)) <= 1,
  );
  if (!neighbour) return undefined;
  const pair =
    dayOf(neighbour) < session.scheduledDate ? [neighbour, session] : [session, neighbour];
  return `Hard days back to back: ${pair.map((each) => titleOf(plan, each)).join(', then ')}.`;
}

function raceWarning(plan: DerivedPlan, session: PlanSession): string | undefined {
  const { kind, hard, raceShare = 0 } = session;
  const daysLeft = daysBetween(session.scheduledDate, plan.enrollment.raceDate);
  const tiring =
    (daysLeft === 1 && (hard || plannedMinOf(plan, session) > DAY_BEFORE_MAX_MIN)) ||
    (daysLeft <= NO_STRENGTH_DAYS && tiresLegs(session)) ||
    (daysLeft <= PRE_TAPER.days && kind === 'simulation' && raceShare > HALF);
  return tiring && !plan.enrollment.noRace
    ? `${titleOf(plan, session)} would be too close to your race to recover from.`
    : undefined;
}

const standInCount = (plan: DerivedPlan, { workoutId }: PlanSession): number =>
  itemsOf(plan.workouts[workoutId]?.blocks ?? []).filter(({ standsInFor }) => standsInFor).length;

/** What a coach would say against a move, and what else it would change. The athlete may go ahead all the same. */
export function moveWarnings(
  plan: DerivedPlan,
  sessionId: string,
  day: string,
  origin: Origin,
): string[] {
  const after = planAfter(plan, moveSession(sessionId, day), origin);
  const movedIds = [sessionId, displacedOn(plan, day)?.id];
  const warnings = after.sessions
    .filter(({ id }) => movedIds.includes(id))
    .flatMap((session) =>
      isMissed(session, plan.inputs.today)
        ? [`${titleOf(after, session)} would count as missed instead.`]
        : [
            hardDaysWarning(after, session),
            raceWarning(after, session),
            standInCount(after, session) > standInCount(plan, sessionOf(plan, session.id))
              ? `${titleOf(plan, session)} would need stand-ins with that day’s kit.`
              : undefined,
          ],
    );
  const unmoved = (each: DerivedPlan): DerivedPlan => ({
    ...each,
    sessions: each.sessions.filter(({ id }) => !movedIds.includes(id)),
  });
  const others = changedSessions(unmoved(plan), unmoved(after));
  return [...new Set(warnings), ...others.map(({ text }) => text)].filter(
    (warning) => warning !== undefined,
  );
}

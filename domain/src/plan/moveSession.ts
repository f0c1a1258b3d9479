import { type Trainee } from '../athlete/trainee';
import { shortDay } from '../calendar/dayLabels';
import { shiftDay } from '../calendar/days';
import { Refusal } from '../model/origin';
import { type Plan, type PlanSession } from '../model/plan';
import { moveWarnings } from './moveWarnings';
import { refitSessions } from './personalise';
import { isDone, isOpen, sessionOf } from './sessionStatus';
import { timeOffOn, titleOf } from './weekSummary';
import { inCalendarOrder } from './weeks';

/** Further than this, a session leaves its place in the progression. */
const REACH_DAYS = 6;

export interface MoveOption {
  day: string;
  /** The title of the session that would take this one's day. */
  swapsWith: string | undefined;
  warnings: string[];
}

function whyNot(plan: Plan, session: PlanSession, day: string, today: string): string | undefined {
  const { enrollment } = plan;
  if (session.kind === 'race') return 'To move the race, change the race date.';
  if (!isOpen(session)) return 'Undo this session before you move it.';
  if (day === session.scheduledDate) return 'It is already on that day.';
  if (day < today) return 'That day has passed.';
  if (day < enrollment.startDate) return `Your plan starts on ${shortDay(enrollment.startDate)}.`;
  if (day >= enrollment.raceDate) return 'There is no training on or after race day.';
  if (timeOffOn(enrollment, day)) return 'That day is in your time off.';
  if (plan.sessions.some((other) => other.scheduledDate === day && isDone(other)))
    return 'You have already trained on that day.';
  return undefined;
}

/** Where the athlete trains and how long they have belong to the old day, not to the session. */
function dated(session: PlanSession, scheduledDate: string): PlanSession {
  const tweaks = session.tweaks && { ...session.tweaks, kitId: undefined, maxMin: undefined };
  return { ...session, scheduledDate, tweaks };
}

/** The moved session first. Whatever was on its new day takes its old one, so no day holds two. */
function exchange(plan: Plan, session: PlanSession, day: string): [PlanSession, ...PlanSession[]] {
  const displaced = plan.sessions.filter(({ scheduledDate }) => scheduledDate === day);
  return [dated(session, day), ...displaced.map((other) => dated(other, session.scheduledDate))];
}

function withMoved(plan: Plan, moved: readonly PlanSession[]): Plan {
  const sessions = plan.sessions.map((each) => moved.find(({ id }) => id === each.id) ?? each);
  return { ...plan, sessions };
}

/** Moves a session, or swaps it with the one on that day. Each is fitted to the kit of its new day. */
export function moveSession(
  plan: Plan,
  sessionId: string,
  day: string,
  trainee: Trainee,
  today: string,
): Plan {
  const session = sessionOf(plan, sessionId);
  const refusal = whyNot(plan, session, day, today);
  if (refusal) throw new Refusal(refusal);
  const moved = exchange(plan, session, day);
  const next = refitSessions(withMoved(plan, moved), moved.filter(isOpen), trainee);
  return { ...next, sessions: inCalendarOrder(plan.enrollment, next.sessions) };
}

/** The nearby days that a session can go to, each with what a coach would say against it. */
export function moveOptions(
  plan: Plan,
  sessionId: string,
  trainee: Trainee,
  today: string,
): MoveOption[] {
  const session = sessionOf(plan, sessionId);
  const centre = session.scheduledDate < today ? today : session.scheduledDate;
  return Array.from({ length: 2 * REACH_DAYS + 1 }, (_, at) => shiftDay(centre, at - REACH_DAYS))
    .filter((day) => !whyNot(plan, session, day, today))
    .map((day) => {
      const moved = exchange(plan, session, day).filter(isOpen);
      const [, other] = moved;
      return {
        day,
        swapsWith: other && titleOf(plan, other),
        warnings: moveWarnings(plan, withMoved(plan, moved), moved, trainee, today),
      };
    });
}

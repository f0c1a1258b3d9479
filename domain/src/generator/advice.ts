import { daysBetween, shiftDay } from '../calendar/days';
import type { Plan, PlanSession } from '../model/plan';
import { type SessionKind } from '../model/vocabulary';
import { type LogSummary } from '../log/logSummary';
import { countOf } from '../text/words';
import { isLegDay } from '../workout/legDay';
import { type Ease } from './request';

export interface Advice {
  ease: Ease;
  /** Why, in the athlete's words. */
  reason: string;
  /** The length to offer, where the athlete's usual one is too long. */
  maxMin?: number;
}

export interface Training {
  plan?: Plan;
  /** The profile's target race, for an athlete without a plan. */
  raceDate?: string;
  logs: readonly LogSummary[];
}

const RACE_WEEK_DAYS = 7;
const RACE_WEEK_MAX_MIN = 25;
const FIXED_KINDS: readonly SessionKind[] = ['race', 'commitment'];
const RACING_KINDS: readonly (SessionKind | undefined)[] = ['simulation', 'race'];

function raceAdvice(raceDate: string | undefined, today: string): Advice | undefined {
  const days = raceDate === undefined ? -1 : daysBetween(today, raceDate);
  if (days < 0 || days >= RACE_WEEK_DAYS) return undefined;
  const when = ['today', 'tomorrow'][days] ?? `in ${countOf(days, 'day')}`;
  return {
    ease: 'race_week',
    maxMin: RACE_WEEK_MAX_MIN,
    reason: `Your race is ${when}. Nothing done now makes you fitter, so keep it short and easy.`,
  };
}

const isOpen = ({ status }: PlanSession): boolean => status === 'upcoming';

function legsAdvice({ plan, logs }: Training, today: string): Advice | undefined {
  const yesterday = shiftDay(today, -1);
  // A log that does not say what it did to the legs is judged by its session's workout.
  const heavy = logs.find(
    ({ localDate, kind, workoutId, legDay }) =>
      (localDate === today || localDate === yesterday) &&
      (RACING_KINDS.includes(kind) ||
        (legDay ?? isLegDay(plan?.workouts[workoutId]?.blocks ?? []))),
  );
  if (!heavy) return undefined;
  const when = heavy.localDate === today ? 'today' : 'yesterday';
  return { ease: 'tired_legs', reason: `Your legs worked hard ${when}, so this one spares them.` };
}

const isKey = ({ hard, kind }: PlanSession): boolean =>
  hard || kind === 'simulation' || kind === 'benchmark';

function keySessionAdvice(plan: Plan | undefined, today: string): Advice | undefined {
  const tomorrow = shiftDay(today, 1);
  const key = plan?.sessions.find(
    (session) => session.scheduledDate === tomorrow && isOpen(session) && isKey(session),
  );
  if (!key) return undefined;
  const title = plan?.workouts[key.workoutId]?.title;
  return {
    ease: 'key_session',
    reason: `Tomorrow is a key session${title ? `, ${title}` : ''}, so this one keeps you fresh for it.`,
  };
}

/** Whether today's workout should ease off, and why. The strongest reason wins. */
export function adviceFor(training: Training, today: string): Advice | undefined {
  const { plan, raceDate } = training;
  return (
    raceAdvice(plan?.enrollment.raceDate ?? raceDate, today) ??
    legsAdvice(training, today) ??
    keySessionAdvice(plan, today)
  );
}

/** The session that a generated workout could stand in for. */
export function replaceableSession(plan: Plan | undefined, today: string): PlanSession | undefined {
  return plan?.sessions.find(
    (session) =>
      session.scheduledDate === today && isOpen(session) && !FIXED_KINDS.includes(session.kind),
  );
}

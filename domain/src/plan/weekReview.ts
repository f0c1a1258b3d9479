import { type Plan, type PlanSession } from '../model/plan';
import { type SessionKind } from '../model/vocabulary';
import { itemsOf } from '../workout/items';
import { isDone, isOpen } from './sessionStatus';
import { logOf, type LogsById, summariseWeek, type WeekSummary } from './weekSummary';
import { lastWeekOf, weekOn } from './weeks';

/** The RPE that a session is meant to get. Other kinds are moderate, or hard when so marked. */
const MEANT_RPE: Partial<Record<SessionKind, number>> = { recovery: 3, endurance: 4, benchmark: 9 };
const MODERATE_RPE = 6;
const HARD_RPE = 8;
/** One rating is a bad or a good day; two make a week. */
const FEWEST_RATINGS = 2;
/** Backing off is the safer mistake, so it takes less evidence than stepping up. */
const TOO_HARD_BY = 1.5;
const TOO_EASY_BY = 2;

export interface WeekOffer {
  change: 'easier' | 'harder' | 'repeat';
  /** The week that would change. */
  week: number;
  reason: string;
}

export interface WeekReview {
  summary: WeekSummary;
  verdict: string;
  offer?: WeekOffer;
}

const meantRpe = ({ kind, hard }: PlanSession): number =>
  hard && kind !== 'benchmark' ? HARD_RPE : (MEANT_RPE[kind] ?? MODERATE_RPE);

function effortOf(week: WeekSummary, logs: LogsById): { over: number; text: string } | undefined {
  const rated = week.asked.filter((each) => isDone(each) && logOf(each, logs)?.rpe !== undefined);
  if (week.effort === undefined || rated.length < FEWEST_RATINGS) return undefined;
  const meant = rated.reduce((total, session) => total + meantRpe(session), 0) / rated.length;
  return {
    over: week.effort - meant,
    text: `You rated it ${week.effort.toFixed(1)} out of 10, against about ${meant.toFixed(1)} planned.`,
  };
}

function judge(
  week: WeekSummary,
  logs: LogsById,
): { verdict: string; change?: WeekOffer['change']; reason?: string } {
  const { asked, doneCount } = week;
  if (asked.length === 0) return { verdict: 'A week off. Nothing to make up.' };
  if (asked.length > 1 && doneCount < asked.length / 2)
    return {
      verdict: 'That week got away from you.',
      change: 'repeat',
      reason: `You did ${doneCount} of ${asked.length} sessions, and the next week builds on them.`,
    };
  const effort = effortOf(week, logs);
  if (effort && effort.over >= TOO_HARD_BY)
    return { verdict: 'That was harder than planned.', change: 'easier', reason: effort.text };
  if (doneCount < asked.length) return { verdict: 'Leave what you missed, and carry on.' };
  if (effort && effort.over <= -TOO_EASY_BY && !week.lighter)
    return { verdict: 'That was easier than planned.', change: 'harder', reason: effort.text };
  return { verdict: 'Every session done.' };
}

/** The taper stays as it is, and a lighter week is already the rest that a change would undo or bring. */
function canChange(next: WeekSummary, today: string): boolean {
  return (
    next.phase !== 'taper' &&
    !next.lighter &&
    next.asked.some((session) => isOpen(session) && session.scheduledDate >= today)
  );
}

/** A week closes on its last day's end, or as soon as nothing in it is left to do. */
function isClosed(week: WeekSummary, today: string): boolean {
  return (
    week.to < today || (week.from <= today && !week.sessions.some(isOpen) && week.doneCount > 0)
  );
}

function reviewWeek(plan: Plan, week: number, logs: LogsById, today: string): WeekReview {
  const summary = summariseWeek(plan, week, logs);
  const { verdict, change, reason } = judge(summary, logs);
  const offered = change && reason && canChange(summariseWeek(plan, week + 1), today);
  return { summary, verdict, offer: offered ? { change, reason, week: week + 1 } : undefined };
}

/** The review of the week that has just closed, until the athlete has answered it. */
export function dueReview(plan: Plan, logs: LogsById, today: string): WeekReview | undefined {
  const { enrollment } = plan;
  if (today >= enrollment.raceDate) return undefined;
  const current = weekOn(enrollment, today);
  const week = isClosed(summariseWeek(plan, current), today) ? current : current - 1;
  if (week < 1 || week === lastWeekOf(enrollment) || enrollment.reviewedWeeks.includes(week))
    return undefined;
  return reviewWeek(plan, week, logs, today);
}

export function withReviewAnswered(plan: Plan, week: number): Plan {
  const { enrollment } = plan;
  const reviewedWeeks = [...new Set([...enrollment.reviewedWeeks, week])];
  return { ...plan, enrollment: { ...enrollment, reviewedWeeks } };
}

/** Each exercise's heaviest load of a week, added up. */
function heavinessOf({ sessions, workouts }: Plan, week: number): number {
  const heaviestKg = new Map<string, number>();
  for (const { workoutId } of sessions.filter((session) => session.week === week))
    for (const { exerciseId, loadKg = 0 } of itemsOf(workouts[workoutId]?.blocks ?? []))
      heaviestKg.set(exerciseId, Math.max(loadKg, heaviestKg.get(exerciseId) ?? 0));
  return [...heaviestKg.values()].reduce((total, kg) => total + kg, 0);
}

/** What an accepted offer does to its week. Undefined when the coaching rules leave it no room. */
export function offerEffect(
  { change, week }: WeekOffer,
  before: Plan,
  after: Plan,
): string | undefined {
  if (change === 'repeat')
    return `Week ${week} would repeat the training of week ${week - 1}. Tests, the taper and race day stay put.`;
  const [was, willBe] = [
    summariseWeek(before, week).plannedMin,
    summariseWeek(after, week).plannedMin,
  ];
  const minutes = `Week ${week} would go from ${was} to ${willBe} minutes`;
  if (change === 'easier') return willBe < was ? `${minutes}, at a lower effort.` : undefined;
  if (willBe > was) return `${minutes}, a little heavier where your weights allow.`;
  return heavinessOf(after, week) > heavinessOf(before, week)
    ? `Week ${week} has no room for more minutes, so its weights would go up a little.`
    : undefined;
}

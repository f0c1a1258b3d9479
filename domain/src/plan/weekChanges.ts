import { type Plan, type PlanSession } from '../model/plan';
import { minutesText } from '../text/time';
import { countOf } from '../text/words';
import { plannedMinOf, summariseWeek, titleOf, type WeekSummary } from './weekSummary';

/** A smaller difference over a week is not felt. */
const LEVEL_WITHIN_MIN = 10;

const hasTimeOff = ({ sessions, asked }: WeekSummary): boolean =>
  sessions.filter(({ kind }) => kind !== 'race').length > asked.length;

function volumeChange(plan: Plan, now: WeekSummary, before: WeekSummary): string | undefined {
  if (hasTimeOff(now))
    return now.asked.length === 0
      ? 'Time off all week.'
      : `Time off leaves ${countOf(now.asked.length, 'session')}.`;
  if (hasTimeOff(before)) return 'Back after time off.';
  // Against a lighter week, an ordinary one would read as a leap.
  const isResuming = before.lighter && before.week > 1;
  const measure = isResuming ? summariseWeek(plan, before.week - 1) : before;
  if (measure.plannedMin === 0 || hasTimeOff(measure)) return undefined;
  const name = isResuming ? 'your last full week' : 'the week before';
  const moreMin = now.plannedMin - measure.plannedMin;
  if (Math.abs(moreMin) < LEVEL_WITHIN_MIN) return `About the same time as ${name}.`;
  return `${minutesText(Math.abs(moreMin))} ${moreMin > 0 ? 'more' : 'less'} than ${name}.`;
}

function longestRunMin(plan: Plan, sessions: readonly PlanSession[]): number {
  return Math.max(
    0,
    ...sessions.map((each) =>
      each.spec?.long && each.kind === 'endurance' ? plannedMinOf(plan, each) : 0,
    ),
  );
}

function longRunChange(plan: Plan, now: WeekSummary): string | undefined {
  const earlier = plan.sessions.filter((each) => each.week < now.week && each.status !== 'skipped');
  const [nowMin, beforeMin] = [longestRunMin(plan, now.asked), longestRunMin(plan, earlier)];
  return beforeMin > 0 && nowMin > beforeMin
    ? `The long run reaches ${nowMin} min, up from ${beforeMin}.`
    : undefined;
}

/** A lighter or taper week is about rest, so its gentler sessions are no news. */
function firstTimes(plan: Plan, now: WeekSummary): string | undefined {
  if (now.lighter || now.phase === 'taper') return undefined;
  const met = new Set(
    plan.sessions.filter(({ week }) => week < now.week).map(({ spec }) => spec?.family),
  );
  const titles = now.asked
    .filter((session) => session.spec && !met.has(session.spec.family))
    .map((session) => titleOf(plan, session));
  return titles.length > 0 ? `New: ${[...new Set(titles)].join(' · ')}` : undefined;
}

/** What sets a week apart from the one before it, in short sentences. */
export function weekChanges(plan: Plan, week: number): string[] {
  const now = summariseWeek(plan, week);
  if (week === 1) return [];
  const before = summariseWeek(plan, week - 1);
  return [
    now.phase === before.phase ? undefined : `The ${now.phase} phase begins.`,
    volumeChange(plan, now, before),
    longRunChange(plan, now),
    firstTimes(plan, now),
  ].filter((line) => line !== undefined);
}

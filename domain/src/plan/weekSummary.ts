import { daysBetween, shiftDay } from '../calendar/days';
import { sumOf } from '../model/arithmetic';
import { type PlanSession, type PlanWeek } from '../model/plan';
import { type Phase } from '../model/vocabulary';
import { type DerivedPlan } from './derivePlan';
import { isCommitment, isDone, isOpen, plannedMinOf } from './sessionStatus';
import { isExcused, timeOffOn } from './timeOff';
import { lastWeekOf, weekOn, weekSpan } from '../program/planDates';

/** One week, planned against done. */
export interface WeekSummary extends PlanWeek {
  from: string;
  to: string;
  sessions: PlanSession[];
  /** What the plan asked of the athlete: see `askedOf`. */
  asked: PlanSession[];
  doneCount: number;
  /** Training minutes, so without a race's. */
  plannedMin: number;
  doneMin: number;
  /** The mean RPE of the sessions that have one. */
  effort: number | undefined;
}

/** The one rule behind every tally: time off and commitments are not asked of the athlete. */
export function askedOf(plan: DerivedPlan, sessions = plan.sessions): PlanSession[] {
  return sessions.filter((each) => !isCommitment(each) && !isExcused(plan, each));
}

export function summariseWeek(plan: DerivedPlan, week: number): WeekSummary {
  const sessions = plan.sessions.filter((session) => session.week === week);
  const asked = askedOf(plan, sessions);
  const training = asked.filter(({ kind }) => kind !== 'race');
  const logs = training.flatMap(({ id }) => plan.logs.get(id) ?? []);
  const efforts = logs.flatMap(({ rpe }) => rpe ?? []);
  const outline = plan.weeks.find((each) => each.week === week);
  return {
    ...(outline ?? { week, phase: sessions[0]?.phase ?? 'base', lighter: false, aim: '' }),
    ...weekSpan(plan.enrollment, week),
    sessions,
    asked,
    doneCount: asked.filter(isDone).length,
    plannedMin: sumOf(training.map((session) => plannedMinOf(plan, session))),
    doneMin: Math.round(sumOf(logs.map(({ activeSec }) => activeSec)) / 60),
    effort: efforts.length > 0 ? sumOf(efforts) / efforts.length : undefined,
  };
}

/** An abandoned plan ends with the last week that holds a session. */
export function summariseWeeks(plan: DerivedPlan): WeekSummary[] {
  const { enrollment, sessions } = plan;
  const length =
    enrollment.status === 'abandoned'
      ? weekOn(enrollment, sessions.at(-1)?.scheduledDate ?? enrollment.startDate)
      : lastWeekOf(enrollment);
  return Array.from({ length }, (_, index) => summariseWeek(plan, index + 1));
}

export interface PhaseSpan {
  phase: Phase;
  from: string;
  to: string;
  weeks: WeekSummary[];
}

export function byPhase(weeks: readonly WeekSummary[]): PhaseSpan[] {
  const spans: PhaseSpan[] = [];
  for (const week of weeks) {
    const last = spans.at(-1);
    const { phase, from, to } = week;
    if (last?.phase === phase) Object.assign(last, { to, weeks: [...last.weeks, week] });
    else spans.push({ phase, from, to, weeks: [week] });
  }
  return spans;
}

export type DayStatus = PlanSession['status'] | 'missed' | 'unlogged' | 'time_off' | 'rest';

export function statusOf(plan: DerivedPlan, session: PlanSession): DayStatus {
  if (isExcused(plan, session)) return 'time_off';
  if (!isOpen(session) || session.scheduledDate >= plan.inputs.today) return session.status;
  return isCommitment(session) ? 'unlogged' : 'missed';
}

export interface WeekDay {
  day: string;
  status: DayStatus;
  session?: PlanSession;
}

/** Of two sessions on a day, the plan's own comes before a commitment, and a skipped one last. */
const rankOf = (session: PlanSession): number =>
  Number(isCommitment(session)) + 2 * Number(session.status === 'skipped');

export function leadSession(sessions: readonly PlanSession[]): PlanSession | undefined {
  return [...sessions].sort((a, b) => rankOf(a) - rankOf(b))[0];
}

/** Every day of a week, rest days too. */
export function weekDays(
  plan: DerivedPlan,
  { from, to, sessions }: Pick<WeekSummary, 'from' | 'to' | 'sessions'>,
): WeekDay[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => {
    const day = shiftDay(from, offset);
    const session = leadSession(sessions.filter(({ scheduledDate }) => scheduledDate === day));
    if (session) return { day, session, status: statusOf(plan, session) };
    return { day, status: timeOffOn(plan.enrollment, day) ? 'time_off' : 'rest' };
  });
}

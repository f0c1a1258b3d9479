import { type Plan, type PlanEnrollment, type PlanSession } from '../model/plan';
import { type Phase } from '../model/vocabulary';
import { type LogSummary } from '../log/logSummary';
import { isDone } from './sessionStatus';
import { lastWeekOf, weekSpan } from './weeks';

/** One week, planned against done. The race is among its sessions, and in none of its figures. */
export interface WeekSummary {
  week: number;
  from: string;
  to: string;
  phase: Phase;
  lighter: boolean;
  aim: string;
  sessions: PlanSession[];
  /** Training that was asked of the athlete, so not what time off took. */
  asked: PlanSession[];
  plannedMin: number;
  doneCount: number;
  doneMin: number;
  /** The mean RPE of the sessions that have one. */
  effort: number | undefined;
}

export type LogsById = ReadonlyMap<string, LogSummary>;

export function timeOffOn(
  { timeOff }: PlanEnrollment,
  day: string,
): PlanEnrollment['timeOff'][number] | undefined {
  return timeOff.find(({ from, to }) => from <= day && day <= to);
}

export function isExcused({ enrollment }: Plan, session: PlanSession): boolean {
  return session.status === 'skipped' && !!timeOffOn(enrollment, session.scheduledDate);
}

export function plannedMinOf(plan: Plan, session: PlanSession): number {
  return plan.workouts[session.workoutId]?.estDurationMin ?? 0;
}

export function titleOf(plan: Plan, session: PlanSession): string {
  return plan.workouts[session.workoutId]?.title ?? session.spec?.title ?? 'Session';
}

export function logOf({ logId }: PlanSession, logs: LogsById): LogSummary | undefined {
  return logId === undefined ? undefined : logs.get(logId);
}

/** A session that was marked done without the timer counts as planned. */
function doneMinOf(plan: Plan, session: PlanSession, logs: LogsById): number {
  const log = logOf(session, logs);
  return log ? log.activeSec / 60 : plannedMinOf(plan, session);
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function summariseWeek(plan: Plan, week: number, logs: LogsById = new Map()): WeekSummary {
  const sessions = plan.sessions.filter((session) => session.week === week);
  const asked = sessions.filter((each) => each.kind !== 'race' && !isExcused(plan, each));
  const done = asked.filter(isDone);
  const efforts = done.flatMap((session) => logOf(session, logs)?.rpe ?? []);
  const outline = plan.enrollment.weeks.find((each) => each.week === week);
  return {
    week,
    ...weekSpan(plan.enrollment, week),
    phase: outline?.phase ?? sessions[0]?.phase ?? 'base',
    lighter: outline?.lighter ?? false,
    aim: outline?.aim ?? '',
    sessions,
    asked,
    plannedMin: sum(asked.map((session) => plannedMinOf(plan, session))),
    doneCount: done.length,
    doneMin: Math.round(sum(done.map((session) => doneMinOf(plan, session, logs)))),
    effort: efforts.length > 0 ? sum(efforts) / efforts.length : undefined,
  };
}

export function summariseWeeks(plan: Plan, logs?: LogsById): WeekSummary[] {
  return Array.from({ length: lastWeekOf(plan.enrollment) }, (_, index) =>
    summariseWeek(plan, index + 1, logs),
  );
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

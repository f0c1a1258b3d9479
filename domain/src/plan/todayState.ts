import { shortDay } from '../calendar/dayLabels';
import { daysBetween, shiftDay } from '../calendar/days';
import { type Plan, type PlanEnrollment, type PlanSession } from '../model/plan';
import { capitalised, countOf } from '../text/words';
import { hasNothingOpen, isDone, isMissed, isOpen, mayStillBeDone } from './sessionStatus';
import { weekDays } from './weekDays';
import { summariseWeek, timeOffOn, type WeekSummary } from './weekSummary';
import { weekOn } from './weeks';

/** What leads the Today screen. */
export type DayState =
  | { kind: 'not_started' | 'rest' | 'over' }
  | { kind: 'training' | 'done' | 'skipped' | 'race_day'; session: PlanSession }
  /** `tooMuch`: doing it today would put two hard or long days back to back. */
  | { kind: 'missed'; session: PlanSession; tooMuch: boolean }
  | { kind: 'time_off'; timeOff: PlanEnrollment['timeOff'][number] };

export interface TodayState {
  day: DayState;
  week: WeekSummary;
  /** Negative once the race has passed. */
  daysToRace: number;
  raceWeek: boolean;
  /** Seven days, or eight when the race closes the week. */
  strip: ReturnType<typeof weekDays>;
  /** The next session to do after today's. */
  next?: PlanSession;
  /** Other sessions left open in the last week, the latest first. None in time off. The rest are in the plan's grid. */
  missed: PlanSession[];
}

const RACE_WEEK_DAYS = 7;

/** After this long a missed session is best let go: catching up would only stack the load. */
const CATCH_UP_DAYS = 3;

/** Fresh legs are worth more than any session this close to the race. */
const NO_CATCH_UP_WITHIN_DAYS = 5;

const isDemanding = ({ hard, spec }: PlanSession): boolean => hard || spec?.long === true;

function catchUp({ sessions }: Plan, today: string, latest: PlanSession | undefined): DayState {
  if (!latest || daysBetween(latest.scheduledDate, today) > CATCH_UP_DAYS) return { kind: 'rest' };
  const [yesterday, tomorrow] = [shiftDay(today, -1), shiftDay(today, 1)];
  const isBeside = (other: PlanSession): boolean =>
    other.scheduledDate === (isDone(other) ? yesterday : tomorrow);
  const tooMuch =
    isDemanding(latest) &&
    sessions.some((other) => isDemanding(other) && other.status !== 'skipped' && isBeside(other));
  return { kind: 'missed', session: latest, tooMuch };
}

function dayState(
  plan: Plan,
  today: string,
  missed: readonly PlanSession[],
  logIds: readonly string[],
): DayState {
  const { enrollment } = plan;
  if (today > enrollment.raceDate || hasNothingOpen(plan)) return { kind: 'over' };
  const todays = plan.sessions.filter((session) => session.scheduledDate === today);
  const open = todays.find(isOpen);
  if (open) return { kind: open.kind === 'race' ? 'race_day' : 'training', session: open };
  const done =
    todays.find(isDone) ?? plan.sessions.find(({ logId }) => logId && logIds.includes(logId));
  if (done) return { kind: 'done', session: done };
  if (today < enrollment.startDate) return { kind: 'not_started' };
  const timeOff = timeOffOn(enrollment, today);
  if (timeOff) return { kind: 'time_off', timeOff };
  if (todays[0]) return { kind: 'skipped', session: todays[0] };
  return catchUp(plan, today, logIds.length === 0 ? missed[0] : undefined);
}

/** `logIds` are those of the workouts logged today. */
export function todayState(plan: Plan, today: string, logIds: readonly string[] = []): TodayState {
  const week = summariseWeek(plan, weekOn(plan.enrollment, today));
  const seventhDay = shiftDay(week.from, 6);
  const daysToRace = daysBetween(today, plan.enrollment.raceDate);
  const missed =
    daysToRace > NO_CATCH_UP_WITHIN_DAYS
      ? plan.sessions.filter((session) => isMissed(session, today)).reverse()
      : [];
  const day = dayState(plan, today, missed, logIds);
  const shown = 'session' in day ? day.session : undefined;
  return {
    day,
    week,
    daysToRace,
    raceWeek: daysToRace > 0 && daysToRace <= RACE_WEEK_DAYS,
    strip: weekDays(plan, { ...week, to: week.to > seventhDay ? week.to : seventhDay }, today),
    next: plan.sessions.find(
      (session) => isOpen(session) && session.scheduledDate >= today && session !== shown,
    ),
    missed:
      day.kind === 'time_off'
        ? []
        : missed.filter((session) => session !== shown && mayStillBeDone(session, today)),
  };
}

/** What matters most with this many days to go, in race week. */
export function raceWeekAdvice(daysToRace: number): string {
  if (daysToRace === 1)
    return 'Race tomorrow. Pack your kit and ID, check your wave time, eat as you normally do, and stay off your feet.';
  if (daysToRace <= 3)
    return 'Sleep well and eat plenty of carbohydrate. Nothing new from here: no new shoes, food or sessions.';
  return 'The training is done. This week keeps you sharp while you get fresh, so do not add to it.';
}

export const sessionLabel = ({ week, day }: PlanSession): string => `Week ${week} · Day ${day}`;

/** "Tue 9 Mar · Build phase · 33 days to race". */
export function sessionTiming(
  session: PlanSession,
  { raceDate }: PlanEnrollment,
  today: string,
): string {
  const { scheduledDate, phase, kind } = session;
  const date = `${isMissed(session, today) ? 'Missed on ' : ''}${shortDay(scheduledDate)}`;
  if (kind === 'race') return date;
  return `${date} · ${capitalised(phase)} phase · ${countOf(daysBetween(scheduledDate, raceDate), 'day')} to race`;
}

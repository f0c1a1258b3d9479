import { shortDay } from '../calendar/dayLabels';
import { daysBetween, shiftDay } from '../calendar/days';
import { type PlanEnrollment, type PlanSession, type TimeOff } from '../model/plan';
import { capitalised, countOf } from '../text/words';
import { type DerivedPlan } from './derivePlan';
import { canMove } from './moveSession';
import { isCommitment, isDone, isMissed, isOpen, openSessions } from './sessionStatus';
import { firstDayBack, timeOffOn } from './timeOff';
import {
  leadSession,
  summariseWeek,
  type WeekDay,
  weekDays,
  type WeekSummary,
} from './weekSummary';
import { weekOn } from '../program/planDates';

/** What leads the Today screen. */
export type DayState =
  | { kind: 'not_started' | 'rest' | 'over' | 'waiting' }
  /** `catch_up`: a missed session that today can safely take. */
  | { kind: 'training' | 'commitment' | 'race_day' | 'catch_up' | 'closed'; session: PlanSession }
  | { kind: 'time_off'; leave: TimeOff; backOn: string };

export interface TodayState {
  day: DayState;
  week: WeekSummary;
  /** Negative once the race has passed. */
  daysToRace: number;
  raceWeek: boolean;
  /** Seven days, or eight when the race closes the week. */
  strip: WeekDay[];
  /** What else is still to do today, such as a commitment. */
  alsoToday: PlanSession[];
  /** The plan's next session after today. */
  next?: PlanSession;
  /** The sessions missed since the athlete last trained, the latest first. */
  missed: PlanSession[];
}

const RACE_WEEK_DAYS = 7;

/** After this long a missed session is best let go: catching up would only stack the load. */
const CATCH_UP_DAYS = 3;

/** With more missed than this, the way back is the plan's next session, not an old one. */
const CATCH_UP_MOST_MISSED = 2;

/** Fresh legs are worth more than any session this close to a race. */
const NO_CATCH_UP_WITHIN_DAYS = 5;

const isDemanding = ({ hard, spec }: PlanSession): boolean => hard || spec?.long === true;

/** Yesterday goes by its logs, since a session is not always done on its own day. */
function hasDemandingNeighbour({ sessions, inputs }: DerivedPlan): boolean {
  const [yesterday, tomorrow] = [shiftDay(inputs.today, -1), shiftDay(inputs.today, 1)];
  const demanding = sessions.filter(isDemanding);
  return (
    demanding.some((each) => isOpen(each) && each.scheduledDate === tomorrow) ||
    inputs.logs.some(
      (log) =>
        log.localDate === yesterday &&
        (log.hard || demanding.some(({ logId }) => logId === log.id)),
    )
  );
}

function catchUp(plan: DerivedPlan, missed: readonly PlanSession[]): PlanSession | undefined {
  const { today } = plan.inputs;
  const [latest] = missed;
  if (!latest || !canMove(plan, latest) || missed.length > CATCH_UP_MOST_MISSED) return undefined;
  const isNearRace = plan.sessions.some(
    ({ kind, scheduledDate }) =>
      kind === 'race' && Math.abs(daysBetween(today, scheduledDate)) <= NO_CATCH_UP_WITHIN_DAYS,
  );
  const isSafe =
    !isNearRace &&
    daysBetween(latest.scheduledDate, today) <= CATCH_UP_DAYS &&
    !(isDemanding(latest) && hasDemandingNeighbour(plan));
  return isSafe ? latest : undefined;
}

function openKind(session: PlanSession): 'race_day' | 'commitment' | 'training' {
  if (session.kind === 'race') return 'race_day';
  return isCommitment(session) ? 'commitment' : 'training';
}

function dayState(plan: DerivedPlan, missed: readonly PlanSession[]): DayState {
  const { enrollment, sessions, logs } = plan;
  const { today } = plan.inputs;
  const todays = sessions.filter((session) => session.scheduledDate === today);
  const open = leadSession(todays.filter(isOpen));
  if (plan.waiting && !open) return { kind: 'waiting' };
  if (today > enrollment.raceDate || openSessions(plan).length === 0) return { kind: 'over' };
  const done = todays.find(isDone) ?? sessions.find(({ id }) => logs.get(id)?.localDate === today);
  if (open && !(done && isCommitment(open))) return { kind: openKind(open), session: open };
  if (done) return { kind: 'closed', session: done };
  if (today < enrollment.startDate) return { kind: 'not_started' };
  const leave = timeOffOn(enrollment, today);
  if (leave) return { kind: 'time_off', leave, backOn: firstDayBack(enrollment, today) };
  if (todays[0]) return { kind: 'closed', session: todays[0] };
  const session = catchUp(plan, missed);
  return session ? { kind: 'catch_up', session } : { kind: 'rest' };
}

export function todayState(plan: DerivedPlan): TodayState {
  const { today, logs } = plan.inputs;
  const { raceDate, noRace } = plan.enrollment;
  const week = summariseWeek(plan, weekOn(plan.enrollment, today));
  const seventhDay = shiftDay(week.from, 6);
  const daysToRace = daysBetween(today, raceDate);
  const trainedOn = logs.find(({ localDate }) => localDate <= today)?.localDate ?? '';
  const missed = plan.sessions
    .filter((session) => isMissed(session, today) && session.scheduledDate > trainedOn)
    .reverse();
  const day = dayState(plan, missed);
  const shown = 'session' in day ? day.session : undefined;
  return {
    day,
    week,
    daysToRace,
    raceWeek: !noRace && daysToRace > 0 && daysToRace <= RACE_WEEK_DAYS,
    strip: weekDays(plan, { ...week, to: week.to > seventhDay ? week.to : seventhDay }),
    alsoToday: plan.sessions.filter(
      (each) => isOpen(each) && each.scheduledDate === today && each !== shown,
    ),
    next: openSessions(plan).find(({ scheduledDate }) => scheduledDate > today),
    missed,
  };
}

/** The one safe way on after missed sessions. A catch-up says it in its own card. */
export function missedText({ day, missed, next }: TodayState): string | undefined {
  const [latest] = missed;
  if (!latest || (day.kind !== 'training' && day.kind !== 'rest')) return undefined;
  const from = day.kind === 'rest' && next ? shortDay(next.scheduledDate) : 'today';
  return missed.length > 1
    ? `You missed ${missed.length} sessions. Don’t make them up: carry on from ${from}.`
    : `You missed ${shortDay(latest.scheduledDate)}. Don’t make it up: carry on from ${from}.`;
}

/** What matters most with this many days to go, in race week. */
export function raceWeekAdvice(daysToRace: number): string {
  if (daysToRace === 1)
    return 'Race tomorrow. Pack your kit and ID, eat as you normally do, and stay off your feet.';
  if (daysToRace <= 3)
    return 'Sleep well and eat plenty of carbohydrate. Nothing new from here: no new shoes, food or sessions.';
  return 'The training is done. This week keeps you sharp while you get fresh, so do not add to it.';
}

export const sessionLabel = ({ week, day }: PlanSession): string => `Week ${week} · Day ${day}`;

/** "Tue 9 Mar · Build phase · 33 days to race". */
export function sessionTiming(
  session: PlanSession,
  { raceDate, noRace }: PlanEnrollment,
  today: string,
): string {
  const { scheduledDate, phase, kind } = session;
  const date = `${isMissed(session, today) ? 'Missed on ' : ''}${shortDay(scheduledDate)}`;
  if (kind === 'race' || isCommitment(session)) return date;
  const toRace = `${countOf(daysBetween(scheduledDate, raceDate), 'day')} to race`;
  return [date, `${capitalised(phase)} phase`, ...(noRace ? [] : [toRace])].join(' · ');
}

import { daysBetween } from '../../calendar/days';
import { type LogSummary } from '../../log/logSummary';
import { sumOf } from '../../model/arithmetic';
import { weekdayName } from '../../calendar/dayLabels';
import { type Day, restrict } from '../seasonDays';
import { type Booking } from '../course';
import { type SeasonChange, type SeasonRequest } from '../seasonTypes';

// What the weeks already lived teach those to come. Loads and paces are learned elsewhere, in ability.

/** A change, with the steps by which it moves one thread, or every thread. */
export interface Lesson extends SeasonChange {
  steps: number;
  thread?: string;
}

/** The logs of the plan's own days, by offset. */
export type Diary = ReadonlyMap<number, readonly LogSummary[]>;

export function diaryOf({ logs, startDate, today }: SeasonRequest): Diary {
  const diary = new Map<number, LogSummary[]>();
  for (const log of logs) {
    if (log.localDate < startDate || log.localDate > today) continue;
    const offset = daysBetween(startDate, log.localDate);
    diary.set(offset, [...(diary.get(offset) ?? []), log]);
  }
  return diary;
}

export function isMissed({ kept, day }: Booking, diary: Diary, today: string): boolean {
  if (kept && kept.status !== 'upcoming') return kept.status === 'skipped';
  return day.date < today && !diary.has(day.offset);
}

function changeOf(change: SeasonChange, { declined }: SeasonRequest): SeasonChange {
  return declined.includes(change.id) ? { ...change, declined: true } : change;
}

/** Days without training that call for a way back, and for a second gentle week of it. */
const BREAK_DAYS = { ill: 2, booked: 7, unbooked: 10, long: 21 };
const WAY_BACK = { firstWeek: 0.6, secondWeek: 0.8 };
const WAY_BACK_REASON = 'You are coming back from a break, so build up before anything hard.';

/** Eases the days after time off, and after weeks with no training. */
export function easeBackFromBreaks(
  days: readonly Day[],
  diary: Diary,
  request: SeasonRequest,
): SeasonChange[] {
  const { today, timeOff, kept } = request;
  const doneOn = new Set(
    kept.flatMap((each) => (each.status === 'done' ? each.scheduledDate : [])),
  );
  const isIll = ({ date }: Day): boolean =>
    timeOff.some(({ from, to, reason }) => reason === 'illness' && from <= date && date <= to);
  const changes = new Map<string, SeasonChange>();
  let idle = { days: 0, off: 0, ill: 0 };
  for (const day of days) {
    const { offset, date, week, trains } = day;
    const isActive = date < today ? diary.has(offset) || doneOn.has(date) : trains;
    const isBreak = idle.off >= BREAK_DAYS.booked || idle.days >= BREAK_DAYS.unbooked;
    if ((trains || isActive) && (isBreak || idle.ill >= BREAK_DAYS.ill)) {
      const text = `After ${idle.days} days without training, you ease back in before anything hard.`;
      const change = changeOf({ id: `way-back-${offset - idle.days}`, week, text }, request);
      changes.set(change.id, change);
      if (!change.declined) easeFrom(days, offset, isBreak ? idle.days : 0);
    }
    idle = isActive
      ? { days: 0, off: 0, ill: 0 }
      : {
          days: idle.days + 1,
          off: idle.off + Number(day.isOff),
          ill: idle.ill + Number(isIll(day)),
        };
  }
  return [...changes.values()];
}

/** After a short illness, `breakDays` is 0 and three days are enough. */
function easeFrom(days: readonly Day[], first: number, breakDays: number): void {
  const reason = WAY_BACK_REASON;
  restrict(days, first, first, { ceiling: 'easy', reason });
  const last = first + (breakDays > 0 ? 6 : 2);
  restrict(days, first, last, { ceiling: 'moderate', share: WAY_BACK.firstWeek, reason });
  if (breakDays >= BREAK_DAYS.long)
    restrict(days, first, first + 13, { share: WAY_BACK.secondWeek });
}

/** Points of effort, out of 10, by which a week must differ from its plan on average. */
const EFFORT_GAP = 1.5;
const LEAST_RATED_SESSIONS = 2;

function effortGapOf(week: readonly Day[], diary: Diary): number {
  const gaps = week
    .flatMap(({ offset }) => diary.get(offset) ?? [])
    .flatMap(({ rpe, plannedRpe }) => (rpe && plannedRpe ? rpe - plannedRpe : []));
  return gaps.length >= LEAST_RATED_SESSIONS ? sumOf(gaps) / gaps.length : 0;
}

function holdReason(
  week: readonly Day[],
  sessions: readonly Booking[],
  diary: Diary,
  { today, trainingDays }: SeasonRequest,
): string | undefined {
  const offCount = week.filter(
    ({ isOff, weekday }) => isOff && trainingDays.includes(weekday),
  ).length;
  if (offCount * 2 >= trainingDays.length) return 'You had time off';
  if (week.some(({ date }) => date >= today)) return undefined;
  const missed = sessions.filter((session) => isMissed(session, diary, today)).length;
  if (missed > 0 && missed * 2 >= sessions.length)
    return `You missed ${missed} of ${sessions.length} sessions`;
  return effortGapOf(week, diary) >= EFFORT_GAP ? 'Sessions felt harder than planned' : undefined;
}

/** What a week means for the steps of the next. */
export function lessonsOf(
  week: readonly Day[],
  bookings: readonly Booking[],
  diary: Diary,
  request: SeasonRequest,
): Lesson[] {
  const number = week[0]?.week ?? 0;
  const lesson = (name: string, steps: number, text: string, thread?: string): Lesson => ({
    ...changeOf({ id: `${name}-${number + 1}`, week: number + 1, text }, request),
    steps,
    thread,
  });
  const sessions = bookings.filter(({ role }) => role === 'session' || role === 'simulation');
  const reason = holdReason(week, sessions, diary, request);
  if (reason) return [lesson('hold', -1, `${reason} in week ${number}, so the steps are held.`)];
  const isOver = week.every(({ date }) => date < request.today);
  if (isOver && effortGapOf(week, diary) <= -EFFORT_GAP)
    return [
      lesson(
        'early',
        1,
        `Week ${number} felt easier than planned, so you take the next step early.`,
      ),
    ];
  return sessions.flatMap(({ kept, role }) => {
    if (role !== 'session' || !kept?.tooEasy || !kept.thread) return [];
    const text = `You found “${kept.workout.title}” too easy, so it takes its next step early.`;
    return lesson(`early-${kept.thread}`, 1, text, kept.thread);
  });
}

/** Hard training outside the plan takes the place of one of the week's hard days. */
export function outsideLoadOf(
  days: readonly Day[],
  diary: Diary,
  request: SeasonRequest,
): (SeasonChange & { offset: number })[] {
  return days.flatMap(({ offset, week, weekday, date }) => {
    const log = diary.get(offset)?.find(({ hard, sessionId }) => hard && !sessionId);
    const isPlanned = request.kept.some(
      (kept) => kept.scheduledDate === date && kept.hard && kept.status === 'done',
    );
    if (!log || isPlanned) return [];
    const text = `${weekdayName(weekday)}’s “${log.title}” was hard, so it counts as one of the week’s hard days.`;
    return { ...changeOf({ id: `load-${date}`, week, text }, request), offset };
  });
}

import { daysBetween, shiftDay } from '../calendar/days';
import { type Plan, type PlanSession } from '../model/plan';
import { isOpen, type SessionState, sessionState } from './sessionStatus';
import { isExcused, timeOffOn, type WeekSummary } from './weekSummary';

export type DayState = SessionState | 'race' | 'time_off' | 'rest';

export function dayStateOf(plan: Plan, session: PlanSession, today: string): DayState {
  if (session.kind === 'race' && isOpen(session)) return 'race';
  return isExcused(plan, session) ? 'time_off' : sessionState(session, today);
}

/** Every day of a week, rest days too. Of two sessions on a day, a skipped one gives way. */
export function weekDays(
  plan: Plan,
  { from, to, sessions }: WeekSummary,
  today: string,
): { day: string; state: DayState }[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => {
    const day = shiftDay(from, offset);
    const own = sessions.filter(({ scheduledDate }) => scheduledDate === day);
    const session = own.find(({ status }) => status !== 'skipped') ?? own[0];
    if (session) return { day, state: dayStateOf(plan, session, today) };
    return { day, state: timeOffOn(plan.enrollment, day) ? 'time_off' : 'rest' };
  });
}

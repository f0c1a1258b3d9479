import { earliestFirst } from '../calendar/days';
import { type Plan } from '../model/plan';
import { minutesText } from '../text/time';
import { countOf } from '../text/words';
import { isOpen } from './sessionStatus';
import { plannedMinOf, summariseWeeks, timeOffOn, titleOf } from './weekSummary';

export interface Reminder {
  day: string;
  title: string;
  body: string;
}

/** One reminder a day at most: the day's session, the new week, or both together. */
export function planReminders(plan: Plan, today: string): Reminder[] {
  const byDay = new Map<string, Reminder>();
  for (const session of plan.sessions.filter(isOpen)) {
    const { scheduledDate: day, kind } = session;
    const length = minutesText(plannedMinOf(plan, session));
    byDay.set(
      day,
      kind === 'race'
        ? { day, title: 'Race day', body: 'Your warm-up and loads are ready.' }
        : { day, title: 'Training today', body: `${titleOf(plan, session)}, ${length}.` },
    );
  }
  for (const { week, from, aim, asked, sessions } of summariseWeeks(plan)) {
    if (!sessions.some(isOpen) || timeOffOn(plan.enrollment, from)) continue;
    const session = byDay.get(from);
    const opening = aim || `${countOf(asked.length, 'session')} this week.`;
    byDay.set(from, {
      day: from,
      title: `Week ${week} starts today`,
      body: session ? `${opening} Today: ${session.body}` : opening,
    });
  }
  return [...byDay.values()]
    .filter(({ day }) => day >= today)
    .sort((a, b) => earliestFirst(a.day, b.day));
}

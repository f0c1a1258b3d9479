import { earliestFirst } from '../calendar/days';
import { minutesText } from '../text/time';
import { countOf } from '../text/words';
import { type DerivedPlan } from './derivePlan';
import { isOpen, openSessions, plannedMinOf, titleOf } from './sessionStatus';
import { timeOffOn } from './timeOff';
import { summariseWeeks } from './weekSummary';

export interface Reminder {
  day: string;
  title: string;
  body: string;
}

/** One reminder a day at most: the day's session, the new week, or both together. */
export function planReminders(plan: DerivedPlan, today: string): Reminder[] {
  const byDay = new Map<string, Reminder>();
  for (const session of openSessions(plan)) {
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

import { dateOfDay } from '@hyrox/domain/calendar/days';
import { planReminders } from '@hyrox/domain/plan/reminders';
import { useEffect } from 'react';
import { setPending } from '@/services/notifications/scheduler';
import { useRecords } from '@/store/records';
import { useActivePlan } from './useActivePlan';
import { useCalendarDay } from './useCalendarDay';

/** Keeps the phone's pending reminders in step with the plan, and clears them at sign-out. */
export function useReminders(): void {
  const plan = useActivePlan();
  const minute = useRecords((records) => records.profile?.reminderMinute);
  const today = useCalendarDay();

  useEffect(() => {
    const alerts =
      plan && minute !== undefined
        ? planReminders(plan, today).map(({ day, title, body }) => ({
            atMs: dateOfDay(day).setHours(0, minute),
            title,
            body,
          }))
        : [];
    void setPending('reminders', alerts);
  }, [plan, minute, today]);

  useEffect(() => () => void setPending('reminders', []), []);
}

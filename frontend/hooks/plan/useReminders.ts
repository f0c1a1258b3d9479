import { dateOfDay } from '@hyrox/domain/calendar/days';
import { planReminders } from '@hyrox/domain/plan/reminders';
import { useEffect } from 'react';
import { setPending } from '@/services/notifications/scheduler';
import { useAccount } from '@/store/account';
import { useRecords } from '@/store/records';
import { useActivePlan } from './useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';

/** For the root. Keeps the phone's pending reminders in step with the plan, and clears them at sign-out. */
export function useReminders(): void {
  const plan = useActivePlan();
  const minute = useRecords((records) => records.profile?.reminderMinute);
  const today = useCalendarDay();

  const loading = useAccount(({ status }) => status === 'loading');

  useEffect(() => {
    if (loading) return;
    const alerts =
      plan && minute !== undefined
        ? planReminders(plan, today).map(({ day, title, body }) => ({
            atMs: dateOfDay(day).setHours(0, minute),
            title,
            body,
          }))
        : [];
    void setPending('reminders', alerts);
  }, [loading, plan, minute, today]);
}

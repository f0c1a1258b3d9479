import { planReminders } from '@hyrox/domain/plan/reminders';
import { useEffect } from 'react';
import { useCalendarDay, useMidnightMs } from '@/hooks/shell/useCalendarDay';
import { setPending } from '@/services/notifications/scheduler';
import { useAccount } from '@/store/account';
import { activePlanIn } from '@/store/plan';
import { useRecords } from '@/store/records';
import { instantAt } from '@/utils/wallClock';

/** For the root. Keeps the phone's pending reminders in step with the plan, and clears them at sign-out. */
export function useReminders(): void {
  const today = useCalendarDay();
  // The time zone is no argument of `instantAt`, so this stands for it below.
  const midnightMs = useMidnightMs();
  const minute = useRecords(({ profile }) => profile?.reminderMinute);
  // The history follows the first paint, so deriving the plan for this never delays that.
  const historyLoaded = useRecords((records) => records.historyLoaded);
  const isKnown = useAccount(({ status }) => status === 'signed_out') || historyLoaded;
  const plan = useRecords((records) =>
    records.historyLoaded && minute !== undefined ? activePlanIn(records) : undefined,
  );

  useEffect(() => {
    if (!isKnown) return;
    const alerts =
      plan && minute !== undefined
        ? planReminders(plan, today).map(({ day, title, body }) => ({
            atMs: instantAt(day, minute),
            wallTime: { day, minute },
            title,
            body,
          }))
        : [];
    void setPending('reminders', alerts);
  }, [isKnown, plan, minute, today, midnightMs]);
}

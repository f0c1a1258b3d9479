import { useEffect, useState } from 'react';
import { askToNotify } from '@/services/notifications/device';
import { attempt } from '@/utils/feedback';
import { useSettings } from '@/hooks/profile/useSettings';

/** Early enough for a session before work. */
const FIRST_REMINDER_MINUTE = 7 * 60;

export interface ReminderChoice {
  /** Minutes after midnight; undefined when reminders are off. */
  minute: number | undefined;
  denied: boolean;
  turn: (on: boolean) => Promise<unknown>;
  setMinute: (minute: number) => unknown;
}

export function useReminderSettings(): ReminderChoice {
  const { profile, change } = useSettings();
  const [denied, setDenied] = useState(false);
  const setMinute = (reminderMinute?: number): Promise<boolean> =>
    change(() => ({ reminderMinute }));

  // Another device may have turned them on, and this one has never been asked.
  const isOn = profile.reminderMinute !== undefined;
  useEffect(() => {
    if (isOn) void attempt(async () => setDenied(!(await askToNotify())));
  }, [isOn]);

  return {
    minute: profile.reminderMinute,
    denied,
    setMinute,
    turn: (on) =>
      attempt(async () => {
        const refused = on && !(await askToNotify());
        setDenied(refused);
        if (!refused) await setMinute(on ? FIRST_REMINDER_MINUTE : undefined);
      }),
  };
}

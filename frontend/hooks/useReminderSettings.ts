import { useState } from 'react';
import { askToNotify } from '@/services/notifications/device';
import { useSettings } from './useSettings';

/** Early enough for a session before work. */
const FIRST_REMINDER_MINUTE = 7 * 60;

export interface ReminderChoice {
  /** Minutes after midnight; undefined when reminders are off. */
  minute: number | undefined;
  denied: boolean;
  turn: (on: boolean) => Promise<void>;
  setMinute: (minute: number) => unknown;
}

export function useReminderSettings(): ReminderChoice {
  const { profile, change } = useSettings();
  const [denied, setDenied] = useState(false);
  const setMinute = (reminderMinute?: number): Promise<boolean> =>
    change(() => ({ reminderMinute }));
  return {
    minute: profile.reminderMinute,
    denied,
    setMinute,
    turn: async (on) => {
      const refused = on && !(await askToNotify());
      setDenied(refused);
      if (!refused) await setMinute(on ? FIRST_REMINDER_MINUTE : undefined);
    },
  };
}

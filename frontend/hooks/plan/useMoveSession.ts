import { shortDay } from '@hyrox/domain/calendar/dayLabels';
import { type MoveOption, moveOptions, moveSession } from '@hyrox/domain/plan/moveSession';
import { titleOf } from '@hyrox/domain/plan/weekSummary';
import { useState } from 'react';
import { ask } from '@/utils/feedback';
import { useActivePlan } from './useActivePlan';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { applyEdit } from './usePlanEdit';
import { useProfile } from '@/hooks/profile/useProfile';

export interface SessionMove {
  moving: { title: string; day: string; options: MoveOption[] } | undefined;
  open: (sessionId: string) => void;
  close: () => void;
  moveTo: (option: MoveOption) => Promise<void>;
}

async function isWanted({ day, warnings }: MoveOption): Promise<boolean> {
  if (warnings.length === 0) return true;
  const agreed = await ask({
    title: `Move it to ${shortDay(day)}?`,
    message: warnings.join(' '),
    choices: [{ label: 'Move anyway', value: true }],
    cancel: 'Choose another day',
  });
  return agreed === true;
}

export function useMoveSession(): SessionMove {
  const plan = useActivePlan();
  const profile = useProfile();
  const today = useCalendarDay();
  const [sessionId, setSessionId] = useState<string>();
  const session = plan?.sessions.find(({ id }) => id === sessionId);
  const close = (): void => setSessionId(undefined);

  return {
    moving: plan &&
      session && {
        title: titleOf(plan, session),
        day: session.scheduledDate,
        options: moveOptions(plan, session.id, profile, today),
      },
    open: setSessionId,
    close,
    moveTo: async (option) => {
      if (!session) return;
      close();
      if (!(await isWanted(option))) return setSessionId(session.id);
      await applyEdit(
        (current) => moveSession(current, session.id, option.day, profile, today),
        `${option.swapsWith ? 'Swapped' : 'Moved'} to ${shortDay(option.day)}.`,
      );
    },
  };
}

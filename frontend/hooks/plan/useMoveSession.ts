import { type MoveOption, moveOptions } from '@hyrox/domain/plan/moveSession';
import { useState } from 'react';
import { move } from '@/hooks/session/sessionActions';
import { usePlanSession } from './usePlanSession';

export interface SessionMove {
  moving: { title: string; day: string; options: MoveOption[] } | undefined;
  open: (sessionId: string) => void;
  close: () => void;
  moveTo: (option: MoveOption) => Promise<void>;
}

export function useMoveSession(): SessionMove {
  const [sessionId, setSessionId] = useState<string>();
  const found = usePlanSession(sessionId);
  const close = (): void => setSessionId(undefined);
  return {
    moving: found && {
      title: found.workout.title,
      day: found.session.scheduledDate,
      options: moveOptions(found.plan, found.session.id),
    },
    open: setSessionId,
    close,
    moveTo: async ({ day }) => {
      if (!sessionId) return;
      close();
      if (!(await move(sessionId, day))) setSessionId(sessionId);
    },
  };
}

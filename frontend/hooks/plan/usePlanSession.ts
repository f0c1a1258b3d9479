import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { type FoundSession, sessionIn } from '@/store/plan';
import { useRecords } from '@/store/records';

export function usePlanSession(sessionId: string | undefined): FoundSession | undefined {
  const records = useRecords();
  const today = useCalendarDay();
  return sessionId ? sessionIn(records, sessionId, today) : undefined;
}

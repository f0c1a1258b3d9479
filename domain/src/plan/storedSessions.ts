import { type LogSummary } from '../log/logSummary';
import { type PlanEnrollment, type PlanSession } from '../model/plan';
import { isDone, isFinal, isHandEdited } from './sessionStatus';
import { isExcused } from './timeOff';

export type LogsBySession = ReadonlyMap<string, LogSummary>;

/** A tick stands in for figures, so it stops counting once its session has a log with some. */
export function withoutReplacedTicks(logs: readonly LogSummary[]): LogSummary[] {
  const logged = new Set(logs.flatMap((log) => (log.asPlanned ? [] : (log.sessionId ?? []))));
  return logs.filter(({ asPlanned, sessionId = '' }) => !asPlanned || !logged.has(sessionId));
}

/** Each session's latest log. */
export function logsBySession(
  logs: readonly LogSummary[],
  rows: readonly PlanSession[],
): LogsBySession {
  const named = new Map(rows.flatMap(({ id, logId }) => (logId ? [[logId, id] as const] : [])));
  const found = new Map<string, LogSummary>();
  const ofSessions = logs.filter(({ id, sessionId }) => sessionId !== undefined || named.has(id));
  for (const log of withoutReplacedTicks(ofSessions)) {
    const id = log.sessionId ?? named.get(log.id);
    if (id !== undefined && !found.has(id)) found.set(id, log);
  }
  return found;
}

/** Format version 1 stored a tick as a status, with no log. */
export const isBareTick = ({ status, logId }: PlanSession): boolean =>
  status === 'done' && logId === undefined;

export function withStatus(
  session: PlanSession,
  enrollment: PlanEnrollment,
  logs: LogsBySession,
): PlanSession {
  const logId = logs.get(session.id)?.id;
  if (logId || isBareTick(session)) return { ...session, status: 'done', logId };
  const isUntouched = session.status === 'upcoming' && session.logId === undefined;
  const open: PlanSession = isUntouched
    ? session
    : { ...session, status: 'upcoming', logId: undefined };
  const isSkipped = session.status === 'skipped' || isExcused({ enrollment }, open);
  return isSkipped ? { ...open, status: 'skipped' } : open;
}

export const isMoved = ({ scheduledDate, plannedDate }: PlanSession): boolean =>
  plannedDate !== undefined && scheduledDate !== plannedDate;

/** One-tap changes follow their session by its key, so only a row without one has to stand for them. */
function holdsAct(row: PlanSession, today: string): boolean {
  return (
    row.status === 'skipped' ||
    row.startedOn === today ||
    row.pinned === true ||
    isHandEdited(row) ||
    isMoved(row) ||
    (!row.key && row.tweaks !== undefined)
  );
}

export function hasRoomFor(enrollment: PlanEnrollment, row: PlanSession): boolean {
  const { startDate, raceDate, tuneUps = [] } = enrollment;
  const day = row.scheduledDate;
  if (isFinal(row, enrollment)) return day === raceDate;
  if (row.kind === 'race') return tuneUps.some(({ date }) => date === day);
  return startDate <= day && day < raceDate;
}

/** Whether a stored session stays as it is. One that does not is laid out again. */
export function stands(
  row: PlanSession,
  enrollment: PlanEnrollment,
  logs: LogsBySession,
  today: string,
): boolean {
  if (enrollment.settledUntil === undefined || isDone(withStatus(row, enrollment, logs)))
    return true;
  const isHistory = row.settled === true && row.scheduledDate < today;
  return (isHistory || holdsAct(row, today)) && hasRoomFor(enrollment, row);
}

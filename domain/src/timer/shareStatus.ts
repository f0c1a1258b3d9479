import type { WorkoutLog } from '../model/log';
import type { ShareStatus } from '../model/vocabulary';

export const SHARE_TARGET_IDS = ['health', 'activity'] as const;
export type ShareTargetId = (typeof SHARE_TARGET_IDS)[number];

export const SHARE_TARGET_NAMES: Record<ShareTargetId, string> = {
  health: 'health store',
  activity: 'activity service',
};

type ShareFields = Pick<WorkoutLog, 'shareStatus' | 'shareStatusByTarget'>;

/** A log's status is the first of these that any target has. */
const PRECEDENCE = ['failed', 'pending', 'done'] as const;

export function shareFields(byTarget: Partial<Record<ShareTargetId, ShareStatus>>): ShareFields {
  const statuses = Object.values(byTarget);
  const shareStatus = PRECEDENCE.find((status) => statuses.includes(status)) ?? 'none';
  return { shareStatus, shareStatusByTarget: byTarget };
}

const isUnshared = (status: ShareStatus | undefined): boolean =>
  status === 'pending' || status === 'failed';

/** The targets that the athlete chose and that do not have the log yet. */
export function targetsOwed(log: WorkoutLog): ShareTargetId[] {
  const chosen = { health: log.sharedHealth, activity: log.sharedActivity };
  return SHARE_TARGET_IDS.filter(
    (id) => chosen[id] && isUnshared(log.shareStatusByTarget?.[id] ?? log.shareStatus),
  );
}

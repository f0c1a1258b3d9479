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

const chosenIn = (log: WorkoutLog): Record<ShareTargetId, boolean> => ({
  health: log.sharedHealth,
  activity: log.sharedActivity,
});

export const targetsChosen = (log: WorkoutLog): ShareTargetId[] =>
  SHARE_TARGET_IDS.filter((id) => chosenIn(log)[id]);

export const statusAt = (log: WorkoutLog, id: ShareTargetId): ShareStatus =>
  log.shareStatusByTarget?.[id] ?? log.shareStatus;

/** The targets that the athlete chose and that do not have the log yet. */
export const targetsOwed = (log: WorkoutLog): ShareTargetId[] =>
  targetsChosen(log).filter((id) => isUnshared(statusAt(log, id)));

/** A log on its way to these targets: a new one, or one whose correction they must get too. */
export function toBeShared(log: WorkoutLog, chosen = chosenIn(log)): WorkoutLog {
  return {
    ...log,
    sharedHealth: chosen.health,
    sharedActivity: chosen.activity,
    ...shareFields({
      health: chosen.health ? 'pending' : 'none',
      activity: chosen.activity ? 'pending' : 'none',
    }),
  };
}

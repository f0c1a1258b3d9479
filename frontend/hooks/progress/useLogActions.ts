import type { WorkoutLog } from '@hyrox/domain/model/log';
import { withWorkFilledIn } from '@hyrox/domain/progress/splitWork';
import { targetsChosen } from '@hyrox/domain/timer/shareStatus';
import { saveBesidePlan } from '@/store/plan';
import { loadLogs, useRecords } from '@/store/records';
import { queueWithdrawal, sendQueuedShares } from '@/store/sharing';
import { askToDestroy, attempt, toast } from '@/utils/feedback';

/** Read afresh, so that an edit keeps what a share or another device changed meanwhile. */
export async function storedLog(logId: string): Promise<WorkoutLog> {
  const [log] = await loadLogs([logId]);
  if (!log) throw new Error('This log has been deleted.');
  return withWorkFilledIn(log, useRecords.getState().workout[log.workoutId]);
}

async function remove(logId: string): Promise<boolean> {
  const message = 'Your progress and your plan forget it. This cannot be undone.';
  if (!(await askToDestroy('Delete this log?', message, 'Delete'))) return false;
  return attempt(async () => {
    const log = await storedLog(logId);
    await saveBesidePlan([
      { type: 'workoutLog', record: { ...log, deleted: true, notes: undefined } },
    ]);
    await queueWithdrawal(log.id, targetsChosen(log));
    void sendQueuedShares();
    toast('Log deleted');
  });
}

/** `remove` asks first, shows its own failure, and resolves with whether it was done. */
export function useLogActions(): { remove: typeof remove } {
  return { remove };
}

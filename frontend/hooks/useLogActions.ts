import { type WorkoutLog } from '@hyrox/domain/model/log';
import { editedLog, type LogEdit, logDeletion } from '@hyrox/domain/progress/logEdit';
import { loadHistory, loadLogs, saveRecords, useRecords } from '@/store/records';
import { askToDestroy, attempt, toast } from '@/utils/feedback';

/** Read afresh, so that an edit keeps what a share or another device changed meanwhile. */
async function storedLog(logId: string): Promise<WorkoutLog> {
  const [log] = await loadLogs([logId]);
  if (!log) throw new Error('This log has been deleted.');
  return log;
}

async function save(logId: string, edit: LogEdit): Promise<void> {
  await saveRecords([{ type: 'workoutLog', record: editedLog(await storedLog(logId), edit) }]);
}

async function remove(logId: string): Promise<boolean> {
  const message = 'Its time and splits leave your progress. This cannot be undone.';
  if (!(await askToDestroy('Delete this log?', message, 'Delete'))) return false;
  return attempt(async () => {
    await loadHistory();
    const log = await storedLog(logId);
    const { profile, planSession } = useRecords.getState();
    await saveRecords(logDeletion(log, Object.values(planSession), profile));
    toast('Log deleted');
  });
}

/** `save` rejects with a message for the form. `remove` asks first, and resolves with whether it deleted. */
export function useLogActions(): { save: typeof save; remove: typeof remove } {
  return { save, remove };
}

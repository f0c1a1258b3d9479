import { type WorkoutLog } from '@hyrox/domain/model/log';
import {
  editedLog,
  goalMissed,
  type LogEdit,
  logDeletion,
  offerWithdrawn,
  shortensSplits,
} from '@hyrox/domain/progress/logEdit';
import { clockText } from '@hyrox/domain/text/time';
import { editProfile } from '@/store/profile';
import { loadHistory, loadLogs, saveRecords, useRecords } from '@/store/records';
import { askToDestroy, attempt, toast } from '@/utils/feedback';

/** Read afresh, so that an edit keeps what a share or another device changed meanwhile. */
async function storedLog(logId: string): Promise<WorkoutLog> {
  const [log] = await loadLogs([logId]);
  if (!log) throw new Error('This log has been deleted.');
  return log;
}

async function save(logId: string, edit: LogEdit): Promise<boolean> {
  let saved = false;
  await attempt(async () => {
    const log = await storedLog(logId);
    const goalSec = goalMissed(log, edit);
    const record = { ...editedLog(log, edit), ...(goalSec && { metGoalSec: undefined }) };
    const shortens = shortensSplits(log, edit);
    const message = `Its splits add up to more than ${clockText(record.activeSec)}, so they are shortened too. This cannot be undone.`;
    if (shortens && !(await askToDestroy('Shorten this workout?', message, 'Shorten'))) return;
    const withdrawn = shortens ? offerWithdrawn(log, useRecords.getState().profile) : [];
    await saveRecords([{ type: 'workoutLog', record }, ...withdrawn]);
    if (goalSec)
      await editProfile((profile) => ({ ...profile, goalSec: profile.goalSec ?? goalSec }));
    toast('Log saved');
    saved = true;
  });
  return saved;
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

/** Each asks before anything is lost, shows its own failure, and resolves with whether it was done. */
export function useLogActions(): { save: typeof save; remove: typeof remove } {
  return { save, remove };
}

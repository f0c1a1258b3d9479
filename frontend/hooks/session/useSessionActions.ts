import { type WorkoutLog } from '@hyrox/domain/model/log';
import { keepSession } from '@/store/plan';
import { saveRecords } from '@/store/records';
import { afterSessionLogged } from './sessionActions';

async function markDone(sessionId: string, log: WorkoutLog): Promise<boolean> {
  await keepSession(sessionId);
  await saveRecords([{ type: 'workoutLog', record: log }]);
  return afterSessionLogged(sessionId);
}

/** @deprecated Use `keepSession`, and save the log. */
export const useSessionActions = (): { markDone: typeof markDone } => ({ markDone });

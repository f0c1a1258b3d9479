import { runningOf } from '@hyrox/domain/athlete/running';
import type { WorkoutLog } from '@hyrox/domain/model/log';
import { clockText } from '@hyrox/domain/text/time';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { storeNewLog } from '@/hooks/progress/saveLog';
import { afterSessionLogged } from '@/hooks/session/sessionActions';
import { keepSession, saveBesidePlan } from '@/store/plan';
import { currentTrainee } from '@/store/trainee';
import { toast } from '@/utils/feedback';

const fiveKmText = (): string => clockText(runningOf(currentTrainee()).fiveKmSec);

export async function saveImported(logs: readonly WorkoutLog[], leave: () => void): Promise<void> {
  const before = fiveKmText();
  const closers = logs.filter(({ sessionId }) => sessionId);
  // Each log can change the plan, so the sessions are first fixed as they were offered.
  for (const { sessionId = '' } of closers) await keepSession(sessionId);
  const others = logs.filter(({ sessionId }) => !sessionId);
  await saveBesidePlan(others.map((record) => ({ type: 'workoutLog', record })));
  for (const log of closers) await storeNewLog(log);

  const lastSessionId = closers.at(-1)?.sessionId;
  if (!(lastSessionId && afterSessionLogged(lastSessionId))) leave();
  const after = fiveKmText();
  const paces = after === before ? '' : ` Your paces now follow a ${after} 5 km, from ${before}.`;
  const view = (): void => router.push(logs.length === 1 ? `/log/${logs[0]?.id}` : '/history');
  toast(`${countOf(logs.length, 'workout')} saved.${paces}`, {
    action: { label: 'View', onPress: view },
  });
}

import type { WorkoutLog } from '@hyrox/domain/model/log';
import { countOf } from '@hyrox/domain/text/words';
import { router } from 'expo-router';
import { paceNewsOf, storeNewLog } from '@/hooks/progress/saveLog';
import { afterSessionLogged } from '@/hooks/session/sessionActions';
import { keepSession, saveBesidePlan } from '@/store/plan';
import { toast } from '@/utils/feedback';

async function storeAll(logs: readonly WorkoutLog[]): Promise<void> {
  const closers = logs.filter(({ sessionId }) => sessionId);
  // Each log can change the plan, so the sessions are first fixed as they were offered.
  for (const { sessionId = '' } of closers) await keepSession(sessionId);
  const others = logs.filter(({ sessionId }) => !sessionId);
  await saveBesidePlan(others.map((record) => ({ type: 'workoutLog', record })));
  for (const log of closers) await storeNewLog(log);
}

export async function saveImported(logs: readonly WorkoutLog[], leave: () => void): Promise<void> {
  const paces = await paceNewsOf(() => storeAll(logs));
  const lastSessionId = logs.flatMap(({ sessionId }) => sessionId ?? []).at(-1);
  if (!(lastSessionId && afterSessionLogged(lastSessionId))) leave();
  const view = (): void => router.push(logs.length === 1 ? `/log/${logs[0]?.id}` : '/history');
  toast(`${countOf(logs.length, 'workout')} saved.${paces}`, {
    action: { label: 'View', onPress: view },
  });
}

import { runningOf } from '@hyrox/domain/athlete/running';
import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { logDay } from '@hyrox/domain/log/logSummary';
import type { WorkoutLog } from '@hyrox/domain/model/log';
import { clockText } from '@hyrox/domain/text/time';
import { hasDebrief } from '@hyrox/domain/timer/againstTarget';
import { correctedLog, MS_PER_DAY } from '@hyrox/domain/timer/correctedLog';
import { router } from 'expo-router';
import { afterSessionLogged } from '@/hooks/session/sessionActions';
import { keepSession, saveBesidePlan } from '@/store/plan';
import { loadLogs, useRecords } from '@/store/records';
import { queueShare, sendQueuedShares } from '@/store/sharing';
import { serverNowMs } from '@/store/sync';
import { currentTrainee } from '@/store/trainee';
import { currentDay } from '@/utils/currentDay';
import { ask, toast } from '@/utils/feedback';

const fiveKmText = (): string => clockText(runningOf(currentTrainee()).fiveKmSec);

/** Runs a save, and resolves with a sentence for its message if that moved the athlete's paces. */
export async function paceNewsOf(save: () => Promise<unknown>): Promise<string> {
  const before = fiveKmText();
  await save();
  const after = fiveKmText();
  return after === before ? '' : ` Your paces now follow a ${after} 5 km, from ${before}.`;
}

export async function storeLog(log: WorkoutLog, replaced: WorkoutLog[] = []): Promise<void> {
  if (log.shareStatus === 'pending') await queueShare(log.id);
  const records = [log, ...replaced.map((old) => ({ ...old, deleted: true }))];
  await saveBesidePlan(records.map((record) => ({ type: 'workoutLog', record })));
  void sendQueuedShares();
}

/** A session's log takes the place of its tick, so that the session counts once. */
export async function storeNewLog(log: WorkoutLog): Promise<void> {
  if (!log.sessionId) return storeLog(log);
  await keepSession(log.sessionId);
  const ticks = useRecords
    .getState()
    .logs.filter(
      ({ id, sessionId, asPlanned }) => asPlanned && sessionId === log.sessionId && id !== log.id,
    );
  await storeLog(log, await loadLogs(ticks.map(({ id }) => id)));
}

/** With the phone's date days away from the server's, the athlete says which is right. */
export async function onTrueDay(log: WorkoutLog): Promise<WorkoutLog | undefined> {
  const daysOff = (serverNowMs() - Date.now()) / MS_PER_DAY;
  if (Math.abs(daysOff) < 1) return log;
  const days = Math.round(daysOff);
  const [phoneDay, trueDay] = [logDay(log), shiftDay(logDay(log), days)];
  const day = await ask({
    title: 'Which day was this?',
    message: `This phone says today is ${fullDay(currentDay())}, and the server says ${fullDay(shiftDay(currentDay(), days))}.`,
    choices: [
      { label: fullDay(trueDay), value: trueDay },
      { label: fullDay(phoneDay), value: phoneDay, variant: 'secondary' },
    ],
  });
  return day === undefined ? undefined : correctedLog(log, { day });
}

/** Leaves the form of a new log: for the wrap-up after a plan's last session, and the debrief after a simulation. */
export function leadOnFrom(log: WorkoutLog, paceNews: string, leave: () => void): void {
  const endedPlan = log.sessionId !== undefined && afterSessionLogged(log.sessionId);
  if (!endedPlan) leave();
  if (hasDebrief(log)) return router.push(`/debrief/${log.id}`);
  toast(`Workout saved.${paceNews}`, {
    action: { label: 'View', onPress: () => router.push(`/log/${log.id}`) },
  });
}

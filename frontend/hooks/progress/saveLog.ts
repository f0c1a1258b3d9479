import { fullDay } from '@hyrox/domain/calendar/dayLabels';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { logDay } from '@hyrox/domain/log/logSummary';
import type { WorkoutLog } from '@hyrox/domain/model/log';
import { hasDebrief } from '@hyrox/domain/timer/againstTarget';
import { correctedLog } from '@hyrox/domain/timer/correctedLog';
import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';
import { saveRecords } from '@/store/records';
import { queueShare, sendQueuedShares } from '@/store/sharing';
import { serverNowMs } from '@/store/sync';
import { currentDay } from '@/utils/currentDay';
import { ask, toast } from '@/utils/feedback';

export async function storeLog(log: WorkoutLog): Promise<void> {
  if (log.shareStatus === 'pending') await queueShare(log.id);
  await saveRecords([{ type: 'workoutLog', record: log }]);
  void sendQueuedShares();
}

/** With the phone's date days away from the server's, the athlete says which is right. */
export async function onTrueDay(log: WorkoutLog): Promise<WorkoutLog | undefined> {
  const daysOff = (serverNowMs() - Date.now()) / millisecondsInDay;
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
export function leadOnFrom(log: WorkoutLog, leave: () => void): void {
  leave();
  if (hasDebrief(log)) return router.push(`/debrief/${log.id}`);
  toast('Workout saved.', {
    action: { label: 'View', onPress: () => router.push(`/log/${log.id}`) },
  });
}

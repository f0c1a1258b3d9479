import { Platform } from 'react-native';
import type { Alert, AlertGroup, PendingAlert } from './alerts';
import { cancel, listPending, schedule } from './device';

/** iOS keeps 64 pending. Android shows 50, its own summary among them, and drops any later one. */
export const MAX_PENDING = Platform.OS === 'android' ? 48 : 64;

const wanted: Partial<Record<AlertGroup, PendingAlert[]>> = {};
let lastRun = Promise.resolve();
let isRunWaiting = false;
/** A force-stop on Android cancels the app's alarms, but expo-notifications goes on listing them. */
let isArmed = false;

/** A group that has not been set since launch keeps what the device already holds for it. */
function soonest(onDevice: readonly PendingAlert[], nowMs: number): PendingAlert[] {
  const inherited = onDevice.filter(({ group }) => wanted[group] === undefined);
  return [...inherited, ...Object.values(wanted).flat()]
    .filter(({ atMs }) => atMs > nowMs)
    .sort((a, b) => a.atMs - b.atMs)
    .slice(0, MAX_PENDING);
}

async function reconcile(): Promise<void> {
  isRunWaiting = false;
  const onDevice = await listPending();
  if (!onDevice) return;
  const due = soonest(onDevice, Date.now());
  const notIn = (alerts: readonly PendingAlert[]) => (alert: PendingAlert) =>
    !alerts.some(({ id }) => id === alert.id);
  await Promise.all(onDevice.filter(notIn(due)).map(({ id }) => cancel(id)));
  await Promise.all(due.filter(notIn(isArmed ? onDevice : [])).map(schedule));
  isArmed = true;
}

/**
 * Replaces one group's alerts, and leaves the soonest of both groups pending.
 * It never rejects: alerts are an aid, and the next call repairs whatever failed.
 */
export function setPending(group: AlertGroup, alerts: readonly Alert[]): Promise<void> {
  wanted[group] = alerts.map((alert) => ({
    ...alert,
    group,
    id: [group, alert.atMs, alert.title, alert.body].join('|'),
  }));
  if (!isRunWaiting) {
    isRunWaiting = true;
    lastRun = lastRun.then(reconcile).catch((error: unknown) => console.warn(error));
  }
  return lastRun;
}

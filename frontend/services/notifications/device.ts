import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ChangeCue } from '@hyrox/domain/timer/cues';
import type { PendingAlert } from './alerts';

const CUE_CHANNEL_NAMES: Record<ChangeCue, string> = {
  work: 'Timer: next exercise',
  rest: 'Timer: rest',
  finish: 'Timer: workout done',
};
const VIBRATION_MS = [0, 400, 150, 400];

const soundOf = (cue: ChangeCue): string => `cue_${cue}.wav`;

/** Android fixes a sound to its channel, so each cue has its own. iOS ignores channels. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('reminders', {
    name: 'Session reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  for (const [cue, name] of Object.entries(CUE_CHANNEL_NAMES) as [ChangeCue, string][]) {
    await Notifications.setNotificationChannelAsync(`timer_${cue}`, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      sound: soundOf(cue),
      vibrationPattern: VIBRATION_MS,
    });
  }
}

let hasChannels = false;

async function prepare(): Promise<void> {
  if (!hasChannels) await createChannels();
  hasChannels = true;
}

/** The system asks the athlete only while it may; after that this just reports the answer. */
export async function askToNotify(): Promise<boolean> {
  await prepare();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Undefined while notifications are not allowed. */
export async function listPending(): Promise<PendingAlert[] | undefined> {
  if (!(await Notifications.getPermissionsAsync()).granted) return undefined;
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(
    ({ identifier, content }) => ({ ...content.data, id: identifier }) as PendingAlert,
  );
}

/** No foreground handler is set, so an alert is silent while the app is open and gives its own cue. */
export async function schedule(alert: PendingAlert): Promise<void> {
  const { id, atMs, title, body, cue } = alert;
  await prepare();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { ...alert },
      sound: cue ? soundOf(cue) : true,
      interruptionLevel: cue ? 'timeSensitive' : 'active',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS drops the milliseconds, which would make a cue early.
      date: Platform.OS === 'ios' ? Math.ceil(atMs / 1000) * 1000 : atMs,
      channelId: cue ? `timer_${cue}` : 'reminders',
    },
  });
}

export function cancel(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** A cue is stale once the athlete is back in the app, and dozens would bury their other notifications. */
export async function clearDeliveredCues(): Promise<void> {
  const delivered = await Notifications.getPresentedNotificationsAsync();
  const cues = delivered.filter(({ request }) => request.content.data?.cue !== undefined);
  await Promise.all(
    cues.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

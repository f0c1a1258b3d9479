import * as Notifications from 'expo-notifications';
import { LogBox, Platform } from 'react-native';
import type { ChangeCue } from '@hyrox/domain/timer/cues';
import type { PendingAlert } from './alerts';

// Importing expo-notifications subscribes to push tokens, which Expo Go on Android reports as an
// error. This app uses only local notifications, and those work there.
LogBox.ignoreLogs([/^expo-notifications: Android Push/, /^`expo-notifications` functionality/]);

const CUE_CHANNEL_NAMES: Record<ChangeCue, string> = {
  work: 'Timer: next exercise',
  rest: 'Timer: rest',
  finish: 'Timer: workout done',
};
const VIBRATION_MS = [0, 400, 150, 400];

const soundOf = (cue: ChangeCue): string => `cue_${cue}.wav`;
const channelOf = (cue: ChangeCue): string => `cue_${cue}`;

/** Android fixes a sound to its channel, so each cue has its own. iOS ignores channels. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('reminders', {
    name: 'Session reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  for (const [cue, name] of Object.entries(CUE_CHANNEL_NAMES) as [ChangeCue, string][]) {
    // The first release's channels played at the ringer's volume, and a channel cannot be changed.
    await Notifications.deleteNotificationChannelAsync(`timer_${cue}`);
    await Notifications.setNotificationChannelAsync(channelOf(cue), {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      sound: soundOf(cue),
      vibrationPattern: VIBRATION_MS,
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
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

function triggerOf({ atMs, wallTime, cue }: PendingAlert): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') {
    return { type: DATE, date: atMs, channelId: cue ? channelOf(cue) : 'reminders' };
  }
  // iOS drops the milliseconds, which would make a cue early.
  if (!wallTime) return { type: DATE, date: Math.ceil(atMs / 1000) * 1000 };
  // A calendar trigger follows the time zone while the app is closed. Android has none.
  const [year, month, day] = wallTime.day.split('-').map(Number);
  const [hour, minute] = [Math.floor(wallTime.minute / 60), wallTime.minute % 60];
  return { type: CALENDAR, year, month, day, hour, minute };
}

/** No foreground handler is set, so an alert is silent while the app is open and gives its own cue. */
export async function schedule(alert: PendingAlert): Promise<void> {
  const { id, title, body, cue } = alert;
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
    trigger: triggerOf(alert),
  });
}

export function cancel(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** Cues and reminders are stale once the athlete is back in the app, and they count toward Android's 50. */
export function clearDeliveredCues(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

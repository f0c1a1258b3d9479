import { Platform } from 'react-native';

// Stand-ins for the phone's speaker, vibration and notifications, written from the libraries' types and source.

type Status = { isLoaded: true; isMuted: boolean; didJustFinish: boolean };
type Request = {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { type: string; date: number; channelId?: string };
};

export const signals = {
  /** Sounds that were played aloud, and vibrations. */
  sounds: 0,
  vibrations: 0,
  audioMode: {} as Record<string, unknown>,
  /** expo-av ducks other audio for an audible sound, and lets go only for a muted one. */
  musicIsDucked: false,
  /** On Android, expo-av turns the speakerphone on whenever it sets an audio mode without the earpiece. */
  speakerIsForced: false,
  notificationsAllowed: true,
  /** What the library lists. A calendar trigger also gets the `date` that it means in the test's time zone. */
  pending: new Map<string, Request>(),
  /** The ids among those that the system will fire. */
  armed: new Set<string>(),
  channels: new Map<string, object>(),
  screenIsKeptAwake: false,
};

export function resetSignals() {
  Object.assign(signals, {
    sounds: 0,
    vibrations: 0,
    musicIsDucked: false,
    speakerIsForced: false,
    notificationsAllowed: true,
  });
  signals.pending.clear();
  signals.armed.clear();
}

const SOUND_MS = 400;

export const expoAv = {
  InterruptionModeIOS: { DuckOthers: 2 },
  InterruptionModeAndroid: { DuckOthers: 2 },
  Audio: {
    async setAudioModeAsync(mode: Record<string, unknown>) {
      signals.audioMode = mode;
      signals.speakerIsForced = Platform.OS === 'android' && !mode.playThroughEarpieceAndroid;
    },
    Sound: {
      createAsync: async (
        _file: unknown,
        _status: unknown,
        onStatus: (status: Status) => void,
      ) => ({
        sound: {
          async replayAsync({ isMuted }: { isMuted: boolean }) {
            signals.musicIsDucked = !isMuted;
            if (!isMuted) signals.sounds++;
            setTimeout(() => onStatus({ isLoaded: true, isMuted, didJustFinish: true }), SOUND_MS);
          },
        },
      }),
    },
  },
};

const vibrate = async () => void signals.vibrations++;

export const expoHaptics = {
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
  impactAsync: vibrate,
  notificationAsync: vibrate,
};

const permission = async () => ({ granted: signals.notificationsAllowed });

function dateOf({ type, date, year, month, day, hour, minute }) {
  if (type === 'date') return date;
  if (Platform.OS === 'android') throw new Error('Trigger of type: calendar is not supported.');
  return new Date(year, month - 1, day, hour, minute).getTime();
}

async function forget(id: string) {
  signals.pending.delete(id);
  signals.armed.delete(id);
}

export const expoNotifications = {
  AndroidImportance: {},
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  // Android keeps a channel's first sound settings for good.
  setNotificationChannelAsync: async (id: string, channel: object) =>
    void signals.channels.set(id, signals.channels.get(id) ?? channel),
  deleteNotificationChannelAsync: async (id: string) => void signals.channels.delete(id),
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  getAllScheduledNotificationsAsync: async () =>
    [...signals.pending.values()].filter(({ trigger }) => trigger.date > Date.now()),
  async scheduleNotificationAsync({ trigger, ...request }) {
    const dated = { ...request, trigger: { ...trigger, date: dateOf(trigger) } };
    signals.pending.set(request.identifier, dated as Request);
    signals.armed.add(request.identifier);
  },
  async dismissAllNotificationsAsync() {
    for (const [id, { trigger }] of signals.pending) if (trigger.date <= Date.now()) forget(id);
  },
  cancelScheduledNotificationAsync: forget,
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: async () => void (signals.screenIsKeptAwake = true),
  deactivateKeepAwake: async () => void (signals.screenIsKeptAwake = false),
};

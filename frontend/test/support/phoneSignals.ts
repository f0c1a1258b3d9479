// Stand-ins for the phone's speaker, vibration and notifications, written from the libraries' types and source.

type Status = { isLoaded: true; isMuted: boolean; didJustFinish: boolean };
type Request = {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date: number };
};

export const signals = {
  /** Sounds that were played aloud, and vibrations. */
  sounds: 0,
  vibrations: 0,
  audioMode: {} as Record<string, unknown>,
  /** expo-av ducks other audio for an audible sound, and lets go only for a muted one. */
  musicIsDucked: false,
  notificationsAllowed: true,
  pending: new Map<string, Request>(),
  screenIsKeptAwake: false,
};

export function resetSignals() {
  Object.assign(signals, {
    sounds: 0,
    vibrations: 0,
    musicIsDucked: false,
    notificationsAllowed: true,
  });
  signals.pending.clear();
}

const SOUND_MS = 400;

export const expoAv = {
  InterruptionModeIOS: { DuckOthers: 2 },
  InterruptionModeAndroid: { DuckOthers: 2 },
  Audio: {
    setAudioModeAsync: async (mode: Record<string, unknown>) => void (signals.audioMode = mode),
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

export const expoNotifications = {
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  getAllScheduledNotificationsAsync: async () =>
    [...signals.pending.values()].filter(({ trigger }) => trigger.date > Date.now()),
  scheduleNotificationAsync: async (request: Request) =>
    void signals.pending.set(request.identifier, request),
  getPresentedNotificationsAsync: async () =>
    [...signals.pending.values()]
      .filter(({ trigger }) => trigger.date <= Date.now())
      .map((request) => ({ request })),
  dismissNotificationAsync: async (id: string) => void signals.pending.delete(id),
  cancelScheduledNotificationAsync: async (id: string) => void signals.pending.delete(id),
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: async () => void (signals.screenIsKeptAwake = true),
  deactivateKeepAwake: async () => void (signals.screenIsKeptAwake = false),
};

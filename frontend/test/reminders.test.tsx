import { renderHook } from '@testing-library/react-native';
import { act } from 'react';
import { AppState, type LogBox, Platform } from 'react-native';
import { resetSignals, signals } from './support/phoneSignals';
import { useReminders } from '@/hooks/plan/useReminders';
import { useCalendarDay } from '@/hooks/shell/useCalendarDay';
import { useRecords } from '@/store/records';
import { readTimeZone } from '@/utils/wallClock';

jest.mock('@/store/plan', () => {
  const plan = {};
  return { activePlanIn: () => plan };
});
jest.mock('@hyrox/domain/plan/reminders', () => ({
  planReminders: () => [{ day: '2027-01-13', title: 'Training today', body: 'Long run, 45 min.' }],
}));

const NOW = '2027-01-11T14:00:00Z';
const settle = () => act(() => jest.advanceTimersByTimeAsync(0));
const pending = () => [...signals.pending.values()];

/** As on Hermes: a new formatter has the system's zone, and `Date` keeps the one it started in. */
function setSystemZone(timeZone: string) {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce((locale, options) => DateTimeFormat(locale, { ...options, timeZone }));
}

async function returnToApp() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.calls.at(-1);
  act(() => listener('active'));
  await settle();
}

/** The scheduler of an app that has just been launched. */
function launchedScheduler() {
  let scheduler;
  jest.doMock('./support/phoneSignals', () => phoneSignals);
  jest.isolateModules(() => (scheduler = jest.requireActual('@/services/notifications/scheduler')));
  return scheduler;
}
const phoneSignals = jest.requireActual('./support/phoneSignals');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  resetSignals();
  setSystemZone('UTC');
  readTimeZone();
  useRecords.setState({ historyLoaded: true, profile: { reminderMinute: 7 * 60 } as never });
});

test('the day moves on at the return from a night in the background, and after a flight', async () => {
  const { result } = renderHook(useCalendarDay);
  expect(result.current).toBe('2027-01-11');
  jest.setSystemTime(new Date('2027-01-12T14:00:00Z'));
  setSystemZone('UTC');
  await returnToApp();
  expect(result.current).toBe('2027-01-12');
  setSystemZone('Pacific/Auckland');
  await returnToApp();
  expect(result.current).toBe('2027-01-13');
});

test('a 07:00 reminder is at 07:00 where the athlete has flown to', async () => {
  renderHook(useReminders);
  await settle();
  setSystemZone('Asia/Kolkata');
  await returnToApp();
  expect(pending().map(({ trigger }) => trigger)).toMatchObject([
    Platform.OS === 'ios'
      ? { type: 'calendar', year: 2027, month: 1, day: 13, hour: 7, minute: 0 }
      : { date: Date.parse('2027-01-13T01:30:00Z'), channelId: 'reminders' },
  ]);
});

test('reminders that a force-stop cancelled, and that are still listed, are armed at the next launch', async () => {
  const reminders = [{ atMs: Date.now() + 3_600_000, title: 'Training today', body: '' }];
  await launchedScheduler().setPending('reminders', reminders);
  signals.armed.clear();
  await launchedScheduler().setPending('reminders', reminders);
  expect([signals.pending.size, signals.armed.size]).toEqual([1, 1]);
});

test('no more cues are pending than the phone will show, and on Android they sound as alarms', async () => {
  signals.channels.set('timer_work', { name: 'From the first release' });
  const cues = Array.from({ length: 100 }, (_, index) => ({
    atMs: Date.now() + (index + 1) * 30_000,
    ...{ title: 'Burpees', body: '', cue: 'work' },
  }));
  await launchedScheduler().setPending('timer', cues);
  expect(signals.pending.size).toBe(Platform.OS === 'ios' ? 64 : 48);
  expect(signals.channels.has('timer_work')).toBe(false);
  const channelId = pending()[0].trigger.channelId ?? 'cue_work';
  expect(signals.channels.get(channelId)).toMatchObject({ audioAttributes: { usage: 4 } });
});

test('the push error that importing expo-notifications raises in Expo Go is kept off the screen', async () => {
  const raised: string[] = [];
  const ignored: RegExp[] = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((message) => void raised.push(message));
  }
  jest.isolateModules(() => {
    jest.doMock('expo', () => ({ isRunningInExpoGo: () => true }));
    const { LogBox: box } = jest.requireActual<{ LogBox: typeof LogBox }>('react-native');
    jest
      .spyOn(box, 'ignoreLogs')
      .mockImplementation((list) => void ignored.push(...(list as RegExp[])));
    jest.requireActual('expo-notifications/build/warnOfExpoGoPushUsage').warnOfExpoGoPushUsage();
    jest.requireActual('@/services/notifications/device');
  });
  expect(raised.map((message) => ignored.some((pattern) => pattern.test(message)))).toEqual([true]);
});

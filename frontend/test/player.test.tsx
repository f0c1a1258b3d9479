import { act, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { setPending } from '@/services/notifications/scheduler';
import { localWatch } from '@/services/watch/localWatch';
import { signOut } from '@/store/account';
import { toastWithUndo } from '@/utils/feedback';
import { press } from './support/athlete';
import { signals } from './support/phoneSignals';
import { aWorkout } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import {
  endWorkout,
  lapAfter,
  lockFor,
  MINUTE_MS,
  saveWorkout,
  startWorkout,
  tap,
} from './support/training';

const mockDrawn: unknown[] = [];
jest.mock('@/components/ui/Text', () => {
  const { Text, lookOf } = jest.requireActual('@/components/ui/Text');
  return {
    lookOf,
    Text(props) {
      mockDrawn.push(props.children);
      return Text(props);
    },
  };
});

const SWINGS = { exerciseId: 'kb_swing', reps: 15, loadKg: 16 };
const EMOM = { format: 'emom', rounds: 5, items: [SWINGS, { exerciseId: 'burpee', reps: 10 }] };
const TABATA = { format: 'interval', rounds: 50, workSec: 20, restSec: 10, items: [SWINGS] };

const expectTotal = (time: string) =>
  expect(screen.getByLabelText(`Total time ${time}`)).toBeOnTheScreen();
const pendingTimes = () =>
  [...signals.pending.values()]
    .map(({ trigger }) => trigger.date)
    .filter((at) => at > Date.now())
    .sort();

it('acceptance 5: locked for 3 minutes, the timer shows the full time and gives one cue', async () => {
  await startWorkout([EMOM]);
  await passTime(20_000);
  await lockFor(3 * MINUTE_MS);
  await passTime(600);

  expectTotal('3:20');
  expect(screen.getByText('Minute 4/10')).toBeOnTheScreen();
  expect(screen.getByText('Round 2/5')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Burpee' })).toBeOnTheScreen();
  expect(signals).toMatchObject({ sounds: 1, vibrations: 1, screenIsKeptAwake: true });
});

it('acceptance 6: killed after two laps, it resumes, and the finish screen lists three run splits', async () => {
  const app = await startWorkout();
  await lapAfter(300, 310);
  await app.relaunch('/');
  await tap(/^Back to workout/);
  expect(screen.getByText('Round 3/3')).toBeOnTheScreen();
  await lapAfter(319.5);
  await passTime();

  const splits = within(screen.getByLabelText('Splits')).getAllByText(/^\d+:\d\d$/);
  expect(splits.map((split) => split.props.children)).toEqual(['5:00', '5:10', '5:20']);
  expect(signals.screenIsKeptAwake).toBe(false);
});

it('shows the last split at once, all of them in a sheet, and drops one that is undone', async () => {
  await startWorkout();
  expect(screen.queryByText('Last split')).toBeNull();
  await lapAfter(300, 310);
  await tap('Last split: Run, 5:10. Show all');
  const splits = within(screen.getByLabelText('Splits')).getAllByText(/^\d+:\d\d$/);
  expect(splits.map((split) => split.props.children)).toEqual(['5:10', '5:00']);
  await tap('Close');
  await tap(/^Undo/);
  expect(screen.getByRole('button', { name: /^Last split: Run, 5:00/ })).toBeOnTheScreen();
});

it('leaves no toast from the screen before lying over Lap', async () => {
  await renderApp({ path: '/workout/workout', records: [{ type: 'workout', record: aWorkout() }] });
  act(() => toastWithUndo('Made shorter.', () => {}));
  expect(screen.getByText('Made shorter.')).toBeOnTheScreen();
  await tap('Start');
  expect(screen.queryByText('Made shorter.')).toBeNull();
});

it('redraws only the clocks on a tick, and has not drifted after 90 minutes', async () => {
  await startWorkout([{ format: 'amrap', timeCapSec: 7200, items: [SWINGS] }]);
  await passTime(5000);
  mockDrawn.length = 0;
  for (let second = 0; second < 3; second++) await passTime(1000);
  expectTotal('0:08');
  expect(mockDrawn).toEqual([]);
  await press('Lap');
  expect(mockDrawn).toContain('Last split');

  act(() => jest.advanceTimersByTime(90 * MINUTE_MS - 8000));
  expectTotal('1:30:00');
  expect(screen.getByLabelText('Time left 30:00')).toBeOnTheScreen();
});

it('counts 3-2-1 into a change, ducking the music and giving it back', async () => {
  await startWorkout([TABATA]);
  await passTime(20_100);
  expect(screen.getByRole('heading', { name: 'Rest' })).toBeOnTheScreen();
  expect(signals).toMatchObject({ sounds: 4, vibrations: 4, musicIsDucked: true });
  expect(signals.audioMode).toEqual({
    playsInSilentModeIOS: true,
    interruptionModeIOS: 2,
    interruptionModeAndroid: 2,
  });
  await passTime(1000);
  expect(signals).toMatchObject({ sounds: 4, musicIsDucked: false });
});

it('keeps the soonest 64 of timer alerts and reminders pending, and tops them up on return', async () => {
  await startWorkout([TABATA]);
  const startMs = Date.now();
  const reminders = [25_000, 86_400_000].map((ms) => ({
    atMs: startMs + ms,
    title: 'Training today',
    body: '',
  }));
  await setPending('reminders', reminders);
  expect(pendingTimes()).toHaveLength(64);
  // The workout starts on a half second, and iOS takes whole ones.
  const dueAfter = (ms: number) => startMs + ms + (Platform.OS === 'ios' ? 500 : 0);
  expect(pendingTimes().slice(0, 3)).toEqual([20_000, 25_000, 30_000].map(dueAfter));
  expect(pendingTimes().at(-1)).toBe(dueAfter(950_000));

  // At 10:05, 59 of the 99 changes are still to come, which leaves room for tomorrow's reminder.
  await lockFor(605_000);
  expect(pendingTimes()).toHaveLength(60);
  // Of the 41 that were delivered, only the reminder is left on the lock screen.
  expect(signals.pending.size).toBe(61);
  await tap('Pause');
  expect(pendingTimes()).toEqual([dueAfter(86_400_000)]);
  await setPending('reminders', []);
});

it('keeps time and cues the same when notifications are denied', async () => {
  signals.notificationsAllowed = false;
  await startWorkout([TABATA]);
  await lockFor(25_000);
  expectTotal('0:25');
  expect(screen.getByRole('heading', { name: 'Rest' })).toBeOnTheScreen();
  expect([signals.sounds, signals.pending.size]).toEqual([1, 0]);
});

it('undoes a mistaken Lap, also one that finished the workout', async () => {
  await startWorkout();
  await lapAfter(100);
  await tap('Undo lap');
  expect(screen.getByLabelText('This exercise 1:40')).toBeOnTheScreen();
  await lapAfter(200, 300, 1);
  await passTime();
  await press('Undo lap');
  expect(screen.getByText('Round 3/3')).toBeOnTheScreen();
});

it('logs 600 s for 10 minutes of work, a 2 h pause and End', async () => {
  const app = await startWorkout();
  await lockFor(10 * MINUTE_MS);
  await tap('Pause');
  await lockFor(120 * MINUTE_MS);
  await endWorkout();
  await saveWorkout();
  expect(app.stored('workoutLog')).toMatchObject([{ activeSec: 600 }]);
});

it('does not fall when the clock is set back, even while the app is closed', async () => {
  const app = await startWorkout();
  await lockFor(5 * MINUTE_MS);
  await lockFor(-60 * MINUTE_MS);
  expectTotal('5:00');
  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  await app.relaunch('/player');
  await passTime(10_000);
  expectTotal('5:10');
});

describe('a workout left open for 35 hours', () => {
  async function reopen() {
    const app = await startWorkout();
    await lapAfter(2400);
    jest.setSystemTime(Date.now() + 35 * 60 * MINUTE_MS);
    await app.relaunch('/');
    return app;
  }

  it('is kept as 40 minutes on the day it began', async () => {
    const app = await reopen();
    await press('Keep');
    await saveWorkout();
    expect(app.stored('workoutLog')).toMatchObject([{ activeSec: 2400, localDate: '2027-01-11' }]);
  });

  it('is gone for good once discarded', async () => {
    const app = await reopen();
    await press('Discard');
    await app.relaunch('/player');
    expect(screen.getByText('No workout in progress')).toBeOnTheScreen();
    expect(app.stored('workoutLog')).toEqual([]);
  });
});

it('asks before a second workout replaces the live one', async () => {
  const records = [aWorkout(), aWorkout({ id: 'other', title: 'Other' })].map((record) => ({
    type: 'workout' as const,
    record,
  }));
  const app = await startWorkout(undefined, { records });
  await lapAfter(300);
  await app.relaunch('/workout/other');
  await press(/^Start/);
  await press('Back to that workout');
  expect(screen.getByText('Round 2/3')).toBeOnTheScreen();
});

it('tells the watch each change, and takes its lap, pause and skip', async () => {
  await startWorkout();
  expect(localWatch.shown()).toMatchObject({
    status: 'running',
    title: 'Run',
    body: '1 km · Round 1/3',
  });
  await lockFor(300_000);
  for (const command of ['lap', 'skip', 'pause'] as const) act(() => localWatch.press(command));
  await passTime();
  expect(localWatch.shown()).toMatchObject({
    status: 'paused',
    body: '1 km · Round 3/3',
    elapsedMs: 300_000,
  });
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('leaves no alert, cue or watch face behind after signing out', async () => {
  await startWorkout([TABATA]);
  await act(signOut);
  await passTime(25_000);
  expect([signals.pending.size, signals.sounds, localWatch.shown()]).toEqual([0, 0, undefined]);
});

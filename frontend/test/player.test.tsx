import { act, screen, within } from 'expo-router/testing-library';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import { MAX_PENDING, setPending } from '@/services/notifications/scheduler';
import { writeSlot } from '@/services/storage/accountSlots';
import { localWatch } from '@/services/watch/localWatch';
import { signOut } from '@/store/account';
import { saveRecords } from '@/store/records';
import { toastWithUndo } from '@/utils/feedback';
import FIRST_RELEASE from '../../integration/frozen/phone-v1-mid-plan.json';
import { press } from './support/athlete';
import { signals } from './support/phoneSignals';
import { aWorkout, logChange } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import {
  choose,
  endWorkout,
  lapAfter,
  lockFor,
  MINUTE_MS,
  saveWorkout,
  startWorkout,
  tap,
} from './support/training';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));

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
  expect(signals.audioMode).toEqual(
    Platform.OS === 'ios' ? { playsInSilentModeIOS: true, interruptionModeIOS: 2 } : {},
  );
  expect(signals.speakerIsForced).toBe(false);
  await passTime(1000);
  expect(signals).toMatchObject({ sounds: 4, musicIsDucked: false });
});

it('keeps the soonest of timer alerts and reminders pending, and tops them up on return', async () => {
  await startWorkout([TABATA]);
  const startMs = Date.now();
  const reminders = [25_000, 86_400_000].map((ms) => ({
    atMs: startMs + ms,
    title: 'Training today',
    body: '',
  }));
  await setPending('reminders', reminders);
  expect(pendingTimes()).toHaveLength(MAX_PENDING);
  // The workout starts on a half second, and iOS takes whole ones.
  const dueAfter = (ms: number) => startMs + ms + (Platform.OS === 'ios' ? 500 : 0);
  expect(pendingTimes().slice(0, 3)).toEqual([20_000, 25_000, 30_000].map(dueAfter));
  expect(pendingTimes().at(-1)).toBe(dueAfter(MAX_PENDING * 15_000 - 10_000));

  // At 15:05, 39 of the 99 changes are still to come, which leaves room for tomorrow's reminder.
  await lockFor(905_000);
  expect(pendingTimes()).toHaveLength(40);
  // Those that were delivered have left the lock screen.
  expect(signals.pending.size).toBe(40);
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
  await choose('I stopped early');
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

  it('is gone for good once discarded, which asks again', async () => {
    const app = await reopen();
    await press('Discard');
    await press('Cancel');
    await press('Discard');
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

it('asks before resuming a workout that was edited since its start', async () => {
  await startWorkout();
  await lapAfter(300);
  const record = aWorkout({ blocks: [{ order: 0, ...EMOM }] });
  await act(() => saveRecords([{ type: 'workout', record }]));
  await press('Back, keeping the timer');
  await press(/^Start/);
  expect(screen.getByText(/has changed since you started it/)).toBeOnTheScreen();
  await press('Discard it and start');
  expect(screen.getByText('Minute 1/10')).toBeOnTheScreen();
});

it('resumes the live workout that the first release stored', async () => {
  const [, stored] = Object.entries(FIRST_RELEASE).find(([key]) => key.endsWith('liveWorkout.1'));
  const app = await renderApp({ now: '2025-03-13T07:05:40Z' });
  await act(() => writeSlot('liveWorkout.1', JSON.parse(stored)));
  await app.relaunch('/player');
  expect(screen.getByLabelText(/^Total time 5:4\d$/)).toBeOnTheScreen();
  await lapAfter(120);
  expect(screen.getByRole('button', { name: /^Last split: .*goblet/i })).toBeOnTheScreen();
});

it('speaks what comes next, and the change of sides, once the voice is on', async () => {
  const items = [{ exerciseId: 'side_plank', durationSec: 40 }, SWINGS];
  await startWorkout([{ format: 'for_time', items }]);
  await tap('Turn the voice on');
  await passTime(20_500);
  expect(screen.getByText('Other side')).toBeOnTheScreen();
  await passTime(20_000);
  expect(jest.mocked(speak).mock.calls.map(([text]) => text)).toEqual([
    'Change sides',
    'Kettlebell swing, 15 reps, 16 kilos.',
  ]);
});

it('shows last time’s sets, and lets a finished set be corrected during the rest', async () => {
  const squat = { exerciseId: 'back_squat', reps: 5, loadKg: 50, anchor: true };
  const blocks = [{ order: 0, format: 'straight', rounds: 2, restSec: 90, items: [squat] }];
  const splits = [40, 45].map((loadKg) => ({
    ...squat,
    blockOrder: 0,
    round: 1,
    itemIndex: 0,
    elapsedSec: 30,
    loadKg,
  }));
  const app = await startWorkout(undefined, {
    records: [
      { type: 'workout', record: aWorkout({ blocks }) },
      logChange({ workoutId: 'other', splits }),
    ],
  });
  await passTime();
  expect(screen.getByText(/last 45 kg × 5/)).toBeOnTheScreen();
  await tap('Log set');
  expect(screen.getByLabelText('Rest left 1:30')).toBeOnTheScreen();
  expect(screen.getByText('+10 kg')).toBeOnTheScreen();
  await press(/^Set 1 done/);
  await tap('Less: Reps');
  await press('Done');
  await press('Log set');
  expect(screen.getByText('Up on last time')).toBeOnTheScreen();
  await saveWorkout();
  expect(app.stored('workoutLog').at(-1).splits).toMatchObject([
    { reps: 4, plannedReps: 5 },
    { reps: 5 },
  ]);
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

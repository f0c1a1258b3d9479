import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { changeStandIn, readStandIn, shareTargets } from '@/services/sharing/localTargets';
import { press } from './support/athlete';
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
  type,
} from './support/training';

const SHARE_BOTH = { profile: { shareHealthDefault: true, shareActivityDefault: true } };
const AMRAP = {
  format: 'amrap',
  timeCapSec: 600,
  items: [
    { exerciseId: 'kb_swing', reps: 15, loadKg: 16 },
    { exerciseId: 'run', distanceM: 200 },
  ],
};

const health = jest.spyOn(shareTargets.health, 'publish');
const healthAsked = jest.spyOn(shareTargets.health, 'isAllowed');
const activity = jest.spyOn(shareTargets.activity, 'publish');
beforeEach(() => [health, healthAsked, activity].forEach((spy) => spy.mockClear()));

const toggle = (name: string) => screen.getByRole('switch', { name });

async function finishThreeRuns(
  options?: Parameters<typeof startWorkout>[1],
  beforeTheEnd?: () => unknown,
) {
  const app = await startWorkout(undefined, options);
  await beforeTheEnd?.();
  await lapAfter(300, 310, 320);
  await passTime();
  return app;
}

it('acceptance 8: with health sharing off, the health store is not called and shareStatus is none', async () => {
  const app = await finishThreeRuns();
  expect(toggle('Share to health store')).not.toBeChecked();
  await saveWorkout();

  expect(app.stored('workoutLog')).toMatchObject([
    { sharedHealth: false, shareStatus: 'none', activeSec: 930, totalDistanceM: 3000 },
  ]);
  expect(health).not.toHaveBeenCalled();
  expect(healthAsked).not.toHaveBeenCalled();
  expect((await readStandIn('health')).received).toEqual([]);
});

it('makes one log and one share a target from a double tap on Save and a lost reply', async () => {
  const app = await finishThreeRuns(SHARE_BOTH);
  app.api.network = 'losing_replies';
  const save = screen.getByRole('button', { name: 'Save workout' });
  fireEvent.press(save);
  fireEvent.press(save);
  await passTime(5000);
  await app.setOnline(true);
  await app.relaunch('/');
  await passTime(2 * MINUTE_MS);

  expect(app.stored('workoutLog')).toMatchObject([{ shareStatus: 'done' }]);
  expect([health.mock.calls.length, activity.mock.calls.length]).toEqual([1, 1]);
  expect(screen.queryByRole('button', { name: /^Back to workout/ })).toBeNull();
});

it('retries only the target that failed, also after a restart', async () => {
  const app = await finishThreeRuns(SHARE_BOTH, () =>
    changeStandIn('activity', () => ({ failing: true })),
  );
  await saveWorkout();
  expect(app.stored('workoutLog')).toMatchObject([
    { shareStatus: 'failed', shareStatusByTarget: { health: 'done', activity: 'failed' } },
  ]);

  await app.relaunch('/');
  await changeStandIn('activity', () => ({ failing: false }));
  await passTime(MINUTE_MS + 2000);
  expect(app.stored('workoutLog')).toMatchObject([{ shareStatus: 'done' }]);
  expect(health).toHaveBeenCalledTimes(1);
  expect((await readStandIn('activity')).received).toHaveLength(1);
});

it('turns the toggle off when health access is denied, with a hint that leads to Settings', async () => {
  const app = await finishThreeRuns({ profile: { shareHealthDefault: true } }, () =>
    changeStandIn('health', () => ({ allowed: false })),
  );
  expect(toggle('Share to health store')).not.toBeChecked();
  await press('Open Settings');
  expect(toggle('Allow health store access')).not.toBeChecked();
  await press('Back');
  await saveWorkout();
  expect(app.stored('workoutLog')).toMatchObject([{ sharedHealth: false, shareStatus: 'none' }]);
  expect(health).not.toHaveBeenCalled();
});

it('tells of a refused write, keeps the workout on screen, and saves it once the store recovers', async () => {
  const app = await finishThreeRuns();
  const write = jest.mocked(AsyncStorage.multiSet);
  const working = write.getMockImplementation();
  write.mockImplementation(() => Promise.reject(new Error('disk full')));
  await type('Notes', 'Windy');
  await saveWorkout();
  write.mockImplementation(working);

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved.*storage is full/);
  expect(screen.getByText('5:10')).toBeOnTheScreen();
  expect(app.stored('workoutLog')).toEqual([]);
  await saveWorkout();
  expect(app.stored('workoutLog')).toMatchObject([{ notes: 'Windy', splits: { length: 3 } }]);
});

it('keeps the unsaved form over a restart, and saves the score, load and duration as corrected', async () => {
  const notes = '<b>"Hot"</b> 🥵\nlegs gone';
  const app = await startWorkout([AMRAP]);
  await lockFor(11 * MINUTE_MS);
  await passTime();
  await type('Rounds', '4');
  await type('Extra reps', '10');
  fireEvent.press(screen.getAllByRole('button', { name: /^Kettlebell swing.*Change$/ })[0]);
  await passTime();
  await type('Load (kg)', ' 22,5 ');
  await press('Done');
  await type('Duration', '12.30');
  await type('Notes', notes);
  fireEvent.press(screen.getByRole('radio', { name: 'RPE 8' }));
  fireEvent.press(toggle('Share to activity service'));
  await passTime();
  await app.relaunch('/finish');
  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('4');
  await saveWorkout();

  const [log] = app.stored('workoutLog');
  expect(log).toMatchObject({
    notes,
    rpe: 8,
    activeSec: 750,
    totalDistanceM: 800,
    sharedActivity: true,
    scores: [{ rounds: 4, reps: 10 }],
  });
  expect(log.splits[0]).toMatchObject({
    exerciseId: 'kb_swing',
    category: 'kettlebell',
    reps: 15,
    loadKg: 22.5,
  });
});

it('refuses a duration that is no time, beside its field', async () => {
  const app = await finishThreeRuns();
  await type('Duration', '12:99');
  await saveWorkout();
  expect(screen.getByText(/^Enter a time/)).toBeOnTheScreen();
  expect(app.stored('workoutLog')).toEqual([]);
});

it('asks whether a run without its last Lap was finished, before it saves', async () => {
  const app = await startWorkout([
    { format: 'for_time', items: [{ exerciseId: 'run', distanceM: 8000 }] },
  ]);
  await lockFor(45 * MINUTE_MS);
  await endWorkout();
  await saveWorkout();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Say whether you finished/);
  await choose('I finished it');
  await saveWorkout();
  expect(app.stored('workoutLog')).toMatchObject([
    { totalDistanceM: 8000, scores: [{ timeSec: 2700 }] },
  ]);
});

it('offers no Save after Start and End alone', async () => {
  const app = await startWorkout();
  await endWorkout();
  expect(screen.queryByRole('button', { name: 'Save workout' })).toBeNull();
  await press('Close without saving');
  await app.relaunch('/player');
  expect(screen.getByText('No workout in progress')).toBeOnTheScreen();
});

it('leads from a workout that recorded nothing to logging it without the timer', async () => {
  const app = await startWorkout();
  await endWorkout();
  await press('Log it without the timer');
  await press('Save as planned');
  await passTime(2000);
  expect(app.stored('workoutLog')).toMatchObject([{ workoutId: 'workout', totalDistanceM: 3000 }]);
});

it('names the target that failed, sends a correction again, and withdraws a deleted log', async () => {
  await finishThreeRuns(SHARE_BOTH, () => changeStandIn('activity', () => ({ failing: true })));
  await press('Save workout');
  await press('View');
  const facts = screen.getAllByText(/^(Health store|Activity service|Recorded by.*|Failed, .*)$/);
  expect(facts.map(({ props }) => props.children)).toEqual([
    'Health store',
    'Recorded by the stand-in',
    'Activity service',
    'Failed, will retry',
  ]);
  await press('Edit log');
  await type('Duration', '20');
  await press('Save changes');
  expect((await readStandIn('health')).received).toMatchObject([{ activeSec: 1200 }]);
  await press('Delete log');
  await press('Delete');
  expect((await readStandIn('health')).received).toEqual([]);
});

it('logs a draft under its own name, and charts it as a repeat when it is done twice unsaved', async () => {
  const app = await renderApp({ path: '/generate' });
  await choose('Race');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wall balls' }));
  await press(/^Generate/);
  for (const runSec of [300, 280]) {
    await press(/^Start/);
    await tap('Skip warm-up');
    await lapAfter(5, runSec);
    await endWorkout();
    await saveWorkout();
    await app.relaunch('/generate');
    await press(/^Back to your draft/);
  }
  const [first, second] = app.stored('workoutLog');
  expect([app.stored('workout'), second.workoutId]).toEqual([[], first.workoutId]);

  await app.relaunch('/history');
  expect(screen.getAllByText(first.title)).toHaveLength(2);
  await app.relaunch('/progress');
  await passTime();
  expect(screen.getByText(/^4:40, 0:20 faster than/)).toBeOnTheScreen();
});

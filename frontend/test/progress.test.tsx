import { fireEvent, screen } from 'expo-router/testing-library';
import { press } from './support/athlete';
import { aWorkout, logChange } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import { lapAfter, saveWorkout, startWorkout, type } from './support/training';

const WORKOUT = { type: 'workout', record: aWorkout() };
const logOn = (day, fields = {}) =>
  logChange({ id: day, localDate: day, startedAt: `${day}T07:00:00.000Z`, ...fields });

async function openProgress() {
  fireEvent.press(screen.getByRole('tab', { name: 'Progress' }));
  await passTime();
}

it('acceptance 1: with no logs, Progress shows its empty state', async () => {
  await renderApp({ path: '/progress' });
  expect(screen.getByText('No workouts logged yet')).toBeOnTheScreen();
});

it('acceptance 6: three lapped kilometres are charted on Progress', async () => {
  await startWorkout();
  await lapAfter(300, 310, 320);
  await passTime();
  await saveWorkout();
  await openProgress();
  expect(
    screen.getByLabelText('Split chart, Run · 1 km. 11 Jan: 5:00, 5:10, 5:20.'),
  ).toBeOnTheScreen();
});

it('a Sunday and a Monday make a streak of 2, which outlasts the next Sunday midnight', async () => {
  const records = [WORKOUT, logOn('2027-01-03'), logOn('2027-01-04')];
  await renderApp({ path: '/progress', now: '2027-01-10T23:59:30', records });
  expect(screen.getByLabelText('Streak: 2 weeks. This week: trained on Monday.')).toBeOnTheScreen();
  await passTime(60_000);
  expect(
    screen.getByLabelText('Streak: 2 weeks. This week: nothing logged yet.'),
  ).toBeOnTheScreen();
});

it('two logs of a deleted workout stay, with their volume', async () => {
  const gone = { type: 'workout', record: aWorkout({ deleted: true }) };
  await renderApp({
    path: '/progress',
    now: '2027-01-06T09:00:00',
    records: [gone, logOn('2027-01-04'), logOn('2027-01-05')],
  });
  expect(screen.getAllByRole('button', { name: /^\(deleted workout\)/ })).toHaveLength(2);
  expect(screen.getByLabelText('Running, 30 min')).toBeOnTheScreen();
});

it('a log is edited, asking about a duration that its splits outlast, and then deleted', async () => {
  const app = await renderApp({
    path: '/history',
    now: '2027-01-06T09:00:00',
    records: [WORKOUT, logOn('2027-01-04')],
  });
  await press(/^Three kilometres/);
  await press('Edit log');
  await type('Duration', '10:40');
  await press('Save changes');
  expect(screen.getByText(/more than the duration of 10:40/)).toBeOnTheScreen();
  await press('Correct it');
  await type('Duration', '20');
  await type('Notes', '<b>Windy</b>');
  await press('Save changes');
  expect(screen.getByText('<b>Windy</b>')).toBeOnTheScreen();
  expect(app.stored('workoutLog')).toMatchObject([
    { activeSec: 1200, splits: Array(3).fill({ elapsedSec: 300 }) },
  ]);

  await press('Delete log');
  await press('Delete');
  expect(screen.getByText('No workouts logged yet')).toBeOnTheScreen();
  expect(app.stored('workoutLog')).toEqual([]);
});

it('with miles chosen, a log’s distance is shown and typed in miles', async () => {
  const app = await renderApp({
    path: '/log-edit?id=log',
    profile: { units: 'imperial' },
    records: [logChange()],
  });
  expect(screen.getByLabelText('Distance (mi)')).toHaveDisplayValue('1.86');
  await type('Distance (mi)', '3,1');
  await press('Save changes');
  await passTime(2000);
  expect(app.stored('workoutLog')[0].totalDistanceM).toBe(4989);
});

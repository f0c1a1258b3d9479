import { planChanges } from '@hyrox/domain/plan/changes';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { smallPlan } from '../../domain/test/support/smallPlan';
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

it('a log is edited, asking before its splits are cut, and then deleted', async () => {
  const app = await renderApp({
    path: '/history',
    now: '2027-01-06T09:00:00',
    records: [WORKOUT, logOn('2027-01-04')],
  });
  await press(/^Three kilometres/);
  await press('Edit log');
  await type('Active time', '1:05');
  await press('Save changes');
  expect(screen.getByText(/add up to more than 1:05/)).toBeOnTheScreen();
  await press('Cancel');
  await type('Active time', '20');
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

it('a faster 5 km offers new paces, and accepting them changes the sessions to come', async () => {
  const fiveKm = aWorkout({
    blocks: [
      { order: 0, format: 'for_time', rounds: 1, items: [{ exerciseId: 'run', distanceM: 5000 }] },
    ],
  });
  const records = [{ type: 'workout', record: fiveKm }, ...planChanges(undefined, smallPlan())];
  const app = await startWorkout(undefined, {
    now: '2027-03-02T09:00:00',
    profile: { fiveKmSec: 1800 },
    records,
  });
  await lapAfter(1500);
  await passTime();
  await saveWorkout();
  expect(screen.getByText('You ran 5 km in 25:00.')).toBeOnTheScreen();
  expect(app.stored('profile')).toMatchObject([{ fiveKmSec: 1800 }]);

  await press('Use new paces');
  await passTime(2000);
  expect(screen.queryByText('New paces for you')).toBeNull();
  expect(app.stored('profile')).toMatchObject([{ fiveKmSec: 1500 }]);
  const longRun = app.stored('workout').find(({ id }) => id === 'workout-sat1');
  const [item] = longRun.blocks.find(({ role }) => role === 'main').items;
  // The easy range of a 25:00 runner is 6:05 to 6:52.
  expect(Math.abs(item.paceSecPerKm - 388)).toBeLessThanOrEqual(2);
});

it('a race result is logged once, finishes the plan and keeps its splits', async () => {
  const plan = smallPlan();
  plan.sessions = plan.sessions.map((one) =>
    one.id === 'race' ? one : { ...one, status: 'done' },
  );
  const app = await renderApp({
    path: '/race-result?sessionId=race',
    now: '2027-04-03T18:00:00',
    records: planChanges(undefined, plan),
  });
  await press('Save result');
  expect(screen.getByText(/Enter a finish time/)).toBeOnTheScreen();
  await type('Finish time', '1.27.30');
  await press(/^Splits/);
  for (let index = 0; index < 16; index++)
    fireEvent.changeText(screen.getAllByPlaceholderText('m:ss')[index], '5,00');
  const save = screen.getByRole('button', { name: 'Save result' });
  fireEvent.press(save);
  fireEvent.press(save);
  await passTime(3000);

  expect(screen).toHavePathname('/wrap-up');
  expect(app.stored('workoutLog')).toMatchObject([
    { kind: 'race', activeSec: 5250, sessionId: 'race' },
  ]);
  expect(app.stored('planEnrollment')).toMatchObject([{ status: 'completed' }]);
  expect(app.stored('profile')).toMatchObject([{ lastRaceSplitsSec: Array(16).fill(300) }]);
});

it('a result can be entered after the plan has closed, and corrected as hours and minutes', async () => {
  const { enrollment, sessions, workouts } = smallPlan();
  const closed = {
    enrollment: { ...enrollment, status: 'completed', completedAt: '2027-04-03T18:00:00.000Z' },
    sessions: sessions.map((one) => ({ ...one, status: one.id === 'race' ? 'skipped' : 'done' })),
    workouts,
  };
  const app = await renderApp({
    path: '/wrap-up',
    now: '2027-04-05T09:00:00',
    profile: { goalSec: 5100 },
    records: planChanges(undefined, closed),
  });
  await press('Enter your result');
  await type('Finish time', '1:23');
  await press('Save result');
  await passTime(3000);
  expect(screen.getByText('1:23:00')).toBeOnTheScreen();
  expect(app.stored('profile')[0].goalSec).toBeUndefined();
  const [{ id }] = app.stored('workoutLog');
  expect(app.stored('planSession')).toContainEqual(
    expect.objectContaining({ id: 'race', status: 'done', logId: id }),
  );

  act(() => router.push(`/log-edit?id=${id}`));
  await passTime();
  await type('Finish time', '1:32');
  await press('Save changes');
  await passTime(3000);
  expect(screen.getByText('1:32:00')).toBeOnTheScreen();
  expect(app.stored('profile')).toMatchObject([{ goalSec: 5100 }]);
});

it('readiness shows what was rehearsed, and a goal names two stations to work on', async () => {
  const app = await renderApp({
    path: '/readiness',
    now: '2027-01-06T09:00:00',
    records: [WORKOUT, logOn('2027-01-04')],
  });
  expect(screen.getByText('Best: 3 km on 4 Jan (37% of the distance).')).toBeOnTheScreen();
  await press(/^Goal time/);
  await type('Goal finish time', '1:30');
  await press('Save goal');
  expect(screen.getByText(/Most time to gain: .+ and .+\./)).toBeOnTheScreen();
  expect(app.stored('profile')).toMatchObject([{ goalSec: 5400 }]);
});

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { saveRecords, useRecords } from '@/store/records';
import { planRecords } from '../../domain/test/support/livedPlan';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { press } from './support/athlete';
import { aWorkout, SEEDED_AT } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import { lapAfter, saveWorkout, tap, type } from './support/training';

const SWINGS = { exerciseId: 'kb_swing', reps: 15, loadKg: 24 };

function openEditor(blocks: object[], profile = {}) {
  const record = aWorkout({
    blocks: blocks.map((block, order) => ({ order, format: 'straight', rounds: 3, ...block })),
  });
  return renderApp({
    path: '/edit?workoutId=workout',
    profile,
    records: [{ type: 'workout', record }],
  });
}

async function save() {
  await press('Save');
  await passTime(2000);
}

it('acceptance 3: an EMOM block with 70 s of work is not saved, and 60 s is', async () => {
  const app = await renderApp({ path: '/edit' });
  fireEvent.press(screen.getByRole('radio', { name: 'EMOM' }));
  await tap('Add exercise');
  await type('Search exercises', 'kb swings');
  await tap('Kettlebell swing, Kettlebell');
  await tap('Done');
  await type('Work (s)', '70');
  await save();

  expect(screen.getByText('EMOM work must be 60 s or less per minute.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work (s)')).toHaveDisplayValue('70');
  expect(app.stored('workout')).toEqual([]);

  await type('Work (s)', '60');
  expect(screen.getByText('3 min')).toBeOnTheScreen();
  await save();
  expect(app.stored('workout')).toMatchObject([
    { source: 'custom', estDurationMin: 3, blocks: [{ format: 'emom', workSec: 60 }] },
  ]);
});

it('reads a load and a distance as people type them', async () => {
  const app = await openEditor([
    { items: [{ exerciseId: 'farmers_carry', distanceM: 200, loadKg: 24 }] },
  ]);
  await tap(/^Edit Farmers carry/);
  await type('Load (kg)', ' 22,5 ');
  await type('Distance (m)', '1.000');
  await tap('Done');
  await save();
  expect(app.stored('workout')[0].blocks[0].items).toEqual([
    { exerciseId: 'farmers_carry', distanceM: 1000, loadKg: 22.5 },
  ]);
});

it('refuses 662 lb in pounds, takes 661, and leaves an untouched load exact', async () => {
  const app = await openEditor(
    [{ items: [{ exerciseId: 'deadlift', reps: 1, loadKg: 100 }, SWINGS] }],
    { units: 'km_lb' },
  );
  await tap(/^Edit Deadlift/);
  await type('Load (lb)', '662');
  expect(screen.getByText('Load must be from 0 to 661 lb.')).toBeOnTheScreen();
  await type('Load (lb)', '661');
  await tap('Done');
  await tap(/^Edit Kettlebell swing/);
  await type('Reps', '20');
  await tap('Done');
  await save();
  expect(app.stored('workout')[0].blocks[0].items).toMatchObject([
    { loadKg: expect.closeTo(299.825, 2) },
    { reps: 20, loadKg: 24 },
  ]);
});

it('keeps a load typed with its unit, and text that it cannot read, when the sheet is opened again', async () => {
  await openEditor([{ items: [SWINGS] }]);
  await tap(/^Edit Kettlebell swing/);
  await type('Load (kg)', '16 kg');
  await type('Reps', 'lots');
  await tap('Done');
  await tap(/^Edit Kettlebell swing/);
  expect(screen.getByLabelText('Load (kg)')).toHaveDisplayValue('16');
  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('lots');
});

it('shows an interval’s item with the time that is played', async () => {
  const app = await openEditor([
    { format: 'interval', workSec: 40, items: [{ exerciseId: 'plank', durationSec: 20 }] },
  ]);
  await tap('Edit Plank, 40 s');
  expect(screen.queryByLabelText('Time (s)')).toBeNull();
  await app.relaunch('/workout/workout');
  expect(screen.getByRole('button', { name: 'Plank, 40 s' })).toBeOnTheScreen();
});

it('takes the athlete’s own exercise by name, and offers it again', async () => {
  const app = await openEditor([{ items: [SWINGS] }]);
  await tap('Add exercise');
  await type('Search exercises', 'Tyre flip');
  await tap('Count reps');
  await type('Load (kg)', '80');
  await tap('Done');
  await save();
  expect(app.stored('profile')[0].ownExercises).toMatchObject([
    { name: 'Tyre flip', measure: 'reps' },
  ]);
  await app.relaunch('/edit?workoutId=workout');
  expect(screen.getByRole('button', { name: 'Edit Tyre flip, 10 reps · 80 kg' })).toBeOnTheScreen();
  await tap('Add exercise');
  await type('Search exercises', 'tyre');
  expect(screen.getByRole('button', { name: /^Tyre flip,/ })).toBeOnTheScreen();
});

it('adds, moves and removes blocks, and will not save an empty one', async () => {
  const app = await openEditor([
    { title: 'First', items: [SWINGS] },
    { title: 'Second', items: [SWINGS] },
  ]);
  await tap('Move block 2 up');
  await tap('Add block');
  await save();
  expect(screen.getByText('Add at least one exercise.')).toBeOnTheScreen();
  expect(screen.getByText('Not saved. Check block 3.')).toBeOnTheScreen();

  await tap('Remove block 3');
  await save();
  expect(app.stored('workout')[0].blocks).toMatchObject([
    { order: 0, title: 'Second' },
    { order: 1, title: 'First' },
  ]);
});

it('drops a dragged block past the neighbours whose middle it has crossed', async () => {
  const app = await openEditor(['A', 'B', 'C'].map((title) => ({ title, items: [SWINGS] })));
  for (const row of screen.getAllByText(/^Block \d$/))
    fireEvent(row, 'layout', { nativeEvent: { layout: { height: 100 } } });
  act(() =>
    fireGestureHandler(getByGestureTestId('drag-2'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: -10 },
      { state: State.END, translationY: -120 },
    ]),
  );
  await save();
  expect(app.stored('workout')[0].blocks.map(({ title }) => title)).toEqual(['A', 'C', 'B']);
});

it('asks before leaving with changes, and keeps them on request', async () => {
  const app = await openEditor([{ items: [SWINGS] }]);
  await app.relaunch('/workout/workout');
  await press(/^Edit/);
  await type('Rounds', '5');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('5');

  await press('Back');
  await press('Discard');
  expect(screen).toHavePathname('/workout/workout');
  expect(app.stored('workout')[0].blocks[0].rounds).toBe(3);
});

describe('changes that the app is killed on', () => {
  const PATH = '/edit?workoutId=workout';
  const BACK = /Your unsaved changes are back/;

  it('come back for that workout alone, and are forgotten once saved', async () => {
    const app = await openEditor([{ items: [SWINGS] }]);
    await type('Name', 'Half done');
    await type('Rounds', '5');
    await type('Rest (s)', 'lots');
    await app.relaunch('/edit');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My workout');

    await app.relaunch(PATH);
    expect(screen.getByText(BACK)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rest (s)')).toHaveDisplayValue('lots');
    await save();
    expect(screen.getByText('Not saved. Check block 1.')).toBeOnTheScreen();
    await type('Rest (s)', '');
    await save();
    expect(app.stored('workout')).toMatchObject([{ title: 'Half done', blocks: [{ rounds: 5 }] }]);
    await app.relaunch(PATH);
    expect(screen.queryByText(BACK)).toBeNull();
  });

  it('do not erase a newer edit from another device without a question', async () => {
    const app = await openEditor([{ items: [SWINGS] }]);
    await type('Rounds', '5');
    await app.relaunch('/workouts');
    const newer = { ...useRecords.getState().workout.workout, title: 'Newer' };
    await act(() => saveRecords([{ type: 'workout', record: newer }]));
    await app.relaunch(PATH);
    await press('Save');
    await press('Save mine as a copy');
    await passTime(2000);
    const kept = app.stored('workout').map(({ title, blocks }) => [title, blocks[0].rounds]);
    expect(kept.sort()).toEqual([
      ['Newer', 3],
      ['Three kilometres (copy)', 5],
    ]);
  });

  it('stay away once discarded', async () => {
    const app = await openEditor([{ items: [SWINGS] }]);
    await type('Rounds', '5');
    await app.relaunch('/workout/workout');
    await press(/^Edit/);
    expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('5');
    await press('Back');
    await press('Discard');
    await app.relaunch(PATH);
    expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('3');
  });
});

describe('a plan session', () => {
  const records = planRecords(smallPlan()).map((change) => ({
    ...change,
    record: { ...change.record, updatedAt: SEEDED_AT },
  }));
  const openToday = () => renderApp({ now: '2027-03-01T09:00:00', records });
  const byId = (stored, id) => stored.find((record) => record.id === id);

  it('is edited as a copy, which is then what is played and logged', async () => {
    const app = await openToday();
    await press('Edit');
    await type('Rounds', '2');
    await save();
    await tap('Start');
    await lapAfter(1500, 1600);
    await passTime();
    await saveWorkout();

    const [log] = app.stored('workoutLog');
    const session = byId(app.stored('planSession'), 'mon1');
    expect(session).toMatchObject({
      workoutId: log.workoutId,
      plannedWorkoutId: 'workout-mon1',
    });
    expect(log).toMatchObject({ sessionId: 'mon1', totalDistanceM: 10_000 });
    expect(byId(app.stored('workout'), 'workout-mon1').blocks[0].rounds).toBe(1);
  });

  it('stays the plan’s own when it is saved unchanged', async () => {
    const app = await openToday();
    await press('Edit');
    await save();
    expect(byId(app.stored('planSession'), 'mon1').workoutId).toBe('workout-mon1');
  });
});

it('puts a generated draft’s edit back in the draft, and saves no workout', async () => {
  const app = await renderApp({ path: '/generate' });
  await press(/^Generate/);
  await app.relaunch('/edit?draft=1');
  await type('Name', 'Garage <b>grind</b> 💪');
  await save();
  await app.relaunch('/edit?draft=1');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage <b>grind</b> 💪');
  expect(app.stored('workout')).toEqual([]);
});

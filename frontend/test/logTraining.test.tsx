import { screen } from 'expo-router/testing-library';
import { planRecords } from '../../domain/test/support/livedPlan';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { press } from './support/athlete';
import { pickDay } from './support/phoneControls';
import { passTime, renderApp } from './support/renderApp';
import { choose, lapAfter, lockFor, saveWorkout, tap, type } from './support/training';

const ON_PLAN = { now: '2027-03-02T18:00:00', records: planRecords(smallPlan()) };

async function save(label = 'Save') {
  await press(label);
  await passTime(2000);
}

it('logs yesterday’s session as planned in one tap, and Progress counts it as an estimate', async () => {
  const app = await renderApp({ ...ON_PLAN, path: '/log-training?sessionId=mon1' });
  await save('Save as planned');
  expect(app.stored('workoutLog')).toMatchObject([
    { sessionId: 'mon1', localDate: '2027-03-01', asPlanned: true },
  ]);
  await app.relaunch('/progress');
  expect(screen.getByText(/1 ticked session is counted at the plan’s estimate/)).toBeOnTheScreen();
  await app.relaunch('/log-training?sessionId=mon1');
  expect(screen).toHavePathname('/log-edit');
});

it('takes a session’s real time afterwards', async () => {
  const app = await renderApp({ ...ON_PLAN, path: '/log-training?sessionId=mon1' });
  await type('Your time', '24:10');
  await save();
  const [log] = app.stored('workoutLog');
  expect(log).toMatchObject({ scores: [{ timeSec: 1450 }], splits: [{ elapsedSec: 1450 }] });
  expect([log.asPlanned, log.splits[0].byClock]).toEqual([undefined, undefined]);
});

it('logs a class on a past day from the phone’s own picker, with what it worked', async () => {
  const app = await renderApp({ now: ON_PLAN.now, path: '/log-training' });
  await choose('Class');
  await choose('Legs');
  await save();
  expect(screen.getByText(/^Enter a time/)).toBeOnTheScreen();
  await type('Duration', '50');
  pickDay(/^Day/, '2027-02-25');
  await save();
  expect(app.stored('workoutLog')).toMatchObject([
    { title: 'Class', localDate: '2027-02-25', activeSec: 3000, legDay: true },
  ]);
});

it('a simulation shows the gap at each Lap, keeps its targets and leads to its debrief', async () => {
  const plan = smallPlan();
  const items = [300, 300].map((targetSec) => ({ exerciseId: 'run', distanceM: 1000, targetSec }));
  Object.assign(plan.sessions[0], { kind: 'simulation', raceShare: 0.25, spec: undefined });
  plan.workouts['workout-mon1'].blocks[0].items = items;
  const app = await renderApp({ now: '2027-03-01T09:00:00', records: planRecords(plan) });
  await tap(/^Start/);
  await lockFor(5000);
  await lapAfter(288);
  expect(screen.getByText('−0:12')).toBeOnTheScreen();
  await lapAfter(310);
  await passTime();
  await saveWorkout();
  const [log] = app.stored('workoutLog');
  expect(log).toMatchObject({
    sessionId: 'mon1',
    division: { raceCategory: 'open' },
    targets: { length: 16 },
  });
  expect(screen).toHavePathname(`/debrief/${log.id}`);
});

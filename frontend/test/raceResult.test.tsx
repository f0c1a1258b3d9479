import { fireEvent, screen } from 'expo-router/testing-library';
import { planRecords } from '../../domain/test/support/livedPlan';
import { smallPlan } from '../../domain/test/support/smallPlan';
import { press } from './support/athlete';
import { passTime, renderApp } from './support/renderApp';

const NOW = '2027-04-04T10:00:00';
const results = (app) =>
  app.stored('workoutLog').filter(({ kind, asPlanned }) => kind === 'race' && !asPlanned);

it('a race that was only ticked takes a real result', async () => {
  const plan = smallPlan();
  plan.sessions = plan.sessions.map((session) => ({ ...session, status: 'done' }));
  const app = await renderApp({
    path: '/race-result?sessionId=race',
    now: NOW,
    records: planRecords(plan),
  });
  await press('Save result');
  expect(screen.getAllByText(/Enter a finish time/)).not.toEqual([]);
  fireEvent.changeText(screen.getByLabelText('Finish time'), '1.27.30');
  await press('Save result');
  await passTime(3000);
  expect(screen).toHavePathname('/wrap-up');
  expect(results(app)).toMatchObject([{ sessionId: 'race', activeSec: 5250 }]);
});

it('a published result closes the plan’s race, and counts once however often it is taken', async () => {
  const path = '/race-result?name=Leeds&day=2027-04-03&category=open&finishSec=5250';
  const app = await renderApp({ path, now: NOW, records: planRecords(smallPlan()) });
  await press('Save result');
  await app.relaunch(path);
  await press('Save result');
  await passTime(3000);
  expect(results(app)).toMatchObject([{ sessionId: 'race', title: 'Leeds' }]);
});

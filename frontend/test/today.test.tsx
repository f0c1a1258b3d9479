import { planChanges } from '@hyrox/domain/plan/changes';
import { refitPlan, withSession } from '@hyrox/domain/plan/personalise';
import { sessionOf } from '@hyrox/domain/plan/sessionStatus';
import { fireEvent, screen } from 'expo-router/testing-library';
import { deviceStore } from '@/services/storage/deviceStore';
import { FULL_SIMULATION, specOf } from '../../domain/test/support/fitting';
import { smallPlan, trained, withTimeOff } from '../../domain/test/support/smallPlan';
import { press } from './support/athlete';
import { aProfile, logChange, SEEDED_AT } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import { endWorkout, lockFor, saveWorkout, tap } from './support/training';

const HOME = {
  id: 'home',
  name: 'Home',
  equipment: ['kettlebell'],
  weightsKg: { kettlebell: [12] },
};
const GYM = { id: 'gym', name: 'Gym', equipment: aProfile().equipment, weightsKg: {} };
const PROFILE = { kits: [GYM, HOME] };

const sleds = (rounds, raceLoadShare) =>
  specOf(
    [
      {
        title: 'Push',
        format: 'straight',
        rounds,
        restSec: 120,
        items: [{ exerciseId: 'sled_push', distanceM: 25, raceLoadShare }],
      },
    ],
    { family: 'sled', title: 'Sleds', purpose: 'Legs for the sled.', kind: 'sled' },
  );

/** The small plan, with real sled sessions on its Wednesdays and a real race on Saturday 3 April. */
function aPlan() {
  const specs = {
    wed1: sleds(8, 0.6),
    wed3: sleds(10, 0.8),
    race: { ...FULL_SIMULATION, kind: 'race' },
  };
  const plan = Object.entries(specs).reduce(
    (each, [id, spec]) => withSession(each, { ...sessionOf(each, id), spec }),
    smallPlan(),
  );
  return refitPlan(plan, aProfile(PROFILE), '2027-03-01');
}

function openOn(day, plan = aPlan(), { records = [], ...options } = {}) {
  const seeded = planChanges(undefined, plan).map((change) => ({
    ...change,
    record: { ...change.record, updatedAt: SEEDED_AT },
  }));
  return renderApp({
    now: `${day}T09:00:00`,
    profile: PROFILE,
    records: [...seeded, ...records],
    ...options,
  });
}

async function toggle(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await passTime();
}

const shows = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
const offers = (...names) =>
  names.forEach((name) => expect(screen.getByRole('button', { name })).toBeOnTheScreen());

describe('Today', () => {
  it('without a plan links to Plans, Generate and Settings', async () => {
    await renderApp();
    shows('No plan yet');
    offers('Generate a workout', 'Settings');
    await press('Browse plans');
    expect(screen).toHavePathname('/plans');
  });

  it('without a plan counts down to the race that the athlete named', async () => {
    const targetRace = { date: '2027-04-24', raceCategory: 'open' };
    await renderApp({ now: '2027-03-03T09:00:00', profile: { targetRace } });
    shows(/^Your race is 52 days away/);
  });

  it('says ahead that the next session is longer than usual', async () => {
    const profile = { ...PROFILE, defaultDurationMin: 20 };
    await openOn('2027-03-05', trained(aPlan(), { mon1: null, wed1: null }).plan, { profile });
    shows(/^Tomorrow · \d+ min, longer than usual$/);
  });

  it('on a training day has the session, last time and what steps up', async () => {
    const { plan } = trained(aPlan(), { wed1: {} });
    const log = logChange({
      id: 'log-wed1',
      sessionId: 'wed1',
      localDate: '2027-03-03',
      activeSec: 2100,
      rpe: 7,
    });
    await openOn('2027-03-17', plan, { records: [log] });
    shows(
      'Week 3 · Day 2',
      '17 days to race',
      'Legs for the sled.',
      /Sled 80.kg/,
      '10 sets · 2 min rest',
    );
    shows('35 min · effort 7/10', '10 sets, up from 8', 'Sled push at 80 kg, up from 60 kg');
    offers('Start', 'Edit', 'Skip');
    await press(/^Sled push, 25 m, 80 kg \(78% of race load\)/);
    shows(/^Sled push: 50 m at 102 kg/, 'Easier', 'Harder');
  });

  it.each([
    ['before the plan starts', '2027-02-26', {}, ['Starts in 3 days', 'Next']],
    ['on a rest day', '2027-03-02', { mon1: null }, ['Rest day', /^Tomorrow · \d+ min$/]],
    ['after a missed session', '2027-03-04', { mon1: null }, ['Missed', /planned for Wed 3 Mar/]],
    ['in race week', '2027-04-02', {}, ['Race week', '1 day to race', /^Race tomorrow/]],
    ['after the race', '2027-04-05', {}, ['How did it go?']],
  ])('says what to do %s', async (_name, day, done, texts) => {
    await openOn(day, trained(aPlan(), done).plan);
    shows(...texts);
  });

  it('in time off says until when, and asks for nothing', async () => {
    await openOn('2027-03-03', withTimeOff(aPlan(), '2027-03-01', '2027-03-09'));
    shows('Time off', 'Until Tue 9 Mar');
    expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
  });

  it('on race day has a warm-up, the loads, the pace plan and result entry', async () => {
    await openOn('2027-04-03', aPlan(), { profile: { ...PROFILE, goalSec: 5400 } });
    shows('Race day', '102 kg', '2 × 16 kg', 'at 1:30:00');
    offers('Start the warm-up');
    await press('Enter your result');
    expect(screen).toHavePathname('/race-result');
  });

  it('follows a session from started to done, and moves on at midnight', async () => {
    const app = await openOn('2027-03-03');
    await tap('Start');
    await lockFor(20 * 60_000);
    await app.relaunch('/');
    shows('The clock is running.');
    expect(screen.getAllByText('In progress')).toHaveLength(1);
    await press('Back to workout');
    await endWorkout();
    await saveWorkout();
    shows('Done');
    await lockFor(24 * 60 * 60_000);
    shows('Thu 4 Mar', '30 days to race');
  });

  it('skips a session, and puts it back', async () => {
    await openOn('2027-03-03');
    await press('Skip');
    shows('Skipped');
    await press('Put it back');
    offers('Start');
  });
});

describe('one-tap changes', () => {
  it('fit the session to another place, a time and an easier day, and survive a restart', async () => {
    const app = await openOn('2027-03-03');
    await toggle('Make it easier');
    shows(/^50 kg \(49% of race load\) · effort 6\/10$/);
    await toggle('Home');
    await toggle('20 min');
    await app.relaunch();
    shows('In place of Sled push', /Kettlebell 12.kg/, /^(1[5-9]|20) min$/, 'Legs for the sled.');
    expect(app.stored('planSession').find(({ id }) => id === 'wed1').tweaks).toEqual({
      easier: true,
      kitId: 'home',
      maxMin: 20,
    });
  });

  it('go again, with a message, when the phone refuses the save', async () => {
    await openOn('2027-03-03');
    jest.spyOn(deviceStore, 'update').mockRejectedValueOnce(new Error('The disk is full.'));
    await toggle('Home');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.queryByText('In place of Sled push')).toBeNull();
  });

  it('are undone from the toast, or by a second tap', async () => {
    await openOn('2027-03-03');
    await press('Swap Sled push');
    shows('In place of Sled push');
    await press('Undo');
    expect(screen.queryByText('In place of Sled push')).toBeNull();
    await toggle('Home');
    await toggle('Home');
    shows(/^60 kg \(59% of race load\)/);
  });
});

describe('a session’s own screen', () => {
  it('places it in the plan, and marks it done', async () => {
    await openOn('2027-03-03', aPlan(), { path: '/session/wed3' });
    shows('Wed 17 Mar · Build phase · 17 days to race');
    await press('Mark done');
    shows('Done');
  });

  it('says so when the session has left the plan', async () => {
    await openOn('2027-03-03', aPlan(), { path: '/session/gone' });
    shows('This session is not in your plan');
  });
});

import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { shiftDay } from '@hyrox/domain/calendar/days';
import { fireEvent, screen } from 'expo-router/testing-library';
import { deviceStore } from '@/services/storage/deviceStore';
import {
  after,
  doneBefore,
  planRecords,
  playSession,
  startedPlan,
} from '../../domain/test/support/livedPlan';
import { smallPlan, trained } from '../../domain/test/support/smallPlan';
import { press } from './support/athlete';
import { FakeApi } from './support/fakeApi';
import { aProfile, aWorkout, logChange } from './support/records';
import { passTime, renderApp } from './support/renderApp';
import { lockFor } from './support/training';

const HOME = {
  id: 'home',
  name: 'Home',
  equipment: ['kettlebell'],
  weightsKg: { kettlebell: [12] },
};
const PROFILE = { kits: [FULL_GYM, HOME] };
const MONDAY = '2027-03-01';

/** Eight weeks from Monday 1 March to Saturday 24 April. */
const aPlan = (request = {}) =>
  startedPlan(
    new FakeApi().templates.find(({ id }) => id === 'open-intermediate-8w-4d'),
    {
      profile: aProfile(PROFILE),
      trainingDays: [1, 3, 5, 6],
      ...request,
    },
  );

async function openOn(day, plan = aPlan(), options = {}) {
  const now = `${day}T09:00:00`;
  const app = await renderApp({ now, profile: PROFILE, records: planRecords(plan), ...options });
  // The plan is derived after the first frame, and what is below the fold follows that.
  await passTime();
  return app;
}

async function toggle(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await passTime();
}

const shows = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

describe('without a plan', () => {
  it('counts down to the target race, which can be cleared, and links to Plans', async () => {
    const targetRace = { date: '2027-04-24', raceCategory: 'open' };
    await renderApp({ now: '2027-03-03T09:00:00', profile: { targetRace } });
    shows('No plan yet', /^Your race is 52 days away/);
    await press('Change or clear the race');
    await press('Clear the race');
    expect(screen.queryByText(/^Your race is/)).toBeNull();
    await press('Browse plans');
    expect(screen).toHavePathname('/plans');
  });

  it('names a deleted workout and a short one as Progress does', async () => {
    const records = [
      { type: 'workout', record: aWorkout({ title: 'Gone', deleted: true }) },
      logChange({ title: 'Gone', localDate: MONDAY, activeSec: 20 }),
    ];
    await renderApp({ now: `${MONDAY}T09:00:00`, records });
    await passTime();
    shows('(deleted workout)', '1 min');
  });
});

describe('with a plan', () => {
  it('skips a session and puts it back, and moves on at midnight in the background', async () => {
    await openOn(MONDAY);
    shows('Week 1 · Day 1', '54 days to race');
    await press('Skip');
    shows('Skipped');
    await press('Undo skip');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    await lockFor(24 * 60 * 60_000);
    shows('Tue 2 Mar', '53 days to race', /Mon 1 Mar/);
  });

  it('says why a lift went up and brings back the note, and the rise can be declined', async () => {
    const plan = aPlan();
    const [first, second] = plan.sessions.filter(({ kind }) => kind === 'strength');
    const lifted = (before, origin) => {
      const writes = playSession(first.id, { notes: 'Left knee' })(before, origin);
      const [{ record }] = writes.facts;
      record.splits = record.splits.map((split) => ({ ...split, repsLeft: 4 }));
      return writes;
    };
    await openOn(
      second.scheduledDate,
      doneBefore(after(doneBefore(plan, first.scheduledDate), lifted), second.scheduledDate),
    );
    shows(/^Back squat · Up .*reps left/, 'Your note: “Left knee”');
    await press('Keep last time’s');
    shows('You chose to keep last time’s targets.');
  });

  it('says what to book the day before a simulation', async () => {
    const plan = aPlan();
    const eve = shiftDay(plan.sessions.find(({ kind }) => kind === 'simulation').scheduledDate, -1);
    await openOn(eve, doneBefore(plan, eve));
    shows(/^Tomorrow is a simulation\. Book \d+ min with: .*Sled/);
  });

  it('tells of a moved event, and one tap rebuilds the plan for it', async () => {
    const api = new FakeApi();
    const [event] = api.races.events;
    event.date = '2027-04-10';
    const app = await openOn(MONDAY, aPlan({ raceEventId: event.id, raceName: 'Berlin' }), { api });
    shows('Berlin has moved to Sat 10 Apr 2027. Your plan still builds to Sat 24 Apr 2027.');
    await press('Rebuild for the new date');
    shows('40 days to race');
    expect(screen.queryByText(/has moved to/)).toBeNull();
    expect(app.stored('planEnrollment')).toMatchObject([{ raceDate: '2027-04-10' }]);
  });

  it('tells of a removed event once', async () => {
    await openOn(MONDAY, aPlan({ raceEventId: 'gone', raceName: 'Berlin' }));
    shows(/^Berlin is no longer listed/);
    await press('Keep my date');
    expect(screen.queryByText(/no longer listed/)).toBeNull();
  });

  it('keeps one-tap changes over a restart, and shows none that the phone refused to save', async () => {
    const app = await openOn(MONDAY);
    jest.spyOn(deviceStore, 'update').mockRejectedValueOnce(new Error('The disk is full.'));
    await toggle('Home');
    shows(/^Not saved/);
    expect(screen.getByRole('checkbox', { name: 'Home' })).not.toBeChecked();
    await toggle('Home');
    await toggle('20 min');
    await app.relaunch();
    await passTime();
    shows(/^(1\d|20) min$/);
    expect(app.stored('planSession')).toMatchObject([{ tweaks: { kitId: 'home', maxMin: 20 } }]);
  });

  it('turns the ticks of a first-release plan into logs, and stores its program once', async () => {
    const app = await openOn('2027-03-04', trained(smallPlan(), { mon1: null, wed1: null }).plan);
    await passTime(5000);
    expect(
      app
        .stored('workoutLog')
        .map(({ localDate, asPlanned }) => [localDate, asPlanned])
        .sort(),
    ).toEqual([
      [MONDAY, true],
      ['2027-03-03', true],
    ]);
    expect(app.stored('planEnrollment')[0].template).toBeUndefined();
    expect(app.stored('planProgram')).toMatchObject([{ id: 'plan', template: { id: 'small' } }]);
  });
});

it('a session that has left the plan says so', async () => {
  await openOn(MONDAY, aPlan(), { path: '/session/gone' });
  shows('This session is not in your plan');
});

import { changeTrainingDays } from '@hyrox/domain/plan/planActs';
import { tickSession } from '@hyrox/domain/plan/sessionActs';
import { act, screen } from 'expo-router/testing-library';
import { actOnPlan } from '@/store/plan';
import { editProfile } from '@/store/profile';
import { after, doneBefore, planRecords, startedPlan } from '../../domain/test/support/livedPlan';
import { press } from './support/athlete';
import { FakeApi } from './support/fakeApi';
import { choose, type } from './support/forms';
import { pickDay } from './support/phoneControls';
import { resetSignals, signals } from './support/phoneSignals';
import { passTime, renderApp } from './support/renderApp';

const MONDAY = '2027-03-01T06:00:00';

/** Eight weeks, on Monday, Tuesday, Thursday and Saturday, to a race on Saturday 24 April. */
const aPlan = (request = {}) =>
  startedPlan(
    new FakeApi().templates.find(({ id }) => id === 'open-intermediate-8w-4d'),
    {
      trainingDays: [1, 2, 4, 6],
      ...request,
    },
  );

const withPlan = (plan, { records = [], ...options } = {}) =>
  renderApp({
    path: '/plan',
    now: MONDAY,
    records: [...planRecords(plan), ...records],
    ...options,
  });
const sessionOn = (app, day: string) =>
  app.stored('planSession').find(({ scheduledDate }) => scheduledDate === day);

async function pickDate(label: string, day: string) {
  pickDay(new RegExp(`^${label}`), day);
  await passTime();
}

beforeEach(resetSignals);

describe('week by week', () => {
  test('a missed session is marked without being stored, and can be moved', async () => {
    const plan = aPlan();
    const app = await withPlan(plan, { now: '2027-03-02T06:00:00' });
    expect(screen.getByRole('button', { name: /Mon 1 Mar.* Missed$/ })).toBeOnTheScreen();
    expect(app.stored('planSession')).toEqual([]);
    await press(/^Options for .*Mon 1 Mar/);
    await press('Move or swap');
    await press('Sun 7 Mar, Free day');
    if (screen.queryByRole('button', { name: 'Move anyway' })) await press('Move anyway');
    expect(sessionOn(app, '2027-03-07').id).toBe(plan.sessions[0].id);
  });

  test('a tick shows on Progress as an estimate, and Undo takes it off again', async () => {
    const app = await withPlan(aPlan());
    await press(/^Options for .*Today/);
    await press('Mark done');
    await app.relaunch('/history');
    expect(screen.getByText(/about \d+ min/)).toBeOnTheScreen();
    await app.relaunch('/plan');
    await press(/^Options for .*Today/);
    await press('Undo done');
    expect(app.stored('workoutLog')).toEqual([]);
  });

  test('coming back early from time off brings the rest of its sessions back, and says how many', async () => {
    const app = await withPlan(aPlan());
    await press('Time off or trip');
    await pickDate('Last day', '2027-03-06');
    await press('Take time off');
    expect(screen.getByText(/^Time off saved. 4 sessions dropped/)).toBeOnTheScreen();

    jest.setSystemTime(new Date('2027-03-04T06:00:00'));
    await app.relaunch('/plan-time-off');
    await press('I am back today');
    expect(screen.getByText(/^Welcome back. 2 sessions added/)).toBeOnTheScreen();
    expect(app.stored('planEnrollment')[0].timeOff).toMatchObject([{ to: '2027-03-03' }]);
  });

  test('a race moved by a day keeps its name', async () => {
    await withPlan(aPlan({ raceName: 'Berlin' }));
    await press('Race');
    await pickDate('Race date', '2027-04-25');
    await press('Rebuild plan');
    expect(screen.getByText(/^Berlin · Sun 25 Apr 2027/)).toBeOnTheScreen();
  });

  test('reminders are set for 7:00, follow a skip, and go when turned off', async () => {
    await withPlan(aPlan());
    const at = (time: string) =>
      [...signals.pending.values()].find(({ trigger }) => trigger.date === Date.parse(time))
        ?.content.title;
    await choose('switch', 'Reminders');
    expect([
      at('2027-03-01T07:00:00'),
      at('2027-03-02T07:00:00'),
      at('2027-04-24T07:00:00'),
    ]).toEqual(['Week 1 starts today', 'Training today', 'Race day']);
    await press(/^Options for .*Tue 2 Mar/);
    await press('Skip');
    expect(at('2027-03-02T07:00:00')).toBeUndefined();
    await choose('switch', 'Reminders');
    expect(signals.pending.size).toBe(0);
  });

  test('reminders stay off when notifications are denied, with a way to settings', async () => {
    signals.notificationsAllowed = false;
    await withPlan(aPlan());
    await choose('switch', 'Reminders');
    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });
});

describe('the past', () => {
  const missedRows = () =>
    screen.getAllByRole('button', { name: /Missed$/ }).map(({ props }) => props.accessibilityLabel);

  test('stays as it was shown when a log outside the plan changes her paces', async () => {
    const app = await withPlan(aPlan(), { now: '2027-03-05T18:00:00' });
    const before = missedRows();
    await app.relaunch('/log-training');
    type('Duration', '19:00');
    type('Distance (km)', '5');
    await press('Save');
    expect(screen.getByText(/Your paces now follow a 19:00 5 km/)).toBeOnTheScreen();
    await app.relaunch('/plan');
    expect(missedRows()).toEqual(before);
    expect(before[0]).toMatch(/\d+ min/);
  });

  test('does not take in the weeks that a clock running ahead skipped', async () => {
    const app = await withPlan(aPlan());
    await app.setOnline(false);
    jest.setSystemTime(new Date('2027-03-29T06:00:00'));
    await app.relaunch('/plan');
    await press(/^Options for .*Today/);
    await press('Skip');

    jest.setSystemTime(new Date(MONDAY));
    await app.relaunch('/plan');
    await app.setOnline(true);
    await act(() => actOnPlan(changeTrainingDays([3, 5, 7])));
    jest.setSystemTime(new Date('2027-03-05T06:00:00'));
    await app.relaunch('/plan');
    expect(missedRows().filter((row) => !row.startsWith('Week'))).toEqual([
      expect.stringContaining('Wed 3 Mar'),
    ]);
  });

  test('is not brought back by Undo once running is ruled out', async () => {
    const plan = aPlan();
    const { id } = plan.sessions.find(({ kind }) => kind === 'run_intervals');
    await withPlan(plan, { path: `/session/${id}` });
    const runs = () => screen.queryAllByRole('button', { name: /^(Run|Treadmill run), / });
    expect(runs()).not.toEqual([]);
    await press('Skip');
    const limits = { sparedJoints: ['knees'], excludedExerciseIds: ['run', 'treadmill_run'] };
    await act(() => editProfile((profile) => ({ ...profile, ...limits })));
    await press('Undo');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(runs()).toEqual([]);
  });
});

describe('finishing', () => {
  const RACE_DAY = { now: '2027-04-24T15:00:00' };

  async function closeRace(action: string) {
    await press(/^Options for .*Today/);
    await press(action);
  }

  test('acceptance 7: marking the final session done opens the wrap-up, and Start next plan opens Plans', async () => {
    await withPlan(doneBefore(aPlan(), '2027-04-24'), RACE_DAY);
    await closeRace('Mark done');
    expect(screen).toHavePathname('/wrap-up');
    expect(screen.getByText('100%')).toBeOnTheScreen();

    await press('Start next plan');
    expect(screen).toHavePathname('/plans');
    expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Recommended/ })).toBeOnTheScreen();
  });

  test('a race that is weeks away cannot be marked done, even as the only thing left', async () => {
    const plan = aPlan();
    const training = plan.sessions.slice(0, -1).map(({ id }) => tickSession(id));
    const app = await withPlan(after(plan, ...training), {
      path: `/session/${plan.sessions.at(-1).id}`,
    });
    expect(screen.queryByRole('button', { name: /^(Mark done|Skip)$/ })).toBeNull();
    await press('Finish the plan now');
    await press('Skip and finish');
    expect(screen.getByText('Plan complete')).toBeOnTheScreen();
    expect(app.stored('workoutLog').filter(({ kind }) => kind === 'race')).toEqual([]);
  });

  test('skipping the race offers to finish, and Undo puts the plan back', async () => {
    const app = await withPlan(doneBefore(aPlan(), '2027-03-08'), RACE_DAY);
    await closeRace('Skip');
    await press('Skip and finish');
    expect(screen.getByText('Plan complete')).toBeOnTheScreen();
    await press('Undo');
    expect(screen).toHavePathname('/plan');
    expect(app.stored('planEnrollment')[0].status).toBe('active');
  });

  test('a plan with nothing done offers restart or abandon', async () => {
    await withPlan(aPlan(), RACE_DAY);
    await closeRace('Skip');
    expect(screen.getByText('No session was done')).toBeOnTheScreen();
    await press('Restart plan');
    expect(screen).toHavePathname('/start-plan');
  });
});

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { changeRace } from '@hyrox/domain/plan/changeRace';
import { targetsFor } from '@hyrox/domain/race/forecast';
import { router } from 'expo-router';
import { actOnPlan } from '@/store/plan';
import { planRecords, startedPlan } from '../../domain/test/support/livedPlan';
import { press } from './support/athlete';
import { FakeApi } from './support/fakeApi';
import { choose } from './support/forms';
import { pickDay } from './support/phoneControls';
import { resetSignals } from './support/phoneSignals';
import { SEEDED_AT } from './support/records';
import { passTime, renderApp } from './support/renderApp';

const MONDAY = '2027-03-01T06:00:00';
const PROGRAM = 'open-intermediate-12w-4d';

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
const startPlan = (raceDate: string, options = {}) =>
  renderApp({
    path: `/start-plan?templateId=${PROGRAM}&raceDate=${raceDate}`,
    now: MONDAY,
    ...options,
  });
const weekRows = () => screen.getAllByRole('button', { name: /^Week \d+, / });

async function pickDate(label: string, day: string) {
  pickDay(new RegExp(`^${label}`), day);
  await passTime();
}

beforeEach(resetSignals);

describe('choosing', () => {
  test('acceptance 4: a 12-week plan with a race 8 weeks away shows 8 weeks ending in race week', async () => {
    const app = await renderApp({ path: '/plans', now: MONDAY });
    await press(/^Recommended.*12 weeks · 4 days/);
    await press('Start plan');
    await pickDate('Race date', '2027-04-26');
    await press('Start this plan');

    expect(screen).toHavePathname('/plan');
    expect(weekRows()).toHaveLength(8);
    expect(weekRows()[7]).toHaveAccessibleName(/^Week 8, Race week.*Mon 26 Apr: Race, /);
    expect(app.stored('planEnrollment')).toMatchObject([{ templateId: PROGRAM, status: 'active' }]);
  });

  test('on a Wednesday it offers Monday, and with no race one tap makes a base block of the program’s length', async () => {
    const app = await renderApp({
      now: '2027-03-03T09:00:00',
      path: '/start-plan?templateId=open-intermediate-8w-4d',
    });
    expect(screen.getByRole('radio', { name: 'Monday 8 Mar' })).toBeChecked();
    await choose('checkbox', 'No race yet: a base block to Sat 1 May');
    await choose('radio', 'Today');
    expect(screen.getByText('Each week of the plan will run Wed to Tue.')).toBeOnTheScreen();
    await press('Start this plan');
    expect(screen.getByText('Week 1 of 8')).toBeOnTheScreen();
    expect(screen.getByText('Plan started. Your first session is today.')).toBeOnTheScreen();
    await passTime(2000);
    expect(app.stored('planEnrollment')).toMatchObject([{ raceDate: '2027-04-24', noRace: true }]);
  });

  test('a race in 27 days is blocked before the form is filled in, with a way to Generate', async () => {
    await startPlan('', {
      path: '/start-plan?templateId=relay-beginner-8w-3d&raceDate=2027-03-28',
    });
    expect(screen.getByText(/needs at least 4 weeks/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start this plan' })).toBeDisabled();
    await press('Generate a workout');
    expect(screen).toHavePathname('/generate');
  });

  test('a second plan asks first, then abandons the first, whose past stays', async () => {
    const first = aPlan();
    const app = await startPlan('2027-05-29', {
      now: '2027-03-03T06:00:00',
      records: planRecords(first),
    });
    await press('Start this plan');
    await press('Cancel');
    expect(app.stored('planEnrollment')).toHaveLength(1);

    await press('Start this plan');
    await press('Abandon and start');
    const old = app.stored('planEnrollment').find(({ id }) => id === first.enrollment.id);
    expect(old.status).toBe('abandoned');
    const left = app.stored('planSession').filter(({ enrollmentId }) => enrollmentId === old.id);
    expect(left.map(({ scheduledDate }) => scheduledDate).sort()).toEqual([
      '2027-03-01',
      '2027-03-02',
    ]);
  });

  test('a first-release pace plan follows its race through two programs and a move', async () => {
    const first = aPlan();
    const segments = targetsFor(first.inputs.trainee, first.enrollment.division, 4860);
    const paced = { id: 'paced', enrollmentId: first.enrollment.id, targetSec: 4860, segments };
    const app = await startPlan('2027-04-24', {
      records: [
        ...planRecords(first),
        { type: 'pacePlan', record: { ...paced, updatedAt: SEEDED_AT } },
      ],
    });
    async function switchProgram() {
      await press('Start this plan');
      await press('Abandon and start');
    }
    await switchProgram();
    await press('Race');
    await pickDate('Race date', '2027-05-01');
    await press('Rebuild plan');
    await app.relaunch(`/start-plan?templateId=${PROGRAM}&raceDate=2027-05-01`);
    await switchProgram();
    await app.relaunch('/pacing');
    expect(screen.getByLabelText('Target finish time')).toHaveDisplayValue('1:21:00');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('a relay plan needs the athlete’s two stations', async () => {
    const app = await startPlan('', {
      path: '/start-plan?templateId=relay-intermediate-8w-4d&raceDate=2027-04-24',
    });
    await press('Start this plan');
    expect(app.stored('planEnrollment')).toEqual([]);
    for (const station of ['SkiErg', 'Row', 'Wall balls']) await choose('checkbox', station);
    await press('Start this plan');
    expect(app.stored('planEnrollment')[0].division.relayLegs).toEqual(['row', 'wall_ball']);
  });

  test('the target race is prefilled, but not once a plan is under way for it', async () => {
    const profile = { targetRace: { date: '2027-04-24', raceCategory: 'open' } };
    const app = await withPlan(aPlan(), { path: '/plans', now: '2027-04-10T06:00:00', profile });
    expect(screen.queryByText(/needs at least 4 weeks/)).toBeNull();
    await app.relaunch('/plan');
    await press('Abandon plan');
    fireEvent.press(screen.getAllByRole('button', { name: 'Abandon plan' }).at(-1));
    await passTime();
    expect(screen.getByText(/this leaves 14 days/)).toBeOnTheScreen();
  });

  test('a race that was picked on Plans, planned for and then moved is not offered again', async () => {
    await renderApp({ path: '/plans?raceDate=2027-05-29', now: MONDAY });
    await press(/^Recommended/);
    await press('Start plan');
    await press('Start this plan');
    await act(() => actOnPlan(changeRace({ raceDate: '2027-04-24' })));
    jest.setSystemTime(new Date('2027-04-26T06:00:00'));
    act(() => router.back());
    await passTime(60_000);
    expect(screen.getByRole('button', { name: /^Choose your race/ })).toBeOnTheScreen();
  });

  test('offline, Plans still shows the active plan and says that programs need a connection', async () => {
    const app = await withPlan(aPlan());
    await app.setOnline(false);
    await app.relaunch('/plans');
    expect(screen.getByRole('button', { name: /^Your plan.*Week 1 of 8/ })).toBeOnTheScreen();
    expect(screen.getByText('Programs need a connection')).toBeOnTheScreen();
  });
});

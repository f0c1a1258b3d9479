import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { planChanges } from '@hyrox/domain/plan/changes';
import { schedulePlan } from '@hyrox/domain/plan/schedule';
import { markDone, reopenSession, skipOpenSessions } from '@hyrox/domain/plan/sessionStatus';
import { fireEvent, screen } from 'expo-router/testing-library';
import { press } from './support/athlete';
import { FakeApi } from './support/fakeApi';
import { resetSignals, signals } from './support/phoneSignals';
import { aProfile, logChange, SEEDED_AT } from './support/records';
import { passTime, renderApp } from './support/renderApp';

const MONDAY = '2027-03-01T06:00:00';
const PROGRAM = 'open-intermediate-12w-4d';

/** Eight weeks, on Monday, Tuesday, Thursday and Saturday, to a race on Saturday 24 April. */
function aPlan() {
  let count = 0;
  return schedulePlan(
    {
      template: new FakeApi().templates.find(({ id }) => id === 'open-intermediate-8w-4d'),
      trainee: aProfile({ kits: [FULL_GYM] }),
      division: { raceCategory: 'open', sex: 'women' },
      startDate: '2027-03-01',
      raceDate: '2027-04-24',
      trainingDays: [1, 2, 4, 6],
    },
    { userId: '', now: SEEDED_AT, newId: () => `id-${count++}` },
  );
}

const withPlan = (plan, { records = [], ...options } = {}) =>
  renderApp({
    path: '/plan',
    now: MONDAY,
    records: [...planChanges(undefined, plan), ...records],
    ...options,
  });
const startPlan = (raceDate: string, options = {}) =>
  renderApp({
    path: `/start-plan?templateId=${PROGRAM}&raceDate=${raceDate}`,
    now: MONDAY,
    ...options,
  });
const weekRows = () => screen.getAllByRole('button', { name: /^Week \d+, / });
const sessionOn = (app, day: string) =>
  app.stored('planSession').find(({ scheduledDate }) => scheduledDate === day);

async function pickDate(label: string, day: string) {
  await press(new RegExp(`^${label}`));
  fireEvent(
    screen.UNSAFE_getAllByProps({ mode: 'date' }).at(-1),
    'change',
    { type: 'set' },
    new Date(`${day}T12:00:00`),
  );
  await passTime();
}

async function choose(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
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
    expect(weekRows()[7]).toHaveAccessibleName(/^Week 8, Race week.*Mon 26 Apr: Race$/);
    expect(app.stored('planEnrollment')).toMatchObject([{ templateId: PROGRAM, status: 'active' }]);
  });

  test('with no race, one tap aims at the last Saturday of the program, and the first session is named', async () => {
    const app = await renderApp({
      now: '2027-03-03T09:00:00',
      path: '/start-plan?templateId=open-intermediate-8w-4d',
    });
    expect(screen.getByText('Each week of the plan will run Wed to Tue.')).toBeOnTheScreen();
    await press('No race yet: aim for Sat 24 Apr');
    await press('Start this plan');
    expect(screen.getByText('Week 1 of 8')).toBeOnTheScreen();
    expect(screen.getByText('Plan started. Your first session is on Thu 4 Mar.')).toBeOnTheScreen();
    await passTime(2000);
    expect(app.stored('planEnrollment')).toMatchObject([{ raceDate: '2027-04-24' }]);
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

  test('a second plan asks first, then abandons the first and deletes its future', async () => {
    const first = aPlan();
    const app = await startPlan('2027-05-29', {
      now: '2027-03-03T06:00:00',
      records: planChanges(undefined, first),
    });
    await press('Start this plan');
    await press('Cancel');
    expect(app.stored('planEnrollment')).toHaveLength(1);

    await press('Start this plan');
    await press('Abandon and start');
    const old = app.stored('planEnrollment').find(({ id }) => id === first.enrollment.id);
    expect([old.status, old.template]).toEqual(['abandoned', undefined]);
    const left = app.stored('planSession').filter(({ enrollmentId }) => enrollmentId === old.id);
    expect(left.map(({ scheduledDate }) => scheduledDate).sort()).toEqual([
      '2027-03-01',
      '2027-03-02',
    ]);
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

  test('offline, Plans still shows the active plan and says that programs need a connection', async () => {
    const app = await withPlan(aPlan());
    await app.setOnline(false);
    await app.relaunch('/plans');
    expect(screen.getByRole('button', { name: /^Your plan.*Week 1 of 8/ })).toBeOnTheScreen();
    expect(screen.getByText('Programs need a connection')).toBeOnTheScreen();
  });
});

describe('week by week', () => {
  test('a missed session is badged without being stored, and can be moved', async () => {
    const plan = aPlan();
    const app = await withPlan(plan, { now: '2027-03-02T06:00:00' });
    expect(screen.getByRole('button', { name: /Mon 1 Mar.*, Missed$/ })).toBeOnTheScreen();
    await press(/^Options for .*Mon 1 Mar/);
    await press('Move or swap');
    await press(/^Sun 7 Mar: Free day/);
    if (screen.queryByRole('button', { name: 'Move anyway' })) await press('Move anyway');
    expect(sessionOn(app, '2027-03-07')).toMatchObject({
      id: plan.sessions[0].id,
      status: 'upcoming',
      day: 4,
    });
  });

  test('undoing a logged session keeps the log, and stays undone after sync', async () => {
    const plan = aPlan();
    const sessionId = plan.sessions[0].id;
    const app = await withPlan(markDone(plan, sessionId, SEEDED_AT, 'log'), {
      records: [logChange({ sessionId })],
    });
    await press(/^Options for .*Today/);
    await press('Undo done');
    await app.relaunch('/plan');
    expect(sessionOn(app, '2027-03-01').status).toBe('upcoming');
    expect(app.stored('workoutLog')).toHaveLength(1);
  });

  test('a mostly missed week offers a repeat, which Undo takes back', async () => {
    const app = await withPlan(aPlan(), { now: '2027-03-15T06:00:00' });
    expect(screen.getByText(/You did 0 of 4 sessions/)).toBeOnTheScreen();
    await press('Repeat week 2');
    expect(app.stored('planEnrollment')[0]).toMatchObject({
      reviewedWeeks: [2],
      adjustedWeeks: [{ week: 3, change: 'repeat' }],
    });
    expect(screen.queryByText('Week 2 review')).toBeNull();
    await press('Undo');
    await press('Keep as planned');
    expect(app.stored('planEnrollment')[0].adjustedWeeks).toBeUndefined();
  });

  test('coming back early from time off brings the rest of its sessions back', async () => {
    const app = await withPlan(aPlan());
    const statuses = () => ['02', '04', '09'].map((day) => sessionOn(app, `2027-03-${day}`).status);
    await press('Time off');
    await pickDate('Last day', '2027-03-10');
    await press('Take time off');
    expect(statuses()).toEqual(['skipped', 'skipped', 'skipped']);

    jest.setSystemTime(new Date('2027-03-04T06:00:00'));
    await app.relaunch('/plan-time-off');
    await press('I am back today');
    expect(statuses()).toEqual(['skipped', 'upcoming', 'upcoming']);
    expect(app.stored('planSession').filter((session) => session.returnShare)).toEqual([]);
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

describe('finishing', () => {
  const RACE_DAY = { now: '2027-04-24T15:00:00' };
  const onlyRaceOpen = (plan) =>
    reopenSession(skipOpenSessions(plan, SEEDED_AT), plan.sessions.at(-1).id);

  async function closeRace(action: string) {
    await press(/^Options for .*Today/);
    await press(action);
  }

  test('acceptance 7: marking the final session done opens the wrap-up, and Start next plan opens Plans', async () => {
    const plan = aPlan();
    const trained = plan.sessions
      .slice(0, -1)
      .reduce((next, { id }) => markDone(next, id, SEEDED_AT), plan);
    const app = await withPlan(trained, RACE_DAY);
    await closeRace('Mark done');
    expect(screen).toHavePathname('/wrap-up');
    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(app.stored('planEnrollment')[0].status).toBe('completed');

    await press('Start next plan');
    expect(screen).toHavePathname('/plans');
    expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Recommended/ })).toBeOnTheScreen();
  });

  test('with others still open it offers to skip them, and Undo puts the plan back with its template', async () => {
    const app = await withPlan(aPlan(), RACE_DAY);
    await closeRace('Mark done');
    await press('Skip and finish');
    expect(screen.getByText('Plan complete')).toBeOnTheScreen();
    await press('Undo');
    expect(screen).toHavePathname('/plan');
    expect(app.stored('planEnrollment')[0]).toMatchObject({
      status: 'active',
      template: { weeks: 8 },
    });
  });

  test('a plan that was all skipped offers restart or abandon', async () => {
    const app = await withPlan(onlyRaceOpen(aPlan()), RACE_DAY);
    await closeRace('Skip');
    expect(screen.getByText('Every session was skipped')).toBeOnTheScreen();
    await press('Restart plan');
    await pickDate('Race date', '2027-06-19');
    await press('Start this plan');
    expect(
      app
        .stored('planEnrollment')
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['abandoned', 'active']);
  });
});

import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { weekdayOf } from '@hyrox/domain/calendar/days';
import { screen } from 'expo-router/testing-library';
import { activePlan } from '@/store/plan';
import { doneBefore, planRecords, startedPlan } from '../../domain/test/support/livedPlan';
import { press } from './support/athlete';
import { FakeApi } from './support/fakeApi';
import { choose, type } from './support/forms';
import { passTime, renderApp } from './support/renderApp';

const HOME = { id: 'home', name: 'Home', equipment: ['running_space'], weightsKg: {} };

const startForm = (profile = {}, category = 'open') =>
  renderApp({
    path: `/start-plan?templateId=${category}-intermediate-8w-4d&raceDate=2027-04-24`,
    now: '2027-03-01T06:00:00',
    profile,
  });

async function start() {
  await press('Start this plan');
  await passTime(2000);
}

describe('starting a plan', () => {
  test('the forecast and what grows follow the answers before anything is saved, and Why this plan names them', async () => {
    const app = await startForm();
    await press(/^Strength now/);
    type('Back squat: weight (kg)', '120');
    await press('Start this plan');
    expect(screen).toHavePathname('/start-plan');
    type('Back squat: reps', '5');
    await press(/^Racing/);
    type('Goal time', '55:00');
    for (const part of ['Running', 'Row', 'SkiErg', 'Sandbag lunge'])
      await choose('checkbox', part);
    expect(screen.getByText('Out of reach')).toBeOnTheScreen();
    expect(screen.getAllByText(/ kg → /)[0]).toHaveTextContent(
      /^\d × \d+ at (8|9|10|11)\d(\.5)? kg/,
    );
    expect(app.stored('profile')[0].lifts).toBeUndefined();

    await start();
    expect(app.stored('profile')).toMatchObject([
      {
        ...{
          goalSec: 3300,
          goalAnsweredOn: '2027-03-01',
          weakSpots: ['row', 'ski', 'sandbag_lunge'],
        },
        lifts: [{ id: 'back_squat', loadKg: 120, reps: 5, answeredOn: '2027-03-01' }],
      },
    ]);
    await press('Why this plan');
    expect(screen.getByRole('button', { name: /^Back squat, .* kg → .* kg$/ })).toBeOnTheScreen();
    expect(screen.getAllByText('From your back squat of 120 kg × 5.')).not.toEqual([]);
  });

  test('an answer left blank stays in the profile, with its day, unless she removes it', async () => {
    const answers = { fiveKmSec: 1500, fiveKmAnsweredOn: '2027-01-04', weeklyKm: 20 };
    const app = await startForm(answers);
    await press(/^Running now/);
    type(/^Distance a week/, '');
    await press('Remove from my profile');
    type('5 km time', '');
    expect(screen.getByText(/^Left blank: 5 km time\./)).toBeOnTheScreen();
    await start();
    expect(screen).toHavePathname('/plan');
    const [{ fiveKmSec, fiveKmAnsweredOn, weeklyKm }] = app.stored('profile');
    expect({ fiveKmSec, fiveKmAnsweredOn, weeklyKm }).toEqual({ ...answers, weeklyKm: undefined });
  });

  test('a non-runner, a kit for Saturday and a partner of the other sex all reach the plan', async () => {
    const app = await startForm({ kits: [HOME, FULL_GYM], fiveKmSec: 2400 }, 'doubles');
    await press(/^My week/);
    await press(/^Saturday, /);
    await choose('radio', 'Gym');
    await choose('radio', 'A man');
    type('Partner’s 5 km time', '2900');
    await press(/^Running now/);
    await choose('switch', 'I don’t run yet');
    await press('Back');
    await press('Keep editing');
    await start();
    const [profile] = app.stored('profile');
    expect(profile).toMatchObject({
      longestRunMin: 0,
      weekdayKits: [{ weekday: 6, kitId: 'gym' }],
      partner: { sex: 'men', level: 'intermediate', fiveKmSec: 1740 },
    });
    expect(profile.fiveKmSec).toBeUndefined();
    expect(activePlan().enrollment.division.sex).toBe('mixed');

    await press('Why this plan');
    await press('Change my answers');
    await choose('radio', 'A woman');
    await press('Save answers');
    expect(activePlan().enrollment.division.sex).toBe('women');
  });
});

describe('two weeks into a plan', () => {
  const TODAY = '2027-03-15';
  function midPlan(path: string) {
    const template = new FakeApi().templates.find(({ id }) => id === 'open-intermediate-8w-4d');
    const plan = doneBefore(startedPlan(template, { trainingDays: [1, 2, 4, 6] }), TODAY);
    return renderApp({ path, now: `${TODAY}T06:00:00`, records: planRecords(plan) });
  }

  test('Plans counts the ticked sessions as training', async () => {
    await midPlan('/plans');
    expect(screen.getByText(/You have trained about 4 days a week/)).toBeOnTheScreen();
  });

  test('My week says when it is too small, and changes only what is to come', async () => {
    await midPlan('/my-week');
    const past = () => {
      const { sessions, workouts } = activePlan();
      return sessions
        .filter(({ scheduledDate }) => scheduledDate < TODAY)
        .map(({ scheduledDate, status, workoutId }) => [
          scheduledDate,
          status,
          workouts[workoutId].blocks,
        ]);
    };
    const before = past();
    for (const day of ['Monday', 'Tuesday', 'Thursday']) await choose('checkbox', day);
    expect(screen.getByRole('button', { name: 'Save week' })).toBeDisabled();
    await choose('checkbox', 'Monday');
    expect(screen.getByText(/^Your week is small.*a third day/)).toBeOnTheScreen();
    await press(/^Monday, 60 min/);
    for (let tap = 0; tap < 3; tap++) await press('Less: Time on Monday');
    await press('Wednesday, Rest');
    await press(/^Add a class/);
    await choose('radio', 'Sport');
    expect(screen.getByText('What would change')).toBeOnTheScreen();
    await press('Save week');

    const { sessions, workouts } = activePlan();
    const week3 = sessions
      .filter(({ week }) => week === 3)
      .map(({ scheduledDate, workoutId }) => ({
        weekday: weekdayOf(scheduledDate),
        ...workouts[workoutId],
      }));
    expect(week3).toMatchObject([{ weekday: 1 }, { weekday: 3, title: 'Sport' }, { weekday: 6 }]);
    expect(week3[0].estDurationMin).toBeLessThanOrEqual(45);
    expect(before).toHaveLength(8);
    expect(past()).toEqual(before);
  });
});

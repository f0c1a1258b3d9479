import { FULL_GYM } from '@hyrox/domain/athlete/kits';
import { act, screen } from 'expo-router/testing-library';
import { editProfile } from '@/store/profile';
import { press } from './support/athlete';
import { choose, type } from './support/forms';
import { EMAIL, passTime, renderApp } from './support/renderApp';

const MONDAY = '2027-03-01T06:00:00';
const HOME = { id: 'home', name: 'Home', equipment: ['kettlebell'], weightsKg: {} };

describe('onboarding', () => {
  test('explains the race before it asks for loads, then saves the answers in the athlete’s units', async () => {
    const app = await renderApp({ profile: null });
    const asked = screen.getAllByText(/^(Fitness level|Which division\?|Race loads)$/);
    expect(asked.map(({ props }) => props.children)).toEqual([
      'Fitness level',
      'Which division?',
      'Race loads',
    ]);
    expect(screen.getByLabelText('8: run 1 km, then Wall balls, 100 reps')).toBeOnTheScreen();
    await press('Start training');
    expect(screen.getByText(/Choose women’s or men’s loads/)).toBeOnTheScreen();

    await choose('radio', 'Men’s');
    await choose('radio', 'Advanced');
    await choose('radio', 'Pounds');
    await choose('checkbox', 'Kettlebell');
    await choose('checkbox', '35 lb');
    await choose('checkbox', '35 lb');
    type(/^Another weight \(lb\): /, '53');
    await choose('radio', '45 min');
    await press('Start training');

    expect(screen).toHavePathname('/');
    const kettlebell = [15.88, 15.88, 24.04].map((kg) => expect.closeTo(kg));
    expect(app.stored('profile')).toMatchObject([
      {
        ...{ sex: 'men', level: 'advanced', defaultDurationMin: 45, units: 'km_lb' },
        equipment: ['running_space', 'kettlebell'],
        kits: [{ name: 'Home', weightsKg: { kettlebell } }, { name: 'Gym' }],
      },
    ]);
  });

  test('shows the address that signed in, and signs out', async () => {
    await renderApp({ profile: null });
    expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
    await press('Sign out');
    expect(screen).toHavePathname('/sign-in');
  });

  test('a race chosen there is the one that Plans starts from, until it is cleared', async () => {
    const app = await renderApp({ profile: null });
    const [event] = app.api.races.events;
    await choose('radio', 'Women’s');
    await press(/^Choose your race/);
    await press(new RegExp(`^${event.name}`));
    await choose('radio', 'Pro');
    await press('Start training');
    expect(app.stored('profile')[0].targetRace).toEqual({
      eventId: event.id,
      date: event.date,
      raceCategory: 'pro',
    });

    await press('Browse plans');
    expect(screen.getByRole('button', { name: new RegExp(`^${event.name}`) })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Pro' })).toBeChecked();
    await press('Edit target race');
    await press('Clear the race');
    expect(screen.getByRole('button', { name: /^Choose your race/ })).toBeOnTheScreen();
  });
});

describe('answers', () => {
  test('an impossible 5 km time is refused, one typed on a number pad is read, and clearing removes it', async () => {
    const app = await renderApp({ path: '/settings/profile', now: MONDAY });
    const openRunning = async () => {
      await press(/^Where you are now/);
      await press(/^Running now/);
    };
    await openRunning();
    type('5 km time', '2:30');
    await press('Save answers');
    expect(screen.getAllByText(/between 13:00 and 1:15:00/)).not.toEqual([]);
    type('5 km time', '24,30');
    await press('Save answers');
    expect(app.stored('profile')).toMatchObject([
      { fiveKmSec: 1470, fiveKmAnsweredOn: '2027-03-01' },
    ]);

    await openRunning();
    type('5 km time', '');
    await press('Save answers');
    expect(app.stored('profile')[0].fiveKmSec).toBeUndefined();
  });

  test('a form saves what it changed, and not what was changed elsewhere while it was open', async () => {
    const app = await renderApp({ path: '/settings/profile' });
    type('Name', ' Sam ');
    await act(() => editProfile((own) => ({ ...own, level: 'advanced' })));
    await press('Save');
    await passTime(2000);
    expect(app.stored('profile')).toMatchObject([{ displayName: 'Sam', level: 'advanced' }]);
  });

  test('sparing the knees keeps running, unless she says that it hurts', async () => {
    const app = await renderApp({ path: '/settings' });
    await press(/^Limits/);
    await choose('checkbox', 'Knees');
    await press('Running is fine');
    expect(app.stored('profile')).toMatchObject([
      { sparedJoints: ['knees'], excludedExerciseIds: [] },
    ]);
    await choose('checkbox', 'Knees');
    await choose('checkbox', 'Knees');
    await press('Running hurts');
    await passTime(2000);
    expect(app.stored('profile')[0].excludedExerciseIds).toEqual(
      expect.arrayContaining(['run', 'treadmill_run']),
    );
  });
});

describe('kits', () => {
  const openKits = (profile = {}) =>
    renderApp({
      path: '/settings/kits',
      now: MONDAY,
      profile: { kits: [HOME, FULL_GYM], ...profile },
    });

  test('a typed weight is saved without Add, and an impossible one stops the save', async () => {
    const app = await openKits();
    await press(/^Home/);
    await press(/^Your weights/);
    type(/^Another weight \(kg\): /, '400');
    await press('Save kit');
    expect(screen).toHavePathname('/settings/kit');
    type(/^Another weight \(kg\): /, '22,5');
    await press('Save kit');
    expect(app.stored('profile')[0].kits[0]).toEqual({
      ...HOME,
      weightsKg: { kettlebell: [22.5] },
    });
  });

  test('a kit with a sled takes the lane’s length', async () => {
    const app = await openKits();
    await press(/^Gym/);
    type('Sled lane (m)', '15 m');
    await press('Save kit');
    expect(app.stored('profile')[0].sledLaneM).toBe(15);
  });

  test('a hotel gym is one tap, and its trip outlasts the kit', async () => {
    const app = await openKits();
    await press('Add a trip');
    await choose('radio', 'Hotel gym');
    await press('Save trip');
    await press(/^Hotel gym, Running space, Treadmill, Dumbbells/);
    await press('Remove kit');
    expect(screen.getByText(/Its trips stay, with no kit/)).toBeOnTheScreen();
    await press('Remove');
    await passTime(2000);
    expect(app.stored('profile')[0].trips).toMatchObject([
      { from: '2027-03-01', to: '2027-03-07', kitId: 'travel' },
    ]);
  });
});

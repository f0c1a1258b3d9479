import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { press, signInOnScreen } from './support/athlete';
import { EMAIL, passTime, renderApp } from './support/renderApp';

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function choose(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

async function writeMessage() {
  await press(/^Contact/);
  type('Subject', ' Sled <b>loads</b> ');
  type('Message', 'Line one\n“two” 🛷');
  await press('Send');
}

test('onboarding needs a load set, then saves the answers and leads to Today', async () => {
  const app = await renderApp({ profile: null });
  await press('Start training');
  expect(screen.getByText(/Choose women’s or men’s loads/)).toBeOnTheScreen();

  await choose('radio', 'Men’s');
  await choose('radio', 'Advanced');
  await choose('checkbox', 'Kettlebell');
  await press(/^Your weights/);
  await choose('checkbox', '12 kg');
  await choose('checkbox', '16 kg');
  await choose('checkbox', '16 kg');
  await choose('radio', '45 min');
  await press('Start training');

  expect(screen).toHavePathname('/');
  expect(app.stored('profile')).toMatchObject([
    {
      sex: 'men',
      level: 'advanced',
      defaultDurationMin: 45,
      equipment: ['running_space', 'kettlebell'],
      kits: [{ name: 'Home', weightsKg: { kettlebell: [12, 16, 16] } }, { name: 'Gym' }],
    },
  ]);
});

test('a race chosen in onboarding is the one that Plans starts from', async () => {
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
});

test('acceptance 12: a message from Settings › Contact is confirmed and stored', async () => {
  const app = await renderApp({ path: '/settings' });
  await writeMessage();
  expect(screen.getByText(/Message sent/)).toBeOnTheScreen();
  expect(app.stored('supportMessage')).toMatchObject([
    { subject: 'Sled <b>loads</b>', body: 'Line one\n“two” 🛷' },
  ]);
});

test('offline, a message is queued and then delivered once', async () => {
  const app = await renderApp({ path: '/settings' });
  await app.setOnline(false);
  await writeMessage();
  expect(screen.getByText(/Message queued/)).toBeOnTheScreen();
  expect(app.stored('supportMessage')).toHaveLength(0);
  await app.setOnline(true);
  expect(app.stored('supportMessage')).toHaveLength(1);
});

test('an empty message is refused beside its field, and typed text is not left without a question', async () => {
  await renderApp({ path: '/settings' });
  await press(/^Contact/);
  type('Subject', 'Hello');
  await press('Send');
  expect(screen.getByText('Write your message.')).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Hello');
});

test('35 lb is still 35 lb after ten changes of unit, and kilometres stay', async () => {
  const app = await renderApp({
    path: '/settings',
    profile: { equipment: ['kettlebell'], units: 'km_lb' },
  });
  async function openWeights() {
    await press(/^Kits/);
    await press(/^Home/);
  }
  await openWeights();
  await press(/^Your weights/);
  await choose('checkbox', '35 lb');
  await press('Save kit');
  await press('Back');
  for (let turn = 0; turn < 5; turn++) {
    await choose('radio', 'Kilograms');
    await choose('radio', 'Pounds');
  }
  await openWeights();
  expect(screen.getByRole('button', { name: 'Your weights, Kettlebell 35 lb' })).toBeOnTheScreen();
  expect(app.stored('profile')[0].units).toBe('km_lb');
});

test('an impossible 5 km time is refused, and one typed on a number pad is read', async () => {
  const app = await renderApp({ path: '/settings/profile' });
  type('5 km time', '2:30');
  await press('Save');
  expect(screen.getByText(/between 13:00 and 1:15:00/)).toBeOnTheScreen();
  type('5 km time', '24,30');
  await press('Save');
  expect(app.stored('profile')[0].fiveKmSec).toBe(1470);
});

test('a link opened while signed out is followed after signing in', async () => {
  const { api } = await renderApp({ signedIn: false });
  act(() => router.push('/settings/kit?id=gym'));
  await passTime();
  expect(screen).toHavePathname('/sign-in');
  await signInOnScreen(api, EMAIL);
  expect(screen.getByLabelText('Kit name')).toHaveDisplayValue('Gym');
});

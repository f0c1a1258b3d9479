import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { press, signInOnScreen } from './support/athlete';
import { choose, type } from './support/forms';
import { EMAIL, passTime, renderApp } from './support/renderApp';

async function writeMessage() {
  await press(/^Contact/);
  type('Subject', ' Sled <b>loads</b> ');
  type('Message', 'Line one\n“two” 🛷');
  await press('Send');
}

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

test('a link opened while signed out is followed after signing in', async () => {
  const { api } = await renderApp({ signedIn: false });
  act(() => router.push('/settings/kit?id=gym'));
  await passTime();
  expect(screen).toHavePathname('/sign-in');
  await signInOnScreen(api, EMAIL);
  expect(screen.getByLabelText('Kit name')).toHaveDisplayValue('Gym');
});

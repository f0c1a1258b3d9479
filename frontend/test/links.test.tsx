import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from 'expo-router/testing-library';
import { apiAddress } from '@/services/api/address';
import { press, signInOnScreen } from './support/athlete';
import { aWorkout } from './support/records';
import { EMAIL, renderApp } from './support/renderApp';

const records = [{ type: 'workout', record: aWorkout() }];
const heading = (name) => screen.getByRole('heading', { name });

describe.each([
  ['a program', '/program/open-intermediate-12w-4d', 'Open Race Build'],
  ['a workout', '/workout/workout', 'Three kilometres'],
  ['an event', '/race/berlin', 'Berlin Indoor Race'],
])('a link to %s', (_, path, title) => {
  it('opens it, and Back leads to Today', async () => {
    await renderApp({ path, records });
    expect(heading(title)).toBeOnTheScreen();
    await press('Back');
    expect(screen).toHavePathname('/');
  });

  it('is followed after signing in and onboarding', async () => {
    const { api } = await renderApp({ path, records, signedIn: false, profile: null });
    await signInOnScreen(api, EMAIL);
    fireEvent.press(screen.getByRole('radio', { name: 'Women’s' }));
    await press('Start training');
    expect(heading(title)).toBeOnTheScreen();
  });
});

it('asks our own server, and no other host, whether the phone is online', async () => {
  await renderApp();
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${apiAddress()}/health` }),
  );
});

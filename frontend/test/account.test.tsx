import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { planRecords } from '../../domain/test/support/livedPlan';
import { press, signInOnScreen } from './support/athlete';
import { aLog, aShortPlan, logChange } from './support/records';
import { EMAIL, passTime, renderApp } from './support/renderApp';
import { endWorkout, lapAfter, lockFor, saveWorkout, startWorkout } from './support/training';
import { saveRecords } from '@/store/records';

const NOW = '2027-01-11T09:00:00';
const NO_LOGS = 'No workouts logged yet';
const shortPlan = (id: string, fields = {}) => planRecords(aShortPlan(id, fields));

async function open(path: string) {
  act(() => router.navigate(path));
  await passTime();
}

async function deviceHolds(text: string) {
  const entries = await AsyncStorage.multiGet([...(await AsyncStorage.getAllKeys())]);
  return entries.flat().some((part) => part.includes(text));
}

async function logOffline() {
  const app = await startWorkout();
  await app.setOnline(false);
  await lapAfter(300);
  await endWorkout();
  await saveWorkout();
  return app;
}

test('acceptance 1: a new account has no plan on Today, and an empty Progress', async () => {
  const { api } = await renderApp({ signedIn: false, profile: null });
  await signInOnScreen(api, EMAIL);
  fireEvent.press(screen.getByRole('radio', { name: /Women/ }));
  await press('Start training');
  expect(screen.getByText('No plan yet')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Progress' }));
  await passTime();
  expect(screen.getByText(NO_LOGS)).toBeOnTheScreen();
});

test('acceptance 9: a workout logged in airplane mode is kept, and syncs after reconnecting', async () => {
  const app = await logOffline();
  await app.relaunch('/history');
  expect(screen.getByText('Three kilometres')).toBeOnTheScreen();
  await open('/settings/account');
  expect(screen.getByText(/^1 workout log/)).toBeOnTheScreen();
  expect(app.stored('workoutLog')).toEqual([]);

  await app.setOnline(true);
  expect(app.stored('workoutLog')).toMatchObject([{ totalDistanceM: 1000 }]);
  expect(screen.getByText('Nothing')).toBeOnTheScreen();
});

describe('syncing', () => {
  test('a failing server signs nobody out, and is tried again unasked', async () => {
    const app = await logOffline();
    app.api.network = 'failing';
    await passTime(60_000);
    expect(screen).toHavePathname('/');
    app.api.network = 'up';
    await passTime(300_000);
    expect(app.stored('workoutLog')).toHaveLength(1);
  });

  test('returning to the app fetches another device’s log at once', async () => {
    const { api } = await renderApp({ path: '/history', now: NOW });
    api.account(EMAIL).push(logChange({ title: 'From the tablet', oneOff: true }));
    await lockFor(1000);
    await passTime();
    expect(screen.getByText('From the tablet')).toBeOnTheScreen();
  });

  test('a record that the server refuses is shown as set aside, and not sent again unasked', async () => {
    const { api } = await renderApp({ path: '/settings/account', now: NOW });
    await act(() => saveRecords([{ type: 'workoutLog', record: { ...aLog(), rpe: 11 } }]));
    await passTime();
    expect(screen.getByText('Log of “Three kilometres”, Mon 4 Jan 2027')).toBeOnTheScreen();
    const uploads = () => api.requests.filter((route) => route === 'POST /sync').length;
    await press('Sync now');
    expect(uploads()).toBe(1);
    await press('Send again');
    expect(uploads()).toBe(2);
  });

  test('of two active plans the later stays, and the athlete is told once', async () => {
    const app = await renderApp({ now: NOW, records: shortPlan('here') });
    for (const change of shortPlan('there', { createdAt: '2027-01-05T09:00:00.000Z' })) {
      app.api.account(EMAIL).push(change);
    }
    await lockFor(1000);
    await passTime();
    expect(
      screen.getByText(/“Plan there”, stays active, and “Plan here” has ended/),
    ).toBeOnTheScreen();
    await press('OK');
    await app.relaunch();
    expect(screen.queryByText(/stays active/)).toBeNull();
  });
});

describe('a new phone', () => {
  test('never shows “No plan yet” or onboarding before the plan has arrived', async () => {
    const { api } = await renderApp({ signedIn: false, now: NOW, records: shortPlan('plan') });
    fireEvent.changeText(screen.getByLabelText('Email'), EMAIL);
    await press('Send code');
    fireEvent.changeText(screen.getByLabelText('6-digit code'), api.codes.get(EMAIL));
    api.delayMs = 2000;
    await press('Sign in');
    await passTime(1600);
    await passTime(100);
    expect(screen.getByLabelText('Getting your training')).toBeOnTheScreen();

    api.network = 'losing_replies';
    await passTime(2000);
    expect(screen.getByText('Your training has not arrived')).toBeOnTheScreen();
    Object.assign(api, { network: 'up', delayMs: 0 });
    await press('Try again');
    await passTime();
    expect(screen.getByText('Week 2 · Day 1')).toBeOnTheScreen();
  });

  test('a link opened while signed out is followed after signing in', async () => {
    const { api } = await renderApp({ signedIn: false, path: '/log/log', records: [logChange()] });
    await signInOnScreen(api, EMAIL);
    expect(screen).toHavePathname('/log/log');
  });
});

describe('leaving', () => {
  test('a 401 signs out, and keeps unsynced work for that account alone', async () => {
    const app = await logOffline();
    app.api.revokeTokens();
    await app.setOnline(true);
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);

    await signInOnScreen(app.api, 'kim@example.test');
    fireEvent.press(screen.getByRole('radio', { name: /Women/ }));
    await press('Start training');
    await open('/progress');
    expect(screen.getByText(NO_LOGS)).toBeOnTheScreen();
    expect(app.api.account('kim@example.test').stored('workoutLog')).toEqual([]);
    await open('/settings/account');
    await press('Sign out');

    await signInOnScreen(app.api, EMAIL);
    expect(app.stored('workoutLog')).toHaveLength(1);
  });

  test('signing out revokes the token and clears synced records from the device', async () => {
    const { api } = await renderApp({ path: '/settings/account', records: [logChange()] });
    expect(await deviceHolds('Three kilometres')).toBe(true);
    await press('Sign out');
    expect(screen).toHavePathname('/sign-in');
    expect(api.tokens.size).toBe(0);
    expect(await deviceHolds('Three kilometres')).toBe(false);
  });

  test('signing out first gives a restored server back the log that it lost', async () => {
    const app = await renderApp({ path: '/settings/account' });
    const restore = app.api.account(EMAIL).backUp();
    await act(() => saveRecords([logChange()]));
    await passTime();
    restore();
    expect(app.stored('workoutLog')).toEqual([]);
    await press('Sign out');
    expect(screen).toHavePathname('/sign-in');
    expect(app.stored('workoutLog')).toHaveLength(1);
  });

  test('signing out with unsynced work asks first, and the next connection uploads it and ends the session', async () => {
    const app = await logOffline();
    await open('/settings/account');
    await press('Sign out');
    await press('Sign out anyway');
    expect(await deviceHolds('Three kilometres')).toBe(true);
    await app.setOnline(true);
    expect([app.stored('workoutLog').length, app.api.tokens.size]).toEqual([1, 0]);
    expect(await deviceHolds('Three kilometres')).toBe(false);
  });

  test('deleting the account needs a connection, and then leaves nothing on the device', async () => {
    const app = await renderApp({ path: '/settings/account', records: [logChange()] });
    await app.setOnline(false);
    await press('Delete account');
    await press('Delete everything');
    expect(screen.getByText(/Deleting your account needs a connection/)).toBeOnTheScreen();

    await app.setOnline(true);
    await press('Delete account');
    await press('Delete everything');
    await passTime(2000);
    expect(screen.getByText(/have been deleted/)).toBeOnTheScreen();
    expect(await deviceHolds(app.userId)).toBe(false);
    expect(app.api.account(EMAIL).stored('workoutLog')).toEqual([]);
  });

  test('a device whose account was deleted elsewhere wipes itself and uploads nothing', async () => {
    const app = await logOffline();
    app.api.deleteAccount(EMAIL);
    await app.setOnline(true);
    expect(await deviceHolds(app.userId)).toBe(false);
    await signInOnScreen(app.api, EMAIL);
    expect(screen).toHavePathname('/onboarding');
    expect(app.api.account(EMAIL).stored('workoutLog')).toEqual([]);
  });

  test.each([
    ['Keep it', 1, '/'],
    ['Erase it', 0, '/onboarding'],
  ])('when a restore lost the whole account, “%s” leaves %i logs', async (choice, count, path) => {
    const app = await renderApp({ records: [logChange()] });
    app.api.revokeTokens();
    app.api.deleteAccount(EMAIL);
    await app.relaunch();
    await signInOnScreen(app.api, EMAIL);
    await press(choice);
    await passTime();
    expect(screen).toHavePathname(path);
    expect(app.api.account(EMAIL).stored('workoutLog')).toHaveLength(count);
    expect(await deviceHolds(`/${app.userId}/`)).toBe(false);
  });
});

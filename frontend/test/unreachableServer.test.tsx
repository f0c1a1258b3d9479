import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { press } from './support/athlete';
import { passTime, renderApp } from './support/renderApp';

const NO_WAY_BACK = /You cannot sign in again/;

describe('leaving the account', () => {
  test('offline, a stray tap on Sign out after a failed deletion only asks', async () => {
    const app = await renderApp({ path: '/settings/account' });
    await app.setOnline(false);
    await press('Delete account');
    await press('Delete everything');
    await press('Sign out');
    expect(screen.getByText(NO_WAY_BACK)).toBeOnTheScreen();
    await press('Cancel');
    expect(screen.getByText(/Deleting your account needs a connection/)).toBeOnTheScreen();
  });

  test('with a hanging server, Sign out asks within 5 s', async () => {
    const { api } = await renderApp({ path: '/settings/account' });
    api.delayMs = 600_000;
    await press('Sign out');
    await passTime(4000);
    expect(screen.getByText(NO_WAY_BACK)).toBeOnTheScreen();
    await press('Sign out anyway');
    expect(screen).toHavePathname('/sign-in');
  });
});

describe('a Contact message', () => {
  async function send(trouble: object) {
    const app = await renderApp({ path: '/settings' });
    act(() => router.push('/settings/contact'));
    await passTime();
    Object.assign(app.api, trouble);
    fireEvent.changeText(screen.getByLabelText('Subject'), 'Sled');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Is it included?');
    await press('Send');
    return app;
  }

  test('to a hanging server closes its form at once, and later closes no other screen', async () => {
    await send({ delayMs: 600_000 });
    expect(screen).toHavePathname('/settings');
    act(() => router.push('/settings/account'));
    await passTime(15_000);
    expect(screen).toHavePathname('/settings/account');
  });

  test('to a failing server is not blamed on the connection, and goes later', async () => {
    const app = await send({ network: 'failing' });
    expect(screen.getByText(/The server is not taking it just now/)).toBeOnTheScreen();
    app.api.network = 'up';
    await passTime(300_000);
    expect(app.stored('supportMessage')).toHaveLength(1);
  });
});

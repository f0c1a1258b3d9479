import { createHash } from 'node:crypto';
import { screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { press } from './support/athlete';
import { FakeApi } from './support/fakeApi';
import { EMAIL, passTime, renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

function apiWithGoogle() {
  const api = new FakeApi();
  api.authOptions = { codeDelivery: 'mail', providers: [{ id: 'google', name: 'Google' }] };
  api.tickets.set('granted', EMAIL);
  return api;
}

const browserReturns = (query: string) =>
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: `hyroxtraining://sign-in?${query}` });

test('the browser is sent a challenge, and the ticket is redeemed with its verifier', async () => {
  const api = apiWithGoogle();
  const adapter = jest.spyOn(api, 'adapter');
  await renderApp({ signedIn: false, api });
  browserReturns('ticket=granted');
  await press('Continue with Google');
  await passTime();
  expect(screen).toHavePathname('/');

  const start = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]);
  const [redeemed] = adapter.mock.calls.find(([{ url }]) => url === '/auth/social/verify');
  const { verifier } = JSON.parse(redeemed.data);
  expect(start.pathname).toBe('/auth/social/google/start');
  expect(start.searchParams.get('challenge')).toBe(
    createHash('sha256').update(verifier).digest('base64url'),
  );
});

test('an unverified address is explained, and backing out shows no error', async () => {
  await renderApp({ signedIn: false, api: apiWithGoogle() });
  browserReturns('error=email_unverified');
  await press('Continue with Google');
  expect(screen.getByRole('alert')).toHaveTextContent(/not verified/);
  browserReturns('error=cancelled');
  await press('Continue with Google');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a link with a ticket that this device never asked for signs nobody in', async () => {
  const { api } = await renderApp({
    signedIn: false,
    api: apiWithGoogle(),
    path: '/sign-in?ticket=granted',
  });
  expect(screen).toHavePathname('/sign-in');
  expect(api.requests).not.toContain('POST /auth/social/verify');
});

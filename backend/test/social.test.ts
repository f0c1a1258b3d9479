import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { decodeJwt, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { signedIn } from './support/caller';
import { startOpenIdProvider } from './support/openIdProvider';
import { newEmail, startTestServer } from './support/testServer';

const APP = 'hyroxtraining://sign-in';
const VERIFIER = 'v'.repeat(64);
const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let provider, server;

beforeAll(async () => {
  provider = await startOpenIdProvider();
  server = await startTestServer({
    OIDC_GOOGLE_ISSUER: provider.issuer.url,
    OIDC_GOOGLE_CLIENT_ID: 'our-app',
    OIDC_GOOGLE_CLIENT_SECRET: 'secret',
    OIDC_APPLE_ISSUER: provider.issuer.url,
    OIDC_APPLE_CLIENT_ID: 'our.service',
    OIDC_APPLE_TEAM_ID: 'TEAM',
    OIDC_APPLE_KEY_ID: 'KEY',
    OIDC_APPLE_PRIVATE_KEY: appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    OIDC_DOWN_ISSUER: `${provider.issuer.url}/gone`,
    OIDC_DOWN_CLIENT_ID: 'our-app',
    OIDC_DOWN_CLIENT_SECRET: 'secret',
    OIDC_UNUSED_CLIENT_ID: '',
  });
});
afterEach(() => provider.service.removeAllListeners());
afterAll(async () => {
  await server.close();
  await provider.stop();
});

async function follow(url, init) {
  const answer = await fetch(url, { ...init, redirect: 'manual' });
  return new URL(answer.headers.get('location'));
}

function startPath(id = 'google', returnTo = APP) {
  const challenge = createHash('sha256').update(VERIFIER).digest('base64url');
  return `/auth/social/${id}/start?${new URLSearchParams({ challenge, returnTo })}`;
}

function signsAs(claims) {
  const person = { sub: randomUUID(), email: newEmail(), email_verified: true, ...claims };
  provider.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, person));
}

const reachCallback = async (id) => follow(await follow(server.url + startPath(id)));

/** Does what the browser does, and gives the query that the app is opened with. */
async function visit(claims) {
  signsAs(claims);
  const back = await follow(await reachCallback());
  expect(back.href.startsWith(`${APP}?`)).toBe(true);
  return Object.fromEntries(back.searchParams);
}

const redeem = (ticket, verifier = VERIFIER) =>
  server.call('POST /auth/social/verify', { ticket, verifier });
const signIn = async (claims) => (await redeem((await visit(claims)).ticket)).body;

describe('social sign-in', () => {
  it('lists only the providers that are set up', async () => {
    const { providers } = (await server.call('GET /auth/options')).body;
    expect(providers.map(({ name }) => name)).toEqual(['Apple', 'Down', 'Google']);
    expect((await server.call(`GET ${startPath('unused')}`)).status).toBe(404);
  });

  it('joins the account that has the same verified address', async () => {
    const ada = await server.signIn();
    expect((await signIn({ email: ada.email.toUpperCase() })).userId).toBe(ada.userId);
  });

  it('keeps the account when the address at the provider changes', async () => {
    const first = await signIn({ sub: 'bo' });
    expect(first.token).toHaveLength(43);
    expect(await signIn({ sub: 'bo', email_verified: false })).toMatchObject({
      userId: first.userId,
      email: first.email,
    });
  });

  it.each([false, 'false', undefined])('links nothing when email_verified is %j', async (flag) => {
    const ada = await server.signIn();
    expect(await visit({ email: ada.email, email_verified: flag })).toEqual({
      error: 'email_unverified',
    });
  });

  it.each([
    ['issuer', { iss: 'https://other.example' }],
    ['audience', { aud: 'another-app' }],
    ['expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['lack of an expiry', { exp: undefined }],
    ['nonce', { nonce: 'another' }],
    ['lack of a nonce', { nonce: undefined }],
  ])('refuses a token for its %s', async (_what, claims) => {
    expect(await visit(claims)).toEqual({ error: 'provider_failed' });
  });

  it('refuses a token with another signature or none', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const header = { alg: 'RS256', kid: provider.issuer.keys.toJSON()[0].kid };
    const forgers = [
      (claims) => new SignJWT(claims).setProtectedHeader(header).sign(privateKey),
      (claims) => new UnsecuredJWT(claims).encode(),
    ];
    for (const forge of forgers) {
      const authorize = await follow(server.url + startPath());
      const idToken = await forge({
        ...decodeJwt(await provider.issuer.buildToken()),
        sub: 'forger',
        aud: 'our-app',
        nonce: authorize.searchParams.get('nonce'),
      });
      provider.service.once('beforeResponse', ({ body }) => (body.id_token = idToken));
      expect((await follow(await follow(authorize))).search).toBe('?error=provider_failed');
    }
  });

  it("takes Apple's posted callback, its flag as a string, and signs its client secret", async () => {
    signsAs({ email_verified: 'true' });
    let secret;
    provider.service.once('beforeResponse', (_answer, { headers }) => {
      secret = atob(headers.authorization.slice('Basic '.length)).split(':')[1];
    });
    const authorize = await follow(server.url + startPath('apple'));
    expect(authorize.searchParams.get('response_mode')).toBe('form_post');
    const { origin, pathname, searchParams } = await follow(authorize);
    const back = await follow(origin + pathname, { method: 'POST', body: searchParams });

    expect((await redeem(back.searchParams.get('ticket'))).status).toBe(200);
    expect(await jwtVerify(secret, appleKey.publicKey)).toMatchObject({
      protectedHeader: { kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'our.service', aud: provider.issuer.url },
    });
  });

  it("revokes Apple's token when the account is deleted, trying again if Apple is down", async () => {
    signsAs();
    provider.service.once('beforeResponse', ({ body }) => (body.refresh_token = 'from-apple'));
    const back = await follow(await reachCallback('apple'));
    const ada = signedIn(() => server.url, (await redeem(back.searchParams.get('ticket'))).body);
    const queued = () => server.sql('select refresh_token from token_revocations');
    provider.service.once('beforeRevoke', (answer) => (answer.statusCode = 503));

    expect((await ada.call('DELETE /me')).status).toBe(204);
    await expect.poll(() => server.lines.join()).toContain('could not be revoked');
    expect(await queued()).toEqual([{ refresh_token: 'from-apple' }]);

    const sent = vi.spyOn(globalThis, 'fetch');
    await server.sql('update token_revocations set next_try_at = now()');
    await server.restart();
    await expect.poll(queued).toEqual([]);
    const [, { body }] = sent.mock.calls.find(([url]) => String(url).endsWith('/revoke'));
    sent.mockRestore();
    expect(String(body)).toBe('token=from-apple&token_type_hint=refresh_token');
  });

  it("keeps no other provider's token", async () => {
    await signIn();
    const kept = `select * from social_identities where provider = 'google' and refresh_token is not null`;
    expect(await server.sql(kept)).toEqual([]);
  });

  it('gives a ticket once, for two minutes, to the holder of the verifier', async () => {
    const used = (await visit()).ticket;
    expect((await redeem(used)).status).toBe(200);
    expect((await redeem(used)).body.error.code).toBe('invalid_ticket');
    expect((await redeem((await visit()).ticket, 'w'.repeat(64))).status).toBe(400);
    const late = (await visit()).ticket;
    await server.sql(`update social_tickets set expires_at = expires_at - interval '2 minutes'`);
    expect((await redeem(late)).status).toBe(400);
  });

  it("takes a callback once, and not under another provider's name", async () => {
    signsAs();
    const callback = await reachCallback();
    await follow(callback);
    expect((await fetch(callback, { redirect: 'manual' })).status).toBe(400);
    const crossed = (await reachCallback()).href.replace('/google/', '/apple/');
    expect((await fetch(crossed, { redirect: 'manual' })).status).toBe(400);
  });

  it('returns to the app when the athlete cancels or the provider is down', async () => {
    const callback = await reachCallback();
    callback.searchParams.delete('code');
    callback.searchParams.set('error', 'access_denied');
    expect((await follow(callback)).href).toBe(`${APP}?error=cancelled`);
    expect((await follow(server.url + startPath('down'))).href).toBe(
      `${APP}?error=provider_failed`,
    );
  });

  it('sends a ticket only to our own addresses', async () => {
    const statusFor = async (returnTo) =>
      (await server.call(`GET ${startPath('google', returnTo)}`)).status;
    expect(await statusFor(`${server.url}/sign-in`)).toBe(302);
    expect(await statusFor('exp://127.0.0.1:8081/--/sign-in')).toBe(302);
    for (const foreign of ['https://other.example/', 'exp://other.example', 'other://x', '/path']) {
      expect(await statusFor(foreign)).toBe(400);
    }
  });
});

import { createRemoteJWKSet, importPKCS8, jwtVerify, type JWTVerifyGetKey, SignJWT } from 'jose';
import { z } from 'zod';
import { type Provider } from '../config/providers';
import { sha256 } from './secrets';

const PROVIDER_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SEC = 30;

const discoverySchema = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
  revocation_endpoint: z.url().optional(),
  token_endpoint_auth_methods_supported: z.array(z.string()).default([]),
});
type Discovery = z.infer<typeof discoverySchema> & { keys: JWTVerifyGetKey };

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

interface Attempt {
  redirectUri: string;
  nonce: string;
  providerVerifier: string;
}

export interface Claims {
  issuer: string;
  subject: string;
  /** Present only when the provider has verified it. */
  verifiedEmail?: string;
  /** Only Apple's is kept, because Apple requires that it is revoked with the account. */
  refreshToken?: string;
}

async function fetchOk(url: string, init?: RequestInit): Promise<Response> {
  const answer = await fetch(url, { ...init, signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) });
  if (!answer.ok) throw new Error(`${url} answered ${answer.status}.`);
  return answer;
}

const discoveries = new WeakMap<Provider, Discovery>();

async function discover(provider: Provider): Promise<Discovery> {
  const known = discoveries.get(provider);
  if (known) return known;
  const base = provider.issuer.replace(/\/$/, '');
  const answer = await fetchOk(`${base}/.well-known/openid-configuration`);
  const found = discoverySchema.parse(await answer.json());
  if (found.issuer.replace(/\/$/, '') !== base) {
    throw new Error(`${provider.issuer} calls itself ${found.issuer}.`);
  }
  const discovery = { ...found, keys: createRemoteJWKSet(new URL(found.jwks_uri)) };
  discoveries.set(provider, discovery);
  return discovery;
}

async function clientSecret({ credential, clientId, issuer }: Provider): Promise<string> {
  if (typeof credential === 'string') return credential;
  return new SignJWT({ iss: credential.teamId, sub: clientId, aud: issuer })
    .setProtectedHeader({ alg: 'ES256', kid: credential.keyId })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(credential.privateKey, 'ES256'));
}

export async function authorizationUrl(
  provider: Provider,
  state: string,
  attempt: Attempt,
): Promise<string> {
  const url = new URL((await discover(provider)).authorization_endpoint);
  const query = {
    response_type: 'code',
    scope: 'openid email',
    client_id: provider.clientId,
    redirect_uri: attempt.redirectUri,
    state,
    nonce: attempt.nonce,
    code_challenge: sha256(attempt.providerVerifier),
    code_challenge_method: 'S256',
    // Apple gives the email address only to a callback that it may POST to.
    ...(provider.id === 'apple' && { response_mode: 'form_post' }),
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

async function postAsClient(
  provider: Provider,
  url: string,
  fields: Record<string, string>,
): Promise<Response> {
  const discovery = await discover(provider);
  const secret = await clientSecret(provider);
  const inBody = discovery.token_endpoint_auth_methods_supported.includes('client_secret_post');
  const basic = btoa([provider.clientId, secret].map(encodeURIComponent).join(':'));
  return fetchOk(url, {
    method: 'POST',
    headers: inBody ? {} : { authorization: `Basic ${basic}` },
    body: new URLSearchParams({
      ...fields,
      ...(inBody && { client_id: provider.clientId, client_secret: secret }),
    }),
  });
}

export async function revokeRefreshToken(provider: Provider, token: string): Promise<void> {
  const { revocation_endpoint: url } = await discover(provider);
  if (!url) throw new Error(`${provider.issuer} names no revocation endpoint.`);
  await postAsClient(provider, url, { token, token_type_hint: 'refresh_token' });
}

/** Throws unless the ID token's signature, issuer, audience, expiry and nonce all hold. */
export async function redeemCode(
  provider: Provider,
  code: string,
  attempt: Attempt,
): Promise<Claims> {
  const { issuer, keys, token_endpoint: tokenUrl } = await discover(provider);
  const answer = await postAsClient(provider, tokenUrl, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: attempt.redirectUri,
    code_verifier: attempt.providerVerifier,
  });
  const tokens = tokensSchema.parse(await answer.json());
  const { payload } = await jwtVerify(tokens.id_token, keys, {
    // Google documents its issuer both with and without the scheme.
    issuer: provider.id === 'google' ? [issuer, new URL(issuer).host] : issuer,
    audience: provider.clientId,
    requiredClaims: ['exp'],
    clockTolerance: CLOCK_TOLERANCE_SEC,
  });
  if (payload.nonce !== attempt.nonce) throw new Error('The ID token has the wrong nonce.');
  if (!payload.sub) throw new Error('The ID token names nobody.');
  // Apple sends this flag as a string.
  const verified = payload.email_verified === true || payload.email_verified === 'true';
  const email = typeof payload.email === 'string' ? payload.email : undefined;
  const refreshToken = provider.id === 'apple' ? tokens.refresh_token : undefined;
  return {
    issuer,
    subject: payload.sub,
    verifiedEmail: verified ? email : undefined,
    refreshToken,
  };
}

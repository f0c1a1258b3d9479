import { codeRequestSchema, type SignInAnswer } from '@hyrox/domain/model/api';
import { type Provider } from '../config/providers';
import {
  findLinkedUserId,
  findOrCreateUser,
  findUser,
  linkIdentity,
} from '../repository/accountRepository';
import { type Db } from '../repository/connection/connection';
import {
  consumeFlow,
  consumeTicket,
  insertFlow,
  insertTicket,
  type SocialFlow,
} from '../repository/signInRepository';
import { authorizationUrl, type Claims, redeemCode } from '../security/openId';
import { isOwnAddress } from '../security/returnAddress';
import { randomSecret, sha256 } from '../security/secrets';
import { openSession } from './accountService';
import { type Context } from './context';
import { Failure, found } from './failure';
import { socialStartLimits, spend } from './limitService';

/** Time to type a password and pass a second factor at the provider. */
const FLOW_LIFE_SEC = 15 * 60;
const TICKET_LIFE_SEC = 2 * 60;
const EXPIRED = 'This sign-in has expired. Go back to the app and start again.';

type Outcome = { ticket: string } | { error: 'cancelled' | 'email_unverified' | 'provider_failed' };

interface Visit {
  providerId: string;
  /** This server's origin, as the browser reaches it. */
  origin: string;
}

function providerOf({ settings }: Context, { providerId }: Visit): Provider {
  const provider = settings.providers.find(({ id }) => id === providerId);
  return found(provider, 'way to sign in');
}

function callbackUrl({ origin, providerId }: Visit): string {
  return `${origin}/auth/social/${providerId}/callback`;
}

function backToApp(returnTo: string, outcome: Outcome): string {
  const url = new URL(returnTo);
  for (const [name, value] of Object.entries(outcome)) url.searchParams.set(name, value);
  return url.href;
}

function providerFailed({ log }: Context, provider: Provider, error: unknown): Outcome {
  log.error({ err: error }, `Sign-in with ${provider.name} failed.`);
  return { error: 'provider_failed' };
}

/** Gives the address that the browser goes to next. */
export async function startSocialSignIn(
  context: Context,
  visit: Visit & { challenge: string; returnTo: string; client: string },
): Promise<string> {
  const { db, settings } = context;
  const provider = providerOf(context, visit);
  if (!isOwnAddress(visit.returnTo, visit.origin, settings.production)) {
    throw new Failure('invalid_request', "returnTo must be the app's own address.");
  }
  await spend(db, socialStartLimits(settings, visit.client));
  const state = randomSecret();
  const flow = {
    stateHash: sha256(state),
    provider: provider.id,
    nonce: randomSecret(),
    providerVerifier: randomSecret(),
    appChallenge: visit.challenge,
    returnTo: new URL(visit.returnTo).href,
  };
  await insertFlow(db, flow, FLOW_LIFE_SEC);
  return authorizationUrl(provider, state, { ...flow, redirectUri: callbackUrl(visit) }).catch(
    (error: unknown) => backToApp(flow.returnTo, providerFailed(context, provider, error)),
  );
}

/** An address that the provider has not verified could be anyone's, so it neither finds nor makes an account. */
async function accountFor(db: Db, claims: Claims): Promise<string | undefined> {
  const linked = await findLinkedUserId(db, claims);
  if (linked) return linked;
  const email = codeRequestSchema.safeParse({ email: claims.verifiedEmail }).data?.email;
  return email && (await findOrCreateUser(db, email)).id;
}

async function issueTicket(
  db: Db,
  claims: Claims,
  { provider, appChallenge }: SocialFlow,
): Promise<Outcome> {
  const userId = await accountFor(db, claims);
  if (!userId) return { error: 'email_unverified' };
  const { issuer, subject, refreshToken } = claims;
  await linkIdentity(db, { issuer, subject, userId, provider, refreshToken });
  const ticket = randomSecret();
  await insertTicket(db, { ticketHash: sha256(ticket), appChallenge, userId }, TICKET_LIFE_SEC);
  return { ticket };
}

/** Takes the provider's answer, and gives the app's address with a ticket or an error. */
export async function finishSocialSignIn(
  context: Context,
  visit: Visit & { state: string; code?: string },
): Promise<string> {
  const provider = providerOf(context, visit);
  const flow = await consumeFlow(context.db, sha256(visit.state));
  if (flow?.provider !== provider.id) throw new Failure('invalid_request', EXPIRED);
  if (!visit.code) return backToApp(flow.returnTo, { error: 'cancelled' });
  const attempt = { ...flow, redirectUri: callbackUrl(visit) };
  const outcome = await redeemCode(provider, visit.code, attempt).then(
    (claims) => issueTicket(context.db, claims, flow),
    (error: unknown) => providerFailed(context, provider, error),
  );
  return backToApp(flow.returnTo, outcome);
}

/** Another app can catch the redirect and its ticket, but only the one that started has the verifier. */
export async function redeemTicket(
  { db }: Context,
  { ticket, verifier }: { ticket: string; verifier: string },
): Promise<SignInAnswer> {
  const issued = await consumeTicket(db, sha256(ticket));
  const user = issued?.appChallenge === sha256(verifier) && (await findUser(db, issued.userId));
  if (!user) throw new Failure('invalid_ticket', EXPIRED);
  return openSession(db, user);
}

import { type SignInAnswer } from '@hyrox/domain/model/api';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { deviceStore } from '../storage/deviceStore';
import { apiAddress } from './address';
import { verifySocialTicket } from './authApi';
import { type ProviderReply, returnAddress, visitProvider } from './providerBrowser';

/** On disk, because the page or the app may be gone by the time the provider sends the athlete back. */
const VERIFIER_KEY = 'socialVerifier';

async function challengeOf(verifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Resolves to nothing when the athlete backs out, or when the reply will arrive as a link. */
export async function startSocialSignIn(providerId: string): Promise<ProviderReply | undefined> {
  const verifier = randomUUID() + randomUUID();
  await deviceStore.update([], () => [[VERIFIER_KEY, verifier]]);
  const query = new URLSearchParams({
    challenge: await challengeOf(verifier),
    returnTo: returnAddress(),
  });
  return visitProvider(`${apiAddress()}/auth/social/${providerId}/start?${query}`);
}

/**
 * Resolves to nothing unless this device began a sign-in that is still open, so a link from someone
 * else does nothing, and neither does the second copy of a reply that Android delivers twice.
 */
export async function finishSocialSignIn({
  ticket,
  error,
}: ProviderReply): Promise<SignInAnswer | undefined> {
  let verifier: string | undefined;
  await deviceStore.update([VERIFIER_KEY], ([stored]) => {
    verifier = stored;
    return [[VERIFIER_KEY, undefined]];
  });
  if (!verifier || error === 'cancelled') return undefined;
  if (error === 'email_unverified') {
    throw new Error('That account’s email address is not verified. Use an email code instead.');
  }
  if (!ticket) throw new Error('That sign-in did not go through. Try again, or use an email code.');
  return verifySocialTicket(ticket, verifier);
}

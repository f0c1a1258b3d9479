import { type SignInAnswer } from '@hyrox/domain/model/api';

// A browser has no keychain, and expo-secure-store throws there.
const KEY = 'signIn';

export async function readSignIn(): Promise<SignInAnswer | undefined> {
  const text = localStorage.getItem(KEY);
  return text ? (JSON.parse(text) as SignInAnswer) : undefined;
}

export async function writeSignIn(signIn: SignInAnswer | undefined): Promise<void> {
  if (signIn) localStorage.setItem(KEY, JSON.stringify(signIn));
  else localStorage.removeItem(KEY);
}

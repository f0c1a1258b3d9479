import { type SignInAnswer } from '@hyrox/domain/model/api';
import { readSecret, writeSecret } from './secrets';

const SIGN_IN = 'signIn';
const SIGN_OUTS = 'signOuts';

async function read<T>(key: string): Promise<T | undefined> {
  const text = await readSecret(key);
  return text ? (JSON.parse(text) as T) : undefined;
}

export function readSignIn(): Promise<SignInAnswer | undefined> {
  return read(SIGN_IN);
}

export function writeSignIn(signIn: SignInAnswer | undefined): Promise<void> {
  return writeSecret(SIGN_IN, JSON.stringify(signIn));
}

/** The sessions that the athlete has left, and that the server has yet to hear of. */
export async function readSignOuts(): Promise<SignInAnswer[]> {
  return (await read<SignInAnswer[]>(SIGN_OUTS)) ?? [];
}

export function writeSignOuts(signOuts: SignInAnswer[]): Promise<void> {
  return writeSecret(SIGN_OUTS, signOuts.length > 0 ? JSON.stringify(signOuts) : undefined);
}

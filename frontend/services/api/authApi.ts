import { type AuthOptions, type SignInAnswer } from '@hyrox/domain/model/api';
import { call } from './client';

export function fetchAuthOptions(): Promise<AuthOptions> {
  return call({ url: '/auth/options' });
}

export function requestCode(email: string): Promise<Pick<AuthOptions, 'codeDelivery'>> {
  return call({ method: 'POST', url: '/auth/code/request', data: { email } });
}

export function verifyCode(email: string, code: string, attempt?: string): Promise<SignInAnswer> {
  return call({ method: 'POST', url: '/auth/code/verify', data: { email, code, attempt } });
}

export function verifySocialTicket(ticket: string, verifier: string): Promise<SignInAnswer> {
  return call({ method: 'POST', url: '/auth/social/verify', data: { ticket, verifier } });
}

export async function revokeToken(token: string): Promise<void> {
  await call({ method: 'POST', url: '/auth/sign-out', data: {}, token });
}

export async function deleteMe(token: string): Promise<void> {
  await call({ method: 'DELETE', url: '/me', token });
}

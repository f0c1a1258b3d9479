import { claimRevocation, deleteRevocation } from '../repository/revocationRepository';
import { revokeRefreshToken } from '../security/openId';
import { type Context } from './context';

const RETRY_AFTER_SEC = 60 * 60;

/** Revokes a deleted account's token at its provider. False when none is due. */
export async function revokeNextToken({ db, settings, log }: Context): Promise<boolean> {
  const due = await claimRevocation(db, RETRY_AFTER_SEC);
  if (!due) return false;
  try {
    const provider = settings.providers.find(({ id }) => id === due.provider);
    if (!provider) throw new Error(`Sign-in with ${due.provider} is no longer set up.`);
    await revokeRefreshToken(provider, due.refreshToken);
    await deleteRevocation(db, due.refreshToken);
  } catch (error) {
    log.error({ err: error }, 'A token could not be revoked. It will be tried again.');
  }
  return true;
}

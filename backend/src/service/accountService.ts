import { type SignInAnswer } from '@hyrox/domain/model/api';
import {
  deleteSession,
  deleteUser,
  findSession,
  insertSession,
  markSessionUsed,
  type User,
} from '../repository/accountRepository';
import { type Db } from '../repository/connection/connection';
import { deleteCounters } from '../repository/limitRepository';
import { type Head } from '../repository/recordRepository';
import { deleteCode } from '../repository/signInRepository';
import { randomSecret, sha256 } from '../security/secrets';
import { type Context } from './context';
import { accountDeleted, Failure } from './failure';
import { limitSubject } from './limitService';

export interface Session {
  tokenHash: string;
  user: User;
  /** Where the account's history ended when the request arrived. */
  head: Head;
}

export async function openSession(db: Db, user: User): Promise<SignInAnswer> {
  const token = randomSecret();
  await insertSession(db, sha256(token), user.id);
  return { token, userId: user.id, email: user.email };
}

export async function authenticate(
  { db, settings }: Context,
  token: string | undefined,
): Promise<Session> {
  const tokenHash = sha256(token ?? '');
  const session = token ? await findSession(db, tokenHash) : undefined;
  if (!session) throw new Failure('unauthorized', 'Sign in to continue.');
  const { user, head, idleDays } = session;
  if (!user || !head) throw accountDeleted();
  // An expired session keeps its row, so that its device can still be told of a later deletion.
  if (idleDays > settings.sessionIdleDays) {
    throw new Failure('unauthorized', 'This sign-in has expired. Sign in again.');
  }
  if (idleDays > 0) await markSessionUsed(db, tokenHash);
  return { tokenHash, user, head };
}

export function signOut({ db }: Context, session: Session): Promise<void> {
  return deleteSession(db, session.tokenHash);
}

export function deleteAccount({ db }: Context, { user }: Session): Promise<void> {
  return db.transaction(async (tx) => {
    await deleteCode(tx, user.email);
    await deleteCounters(tx, [user.email, user.id].map(limitSubject));
    await deleteUser(tx, user.id);
  });
}

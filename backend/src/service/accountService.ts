import { type SignInAnswer } from '@hyrox/domain/model/api';
import {
  deleteSession,
  deleteUser,
  findSession,
  insertSession,
  type User,
} from '../repository/accountRepository';
import { type Db } from '../repository/connection/connection';
import { deleteCounters } from '../repository/limitRepository';
import { deleteCode } from '../repository/signInRepository';
import { randomSecret, sha256 } from '../security/secrets';
import { type Context } from './context';
import { accountDeleted, Failure } from './failure';
import { limitSubject } from './limitService';

export interface Session {
  tokenHash: string;
  user: User;
}

export async function openSession(db: Db, user: User): Promise<SignInAnswer> {
  const token = randomSecret();
  await insertSession(db, sha256(token), user.id);
  return { token, userId: user.id, email: user.email };
}

export async function authenticate({ db }: Context, token: string | undefined): Promise<Session> {
  const tokenHash = sha256(token ?? '');
  const session = token ? await findSession(db, tokenHash) : undefined;
  if (!session) throw new Failure('unauthorized', 'Sign in to continue.');
  if (!session.user) throw accountDeleted();
  return { tokenHash, user: session.user };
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

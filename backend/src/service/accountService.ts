import { type SignInAnswer } from '@hyrox/domain/model/api';
import { SetupError } from '../config/setupError';
import {
  deleteSessions,
  deleteUsers,
  findSession,
  insertSession,
  markSessionUsed,
  type User,
} from '../repository/accountRepository';
import { type Db } from '../repository/connection/connection';
import { noteErased, readErased } from '../repository/erasureFile';
import { deleteCounters } from '../repository/limitRepository';
import { type Head } from '../repository/recordRepository';
import { deleteCodes } from '../repository/signInRepository';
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

export async function signOut({ db, settings }: Context, { tokenHash }: Session): Promise<void> {
  await deleteSessions(db, [tokenHash]);
  await noteErased(settings.erasureFile, 'session', tokenHash);
}

export async function deleteAccount(context: Context, { user }: Session): Promise<void> {
  const { db, settings } = context;
  await deleteCodes(db, user.email);
  await deleteCounters(db, [user.email, user.id].map(limitSubject));
  await deleteUsers(db, [user.id]);
  // Noted only now, or a deletion that the athlete saw fail would happen at the next start.
  await noteErased(settings.erasureFile, 'account', user.id);
  context.wakeChores();
}

/** Takes back out what a restored backup has brought in. */
export async function eraseAgain({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<void> {
  const erased = await readErased(settings.erasureFile).catch(({ message }: Error) => {
    throw new SetupError(`ERASURE_FILE must be a file that the server can write: ${message}`);
  });
  await deleteUsers(db, erased.account);
  await deleteSessions(db, erased.session);
}

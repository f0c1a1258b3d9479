import { and, eq, sql } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { oncePerDb } from './prepared';
import { sessions, socialIdentities, users } from './tables';

export interface User {
  id: string;
  email: string;
}

export interface Identity {
  issuer: string;
  subject: string;
}

const userColumns = { id: users.id, email: users.email };

export async function findOrCreateUser(db: Db, email: string): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning(userColumns);
  if (!user) throw new Error('The account was neither found nor made.');
  return user;
}

export async function findUser(db: Db, id: string): Promise<User | undefined> {
  const [user] = await db.select(userColumns).from(users).where(eq(users.id, id));
  return user;
}

/** Every table that names a user cascades from this row. */
export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.delete(users).where(eq(users.id, id));
}

export async function insertSession(db: Db, tokenHash: string, userId: string): Promise<void> {
  await db.insert(sessions).values({ tokenHash, userId });
}

const sessionQuery = oncePerDb((db) =>
  db
    .select({ user: userColumns })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** `user` is null for a session whose account was deleted. */
export async function findSession(
  db: Db,
  tokenHash: string,
): Promise<{ user: User | null } | undefined> {
  const [session] = await sessionQuery(db).execute({ tokenHash });
  return session;
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function findLinkedUserId(db: Db, identity: Identity): Promise<string | undefined> {
  const { issuer, subject, userId } = socialIdentities;
  const [link] = await db
    .select({ userId })
    .from(socialIdentities)
    .where(and(eq(issuer, identity.issuer), eq(subject, identity.subject)));
  return link?.userId;
}

export async function linkIdentity(db: Db, identity: Identity, userId: string): Promise<void> {
  await db
    .insert(socialIdentities)
    .values({ ...identity, userId })
    .onConflictDoNothing();
}

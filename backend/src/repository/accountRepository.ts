import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { TODAY } from './clock';
import { type Db } from './connection/connection';
import { oncePerDb } from './prepared';
import { type Head, headColumns } from './recordRepository';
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

/** Every table that names a user cascades from its row. A provider's token stays until it is revoked. */
export async function deleteUsers(db: Db, ids: string[]): Promise<void> {
  await db.execute(sql`with gone as (
      delete from users where id = any (${sql.param(ids)}::uuid[]) returning id
    ), blanked as (
      update sessions set user_id = null, last_used_on = null where user_id in (select id from gone)
    )
    insert into token_revocations (refresh_token, provider)
    select refresh_token, provider from social_identities
    where user_id in (select id from gone) and refresh_token is not null`);
}

export async function insertSession(db: Db, tokenHash: string, userId: string): Promise<void> {
  await db.insert(sessions).values({ tokenHash, userId });
}

const sessionQuery = oncePerDb((db) =>
  db
    .select({
      user: userColumns,
      head: headColumns,
      idleDays: sql<number>`${TODAY} - ${sessions.lastUsedOn}`,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** The head comes with it, so that a sync that finds nothing new costs this one query. */
interface FoundSession {
  /** Null, as is `head`, once the account is deleted. */
  user: User | null;
  head: Head | null;
  idleDays: number;
}

export async function findSession(db: Db, tokenHash: string): Promise<FoundSession | undefined> {
  const [session] = await sessionQuery(db).execute({ tokenHash });
  return session;
}

export async function markSessionUsed(db: Db, tokenHash: string): Promise<void> {
  await db
    .update(sessions)
    .set({ lastUsedOn: TODAY })
    .where(and(eq(sessions.tokenHash, tokenHash), isNotNull(sessions.userId)));
}

export async function deleteSessions(db: Db, tokenHashes: string[]): Promise<void> {
  await db.delete(sessions).where(sql`${sessions.tokenHash} = any (${sql.param(tokenHashes)})`);
}

export async function findLinkedUserId(db: Db, identity: Identity): Promise<string | undefined> {
  const { issuer, subject, userId } = socialIdentities;
  const [link] = await db
    .select({ userId })
    .from(socialIdentities)
    .where(and(eq(issuer, identity.issuer), eq(subject, identity.subject)));
  return link?.userId;
}

export async function linkIdentity(
  db: Db,
  link: typeof socialIdentities.$inferInsert & { provider: string },
): Promise<void> {
  const { issuer, subject } = socialIdentities;
  const { provider, refreshToken } = link;
  await db
    .insert(socialIdentities)
    .values(link)
    .onConflictDoUpdate({ target: [issuer, subject], set: { provider, refreshToken } });
}

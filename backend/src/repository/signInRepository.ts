import { and, desc, eq, gt, isNull, lt, ne, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { NOW, secondsFromNow } from './clock';
import { type Db } from './connection/connection';
import { rateLimits, signInCodes, socialFlows, socialTickets, tokenRevocations } from './tables';

interface HashedCode {
  email: string;
  salt: string;
  codeHash: string;
}

export type SocialFlow = Omit<typeof socialFlows.$inferSelect, 'expiresAt'>;
type SocialTicket = Omit<typeof socialTickets.$inferSelect, 'expiresAt'>;

const { email, salt, tries, usedBy, expiresAt } = signInCodes;

/** The address's newest `kept` codes stay. */
export async function addCode(
  db: Db,
  code: HashedCode,
  { lifeSec, kept }: { lifeSec: number; kept: number },
): Promise<void> {
  await db.insert(signInCodes).values({ ...code, tries: 0, expiresAt: secondsFromNow(lifeSec) });
  const own = eq(email, code.email);
  const newest = db.select({ salt }).from(signInCodes).where(own).orderBy(desc(expiresAt));
  await db.delete(signInCodes).where(and(own, notInArray(salt, newest.limit(kept))));
}

function openTo(attemptHash: string): SQL | undefined {
  return or(isNull(usedBy), eq(usedBy, attemptHash));
}

/** Counts the try before the guess is looked at, so that guesses sent at once gain no extra tries. */
export function spendTry(
  db: Db,
  guess: { email: string; attemptHash: string },
  maxTries: number,
): Promise<HashedCode[]> {
  const live = and(lt(tries, maxTries), gt(expiresAt, NOW));
  return db
    .update(signInCodes)
    .set({ tries: sql`${tries} + 1` })
    .where(and(eq(email, guess.email), live, openTo(guess.attemptHash)))
    .returning();
}

/** True for one attempt only, however many hold the right code. The address's other codes go. */
export async function claimCode(db: Db, code: HashedCode, attemptHash: string): Promise<boolean> {
  const own = eq(email, code.email);
  const claimed = await db
    .update(signInCodes)
    .set({ usedBy: attemptHash, tries: sql`${tries} - 1` })
    .where(and(own, eq(salt, code.salt), openTo(attemptHash)))
    .returning();
  if (claimed.length === 0) return false;
  await db.delete(signInCodes).where(and(own, ne(salt, code.salt)));
  return true;
}

export async function deleteCodes(db: Db, address: string): Promise<void> {
  await db.delete(signInCodes).where(eq(email, address));
}

export async function insertFlow(db: Db, flow: SocialFlow, lifeSec: number): Promise<void> {
  await db.insert(socialFlows).values({ ...flow, expiresAt: secondsFromNow(lifeSec) });
}

export async function consumeFlow(db: Db, stateHash: string): Promise<SocialFlow | undefined> {
  const [flow] = await db
    .delete(socialFlows)
    .where(and(eq(socialFlows.stateHash, stateHash), gt(socialFlows.expiresAt, NOW)))
    .returning();
  return flow;
}

export async function insertTicket(db: Db, ticket: SocialTicket, lifeSec: number): Promise<void> {
  await db.insert(socialTickets).values({ ...ticket, expiresAt: secondsFromNow(lifeSec) });
}

export async function consumeTicket(db: Db, ticketHash: string): Promise<SocialTicket | undefined> {
  const [ticket] = await db
    .delete(socialTickets)
    .where(and(eq(socialTickets.ticketHash, ticketHash), gt(socialTickets.expiresAt, NOW)))
    .returning();
  return ticket;
}

export async function deleteExpired(db: Db): Promise<void> {
  for (const table of [signInCodes, socialFlows, socialTickets, rateLimits, tokenRevocations]) {
    await db.delete(table).where(lt(table.expiresAt, NOW));
  }
}

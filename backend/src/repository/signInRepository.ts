import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { NOW, secondsFromNow } from './clock';
import { type Db } from './connection/connection';
import { rateLimits, signInCodes, socialFlows, socialTickets } from './tables';

interface HashedCode {
  email: string;
  salt: string;
  codeHash: string;
}

export type SocialFlow = Omit<typeof socialFlows.$inferSelect, 'expiresAt'>;
type SocialTicket = Omit<typeof socialTickets.$inferSelect, 'expiresAt'>;

export async function replaceCode(db: Db, code: HashedCode, lifeSec: number): Promise<void> {
  const row = { ...code, tries: 0, expiresAt: secondsFromNow(lifeSec) };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Counts the try before the guess is looked at, so that guesses sent at once gain no extra tries. */
export async function spendTry(
  db: Db,
  email: string,
  maxTries: number,
): Promise<HashedCode | undefined> {
  const { tries, expiresAt } = signInCodes;
  const [code] = await db
    .update(signInCodes)
    .set({ tries: sql`${tries} + 1` })
    .where(and(eq(signInCodes.email, email), lt(tries, maxTries), gt(expiresAt, NOW)))
    .returning();
  return code;
}

/** True for one caller only, however many hold the right code. */
export async function consumeCode(db: Db, code: HashedCode): Promise<boolean> {
  const consumed = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, code.email), eq(signInCodes.codeHash, code.codeHash)))
    .returning();
  return consumed.length > 0;
}

export async function deleteCode(db: Db, email: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.email, email));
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
  for (const table of [signInCodes, socialFlows, socialTickets, rateLimits]) {
    await db.delete(table).where(lt(table.expiresAt, NOW));
  }
}

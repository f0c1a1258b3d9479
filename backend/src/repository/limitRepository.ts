import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { NOW, secondsFromNow } from './clock';
import { type Db } from './connection/connection';
import { rateLimits } from './tables';

const { subject, rule, used, expiresAt } = rateLimits;

export interface Counter {
  subject: string;
  rule: string;
  windowSec: number;
}

/** Adds one use. A window opens with its first use, and later ones do not extend it. */
export async function countUse(
  db: Db,
  { windowSec, ...key }: Counter,
): Promise<{ used: number; secondsLeft: number }> {
  const open = gt(expiresAt, NOW);
  const [counted] = await db
    .insert(rateLimits)
    .values({ subject: key.subject, rule: key.rule, used: 1, expiresAt: secondsFromNow(windowSec) })
    .onConflictDoUpdate({
      target: [subject, rule],
      set: {
        used: sql`case when ${open} then ${used} + 1 else 1 end`,
        expiresAt: sql`case when ${open} then ${expiresAt} else excluded.expires_at end`,
      },
    })
    .returning({
      used,
      secondsLeft: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::integer`,
    });
  if (!counted) throw new Error('The use was not counted.');
  return counted;
}

export async function uncountUse(db: Db, counter: Counter): Promise<void> {
  await db
    .update(rateLimits)
    .set({ used: sql`${used} - 1` })
    .where(and(eq(subject, counter.subject), eq(rule, counter.rule), gt(used, 0)));
}

export async function deleteCounters(db: Db, subjects: string[]): Promise<void> {
  await db.delete(rateLimits).where(inArray(subject, subjects));
}

import { eq, inArray, lte } from 'drizzle-orm';
import { NOW, secondsFromNow } from './clock';
import { type Db } from './connection/connection';
import { tokenRevocations } from './tables';

const { refreshToken, provider, nextTryAt } = tokenRevocations;

/** Takes one token that is due, and hides it from every copy of the server for `holdSec`. */
export async function claimRevocation(
  db: Db,
  holdSec: number,
): Promise<{ refreshToken: string; provider: string } | undefined> {
  const due = db
    .select({ refreshToken })
    .from(tokenRevocations)
    .where(lte(nextTryAt, NOW))
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(tokenRevocations)
    .set({ nextTryAt: secondsFromNow(holdSec) })
    .where(inArray(refreshToken, due))
    .returning({ refreshToken, provider });
  return claimed;
}

export async function deleteRevocation(db: Db, token: string): Promise<void> {
  await db.delete(tokenRevocations).where(eq(refreshToken, token));
}

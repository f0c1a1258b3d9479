import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { NOW, secondsFromNow } from './clock';
import { type Db } from './connection/connection';
import { supportMessages } from './tables';

interface Message {
  userId: string;
  id: string;
  subject: string;
  body: string;
}

const { userId, id, nextTryAt, mailedAt } = supportMessages;

/** Takes one unsent message and hides it from every copy of the server for `holdSec`. */
export async function claimUnsent(db: Db, holdSec: number): Promise<Message | undefined> {
  const due = db
    .select({ userId, id })
    .from(supportMessages)
    .where(and(isNull(mailedAt), lte(nextTryAt, NOW)))
    .orderBy(nextTryAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [message] = await db
    .update(supportMessages)
    .set({ nextTryAt: secondsFromNow(holdSec) })
    .where(sql`(${userId}, ${id}) = ${due}`)
    .returning();
  return message;
}

export async function markMailed(db: Db, message: Message): Promise<void> {
  await db
    .update(supportMessages)
    .set({ mailedAt: NOW })
    .where(and(eq(userId, message.userId), eq(id, message.id)));
}

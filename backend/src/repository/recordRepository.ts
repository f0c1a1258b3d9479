import { and, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { historyMarks, records, users } from './tables';

export type StoredRecord = Omit<typeof records.$inferSelect, 'userId'>;

/** A point in an account's history, with the mark of a write at or after it. */
export interface Point {
  position: number;
  mark: string;
}

const { id, type, position, format, body } = records;
const recordColumns = { id, type, position, format, body };
const headColumns = { position: users.headPosition, mark: users.headMark };

/** Holds off this account's other writers until the transaction ends. Undefined once it is deleted. */
export async function lockHead(tx: Db, userId: string): Promise<Point | undefined> {
  const [head] = await tx
    .select(headColumns)
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return head;
}

/** The end of the history, and how far it reached when `mark` was made: null for an unknown mark. */
export async function findHead(
  db: Db,
  userId: string,
  mark: string,
): Promise<{ head: Point; markedPosition: number | null } | undefined> {
  const [found] = await db
    .select({ head: headColumns, markedPosition: historyMarks.position })
    .from(users)
    .leftJoin(historyMarks, and(eq(historyMarks.userId, users.id), eq(historyMarks.mark, mark)))
    .where(eq(users.id, userId));
  return found;
}

export function findRecords(db: Db, userId: string, ids: string[]): Promise<StoredRecord[]> {
  return db
    .select(recordColumns)
    .from(records)
    .where(and(eq(records.userId, userId), inArray(id, ids)));
}

export async function writeRecords(
  tx: Db,
  userId: string,
  written: StoredRecord[],
  head: Point,
): Promise<void> {
  await tx
    .insert(records)
    .values(written.map((record) => ({ ...record, userId })))
    .onConflictDoUpdate({
      target: [records.userId, id, type],
      set: {
        position: sql`excluded.position`,
        format: sql`excluded.format`,
        body: sql`excluded.body`,
      },
    });
  await tx.insert(historyMarks).values({ userId, ...head });
  await tx
    .update(users)
    .set({ headPosition: head.position, headMark: head.mark })
    .where(eq(users.id, userId));
}

interface Page {
  after: number;
  upTo: number;
  maxRecords: number;
  /** The page ends with the record that crosses this size. */
  maxBytes: number;
}

export function readPage(db: Db, userId: string, page: Page): Promise<StoredRecord[]> {
  const size = sql`octet_length(${body})`;
  const bytesBefore = sql`sum(${size}) over (order by ${position}) - ${size}`.as('bytes_before');
  const sized = db
    .select({ ...recordColumns, bytesBefore })
    .from(records)
    .where(and(eq(records.userId, userId), gt(position, page.after), lte(position, page.upTo)))
    .orderBy(position)
    .limit(page.maxRecords)
    .as('sized');
  return db
    .select()
    .from(sized)
    .where(lt(sized.bytesBefore, page.maxBytes))
    .orderBy(sized.position);
}

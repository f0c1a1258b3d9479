import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { oncePerDb } from './prepared';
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
const USER_ID = sql.placeholder('userId');

const headQuery = oncePerDb((db) =>
  db
    .select({ head: headColumns, markedPosition: historyMarks.position })
    .from(users)
    .leftJoin(
      historyMarks,
      and(eq(historyMarks.userId, users.id), eq(historyMarks.mark, sql.placeholder('mark'))),
    )
    .where(eq(users.id, USER_ID))
    .prepare('find_head'),
);

/** The end of the history, and how far it reached when `mark` was made: null for an unknown mark. */
export async function findHead(
  db: Db,
  userId: string,
  mark = '',
): Promise<{ head: Point; markedPosition: number | null } | undefined> {
  const [found] = await headQuery(db).execute({ userId, mark });
  return found;
}

const recordsQuery = oncePerDb((db) =>
  db
    .select(recordColumns)
    .from(records)
    .where(and(eq(records.userId, USER_ID), sql`${id} = any(${sql.placeholder('ids')})`))
    .prepare(''),
);

export function findRecords(db: Db, userId: string, ids: string[]): Promise<StoredRecord[]> {
  return recordsQuery(db).execute({ userId, ids });
}

export interface Write {
  from: Point;
  to: Point;
  records: StoredRecord[];
  /** Support messages to mail. One whose id is already there changes nothing. */
  messages: { id: string; subject: string; body: string }[];
}

/**
 * Stores all of a write, or nothing if the history no longer ends at `from`. It is one statement,
 * and its lock on the account's row keeps positions in commit order.
 */
export async function appendToHistory(db: Db, userId: string, write: Write): Promise<boolean> {
  const { from, to } = write;
  const outcome = await db.execute(sql`
    with moved as (
      update users set head_position = ${to.position}, head_mark = ${to.mark}
      where id = ${userId} and head_mark = ${from.mark}
      returning id, head_mark, head_position
    ), marked as (
      insert into history_marks (user_id, mark, position) select * from moved
    ), stored as (
      insert into records (user_id, id, type, position, format, body)
      select moved.id, sent.* from moved, json_to_recordset(${JSON.stringify(write.records)}::text::json)
        as sent (id text, type text, position bigint, format smallint, body text)
      on conflict (user_id, id, type) do update
      set position = excluded.position, format = excluded.format, body = excluded.body
    ), queued as (
      insert into support_messages (user_id, id, subject, body)
      select moved.id, sent.* from moved, json_to_recordset(${JSON.stringify(write.messages)}::text::json)
        as sent (id text, subject text, body text)
      on conflict do nothing
    )
    select id from moved`);
  return (outcome as { rows: unknown[] }).rows.length > 0;
}

interface Page {
  after: number;
  upTo: number;
  maxRecords: number;
  /** The page ends with the record that crosses this size. */
  maxBytes: number;
}

const pageQuery = oncePerDb((db) => {
  const size = sql`octet_length(${body})`;
  const bytesBefore = sql`sum(${size}) over (order by ${position}) - ${size}`.as('bytes_before');
  const inRange = and(
    gt(position, sql.placeholder('after')),
    lte(position, sql.placeholder('upTo')),
  );
  const sized = db
    .select({ ...recordColumns, bytesBefore })
    .from(records)
    .where(and(eq(records.userId, USER_ID), inRange))
    .orderBy(position)
    .limit(sql.placeholder('maxRecords'))
    .as('sized');
  return db
    .select()
    .from(sized)
    .where(lt(sized.bytesBefore, sql.placeholder('maxBytes')))
    .orderBy(sized.position)
    .prepare('');
});

export function readPage(db: Db, userId: string, page: Page): Promise<StoredRecord[]> {
  return pageQuery(db).execute({ userId, ...page });
}

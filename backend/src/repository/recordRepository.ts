import { and, eq, lt, sql } from 'drizzle-orm';
import { type Db } from './connection/connection';
import { preparedSql } from './prepared';
import { historyMarks, type records, users } from './tables';

export type StoredRecord = Pick<typeof records.$inferSelect, 'id' | 'type' | 'format' | 'body'>;

/** A point in an account's history, with the mark of a write at or after it. */
export interface Point {
  position: number;
  mark: string;
}

/** The end of an account's history. */
export interface Head extends Point {
  storedBytes: number;
}

export const headColumns = {
  position: users.headPosition,
  mark: users.headMark,
  storedBytes: users.storedBytes,
};

const given = sql.placeholder;

export async function findHead(db: Db, userId: string): Promise<Head | undefined> {
  const [head] = await db.select(headColumns).from(users).where(eq(users.id, userId));
  return head;
}

// The offset keeps this one lookup by key for each record. As a plain join, it may be planned as a
// pass over all the account's records, and an upload then slows as the history grows.
const versionsQuery = preparedSql<StoredRecord>(
  'find_records',
  sql`select id, type, format, case when sum(bytes) over () <= ${given('maxBytes')} then body end as body
    from (
      select stored.* from unnest(${given('ids')}::text[], ${given('types')}::text[]) as sent (id, type),
      lateral (
        select id, type, format, body, octet_length(body) as bytes from records
        where user_id = ${given('userId')} and id = sent.id and type = sent.type offset 0
      ) stored
    ) found`,
);

/** Above the largest record. A small request can name hundreds of large ones. */
const MAX_FOUND_BYTES = 2_000_000;

/** Undefined when they are too large to be read at once. */
export async function findRecords(
  db: Db,
  userId: string,
  keys: Pick<StoredRecord, 'id' | 'type'>[],
): Promise<StoredRecord[] | undefined> {
  const [ids, types] = [keys.map(({ id }) => id), keys.map(({ type }) => type)];
  const found = await versionsQuery(db, { userId, ids, types, maxBytes: MAX_FOUND_BYTES });
  return found[0]?.body === null ? undefined : found;
}

export interface Write {
  from: Point;
  to: Head;
  /** They take the positions after `from`, in order. */
  records: Omit<StoredRecord, 'format'>[];
  format: number;
  /** Support messages to mail. One whose id is already there changes nothing. */
  messages: { id: string; subject: string; body: string }[];
}

const appendQuery = preparedSql(
  'append_to_history',
  sql`with moved as (
      update users
      set head_position = ${given('position')}, head_mark = ${given('mark')}, stored_bytes = ${given('storedBytes')}
      where id = ${given('userId')} and head_mark = ${given('fromMark')}
      returning id, head_mark, head_position
    ), marked as (
      insert into history_marks (user_id, mark, position) select * from moved
    ), stored as (
      insert into records (user_id, id, type, position, format, body)
      select moved.id, sent.id, type, ${given('fromPosition')}::bigint + place, ${given('format')}::smallint, body
      from moved, unnest(${given('ids')}::text[], ${given('types')}::text[], string_to_array(${given('bodies')}::text, chr(10)))
        with ordinality as sent (id, type, body, place)
      on conflict (user_id, id, type) do update
      set position = excluded.position, format = excluded.format, body = excluded.body
    ), queued as (
      insert into support_messages (user_id, id, subject, body)
      select moved.id, sent.* from moved, json_to_recordset(${given('messages')}::text::json)
        as sent (id text, subject text, body text)
      on conflict do nothing
    )
    select id from moved`,
);

/**
 * Stores all of a write, or nothing if the history no longer ends at `from`. It is one statement,
 * and its lock on the account's row keeps positions in commit order.
 */
export async function appendToHistory(db: Db, userId: string, write: Write): Promise<boolean> {
  const moved = await appendQuery(db, {
    userId,
    fromPosition: write.from.position,
    fromMark: write.from.mark,
    format: write.format,
    ids: write.records.map(({ id }) => id),
    types: write.records.map(({ type }) => type),
    // A line each, as compact JSON holds no line break. An array would escape every quote in them.
    bodies: write.records.map(({ body }) => body).join('\n'),
    messages: JSON.stringify(write.messages),
    ...write.to,
  });
  return moved.length > 0;
}

export async function deleteMarksBefore(db: Db, userId: string, position: number): Promise<void> {
  await db
    .delete(historyMarks)
    .where(and(eq(historyMarks.userId, userId), lt(historyMarks.position, position)));
}

interface PageQuery {
  since: Point;
  upTo: number;
  maxRecords: number;
  /** The page ends with the record that crosses this size. */
  maxBytes: number;
}

export interface Page {
  /** False when the history never passed through `since`. The page then starts from the beginning. */
  known: boolean;
  rows: (Omit<StoredRecord, 'id'> & { position: number })[];
}

// Always gives a row, so that an empty page also says whether its cursor is known.
// `position > 0` is the condition of the index `records_by_position`.
const pageQuery = preparedSql<Page['rows'][number] & { known: boolean }>(
  'read_page',
  sql`with asked as materialized (
      select after, owner, after <= coalesce(
        (select position from history_marks where user_id = owner and mark = ${given('mark')}), 0
      ) as known
      from (values (${given('after')}::bigint, ${given('userId')}::uuid)) as sent (after, owner)
    )
    select known, type, format, body, position::float8 from asked left join lateral (
      select type, format, body, position,
        sum(octet_length(body)) over (order by position rows between unbounded preceding and 1 preceding) as bytes_before
      from records
      where user_id = owner and position > 0
        and position > case when known then after else 0 end and position <= ${given('upTo')}
      order by position limit ${given('maxRecords')}
    ) page on coalesce(bytes_before, 0) < ${given('maxBytes')}
    order by page.position`,
);

export async function readPage(db: Db, userId: string, query: PageQuery): Promise<Page> {
  const { since, upTo, maxRecords, maxBytes } = query;
  const { position: after, mark } = since;
  const rows = await pageQuery(db, { userId, after, mark, upTo, maxRecords, maxBytes });
  return { known: rows[0]?.known === true, rows: rows.filter(({ body }) => body !== null) };
}

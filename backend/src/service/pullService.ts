import { type PullAnswer } from '@hyrox/domain/model/api';
import { type Page, type Point, readPage } from '../repository/recordRepository';
import { type Session } from './accountService';
import { type Context } from './context';
import { storedChangeJson } from './recordFormat';

/** A larger page costs more for each byte to build and to parse, and holds up other requests. */
const PAGE = { maxRecords: 500, maxBytes: 1_000_000 };
const START: Point = { position: 0, mark: '' };
/** What a cursor that cannot be read stands for. No write has an empty mark. */
const NOWHERE: Point = { position: 1, mark: '' };
const NOTHING_NEW: Page = { known: true, rows: [] };

/** Each change is JSON text. */
type PulledPage = Omit<PullAnswer, 'changes'> & { changes: string[] };

function readCursor(cursor: string): Point {
  if (cursor === '') return START;
  const [, position, mark = ''] = /^(\d{1,15})\.([\w-]*)$/.exec(cursor) ?? [];
  return position === undefined ? NOWHERE : { position: Number(position), mark };
}

export async function pull(
  { db }: Context,
  { user, head }: Session,
  cursor: string,
): Promise<PulledPage> {
  const since = readCursor(cursor);
  const { known, rows } =
    since.mark === head.mark && since.position === head.position
      ? NOTHING_NEW
      : await readPage(db, user.id, { since, upTo: head.position, ...PAGE });
  const reached = rows.at(-1)?.position ?? head.position;
  return {
    changes: rows.map(storedChangeJson),
    cursor: `${reached}.${head.mark}`,
    hasMore: reached < head.position,
    serverTime: new Date().toISOString(),
    reset: known ? undefined : true,
  };
}

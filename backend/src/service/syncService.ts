import { type PullAnswer, type PushAnswer, type PushResult } from '@hyrox/domain/model/api';
import { type Change } from '@hyrox/domain/model/records';
import { compareVersions } from '@hyrox/domain/sync/latest';
import {
  findHead,
  findRecords,
  appendToHistory,
  type Point,
  readPage,
  type Write,
} from '../repository/recordRepository';
import { randomSecret } from '../security/secrets';
import { type Context } from './context';
import { accountDeleted } from './failure';
import { storableText } from './input';
import { type Incoming, readIncoming, readStored, RECORD_FORMAT } from './recordFormat';

const PAGE = { maxRecords: 500, maxBytes: 4_000_000 };
const MARK_BYTES = 9;
const START: Point = { position: 0, mark: '' };

function keyOf({ type, record }: Change): string {
  return `${type} ${record.id}`;
}

/** Goes through a batch in order, as if each change had been sent alone. */
function judge(
  batch: (Incoming | PushResult)[],
  stored: Change[],
): { results: PushResult[]; winners: Incoming[] } {
  const latest = new Map(stored.map((change) => [keyOf(change), change]));
  const winners = new Map<string, Incoming>();
  const results = batch.map((each): PushResult => {
    if ('status' in each) return each;
    const key = keyOf(each.change);
    const rival = latest.get(key);
    const order = rival ? compareVersions(each.change.record, rival.record) : 1;
    if (order > 0) {
      latest.set(key, each.change);
      winners.set(key, each);
    }
    return { id: each.change.record.id, status: order < 0 ? 'superseded' : 'stored' };
  });
  return { results, winners: [...winners.values()] };
}

function writeOf(winners: Incoming[], head: Point): Write {
  const records = winners.map(({ change, body }, index) => ({
    id: change.record.id,
    type: change.type,
    position: head.position + index + 1,
    format: RECORD_FORMAT,
    body,
  }));
  const messages = winners.flatMap(({ change: { type, record } }) => {
    if (type !== 'supportMessage' || record.deleted) return [];
    return {
      id: record.id,
      subject: storableText(record.subject),
      body: storableText(record.body),
    };
  });
  const to = { position: head.position + records.length, mark: randomSecret(MARK_BYTES) };
  return { from: head, to, records, messages };
}

/** Undefined when another of the account's devices wrote in between, so that the batch is judged again. */
async function tryToStore(
  { db, wakeChores }: Context,
  userId: string,
  batch: (Incoming | PushResult)[],
): Promise<PushResult[] | undefined> {
  const history = await findHead(db, userId);
  if (!history) throw accountDeleted();
  const ids = batch.flatMap((each) => ('change' in each ? each.change.record.id : []));
  const { results, winners } = judge(batch, (await findRecords(db, userId, ids)).map(readStored));
  if (winners.length === 0) return results;
  const write = writeOf(winners, history.head);
  if (!(await appendToHistory(db, userId, write))) return undefined;
  if (write.messages.length > 0) wakeChores();
  return results;
}

export async function push(context: Context, userId: string, sent: unknown[]): Promise<PushAnswer> {
  const now = new Date();
  const batch = sent.map((change) => readIncoming(change, userId, now.getTime()));
  let results: PushResult[] | undefined;
  while (!results) results = await tryToStore(context, userId, batch);
  return { results, serverTime: now.toISOString() };
}

function readCursor(cursor: string): Point | undefined {
  if (cursor === '') return START;
  const [, position, mark = ''] = /^(\d{1,15})\.([\w-]*)$/.exec(cursor) ?? [];
  return position === undefined ? undefined : { position: Number(position), mark };
}

export async function pull({ db }: Context, userId: string, cursor: string): Promise<PullAnswer> {
  const since = readCursor(cursor);
  const history = await findHead(db, userId, since?.mark);
  if (!history) throw accountDeleted();
  const { head, markedPosition } = history;
  const known = since !== undefined && since.position <= (markedPosition ?? 0);
  const after = known ? since.position : 0;

  const rows =
    after < head.position
      ? await readPage(db, userId, { ...PAGE, after, upTo: head.position })
      : [];
  const reached = rows.at(-1)?.position ?? head.position;
  return {
    changes: rows.map(readStored),
    cursor: `${reached}.${head.mark}`,
    hasMore: reached < head.position,
    serverTime: new Date().toISOString(),
    ...(!known && { reset: true }),
  };
}

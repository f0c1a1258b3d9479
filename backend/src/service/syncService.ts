import { type PullAnswer, type PushAnswer, type PushResult } from '@hyrox/domain/model/api';
import { type Change } from '@hyrox/domain/model/records';
import { compareVersions } from '@hyrox/domain/sync/latest';
import { type Db } from '../repository/connection/connection';
import {
  findHead,
  findRecords,
  lockHead,
  type Point,
  readPage,
  writeRecords,
} from '../repository/recordRepository';
import { insertMessages } from '../repository/supportRepository';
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

async function store(tx: Db, userId: string, winners: Incoming[], head: Point): Promise<void> {
  const rows = winners.map(({ change, body }, index) => ({
    id: change.record.id,
    type: change.type,
    position: head.position + index + 1,
    format: RECORD_FORMAT,
    body,
  }));
  const newHead = { position: head.position + rows.length, mark: randomSecret(MARK_BYTES) };
  await writeRecords(tx, userId, rows, newHead);

  const messages = winners.flatMap(({ change: { type, record } }) => {
    if (type !== 'supportMessage' || record.deleted) return [];
    const { id, subject, body } = record;
    return { userId, id, subject: storableText(subject), body: storableText(body) };
  });
  if (messages.length > 0) await insertMessages(tx, messages);
}

export async function push(context: Context, userId: string, sent: unknown[]): Promise<PushAnswer> {
  const now = new Date();
  const batch = sent.map((change) => readIncoming(change, userId, now.getTime()));
  const ids = batch.flatMap((each) => ('change' in each ? each.change.record.id : []));
  const { results, winners } = await context.db.transaction(async (tx) => {
    const head = await lockHead(tx, userId);
    if (!head) throw accountDeleted();
    const verdict = judge(batch, (await findRecords(tx, userId, ids)).map(readStored));
    if (verdict.winners.length > 0) await store(tx, userId, verdict.winners, head);
    return verdict;
  });
  if (winners.some(({ change }) => change.type === 'supportMessage')) context.wakeChores();
  return { results, serverTime: now.toISOString() };
}

function readCursor(cursor: string): Point | undefined {
  if (cursor === '') return START;
  const [, position, mark = ''] = /^(\d{1,15})\.([\w-]*)$/.exec(cursor) ?? [];
  return position === undefined ? undefined : { position: Number(position), mark };
}

export async function pull({ db }: Context, userId: string, cursor: string): Promise<PullAnswer> {
  const since = readCursor(cursor);
  const history = await findHead(db, userId, since?.mark ?? '');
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

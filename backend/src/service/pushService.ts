import { type PushAnswer, type PushResult } from '@hyrox/domain/model/api';
import {
  appendToHistory,
  deleteMarksBefore,
  findHead,
  findRecords,
  type Head,
  type Write,
} from '../repository/recordRepository';
import { randomSecret } from '../security/secrets';
import { type Session } from './accountService';
import { type Context } from './context';
import { accountDeleted } from './failure';
import { mapInSlices } from './inSlices';
import { storableText } from './input';
import { judge, type Verdict } from './judging';
import { readIncoming, readStored, RECORD_FORMAT, type Version } from './recordFormat';

const MARK_BYTES = 9;
/** Years of changes. A device further behind than this downloads everything, as after a restore. */
const KEPT_POSITIONS = 50_000;

function writeOf({ winners, storedBytes }: Verdict, head: Head): Write {
  const records = winners.map(({ change: { type, record }, body }) => ({
    id: record.id,
    type,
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
  const position = head.position + records.length;
  const to = { position, mark: randomSecret(MARK_BYTES), storedBytes };
  return { from: head, to, records, format: RECORD_FORMAT, messages };
}

/** Each write leaves a mark, so edits alone would otherwise grow an account without end. */
async function forgetOldMarks({ db }: Context, userId: string, { from, to }: Write): Promise<void> {
  if (Math.floor(from.position / KEPT_POSITIONS) === Math.floor(to.position / KEPT_POSITIONS))
    return;
  await deleteMarksBefore(db, userId, to.position - KEPT_POSITIONS);
}

async function store(
  context: Context,
  { userId, head }: { userId: string; head: Head | undefined },
  batch: (Version | PushResult)[],
): Promise<PushResult[]> {
  const { db, settings } = context;
  if (!head) throw accountDeleted();
  const keys = batch
    .filter((each) => 'change' in each)
    .map(({ change: { type, record } }) => ({ id: record.id, type }));
  const found = await findRecords(db, userId, keys);
  if (!found) {
    const half = Math.ceil(batch.length / 2);
    const first = await store(context, { userId, head }, batch.slice(0, half));
    const next = { userId, head: await findHead(db, userId) };
    return [...first, ...(await store(context, next, batch.slice(half)))];
  }
  const verdict = await judge(batch, {
    stored: await mapInSlices(found, readStored),
    storedBytes: head.storedBytes,
    maxBytes: settings.storageBytesPerAccount,
    nowMs: Date.now(),
  });
  if (verdict.winners.length === 0) return verdict.results;

  const write = writeOf(verdict, head);
  if (!(await appendToHistory(db, userId, write))) {
    // Another of the account's devices wrote in between, so the batch is judged again.
    return store(context, { userId, head: await findHead(db, userId) }, batch);
  }
  if (write.messages.length > 0) context.wakeChores();
  await forgetOldMarks(context, userId, write);
  return verdict.results;
}

export async function push(
  context: Context,
  { user, head }: Session,
  sent: unknown[],
): Promise<PushAnswer> {
  const batch = await mapInSlices(sent, (change) => readIncoming(change, user.id));
  const results = await store(context, { userId: user.id, head }, batch);
  return { results, serverTime: new Date().toISOString() };
}

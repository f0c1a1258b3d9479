import { type PushResult } from '@hyrox/domain/model/api';
import { type Change, recordSchemas } from '@hyrox/domain/model/records';
import { RECORD_TYPES } from '@hyrox/domain/model/vocabulary';
import { z } from 'zod';
import { type StoredRecord } from '../repository/recordRepository';
import { firstIssue, storableText, withoutNulls } from './input';

/** Stored with each record. Raise it when a field gains a default or changes its meaning. */
export const RECORD_FORMAT = 1;

/** Android stores about 2 MB in one entry, so a larger record could never reach another phone. */
const MAX_RECORD_BYTES = 1_500_000;

const envelopeSchema = z.object({ type: z.enum(RECORD_TYPES), record: z.unknown() });
const idOnlySchema = z.object({ record: z.object({ id: z.string() }) });

/** One version of a record, with the JSON that it is stored as. */
export interface Version {
  change: Change;
  body: string;
  bytes: number;
}

function withOwner({ type, record }: Change, userId: string): Change {
  const owner = {
    ...('userId' in record && { userId }),
    ...('ownerId' in record && { ownerId: userId }),
  };
  return { type, record: { ...record, ...owner } } as Change;
}

/** Looks for nulls only after a failure, since the app sends none and the search copies the record. */
function parseRecord(
  type: Change['type'],
  record: unknown,
): z.ZodSafeParseResult<Change['record']> {
  const parsed = recordSchemas[type].safeParse(record);
  return parsed.success ? parsed : recordSchemas[type].safeParse(withoutNulls(record));
}

/** Checks one change from a device, and gives either what to store or why it is rejected. */
export function readIncoming(sent: unknown, userId: string): Version | PushResult {
  const id = idOnlySchema.safeParse(sent).data?.record.id ?? '';
  const reject = (reason: string): PushResult => ({
    id,
    status: 'rejected',
    code: 'invalid',
    reason,
  });

  const envelope = envelopeSchema.safeParse(sent);
  if (!envelope.success) return reject(firstIssue(envelope.error));
  const { type, record } = envelope.data;
  const parsed = parseRecord(type, record);
  if (!parsed.success) return reject(firstIssue(parsed.error));
  if (storableText(id) !== id) return reject('id: It holds a character that cannot be stored.');

  const change = withOwner({ type, record: parsed.data } as Change, userId);
  const body = JSON.stringify(change.record);
  const bytes = Buffer.byteLength(body);
  if (bytes > MAX_RECORD_BYTES) {
    return reject(`A record can be at most ${MAX_RECORD_BYTES / 1_000_000} MB.`);
  }
  return { change, body, bytes };
}

type Stored = Omit<StoredRecord, 'id'>;

/** An older record gains the defaults of fields added since. Any other is given as it was stored. */
function currentBody({ type, format, body }: Stored): string {
  if (format >= RECORD_FORMAT) return body;
  const upgraded = recordSchemas[type].safeParse(JSON.parse(body)).data;
  return upgraded ? JSON.stringify(upgraded) : body;
}

export function storedChangeJson(stored: Stored): string {
  return `{"type":"${stored.type}","record":${currentBody(stored)}}`;
}

export function readStored(stored: Stored): Version {
  const change = JSON.parse(storedChangeJson(stored)) as Change;
  return { change, body: stored.body, bytes: Buffer.byteLength(stored.body) };
}

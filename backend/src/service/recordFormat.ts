import { type PushResult } from '@hyrox/domain/model/api';
import { type Change, recordSchemas } from '@hyrox/domain/model/records';
import { RECORD_TYPES } from '@hyrox/domain/model/vocabulary';
import { MAX_STAMP_LEAD_MS } from '@hyrox/domain/sync/latest';
import { z } from 'zod';
import { type StoredRecord } from '../repository/recordRepository';
import { firstIssue, storableText, withoutNulls } from './input';

/** Stored with each record. Raise it when a record gains a field or a field changes its meaning. */
export const RECORD_FORMAT = 1;

/** Android stores about 2 MB in one entry, so a larger record could never reach another phone. */
const MAX_RECORD_BYTES = 1_500_000;

const envelopeSchema = z.object({ type: z.enum(RECORD_TYPES), record: z.unknown() });
const idOnlySchema = z.object({ record: z.object({ id: z.string() }) });

export interface Incoming {
  change: Change;
  body: string;
}

function withOwner({ type, record }: Change, userId: string): Change {
  const owner = {
    ...('userId' in record && { userId }),
    ...('ownerId' in record && { ownerId: userId }),
  };
  return { type, record: { ...record, ...owner } } as Change;
}

/** Checks one change from a device, and gives either what to store or why it is rejected. */
export function readIncoming(sent: unknown, userId: string, nowMs: number): Incoming | PushResult {
  const id = idOnlySchema.safeParse(sent).data?.record.id ?? '';
  const reject = (reason: string, code: PushResult['code'] = 'invalid'): PushResult => ({
    id,
    status: 'rejected',
    code,
    reason,
  });

  const envelope = envelopeSchema.safeParse(sent);
  if (!envelope.success) return reject(firstIssue(envelope.error));
  const { type } = envelope.data;
  const parsed = recordSchemas[type].safeParse(withoutNulls(envelope.data.record));
  if (!parsed.success) return reject(firstIssue(parsed.error));
  if (storableText(id) !== id) return reject('id: It holds a character that cannot be stored.');
  if (Date.parse(parsed.data.updatedAt) > nowMs + MAX_STAMP_LEAD_MS) {
    return reject("updatedAt is in the future. Check this device's clock.", 'clock_ahead');
  }

  const change = withOwner({ type, record: parsed.data } as Change, userId);
  const body = JSON.stringify(change.record);
  if (Buffer.byteLength(body) > MAX_RECORD_BYTES) {
    return reject(`A record can be at most ${MAX_RECORD_BYTES / 1_000_000} MB.`);
  }
  return { change, body };
}

/** An older record gains the defaults of fields added since. A newer server's keeps all its fields. */
export function readStored({ type, format, body }: StoredRecord): Change {
  const stored: unknown = JSON.parse(body);
  const upgraded = format > RECORD_FORMAT ? undefined : recordSchemas[type].safeParse(stored).data;
  return { type, record: upgraded ?? stored } as Change;
}

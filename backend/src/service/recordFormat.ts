import { type PushResult } from '@hyrox/domain/model/api';
import { type Change, recordSchemas } from '@hyrox/domain/model/records';
import { RECORD_TYPES } from '@hyrox/domain/model/vocabulary';
import { z } from 'zod';
import { type StoredRecord } from '../repository/recordRepository';
import { firstIssue, storableText } from './input';
import { checkRecord, tidy } from './recordCheck';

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

function invalid(id: string, reason: string): PushResult {
  return { id, status: 'rejected', code: 'invalid', reason };
}

function versionOf(change: Change): Version | PushResult {
  const body = JSON.stringify(change.record);
  const bytes = Buffer.byteLength(body);
  if (bytes <= MAX_RECORD_BYTES) return { change, body, bytes };
  return invalid(change.record.id, `A record can be at most ${MAX_RECORD_BYTES / 1_000_000} MB.`);
}

/** Checks one change from a device, and gives either what to store or why it is rejected. */
export function readIncoming(sent: unknown, userId: string): Version | PushResult {
  const id = idOnlySchema.safeParse(sent).data?.record.id ?? '';
  const envelope = envelopeSchema.safeParse(sent);
  if (!envelope.success) return invalid(id, firstIssue(envelope.error));
  const { type } = envelope.data;
  const { record, fault } = checkRecord(recordSchemas[type], envelope.data.record);
  if (fault) return invalid(id, fault);
  if (storableText(id) !== id)
    return invalid(id, 'id: It holds a character that cannot be stored.');
  return versionOf(withOwner({ type, record } as Change, userId));
}

/** Two versions that are each within the limits can pass them together. */
export function readMerged(change: Change): Version | PushResult {
  const excess = tidy(change.record);
  return excess ? invalid(change.record.id, excess) : versionOf(change);
}

type Stored = Omit<StoredRecord, 'id'>;

/** An older record gains the defaults of fields added since. Any other is given as it was stored. */
function currentBody({ type, format, body }: Stored): string {
  if (format >= RECORD_FORMAT) return body;
  const upgraded = checkRecord(recordSchemas[type], JSON.parse(body)).record;
  return upgraded ? JSON.stringify(upgraded) : body;
}

export function storedChangeJson(stored: Stored): string {
  return `{"type":"${stored.type}","record":${currentBody(stored)}}`;
}

export function readStored(stored: Stored): Version {
  const change = JSON.parse(storedChangeJson(stored)) as Change;
  return { change, body: stored.body, bytes: Buffer.byteLength(stored.body) };
}

import { type Change } from '@hyrox/domain/model/records';
import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type LogSummary, summariseLog } from '@hyrox/domain/log/logSummary';
import { type StampClock } from '@hyrox/domain/sync/stamps';

// The keys under `account/<userId>/`, each of which holds JSON. docs/sync.md says when to migrate.

export const STORE_VERSION = 2;

export const META_KEY = 'meta';
/** The keys that Today needs. The rest is read after the first paint. */
export const START_KEY = 'start';
/** Then `<type>/<id>`: the server's version of a record, or its tombstone. */
export const SYNCED = 'synced/';
/** Then `<type>/<id>`: a saved version, until a download shows it back. */
export const OUTBOX = 'outbox/';
/** Then `<YYYY-MM>`. */
export const MONTHS = 'summaries/';
export const VERSION_1_MONTHS = 'months/';
/** Then a name: what never leaves the device, such as the live workout and drafts. */
export const SLOTS = 'slots/';

export interface Meta extends StampClock {
  version: number;
  cursor: string;
  /** By the device's clock. Absent until the first full download. */
  lastSyncAt?: string;
  /** Set when the account's logs did not all fit: the first month, `YYYY-MM`, that the device holds. */
  logsFrom?: string;
}

export const NEW_META: Meta = { version: STORE_VERSION, cursor: '', offsetMs: 0, lastStampMs: 0 };

/** A saved record is its own outbox entry, so no crash can leave one without the other. */
export interface OutboxEntry {
  change: Change;
  /** Why the server refused it. It is then set aside: kept and shown, but not sent again. */
  refusal?: string;
}

/** The summaries of one month's synced logs, by id. A deleted log has a stamp and no summary. */
export type Month = Record<string, { updatedAt: string; summary?: LogSummary }>;

export function monthEntryOf(log: WorkoutLog): Month[string] {
  return { updatedAt: log.updatedAt, summary: log.deleted ? undefined : summariseLog(log) };
}

export const refOf = ({ type, record }: Change): string => `${type}/${record.id}`;
export const monthKeyOf = (log: { startedAt: string }): string =>
  MONTHS + log.startedAt.slice(0, 7);

import { type PushResult } from '@hyrox/domain/model/api';
import { type Change } from '@hyrox/domain/model/records';
import { compareVersions, isTooFarAhead } from '@hyrox/domain/sync/latest';
import { type Version } from './recordFormat';

/** An athlete whose account is full can still write to support about it. */
const SUPPORT_RESERVE_BYTES = 1_000_000;

interface Account {
  /** The stored versions of the records in the batch. */
  stored: Version[];
  storedBytes: number;
  maxBytes: number;
  nowMs: number;
}

export interface Verdict {
  results: PushResult[];
  winners: Version[];
  /** The account's size once the winners are stored. */
  storedBytes: number;
}

function keyOf({ type, record }: Change): string {
  return `${type} ${record.id}`;
}

function clockAhead(id: string): PushResult {
  const reason = "updatedAt is in the future. Check this device's clock.";
  return { id, status: 'rejected', code: 'clock_ahead', reason };
}

function storageFull(id: string, maxBytes: number): PushResult {
  const reason = `Your account is full: it holds at most ${maxBytes / 1_000_000} MB. Delete some old logs or contact support, then send this again.`;
  return { id, status: 'rejected', code: 'storage_full', reason };
}

/** Goes through a batch in order, as if each change had been sent alone. */
export function judge(batch: (Version | PushResult)[], account: Account): Verdict {
  const latest = new Map(account.stored.map((version) => [keyOf(version.change), version]));
  const winners = new Map<string, Version>();
  let { storedBytes } = account;

  function resultOf(sent: Version): PushResult {
    const { type, record } = sent.change;
    const key = keyOf(sent.change);
    const rival = latest.get(key);
    const order = rival ? compareVersions(record, rival.change.record) : 1;
    if (order <= 0) return { id: record.id, status: order < 0 ? 'superseded' : 'stored' };
    if (isTooFarAhead(record, rival?.change.record, account.nowMs)) return clockAhead(record.id);

    const growth = sent.bytes - (rival?.bytes ?? 0);
    const maxBytes = account.maxBytes + (type === 'supportMessage' ? SUPPORT_RESERVE_BYTES : 0);
    if (growth > 0 && storedBytes + growth > maxBytes) {
      return storageFull(record.id, account.maxBytes);
    }
    storedBytes += growth;
    latest.set(key, sent);
    winners.set(key, sent);
    return { id: record.id, status: 'stored' };
  }

  const results = batch.map((each) => ('status' in each ? each : resultOf(each)));
  return { results, winners: [...winners.values()], storedBytes };
}

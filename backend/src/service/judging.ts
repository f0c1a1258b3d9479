import { type PushResult } from '@hyrox/domain/model/api';
import { type Change } from '@hyrox/domain/model/records';
import { receive } from '@hyrox/domain/sync/merge';
import { mapInSlices } from './inSlices';
import { readMerged, type Version } from './recordFormat';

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
export async function judge(batch: (Version | PushResult)[], account: Account): Promise<Verdict> {
  const latest = new Map(account.stored.map((version) => [keyOf(version.change), version]));
  const winners = new Map<string, Version>();
  let { storedBytes } = account;

  function resultOf(sent: Version): PushResult {
    const { type, record } = sent.change;
    const key = keyOf(sent.change);
    const rival = latest.get(key);
    const received = receive(sent.change, rival?.change, account.nowMs);
    if (received.outcome === 'clock_ahead') return clockAhead(record.id);
    if (received.outcome !== 'changed') {
      return { id: record.id, status: received.outcome === 'repeated' ? 'stored' : 'superseded' };
    }
    const version = received.change === sent.change ? sent : readMerged(received.change);
    if ('status' in version) return version;

    const growth = version.bytes - (rival?.bytes ?? 0);
    const maxBytes = account.maxBytes + (type === 'supportMessage' ? SUPPORT_RESERVE_BYTES : 0);
    if (growth > 0 && storedBytes + growth > maxBytes) {
      return storageFull(record.id, account.maxBytes);
    }
    storedBytes += growth;
    latest.set(key, version);
    winners.set(key, version);
    return { id: record.id, status: 'stored' };
  }

  const results = await mapInSlices(batch, (each) => ('status' in each ? each : resultOf(each)));
  return { results, winners: [...winners.values()], storedBytes };
}

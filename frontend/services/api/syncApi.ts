import { type PullAnswer, type PushAnswer } from '@hyrox/domain/model/api';
import { type Change } from '@hyrox/domain/model/records';
import { call } from './client';

/** A full page on a weak connection takes longer than a tap may, and nobody waits on it. */
const SYNC_TIMEOUT_MS = 60_000;

export interface SyncApi {
  push(changes: Change[]): Promise<PushAnswer>;
  pull(since: string): Promise<PullAnswer>;
}

/** Bound to one token, so that a sync still in flight never carries records into the next account. */
export function syncApiFor(token: string): SyncApi {
  const request = { url: '/sync', token, timeout: SYNC_TIMEOUT_MS };
  return {
    push: (changes) => call({ ...request, method: 'POST', data: { changes } }),
    pull: (since) => call({ ...request, params: { since } }),
  };
}

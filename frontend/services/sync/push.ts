import { type Change } from '@hyrox/domain/model/records';
import { type RecordType } from '@hyrox/domain/model/vocabulary';
import { ApiError } from '../api/apiError';
import { type SyncApi } from '../api/syncApi';
import { type RecordStore } from '../storage/recordStore';

const MAX_BATCH_RECORDS = 100;
/** Small enough to get through on a weak connection, and far below the server's limit. */
const MAX_BATCH_CHARS = 500_000;

/** Logs first, as they cannot be made again; then each record before those that name it. */
const UPLOAD_ORDER: RecordType[] = [
  'workoutLog',
  'profile',
  'workout',
  'planProgram',
  'planSession',
  'planEnrollment',
  'pacePlan',
  'supportMessage',
];

/** Deletes go last and in reverse, so a device that pulls in between never finds a plan with holes. */
function uploadRank({ type, record }: Change): number {
  const place = UPLOAD_ORDER.indexOf(type);
  return record.deleted ? 2 * UPLOAD_ORDER.length - place : place;
}

function inBatches(changes: Change[]): Change[][] {
  const batches: Change[][] = [];
  let chars = 0;
  for (const change of changes) {
    const size = JSON.stringify(change).length;
    const last = batches.at(-1);
    if (last && last.length < MAX_BATCH_RECORDS && chars + size <= MAX_BATCH_CHARS) {
      last.push(change);
      chars += size;
    } else {
      batches.push([change]);
      chars = size;
    }
  }
  return batches;
}

/** A proxy's 413 counts too. A 400 counts only from our API, since a Wi-Fi portal may send one. */
const blamesTheBody = (error: unknown): error is ApiError =>
  error instanceof ApiError && (error.status === 413 || error.code === 'invalid_request');

async function pushBatch(store: RecordStore, api: SyncApi, batch: Change[]): Promise<Change[]> {
  try {
    const { results } = await api.push(batch);
    const rejected = batch
      .map((change, index) => ({ change, ...results[index] }))
      .filter(({ status }) => status === 'rejected');
    await store.setRefusals(
      rejected
        .filter(({ code }) => code !== 'clock_ahead')
        .map(({ change, reason }) => ({ change, refusal: reason ?? 'The server refused it.' })),
    );
    return rejected.filter(({ code }) => code === 'clock_ahead').map(({ change }) => change);
  } catch (error) {
    if (!blamesTheBody(error)) throw error;
    if (batch.length === 1) {
      await store.setRefusals(batch.map((change) => ({ change, refusal: error.message })));
      return [];
    }
    // The request was refused whole, so halving it finds the record at fault and frees the rest.
    const half = Math.ceil(batch.length / 2);
    return [
      ...(await pushBatch(store, api, batch.slice(0, half))),
      ...(await pushBatch(store, api, batch.slice(half))),
    ];
  }
}

/** Uploads the outbox, and resolves to the records whose stamps the server found to be in the future. */
export async function pushOutbox(store: RecordStore, api: SyncApi): Promise<Change[]> {
  const changes = store.toUpload.sort((a, b) => uploadRank(a) - uploadRank(b));
  const ahead: Change[] = [];
  for (const batch of inBatches(changes)) ahead.push(...(await pushBatch(store, api, batch)));
  return ahead;
}

import { type WorkoutLog } from '@hyrox/domain/model/log';
import { type Change } from '@hyrox/domain/model/records';
import { create } from 'zustand';
import { RecordIndex, type Records } from '@/services/storage/recordIndex';
import { openAccount } from '@/services/sync/openAccount';

export const useRecords = create<Records>(() => new RecordIndex().snapshot());

/**
 * Stamps what the athlete changed in these records, writes them to the device, shows them and queues
 * them for the server. `bookkeeping` goes first in the same write, so an act can change a record that
 * it creates. Rejects with a message for the athlete if the device refuses, and then nothing has
 * changed on screen.
 */
export async function saveRecords(changes: Change[], bookkeeping?: Change[]): Promise<void> {
  const { records, loop } = openAccount();
  await records.save(changes, bookkeeping);
  void loop.request();
}

/** For what the app notes unasked. It never beats an act on another device, even in a record that it creates. */
export function saveBookkeeping(changes: Change[]): Promise<void> {
  return saveRecords([], changes);
}

/** Whole logs, with their splits, in the order asked. Deleted and unknown ids are left out. */
export async function loadLogs(ids: readonly string[]): Promise<WorkoutLog[]> {
  return openAccount().records.loadLogs(ids);
}

/** For a rule that must see every record, and so cannot run on what start-up alone has read. */
export async function loadHistory(): Promise<void> {
  await openAccount().records.loadHistory();
}
